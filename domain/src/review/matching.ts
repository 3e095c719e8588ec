import type { Past } from "./formerValues";
import { groupedBy } from "./grouped";
import {
  arePlainlyOne,
  continuesStay,
  haveOneName,
  isRebooking,
  likeness,
  type Marks,
  marksOf,
  mayBeOne,
  type Pair,
  share,
  SIDE_SHOW,
  startTogether,
  takeOneRoute,
} from "./likeness";
import { startDateOf } from "../editor/retime";
import type { TourEvent } from "../schemas/event";
import type { DraftEvent } from "../schemas/import";
import type { TourCopy } from "../schemas/tourRead";
import { dateOf } from "../time/dates";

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

  const hadItsName = ({ row: { of: row }, event: { of: event } }: Pair) =>
    past.once(event.id, "title", row.title) || past.once(event.id, "flightNumber", row.flightNumber);

  // What was entered in place of a deleted hotel or flight is not that row's event.
  const isReplacement = (pair: Pair) =>
    pair.row.of.eventId !== pair.event.of.id &&
    !haveOneName(pair) &&
    !hadItsName(pair) &&
    (pair.row.flight !== pair.event.flight || !share(pair, "from")) &&
    past.wasDeleted(pair.row.of);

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
      .filter((pair) => !isOfOthers(pair) && !isReplacement(pair))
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
