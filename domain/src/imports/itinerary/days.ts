import { mergePlaces } from "./entry";
import { type Listing, readListing } from "./listing";
import type { PrintedSheet } from "./sheets";
import { townNamed } from "../language/findTown";
import { hasPlaceWord } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { findRoute, groundPlace } from "../language/routes";
import { segmentsOf, tidy } from "../language/text";
import {
  doubted,
  isSameTown,
  toTown,
  type Town,
  UNKNOWN_TOWN,
  unlistedTown,
  WELL_KNOWN,
} from "../language/towns";
import { HOTEL_WORDS } from "../language/vocabulary";
import type { Row } from "../layout/rows";

/** A sheet whose town, venue and hotel have been read from its head, in the light of the other sheets. */
export type PlacedSheet = PrintedSheet & {
  listing: Listing;
  /** Whether it is one of a list of dates, as on a poster. */
  isListed: boolean;
  /** Whether it only heads other sheets, as "Berlin, 12–14 Oct" does. */
  isHeading: boolean;
};

const SHORTEST_LIST = 3;

const isMost = <Value>(values: Value[], holds: (value: Value) => unknown) =>
  values.filter(holds).length >= Math.max(2, values.length * 0.6);

/** Names that come with most of the towns: the artist's, or the support's. */
function recurringNames(sheets: PrintedSheet[]): Set<string> {
  const listings = sheets.map(({ head }) => readListing(head.join("\n"))).filter(({ found }) => found);
  const towns = new Map<string, Set<unknown>>();
  for (const { names, found } of listings)
    for (const name of names) towns.set(name, (towns.get(name) ?? new Set()).add(found?.town.name));
  return new Set(
    [...towns].flatMap(([name, { size }]) =>
      size >= Math.max(SHORTEST_LIST, listings.length / 3) ? name : [],
    ),
  );
}

/** Where a day ends that is headed "Seoul to Los Angeles", or "Florence – Venice" over a schedule. */
function goalOf(heading: string, hasSchedule: boolean): Town | null {
  if (/ to |→/i.test(heading)) return groundPlace(findRoute(heading)?.to ?? "")?.town ?? null;
  const parts = hasSchedule ? segmentsOf(heading.replaceAll("/", "\t")).map(tidy) : [];
  const stops = parts.map((part) => citiesNamed(part)[0]);
  const [first, last] = [stops[0], stops.at(-1)];
  if (!first || !last || first === last || stops.includes(undefined)) return null;
  // "Paris – Olympia" is a town and its venue.
  const isRoute =
    first.countryCode === last.countryCode ||
    (last.population >= 2 * WELL_KNOWN && first.timezone.split("/")[0] === last.timezone.split("/")[0]);
  return isRoute ? townNamed(parts.at(-1) ?? "") : null;
}

function readHead(sheet: PrintedSheet, recurring: Set<string>): PlacedSheet {
  // Over a schedule, "Lido" and then "Hotel Amano" are two places. In a list, a hotel may be the venue.
  const hotelAt =
    sheet.items.length > 0 ? sheet.head.findIndex((line, index) => index > 0 && HOTEL_WORDS.test(line)) : -1;
  const [head, hotel] =
    hotelAt < 0 ? [sheet.head, []] : [sheet.head.slice(0, hotelAt), sheet.head.slice(hotelAt)];
  const listing = readListing(head.join("\n"), { recurring });
  const goal = goalOf(head[0] ?? "", sheet.items.length > 0 || sheet.isProgramme);
  const isVenue = !goal && (listing.isPlainPlace || listing.found || sheet.items.length === 0);
  const isHotel = sheet.items.length > 0 && HOTEL_WORDS.test(listing.place?.name ?? "");
  const isGuess = sheet.items.length > 0 && !listing.isPlainPlace;
  const place =
    isVenue && listing.place
      ? { ...listing.place, doubt: isGuess ? "from_a_name" : listing.place.doubt }
      : null;
  const own = {
    venue: mergePlaces(sheet.venue, isHotel ? null : place),
    hotel: mergePlaces(sheet.hotel, isHotel ? place : readListing(hotel.join("\n")).place),
  };
  const found = listing.found?.isFaint ? null : (listing.found?.town ?? null);
  const isGoal = listing.found?.stands === "inSentence" && / to /i.test(head.join());
  const towns = [
    sheet.town,
    goal || isGoal ? doubted(goal ?? found, "travel_day") : found,
    own.venue?.town,
    own.hotel?.town,
  ];
  const town = towns.find((other) => other && other.doubt !== "from_a_name") ?? towns.find(Boolean) ?? null;
  return { ...sheet, ...own, town, listing, isListed: false, isHeading: false };
}

/** In a list that writes "Leeds Brudenell" and "York Barbican", the Frome of "Frome Cheese & Grain, UK" is a town too. */
function followList(day: PlacedSheet, leadsName: boolean, isTownFirst: boolean): void {
  const { town, venue, listing } = day;
  const named = (name: string | null) => (name ? { name, address: null, town: null } : null);
  const { found, names } = listing;
  if (leadsName && found?.town.doubt === "from_a_name" && found.stands === "beforeName") {
    day.town = toTown(found.town.namesakes, found.town.name ?? "", found.isFaint ? "small_town" : null);
    if (found.isFaint && venue?.name)
      day.venue = { ...venue, name: venue.name.slice(found.end - found.start).trim() };
  } else if (leadsName && town?.doubt === "unknown_city" && !venue) {
    const [first = "", ...rest] = town.name?.split(" ") ?? [];
    const place = named(rest.join(" "));
    Object.assign(day, {
      town: unlistedTown(first, town.namesakes),
      venue: place && { ...place, doubt: "several_names" },
    });
  } else if (!leadsName && names.length === 2 && (!town || town.doubt === "from_a_name") && !listing.region) {
    const [townName = "", venueName = ""] = isTownFirst ? names : [...names].reverse();
    if (!hasPlaceWord(townName))
      Object.assign(day, { town: doubted(townNamed(townName), "unknown_city"), venue: named(venueName) });
  }
}

/** "Exeter – Phoenix" names two towns. The venue is the one that stands where the list has its venues. */
function swapTownAndVenue(day: PlacedSheet): void {
  const { found, names } = day.listing;
  const [name = "", another] = names;
  const isTown = (citiesNamed(name)[0]?.population ?? 0) >= WELL_KNOWN / 2;
  if (found?.stands !== "apart" || another || day.venue?.address || !isTown) return;
  Object.assign(day, { town: townNamed(name), venue: { name: found.town.name, address: null, town: null } });
}

function readList(days: PlacedSheet[]): void {
  const list = days.filter((day) => day.days.length > 0 && day.items.length === 0 && (day.town ?? day.venue));
  const placed = list.filter(({ town, listing }) => town ?? listing.found?.stands === "beforeName");
  const unplaced = days.filter(
    (day) => day.days.length > 0 && day.listing.activity && !list.includes(day) && day.items.length === 0,
  );
  if (list.filter(({ town }) => town).length < Math.max(2, (list.length + unplaced.length) / 2)) return;
  const leadsName = isMost(placed, ({ listing }) => listing.found?.stands === "beforeName");
  const isTownFirst = isMost(placed, ({ listing }) => listing.isTownFirst);
  const isTownLast = isMost(placed, ({ listing }) => listing.place && !listing.isTownFirst);
  list.forEach((day, index) => {
    const before = list[index - 1];
    if (day.listing.isTownFirst ? isTownLast : isTownFirst) swapTownAndVenue(day);
    followList(day, leadsName, isTownFirst);
    // What comes before the first town, such as the date and title of a post, is not part of the list.
    day.isListed = Boolean(day.town ?? before?.isListed);
    if (day.isListed && !day.town && day.venue?.name !== before?.venue?.name)
      day.town = { ...UNKNOWN_TOWN, timezone: day.listing.region?.timezone ?? null };
  });
}

function inherit(day: PlacedSheet, heading: PlacedSheet, town: Town | null): void {
  if (day.town && day.town.doubt !== "from_a_name" && heading.town && !isSameTown(day.town, heading.town))
    return;
  if (!day.town || day.town.doubt === "from_a_name") day.town = town ?? day.town;
  Object.assign(day, {
    venue: mergePlaces(day.venue, day.venue?.name ? null : heading.venue),
    hotel: day.hotel ?? heading.hotel,
  });
  day.rows.unshift(...heading.rows);
}

/** "Berlin, 12–14 Oct" holds for those days, and "Venue: Lido" above a date holds for that date. */
function applyHeadings(days: PlacedSheet[]): void {
  days.forEach((heading, index) => {
    const [first, next] = [heading.days[0]?.date, days[index + 1]];
    const { runsUntil } = heading;
    if (first && runsUntil) {
      const isWithin = ({ days: [day] }: PlacedSheet) => day && day.date >= first && day.date <= runsUntil;
      const within = days.slice(index + 1).filter(isWithin);
      heading.isHeading = heading.days.length === 1 || days.slice(index + 1, index + 3).some(isWithin);
      for (const day of within) if (heading.town || !day.town) inherit(day, heading, heading.town);
    } else if (!first && next) {
      const isLabelled = heading.rows.some(({ fields }) => fields[0]?.role);
      if (isLabelled || !next.town || next.town.doubt === "from_a_name" || next.items.length > 0)
        inherit(next, heading, heading.town);
    }
  });
}

/** "Date: 5 March 8pm, 6 March 6pm" with one "Venue: …" names the venue and the town of both. */
function shareVenues(days: PlacedSheet[]): void {
  const isDateLine = (row?: Row) => row !== undefined && !row.inTable && row.fields[0]?.role === "date";
  const pairs = days.flatMap((day, index) => {
    const later = days[index + 1];
    return later && isDateLine(day.rows.at(-1)) && isDateLine(later.rows[0]) ? { day, later } : [];
  });
  for (const { day, later } of [...pairs, ...[...pairs].reverse()]) {
    if (day.town && later.town && !isSameTown(day.town, later.town)) continue;
    for (const [to, from] of [
      [day, later],
      [later, day],
    ] as const)
      Object.assign(to, { town: to.town ?? from.town, venue: to.venue ?? from.venue });
  }
}

export function readDays(sheets: PrintedSheet[]): PlacedSheet[] {
  const recurring = recurringNames(sheets);
  const days = sheets.map((sheet) => readHead(sheet, recurring));
  applyHeadings(days);
  shareVenues(days);
  readList(days.filter(({ isHeading }) => !isHeading));
  return days;
}
