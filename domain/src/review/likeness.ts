import { NOBODY_ID } from "../crew/nobody";
import { isSame } from "../edits/merge";
import type { EventFields } from "../inputs/event";
import { airportCodeIn } from "../places/airportCode";
import { searchKey } from "../places/searchKey";
import type { TourEvent } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";
import type { DraftEvent } from "../schemas/import";
import { DAY } from "../time/dates";

// Signs that a row of a file and an event of the tour are one.

/** What tells one event from another, in a form that ignores spelling. */
export type Marks<E extends EventFields> = {
  of: E;
  title: string;
  flight: string | null;
  from: string;
  to: string;
};
export type Pair = { row: Marks<DraftEvent>; event: Marks<TourEvent> };

export const SIDE_SHOW = /support|open(?:er|ing act)|오프닝|게스트/i;

export const placeKey = (name: string | null) => airportCodeIn(name) ?? searchKey(name ?? "");

export function marksOf<E extends EventFields>(of: E): Marks<E> {
  const flight = of.flightNumber && (readFlightNumber(of.flightNumber) ?? of.flightNumber);
  const title = searchKey(of.title) || of.title;
  return { of, title, flight, from: placeKey(of.locationName), to: placeKey(of.destinationName) };
}

export const share = ({ row, event }: Pair, mark: "title" | "flight" | "from" | "to") =>
  Boolean(row[mark]) && row[mark] === event[mark];
export const startTogether = ({ row, event }: Pair) => row.of.startLocal === event.of.startLocal;
const haveOneType = ({ row, event }: Pair) => row.of.type === event.of.type;
export const haveOneName = (pair: Pair) =>
  share(pair, pair.row.flight && pair.event.flight ? "flight" : "title");
export const takeOneRoute = (pair: Pair) => haveOneType(pair) && share(pair, "from") && share(pair, "to");
const shareAParty = ({ row, event }: Pair) => row.of.partyIds.some((id) => event.of.partyIds.includes(id));

/** A day has one show and one hotel, whatever each file calls them. */
const areOfASingleKind = (pair: Pair) =>
  haveOneType(pair) &&
  ["show", "hotel_checkin"].includes(pair.row.of.type) &&
  SIDE_SHOW.test(pair.row.of.title) === SIDE_SHOW.test(pair.event.of.title);

export function arePlainlyOne(pair: Pair): boolean {
  const [row, event] = [pair.row.of, pair.event.of];
  if (haveOneName(pair)) return true;
  if (areOfASingleKind(pair))
    return (
      startTogether(pair) ||
      !row.startLocal ||
      !event.startLocal ||
      row.row?.stated.includes("title") === false
    );
  return (
    haveOneType(pair) && startTogether(pair) && share(pair, "to") && !(pair.row.flight && pair.event.flight)
  );
}

/** Nobody flies one route twice in a day. */
export const isRebooking = (pair: Pair) =>
  pair.row.of.type === "journey_flight" &&
  takeOneRoute(pair) &&
  [...pair.row.of.partyIds, ...pair.row.of.connectedUserIds].some((id) => id !== NOBODY_ID) &&
  isSame(pair.row.of.connectedUserIds, pair.event.of.connectedUserIds);

/** A routing names its hotel on every night, so one that begins in the middle of a stay seems to check in. */
export function continuesStay(row: DraftEvent, event: EventFields, firstDay?: string): boolean {
  return (
    row.date === firstDay &&
    event.date < firstDay &&
    [row, event].every(({ type }) => type === "hotel_checkin") &&
    row.row?.stated.includes("title") === false &&
    row.endLocal === null
  );
}

/** A call that was renamed, or a flight that was rebooked. */
export const mayBeOne = (pair: Pair) =>
  areOfASingleKind(pair) ||
  (haveOneType(pair) &&
    pair.row.from === pair.event.from &&
    (share(pair, "to") || (pair.row.of.startLocal !== null && startTogether(pair))));

export function likeness(pair: Pair): number {
  const [a, b] = [pair.row.of.startLocal, pair.event.of.startLocal];
  const apart = a && b ? Math.min(1, Math.abs(Date.parse(`${a}Z`) - Date.parse(`${b}Z`)) / DAY) : 1;
  const signs = [
    haveOneName(pair),
    shareAParty(pair),
    startTogether(pair),
    share(pair, "from"),
    share(pair, "to"),
  ];
  return signs.reduce((sum, sign) => 2 * sum + Number(sign), 0) - apart;
}
