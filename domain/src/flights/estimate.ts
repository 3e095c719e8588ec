import { MOST_EARLY, shownStatus } from "./status";
import type { TourEvent } from "../schemas/event";
import type { FlightState } from "../schemas/flight";
import { dateOf, DAY, shiftDate } from "../time/dates";
import { toInstant, toLocal } from "../time/zones";

/**
 * The local date and time that a departure board most likely means by "00:40": the first after the plan,
 * or a later one that is nearer to the last estimate.
 */
export function estimateFor(event: TourEvent, time: string, state: FlightState): string {
  const { date, startLocal, timezone } = event;
  if (!startLocal) return `${date}T${time}`;
  const earliest = toLocal(
    toInstant(startLocal, timezone) - (state === "delayed" ? 0 : MOST_EARLY),
    timezone,
  );
  const firstDay = shiftDate(dateOf(earliest), `${dateOf(earliest)}T${time}` >= earliest ? 0 : 1);
  const known = shownStatus(event)?.estDeparture;
  const toKnown = known ? Date.parse(known) - toInstant(`${firstDay}T${time}`, timezone) : 0;
  return `${shiftDate(firstDay, Math.max(0, Math.round(toKnown / DAY)))}T${time}`;
}
