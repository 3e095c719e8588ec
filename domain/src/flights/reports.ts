import { flightKeyOf, flightOf, hopKeyOf, keyOfFlight } from "./hop";
import { isDelayBeforePlan, isWaiting, meansLeft, MOST_EARLY, shownStatus } from "./status";
import { type EntryDraft, flightEntries, type FlightNews, type Save } from "../changes/entries";
import { Refusal } from "../refusal";
import type { TourEvent } from "../schemas/event";
import { parseOrRefuse } from "../schemas/fields";
import { flightInput, type FlightStatus, type TourReport } from "../schemas/flight";
import { dateOf } from "../time/dates";
import { startInstant } from "../time/eventTimes";
import { toLocal } from "../time/zones";

export const NOTHING_KNOWN = {
  status: "unknown",
  estDeparture: null,
  source: null,
  reportedByName: null,
} as const;

/** One source's last word. `key` is that of a hop, or of a flight with all its hops. */
export type StoredReport = { key: string; flight: FlightStatus; newsAt: string };

/** The events that a tour's report is about: those of the named event's hop or, without one, of the whole flight. */
export function reportedEvents(events: TourEvent[], report: TourReport, newsAt: string): TourEvent[] {
  const news = { ...NOTHING_KNOWN, ...report };
  if (!report.eventId) {
    const key = keyOfFlight(parseOrRefuse(flightInput, report));
    return events.filter(
      (event) =>
        flightKeyOf(event) === key && !isDelayBeforePlan(news, event) && !isOfEarlierHop(news, newsAt, event),
    );
  }
  const named = events.find(({ id }) => id === report.eventId);
  const key = named && hopKeyOf(named);
  if (!key)
    throw new Refusal("unknown_event", { field: "eventId", message: "This tour has no such flight." });
  if (isDelayBeforePlan(news, named)) throw new Refusal("estimate_before_start", { field: "estDeparture" });
  return events.filter((event) => hopKeyOf(event) === key);
}

/** What a status calls an event's flight. A number that cannot be read stays as it was typed. */
export function nameOfFlight(event: TourEvent): Pick<FlightStatus, "flightNumber" | "date"> {
  return (
    flightOf(event) ?? {
      flightNumber: event.flightNumber ?? "",
      date: dateOf(event.startLocal ?? event.date),
    }
  );
}

/** The latest news, the tour's in a tie. A report of "unknown" withdraws all that its source has said. */
export function latestReport(reports: StoredReport[]): StoredReport | undefined {
  const isOfTour = ({ flight }: StoredReport) => Number(flight.source === "tour");
  const latestFirst = [...reports].sort(
    (a, b) =>
      Date.parse(b.newsAt) - Date.parse(a.newsAt) || isOfTour(b) - isOfTour(a) || b.key.length - a.key.length,
  );
  return latestFirst
    .filter((report) => report === latestFirst.find(({ flight }) => flight.source === report.flight.source))
    .find(({ flight }) => flight.status !== "unknown");
}

/** If a number has left hours before my departure, that was its earlier hop, and mine is still to come. */
function isOfEarlierHop({ status, estDeparture }: FlightNews, newsAt: string, event: TourEvent): boolean {
  const leftAt = Date.parse(estDeparture ?? newsAt);
  const isTooEarly = leftAt < (startInstant(event) ?? -Infinity) - MOST_EARLY;
  return (
    meansLeft(status) && isTooEarly && dateOf(toLocal(leftAt, event.timezone)) === nameOfFlight(event).date
  );
}

/** A flight that leaves or is cancelled keeps its last estimate, since its arrival or its banner counts from that. */
function estimateAfter(event: TourEvent, { flight, newsAt }: StoredReport): string | null {
  if (flight.status !== "cancelled" && !meansLeft(flight.status)) return flight.estDeparture;
  const estimate = flight.estDeparture ?? shownStatus(event)?.estDeparture ?? null;
  if (flight.status === "cancelled" || Date.parse(newsAt) < (startInstant(event) ?? Infinity))
    return estimate;
  if (estimate === null) return flight.status === "departed" && isWaiting(event) ? newsAt : null;
  return Date.parse(estimate) > Date.parse(flight.fetchedAt) ? flight.fetchedAt : estimate;
}

/**
 * The status that the reports give an event. A tour's report on a whole flight reaches an event that joins
 * the flight, but does not return to one from which a new start has cleared it.
 */
export function statusFrom(
  reports: StoredReport[],
  event: TourEvent,
  { joins = false } = {},
): FlightStatus | null {
  const [hopKey, flightKey] = [hopKeyOf(event), flightKeyOf(event)];
  const hearsTour = joins || event.flightStatus?.source === "tour";
  const isAboutIt = (report: StoredReport) =>
    report.key === hopKey ||
    (report.key === flightKey &&
      (hearsTour || report.flight.source !== "tour") &&
      !isOfEarlierHop(report.flight, report.newsAt, event));
  const latest = latestReport(
    reports.filter((report) => isAboutIt(report) && !isDelayBeforePlan(report.flight, event)),
  );
  return latest ? { ...latest.flight, estDeparture: estimateAfter(event, latest) } : null;
}

/** A cancelled flight's last estimate is no news, so its entry leaves that out. */
export function statusEntries(before: TourEvent, after: TourEvent, save: Save): EntryDraft[] {
  const newsOf = ({ flightStatus: known }: TourEvent): FlightNews | null =>
    known?.status === "cancelled" ? { ...known, estDeparture: null } : known;
  return flightEntries(after, newsOf(before), newsOf(after) ?? NOTHING_KNOWN, save);
}
