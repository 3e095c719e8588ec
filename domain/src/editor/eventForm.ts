import * as z from "zod";

import { readPastedPin } from "./pastedPin";
import type { PlannedLeg } from "./plan";
import { readTypedTime } from "./typedTime";
import { chosenFlags, timeProblem, withAutomaticFlags } from "../edits/eventRules";
import { isSame, pick } from "../edits/merge";
import { TIME_FIELDS, unitOf } from "../edits/units";
import { EMPTY_DETAILS, EVENT_FIELD_NAMES, EVENT_FIELDS, type OptionalField } from "../events/fields";
import { airportCodeIn } from "../places/airportCode";
import { type EventFields, eventFieldsInput, eventSchema, type EventType } from "../schemas/event";
import { shiftDate } from "../time/dates";

const TEXT_READERS = {
  startText: readTypedTime,
  endText: readTypedTime,
  pinText: readPastedPin,
  destinationPinText: readPastedPin,
};

/** A field that is typed as text and read into others. It holds null while it just shows their value. */
export type TypedField = keyof typeof TEXT_READERS;

/** A null title follows the suggestion. The flags are only those chosen, without the automatic ones. */
export type EventFormValues = Omit<EventFields, "title"> & Record<"title" | TypedField, string | null>;

const OPTIONAL_FIELDS = Object.keys(EMPTY_DETAILS) as OptionalField[];
const DESTINATION: OptionalField[] = ["destinationName", ...unitOf("destinationAddress")];

/** The fields of other types. Those that a saved event already uses stay, until its type is changed. */
export function hiddenFields(type: EventType, opened: EventFields): OptionalField[] {
  const isUsed = (field: OptionalField) =>
    type === opened.type && !isSame(opened[field], EMPTY_DETAILS[field]);
  const stays = (field: OptionalField) => (DESTINATION.includes(field) ? DESTINATION : [field]).some(isUsed);
  return OPTIONAL_FIELDS.filter(
    (field) => EVENT_FIELDS[field].onlyFor?.every((other) => other !== type) && !stays(field),
  );
}

export function blankEvent(type: EventType, leg: PlannedLeg, date = leg.startDate): EventFields {
  return { ...EMPTY_DETAILS, legId: leg.id, type, title: "", date, timezone: leg.timezone };
}

/** Such a flight has its airport's zone, and needs no other suggested. */
export function leavesFromAirport(event: Pick<EventFields, "type" | "locationName">): boolean {
  return event.type === "journey_flight" && airportCodeIn(event.locationName) !== null;
}

/** A stay usually lasts to the end of its leg, and at least a night. */
export function usualCheckOutDate(checkInDate: string, leg?: PlannedLeg): string {
  return leg && leg.endDate > checkInDate ? leg.endDate : shiftDate(checkInDate, 1);
}

export function formValuesOf(event: EventFields, suggestedTitle: string): EventFormValues {
  return {
    ...pick(event, EVENT_FIELD_NAMES),
    title: event.title === "" || event.title === suggestedTitle ? null : event.title,
    unconfirmedFields: chosenFlags(event.unconfirmedFields, [event]),
    startText: null,
    endText: null,
    pinText: null,
    destinationPinText: null,
  };
}

const typedText = (field: TypedField) =>
  z
    .string()
    .nullable()
    .superRefine((text, context) => {
      const reading = text?.trim() ? TEXT_READERS[field](text) : null;
      if (reading && "problem" in reading) context.addIssue({ code: "custom", message: reading.problem });
    });

const INPUT_OF: Record<string, TypedField> = { startLocal: "startText", endLocal: "endText" };

/** The server's own rules, with each failure named by a code and placed at the input that can mend it. */
export function eventFormSchema(opened: EventFields) {
  return eventFieldsInput
    .extend({
      // An event of a type that this version does not know can still be edited, and keeps its type.
      type: eventSchema.shape.type,
      startText: typedText("startText"),
      endText: typedText("endText"),
      pinText: typedText("pinText"),
      destinationPinText: typedText("destinationPinText"),
    })
    .superRefine((values, context) => {
      const isRetimed = TIME_FIELDS.some((field) => values[field] !== opened[field]);
      const { code, field = "date" } = (isRetimed && timeProblem(values)) || {};
      if (code) context.addIssue({ code: "custom", message: code, path: [INPUT_OF[field] ?? field] });
    })
    .transform((values): EventFields => {
      const fields = pick(values, EVENT_FIELD_NAMES);
      const repeatsZone = fields.endTimezone === fields.timezone && fields.endTimezone !== opened.endTimezone;
      return {
        ...fields,
        endTimezone: repeatsZone ? null : fields.endTimezone,
        unconfirmedFields: withAutomaticFlags(fields.unconfirmedFields, fields),
      };
    });
}

/** The form keeps what was typed for another type, in case the person changes back, but does not save it. */
export function withoutHidden(values: EventFormValues, opened: EventFields): EventFormValues {
  const hidden = hiddenFields(values.type, opened);
  return {
    ...values,
    ...pick(EMPTY_DETAILS, hidden),
    destinationPinText: hidden.includes("destinationLat") ? null : values.destinationPinText,
    unconfirmedFields: values.unconfirmedFields.filter(
      (flag) => values.type === opened.type || !hidden.some((field) => field === flag),
    ),
  };
}
