import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { entryNameOf, EVENT_FIELDS, type EventField } from "@lobbycall/domain/events/fields";
import type { FieldValue } from "@lobbycall/domain/schemas/edit";
import { eventTypeSchema } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone } from "@lobbycall/domain/time/eventTimes";
import type { TFunction } from "i18next";

import { countryName } from "./cityText";
import type { Format } from "./format";
import { fields } from "../i18n/en/fields";

/** What it takes to put a tour's stored values into words. */
export type TourWording<Copy = TourCopy> = { t: TFunction; format: Format; copy: Copy };
export type ValueWording = TourWording<Pick<TourCopy, "legs" | "parties" | "members">>;

type FieldName = keyof typeof fields;

export function fieldLabel(t: TFunction, field: string): string {
  const name = field in EVENT_FIELDS ? entryNameOf(field as EventField) : field;
  return t(`fields.${name in fields ? (name as FieldName) : "other"}`);
}

export function namesOf({ t, format, copy }: ValueWording, userIds: string[]): string {
  const nameOf = (id: string) => format.person(copy.members.find(({ userId }) => userId === id));
  return userIds.map((id) => (id === NOBODY_ID ? t("crew.nobody.name") : nameOf(id))).join(", ");
}

export function fieldValue(
  wording: ValueWording,
  field: string,
  value: FieldValue | string[],
  type?: string | null,
): string {
  const { t, format, copy } = wording;
  if (Array.isArray(value)) {
    if (field === "connectedUserIds") return namesOf(wording, value) || t("common.everyone");
    if (field === "userIds") return namesOf(wording, value) || t("changes.none");
    const partyName = (partyId: string) =>
      copy.parties.find(({ id }) => id === partyId)?.name ?? t("changes.removed");
    return (
      value.map((one) => (field === "partyIds" ? partyName(one) : fieldLabel(t, one))).join(", ") ||
      t("changes.none")
    );
  }
  if (value === null) return t("changes.none");
  const text = String(value);
  if (field === "endLocal" && endsOnDateAlone({ type, endLocal: text })) return format.day(dateOf(text));
  switch (field) {
    case "startLocal":
    case "endLocal":
      return `${format.day(dateOf(text))} ${timeOf(text)}`;
    case "date":
    case "startDate":
    case "endDate":
      return format.day(text);
    case "timezone":
    case "endTimezone":
    case "defaultTimezone":
      return text.replaceAll("_", " ");
    case "countryCode":
      return countryName(text, format.locale);
    case "type":
      return t(`common.types.${eventTypeSchema.safeParse(text).data ?? "other"}`);
    case "cancelled":
      return t(text === "true" ? "changes.cancelled" : "changes.goingAhead");
    case "legId":
      return copy.legs.find(({ id }) => id === text)?.city ?? t("changes.removed");
    default:
      return text;
  }
}
