import { expect, test } from "vitest";

import { partiesByDay } from "./handovers";
import { copyEventTo } from "../editor/copyEvents";
import { compare } from "../review/compare";
import { CREW, EMPTY_TOUR, reviewOf, THEO } from "../sheets/testing/sheetReview";
import { aLeg, aMember, anEvent } from "../testing/records";

// Theo replaces Ben in the crew, on some day from the 5th to the 7th.
const [ben, guest] = [aMember({ role: "member" }), aMember({ role: "member" })];
const crewCall = (date, connectedUserIds) =>
  anEvent({ type: "call_time", date, startLocal: `${date}T08:00`, partyIds: [CREW], connectedUserIds });
const tour = {
  ...EMPTY_TOUR,
  members: [...EMPTY_TOUR.members, ben, guest],
  legs: [aLeg({ endDate: "2027-03-08" })],
  events: [crewCall("2027-03-04", [ben.userId, guest.userId]), crewCall("2027-03-07", [THEO, guest.userId])],
};
const partiesOn = partiesByDay(tour, Date.parse("2027-03-01"));

const DAYS: [string, string, string[]][] = [
  ["before a replacement starts gets the one who still travels", "2027-03-03", [ben.userId]],
  ["on a day that could be either one's gets both", "2027-03-06", [ben.userId, THEO]],
  ["after a replacement starts gets only the new person", "2027-03-08", [THEO]],
];

test.each(DAYS)("a copy %s, and keeps its guests", (_name, date, people) => {
  for (const event of tour.events) {
    const { connectedUserIds } = copyEventTo(date, event, tour, { partiesOn }).fields;
    expect(new Set(connectedUserIds)).toEqual(new Set([...people, guest.userId]));
  }
});

test.each(DAYS)("a spreadsheet's row %s", (_name, date, people) => {
  const review = reviewOf(`Date|Time|Event|City|Party\n${date}|12:00|Lunch|Seoul|Crew`, tour);
  const [{ after }] = compare(review, tour, partiesOn).verdicts;
  expect(new Set(after.connectedUserIds)).toEqual(new Set(people));
});

test("a copy of a day that is over leaves out whoever was replaced since, and keeps its guests", () => {
  for (const now of ["2027-03-06", "2027-03-08"]) {
    const options = { partiesOn: partiesByDay(tour, Date.parse(now)) };
    const { connectedUserIds } = copyEventTo("2027-03-08", tour.events[0], tour, options).fields;
    expect(connectedUserIds).toEqual([guest.userId, THEO]);
  }
});
