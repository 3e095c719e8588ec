import type { FlightNews } from "@lobbycall/domain/changes/entries";
import type { NetChange } from "@lobbycall/domain/changes/net";
import type { ChangedField } from "@lobbycall/domain/schemas/change";
import { type Flag, isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone } from "@lobbycall/domain/time/eventTimes";
import { toInstant, toLocal, zoneLabel } from "@lobbycall/domain/time/zones";

import type { Disclosure } from "./promoterNotices";
import { URGENT_WORDS, type Words } from "./urgentWords";
import { mailTemplate } from "../../platform/mail/template";
import type { UrgentNews } from "../../tour/changes/tables";

type Brief = UrgentNews["event"] & Partial<TourEvent>;
export type UrgentChange = Pick<UrgentNews, "urgency" | "reason"> & {
  event: Brief;
  tourName: string;
  disclosure: Disclosure;
  details: NetChange[];
  authors: string[];
};
type Facts = { changes: UrgentChange[]; hasMore: boolean; isFromBackup: boolean; publicUrl: string };

const dayText = (words: Words, date: string) => words.day.format(new Date(date));

const dayAndTime = (words: Words, local: string) => `${dayText(words, dateOf(local))} ${timeOf(local)}`;

const isTime = (field: ChangedField) => field === "startLocal" || field === "endLocal";

const lacksTime = (field: ChangedField, endLocal: string | null, { type }: Brief) =>
  field === "endLocal" && endsOnDateAlone({ type, endLocal });

/** Names the day only when it is not that of the event's start. */
function timeText(words: Words, local: string, event: Brief): string {
  const isSameDay = dateOf(local) === dateOf(event.startLocal ?? event.date);
  return isSameDay ? timeOf(local) : dayAndTime(words, local);
}

function valueText(words: Words, field: ChangedField, value: string | null, event: Brief): string {
  if (value === null) return "–";
  if (field === "cancelled") return value === "true" ? words.cancelled : words.goingAhead;
  if (field === "date") return dayText(words, value);
  if (lacksTime(field, value, event)) return dayText(words, dateOf(value));
  if (isTime(field)) return timeText(words, value, event);
  if (field !== "flightStatus") return value.replaceAll("\n", ", ");
  const { status, estDeparture }: FlightNews = JSON.parse(value);
  const departure =
    status !== "cancelled" &&
    estDeparture &&
    timeText(words, toLocal(Date.parse(estDeparture), event.timezone), event);
  return words.flightStates[status] + (departure ? ` (${departure})` : "");
}

function labelOf(
  words: Words,
  field: ChangedField,
  { type, timezone, endLocal, endTimezone }: Brief,
): string {
  if (field === "flightStatus") return words.fields[field] + words.checkWithAirline;
  if (field === "endLocal" && type === "hotel_checkin") return words.checkOut;
  if (field !== "endLocal" || !type || !isJourney(type)) return words.fields[field];
  return endLocal && endTimezone && endTimezone !== timezone
    ? `${words.arrives} (${zoneLabel(toInstant(endLocal, endTimezone), endTimezone)})`
    : words.arrives;
}

function detailText(words: Words, { field, oldValue, newValue, isBack }: NetChange, event: Brief): string {
  const label = labelOf(words, field, event);
  const text = (value: string | null) => valueText(words, field, value, event);
  if (isBack) return `${label}: ${words.backTo(text(newValue))}`;
  if (oldValue === null && (field === "cancelled" || field === "flightStatus"))
    return `${label}: ${text(newValue)}`;
  const hasTimes = isTime(field) && ![oldValue, newValue].some((value) => lacksTime(field, value, event));
  if (hasTimes && oldValue && newValue && dateOf(oldValue) !== dateOf(newValue))
    return `${label}: ${dayAndTime(words, oldValue)} → ${dayAndTime(words, newValue)}`;
  return `${label}: ${text(oldValue)} → ${text(newValue)}`;
}

function whenAndWhere(words: Words, event: Brief): string {
  const { startLocal, timezone, locationName, address } = event;
  const flagged = (text: string, ...flags: Flag[]) =>
    flags.some((flag) => event.unconfirmedFields.includes(flag)) ? `${text} (${words.unconfirmed})` : text;
  const day = dayText(words, dateOf(startLocal ?? event.date));
  const time = startLocal && `${timeOf(startLocal)} ${zoneLabel(toInstant(startLocal, timezone), timezone)}`;
  return [
    flagged(time ? `${day} ${time}` : day, "date", "startLocal", "timezone"),
    locationName && flagged(locationName, "locationName"),
    address && flagged(valueText(words, "address", address, event), "address"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function titleOf(words: Words, { event, disclosure }: UrgentChange): string {
  return disclosure === "nothing" || event.title === "" ? words.unnamed : event.title;
}

function paragraph(words: Words, change: UrgentChange): string {
  const { tourName, disclosure, urgency, event, details, reason, authors } = change;
  const facts = { all: [whenAndWhere(words, event)], title: [dayText(words, event.date)], nothing: [] };
  return [
    `${titleOf(words, change)} · ${tourName}`,
    ...facts[disclosure],
    ...(urgency === "changed" ? [] : [words.urgencies[urgency]]),
    ...details.map((detail) => detailText(words, detail, event)),
    ...(reason && disclosure !== "nothing" ? [words.because(reason)] : []),
    ...(authors.length > 0 ? [words.by(authors.join(", "))] : []),
  ].join("\n");
}

const worded =
  (words: Words) =>
  ({ changes, hasMore, isFromBackup, publicUrl }: Facts) => ({
    subject: words.subject(changes[0] ? titleOf(words, changes[0]) : "", changes.length - 1),
    paragraphs: [
      words.opening,
      ...(isFromBackup ? [words.wentBack] : []),
      ...(hasMore ? [words.notAll] : []),
      ...changes.map((change) => paragraph(words, change)),
      ...words.closing(publicUrl),
    ],
  });

export const urgentMail = mailTemplate<Facts>({ en: worded(URGENT_WORDS.en), ko: worded(URGENT_WORDS.ko) });
