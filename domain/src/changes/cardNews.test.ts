import fc from "fast-check";
import { expect, test } from "vitest";

import { newsOfCard } from "./cardNews";
import { chaseOf, urgentlyUnreached } from "./chase";
import { eventEntries, removalEntry } from "./entries";
import { sightingOf } from "./feed";
import { afterSeeing } from "./seen";
import { moveByTime } from "../moves/move";
import { aCopy, aMember, anEvent, OWNER_ID } from "../testing/records";
import { DAY, HOUR, MINUTE } from "../time/dates";
import { toLocal } from "../time/zones";

const NOW = Date.parse("2027-03-05T05:40+09:00");
const later = (shift) => (event) => moveByTime(event, shift).set;

/** Ana's events start so many hours from now, and are named after that. The first is on her card. */
function anasDay(hours) {
  const events = hours.map((hour) => {
    const startLocal = toLocal(NOW + hour * HOUR, "Asia/Seoul");
    return anEvent({ id: `${hour}h`, date: startLocal.slice(0, 10), startLocal, connectedUserIds: ["ana"] });
  });
  let copy = aCopy({
    events,
    members: [aMember({ userId: "ana" }), aMember({ userId: "ben" }), ...aCopy().members],
  });
  let time = NOW - HOUR;
  return {
    /** A change that gives null deletes its event. */
    save(...changes) {
      const cursor = new Date((time += MINUTE)).toISOString();
      const save = { editId: cursor, changedAt: cursor, author: { userId: OWNER_ID, name: "Marcus" } };
      const after = copy.events.map((event, index) => {
        const set = (changes[index] ?? changes[0])(event);
        return set && { ...event, ...set };
      });
      const entries = copy.events
        .flatMap((event, index) =>
          after[index] ? eventEntries(event, after[index], save) : removalEntry(event, save),
        )
        .map((entry, index) => ({ ...entry, id: cursor + index }));
      copy = { ...copy, cursor, events: after.filter(Boolean), changes: [...entries, ...copy.changes] };
      return entries;
    },
    /** Returns what she read under the card. */
    gotIt() {
      const [ana, ...others] = copy.members;
      const news = newsOfCard([events[0]], copy, ana, NOW);
      const sighting = sightingOf(news.entries, ana);
      if (sighting)
        copy = { ...copy, members: [{ ...ana, ...afterSeeing(ana, sighting, copy.cursor) }, ...others] };
      return news.others;
    },
    marked: () => Object.keys(copy.members[0].seenEvents).sort(),
    isChased: () => urgentlyUnreached(copy, OWNER_ID, NOW).some(({ member }) => member.userId === "ana"),
    left: (entries) => chaseOf(entries, copy, OWNER_ID).left.length,
  };
}

const told = (items) =>
  items.flatMap(({ entries }) =>
    entries.map((one) => `${one.eventId} ${one.oldValue.slice(11)} ${one.newValue.slice(11)}`),
  );

test("Got it lists the rest of a slipped day with its net change, and the manager counts all of it as seen", () => {
  const day = anasDay([2, 9, 6, 26]);
  day.save(later(45 * MINUTE));
  const second = day.save(later(15 * MINUTE));
  expect(told(day.gotIt())).toEqual(["6h 11:40 12:40", "9h 14:40 15:40", "26h 07:40 08:40"]);
  expect([day.isChased(), day.left(second)]).toEqual([false, 0]);
});

test("of a save too long to list, Got it marks only the next 24 hours", () => {
  const day = anasDay([2, 6, ...Array.from({ length: 30 }, (_, index) => 30 + index)]);
  const all = day.save(later(15 * MINUTE));
  day.gotIt();
  expect([day.marked(), day.isChased(), day.left(all)]).toEqual([["2h", "6h"], false, 1]);
});

test("after any saves, Got it ends the manager's chase, and marks no changed event that it did not show", () => {
  const change = fc.constantFrom<(event) => object>(
    () => ({}),
    () => null,
    later(45 * MINUTE),
    later(3 * DAY),
    () => ({ cancelled: true }),
    ({ notes }) => ({ notes: `${notes}!` }),
    ({ address }) => ({ address: `${address}!` }),
    () => ({ connectedUserIds: ["ben"] }),
  );
  const saves = fc.array(fc.array(change, { minLength: 5, maxLength: 5 }), { maxLength: 3 });
  fc.assert(
    fc.property(saves, (all) => {
      const day = anasDay([2, 6, 20, 30, 90]);
      for (const changes of all) day.save(...changes);
      const shown = ["2h", ...day.gotIt().map(({ head }) => head.eventId)];
      expect([day.isChased(), day.marked().filter((id) => !shown.includes(id))]).toEqual([false, []]);
    }),
    { seed: 19, numRuns: 300 },
  );
});
