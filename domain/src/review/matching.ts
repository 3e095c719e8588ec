import type { Past } from "./formerValues";
import { groupedBy } from "./grouped";
import { startDateOf } from "../editor/retime";
import { isSame } from "../edits/merge";
import { airportCodeIn } from "../places/airportCode";
import { searchKey } from "../places/searchKey";
import type { EventFields, TourEvent } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";
import type { DraftEvent } from "../schemas/import";
import type { TourCopy } from "../schemas/tourRead";
import { dateOf, DAY } from "../time/dates";

/** What tells one event from another, in a form that ignores spelling. */
type Marks<E extends EventFields> = { of: E; title: string; flight: string | null; from: string; to: string };
type Pair = { row: Marks<DraftEvent>; event: Marks<TourEvent> };

const SIDE_SHOW = /support|open(?:er|ing act)|오프닝|게스트/i;

export const placeKey = (name: string | null) => airportCodeIn(name) ?? searchKey(name ?? "");

function marksOf<E extends EventFields>(of: E): Marks<E> {
  const flight = of.flightNumber && (readFlightNumber(of.flightNumber) ?? of.flightNumber);
  const title = searchKey(of.title) || of.title;
  return { of, title, flight, from: placeKey(of.locationName), to: placeKey(of.destinationName) };
}

const share = ({ row, event }: Pair, mark: "title" | "flight" | "from" | "to") =>
  Boolean(row[mark]) && row[mark] === event[mark];
const startTogether = ({ row, event }: Pair) => row.of.startLocal === event.of.startLocal;
const haveOneType = ({ row, event }: Pair) => row.of.type === event.of.type;
const haveOneName = (pair: Pair) => share(pair, pair.row.flight && pair.event.flight ? "flight" : "title");
const takeOneRoute = (pair: Pair) => haveOneType(pair) && share(pair, "from") && share(pair, "to");
const shareAParty = ({ row, event }: Pair) => row.of.partyIds.some((id) => event.of.partyIds.includes(id));

/** A day has one show and one hotel, whatever each file calls them. */
const areOfASingleKind = (pair: Pair) =>
  haveOneType(pair) &&
  ["show", "hotel_checkin"].includes(pair.row.of.type) &&
  SIDE_SHOW.test(pair.row.of.title) === SIDE_SHOW.test(pair.event.of.title);

function arePlainlyOne(pair: Pair): boolean {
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
const isRebooking = (pair: Pair) =>
  pair.row.of.type === "journey_flight" &&
  takeOneRoute(pair) &&
  pair.row.of.connectedUserIds.length > 0 &&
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
const mayBeOne = (pair: Pair) =>
  areOfASingleKind(pair) ||
  (haveOneType(pair) &&
    pair.row.from === pair.event.from &&
    (share(pair, "to") || (pair.row.of.startLocal !== null && startTogether(pair))));

function likeness(pair: Pair): number {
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

/** For each row that is an event of the tour, that event. The surest pairs are taken first, and each only once. */
export function matchEvents(
  draftEvents: DraftEvent[],
  { events: tourEvents, legs }: Pick<TourCopy, "events" | "legs">,
  past: Past,
): Map<string, TourEvent> {
  const matches = new Map<string, TourEvent>();
  if (tourEvents.length === 0) return matches;
  const taken = new Set<string>();
  const rows = draftEvents.filter(({ eventId }) => eventId !== null).map(marksOf);
  const events = tourEvents.map(marksOf);
  const openRows = () => rows.filter(({ of }) => !matches.has(of.id));
  const openEvents = () => events.filter(({ of }) => !taken.has(of.id));

  // The crew's own sheet says nothing of the band's lobby call. An unknown name at the very time may be a party's old one.
  const namedParties = new Set(draftEvents.flatMap(({ partyIds }) => partyIds));
  const isOfOthers = ({ row: { of: row }, event: { of: event } }: Pair) =>
    row.eventId !== event.id &&
    (row.partyIds.length > 0 || (!!row.row?.unknownNames.length && row.startLocal !== event.startLocal)) &&
    event.partyIds.length > 0 &&
    !event.partyIds.some((id) => namedParties.has(id)) &&
    !past.once(event.id, "partyIds", JSON.stringify(row.partyIds));

  type Fits = (pair: Pair) => boolean;
  function pairUp(keyOf: (marks: Marks<DraftEvent | TourEvent>) => unknown, fits: Fits): void {
    const candidates = groupedBy(openEvents(), keyOf);
    pairAmong((row) => candidates.get(keyOf(row)) ?? [], fits);
  }

  function pairAmong(candidatesOf: (row: Pair["row"]) => Pair["event"][], fits: Fits): void {
    const pairs = openRows()
      .flatMap((row) =>
        candidatesOf(row)
          .map((event) => ({ row, event }))
          .filter(fits),
      )
      .filter((pair) => !isOfOthers(pair))
      .map((pair) => ({ row: pair.row.of, event: pair.event.of, score: likeness(pair) }));
    for (const { row, event } of pairs.sort((a, b) => b.score - a.score)) {
      if (matches.has(row.id) || taken.has(event.id)) continue;
      matches.set(row.id, event);
      taken.add(event.id);
    }
  }

  pairUp(
    ({ of }) => ("source" in of ? of.eventId : of.id),
    () => true,
  );
  // A bus at 01:30 may be listed under either of its days.
  pairUp(
    ({ of }) => startDateOf(of),
    (pair) => startTogether(pair) && haveOneName(pair) && pair.row.of.date !== pair.event.of.date,
  );
  pairUp(({ of }) => of.date, arePlainlyOne);

  // An older file still has an event on the day that it was moved from, or under its old name.
  const byId = new Map(events.map((event) => [event.of.id, event]));
  const hadItsName = ({ row: { of: row }, event: { of: event } }: Pair) =>
    past.once(event.id, "title", row.title) || past.once(event.id, "flightNumber", row.flightNumber);
  pairAmong(
    ({ of }) => past.idsOnceOn(of.date).flatMap((id) => byId.get(id) ?? []),
    (pair) =>
      hadItsName(pair) ||
      arePlainlyOne(pair) ||
      (takeOneRoute(pair) && pair.row.of.date !== pair.event.of.date),
  );
  pairUp(({ of }) => of.date, isRebooking);

  const dates = draftEvents
    .filter(({ row }) => row)
    .map(({ date }) => date)
    .sort();
  const lastsUntil = ({ endLocal, legId }: TourEvent, night: string) =>
    endLocal ? dateOf(endLocal) > night : legs.some(({ id, endDate }) => id === legId && endDate >= night);
  pairUp(
    ({ of, from }) => (of.type === "hotel_checkin" ? from : of),
    ({ row, event }) => continuesStay(row.of, event.of, dates[0]) && lastsUntil(event.of, row.of.date),
  );

  // Looser likenesses count only in a sheet that has most of what the tour has of that type, on the days it spans.
  // A list of interviews renames no dinner, and next week's sheet moves nothing out of this week.
  const isSpanned = ({ date }: TourEvent) => date >= (dates[0] ?? date) && date <= (dates.at(-1) ?? "");
  const covered = [...groupedBy(tourEvents.filter(isSpanned), ({ type }) => type)]
    .filter(([, some]) => 2 * some.filter(({ id }) => taken.has(id)).length >= some.length)
    .map(([type]) => type);
  const isCovered = ({ event }: Pair) => isSpanned(event.of) && covered.includes(event.of.type);
  pairUp(
    ({ of }) => of.date,
    (pair) => isCovered(pair) && mayBeOne(pair),
  );
  pairUp(
    ({ of, title, flight, from }) =>
      [of.type, flight ?? (of.type === "show" ? SIDE_SHOW.test(of.title) : title), from].join(),
    (pair) => isCovered(pair) && share(pair, "from"),
  );
  return matches;
}
