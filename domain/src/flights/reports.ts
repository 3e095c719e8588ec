import { flightKeyOf, flightOf, hopKeyOf, keyOfFlight } from "./hop";
import { isDelayBeforePlan, isWaiting, meansLeft, shownStatus } from "./status";
import { isOfAnotherHop } from "./whichHop";
import { type EntryDraft, flightEntries, type FlightNews, type Save } from "../changes/entries";
import { flightInput, type TourReport } from "../inputs/flight";
import { Refusal } from "../refusal";
import type { TourEvent } from "../schemas/event";
import { parseOrRefuse } from "../schemas/fields";
import type { FlightStatus } from "../schemas/flight";
import { dateOf } from "../time/dates";
import { startInstant } from "../time/eventTimes";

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
    const hops = events.filter((event) => flightKeyOf(event) === key);
    return hops.filter((event) => !isOfAnotherHop(news, newsAt, event, hops));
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
 * the flight, but does not return to one from which a new start has cleared it. Its other hops are among `flights`.
 */
export function statusFrom(
  reports: StoredReport[],
  event: TourEvent,
  { joins = false, flights = [] }: { joins?: boolean; flights?: TourEvent[] } = {},
): FlightStatus | null {
  const [hopKey, flightKey] = [hopKeyOf(event), flightKeyOf(event)];
  const hearsTour = joins || event.flightStatus?.source === "tour";
  const shown = shownStatus(event);
  function heardOf(report: StoredReport): StoredReport[] {
    const { key, flight, newsAt } = report;
    if (key === hopKey) return isDelayBeforePlan(flight, event) ? [] : [report];
    if (key !== flightKey || (flight.source === "tour" && !hearsTour)) return [];
    const hops = flights.filter((other) => flightKeyOf(other) === key);
    if (!isOfAnotherHop(flight, newsAt, event, hops)) return [report];
    // News of another hop has taken the place of this source's last word on mine, which still holds.
    const stillHolds = shown?.source === flight.source && hops.some((hop) => hopKeyOf(hop) !== hopKey);
    return stillHolds ? [{ key, flight: shown, newsAt: shown.fetchedAt }] : [];
  }
  const latest = latestReport(reports.flatMap(heardOf));
  return latest ? { ...latest.flight, estDeparture: estimateAfter(event, latest) } : null;
}

/** A cancelled flight's last estimate is no news, so its entry leaves that out. */
export function statusEntries(before: TourEvent, after: TourEvent, save: Save): EntryDraft[] {
  const newsOf = ({ flightStatus: known }: TourEvent): FlightNews | null =>
    known?.status === "cancelled" ? { ...known, estDeparture: null } : known;
  return flightEntries(after, newsOf(before), newsOf(after) ?? NOTHING_KNOWN, save);
}
