import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import {
  blankAs,
  date,
  dateInput,
  id,
  idInput,
  instant,
  latitudeInput,
  localTime,
  localTimeInput,
  longitudeInput,
  optional,
  optionalLine,
  optionalText,
  phoneInput,
  requiredLine,
  zoneInput,
} from "./fields";
import { flightStatusSchema } from "./flight";
import { unknownAs } from "./otherVersions";
import { partyIdsInput } from "./party";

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

export const eventFieldsInput = z.object({
  legId: idInput,
  type: eventTypeSchema as z.ZodType<EventType, EventType>,
  title: requiredLine(LIMITS.title),
  date: dateInput,
  startLocal: optional(localTimeInput),
  timezone: zoneInput,
  endLocal: optional(localTimeInput),
  endTimezone: optional(zoneInput),
  locationName: optionalLine(LIMITS.place),
  address: optionalText(LIMITS.address),
  localAddress: optionalText(LIMITS.address),
  lat: blankAs(null, latitudeInput.nullable()),
  lng: blankAs(null, longitudeInput.nullable()),
  destinationName: optionalLine(LIMITS.place),
  destinationAddress: optionalText(LIMITS.address),
  destinationLocalAddress: optionalText(LIMITS.address),
  destinationLat: blankAs(null, latitudeInput.nullable()),
  destinationLng: blankAs(null, longitudeInput.nullable()),
  carrier: optionalLine(LIMITS.place),
  flightNumber: optional(requiredLine(LIMITS.name).toUpperCase()),
  contactName: optionalLine(LIMITS.name),
  contactPhone: optional(phoneInput),
  notes: optionalText(LIMITS.notes),
  unconfirmedFields: blankAs([], z.array(flagSchema).max(100)),
  connectedUserIds: blankAs([], z.array(idInput).max(2 * LIMITS.membersPerTour)),
  partyIds: partyIdsInput,
  cancelled: blankAs(false, z.boolean()),
});
/** The part of an event that people edit. */
export type EventFields = z.infer<typeof eventFieldsInput>;

export const eventEditInput = editInput(eventFieldsInput, { date: "startLocal", timezone: "legId" });
export type EventEdit = Edit<EventFields>;
