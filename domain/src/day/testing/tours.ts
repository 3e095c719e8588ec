import { afterAll, beforeAll, describe, expect, vi } from "vitest";

import type { EventType, TourEvent } from "../../schemas/event";
import type { FlightState } from "../../schemas/flight";
import type { TourCopy } from "../../schemas/tourRead";
import { aCopy, aMember, anEvent, uuid } from "../../testing/records";
import { toInstant } from "../../time/zones";
import { itineraryOf } from "../itinerary";

export const ME = uuid(10);
export const COLLEAGUE = uuid(11);
export const PROMOTER = uuid(12);

export const ZONES = {
  Seoul: "Asia/Seoul",
  Osaka: "Asia/Tokyo",
  Taipei: "Asia/Taipei",
  LA: "America/Los_Angeles",
  Auckland: "Pacific/Auckland",
  Honolulu: "Pacific/Honolulu",
  Berlin: "Europe/Berlin",
  London: "Europe/London",
};

/** "5 07:30 Seoul" is that time on 5 March 2027 in Seoul, and "5 ? Seoul" that day without a time. */
function read(moment: string) {
  const [day, time, city] = moment.split(" ");
  const date = march(Number(day));
  return { date, local: time === "?" ? null : `${date}T${time}`, zone: ZONES[city] };
}

export const march = (day: number) => `2027-03-${String(day).padStart(2, "0")}`;

export const at = (moment: string) => toInstant(read(moment).local, read(moment).zone);

const ofType =
  (type: EventType) =>
  (title: string, from: string, to?: string | null, fields: Partial<TourEvent> = {}) => {
    const { date, local: startLocal, zone: timezone } = read(from);
    const end = to && { endLocal: read(to).local, endTimezone: read(to).zone };
    return anEvent({ type, title, date, startLocal, timezone, ...end, ...fields });
  };

export const pickup = ofType("pickup");
export const flight = ofType("journey_flight");
export const ground = ofType("journey_ground");
export const stay = ofType("hotel_checkin");
export const show = ofType("show");
export const call = ofType("call_time");

export function reported(
  event: TourEvent,
  status: FlightState,
  estimate?: string | null,
  when?: string,
): TourEvent {
  const estDeparture = estimate ? new Date(at(estimate)).toISOString() : null;
  const fetchedAt = when ? new Date(at(when)).toISOString() : event.updatedAt;
  const report = { flightNumber: "KE17", date: event.date, fetchedAt, reportedByName: null };
  return { ...event, flightStatus: { ...report, source: "tour", status, estDeparture } };
}

export function tourOf(events: TourEvent[], rest: Partial<TourCopy> = {}) {
  const members = [
    aMember({ userId: ME }),
    aMember({ userId: COLLEAGUE }),
    aMember({ userId: PROMOTER, role: "promoter" }),
  ];
  return itineraryOf(aCopy({ events, members, ...rest }), ME);
}

export function onEveryDevice(tests: () => void): void {
  const zones = ["UTC", "Asia/Seoul", "America/Los_Angeles", "Pacific/Auckland", "Pacific/Kiritimati"];
  describe.each(zones)("on a device set to %s", (zone) => {
    beforeAll(() => {
      vi.stubEnv("TZ", zone);
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    });
    afterAll(() => void vi.unstubAllEnvs());
    tests();
  });
}
