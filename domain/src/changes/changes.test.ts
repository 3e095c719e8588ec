import { describe, expect, it } from "vitest";

import { byEvent, groupIntoFeed, sightingOf } from "./feed";
import { marksOf } from "./marks";
import { movedAwayFrom, removedFrom } from "./movedAway";
import { shiftBetween } from "./shifts";
import { COLLEAGUE, ME, tourOf } from "../day/testing/tours";
import { anEntry, anEvent, OWNER_ID } from "../testing/records";
import { HOUR } from "../time/dates";

const pickup = anEvent({ startLocal: "2027-03-05T07:00", timezone: "UTC" });
const at = (day, time = "12:00") => `2027-03-0${day}T${time}:00.000Z`;
const moved = (from, to, changedAt) =>
  anEntry(pickup, {
    field: "startLocal",
    oldValue: `2027-03-05T${from}`,
    newValue: `2027-03-05T${to}`,
    changedAt,
  });
const reader = (seenAt) => ({ userId: "me", seenAt });

describe("the feed", () => {
  it("groups a save's entries, the time first", () => {
    const notes = anEntry(pickup, { field: "notes", changedAt: at(2) });
    const feed = groupIntoFeed(
      [notes, moved("07:30", "07:00", at(2)), moved("08:00", "07:30", at(1))],
      reader(at(1)),
    );
    expect(feed.map(({ entries, unseen }) => [entries.map(({ field }) => field), unseen])).toEqual([
      [["startLocal", "notes"], true],
      [["startLocal"], false],
    ]);
  });

  it("makes one item of a save of several events, which can be read event by event", () => {
    const others = [pickup, anEvent()].map((event) => anEntry(event, { field: "notes", changedAt: at(2) }));
    const feed = groupIntoFeed([...others, moved("07:30", "07:00", at(2))]);
    expect(feed.map((item) => byEvent(item).map(({ entries }) => entries.length))).toEqual([[2, 1]]);
  });

  it("groups a run of uploads, until a long pause", () => {
    const uploads = ["12:40", "12:08", "12:00"].map((time) =>
      anEntry(pickup, { field: "document", changedAt: at(2, time) }),
    );
    expect(groupIntoFeed(uploads, reader(at(1))).map(({ entries }) => entries.length)).toEqual([1, 2]);
  });

  it("never calls my own save unseen", () => {
    expect(
      groupIntoFeed([moved("08:00", "07:00", at(2))], { userId: OWNER_ID, seenAt: at(1) })[0].unseen,
    ).toBe(false);
  });

  it("keeps a save as one new item when some of its events have been opened", () => {
    const entries = [pickup, anEvent(), pickup].map((event) => anEntry(event, { changedAt: at(2) }));
    const me = { ...reader(at(1)), seenEvents: { [pickup.id]: at(2) } };
    expect(groupIntoFeed(entries, me)).toMatchObject([{ unseen: true }]);
    expect(sightingOf(entries, me)).toEqual({ changedAt: at(2), eventIds: [entries[1].eventId] });
  });
});

describe("an event's marks", () => {
  const marks = (entries, seenAt, now) => marksOf(pickup, entries, reader(seenAt), Date.parse(now)).marks;

  it("hold the time that I last saw, however many changes followed", () => {
    const entries = [moved("07:30", "07:00", at(2, "13:00")), moved("08:00", "07:30", at(2))];
    expect(marks(entries, at(1), at(3))).toEqual({ startLocal: "2027-03-05T08:00" });
    expect(marks(entries, at(2), at(3))).toEqual({ startLocal: "2027-03-05T07:30" });
    expect(marks(entries, at(3), at(3))).toEqual({});
  });

  it("say only that a time is back, before and after I have seen that, unless I had seen the other", () => {
    const entries = [moved("17:00", "07:00", at(4, "13:00")), moved("07:00", "17:00", at(4))];
    const markedAs = (seenAt) => marksOf(pickup, entries, reader(seenAt), Date.parse(at(4, "14:00")));
    const other = { startLocal: "2027-03-05T17:00" };
    expect([at(1), at(4), at(4, "13:00")].map(markedAs)).toEqual([
      { marks: {}, undone: other },
      { marks: other, undone: {} },
      { marks: {}, undone: other },
    ]);
  });

  it("go on warning of an earlier time once I have seen it, though its last move was to a later one", () => {
    const entries = [moved("06:30", "07:00", at(4, "13:00")), moved("08:00", "06:30", at(4))];
    expect(marks(entries, at(4, "13:00"), at(4, "14:00"))).toEqual({ startLocal: "2027-03-05T08:00" });
  });

  it("do not call a time back once my waiting edit has moved it again", () => {
    const entries = [moved("17:00", "08:00", at(4, "13:00")), moved("08:00", "17:00", at(4))];
    expect(marksOf(pickup, entries, reader(at(4, "13:00")), Date.parse(at(4, "14:00")))).toEqual({
      marks: { startLocal: "2027-03-05T08:00" },
      undone: {},
    });
  });

  it("leave out what I have since changed myself", () => {
    const entries = [
      { ...moved("07:30", "07:00", at(2, "13:00")), changedBy: "me" },
      moved("08:00", "07:30", at(2)),
    ];
    expect(marks(entries, at(1), at(3))).toEqual({});
  });

  it("include a line on each day that it was moved from, but none for a night bus that stays in its night", () => {
    const from = (date, entry) =>
      movedAwayFrom(date, [{ ...moved("08:00", "07:00", at(2)), ...entry }], new Map([[pickup.id, pickup]]));
    const nightBus = { oldValue: "2027-03-04T01:00", alsoReplaced: { date: "2027-03-03" } };
    expect([from("2027-03-03", nightBus), from("2027-03-04", { ...nightBus, alsoReplaced: null })]).toEqual([
      [pickup],
      [pickup],
    ]);
    const sameNight = { oldValue: "2027-03-06T01:00", newValue: "2027-03-06T02:00" };
    expect(
      [from("2027-03-04", nightBus), from("2027-03-05", {}), from("2027-03-06", sameNight)].flat(),
    ).toEqual([]);
  });

  it("include a line for each deleted event, mine first, and under Mine no one else's", () => {
    const removal = (eventTitle, alsoReplaced) =>
      anEntry(pickup, { field: "event", newValue: null, eventTitle, alsoReplaced });
    const entries = [
      removal("theirs", { startLocal: "2027-03-05T07:00", connectedUserIds: [COLLEAGUE] }),
      removal("mine", { startLocal: "2027-03-05T09:00", connectedUserIds: [ME] }),
      removal("of 1.0", null),
    ];
    const titles = (scope) =>
      removedFrom(pickup.date, entries, tourOf([]), scope).map(({ eventTitle }) => eventTitle);
    expect(titles("everyone")).toEqual(["of 1.0", "mine", "theirs"]);
    expect(titles("mine")).toEqual(["of 1.0", "mine"]);
  });

  it("keep a time changed at short notice until the event has passed, seen or not", () => {
    const entries = [anEntry(pickup, { field: "notes", changedAt: at(4) }), moved("08:00", "07:00", at(4))];
    expect(marks(entries, at(4), at(5, "07:15"))).toEqual({ startLocal: "2027-03-05T08:00" });
    expect(marks(entries, at(4), at(5, "08:00"))).toEqual({});
  });

  it("measure a shift across a change of clocks in real time", () => {
    const zone = "Europe/Berlin";
    expect(shiftBetween({ local: "2027-03-28T01:30", zone }, { local: "2027-03-28T03:30", zone })).toBe(HOUR);
  });
});
