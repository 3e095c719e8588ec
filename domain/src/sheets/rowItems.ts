import { readTimeCell, remembering, withoutTba } from "./cells";
import { isLabel, TYPE_LABELS } from "./labels";
import { exactPlaces, placesOf, toPlace } from "./places";
import type { Cells, SheetRow } from "./rows";
import type { EventField } from "../events/fields";
import { doubtsWhere } from "../imports/doubts";
import { journeyTitle } from "../imports/itinerary/bookings";
import { anItem, clockAt, type Item } from "../imports/itinerary/entry";
import { isActivity, typeOf } from "../imports/language/eventTypes";
import { airportCodesIn, findFlightNumber, findFlightRoute } from "../imports/language/flights";
import { tidy } from "../imports/language/text";
import { CANCELLED, NO_SHOW, STATION_WORDS } from "../imports/language/vocabulary";
import { type EventType, eventTypeSchema } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";

/** `isMain`: the event that the row's notes and other details are about. */
export type SheetItem = Item & {
  type: EventType;
  stated: EventField[];
  isMain: boolean;
  isCancelled?: boolean;
};

/** What the whole sheet says about how to take a row. `isListOfDates`: most days have one row. */
type SheetKind = { isListOfDates: boolean; listsOnlyCities: boolean };

const USUAL_CHECK_OUT = "11:00";
export const ENDS_THE_DAY = /curfew|(?:load|get)[ _-]?out|bus[ _]call|after ?(?:show|party)|철수|종료/i;
const PLACE_FIELDS = ["locationName", "address"] as const;

const typeNamed = remembering(typeOf);
const saysWhatHappens = remembering(isActivity);
const isDayOff = remembering((text) => NO_SHOW.test(text));

/** One item for each time in the cell, as in "14:00 & 19:30", or one without a time. */
function atTimes(item: SheetItem, startText = "", endText = ""): SheetItem[] {
  const [start, end] = [readTimeCell(startText), readTimeCell(endText)];
  const usualEnd = item.type === "hotel_checkin" && item.endDate ? clockAt(USUAL_CHECK_OUT) : null;
  return (start.times.length > 0 ? start.times : [null]).map((time) => {
    const until = end.times[0]?.from ?? time?.until;
    const doubts = doubtsWhere({
      startLocal: start.doubt,
      endLocal: end.doubt ?? (!until && usualEnd && "by_default"),
    });
    return {
      ...item,
      start: time?.from ?? null,
      end: until ?? usualEnd,
      notes: [...item.notes, start.remark, end.remark],
      doubts: [...item.doubts, ...doubts],
    };
  });
}

function typeOfRow(cells: Cells, isExact: boolean): { type: EventType | null; isSure: boolean } {
  const {
    type: written = "",
    title = "",
    flightNumber = "",
    origin = "",
    destinationName = "",
    route = "",
  } = cells;
  const labelled = eventTypeSchema.options.find((type) => isLabel(written, TYPE_LABELS[type]));
  if (labelled && isExact) return { type: labelled, isSure: true };
  const told = typeNamed(title);
  if (labelled) {
    // "Show" beside "Soundcheck" may be the kind of day.
    const isKindOfDay =
      told &&
      told !== labelled &&
      (labelled === "show" ||
        labelled === "hotel_checkin" ||
        (labelled === "journey_flight" && told !== "journey_ground"));
    return { type: isKindOfDay ? told : labelled, isSure: !isKindOfDay };
  }
  const named = told ?? typeNamed(written) ?? typeNamed(`${flightNumber} ${cells.carrier ?? ""}`);
  const hasAirports = airportCodesIn(`${origin} ${destinationName} ${route} ${title}`).length > 1;
  const isNumbered = !told && findFlightNumber(title) && (/^\S+ ?\d+$/.test(title) || findFlightRoute(title));
  // IC 148 from Berlin Hbf is a train.
  const hasStations =
    !hasAirports &&
    STATION_WORDS.test(`${origin} ${destinationName} ${route} ${title}`.replace(/terminal|터미널/gi, ""));
  const isFlight =
    !hasStations &&
    (findFlightNumber(`${cells.carrier ?? ""} ${flightNumber}`.toUpperCase()) ?? (hasAirports || isNumbered));
  if (isFlight && (!named || /^(?:travel|이동)/i.test(told ? title : written)))
    return { type: "journey_flight", isSure: true };
  const journey = flightNumber && cells.carrier && !hasStations ? "journey_flight" : "journey_ground";
  return { type: named ?? (destinationName || route || isNumbered ? journey : null), isSure: named !== null };
}

/** The event of a row that says what happens. */
function toldItem(row: SheetRow, cells: Cells, { isListOfDates }: SheetKind): SheetItem {
  const isExact = row.eventId !== null;
  const found = typeOfRow(cells, isExact);
  const type =
    found.type ?? (isListOfDates && (cells.locationName ?? !cells.startLocal) ? "show" : "call_time");
  const { place, destination } = isExact ? exactPlaces(cells) : placesOf(type, cells);
  const written = cells.flightNumber && withoutTba(cells.flightNumber);
  const read =
    type === "journey_flight" &&
    (readFlightNumber(written ?? "") ??
      findFlightNumber(written ? `${cells.carrier ?? ""} ${written}` : (cells.title ?? ""))?.flightNumber);
  const flightNumber = isExact ? (cells.flightNumber?.toUpperCase() ?? null) : read || null;
  const journey =
    destination?.name && journeyTitle(flightNumber ?? written ?? cells.type ?? "", place, destination);
  const given: EventField[] = ["title", "address", "destinationAddress", "carrier"] as const;
  return {
    ...anItem(row.source, {
      place,
      destination,
      flightNumber,
      carrier: cells.carrier ?? null,
      endDate: row.endDate,
    }),
    type,
    title:
      cells.title ??
      (journey || flightNumber || (type === "show" && place?.name) || cells.type || row.source),
    // "KTX 101", or the second flight of "KE901 / AF1234".
    notes:
      written && !isExact && !(flightNumber && (readFlightNumber(written) ?? /^\d+$/.test(written)))
        ? [written]
        : [],
    doubts: doubtsWhere({ type: (!found.isSure || cells.title !== row.cells.title) && "by_default" }),
    stated: [
      ...given.filter((field) => field in cells),
      ...(cells.type && found.isSure ? (["type"] as const) : []),
      ...(cells.locationName || cells.origin || cells.route || flightNumber
        ? (["locationName"] as const)
        : []),
      ...(cells.destinationName || cells.route || flightNumber ? (["destinationName"] as const) : []),
      "flightNumber",
    ],
    isMain: true,
  };
}

/** The events under headings such as Load-in, Doors and Show. */
function timedItems({ timed, source }: SheetRow): SheetItem[] {
  return timed.flatMap(({ heading, text }) => {
    if (isDayOff(text) || /^(?:x|no)$/i.test(text)) return [];
    const type = typeNamed(heading.replaceAll("_", " "));
    const title =
      tidy(heading.replace(/(?<!(?:call|set|stage)[ _]?)times?$|(?<=..) ?(?:시간|시각)$/i, "")) || heading;
    const item = anItem(source, { title, doubts: doubtsWhere({ type: !type && "by_default" }) });
    const isCancelled = CANCELLED.test(text);
    return atTimes(
      { ...item, type: type ?? "call_time", stated: [...PLACE_FIELDS], isMain: false, isCancelled },
      text.replace(CANCELLED, ""),
    );
  });
}

/** "Rehearsal" or "Drive to Lyon" may stand where a routing has its venues. */
function withTitle(cells: Cells): Cells {
  const { locationName, ...others } = cells;
  return !cells.title && !cells.type && locationName && saysWhatHappens(locationName)
    ? { ...others, title: locationName }
    : cells;
}

/** A row is one event, or a day with its journey, its timed columns and its show. */
function itemsAsWritten(row: SheetRow, kind: SheetKind): SheetItem[] {
  const start = row.cells.startLocal ?? (row.timeOfDate || undefined);
  if (row.eventId) return atTimes(toldItem(row, row.cells, kind), start, row.cells.endLocal);

  const { title, type, locationName, city } = row.cells;
  const isOff = [title, type, locationName, city, start].some((text) => text && isDayOff(text));
  const cells = withTitle(row.cells);
  const timed = timedItems(row);
  const travels = Boolean(cells.flightNumber ?? cells.destinationName ?? cells.route);
  const ownStart = cells.departure ?? start;
  const hasTime = readTimeCell(ownStart ?? "").times.length > 0;
  if (cells.title ?? cells.type) {
    // Beside timed columns, "Festival" or "Show day" only says what kind of day it is.
    const told = toldItem(row, cells, kind);
    const isKindOfDay = isOff || (told.type === "show" && timed.some((item) => item.type === "show"));
    return isKindOfDay && !hasTime && !travels
      ? timed
      : [...timed, ...atTimes(told, ownStart, cells.arrival ?? cells.endLocal)];
  }

  const isShowDay =
    !isOff && !row.timed.some(({ heading, text }) => typeNamed(heading) === "show" && isDayOff(text));
  const hasVenue = Boolean(cells.locationName) && !(travels && !cells.origin && cells.destinationName);
  const plays = isShowDay && (hasVenue || (kind.listsOnlyCities && city && !row.isCityGuessed));
  const { locationName: venueName, address, ...withoutVenue } = cells;
  const journey = travels
    ? atTimes(
        toldItem(row, hasVenue ? withoutVenue : cells, kind),
        plays ? cells.departure : ownStart,
        cells.arrival ?? (plays ? "" : cells.endLocal),
      )
    : [];
  const rest = [...journey.map((item) => ({ ...item, isMain: !plays })), ...timed];
  if (!plays || (timed.some((item) => item.type === "show") && !start)) return rest;
  const place = toPlace(venueName, address);
  const show = anItem(row.source, {
    title: place?.name ?? city ?? row.source,
    place,
    doubts: doubtsWhere({ type: !hasVenue && "by_default" }),
  });
  const shows = atTimes(
    { ...show, type: "show", stated: [...PLACE_FIELDS], isMain: true },
    start,
    cells.endLocal,
  );
  return [...rest, ...shows];
}

/** A day's times are read in their order. A curfew comes last, whichever column it has. */
export function itemsOf(row: SheetRow, kind: SheetKind): SheetItem[] {
  return itemsAsWritten(row, kind).sort(
    (a, b) => Number(ENDS_THE_DAY.test(a.title)) - Number(ENDS_THE_DAY.test(b.title)),
  );
}

/** A hotel that a day only names is a stay from that day on. */
export function stayOf(row: SheetRow, isAlone: boolean): SheetItem[] {
  const place = toPlace(row.cells.hotel, row.cells.hotelAddress ?? (isAlone ? row.cells.address : ""));
  if (
    !place?.name ||
    /^(?:(?:on |the |night ?|tour |sleeper |overnight )*(?:bus|liner|drive)|home|버스|귀가)$/i.test(
      place.name,
    )
  )
    return [];
  const stay = anItem(row.source, { title: place.name, place, endDate: row.endDate });
  return atTimes({ ...stay, type: "hotel_checkin", stated: [...PLACE_FIELDS], isMain: isAlone });
}
