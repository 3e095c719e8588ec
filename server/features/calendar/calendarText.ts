import { EVENT_FIELDS, type EventField } from "@lobbycall/domain/events/fields";
import { CANCELLED_LABELS, FLIGHT_STATE_LABELS } from "@lobbycall/domain/events/labels";
import { isCancelled, lateTimes, shownStatus } from "@lobbycall/domain/flights/status";
import { type End, placeOf } from "@lobbycall/domain/handoff/place";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import type { Locale } from "@lobbycall/domain/schemas/user";
import { dateOf, shiftDate, timeOf } from "@lobbycall/domain/time/dates";
import { endInstant, endZone, startInstant } from "@lobbycall/domain/time/eventTimes";
import { toLocal, zoneLabel } from "@lobbycall/domain/time/zones";
import ical, { foldLines, ICalEvent, type ICalEventData, ICalEventStatus } from "ical-generator";
import { setImmediate } from "node:timers/promises";

/** `changedAt` also moves with a flight's status, which is no edit. */
export type Appointment = { event: TourEvent; changedAt: string; tourName: string };

const WORDS = {
  en: { name: "Lobbycall", unconfirmed: "Unconfirmed" },
  ko: { name: "로비콜", unconfirmed: "미확정" },
};

/** How often a calendar is asked to read the link. Most do so less often. */
const READ_EVERY_SECONDS = 15 * 60;

/** A calendar knows a new version by its higher number, which must fit 32 bits: the seconds since this day. */
const FIRST_VERSION_AT = Date.parse("2020-01-01");

/** The library takes its time over each character, so other requests get their turn between two pieces. */
const EVENTS_PER_PIECE = 25;

const LAST_LINE = "END:VCALENDAR";

const joined = (parts: unknown[], by: string) => parts.filter(Boolean).join(by);

/** In UTC, so that the calendar's own zone rules, which may be old, have no say. */
function spanOf(event: TourEvent): Pick<ICalEventData, "start" | "end" | "allDay"> {
  const { start, end } = lateTimes(event) ?? { start: startInstant(event), end: endInstant(event) };
  if (start !== null)
    return { start: new Date(start), end: end !== null && end > start ? new Date(end) : null };
  const lastDay = event.endLocal && event.endLocal > event.date ? dateOf(event.endLocal) : event.date;
  return { allDay: true, start: new Date(event.date), end: new Date(shiftDate(lastDay, 1)) };
}

function placeText(event: TourEvent, end: End): string {
  const { name, address } = placeOf(event, end);
  return joined([name, address], ", ");
}

/** A calendar shows every time in its reader's zone, so these give the clocks of the places themselves. */
function detailsOf(event: TourEvent, locale: Locale): unknown[] {
  function clock(instant: number | null, zone: string) {
    if (instant === null) return null;
    const local = toLocal(instant, zone);
    return joined(
      [dateOf(local) !== event.date && dateOf(local), timeOf(local), zoneLabel(instant, zone)],
      " ",
    );
  }
  const labelled = (field: EventField, value: string | null) =>
    value && `${EVENT_FIELDS[field].label[locale]}: ${value}`;
  const flight = shownStatus(event);
  const estimate = flight?.estDeparture && clock(Date.parse(flight.estDeparture), event.timezone);
  return [
    joined([clock(startInstant(event), event.timezone), clock(endInstant(event), endZone(event))], " → "),
    joined([event.carrier, event.flightNumber], " "),
    flight?.status === "delayed" && joined([FLIGHT_STATE_LABELS[locale].delayed, estimate], ": "),
    labelled("localAddress", event.localAddress),
    isJourney(event.type) && labelled("destinationName", placeText(event, "destination")),
    isJourney(event.type) && labelled("destinationLocalAddress", event.destinationLocalAddress),
  ];
}

/** The title repeats the status, since many calendars do not show that of a subscribed event. */
function entryOf({ event, changedAt, tourName }: Appointment, locale: Locale): ICalEventData {
  const { unconfirmed } = WORDS[locale];
  // An empty address is always flagged, and casts no doubt on the event.
  const doubts = event.unconfirmedFields
    .filter((flag) => flag === "startLocal" || (flag !== "notes" && event[flag] !== null))
    .map((flag) => EVENT_FIELDS[flag].label[locale])
    .join(", ");
  const isOff = isCancelled(event);
  const going = doubts ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
  const delay = shownStatus(event)?.status === "delayed" && FLIGHT_STATE_LABELS[locale].delayed;
  const remark = isOff ? CANCELLED_LABELS[locale].cancelled : joined([delay, doubts && unconfirmed], ", ");
  return {
    id: `${event.id}@${event.tourId}`,
    stamp: new Date(changedAt),
    sequence: Math.floor((Date.parse(changedAt) - FIRST_VERSION_AT) / 1000),
    ...spanOf(event),
    summary: remark ? `${event.title} (${remark})` : event.title,
    status: isOff ? ICalEventStatus.CANCELLED : going,
    location: placeText(event, "start") || null,
    description: joined([tourName, ...detailsOf(event, locale), doubts && `${unconfirmed}: ${doubts}`], "\n"),
  };
}

/** An iCalendar file, in pieces. It has no notes, people or documents, since a calendar's vendor reads it too. */
export async function* calendarText(appointments: Appointment[], locale: Locale): AsyncGenerator<string> {
  const prodId = { company: "Lobbycall", product: "Lobbycall", language: locale };
  const calendar = ical({ name: WORDS[locale].name, prodId, ttl: READ_EVERY_SECONDS });
  yield calendar.toString().replace(LAST_LINE, "");
  for (let first = 0; first < appointments.length; first += EVENTS_PER_PIECE) {
    const piece = appointments.slice(first, first + EVENTS_PER_PIECE);
    yield foldLines(piece.map((one) => new ICalEvent(entryOf(one, locale), calendar).toString()).join(""));
    await setImmediate();
  }
  yield `${LAST_LINE}\r\n`;
}
