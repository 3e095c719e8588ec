import type { EventFields } from "../inputs/event";
import type { TourEvent } from "../schemas/event";
import { type FlightStatus, readFlightNumber } from "../schemas/flight";
import { dateOf } from "../time/dates";
import { startInstant } from "../time/eventTimes";

// A flight is a number on a date. It may take off several times that day, and each of these is a hop.

export type Flight = Pick<FlightStatus, "flightNumber" | "date">;
type Planned = Pick<EventFields, "type" | "flightNumber" | "startLocal" | "date" | "timezone">;

/** Null unless the event is a flight with a readable number. A codeshare, `KE705/JL5203`, goes by its first. */
export function flightOf({ type, flightNumber: typed, startLocal, date }: Planned): Flight | null {
  const flightNumber = type === "journey_flight" && typed && readFlightNumber(typed.replace(/[/,(].*/, ""));
  return flightNumber ? { flightNumber, date: dateOf(startLocal ?? date) } : null;
}

export const keyOfFlight = ({ flightNumber, date }: Flight) => `${flightNumber}/${date}`;

export const keyOfHop = (flight: Flight, start: number | null) =>
  `${keyOfFlight(flight)}/${start ?? "untimed"}`;

export function flightKeyOf(event: Planned): string | null {
  const flight = flightOf(event);
  return flight && keyOfFlight(flight);
}

/** Events with the same key share a status. A flight without a number shares it with no other. */
export function hopKeyOf(event: Planned & Pick<TourEvent, "id">): string | null {
  if (event.type !== "journey_flight") return null;
  return keyOfHop(flightOf(event) ?? { flightNumber: event.id, date: event.date }, startInstant(event));
}
