import { isStay, type Itinerary } from "./itinerary";
import { compareEvents, compareText } from "./order";
import { MORNING_BEGINS } from "./today";
import { expectedStartLocal, isCancelled, lastKnownStart } from "../flights/status";
import { expectedDay, isFlight, mayBeJourney } from "../journey/delays";
import { isJourney, type TourEvent } from "../schemas/event";
import { dateOf, shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { toInstant } from "../time/zones";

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

/** A flight that leaves before this time can have its call at any hour after midnight. */
const EARLY_FLIGHTS_END = "09:00";

/**
 * What is listed under an earlier day but has to be read on this one: the flights that a delay has brought here, at
 * their estimates, and the calls and journeys of its early morning.
 */
function rowsCarriedTo(
  { listed }: Itinerary,
  date: string,
  isShown: (event: TourEvent) => boolean,
): DayRow[] {
  const startingFrom = (days: number) =>
    (listed.get(shiftDate(date, days)) ?? []).flatMap((event) => {
      const local = (event.type === "call_time" || mayBeJourney(event)) && expectedStartLocal(event);
      return local && local >= date ? { event, local, at: lastKnownStart(event) } : [];
    });
  const carried = [-1, -2].flatMap(startingFrom);
  if (carried.length === 0) return [];

  const morning = `${date}T${MORNING_BEGINS}`;
  const fliesEarly = [...carried, ...startingFrom(0)].some(
    ({ event, local }) =>
      isFlight(event) && isShown(event) && morning <= local && local < `${date}T${EARLY_FLIGHTS_END}`,
  );
  return carried
    .filter(
      ({ event, local, at }) =>
        expectedDay({ event, start: at, end: null }) === date ||
        (dateOf(local) === date && (fliesEarly || local >= morning)),
    )
    .map((row) => ({ ...row, kind: "start", zone: row.event.timezone }));
}

export function dayOf(itinerary: Itinerary, date: string, scope: Scope = "everyone"): Day {
  const listed = itinerary.listed.get(date) ?? [];
  const isShown = (event: TourEvent) => scope === "everyone" || itinerary.isMine(event);
  const carried = rowsCarriedTo(itinerary, date, isShown);
  const hasLeftBefore = (event: TourEvent) => !carried.some((row) => row.event === event);
  const ending = (itinerary.ending.get(date) ?? []).filter(hasLeftBefore);
  const spanning = journeysSpanning(itinerary, date).filter(hasLeftBefore);
  const all = [...listed, ...ending, ...spanning, ...carried.map(({ event }) => event)];
  const rows = [
    ...carried,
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

/** What goes along when a day is moved: all that starts on it, but for a flight that only a delay has brought there. */
export function eventsPlannedFor({ date, rows, untimed }: Day): TourEvent[] {
  const timed = rows.filter(
    ({ kind, event }) => kind === "start" && (event.date === date || event.startLocal?.startsWith(date)),
  );
  return [...timed.map(({ event }) => event), ...untimed];
}
