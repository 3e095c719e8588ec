import fc from "fast-check";
import { expect, test } from "vitest";

import { hotelOf } from "./hotel";
import { itineraryOf } from "./itinerary";
import { flightBefore, routeOn } from "./route";
import { daySheetsOf } from "./sheet";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  march,
  ME,
  pickup,
  reported,
  show,
  stay,
  tourOf,
  ZONES,
} from "./testing/tours";
import { myClockZones, todayOf } from "./today";
import { daysOf, shelfOf } from "../documents/shelf";
import { journeyCardOf } from "../journey/nextJourney";
import { aDocument, aLeg, anEvent, uuid } from "../testing/records";
import { dateOf, DAY, HOUR } from "../time/dates";
import { toLocal } from "../time/zones";

const START = at("1 12:00 Seoul");

const whose = fc.constantFrom([], [], [ME], [COLLEAGUE]);

/** A stop of a day or of many weeks, and the way on from it. */
const town = fc.record({
  zone: fc.constantFrom(ZONES.Seoul, ZONES.Seoul, ZONES.Seoul, ZONES.Taipei, ZONES.LA),
  hours: fc.constantFrom(20, 27, 50, 75, 12 * 24, 40 * 24),
  booking: fc.constantFrom("none", "open", "withCheckOut", "keptForWeeks"),
  ridesDaily: fc.boolean(),
  sleepers: whose,
  flyers: whose,
  fate: fc.constantFrom("flies", "flies", "untimed", "calledOff", "cancelled", "delayed", "moved"),
  lateBy: fc.constantFrom(3 * HOUR, 30 * HOUR, 30 * HOUR, 25 * DAY),
});

function plan(towns) {
  const [events, legs] = [[], []];
  let arrival = START;
  for (const [index, { zone, hours, booking, fate, lateBy, ...visit }] of towns.entries()) {
    const [legId, departure] = [uuid(100 + index), arrival + hours * HOUR];
    const add = (type, start, fields = {}) =>
      events.push(anEvent({ type, legId, timezone: zone, startLocal: toLocal(start, zone), ...fields }));
    const [startDate, endDate] = [arrival, departure].map((instant) => dateOf(toLocal(instant, zone)));
    legs.push(aLeg({ id: legId, city: `Town ${index}`, timezone: zone, startDate, endDate }));

    add(index % 2 ? "pickup" : "journey_ground", arrival + HOUR);
    add("show", departure - 14 * HOUR);
    const endLocal =
      booking === "open" ? null : toLocal(departure + (booking === "keptForWeeks" ? 30 * DAY : 0), zone);
    const room = { endLocal, connectedUserIds: visit.sleepers, locationName: `Hotel Town ${index}` };
    if (booking !== "none") add("hotel_checkin", arrival + 2 * HOUR, room);
    for (let ride = arrival + DAY; visit.ridesDaily && ride < departure - 3 * DAY; ride += DAY)
      add("pickup", ride);
    if (!visit.ridesDaily) add("call_time", departure - 4 * HOUR, { connectedUserIds: visit.flyers });

    arrival = departure + 5 * HOUR;
    const endTimezone = towns[index + 1]?.zone ?? ZONES.London;
    const shift = fate === "moved" ? lateBy : 0;
    const [fetchedAt, estDeparture] = [departure, departure + lateBy].map((time) =>
      new Date(time).toISOString(),
    );
    add("journey_flight", departure + shift, {
      endLocal: toLocal(arrival + shift, endTimezone),
      endTimezone,
      connectedUserIds: visit.flyers,
      cancelled: fate === "calledOff",
      flightStatus: ["cancelled", "delayed"].includes(fate)
        ? { status: fate, estDeparture, fetchedAt }
        : null,
      ...(fate === "untimed" && { date: endDate, startLocal: null, endLocal: null }),
    });
  }
  return { tour: tourOf(events, { legs }), end: arrival };
}

const tours = fc.array(town, { minLength: 4, maxLength: 14 }).map(plan);
const utcDate = (instant) => dateOf(toLocal(instant, "UTC"));

function toldAt(tour, now, events) {
  const date = utcDate(now);
  return {
    today: todayOf(tour, now),
    zones: myClockZones(tour, now),
    card: journeyCardOf(tour, now),
    hotels: [hotelOf(tour, date), hotelOf(tour, date, now)],
    behind: events.map((event) => flightBefore(tour, event)),
  };
}

test("the weeks around a day tell the same of it as the whole tour, also across long stays and breaks", () => {
  const holds = ({ tour, end }) => {
    for (let now = START - 20 * DAY; now < end + 20 * DAY; now += 53 * HOUR) {
      // With every event listed under this date, none lies outside its weeks.
      const whole = { ...tour, listed: new Map([[utcDate(now), tour.events]]) };
      const events = tour.listed.get(utcDate(now)) ?? [];
      expect(toldAt(tour, now, events)).toEqual(toldAt(whole, now, events));
    }
  };
  fc.assert(fc.property(tours, holds), { seed: 25, numRuns: 25, endOnFailure: true });
});

const dailyVans = Array.from({ length: 22 }, (_, days) => pickup("van", `${7 + days} 10:00 Osaka`));

test("a moved flight within one zone still leads to my hotel when weeks of rehearsals come before the first show", () => {
  const room = stay("Room", "5 18:00 Osaka", null, { locationName: "Sapporo Grand" });
  const moved = flight("flight", "6 08:00 Osaka", "6 10:00 Osaka");
  const legs = [aLeg({ city: "Sapporo", startDate: march(5), endDate: march(30) })];
  const tour = tourOf([room, moved, ...dailyVans, show("first night", "29 20:00 Osaka")], { legs });
  expect([5, 6, 9, 28].map((day) => hotelOf(tour, march(day))?.stay)).toEqual([undefined, room, room, room]);
  const [{ places }] = daySheetsOf(tour, [march(9)], { whose: "everyone", isForVenue: false });
  expect(places).toContainEqual(expect.objectContaining({ role: "hotel", name: "Sapporo Grand" }));
});

test("the call for a flight that is delayed by weeks is on the card", () => {
  const late = reported(flight("flight", "5 08:00 Taipei", "5 12:00 Osaka"), "delayed", "30 08:00 Taipei");
  const lobby = call("lobby", "30 05:40 Taipei");
  const card = journeyCardOf(tourOf([late, ...dailyVans, lobby]), at("5 09:00 Taipei"));
  expect([...card.before, card.next].map(({ event }) => event)).toEqual([lobby, late]);
});

test("a day sheet has each hotel in which someone sleeps that night, and no other", () => {
  const holds = ({ tour }) => {
    const people = [ME, COLLEAGUE].map((id) => itineraryOf(tour, id));
    for (const date of tour.listed.keys()) {
      const hotels = people.flatMap((person) => hotelOf(person, date) ?? []);
      const beds = hotels.filter(({ isCheckOutDay }) => !isCheckOutDay).map(({ stay }) => stay.locationName);
      const [{ places }] = daySheetsOf(tour, [date], { whose: "everyone", isForVenue: false });
      const printed = places.filter(({ role }) => role === "hotel").map(({ name }) => name);
      expect(printed.sort()).toEqual([...new Set(beds)].sort());
    }
  };
  fc.assert(fc.property(tours, holds), { seed: 26, numRuns: 12, endOnFailure: true });
});

test("after any edits, a device tells what one that has just read the tour tells", () => {
  const edit = fc.record({
    nth: fc.nat(),
    set: fc.constantFrom({ cancelled: true }, { connectedUserIds: [COLLEAGUE] }, { endLocal: null }, null),
  });
  const holds = ({ tour }, edits) => {
    let copy = { ...tour, documents: tour.events.map(({ id, date }) => aDocument({ eventId: id, date })) };
    for (const { nth, set } of edits) {
      const edited = copy.events[nth % copy.events.length];
      const told = (source) => {
        const itinerary = itineraryOf(source, ME);
        const shelf = shelfOf(itinerary, source.documents);
        return [toldAt(itinerary, Date.parse(edited.date), source.events), daysOf(shelf)];
      };
      told(copy);
      const events = copy.events.flatMap((event) =>
        event !== edited ? event : set ? { ...event, ...set } : [],
      );
      copy = { ...copy, events };
      expect(told(copy)).toEqual(told(JSON.parse(JSON.stringify(copy))));
    }
  };
  fc.assert(fc.property(tours, fc.array(edit, { maxLength: 5 }), holds), { seed: 27, numRuns: 12 });
});

test("a day of a tour of years looks at no more events than one of a tour of months", () => {
  const stop = { zone: ZONES.Seoul, hours: 43, booking: "withCheckOut", sleepers: [], flyers: [], lateBy: 0 };
  const [months, years] = [60, 600].map(
    (length) => routeOn(plan(Array(length).fill(stop)).tour, "2027-04-20").myEvents.length,
  );
  expect(years).toBe(months);
  expect(years).toBeLessThan(80);
});
