import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

const TALK = "We are on the road again and would love to see all of you at one of the shows.";
const LIST = "April 2 Austin, TX @ Tin Roof\nApril 3 Dallas, TX @ Old Mill";
const SHOWS = ["04-02 show Austin / Tin Roof", "04-03 show Dallas / Old Mill"];

test("a post's date and title are no show, and are listed as unread", () => {
  const page = `Monday, March 1, 2027\n\nGlass Orchard Live in Chicago\n\n${TALK}\n\n${LIST}`;
  expect(eventsIn(page)).toEqual(SHOWS);
  expect(draftOf(page).unreadLines).toContain("Monday, March 1, 2027");
});

test("the minute at which a text was posted is no event", () => {
  expect(eventsIn(`Mon, March 1, 2027 - 1:59 pm\n\n${TALK}\n\n${LIST}`)).toEqual(SHOWS);
});

test("a dated title that speaks of dates is not a confirmed show", () => {
  expect(eventsIn(`March 1, 2027 - New tour dates - Elm Hall, Chicago, IL\n${LIST}`)[0]).toContain(
    "type:by_default",
  );
});

test("what a post tells of a later day does not happen on the day of the post", () => {
  const page = `Monday, March 1, 2027\n\nGame plan\n\nWe will leave as close to 5:15 pm as we can, so please do not be late.

Friday, March 5, 2027\n4:30 pm Rehearsal`;
  expect(draftOf(page).events.map(({ startLocal }) => startLocal)).toEqual(["2027-03-05T16:30"]);
});

test("a first show that is told at length stays a show", () => {
  expect(eventsIn(`Monday, March 29, 2027\nThalia Hall, Chicago, IL\n\n${TALK}\n\n${LIST}`)).toEqual([
    "03-29 show Chicago / Thalia Hall",
    ...SHOWS,
  ]);
});

test("a programme's first day is kept, though it is set like a post", () => {
  const day = (date) =>
    `${date}\nIn the old town\n\nWe sing a concert at 7:30 pm at Grace Church for all of our hosts and friends.\n\n`;
  const { events } = draftOf(day("Friday, March 5, 2027") + day("Saturday, March 6, 2027"));
  expect(events.map(({ startLocal }) => startLocal)).toEqual(["2027-03-05T19:30", "2027-03-06T19:30"]);
});
