import * as z from "zod";

import { date, id, instant, localTime } from "./fields";
import { flightStatusSchema } from "./flight";
import { unknownAs } from "./otherVersions";

export const eventTypeSchema = z.enum([
  "pickup",
  "journey_flight",
  "journey_ground",
  "hotel_checkin",
  "show",
  "call_time",
]);

/** No event is saved as "other". It is how the app shows a type that a later version adds. */
const shownTypeSchema = unknownAs("other", z.enum([...eventTypeSchema.options, "other"]));
export type EventType = z.infer<typeof shownTypeSchema>;

export function isJourney(type: EventType): boolean {
  return type === "pickup" || type === "journey_flight" || type === "journey_ground";
}

/** The fields that can be marked unconfirmed, in the order in which `unconfirmedFields` lists them. */
export const flagSchema = z.enum([
  "title",
  "date",
  "startLocal",
  "timezone",
  "endLocal",
  "endTimezone",
  "locationName",
  "address",
  "destinationName",
  "destinationAddress",
  "carrier",
  "flightNumber",
  "notes",
]);
export type Flag = z.infer<typeof flagSchema>;

const text = z.string().nullable();
const degrees = z.number().nullable();

export const eventSchema = z.object({
  id,
  tourId: id,
  legId: id,
  type: shownTypeSchema,
  title: z.string(),
  /** The day that it is listed under: that of its start, or the night before. */
  date,
  startLocal: localTime.nullable(),
  timezone: z.string(),
  endLocal: localTime.nullable(),
  /** Null: the same as `timezone`. */
  endTimezone: text,
  locationName: text,
  address: text,
  /** The same address as its own country writes it, for a driver who reads no other. */
  localAddress: text,
  lat: degrees,
  lng: degrees,
  destinationName: text,
  destinationAddress: text,
  destinationLocalAddress: text,
  destinationLat: degrees,
  destinationLng: degrees,
  carrier: text,
  flightNumber: text,
  /** Whom to ring about it, such as the driver. */
  contactName: text,
  contactPhone: text,
  notes: text,
  unconfirmedFields: z.array(flagSchema),
  /** Everyone who is on it, the people of its parties included. */
  connectedUserIds: z.array(id),
  partyIds: z.array(id),
  /** It stays on the itinerary, but will not take place. `cancellationOf` finds the reason. */
  cancelled: z.boolean(),
  flightStatus: flightStatusSchema.nullable(),
  updatedBy: id.nullable(),
  updatedAt: instant,
});
export type TourEvent = z.infer<typeof eventSchema>;
