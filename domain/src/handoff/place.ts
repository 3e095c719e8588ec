import type { EventFields } from "../inputs/event";
import type { Point } from "../location/bearing";
import { airportCodeIn } from "../places/airportCode";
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
  /** The name and the address as the country writes them, in their lines. */
  localAddress: string | null;
  pin: Point | null;
  /** Where to look for the name of a place that has no address. */
  city?: string;
  country: string | null;
  unconfirmed: boolean;
};

export const ENDS: End[] = ["start", "destination"];

export const END_FIELDS = {
  start: { name: "locationName", address: "address", localAddress: "localAddress", lat: "lat", lng: "lng" },
  destination: {
    name: "destinationName",
    address: "destinationAddress",
    localAddress: "destinationLocalAddress",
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
    localAddress: event[fields.localAddress],
    pin: lat !== null && lng !== null ? { lat, lng } : null,
    country: countryOf(end === "start" ? event.timezone : endZone(event), leg),
    unconfirmed: event.unconfirmedFields.includes(fields.address),
  };
}

export function isSamePin(a: Point | null, b: Point | null): boolean {
  return a?.lat === b?.lat && a?.lng === b?.lng;
}

/** Whose address is wanted: the one that the crew reads, or the country's own. */
export type Script = "usual" | "local";

const NOT_YET_KNOWN = /\btb[acd]\b|미정|^[^\p{L}\p{N}]*$/iu;

/** What is copied or searched for, on one line and in one script. Without any address, it is the name and the city. */
export function placeText({ name, address, localAddress, city }: Place, script: Script): string | null {
  const local = localAddress && addressLine(localAddress);
  const written = script === "local" ? local || address : address || local;
  if (written) return written;
  if (!name || NOT_YET_KNOWN.test(name)) return null;
  return city && !name.includes(city) && !airportCodeIn(name) ? `${name}, ${city}` : name;
}

export function canBeHandedOver(place: Place): boolean {
  return place.pin !== null || placeText(place, "usual") !== null;
}
