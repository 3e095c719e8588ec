import { expect, test } from "vitest";

import { matchesSearch, myDocumentsOf, myNextDays, shelfOf } from "./shelf";
import { itineraryOf } from "../day/itinerary";
import { aCopy, aDocument, anEvent, OWNER_ID as ME, uuid } from "../testing/records";

const THEO = uuid(9);
const named = (fileName, fields = {}) => aDocument({ fileName, ...fields });
const names = (list) => list.map(({ document }) => document.fileName);
const shelfWith = (documents, events = []) => shelfOf(itineraryOf(aCopy({ events }), ME), documents);

test("mine are those for me, and those for nobody that are not attached to someone else's event", () => {
  const ours = anEvent({ startLocal: "2027-03-05T14:30" });
  const theirs = anEvent({ startLocal: "2027-03-05T09:00", connectedUserIds: [THEO] });
  const shelf = shelfWith(
    [
      named("for Theo", { eventId: ours.id, forUserId: THEO }),
      named("on Theo's flight", { eventId: theirs.id }),
      named("loose"),
      named("on our flight", { eventId: ours.id }),
      named("for me", { eventId: theirs.id, forUserId: ME }),
    ],
    [ours, theirs],
  );
  const day = shelf.byDate.get("2027-03-05");
  expect(names(day)).toEqual(["for me", "on our flight", "loose", "on Theo's flight", "for Theo"]);
  expect(day.map(({ isMine }) => isMine)).toEqual([true, true, true, false, false]);
  expect(names(myDocumentsOf(shelf, ours.id))).toEqual(["on our flight"]);
});

test("my next three days are today and the two after it, in order", () => {
  const dated = ["08", "07", "04", "05"].map((day) => named(day, { date: `2027-03-${day}` }));
  expect(
    names(myNextDays(shelfWith([...dated, named("Theo's", { forUserId: THEO })]), "2027-03-05")),
  ).toEqual(["05", "07"]);
});

test("my next days keep the voucher of tonight's hotel and the ticket of a night train", () => {
  const events = [
    anEvent({ title: "hotel", type: "hotel_checkin", startLocal: "2027-03-01T15:00" }),
    anEvent({ title: "done", startLocal: "2027-03-02T09:00" }),
    anEvent({
      title: "train",
      type: "journey_ground",
      startLocal: "2027-03-02T22:00",
      endLocal: "2027-03-03T07:00",
    }),
  ];
  const shelf = shelfWith(
    events.map(({ id, title, date }) => named(title, { eventId: id, date })),
    events,
  );
  expect(names(myNextDays(shelf, "2027-03-03"))).toEqual(["hotel", "train"]);
});

test("a search finds a document by words of its name, its holder and its event, in any order", () => {
  const flight = anEvent({ title: "KE017 to Los Angeles" });
  const [filed] = shelfWith(
    [named("탑승권.pdf", { eventId: flight.id, forUserId: ME })],
    [flight],
  ).byEvent.get(flight.id);
  expect(["marcus ke 017", "탑승", "marcus voucher"].map((typed) => matchesSearch(filed, typed))).toEqual([
    true,
    true,
    false,
  ]);
});

test("a pass that was left open is not mine if I have my own, and a rebooked flight's comes after the new one", () => {
  const flight = anEvent();
  const onFlight = (name, fields = {}) => named(name, { eventId: flight.id, ...fields });
  const mine = (...documents) =>
    myDocumentsOf(shelfWith([onFlight("open"), ...documents], [flight]), flight.id);
  expect(names(mine(onFlight("own", { forUserId: ME })))).toEqual(["own"]);
  expect(mine(onFlight("Theo's", { forUserId: THEO }))).toMatchObject([{ isLeftOpen: true }]);
  expect(names(mine(onFlight("old", { forUserId: ME, formerFlightNumber: "BR177" })))).toEqual([
    "open",
    "old",
  ]);
});
