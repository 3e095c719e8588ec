import { expect, test } from "vitest";

import { blankEvent } from "./eventForm";
import { aForm } from "./testing/aForm";
import { eventEditBetween } from "../edits/editBetween";
import { aLeg, anEvent } from "../testing/records";

function submit(opened, changes = {}) {
  const { problems, saved } = aForm(opened).act(() => changes);
  return saved ? eventEditBetween(opened, saved).set : problems;
}

test("a new event has its leg's zone and first day", () => {
  expect(blankEvent("show", aLeg())).toMatchObject({ timezone: "Asia/Seoul", date: "2027-03-01" });
});

test("a form that was only opened sends nothing, even for fields that its type does not usually have", () => {
  const odd = { carrier: "Shuttle", destinationName: "Hotel", endTimezone: "Asia/Seoul" };
  expect(submit(anEvent({ type: "show", ...odd, unconfirmedFields: ["flightNumber"] }))).toEqual({});
});

test("filling an empty address clears its flag, unless the person sets it again", () => {
  expect(submit(anEvent(), { address: "Gate 3" }).unconfirmedFields).toEqual(["startLocal"]);
  const doubted = submit(anEvent(), { address: "Gate 3", unconfirmedFields: ["address"] });
  expect(doubted.unconfirmedFields).toEqual(["startLocal", "address"]);
});

test("a flight that becomes a show loses the fields of a flight", () => {
  const flight = anEvent({ type: "journey_flight", flightNumber: "KE17", destinationName: "LAX" });
  expect(submit(flight, { type: "show", destinationPinText: "nonsense" })).toEqual({
    type: "show",
    flightNumber: null,
    destinationName: null,
  });
});

test("an arrival zone that repeats the departure's is not saved", () => {
  expect(submit(anEvent(), { endTimezone: "Asia/Seoul" })).toEqual({});
});

test("every bad input is named at once, each at its own field", () => {
  const changes = { title: " ", notes: "x".repeat(10_001), endText: "25:00", pinText: "91, 10" };
  const skipped = { timezone: "Europe/Berlin", date: "2027-03-28", startLocal: "2027-03-28T02:30" };
  expect(submit(anEvent(), { ...changes, ...skipped })).toEqual([
    "title: required",
    "notes: too_long",
    "endText: no_such_hour",
    "pinText: pin_out_of_range",
    "startText: skipped_time",
  ]);
});
