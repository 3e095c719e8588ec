import { expect, test } from "vitest";

import { checksOf } from "./checks";
import { compare } from "./compare";
import { beginReview, inOtherHalf, plannedLeg, withConfirmed, withEvent, withoutItem } from "./corrections";
import { otherOrder, withCity, withDates, withLeg, withLegCovering, yearsLater } from "./days";
import { draftOf } from "../imports/testing/typed";
import { aLeg, anEvent, uuid } from "../testing/records";

const reviewOf = (text) => beginReview(draftOf(text), "tour.pdf", null);
const idsOf = ({ events }, date?) =>
  events.filter((event) => !date || event.date === date).map(({ id }) => id);
const questions = (review) =>
  checksOf(compare(review)).map(
    (check) => `${check.kind === "doubt" ? check.doubt.reason : check.kind} ×${check.about.length}`,
  );
const TWO_CITIES =
  "2027-03-05 Berlin\n16:00 Soundcheck\n20:00 Show\n2027-03-06 Berlin\n20:00 Show\n2027-03-08 Hamburg\n21:00 Concert";

test("naming an unknown city puts its events in that city's zone, at the times that were written", () => {
  const review = reviewOf("5 March 2027\n19:00 Doors\n20:00 Show");
  const [leg] = review.legs;
  const named = withLeg(review, leg, {
    ...plannedLeg(leg),
    city: "Seoul",
    countryCode: "KR",
    timezone: "Asia/Seoul",
  });
  expect(named.events[1]).toMatchObject({ startLocal: "2027-03-05T20:00", timezone: "Asia/Seoul" });
  expect([review, named].map(questions)).toEqual([["leg ×2"], []]);
});

test("a flight keeps its airport's zone when its leg is corrected", () => {
  const review = reviewOf("5 March 2027\n09:00 BA982 LHR-BER\n20:00 Show");
  const [leg] = review.legs;
  const { events } = withLeg(review, leg, { ...plannedLeg(leg), timezone: "Europe/Warsaw" });
  expect(events.map(({ timezone }) => timezone)).toEqual(["Europe/London", "Europe/Warsaw"]);
});

test("a removed leg takes its events along", () => {
  const review = reviewOf(TWO_CITIES);
  expect(withoutItem(review, review.legs[0].id)).toMatchObject({
    legs: [{ city: "Hamburg" }],
    events: [{ title: "Concert" }],
  });
});

test("a missing year is one question, and another year moves every event and leg", () => {
  const review = reviewOf("5 March Berlin\n16:00 Soundcheck\n20:00 Show\n6 March Hamburg\n20:00 Show");
  expect(questions(review)).toEqual(["no_year ×3"]);
  const year = Number(review.events[0].date.slice(0, 4)) + 1;
  const moved = withDates(review, idsOf(review), (date) => yearsLater(date, 1));
  expect(moved.events.map(({ startLocal }) => startLocal)).toEqual([
    `${year}-03-05T16:00`,
    `${year}-03-05T20:00`,
    `${year}-03-06T20:00`,
  ]);
  expect(moved.legs.map(({ startDate }) => startDate)).toEqual([`${year}-03-05`, `${year}-03-06`]);
  expect(questions(moved)).toEqual([]);
  expect([yearsLater("2028-02-29", 1), otherOrder("2027-03-04")]).toEqual(["2029-03-01", "2027-04-03"]);
});

test("confirming the dates leaves every other doubt, and a value corrected by hand loses only its own flag", () => {
  const review = reviewOf("5 March Berlin\n8:00 Show");
  const [event] = review.events;
  const flagsIn = ({ events }) => events[0].unconfirmedFields;
  expect(flagsIn(withConfirmed(review, [event.id], ({ field }) => field === "date"))).toEqual([
    "startLocal",
    "address",
  ]);
  expect(flagsIn(withEvent(review, event.id, { ...event, startLocal: `${event.date}T20:15` }))).toEqual([
    "date",
    "address",
  ]);
  expect(
    flagsIn(withEvent(review, event.id, { ...event, date: "2028-03-05", startLocal: "2028-03-05T20:00" })),
  ).toEqual(["startLocal", "address"]);
  expect(inOtherHalf(event)).toMatchObject({
    startLocal: `${event.date}T08:00`,
    unconfirmedFields: ["date", "address"],
  });
});

test("a day that is moved out of its leg is asked about", () => {
  const review = reviewOf(TWO_CITIES);
  const moved = withDates(review, idsOf(review, "2027-03-05"), () => "2027-03-03");
  expect(checksOf(compare(moved))).toMatchObject([{ kind: "outside", blocks: true, about: { length: 2 } }]);
  expect(questions(withLegCovering(moved, moved.legs[0].id, "2027-03-03"))).toEqual([]);
});

test("a day's city is changed once for all its events, and a leg that is left empty goes", () => {
  const review = reviewOf(TWO_CITIES);
  const london = (date) => ({
    id: uuid(9),
    city: "London",
    countryCode: "GB",
    timezone: "Europe/London",
    startDate: date,
    endDate: date,
    sortIndex: 0,
  });
  const first = withCity(review, idsOf(review, "2027-03-05"), "Europe/Berlin", london("2027-03-05"));
  expect(first.events.map(({ timezone }) => timezone.slice(7))).toEqual([
    "London",
    "London",
    "Berlin",
    "Berlin",
  ]);
  const both = withCity(first, idsOf(review, "2027-03-06"), "Europe/Berlin", {
    ...london("2027-03-06"),
    id: uuid(10),
  });
  expect(both.legs).toMatchObject([
    { city: "Hamburg" },
    { city: "London", startDate: "2027-03-05", endDate: "2027-03-06" },
  ]);
});

test("added to a tour, an import leaves out what the tour has, uses its legs, and renames nothing", () => {
  const berlin = { timezone: "Europe/Berlin", date: "2027-03-05" };
  const tour = {
    legs: [
      aLeg({ city: "berlin", startDate: "2027-03-04", endDate: "2027-03-05", timezone: "Europe/Berlin" }),
    ],
    events: [
      anEvent({
        ...berlin,
        id: uuid(11),
        type: "show",
        title: "Opening night",
        startLocal: "2027-03-05T20:00",
      }),
      anEvent({
        ...berlin,
        id: uuid(12),
        type: "call_time",
        title: "Sound check",
        startLocal: "2027-03-05T15:00",
      }),
    ],
    parties: [],
    members: [],
  };
  const { verdicts, legs } = compare(reviewOf(TWO_CITIES), tour);
  expect(verdicts.map(({ state, after, changed }) => `${state} ${after.title} ${changed}`.trim())).toEqual([
    "changed Sound check startLocal",
    "same Opening night",
    "new Show",
    "new Concert",
  ]);
  expect(legs.map(({ before, after }) => [before?.endDate, after.city, after.endDate])).toEqual([
    ["2027-03-05", "berlin", "2027-03-06"],
    [undefined, "Hamburg", "2027-03-08"],
  ]);
});
