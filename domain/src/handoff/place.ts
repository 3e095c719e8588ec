import type { EventFields } from "../schemas/event";
import { cleanText } from "../schemas/fields";
import type { Leg } from "../schemas/leg";
import { endZone } from "../time/eventTimes";
import { countriesOfZone } from "../time/zones";

/** Where an event is or starts, or where a journey goes. */
export type End = "start" | "destination";

export type Place = {
  name: string | null;
  /** On one line, as it is copied and sent. */
  address: string | null;
  pin: { lat: number; lng: number } | null;
  country: string | null;
  unconfirmed: boolean;
};

export const END_FIELDS = {
  start: { name: "locationName", address: "address", lat: "lat", lng: "lng" },
  destination: {
    name: "destinationName",
    address: "destinationAddress",
    lat: "destinationLat",
    lng: "destinationLng",
  },
} as const;

export function addressLine(address: string): string {
  return cleanText(address)
    .split(/[\n\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, " ").replace(/^[ ,]+|[ ,]+$/g, ""))
    .filter(Boolean)
    .join(", ");
}

/** The leg's country, unless the zone lies elsewhere: the pickup in Seoul is often filed under Los Angeles. */
export function countryOf(zone: string, leg?: Pick<Leg, "countryCode">): string | null {
  const countries = countriesOfZone(zone);
  if (leg && (countries.length === 0 || countries.includes(leg.countryCode))) return leg.countryCode;
  return countries[0] ?? null;
}

export function placeOf(event: EventFields, end: End, leg?: Pick<Leg, "countryCode">): Place {
  const fields = END_FIELDS[end];
  const [address, lat, lng] = [event[fields.address], event[fields.lat], event[fields.lng]];
  return {
    name: event[fields.name],
    address: (address && addressLine(address)) || null,
    pin: lat !== null && lng !== null ? { lat, lng } : null,
    country: countryOf(end === "start" ? event.timezone : endZone(event), leg),
    unconfirmed: event.unconfirmedFields.includes(fields.address),
  };
}
