import { isStay, type Itinerary } from "./itinerary";
import { compareEvents, compareText } from "./order";
import { isCancelled, lateTimes } from "../flights/status";
import { expectedDay } from "../journey/delays";
import { isJourney, type TourEvent } from "../schemas/event";
import { shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

export type Scope = "mine" | "everyone";

/** An event at one of its two ends. */
export type DayRow = {
  kind: "start" | "arrival" | "checkOut";
  event: TourEvent;
  local: string;
  zone: string;
  at: number;
};

export type Day = {
  date: string;
  /** Journeys that span the whole date. */
  underWay: TourEvent[];
  rows: DayRow[];
  untimed: TourEvent[];
  isEmpty: boolean;
  /** Whether "Mine" would leave anything out. */
  hasOthers: boolean;
};

function rowOf(kind: DayRow["kind"], event: TourEvent): DayRow[] {
  const local = kind === "start" ? event.startLocal : event.endLocal;
  const zone = kind === "start" ? event.timezone : endZone(event);
  return local === null ? [] : [{ kind, event, local, zone, at: toInstant(local, zone) }];
}

function journeysSpanning({ farReaching }: Itinerary, date: string): TourEvent[] {
  const dayAfter = shiftDate(date, 1);
  return farReaching.filter(
    (event) =>
      event.date < date && (event.endLocal ?? "") >= dayAfter && isJourney(event.type) && !isCancelled(event),
  );
}

/** The flights that a delay has brought here from the days before, at their estimates. */
function rowsDelayedTo({ listed }: Itinerary, date: string): DayRow[] {
  return [-1, -2]
    .flatMap((days) => listed.get(shiftDate(date, days)) ?? [])
    .flatMap((event) => (event.flightStatus && lateTimes(event)) ?? [])
    .filter((late) => expectedDay(late) === date)
    .map(({ event, start: at }) => ({
      kind: "start",
      event,
      local: toLocal(at, event.timezone),
      zone: event.timezone,
      at,
    }));
}

export function dayOf(itinerary: Itinerary, date: string, scope: Scope = "everyone"): Day {
  const listed = itinerary.listed.get(date) ?? [];
  const delayed = rowsDelayedTo(itinerary, date);
  const hasLeftBefore = (event: TourEvent) => !delayed.some((row) => row.event === event);
  const ending = (itinerary.ending.get(date) ?? []).filter(hasLeftBefore);
  const spanning = journeysSpanning(itinerary, date).filter(hasLeftBefore);
  const all = [...listed, ...ending, ...spanning, ...delayed.map(({ event }) => event)];
  const isShown = (event: TourEvent) => scope === "everyone" || itinerary.isMine(event);
  const rows = [
    ...delayed,
    ...listed.flatMap((event) => rowOf("start", event)),
    ...ending.flatMap((event) => rowOf(isStay(event) ? "checkOut" : "arrival", event)),
  ];
  return {
    date,
    underWay: spanning.filter(isShown).sort(compareEvents),
    rows: rows
      .filter((row) => isShown(row.event))
      .sort((a, b) => a.at - b.at || compareText(a.event.id, b.event.id)),
    untimed: listed.filter((event) => event.startLocal === null && isShown(event)).sort(compareEvents),
    isEmpty: !all.some(isShown),
    hasOthers: !all.every(itinerary.isMine),
  };
}
