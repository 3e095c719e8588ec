import { expect, test } from "vitest";

import { countDoubtful, plannedLeg, withDatesConfirmed, withLeg, withoutItem } from "./review";
import { draftOf } from "./testing/typed";

test("naming an unknown city puts its events in that city's zone, at the times that were written", () => {
  const draft = draftOf("5 March 2027\n20:00 Show");
  const [leg] = draft.legs;
  const named = withLeg(draft, leg, {
    ...plannedLeg(leg),
    city: "Seoul",
    countryCode: "KR",
    timezone: "Asia/Seoul",
  });
  expect(named.events).toMatchObject([{ startLocal: "2027-03-05T20:00", timezone: "Asia/Seoul" }]);
  expect([draft, named].map(countDoubtful)).toEqual([2, 0]);
});

test("a flight keeps its airport's zone when its leg is corrected", () => {
  const draft = draftOf("5 March 2027\n09:00 BA982 LHR-BER\n20:00 Show");
  const [leg] = draft.legs;
  const { events } = withLeg(draft, leg, { ...plannedLeg(leg), timezone: "Europe/Warsaw" });
  expect(events.map(({ timezone }) => timezone)).toEqual(["Europe/London", "Europe/Warsaw"]);
});

test("a removed leg takes its events along", () => {
  const draft = draftOf("2027-03-05 Berlin\n20:00 Show\n2027-03-06 Hamburg\n21:00 Concert");
  expect(withoutItem(draft, draft.legs[0].id)).toMatchObject({
    legs: [{ city: "Hamburg" }],
    events: [{ title: "Concert" }],
  });
});

test("confirming the dates leaves every other doubt", () => {
  const [event] = withDatesConfirmed(draftOf("5 March Berlin\n8:00 Show")).events;
  expect(event.unconfirmedFields).toEqual(["startLocal", "address"]);
});
