import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { dayOf } from "../day/day";
import { hotelOf } from "../day/hotel";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  ME,
  onEveryDevice,
  pickup,
  PROMOTER,
  show,
  tourOf,
  ZONES,
} from "../day/testing/tours";
import { timelineOf } from "../day/timeline";
import { todayOf } from "../day/today";
import { busyDates } from "../day/tourDates";
import { eventTypeSchema, isJourney } from "../schemas/event";
import { anEvent } from "../testing/records";
import { DAY, MINUTE } from "../time/dates";
import { toLocal } from "../time/zones";

/** Each minute at which the answer changes, with the new answer. */
function sweep(from, to, answerAt) {
  const changes = [];
  for (let now = at(from); now <= at(to); now += MINUTE) {
    const answer = answerAt(now);
    if (changes.length === 0 || answer !== changes.at(-1)[1]) changes.push([now, answer]);
  }
  return changes;
}

const timed = (answers) => Object.entries(answers).map(([moment, answer]) => [at(moment), answer]);

const TRIPS = [
  {
    name: "Auckland to Honolulu, landing the day before",
    events: [
      pickup("car", "6 07:00 Auckland"),
      flight("flight", "6 10:00 Auckland", "5 19:45 Honolulu"),
      pickup("van", "5 21:00 Honolulu"),
    ],
    until: "6 12:00 Honolulu",
    card: {
      "5 12:00 Auckland": "car",
      "6 07:30 Auckland": "flight",
      "6 10:30 Auckland": "van",
      "5 21:30 Honolulu": null,
    },
    today: { "5 12:00 Auckland": 5, "6 00:00 Auckland": 6, "5 19:45 Honolulu": 5, "6 00:00 Honolulu": 6 },
  },
  {
    name: "Los Angeles at 23:30 to Seoul, two dates later",
    events: [flight("flight", "5 23:30 LA", "7 05:30 Seoul"), pickup("van", "7 07:00 Seoul")],
    until: "7 23:00 Seoul",
    card: { "5 12:00 LA": "flight", "6 00:00 LA": "van", "7 07:30 Seoul": null },
    today: { "5 12:00 LA": 5, "6 00:00 LA": 6, "7 05:30 Seoul": 7 },
  },
  {
    name: "a bus from 01:30 to 14:00, listed under the night before",
    events: [
      show("show", "5 21:00 Berlin"),
      ground("bus", "6 01:30 Berlin", "6 14:00 London", { date: march(5) }),
      call("load-in", "6 15:00 London"),
    ],
    until: "7 03:00 London",
    card: { "5 12:00 Berlin": "bus", "6 02:00 Berlin": "load-in", "6 15:30 London": null },
    today: { "5 12:00 Berlin": 5, "6 02:00 Berlin": 6, "7 00:00 London": 7 },
  },
  {
    name: "a pickup ten minutes before a train",
    events: [pickup("car", "5 09:00 Berlin"), ground("train", "5 09:10 Berlin", "5 13:00 Berlin")],
    until: "5 15:00 Berlin",
    card: { "5 06:00 Berlin": "car", "5 09:05 Berlin": "train", "5 09:40 Berlin": null },
    today: { "5 06:00 Berlin": 5 },
  },
  {
    name: "ten days off between continents",
    events: [show("show", "1 20:00 LA"), pickup("car", "12 08:00 Seoul")],
    until: "12 12:00 Seoul",
    card: { "1 12:00 LA": "car", "12 08:30 Seoul": null },
    today: {
      "1 12:00 LA": 1,
      ...Object.fromEntries([2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((day) => [`${day} 00:00 LA`, day])),
      "12 00:00 Seoul": 12,
    },
  },
];

onEveryDevice(() => {
  test.each(TRIPS)(
    "the card and today are right in every minute of $name",
    ({ events, until, card, today }) => {
      const tour = tourOf(events);
      const [from] = Object.keys(card);
      expect(sweep(from, until, (now) => journeyCardOf(tour, now).next?.event.title ?? null)).toEqual(
        timed(card),
      );
      expect(sweep(from, until, (now) => Number(todayOf(tour, now).slice(8)))).toEqual(timed(today));
    },
  );
});

describe("in any tour", () => {
  const plan = fc.record({
    minute: fc.integer({ min: 0, max: 4 * 24 * 60 }),
    length: fc.option(fc.integer({ min: 0, max: 20 * 60 })),
    type: fc.constantFrom(...eventTypeSchema.options),
    timezone: fc.constantFrom(...Object.values(ZONES)),
    endTimezone: fc.constantFrom(...Object.values(ZONES)),
    connectedUserIds: fc.subarray([ME, COLLEAGUE, PROMOTER]),
  });
  // These days hold the night on which Los Angeles puts its clocks forward.
  const tours = fc
    .uniqueArray(plan, { selector: ({ minute }) => minute, maxLength: 25, size: "max" })
    .map((plans) =>
      plans.map(({ minute, length, ...fields }) => {
        const start = at("12 00:00 LA") + minute * MINUTE;
        const endLocal = length === null ? null : toLocal(start + length * MINUTE, fields.endTimezone);
        return { ...anEvent({ ...fields, startLocal: toLocal(start, fields.timezone), endLocal }), start };
      }),
    );
  const holds = (check) => fc.assert(fc.property(tours, check), { seed: 305, numRuns: 300 });
  const isMine = ({ connectedUserIds: ids }) => ids.includes(ME) || !ids.includes(COLLEAGUE);
  const isMyJourney = (event) => isJourney(event.type) && isMine(event);

  test("each day lists its own events in the order of their instants", () => {
    holds((events) => {
      const tour = tourOf(events);
      const listed = busyDates(tour, "everyone").flatMap((date) =>
        dayOf(tour, date).rows.filter(({ kind }) => kind === "start"),
      );
      const expected = [...events].sort((a, b) => a.date.localeCompare(b.date) || a.start - b.start);
      expect(listed.map(({ event }) => event.id)).toEqual(expected.map(({ id }) => id));
    });
  });

  test("each journey of mine is on the card just before it starts", () => {
    holds((events) => {
      const tour = tourOf(events);
      for (const event of events.filter(isMyJourney)) {
        expect(journeyCardOf(tour, event.start - 1).next.event).toBe(event);
      }
    });
  });

  test("a cancelled event keeps its row and is a banner for a day, but is never the next journey, call or hotel", () => {
    holds((planned) => {
      const events = planned.map((event) => ({ ...event, cancelled: (event.start / MINUTE) % 3 === 0 }));
      const tour = tourOf(events);
      for (const event of events.filter(({ cancelled }) => cancelled)) {
        const day = dayOf(tour, event.date);
        expect(day.rows.some((row) => row.event === event)).toBe(true);
        for (const ahead of [DAY + MINUTE, DAY, MINUTE, -MINUTE]) {
          const now = event.start - ahead;
          const { before, next, after, underWay, cancelledEvents } = journeyCardOf(tour, now);
          const rows = timelineOf(tour, day, event.date, now).flatMap((item) =>
            item.kind === "row" && item.state === "next" ? item.row : [],
          );
          const shown = [...before, next, ...after, ...underWay, ...rows].map((step) => step?.event);
          expect([...shown, hotelOf(tour, event.date, now)?.stay].filter((one) => one?.cancelled)).toEqual(
            [],
          );
          expect(cancelledEvents.includes(event)).toBe(isMine(event) && ahead <= DAY);
        }
      }
      for (const event of events.filter((one) => isMyJourney(one) && !one.cancelled))
        expect(journeyCardOf(tour, event.start - 1).next.event).toBe(event);
    });
  });

  test("no line of the card is someone else's", () => {
    holds((events) => {
      const tour = tourOf(events);
      for (const { start } of events) {
        const { before, next, after, underWay } = journeyCardOf(tour, start);
        expect(
          [...before, next, ...after, ...underWay].filter((line) => line && !isMine(line.event)),
        ).toEqual([]);
      }
    });
  });
});
