import { attendanceOf, type DayRoster } from "./attendance";
import { endAfter, lengthOf, movedByDays, type Times } from "../editor/retime";
import { isSamePlace } from "../editor/samePlace";
import { followingTitle } from "../editor/suggestedTitle";
import { chosenFlags, followThrough, timeProblem, withAutomaticFlags } from "../edits/eventRules";
import { pick } from "../edits/merge";
import { TIME_FIELDS } from "../edits/units";
import { EVENT_FIELD_NAMES, type EventField } from "../events/fields";
import { isCancelled } from "../flights/status";
import { type End, END_FIELDS, ENDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { landingAt } from "../moves/move";
import { airportCodeIn } from "../places/airportCode";
import { searchKey } from "../places/searchKey";
import type { DoubtReason } from "../schemas/doubt";
import type { Flag, TourEvent } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";
import type { DraftEvent } from "../schemas/import";
import { dateOf, daysBetween } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";

// What a row of a file makes of the event that it matches.

const MERGED_APART: EventField[] = [
  ...TIME_FIELDS,
  "legId",
  "partyIds",
  "connectedUserIds",
  "unconfirmedFields",
];

const isDoubted = ({ doubts }: DraftEvent, field: string, ...reasons: DoubtReason[]) =>
  doubts.some((doubt) => doubt.field === field && (reasons.length === 0 || reasons.includes(doubt.reason)));

/** Whether the row merely writes the event's value in another way, as "ICN" does "Incheon (ICN) Terminal 2". */
function saysTheSame(field: EventField, row: DraftEvent, event: EventFields): boolean {
  const [written, saved] = [row[field], event[field]];
  if (row.row?.isExact || typeof written !== "string" || typeof saved !== "string") return written === saved;
  if (field === "flightNumber") return written === (readFlightNumber(saved) ?? saved);
  if (field === "title") return searchKey(written) === searchKey(saved);
  return (
    written === saved || (field !== "notes" && airportCodeIn(written) !== null && saved.includes(written))
  );
}

function detailsOf(row: DraftEvent, event: EventFields): Partial<EventFields> {
  const news = (row.row?.stated ?? []).filter(
    (field) => row[field] !== null && !saysTheSame(field, row, event),
  );
  // An airport brings its address, and an exported address its pin.
  for (const { name, address, localAddress, lat, lng } of Object.values(END_FIELDS)) {
    if (news.includes(name) && row[address] && row[address] !== event[address])
      news.push(address, ...(row.row?.isExact ? [] : [localAddress]));
    if (news.includes(address) && row.row?.isExact && row[lat] !== null) news.push(lat, lng);
  }
  return pick(
    row,
    [...news, ...(row.corrected ?? [])].filter((field) => !MERGED_APART.includes(field)),
  );
}

const onTwelveHours = (local: string) => `${Number(local.slice(11, 13)) % 12}${local.slice(13)}`;

/** Whether the saved time is one reading of what the row has, as 19:30 is of "7:30". */
function isReadingOf(row: DraftEvent, field: "startLocal" | "endLocal", saved: string | null): boolean {
  const written = row[field];
  if (!written || !saved) return false;
  if (isDoubted(row, field, "am_or_pm", "after_midnight", "impossible_time"))
    return onTwelveHours(written) === onTwelveHours(saved);
  return isDoubted(row, field, "by_default") && dateOf(written) === dateOf(saved);
}

/** Such a stay got longer or shorter, where one on quite other nights has moved. */
const sharesANight = (a: Times, b: Times) =>
  a.date < dateOf(b.endLocal ?? "") && b.date <= dateOf(a.endLocal ?? "");

/** An export has each zone in a cell of its own, which whoever types another airport leaves as it was. */
function withAirportZones(row: DraftEvent, event: EventFields): DraftEvent {
  const zones = row.row?.airportZones;
  if (!zones || row.corrected?.includes("timezone")) return row;
  function zoneAt(end: End, written: string, saved: string): string {
    const { name } = END_FIELDS[end];
    return (written === saved && row[name] !== event[name] && zones?.[end]) || written;
  }
  const timezone = zoneAt("start", row.timezone, event.timezone);
  const endTimezone = zoneAt("destination", endZone(row), endZone(event));
  return timezone === row.timezone && endTimezone === endZone(row) ? row : { ...row, timezone, endTimezone };
}

function timesOf(row: DraftEvent, event: EventFields, takesZones: boolean): Times {
  if (row.corrected?.includes("startLocal")) return pick(row, TIME_FIELDS);
  const keepsDay = row.startLocal !== null && row.startLocal === event.startLocal && !row.row?.isExact;
  const times = movedByDays(pick(event, TIME_FIELDS), keepsDay ? 0 : daysBetween(event.date, row.date));
  const oldStart = times.startLocal;
  if (event.type === "hotel_checkin" && sharesANight(times, event)) times.endLocal = event.endLocal;
  for (const field of ["startLocal", "endLocal"] as const)
    if (row[field] && !isReadingOf(row, field, times[field])) times[field] = row[field];
  if (takesZones || row.row?.stated.includes("timezone")) times.timezone = row.timezone;
  if (takesZones || (row.endTimezone && row.row?.stated.includes("endTimezone")))
    times.endTimezone = row.endTimezone;
  // A new start keeps the event's length, if it comes without an end or has passed it.
  const length = lengthOf(event);
  const takesEndAlong =
    length !== null && !row.endLocal && times.startLocal !== oldStart && event.type !== "hotel_checkin";
  if (takesEndAlong || timeProblem(times)?.code === "end_before_start")
    times.endLocal = endAfter(times, length ?? 0);
  // When the clocks go back, 45 minutes from 02:30 end at 02:15, which would be read as the one before.
  if (timeProblem(times)?.code === "end_before_start")
    times.endLocal = landingAt((startInstant(times) ?? 0) + (length ?? 0), endZone(times)).given;
  return times;
}

/** The ends that have become another place, and still have the address or pin of the one before. */
export function endsWithOldAddress(row: DraftEvent, before: EventFields, after: EventFields): End[] {
  return ENDS.filter((end) => {
    const { name, address, localAddress, lat } = END_FIELDS[end];
    const isSettled = row.corrected?.some((field) => field === address || field === "unconfirmedFields");
    const isOld = [address, localAddress, lat].some(
      (field) => after[field] && after[field] === before[field],
    );
    return (
      isOld &&
      !isSettled &&
      before[name] &&
      before[name] !== after[name] &&
      !isSamePlace(before[name], after[name])
    );
  });
}

/** A new value is as sure as its row. An address is not, once the place's name has changed over it. */
function flagsOf(row: DraftEvent, before: EventFields, after: EventFields): Flag[] {
  const isChanged = (flag: Flag) => after[flag] !== before[flag];
  const isRows = (flag: Flag) => isChanged(flag) || row.corrected?.includes("unconfirmedFields");
  const flags = [
    ...chosenFlags(before.unconfirmedFields, [before]).filter((flag) => !isRows(flag)),
    ...chosenFlags(row.unconfirmedFields, [row]).filter(isRows),
    ...endsWithOldAddress(row, before, after).map((end) => END_FIELDS[end].address),
  ];
  return withAutomaticFlags(flags, after);
}

/** An empty cell erases nothing, and what the reader only inferred overwrites nothing. */
export function mergeRow(row: DraftEvent, event: TourEvent, legId: string, roster: DayRoster): EventFields {
  const before = pick(event, EVENT_FIELD_NAMES);
  const details = detailsOf(row, before);
  const isRerouted =
    row.type === "journey_flight" &&
    Boolean(row.locationName && row.destinationName && (details.locationName ?? details.destinationName));
  const takesZones = legId !== before.legId || (isRerouted && !isDoubted(row, "timezone"));
  // Left cancelled, a rebooked flight would be nobody's next journey.
  const isRebooked = before.flightNumber && details.flightNumber && !row.cancelled;
  const after = {
    ...followThrough(before, details),
    // An export also says so of a flight that only its airline has cancelled.
    ...(row.cancelled && isCancelled(event) && { cancelled: before.cancelled }),
    ...(isRebooked && { cancelled: false }),
    ...timesOf(withAirportZones(row, before), before, takesZones),
    ...attendanceOf(row, before, roster),
    legId,
  };
  const isTitled = details.title ?? (row.row?.stated.includes("title") && !row.row.isExact);
  const title = (!isTitled && followingTitle(before, after, "en")) || after.title;
  return { ...after, title, unconfirmedFields: flagsOf(row, before, after) };
}
