import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import {
  blankAs,
  dateInput,
  idInput,
  latitudeInput,
  localTimeInput,
  longitudeInput,
  optional,
  optionalLine,
  optionalText,
  phoneInput,
  requiredLine,
  zoneInput,
} from "./fields";
import { partyIdsInput } from "./party";
import { eventTypeSchema, type EventType, flagSchema } from "../schemas/event";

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
