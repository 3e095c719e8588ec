import fc from "fast-check";
import { expect, test } from "vitest";

import { pushedEnd } from "./formEnd";
import {
  keepPlace,
  leaveName,
  pickPlace,
  typeAddress,
  typeLocalAddress,
  typeName,
  typePin,
} from "./placeActions";
import { lengthOf, nextPossibleEndDate, startDateOf } from "./retime";
import { aForm, enterTime, keyByKey } from "./testing/aForm";
import { acceptEndDate, listUnderNightBefore, pickDate, pickEndDate } from "./timeActions";
import { chooseType, moveToLeg, pickZone } from "./zoneActions";
import { eventEditBetween } from "../edits/editBetween";
import { followThrough, mayBelongToNightBefore, timeProblem } from "../edits/eventRules";
import { END_FIELDS } from "../handoff/place";
import { eventTypeSchema, isJourney } from "../schemas/event";
import { aLeg, anEvent, uuid } from "../testing/records";
import { dateOf, DAY, daysBetween, MINUTE, shiftDate, timeOf } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

// The clocks in Los Angeles go forward on the 14th.
const legs = [
  aLeg({ startDate: "2027-03-10", endDate: "2027-03-13" }),
  aLeg({ id: uuid(20), timezone: "America/Los_Angeles", startDate: "2027-03-13", endDate: "2027-03-15" }),
];
const dates = fc.nat(7).map((days) => shiftDate("2027-03-10", days));
const times = fc.nat(47).map((halves) => timeOf(toLocal(halves * 30 * MINUTE, "UTC")));
const zones = fc.constantFrom("Asia/Seoul", "America/Los_Angeles", "Pacific/Kiritimati", "Asia/Kathmandu");
const types = fc.constantFrom(...eventTypeSchema.options);
const ends = fc.constantFrom("start", "destination");

const savedEvents = fc
  .record({
    type: types,
    day: dates,
    time: fc.option(times, { freq: 8 }),
    timezone: zones,
    arrivalZone: fc.option(zones, { freq: 2 }),
    halves: fc.option(fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 13, max: 150 }))),
    isNightBefore: fc.boolean(),
  })
  .map(({ type, day, time, timezone, arrivalZone, halves, isNightBefore }) => {
    const startLocal = time && `${day}T${time}`;
    const endTimezone = isJourney(type) ? arrivalZone : null;
    const start = toInstant(startLocal ?? `${day}T00:00`, timezone);
    return anEvent({
      type,
      date: shiftDate(day, isNightBefore && startLocal && mayBelongToNightBefore(startLocal) ? -1 : 0),
      startLocal,
      timezone,
      endLocal: halves && toLocal(start + halves * 30 * MINUTE, endTimezone ?? timezone),
      endTimezone,
      locationName: "Incheon (ICN)",
      address: "272 Gonghang-ro",
      localAddress: "공항로 272",
      lat: 37.46,
      lng: 126.44,
      ...(isJourney(type) && {
        destinationName: "Kennedy (JFK)",
        destinationAddress: "Queens",
        destinationLocalAddress: "Queens, NY",
        destinationLat: 40.64,
        destinationLng: -73.78,
      }),
    });
  })
  .filter((event) => !timeProblem(event));

const placeAt = (end) => Object.values(END_FIELDS[end]);
const pinAt = (end) => [END_FIELDS[end].lat, END_FIELDS[end].lng];
/** An event that is no journey has one zone for both of its times. */
const zoneAt = (end, { type }) =>
  end === "destination" ? ["endZone"] : ["timezone", ...(isJourney(type) ? [] : ["endZone"])];
const airportZoneAt = (end, values) => (values.type === "journey_flight" ? zoneAt(end, values) : []);

/** What a person can do: the values to draw, and from those the form's actions and the details that they mean to change. */
const STEPS = {
  retypeStart: [
    [fc.oneof(times, times, fc.constant(""))],
    (text) => [enterTime("start", text), ["startLocal"]],
  ],
  retypeEnd: [
    [fc.oneof(times, times, fc.constant(""))],
    (text) => [enterTime("destination", text), ["endLocal"]],
  ],
  pickDate: [
    [dates],
    (date, { type }) => [
      pickDate(date),
      ["date", "startLocal", ...(type === "hotel_checkin" ? [] : ["endLocal"])],
    ],
  ],
  pickEndDate: [[dates], (date) => [pickEndDate(date), ["endLocal"]]],
  switchNight: [
    [fc.boolean()],
    (isOn, { startLocal }) =>
      startLocal && mayBelongToNightBefore(startLocal) ? [listUnderNightBefore(isOn), ["date"]] : [[], []],
  ],
  pickZone: [[ends, zones], (end, zone, values) => [pickZone(end, zone), zoneAt(end, values)]],
  moveToLeg: [[fc.constantFrom(...legs)], (leg) => [moveToLeg(leg), []]],
  chooseType: [[types], (type) => [chooseType(type), []]],
  typeNotes: [[], () => [() => ({ notes: "Gate 3" }), []]],
  respell: [
    [ends],
    (end) => [
      keyByKey(end === "start" ? "Inchon (ICN)" : "Kenedy (JFK)", (text) => typeName(end, text)),
      [END_FIELDS[end].name],
    ],
  ],
  typeCity: [
    [ends, fc.option(zones)],
    (end, zone, values) => [
      [...keyByKey("Busan", (text) => typeName(end, text)), leaveName(end, zone)],
      [END_FIELDS[end].name, ...(zone ? airportZoneAt(end, values) : [])],
    ],
  ],
  keepPlace: [[ends], (end) => [keepPlace(end), [`kept ${end}`]]],
  pickPlace: [
    [ends, zones],
    (end, timezone, values) => [
      pickPlace(end, { name: "O'Hare (ORD)", address: "Chicago", pin: null, timezone }),
      [...placeAt(end), ...airportZoneAt(end, values)],
    ],
  ],
  typeAddress: [[ends], (end) => [typeAddress(end, "1 Main St"), [END_FIELDS[end].address]]],
  typeLocalAddress: [[ends], (end) => [typeLocalAddress(end, "중앙로 1"), [END_FIELDS[end].localAddress]]],
  pastePin: [[ends], (end) => [typePin(end, "35.1, 129.04"), pinAt(end)]],
};
const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, [draws]]) => fc.tuple(fc.constant(name), ...draws)),
);

test("the editor alters no untouched date, time, zone or place without saying so", () => {
  const seen = { saves: 0, pushedEnds: 0, clearedPlaces: 0 };
  const property = fc.property(savedEvents, fc.array(steps, { maxLength: 6 }), (event, sequence) => {
    let form = aForm(event, { legs, events: [event] });
    const meant = new Set();
    for (const [name, ...drawn] of sequence) {
      const [actions, details] = STEPS[name][1](...drawn, form.values);
      form = form.act(actions);
      for (const detail of details) meant.add(detail);
      if (form.saved) checkSave(event, form, meant, seen);
    }
  });
  // The counts need every run, also on Hermes, where other properties are cut short.
  fc.assert(property, { seed: 3, numRuns: 1000, interruptAfterTimeLimit: undefined });
  expect(seen.saves).toBeGreaterThan(1200);
  expect(Math.min(seen.pushedEnds, seen.clearedPlaces)).toBeGreaterThan(15);
});

function checkSave(event, { saved, values }, meant, seen) {
  const stored = followThrough(event, eventEditBetween(event, saved).set);
  const expected = { ...event };
  seen.saves++;
  expect(timeProblem(stored)).toBeNull();

  // The note under an end that the start has passed promises the same length, or as many nights.
  if (!meant.has("endLocal") && pushedEnd(values, event)) {
    seen.pushedEnds++;
    const nightsOf = (stay) => daysBetween(startDateOf(stay), dateOf(stay.endLocal));
    const measure = stored.type === "hotel_checkin" ? nightsOf : lengthOf;
    expect(lengthOf({ ...event, startLocal: stored.startLocal ?? `${stored.date}T23:59` }) ?? 0).toBe(0);
    expect(measure(stored)).toBe(measure(event));
    expected.endLocal = stored.endLocal;
  }

  const details = ["date", "startLocal", "timezone", "endLocal"];
  for (const end of isJourney(stored.type) ? ["start", "destination"] : ["start"]) {
    const { name, address } = END_FIELDS[end];
    details.push(...placeAt(end));
    // What the form has cleared, it offers back.
    for (const field of Object.keys(values.places[end].dropped)) {
      seen.clearedPlaces++;
      expect(stored[name] === "Busan" || meant.has(address)).toBe(true);
      expected[field] = null;
    }
    if (stored[name] === "Busan" && event[name] && !meant.has(`kept ${end}`)) {
      expect(placeAt(end).filter((field) => stored[field] === event[field])).toEqual([]);
    }
  }
  expect(details.filter((detail) => !meant.has(detail) && stored[detail] !== expected[detail])).toEqual([]);

  const hasArrival = (version) => version.endLocal !== null || isJourney(version.type);
  const keepsArrival = event.endLocal ? hasArrival(stored) : isJourney(event.type) && isJourney(stored.type);
  if (keepsArrival && !meant.has("endZone")) expect(endZone(stored)).toBe(endZone(event));
}

test("typing the saved times again undoes any times that were typed in between", () => {
  const property = fc.property(
    savedEvents,
    fc.array(fc.tuple(ends, times), { maxLength: 4 }),
    (event, slips) => {
      const again = [
        ["start", event.startLocal],
        ["destination", event.endLocal],
      ].map(([end, local]) => [end, timeOf(local ?? "")]);
      const { saved } = aForm(event, { legs }).act(
        ...[...slips, ...again].map(([end, time]) => enterTime(end, time)),
      );
      expect(eventEditBetween(event, saved).set).toEqual({});
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test("a first end time, with the date that is offered, gives a length under a day", () => {
  const journeys = savedEvents.filter(({ type, startLocal }) => isJourney(type) && startLocal !== null);
  const property = fc.property(journeys, times, (journey, time) => {
    const typed = aForm({ ...journey, endLocal: null }).act(enterTime("destination", time));
    const offer = nextPossibleEndDate(typed.values);
    expect(lengthOf(typed.act(offer ? acceptEndDate(offer) : []).values)).toBeLessThan(DAY);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
