import fc from "fast-check";
import { expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { hotelOf } from "../day/hotel";
import { at, tourOf, ZONES } from "../day/testing/tours";
import { todayOf } from "../day/today";
import { aLeg, anEvent, uuid } from "../testing/records";
import { dateOf, DAY, HOUR, MINUTE } from "../time/dates";
import { toLocal } from "../time/zones";

const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE);

/** A town: a stay, and on a later day perhaps a call and a pickup, and the flight out with what is reported of it. */
const town = fc.record({
  zone: fc.constantFrom(ZONES.Seoul, ZONES.Osaka, ZONES.Taipei, ZONES.LA),
  stop: minutes(25 * 60, 34 * 60),
  checksOutIn: fc.option(minutes(-5 * 60, 12 * 60), { freq: 2 }),
  vanAfter: fc.option(minutes(20, 90)),
  callBefore: fc.option(minutes(4 * 60, 14 * 60)),
  pickupBefore: fc.option(minutes(20, 239)),
  length: minutes(50, 11 * 60),
  reports: fc.uniqueArray(
    fc.record({
      after: minutes(-6 * 60, 5 * 60),
      status: fc.constantFrom("scheduled", "delayed", "delayed", "departed", "landed", "cancelled"),
      delay: fc.option(minutes(10, 8 * 60), { freq: 3 }),
    }),
    { selector: ({ after }) => after, maxLength: 4 },
  ),
});

function plan(towns) {
  /** Each event has a twin ten minutes before it that a planner has cancelled, which must get in the way of nothing. */
  const cancelled = [];
  const [events, legs, reports, starts, flightFrom] = [[], [], [], new Map(), new Map()];
  let arrival = at("1 12:00 Seoul");
  for (const [index, { zone, ...visit }] of towns.entries()) {
    const [legId, departure] = [uuid(100 + index), arrival + visit.stop];
    const add = (type, start, fields = {}) => {
      events.push(anEvent({ type, legId, timezone: zone, startLocal: toLocal(start, zone), ...fields }));
      starts.set(events.at(-1).id, start);
      cancelled.push({
        ...events.at(-1),
        id: uuid(9000 + events.length),
        startLocal: toLocal(start - 10 * MINUTE, zone),
        cancelled: true,
      });
      return events.at(-1).id;
    };
    // The leg outlasts the visit, so that only the flight can end a stay without a check-out.
    const [startDate, endDate] = [arrival, departure + DAY].map((instant) => dateOf(toLocal(instant, zone)));
    legs.push(aLeg({ id: legId, timezone: zone, startDate, endDate }));
    const endLocal = visit.checksOutIn === null ? null : toLocal(departure + visit.checksOutIn, zone);
    const stay = add("hotel_checkin", arrival, { endLocal });
    if (visit.vanAfter) add("journey_ground", arrival + visit.vanAfter);
    if (visit.callBefore) add("call_time", departure - visit.callBefore);
    if (visit.pickupBefore) add("pickup", departure - visit.pickupBefore);
    arrival = departure + visit.length;
    const endTimezone = towns[index + 1]?.zone ?? ZONES.London;
    const id = add("journey_flight", departure, { endLocal: toLocal(arrival, endTimezone), endTimezone });
    flightFrom.set(stay, id);
    for (const { after, status, delay } of visit.reports) {
      const estDeparture = delay && status !== "scheduled" ? new Date(departure + delay).toISOString() : null;
      const fetchedAt = new Date(departure + after).toISOString();
      reports.push({ id, at: departure + after, flightStatus: { status, estDeparture, fetchedAt } });
    }
  }
  return { events: [...events, ...cancelled], legs, reports, starts, flightFrom, end: arrival + 13 * HOUR };
}

/** What is wrong at one minute, judged from the plan and the reports alone. */
function faultAt(tour, { starts, flightFrom }, now) {
  const stateOf = (event) => event.flightStatus?.status;
  const dueAt = (event) => Date.parse(event.flightStatus?.estDeparture) || starts.get(event.id);
  const isReportedGone = (event) => ["departed", "landed"].includes(stateOf(event));
  const isGrounded = (event) =>
    stateOf(event) === "cancelled" || (stateOf(event) === "delayed" && !event.flightStatus.estDeparture);
  const hasFlown = (event) => isReportedGone(event) || (!isGrounded(event) && dueAt(event) <= now);

  const card = journeyCardOf(tour, now);
  const steps = [...card.before, card.next, ...card.after].filter(Boolean);
  const toCome = tour.events
    .filter((event) => event.type !== "hotel_checkin" && stateOf(event) !== "cancelled" && !event.cancelled)
    .filter((event) => !isReportedGone(event) && dueAt(event) > now);
  // The events are in the order of travel. Only a van that waits for a late flight is to come though its time has passed.
  const isNext = ({ event, start, behind }) =>
    event === toCome[0] || (event.type === "journey_ground" && start === behind?.end && start > now);
  if (toCome[0] && !steps.some(isNext)) return `no ${toCome[0].type} on the card`;
  if (card.underWay.some(({ event }) => !hasFlown(event))) return "under way, though it has not left";
  const unsettled = tour.events.filter((event) => isGrounded(event) && dueAt(event) <= now);
  const shown = [...card.cancelled, ...[...card.waiting, ...steps].map(({ event }) => event)];
  if (unsettled.some((event) => now < dueAt(event) + 12 * HOUR && !shown.includes(event)))
    return "dropped off";
  const hotel = hotelOf(tour, todayOf(tour, now), now);
  if (hotel?.stay.cancelled || steps.some(({ event }) => event.cancelled)) return "it is cancelled";
  return hotel && hasFlown(tour.byId.get(flightFrom.get(hotel.stay.id)))
    ? "a hotel that I have flown from"
    : null;
}

test("whenever reports arrive, the card and the hotel are right in every minute of a tour", () => {
  const holds = (towns) => {
    const planned = plan(towns);
    let tour = tourOf(planned.events, { legs: planned.legs });
    for (let now = at("1 12:00 Seoul"); now < planned.end; now += MINUTE) {
      for (const { id, flightStatus } of planned.reports.filter((report) => report.at === now)) {
        const events = tour.events.map((event) => (event.id === id ? { ...event, flightStatus } : event));
        tour = tourOf(events, { legs: planned.legs });
      }
      const fault = faultAt(tour, planned, now);
      if (fault) expect.fail(`${new Date(now).toISOString()}: ${fault}`);
    }
  };
  fc.assert(fc.property(fc.array(town, { minLength: 2, maxLength: 3 }), holds), {
    seed: 305,
    numRuns: 15,
    endOnFailure: true,
  });
});
