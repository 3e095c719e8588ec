import { mergePlaces } from "./entry";
import { textFor } from "./fields";
import { type Listing, readListing } from "./listing";
import type { PrintedSheet } from "./sheets";
import { DEPARTURE_WORDS } from "../language/eventTypes";
import { townNamed } from "../language/findTown";
import { citiesNamed } from "../language/placeNames";
import { findRoute, groundPlace } from "../language/routes";
import { isSmallTown } from "../language/smallTowns";
import { segmentsOf, tidy } from "../language/text";
import { doubted, isSameTown, type Town, WELL_KNOWN } from "../language/towns";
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
  if (/ to |→/i.test(heading)) {
    const goal = groundPlace(findRoute(heading)?.to ?? "")?.town ?? null;
    // "Postcards to Hazel" is a band, whichever village is called Hazel.
    return goal?.doubt === "from_a_name" && goal.namesakes.every(isSmallTown) ? null : goal;
  }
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
  // Over a schedule or above a date, the name in "Spring Fling – Paris" may as well be a title.
  const isGuess = (sheet.items.length > 0 || sheet.days.length === 0) && !listing.isPlainPlace;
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
      // A trip's hotel may lie in a suburb of the town where its days are spent.
      const town =
        heading.town === heading.hotel?.town ? doubted(heading.town, "from_another_line") : heading.town;
      for (const day of within) if (town || !day.town) inherit(day, heading, town);
    } else if (!first && next) {
      const isLabelled = heading.rows.some(({ fields }) => fields[0]?.role);
      // Above a day with a departure, "Garrett High School" may name the travellers' own school, and not a venue.
      if (heading.venue && !isLabelled && next.items.some(({ title }) => DEPARTURE_WORDS.test(title)))
        heading.venue = { ...heading.venue, doubt: "from_another_line" };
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
    ] as const) {
      if (!to.venue) to.rows.push(...from.rows.filter((row) => textFor(row, "venue", "place")));
      Object.assign(to, { town: to.town ?? from.town, venue: to.venue ?? from.venue });
    }
  }
}

export function readDays(sheets: PrintedSheet[]): PlacedSheet[] {
  const recurring = recurringNames(sheets);
  const days = sheets.map((sheet) => readHead(sheet, recurring));
  applyHeadings(days);
  shareVenues(days);
  return days;
}
