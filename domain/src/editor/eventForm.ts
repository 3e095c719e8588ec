import * as z from "zod";

import { endOf, hasOnlyCheckOutDate } from "./formEnd";
import {
  END_INPUTS,
  type EventFormValues,
  type FormAction,
  type FormContext,
  type TypedField,
} from "./formValues";
import { readPastedPin } from "./pastedPin";
import { pinInQuestion } from "./pinQuestion";
import { countryAt, memoryOfPlace } from "./placeActions";
import type { PlannedLeg } from "./plan";
import { followingTitle } from "./suggestedTitle";
import { readTypedTime } from "./typedTime";
import { zonesInQuestion } from "./zoneActions";
import { mayEditField } from "../access/permissions";
import { chosenFlags, timeProblem, withAutomaticFlags } from "../edits/eventRules";
import { isSame, pick } from "../edits/merge";
import { TIME_FIELDS, unitOf } from "../edits/units";
import { EMPTY_DETAILS, EVENT_FIELD_NAMES, EVENT_FIELDS, type OptionalField } from "../events/fields";
import { type EventFields, eventFieldsInput } from "../inputs/event";
import { eventSchema, type EventType, type Flag } from "../schemas/event";
import { endsOnDateAlone, endZone } from "../time/eventTimes";

/** The form's values as they would be saved: with the suggested title, and without the fields of other types. */
export type CompleteValues = EventFormValues & { title: string };

const OPTIONAL_FIELDS = Object.keys(EMPTY_DETAILS) as OptionalField[];
const DESTINATION: OptionalField[] = ["destinationName", ...unitOf("destinationAddress")];

/** The fields of other types. Those that a saved event already uses stay, until its type is changed. */
export function hiddenFields(values: EventFormValues, opened: EventFields): OptionalField[] {
  const { type } = values;
  const isUsed = (field: OptionalField) =>
    type === opened.type && !isSame(opened[field], EMPTY_DETAILS[field]);
  // Without its zone, a saved end would be another moment.
  const endNeedsZone =
    opened.endLocal !== null && endZone(values) === endZone(opened) && endZone(values) !== values.timezone;
  const stays = (field: OptionalField) =>
    (field === "endTimezone" && endNeedsZone) ||
    (DESTINATION.includes(field) ? DESTINATION : [field]).some(isUsed);
  return OPTIONAL_FIELDS.filter(
    (field) => EVENT_FIELDS[field].onlyFor?.every((other) => other !== type) && !stays(field),
  );
}

export function blankEvent(type: EventType, leg: PlannedLeg, date = leg.startDate): EventFields {
  return { ...EMPTY_DETAILS, legId: leg.id, type, title: "", date, timezone: leg.timezone };
}

export function openForm({ opened, role, locale }: FormContext): EventFormValues {
  // A title that someone may not edit must not follow what they do edit.
  const titleFollows = mayEditField(role, "title") && followingTitle(opened, opened, locale) !== null;
  const flags = chosenFlags(opened.unconfirmedFields, [opened]);
  const lacksCheckOutTime = flags.includes("endLocal") && endsOnDateAlone(opened);
  return {
    ...pick(opened, EVENT_FIELD_NAMES),
    title: titleFollows ? null : opened.title,
    unconfirmedFields: flags.filter((flag) => flag !== "endLocal" || !lacksCheckOutTime),
    startText: null,
    endText: null,
    pinText: null,
    destinationPinText: null,
    anchor: pick(opened, ["startLocal", "endLocal"]),
    typedEnd: lacksCheckOutTime ? { time: null } : null,
    isEndDateChosen: false,
    isZoneChosen: { start: false, destination: false },
    places: { start: memoryOfPlace(opened.locationName), destination: memoryOfPlace(opened.destinationName) },
  };
}

export function applyAction(
  values: EventFormValues,
  action: FormAction,
  context: FormContext,
): EventFormValues {
  const changed = { ...values, ...action(values, context) };
  return { ...changed, endLocal: endOf(changed, context) };
}

/** The form keeps what was typed for another type, in case the person changes back, but does not save it. */
export function completeValues(values: EventFormValues, { opened, locale }: FormContext): CompleteValues {
  const hidden = hiddenFields(values, opened);
  return {
    ...values,
    ...pick(EMPTY_DETAILS, hidden),
    title: values.title ?? followingTitle(opened, values, locale) ?? opened.title,
    destinationPinText: hidden.includes("destinationLat") ? null : values.destinationPinText,
    unconfirmedFields: values.unconfirmedFields.filter(
      (flag) => values.type === opened.type || !hidden.some((field) => field === flag),
    ),
  };
}

/** The flags that stay until their field is filled in. */
export function automaticFlags(values: EventFormValues): Flag[] {
  return withAutomaticFlags(hasOnlyCheckOutDate(values) ? ["endLocal"] : [], values);
}

const timeText = z
  .string()
  .nullable()
  .superRefine((text, issues) => {
    const reading = text?.trim() ? readTypedTime(text) : null;
    if (reading && "problem" in reading) issues.addIssue({ code: "custom", message: reading.problem });
  });

const inputsSchema = eventFieldsInput.extend({
  // An event of a type that this version does not know can still be edited, and keeps its type.
  type: eventSchema.shape.type,
  startText: timeText,
  endText: timeText,
  pinText: z.string().nullable(),
  destinationPinText: z.string().nullable(),
  anchor: z.custom<EventFormValues["anchor"]>(),
  typedEnd: z.custom<EventFormValues["typedEnd"]>(),
  isEndDateChosen: z.boolean(),
  isZoneChosen: z.custom<EventFormValues["isZoneChosen"]>(),
  places: z.custom<EventFormValues["places"]>(),
});

/**
 * The server's own rules and the form's open questions, with each failure named by a code and placed at the input that
 * can mend it.
 */
export function eventFormSchema(context: FormContext) {
  const { opened } = context;
  return inputsSchema
    .superRefine((values, issues) => {
      const refuse = (input: TypedField, message: string) =>
        issues.addIssue({ code: "custom", message, path: [input] });
      for (const end of ["start", "destination"] as const) {
        if (zonesInQuestion(end, values, context).length > 0) refuse(END_INPUTS[end].timeText, "zone_needed");
        const { pinText } = END_INPUTS[end];
        const text = values[pinText]?.trim();
        const reading = text && readPastedPin(text, countryAt(end, values, context));
        if (reading && "problem" in reading) refuse(pinText, reading.problem);
        else if (pinInQuestion(end, values, context)) refuse(pinText, "pin_far");
      }
      const isRetimed = TIME_FIELDS.some((field) => values[field] !== opened[field]);
      const problem = isRetimed && timeProblem(values);
      if (problem) refuse(problem.field === "endLocal" ? "endText" : "startText", problem.code);
    })
    .transform((values): EventFields => {
      const fields = pick(values, EVENT_FIELD_NAMES);
      const repeatsZone = fields.endTimezone === fields.timezone && fields.endTimezone !== opened.endTimezone;
      return {
        ...fields,
        endTimezone: repeatsZone ? null : fields.endTimezone,
        unconfirmedFields: withAutomaticFlags(
          [...fields.unconfirmedFields, ...automaticFlags(values)],
          fields,
        ),
      };
    });
}
