import { eventEntries } from "@lobbycall/domain/changes/entries";
import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import {
  call,
  COLLEAGUE,
  flight,
  ME,
  reported,
  show,
  stay,
  tourOf,
} from "@lobbycall/domain/day/testing/tours";
import { statusEntries } from "@lobbycall/domain/flights/reports";
import { aCopy, uuid } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { createTranslator } from "../i18n";
import { createFormat } from "./format";
import { noticesOf } from "./notices";
import { sharedChangeText } from "./sharedChange";
import { sinceThenText } from "./standingText";

const party = { id: uuid(40), name: "B party", userIds: [ME] };
const B_PARTY = { partyIds: [party.id], connectedUserIds: [ME] };
const lobby = call("Lobby call", "5 20:00 Seoul", null, { ...B_PARTY, locationName: "Hotel Maru" });
const planned = flight("To LA", "5 23:50 Seoul", "5 17:50 LA", { ...B_PARTY, flightNumber: "KE11" });
const cancelled = reported(planned, "cancelled");
const on6th = (event, time, more = {}) => ({
  ...event,
  date: "2027-03-06",
  startLocal: `2027-03-06T${time}`,
  ...more,
});
const rebooked = on6th(planned, "09:30", { endLocal: "2027-03-06T03:30", flightNumber: "KE15" });

/** What is said of some saves, each given as its reason and its events before and after. */
function wordsFor(saves, locale = "en") {
  const events = new Map();
  const changes = saves.flatMap(([reason, ...versions], index) => {
    const author = { userId: uuid(41), name: "Mina" };
    const save = { editId: `${index}`, changedAt: `2027-03-05T14:0${index}:00.000Z`, author, reason };
    return versions.flatMap(([before, after]) => {
      events.set(after.id, after);
      return after.flightStatus ? statusEntries(before, after, save) : eventEntries(before, after, save);
    });
  });
  const { t } = createTranslator(locale);
  const { members } = tourOf([]);
  const copy = aCopy({ events: [...events.values()], members, parties: [party], changes: changes.reverse() });
  const wording = { t, format: createFormat(t, locale), copy };
  const feed = groupIntoFeed(copy.changes);
  return {
    shared: sharedChangeText(feed, wording).split("\n\n").slice(1),
    sinceThen: feed.map((item) => sinceThenText(item, events.get(item.head.eventId), wording)).reverse(),
    noticeTo: (userId) => noticesOf(feed, wording, userId).at(-1),
  };
}

test.each([
  ["en", cancelled, "Now: Cancelled"],
  ["ko", cancelled, "현재: 결항"],
  ["en", reported(planned, "delayed", "6 09:30 Seoul"), "Now: Delayed to Sat 6 Mar 09:30 KST"],
])(
  "a message in %s never gives a reported flight's planned time as its present one",
  (locale, after, last) => {
    const [paragraph] = wordsFor([[null, [planned, after]]], locale).shared;
    expect(paragraph.split("\n").at(-1)).toBe(last);
  },
);

test("a message about a whole night tells each event once, says whose it is, and leaves out what no longer holds", () => {
  const gig = show("Show", "6 20:00 LA");
  const off = { ...gig, cancelled: true };
  const { shared } = wordsFor([
    [null, [planned, cancelled]],
    ["No show", [gig, off]],
    ["Engine fault", [cancelled, rebooked], [lobby, on6th(lobby, "06:00")]],
    [null, [on6th(lobby, "06:00"), on6th(lobby, "05:40")], [off, gig]],
  ]);
  expect(shared.map((paragraph) => paragraph.split("\n"))).toEqual([
    [
      "Lobby call · B party",
      "Start Fri 5 Mar 20:00 → Sat 6 Mar 05:40 (9 h 40 min later)",
      "Now: Sat 6 Mar 05:40 KST · Hotel Maru",
    ],
    [
      "To LA · B party",
      "Start Fri 5 Mar 23:50 → Sat 6 Mar 09:30 (9 h 40 min later)",
      "Arrives Fri 5 Mar 17:50 → Sat 6 Mar 03:30 PST (9 h 40 min later)",
      "Flight KE11 → KE15",
      "Now: Sat 6 Mar 09:30 KST",
    ],
    ["Show · Back on", "Now: Sat 6 Mar 20:00 PST"],
    ["Reason: Engine fault"],
  ]);
});

test("a card of the feed that a later change has outdated says how its event stands", () => {
  const [first, second] = [on6th(lobby, "06:00"), on6th(lobby, "05:40")];
  const saves = [
    [null, [lobby, first]],
    [null, [first, second]],
  ];
  expect(wordsFor(saves).sinceThen).toEqual(["Now: Sat 6 Mar 05:40 KST · Hotel Maru", null]);
  const off = [null, [second, { ...second, cancelled: true }]];
  expect(wordsFor([...saves, off]).sinceThen).toEqual(["Now: Cancelled", "Now: Cancelled", null]);
});

test("the notification of a rebooking gives my first event, and another party's is not taken for mine", () => {
  const moved = [lobby, on6th(lobby, "05:40")];
  const { noticeTo } = wordsFor([["Engine fault", [cancelled, rebooked], moved]]);
  expect([ME, COLLEAGUE].map((userId) => noticeTo(userId).body)).toEqual([
    "2 events changed · Lobby call: Sat 6 Mar 05:40 KST · Hotel Maru · Engine fault · Mina",
    "2 events changed · Other people’s · Sat 6 Mar · Engine fault · Mina",
  ]);
  expect(wordsFor([[null, moved]]).noticeTo(COLLEAGUE).title).toBe("Lobby call · B party");
});

test("a night that is added to a stay is told as its check-out", () => {
  const room = stay("Hotel", "3 15:00 Seoul", "5 11:00 Seoul");
  const [paragraph] = wordsFor([[null, [room, { ...room, endLocal: "2027-03-06T11:00" }]]]).shared;
  expect(paragraph).toContain("Check-out Fri 5 Mar 11:00 → Sat 6 Mar 11:00");
});
