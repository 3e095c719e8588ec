import { END_FIELDS } from "@lobbycall/domain/handoff/place";
import type { Conflict, FieldValue } from "@lobbycall/domain/schemas/edit";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { END_OF_DAY } from "@lobbycall/domain/time/eventTimes";
import type { TFunction } from "i18next";

import { fieldLabel, fieldValue, type ValueWording } from "./fieldText";
import { restoredBy, type SingleEdit } from "../sync/outboxItems";

type Values = Partial<Record<string, FieldValue | string[]>>;

export type FieldLine = { label: string; text: string };

/** A tour and a party both have a `name`. */
export const labelIn = (t: TFunction, kind: SingleEdit["kind"] | undefined, field: string): string =>
  fieldLabel(t, kind === "party" && field === "name" ? "partyName" : field);

/** The values of an edit in words. A date is told by its start, and a longitude with its latitude. */
export function fieldLines(
  wording: ValueWording,
  values: Values,
  kind?: SingleEdit["kind"],
  type?: string | null,
): FieldLine[] {
  const told = { ...values };
  if (told.startLocal) delete told.date;
  for (const { lat, lng } of Object.values(END_FIELDS)) {
    if (lat in told || lng in told)
      told[lat] = [told[lat], told[lng]].filter((part) => part != null).join(", ") || null;
    delete told[lng];
  }
  return Object.entries(told).map(([field, value = null]) => ({
    label: labelIn(wording.t, kind, field),
    text: fieldValue(wording, field, value, type),
  }));
}

/** What someone entered for a new record, without its blanks and what the app filled in. */
export function entered(values: Values): Values {
  const isEntered = ([field, value]: [string, Values[string]]) =>
    field !== "sortIndex" && value !== false && String(value ?? "") !== "";
  const flags = values.unconfirmedFields;
  const unconfirmedFields = Array.isArray(flags) ? flags.filter((flag) => values[flag] !== null) : null;
  return Object.fromEntries(Object.entries({ ...values, unconfirmedFields }).filter(isEntered));
}

export function editLines(wording: ValueWording, edit: SingleEdit): FieldLine[] {
  if (!("set" in edit) || restoredBy(edit)) return [];
  return fieldLines(
    wording,
    "isNew" in edit && edit.isNew ? entered(edit.set) : edit.set,
    edit.kind,
    edit.subject.type,
  );
}

/** All that was typed in some edits, for the clipboard. Several are told apart by their titles. */
export function typedText(wording: ValueWording, edits: SingleEdit[]): string {
  const paragraphs = edits.map((edit) => [
    ...(edits.length > 1 ? [edit.subject.title] : []),
    ...editLines(wording, edit).map(({ label, text }) => `${label}: ${text}`),
  ]);
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}

/** The fields in which one side of a conflict differs from the other. */
export function disputedValues({ yourFields, theirFields }: Conflict, side: Conflict["kept"]): Values {
  const fields = Object.entries(side === "yours" ? yourFields : theirFields);
  return Object.fromEntries(fields.filter(([field]) => yourFields[field] !== theirFields[field]));
}

/** "07:30", if a time of day is all that the two sides differ in. */
export function disputedTime(conflict: Conflict, side: Conflict["kept"]): string | null {
  const { field, yours, theirs } = conflict;
  if (
    (field !== "startLocal" && field !== "endLocal") ||
    typeof yours !== "string" ||
    typeof theirs !== "string"
  )
    return null;
  // It may be a check-out without a time, which only its whole line can tell.
  if (field === "endLocal" && [yours, theirs].some((local) => local.endsWith(END_OF_DAY))) return null;
  const isAll = dateOf(yours) === dateOf(theirs) && Object.keys(disputedValues(conflict, side)).length === 1;
  return isAll ? timeOf({ yours, theirs }[side]) : null;
}

export const replacedSide = ({ kept }: Conflict) => (kept === "yours" ? "theirs" : "yours");

/** "Keep 08:15" for the side that was kept, and "Change it to 07:30" for the other. */
export function choiceLabel(t: TFunction, conflict: Conflict, side: Conflict["kept"]): string {
  const verb = side === conflict.kept ? "keep" : "take";
  const time = disputedTime(conflict, side);
  return time ? t(`sync.conflict.${verb}Time`, { time }) : t(`sync.conflict.${verb}.${side}`);
}

/** Whether its notice holds the only copy of more than a time of day. */
export function wouldLoseText(conflict: Conflict): boolean {
  return conflict.kept === "theirs" && disputedTime(conflict, "theirs") === null;
}
