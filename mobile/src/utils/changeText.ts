import { listOf, withOwnIds } from "@lobbycall/domain/changes/concern";
import type { FlightNews } from "@lobbycall/domain/changes/entries";
import { isErased } from "@lobbycall/domain/changes/erasing";
import { type FeedItem, isUpload } from "@lobbycall/domain/changes/feed";
import { shiftBetween, zonesAround } from "@lobbycall/domain/changes/shifts";
import { promoterIdsOf } from "@lobbycall/domain/crew/nobody";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { flightStateSchema } from "@lobbycall/domain/schemas/flight";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone, endZone } from "@lobbycall/domain/time/eventTimes";

import type { Tone } from "../theme";
import { changedLines } from "./changedLines";
import { dayMark, estimateText, joined, timeText, zoneAt } from "./eventText";
import { fieldLabel, fieldValue, namesOf, type TourWording } from "./fieldText";

type OldAndNewText = { before?: string; after: string };
export type ChangeLine = OldAndNewText & {
  label: string;
  shift?: string;
  isTime?: boolean;
  /** All of a note, of which `before` and `after` are only the changed lines. */
  whole?: OldAndNewText;
};
type SaveText = { title: string; tag?: { label: string; tone: Tone }; lines: ChangeLine[] };

export function lineText({ label, before, after, shift }: ChangeLine): string {
  return [label, before && `${before} →`, after || "–", shift && `(${shift})`].filter(Boolean).join(" ");
}

const without = (list: string[], others: string[]) => list.filter((element) => !others.includes(element));

function timeLine(entry: ChangeEntry, item: FeedItem, event: TourEvent | undefined, wording: TourWording) {
  const { oldValue: from, newValue: to } = entry;
  if (from === null || to === null) return {};
  const lacksTime = (endLocal: string) => endsOnDateAlone({ type: entry.eventType, endLocal });
  if (entry.field === "endLocal" && [from, to].some(lacksTime)) return {};
  const zones = zonesAround(entry, item.entries, event);
  const shift = shiftBetween({ local: from, zone: zones.before }, { local: to, zone: zones.after });
  const after = joined([timeOf(to), dayMark(to, entry.eventDate)], " ");
  const times = dateOf(from) === dateOf(to) && { before: timeOf(from), after, isTime: true };
  return { ...times, shift: shift === 0 ? undefined : wording.format.shift(shift) };
}

/** An arrival is read under its start, and so has to name its zone where that is another. */
function asEndLine(
  line: ChangeLine,
  entry: ChangeEntry,
  event: TourEvent | undefined,
  { t }: TourWording,
): ChangeLine {
  const { eventType: type, newValue } = entry;
  if (!type || !(isJourney(type) || type === "hotel_checkin")) return line;
  const zone = newValue && event && endZone(event) !== event.timezone && zoneAt(newValue, endZone(event));
  return { ...line, label: t(`event.ends.${type}`), after: joined([line.after, zone], " ") };
}

function peopleLines({ oldValue, newValue }: ChangeEntry, wording: TourWording): ChangeLine[] {
  const { t, copy } = wording;
  const toOwnIds = withOwnIds(copy.members);
  const [before, after] = [toOwnIds(listOf(oldValue)), toOwnIds(listOf(newValue))];
  const isForEveryone = (ids: string[]) => without(ids, promoterIdsOf(copy.members)).length === 0;
  // Naming the first traveller takes everybody else off, and dropping the last puts them all on.
  const [takesOthersOff, putsAllOn] = [
    isForEveryone(before) && !isForEveryone(after),
    !isForEveryone(before) && isForEveryone(after),
  ];
  if (putsAllOn)
    return [
      { label: t("fields.connectedUserIds"), before: namesOf(wording, before), after: t("common.everyone") },
    ];
  const takenOff = [namesOf(wording, without(before, after)), takesOthersOff && t("changes.everyoneElse")];
  return [
    { label: t("changes.putOn"), after: namesOf(wording, without(after, before)) },
    { label: t("changes.takenOff"), after: joined(takenOff, ", ") },
  ].filter((line) => line.after);
}

function flagLines({ oldValue, newValue }: ChangeEntry, { t }: TourWording): ChangeLine[] {
  const [before, after] = [listOf(oldValue), listOf(newValue)];
  const state = (flags: string[], flag: string) =>
    t(flags.includes(flag) ? "common.unconfirmed" : "changes.confirmed");
  return [...without(before, after), ...without(after, before)].map((flag) => ({
    label: fieldLabel(t, flag),
    before: state(before, flag),
    after: state(after, flag),
  }));
}

export function flightText(json: string, event: TourEvent | undefined, { t, format }: TourWording): string {
  const { status, estDeparture } = JSON.parse(json) as FlightNews;
  const estimate = estDeparture && event && estimateText(format, estDeparture, event);
  return [t(`event.flight.states.${flightStateSchema.safeParse(status).data ?? "unknown"}`), estimate]
    .filter(Boolean)
    .join(" ");
}

function erasureLine({ newValue }: ChangeEntry, { t }: TourWording): ChangeLine {
  const after = t(newValue === "event" ? "changes.erase.allDone" : "changes.erase.done");
  return { label: fieldLabel(t, newValue ?? ""), after };
}

function linesOf(
  entry: ChangeEntry,
  item: FeedItem,
  event: TourEvent | undefined,
  wording: TourWording,
): ChangeLine[] {
  const { field, oldValue, newValue } = entry;
  if (field === "erased") return [erasureLine(entry, wording)];
  if (isErased(entry))
    return [{ label: fieldLabel(wording.t, field), after: wording.t("changes.erase.value") }];
  if (field === "connectedUserIds") return peopleLines(entry, wording);
  if (field === "unconfirmedFields") return flagLines(entry, wording);
  const text = (value: string | null) =>
    field === "flightStatus" && value
      ? flightText(value, event, wording)
      : fieldValue(wording, field, value, entry.eventType);
  const line = {
    label: fieldLabel(wording.t, field),
    before: oldValue === null ? undefined : text(oldValue),
    after: text(newValue),
  };
  if (field === "notes" && oldValue && newValue) return [{ ...line, ...changedLines(oldValue, newValue) }];
  if (field !== "startLocal" && field !== "endLocal") return [line];
  const time = { ...line, ...timeLine(entry, item, event, wording) };
  return [field === "endLocal" ? asEndLine(time, entry, event, wording) : time];
}

function describeDocuments({ head, entries }: FeedItem, { t }: TourWording): SaveText {
  const title = head.newValue ?? head.oldValue ?? "";
  if (head.newValue === null)
    return { title, tag: { label: t("changes.removed"), tone: "danger" }, lines: [] };
  if (!isUpload(head)) return { title, tag: { label: t("changes.replaced"), tone: "changed" }, lines: [] };
  if (entries.length === 1)
    return { title, tag: { label: t("changes.newDocument"), tone: "primary" }, lines: [] };
  const names = entries.map(({ newValue }) => newValue).join(", ");
  return {
    title: t("changes.newDocuments", { count: entries.length }),
    lines: [{ label: t("changes.files"), after: names }],
  };
}

export function authorOf(t: TourWording["t"], { changedByName, field }: ChangeEntry): string {
  return changedByName ?? t(field === "flightStatus" ? "changes.flightData" : "common.someone");
}

/** What some entries are about: "Crew call and 2 more". */
export function subjectText(t: TourWording["t"], entries: ChangeEntry[]): string {
  const names = new Map(
    entries.map(({ documentId, eventId, eventTitle, newValue, oldValue }) =>
      documentId ? [documentId, newValue ?? oldValue] : [eventId, eventTitle],
    ),
  );
  const title = [...names.values()][0] ?? t("changes.erase.event");
  return names.size > 1 ? t("changes.andMore", { title, count: names.size - 1 }) : title;
}

/** The day, or the span of days, of all that a save changed. */
export function daysText({ head, entries }: FeedItem, format: TourWording["format"]): string {
  const [first = head.eventDate, ...later] = [...new Set(entries.map((entry) => entry.eventDate))].sort();
  const last = later.at(-1);
  return last ? format.range(first, last) : format.day(first);
}

/** A save of one event, or of documents, in plain words. */
export function describeSave(item: FeedItem, event: TourEvent | undefined, wording: TourWording): SaveText {
  const { t } = wording;
  const { field, eventTitle, newValue } = item.head;
  if (field === "document") return describeDocuments(item, wording);
  const title = eventTitle ?? (item.head.eventId ? t("changes.erase.event") : wording.copy.tour.name);
  const linesFor = (entries: ChangeEntry[]) =>
    entries.flatMap((entry) => linesOf(entry, item, event, wording));
  if (field === "cancelled") {
    const tag =
      newValue === "true"
        ? { label: t("changes.cancelled"), tone: "danger" as const }
        : { label: t("changes.reinstated"), tone: "saved" as const };
    return { title, tag, lines: linesFor(item.entries.slice(1)) };
  }
  if (field !== "event") return { title, lines: linesFor(item.entries) };
  if (newValue === null) return { title, tag: { label: t("changes.removed"), tone: "danger" }, lines: [] };
  // The event's present time is the one that it was added with only if nobody has edited it since.
  const start =
    event?.updatedAt === item.head.changedAt &&
    event.startLocal &&
    timeText(event.startLocal, event.timezone, event.date);
  const lines = start ? [{ label: t("fields.startLocal"), after: joined([start, event.locationName]) }] : [];
  return {
    title,
    tag: { label: t(item.head.restoredFrom ? "changes.restored" : "changes.added"), tone: "saved" },
    lines,
  };
}
