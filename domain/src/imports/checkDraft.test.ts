import { expect, test } from "vitest";

import { withChecks } from "./checkDraft";
import { doubtsOf } from "./doubts";
import { draftOf } from "./testing/typed";
import { withConfirmed, withEvent } from "../review/corrections";

const STRAY = "5 March 2026 Lido, Berlin\n6 March 2027 Vega, Copenhagen\n8 March 2027 Koko, London";
const reasonsIn = ({ events }) =>
  events.map((event) =>
    doubtsOf(event)
      .map(({ reason }) => reason)
      .join(),
  );

test.each([
  [STRAY, ["far_from_other_dates", "", ""]],
  ["5 March 2027 Berlin\n08:50 BA982 LHR-BER\n18:00 Van to Heathrow Airport", ["", "after_its_flight"]],
  ["5 March 2027 19:00 Lido, Berlin\n5 March 2027 20:00 Sala Sol, Madrid", ["", "no_time_to_travel"]],
  ["5 March 2027 Paris\nVenue: Sonic, 4 Quai des Etroits, 69005 Lyon\n20:00 Show", ["place_in_other_city"]],
  ["5 March 2027 14:00 Lido, Berlin\n5 March 2027 21:00 Waschhaus, Potsdam", ["", ""]],
])("the draft is checked as a whole: %j", (text, reasons) => {
  const draft = draftOf(text);
  expect(reasonsIn(draft)).toEqual(reasons);
  expect(withChecks(draft)).toEqual(draft);
});

test("a correction lifts the flag of what it mends, and flags what it breaks", () => {
  const draft = draftOf(STRAY);
  const moved = (from, index, date) =>
    withEvent(from, from.events[index].id, { ...from.events[index], date });
  const mended = moved(draft, 0, "2027-03-05");
  expect(reasonsIn(mended)).toEqual(["", "", ""]);
  expect(reasonsIn(moved(mended, 2, "2028-03-08"))).toEqual(["", "", "far_from_other_dates"]);
});

test("what the reviewer has confirmed is not flagged again by the next correction", () => {
  const read = draftOf(STRAY);
  const draft = withConfirmed(read, [read.events[0].id], ({ field }) => field === "date");
  expect(reasonsIn(withEvent(draft, draft.events[1].id, { ...draft.events[1], title: "Opening" }))).toEqual([
    "",
    "",
    "",
  ]);
});

test("a flag of a draft that was stored without reasons is still something to check", () => {
  const [event] = draftOf("5 March Berlin\n20:00 Show").events;
  expect(doubtsOf({ ...event, doubts: [] })).toEqual([{ field: "date", reason: "other" }]);
});
