import fc from "fast-check";
import { expect, test } from "vitest";

import { placeFixes } from "./placeFixes";
import { eventsAfter, revisionOf, withProposals } from "./plannedSave";
import { followThrough } from "../edits/eventRules";
import { cityOfEnd } from "../places/endCity";
import { aCopy, aLeg, anEvent, aTour, uuid } from "../testing/records";

const legs = [
  aLeg(),
  aLeg({ id: uuid(20), city: "Busan", startDate: "2027-03-06", endDate: "2027-03-08" }),
  aLeg({ id: uuid(21), city: "seoul", startDate: "2027-03-09", endDate: "2027-03-12" }),
];
const NOW = Date.parse("2027-03-03T12:00+09:00");
const on = (day, fields) => {
  const date = `2027-03-${String(day).padStart(2, "0")}`;
  const legId = legs.find(({ endDate }) => date <= endDate).id;
  return anEvent({ type: "call_time", startLocal: `${date}T09:00`, legId, ...fields });
};
const ibis = { locationName: "Ibis", address: "1 Station Rd" };
const toIbis = { type: "pickup", destinationName: "Ibis" };
const stay = on(1, { type: "hotel_checkin", title: "Stay", ...ibis });

/** The other events as the sheet's first button would leave them, and the titles of those that start unticked. */
function fix(set, others, { edited = stay, role = "owner" } = {}) {
  const copy = aCopy({ legs, events: [edited, ...others], tour: aTour({ role }) });
  const save = { copy, events: [revisionOf(edited, followThrough(edited, set))] };
  const { proposals } = placeFixes(save, NOW);
  const ticked = proposals.filter(({ isTickedAtFirst }) => isTickedAtFirst);
  return {
    events: eventsAfter(withProposals(save, ticked)).slice(1),
    offered: proposals.map(({ event, isTickedAtFirst }) => event.title + (isTickedAtFirst ? "" : "?")),
  };
}

test("a new address reaches exactly the coming ends of that name, in that city, that had the old address or none", () => {
  const ends = fc.record({
    day: fc.constantFrom(2, 4, 7, 10),
    isDestination: fc.boolean(),
    name: fc.constantFrom("Ibis", "IBIS", "Ibis Budget"),
    address: fc.constantFrom("1 Station Rd", "1 station rd.", "9 Beach Rd", null),
  });
  const property = fc.property(fc.array(ends, { maxLength: 12 }), (all) => {
    const others = all.map(({ day, isDestination, name, address }) =>
      on(
        day,
        isDestination
          ? { ...toIbis, destinationName: name, destinationAddress: address }
          : { locationName: name, address },
      ),
    );
    const { events } = fix({ address: "2 Station Rd" }, others);
    for (const [index, { day, isDestination, name, address }] of all.entries()) {
      const isMeant = (day === 4 || day === 10) && name !== "Ibis Budget" && address !== "9 Beach Rd";
      const changed = isDestination
        ? { destinationAddress: "2 Station Rd" }
        : { address: "2 Station Rd", unconfirmedFields: [] };
      const { updatedAt, updatedBy } = events[index];
      expect(events[index]).toEqual({
        ...others[index],
        ...(isMeant && { ...changed, updatedAt, updatedBy }),
      });
    }
  });
  fc.assert(property, { seed: 20, numRuns: 150 });
});

test("a stay that is under way gets a fix that is made at one of its calls, with its doubt", () => {
  const set = { address: "2 Station Rd", localAddress: "역전로 2", unconfirmedFields: ["address"] };
  expect(fix(set, [stay], { edited: on(4, ibis) }).events).toMatchObject([set]);
});

test("the bus to a hotel of the same name in the next city is not ticked", () => {
  const inBusan = on(6, { type: "hotel_checkin", locationName: "Ibis", address: "9 Beach Rd" });
  const bus = on(5, { ...toIbis, type: "journey_ground", title: "Bus" });
  const van = on(5, { ...toIbis, title: "Van" });
  expect(fix({ address: "2 Station Rd" }, [inBusan, bus, van]).offered).toEqual(["Bus?", "Van"]);
  expect(cityOfEnd(bus, "destination", { legs, events: [inBusan] })).toEqual({
    legs: [legs[1]],
    isSure: true,
  });
});

test("a new pin or local address changes nothing else, and an event with a door of its own is not ticked", () => {
  const others = [
    on(4, { ...ibis, title: "Call", localAddress: "역전로 1" }),
    on(4, { ...ibis, title: "Dock", lat: 37.1, lng: 127.1 }),
  ];
  const pinned = fix({ lat: 37.5, lng: 127 }, others);
  expect(pinned.offered).toEqual(["Call", "Dock?"]);
  expect(pinned.events[0]).toMatchObject({ lat: 37.5, localAddress: "역전로 1" });
  const { offered, events } = fix({ localAddress: "역전로 1" }, others);
  expect([offered, events[1].lat]).toEqual([["Dock"], 37.1]);
});

test("a suggested title follows a new name, unless a promoter gives it", () => {
  const van = on(4, { ...toIbis, title: "Ibis행 픽업" });
  const renamed = (role) => fix({ locationName: "Novotel" }, [van], { role }).events[0];
  expect(renamed("owner")).toMatchObject({ title: "Novotel행 픽업", destinationName: "Novotel" });
  expect(renamed("promoter")).toMatchObject({ title: "Ibis행 픽업", destinationName: "Novotel" });
});

test("nothing is offered when one event goes to another of the city's places, or loses its place", () => {
  const others = [stay, on(4, { type: "show", locationName: "Starlight Hall" })];
  for (const locationName of ["Starlight Hall", null])
    expect(fix({ locationName, address: null }, others, { edited: on(4, ibis) }).offered).toEqual([]);
});
