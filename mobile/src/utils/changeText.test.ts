import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import { aCopy, aMember, anEntry, anEvent } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { createTranslator } from "../i18n";
import { describeSave } from "./changeText";
import { createFormat } from "./format";

test("the feed marks a night bus's time as after the day that it is listed under", () => {
  const { t } = createTranslator("en");
  const bus = anEvent({ date: "2027-03-05", startLocal: "2027-03-06T01:30", timezone: "Asia/Seoul" });
  const wording = { t, format: createFormat(t, "en"), copy: aCopy({ events: [bus] }) };
  const lineOf = (entry) => describeSave(groupIntoFeed([anEntry(bus, entry)])[0], bus, wording).lines[0];

  expect(lineOf({ field: "event" }).after).toContain("01:30 KST +1");
  expect(
    lineOf({ field: "startLocal", oldValue: "2027-03-06T02:00", newValue: bus.startLocal }),
  ).toMatchObject({
    before: "02:00",
    after: "01:30 +1",
    shift: "30 min earlier",
  });
});

test.each([
  [
    { field: "gate", oldValue: "12", newValue: "14" },
    { label: "Another detail", before: "12", after: "14" },
  ],
  [
    { field: "type", oldValue: "pickup", newValue: "ferry" },
    { before: "Pickup", after: "Event" },
  ],
  [
    { field: "flightStatus", newValue: '{"status":"diverted"}' },
    { after: createTranslator("en").t("event.flight.states.unknown") },
  ],
])("a later version's entry %j is told plainly", (entry, line) => {
  const { t } = createTranslator("en");
  const van = anEvent();
  const wording = { t, format: createFormat(t, "en"), copy: aCopy({ events: [van] }) };
  expect(describeSave(groupIntoFeed([anEntry(van, entry)])[0], van, wording).lines).toMatchObject([line]);
});

function linesOf(entry, members = []) {
  const { t } = createTranslator("en");
  const van = anEvent();
  const wording = { t, format: createFormat(t, "en"), copy: aCopy({ events: [van], members }) };
  return describeSave(groupIntoFeed([anEntry(van, entry)])[0], van, wording).lines;
}

test.each([
  ["a\nb\nc", "a\nB\nc", { before: "b", after: "B" }],
  ["a\nb", "a\nb\n\nc", { before: undefined, after: "c" }],
  ["a\nTBC\nb\nTBC", "a\nTBC\nb", { before: "TBC", after: "" }],
])(
  "of a note that goes from %j to %j, the feed gives the changed lines and keeps the whole",
  (oldValue, newValue, line) => {
    expect(linesOf({ field: "notes", oldValue, newValue })).toMatchObject([
      { ...line, whole: { before: oldValue, after: newValue } },
    ]);
  },
);

test.each([
  ["promoter", []],
  ["member", [{ label: "Taken off", after: "Everyone else" }]],
])("a %s who was put on an event while invited is named there once they have joined", (role, more) => {
  const pia = aMember({ role, displayName: "Pia", formerIds: ["invited"] });
  const entry = { field: "connectedUserIds", oldValue: "[]", newValue: '["invited"]' };
  expect(linesOf(entry, [pia])).toEqual([{ label: "Put on", after: "Pia" }, ...more]);
});

test("a promoter, who is told of few people, reads of no one on the tour as a former member or as someone", () => {
  const { person, personFor } = createFormat(createTranslator("en").t, "en");
  const invitee = aMember({ status: "invited", displayName: null, email: null });
  expect([person(invitee), personFor("promoter"), personFor("member")]).toEqual([
    "Invited person",
    "Crew member",
    "Former member",
  ]);
});
