import { isStay, type Itinerary } from "./itinerary";
import { compareEvents, compareText } from "./order";
import { isJourney, type TourEvent } from "../schemas/event";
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

function journeysSpanning({ ending }: Itinerary, date: string): TourEvent[] {
  return [...ending]
    .flatMap(([endDate, events]) => (endDate > date ? events : []))
    .filter((event) => event.date < date && isJourney(event.type) && !event.cancelled);
}

export function dayOf(itinerary: Itinerary, date: string, scope: Scope = "everyone"): Day {
  const listed = itinerary.listed.get(date) ?? [];
  const ending = itinerary.ending.get(date) ?? [];
  const spanning = journeysSpanning(itinerary, date);
  const all = [...listed, ...ending, ...spanning];
  const isShown = (event: TourEvent) => scope === "everyone" || itinerary.isMine(event);
  const rows = [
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
