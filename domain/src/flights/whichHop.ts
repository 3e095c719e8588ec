import { hasLeft, isDelayBeforePlan, isWaiting, lastKnownStart, meansLeft, MOST_EARLY } from "./status";
import type { FlightNews } from "../changes/entries";
import type { TourEvent } from "../schemas/event";
import { dateOf, HOUR, MINUTE } from "../time/dates";
import { endInstant, startInstant } from "../time/eventTimes";
import { toLocal } from "../time/zones";

/** A departure that is reported this little before a hop's time is that hop's, and not the late one's before it. */
const PUSHES_BACK = 20 * MINUTE;

function hasFlown(event: TourEvent, now: number): boolean {
  const [start, end] = [startInstant(event), endInstant(event)];
  const length = start !== null && end !== null ? end - start : HOUR;
  return hasLeft(event) || (!isWaiting(event) && lastKnownStart(event) + length <= now);
}

/** Judges a report that names no hop by its time. `hops` are the tour's events with that number and date. */
export function isOfAnotherHop(
  news: FlightNews,
  newsAt: string,
  event: TourEvent,
  hops: TourEvent[],
): boolean {
  const { status, estDeparture } = news;
  const start = startInstant(event);
  if (start === null || status === "unknown") return false;
  if (isDelayBeforePlan(news, event)) return true;
  const starts = hops.flatMap((hop) => startInstant(hop) ?? []);
  const nextStart = Math.min(...starts.filter((other) => other > start));
  const at = Date.parse(estDeparture ?? newsAt);

  if (meansLeft(status)) {
    const latestStart = status === "departed" ? at + PUSHES_BACK : at;
    // A number that has left hours before my time did so on an earlier hop, whether or not the tour is on that.
    const isTooEarly = starts.some((other) => other < start) ? latestStart < start : at < start - MOST_EARLY;
    const isSameDay = dateOf(toLocal(at, event.timezone)) === dateOf(event.startLocal ?? event.date);
    return nextStart <= latestStart || (isTooEarly && isSameDay);
  }
  if (estDeparture) return status === "delayed" ? nextStart < at : nextStart <= at;
  if (nextStart < Infinity && hasFlown(event, at)) return true;
  // A delay of unknown length is the next hop's. A cancellation is that of all that have yet to fly.
  return (
    status === "delayed" && hops.some((hop) => (startInstant(hop) ?? start) < start && !hasFlown(hop, at))
  );
}
