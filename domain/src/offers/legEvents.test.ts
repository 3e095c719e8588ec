import { expect, test } from "vitest";

import { eventsInLegZone } from "./legEvents";
import { eventsAfter, withProposals } from "./plannedSave";
import { flight, ground, march, pickup, show, stay, ZONES } from "../day/testing/tours";
import { aCopy, aLeg, uuid } from "../testing/records";
import { endZone } from "../time/eventTimes";

test("a leg's corrected zone is offered to what happens in its city, at the same times on the clock", () => {
  const legOf = (id, city, timezone, first, last) =>
    aLeg({ id: uuid(id), city, timezone, startDate: march(first), endDate: march(last) });
  const [london, before] = [legOf(41, "London", ZONES.London, 3, 4), legOf(42, "Lille", ZONES.London, 5, 7)];
  const there = { legId: before.id };
  const events = [
    show("Koko", "4 20:00 London", null, { legId: london.id }),
    ground("Bus", "5 09:00 London", "5 15:00 London", there),
    flight("Guest's flight", "5 09:00 Berlin", "5 10:00 London", there),
    stay("Hotel", "5 15:00 London", "7 11:00 London", there),
    pickup("Van", "6 15:00 London", null, there),
  ];
  const leg = { kind: "leg" as const, id: before.id, before, after: { ...before, timezone: "Europe/Paris" } };
  const save = { copy: aCopy({ legs: [london, before], events }), events: [], leg };
  const proposals = eventsInLegZone(save);
  expect(
    eventsAfter(withProposals(save, proposals)).map((event) =>
      `${event.title} ${event.startLocal.slice(11)} ${event.timezone} ${endZone(event)}`.replaceAll(
        "Europe/",
        "",
      ),
    ),
  ).toEqual([
    "Koko 20:00 London London",
    "Bus 09:00 London Paris",
    "Guest's flight 09:00 Berlin London",
    "Hotel 15:00 Paris Paris",
    "Van 15:00 Paris Paris",
  ]);
  expect(proposals.map(({ isTickedAtFirst }) => isTickedAtFirst)).toEqual([false, true, true]);
  expect(eventsInLegZone({ ...save, leg: { ...leg, after: { ...before, city: "Leeds" } } })).toEqual([]);
});
