import { readTimeCell, spelledOut } from "./cells";
import type { Column } from "./columns";
import { statusOf, withStatus } from "./details";
import { toPlace } from "./places";
import { ENDS_THE_DAY, itemsOf, type SheetItem, stayOf } from "./rowItems";
import type { SheetRow } from "./rows";
import type { TourTowns } from "./towns";
import { mayBelongToNightBefore } from "../edits/eventRules";
import { doubtsWhere } from "../imports/doubts";
import { inClockOrder, writes24Hours } from "../imports/itinerary/clockOrder";
import type { Entry, Item } from "../imports/itinerary/entry";
import { groupedBy } from "../review/grouped";
import type { ColumnRole } from "../schemas/sheet";

/** `who` and `without` are the names of those on it and off it, as they are written. */
export type RowEntry = Entry & SheetItem & { row: SheetRow; who: string; without: string };

const SAYS_WHAT: ColumnRole[] = [
  "title",
  "type",
  "timed",
  "locationName",
  "hotel",
  "flightNumber",
  "destinationName",
  "route",
];

const whoIn = ({ cells }: SheetRow) => [cells.partyIds, cells.connectedUserIds].filter(Boolean).join("\n");

/** A sheet that is sorted newest first has each day's last event on top. */
function inTimeOrder(rows: SheetRow[]): SheetRow[] {
  const startOf = (row?: SheetRow) =>
    readTimeCell(row?.cells.startLocal ?? row?.timeOfDate ?? "").times[0]?.from.time;
  let trend = 0;
  for (const [at, row] of rows.entries()) {
    const [time, before] = [startOf(row), startOf(rows[at - 1])];
    if (time && before && time !== before && row.days[0]?.date === rows[at - 1]?.days[0]?.date)
      trend += time > before ? 1 : -1;
  }
  const dates = rows.flatMap(({ days }) => days[0]?.date ?? []);
  return trend < 0 && (dates[0] ?? "") > (dates.at(-1) ?? "") ? [...rows].reverse() : rows;
}

/** In a row a day, a curfew at 00:30 follows the show, whichever column it has. */
function inItsNight(item: Item, { row: { timed }, date }: RowEntry): Item {
  const { start, title, doubts } = item;
  if (
    timed.length === 0 ||
    start?.addedDays !== 0 ||
    !ENDS_THE_DAY.test(title) ||
    !mayBelongToNightBefore(`${date}T${start.time}`)
  )
    return item;
  return {
    ...item,
    start: { ...start, addedDays: 1 },
    doubts: [...doubts, ...doubtsWhere({ startLocal: "after_midnight" })],
  };
}

/** Settles 4:30 and 01:30 by the party's other times that day. A flight leaves on the date that is written. */
function withSettledClocks(entries: RowEntry[], is24Hours: boolean): RowEntry[] {
  const settled = new Map<RowEntry, RowEntry>();
  const open = entries.filter(({ row }) => !row.eventId);
  for (const run of groupedBy(open, (entry) =>
    entry.type === "journey_flight" ? entry : entry.date + entry.who,
  ).values()) {
    const items = inClockOrder(run, is24Hours);
    for (const [at, entry] of run.entries()) {
      const { start, end, doubts } = inItsNight(items[at] ?? entry, entry);
      // A row with a date of its own is on that day, in whatever order the sheet is sorted.
      settled.set(entry, {
        ...entry,
        start,
        end,
        doubts: doubts.filter(({ reason }) => reason !== "times_start_over" || !entry.row.cells.date),
      });
    }
  }
  return entries.map((entry) => settled.get(entry) ?? entry);
}

/** A flight list has a row for each passenger, and a row may be pasted twice. */
function withoutRepeats(entries: RowEntry[]): RowEntry[] {
  const keyOf = (entry: RowEntry) => {
    const { row, date, start, title, flightNumber, who } = entry;
    const isPassengers = flightNumber && who && !statusOf(row).cancelled;
    return row.eventId
      ? entry
      : [date, start?.time, title, isPassengers ? flightNumber : row.source, row.isStruck].join("\t");
  };
  return [...groupedBy(entries, keyOf).values()].map((same) => ({
    ...same[0],
    who: [...new Set(same.map(({ who }) => who))].join("\n"),
    notes: [...new Set(same.flatMap(({ notes }) => notes))],
  }));
}

/** The events of a sheet's rows in the order of their days, and the rows that gave none. */
export function findSheetEntries(written: SheetRow[], columns: Column[], towns: TourTowns) {
  const rows = written.map(withStatus);
  const dated = inTimeOrder(rows)
    .flatMap((row) => row.days.map((day) => ({ row, ...day })))
    .sort((a, b) => a.date.localeCompare(b.date));
  const days = groupedBy(dated, ({ date }) => date);
  const kind = {
    isListOfDates: days.size > 0.7 * dated.filter(({ row }) => row.cells.date).length,
    listsOnlyCities: !columns.some(({ role }) => SAYS_WHAT.includes(role)),
  };

  const lastHotels = new Map<string, string>();
  const entries = [...days.values()].flatMap((day) => {
    const read = day.map((own) => ({ ...own, items: itemsOf(own.row, kind) }));
    const checksIn = read.some(({ items }) => items.some(({ type }) => type === "hotel_checkin"));
    const stays = read.flatMap((own) => {
      const { row, items } = own;
      const [guests, hotel] = [
        items.some(({ stated }) => stated.includes("title")) ? "" : whoIn(row),
        `${row.cells.hotel} ${row.cells.city} ${row.endDate}`,
      ];
      if (!row.cells.hotel || lastHotels.get(guests) === hotel) return [];
      lastHotels.set(guests, hotel);
      return checksIn ? [] : { ...own, items: stayOf(row, items.length === 0), guests };
    });
    return [...read.map((own) => ({ ...own, guests: null })), ...stays].flatMap(
      ({ row, date, doubt, items, guests }) => {
        const { cells } = row;
        const main =
          guests === null
            ? (items.find(({ isMain }) => isMain) ??
              items.findLast(({ type }) => type === "show") ??
              items[0])
            : undefined;
        const stated = towns.townOf(row, date);
        const venue = row.timed.length > 0 ? toPlace(cells.locationName, cells.address) : null;
        const heading = { venue, hotel: toPlace(cells.hotel, cells.hotelAddress) };
        return items.map((item): RowEntry => {
          const isMain = item.isMain || item === main;
          const ownTown =
            (!cells.city || row.isCityGuessed) && !item.destination && (item.place ?? venue)?.town;
          return {
            ...item,
            row,
            date,
            heading,
            isMain,
            who: guests ?? whoIn(row),
            without: (guests !== "" && cells.without) || "",
            town: ownTown || stated,
            notes: isMain && cells.notes ? [cells.notes, ...item.notes] : item.notes,
            doubts: [
              ...item.doubts,
              ...doubtsWhere({
                date: doubt,
                endLocal: isMain && cells.endDate && !row.endDate ? "unreadable" : null,
              }),
            ],
          };
        });
      },
    );
  });

  const times = rows.flatMap(({ cells, timed, timeOfDate }) => [
    cells.startLocal,
    cells.endLocal,
    cells.departure,
    cells.arrival,
    timeOfDate,
    ...timed.map(({ text }) => text),
  ]);
  // Only the hours matter here, and a flight's odd minutes would hide them.
  const is24Hours = writes24Hours(
    [...new Set(times)].flatMap((text) =>
      text ? spelledOut(text).replace(/(?<=\d:|^\d\d)\d\d/g, "00") : [],
    ),
  );
  const used = new Set(entries.map(({ row }) => row));
  return {
    entries: withoutRepeats(withSettledClocks(entries, is24Hours)),
    unread: rows.filter((row) => !used.has(row)),
  };
}
