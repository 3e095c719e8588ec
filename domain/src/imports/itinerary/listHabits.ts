import type { PlacedSheet } from "./days";
import { townAtEdge, townNamed } from "../language/findTown";
import { hasPlaceWord } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { isBritishCounty, liesIn, regionsNamed } from "../language/regions";
import { hasDate, opensWithDate } from "../language/sentences";
import { isSmallTown, smallTownsNamed } from "../language/smallTowns";
import { segmentsOf, tidy } from "../language/text";
import { doubted, toTown, type Town, UNKNOWN_TOWN, unlistedTown, WELL_KNOWN } from "../language/towns";
import { FESTIVAL_WORDS } from "../language/vocabulary";

// The lines of a list are all written alike, so those that are understood tell how to read the others.

const named = (name: string | null) => (name ? { name, address: null, town: null } : null);

const isMost = <Value>(values: Value[], holds: (value: Value) => unknown) =>
  values.filter(holds).length >= Math.max(2, values.length * 0.6);

/** In a list that writes "Leeds Brudenell" and "York Barbican", the Frome of "Frome Cheese & Grain, UK" is a town too. */
function followList(day: PlacedSheet, leadsName: boolean, isTownFirst: boolean): void {
  const { town, venue, listing } = day;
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
  } else if (!leadsName && names.length === 2 && (!town || town.doubt === "from_a_name")) {
    // The Mary of "Mary Ann Reserve, Mannum" is no town after all.
    const whole = names.map((name) =>
      day.head.join().includes(`${listing.townWords} ${name}`) ? `${listing.townWords} ${name}`.trim() : name,
    );
    const [townName = "", venueName = ""] = isTownFirst ? whole : whole.reverse();
    const own = listing.region ? unlistedTown(townName, [listing.region]) : townNamed(townName);
    const isVenue = listing.isPlainPlace && listing.place?.name === townName;
    if (!isVenue && !hasPlaceWord(townName))
      Object.assign(day, {
        town: own.doubt === "small_town" ? own : doubted(own, "unknown_city"),
        venue: named(venueName),
      });
  }
}

/** Where a list has its towns at one edge of the venue's name, a town of any size is known by standing there. */
function takeTownAt(edge: "start" | "end", day: PlacedSheet): boolean {
  const { found, names, place } = day.listing;
  const isUnderstood =
    found?.town.doubt !== "from_a_name" ||
    (edge === "start" && found.stands === "beforeName" && !found.isFaint);
  const own =
    found && isUnderstood ? null : townAtEdge((edge === "start" ? names[0] : place?.name) ?? "", edge);
  if (!own) return false;
  const isLarge = (own.town.namesakes[0]?.population ?? 0) >= WELL_KNOWN;
  day.town = toTown(own.town.namesakes, own.town.name ?? "", isLarge ? null : "small_town");
  day.venue = named(own.rest || (names[1] ?? null));
  return true;
}

/** "Hitchin Folk Club" and "Nether Wallop Village Hall" need no town beside them. */
function townOfVenue({ venue, listing: { region } }: PlacedSheet): Town | null {
  const [name, regions] = [venue?.name ?? "", region ? [region] : []];
  const own = townAtEdge(name, "start");
  if (own && (hasPlaceWord(own.rest) || FESTIVAL_WORDS.test(own.rest))) {
    const within = own.town.namesakes.filter((city) => liesIn(city, regions));
    return within.length > 0 ? toTown(within, name, "unknown_city") : own.town;
  }
  const village = /^(.+) (?:village|parish) hall$/i.exec(name)?.[1];
  return village && !/^the$/i.test(village) ? unlistedTown(village, regions) : null;
}

/** In a list with no British town, "The Boathouse, Norfolk" is a venue and a city, not a village and its county. */
function takeCountyForCity(day: PlacedSheet): void {
  const parts = segmentsOf(day.head.join("\t").replace(/[,@]/g, "\t")).map(tidy);
  const county = parts.find(isBritishCounty) ?? "";
  const cities = parts.length === 2 && !day.town?.namesakes[0]?.centre ? citiesNamed(county) : [];
  if (cities.length === 0) return;
  day.town = toTown(cities, county, "small_town");
  day.venue = named(parts.find((part) => part !== county) ?? null);
}

/** "Exeter – Phoenix" names two towns. The venue is the one that stands where the list has its venues. */
function swapTownAndVenue(day: PlacedSheet): void {
  const { found, names, townWords } = day.listing;
  const [name = "", another] = names;
  if (found?.stands !== "apart" || !name || another || day.venue?.address) return;
  const [written = "", region = ""] = townWords.split(/[,(]/).map(tidy);
  const venue = named(written);
  // "Lewes – Hope, UK": the country after the venue is the town's.
  const inRegion = [...citiesNamed(name), ...smallTownsNamed(name)].filter((city) =>
    liesIn(city, regionsNamed(region)),
  );
  if (inRegion.length > 0 && (found.town.doubt ?? found.town.namesakes.every(isSmallTown)))
    Object.assign(day, { town: toTown(inRegion, name), venue });
  else if ((citiesNamed(name)[0]?.population ?? 0) >= WELL_KNOWN / 2)
    Object.assign(day, { town: townNamed(name), venue });
  // In "Gosau – Alte Säge, Austria" only the country beside it made a town of the venue.
  else if (
    found.town.namesakes.every(({ centre, state }) => !centre && !state) &&
    !hasPlaceWord(name) &&
    !FESTIVAL_WORDS.test(name)
  )
    Object.assign(day, { town: unlistedTown(name, found.town.namesakes), venue });
}

/** "August 29th – Field Day" and "September 2nd – Lido, Cork" open with the same pattern of words and numbers. */
function isWrittenLike(day: PlacedSheet, other: PlacedSheet | undefined): boolean {
  const [own, next] = [day, other].map(
    (sheet) => /^\D*\d.*? [-–—|] /.exec(sheet?.rows.at(-1)?.source ?? "")?.[0],
  );
  const shapeOf = (opening = "") => opening.replace(/\p{L}+/gu, "a").replace(/\d+/g, "9");
  return own !== undefined && shapeOf(own) === shapeOf(next);
}

/** Where lines open with their date, the words before one may be a title printed beside the list: "ECHOES  7/19  Reno". */
function doubtNameBeforeDate(day: PlacedSheet): void {
  const { venue, rows } = day;
  const leads = rows.some(({ source }) => venue?.name && source.startsWith(venue.name) && hasDate(source));
  if (venue && leads) day.venue = { ...venue, doubt: venue.doubt ?? "unclear_layout" };
}

export function readList(all: PlacedSheet[]): void {
  const days = all.filter(({ isHeading }) => !isHeading);
  const list = days.filter((day) => day.days.length > 0 && day.items.length === 0 && (day.town ?? day.venue));
  const placed = list.filter(({ town, listing }) => town ?? listing.found?.stands === "beforeName");
  const unplaced = days.filter(
    (day) => day.days.length > 0 && day.listing.activity && !list.includes(day) && day.items.length === 0,
  );
  const endsName = isMost(
    list,
    ({ listing: { found, place } }) => found?.stands === "inName" && townAtEdge(place?.name ?? "", "end"),
  );
  const withTown = list.filter((day) => day.town ?? (endsName || (day.listing.region && townOfVenue(day))));
  if (withTown.length < Math.max(2, (list.length + unplaced.length) / 2)) return;
  const known = list.flatMap(({ town }) => town?.namesakes.slice(0, 1).filter(({ centre }) => centre) ?? []);
  if (known.length > 0 && known.every(({ countryCode }) => countryCode !== "GB"))
    list.forEach(takeCountyForCity);
  const leadsName = isMost(placed, ({ listing }) => listing.found?.stands === "beforeName");
  const isTownFirst = isMost(placed, ({ listing }) => listing.isTownFirst);
  const isTownLast = isMost(placed, ({ listing }) => listing.place && !listing.isTownFirst);
  const edge = endsName ? "end" : leadsName && "start";
  const hasVenues = isMost(
    placed,
    ({ venue, listing }) => venue ?? (listing.oddName && !listing.hasOtherWords),
  );
  const isDateFirst = isMost(list, ({ rows }) => rows.some(({ source }) => opensWithDate(source)));
  list.forEach((day, index) => {
    const before = list[index - 1];
    if (day.listing.isTownFirst ? isTownLast : isTownFirst) swapTownAndVenue(day);
    if (!edge || !takeTownAt(edge, day)) followList(day, leadsName, isTownFirst);
    day.town ??= townOfVenue(day);
    // Where the others have their venue, "l'usine" and "1720" are venues too.
    const odd = hasVenues && day.listing.found?.stands === "apart" ? named(day.listing.oddName) : null;
    day.venue ??= odd && { ...odd, doubt: "from_a_name" };
    if (isDateFirst) doubtNameBeforeDate(day);
    // What comes before the first town and is written otherwise, such as the date and title of a post, is no part of the list.
    day.isListed = Boolean(day.town ?? (before?.isListed || isWrittenLike(day, list[index + 1])));
    if (day.isListed && !day.town && day.venue?.name !== before?.venue?.name)
      day.town = { ...UNKNOWN_TOWN, timezone: day.listing.region?.timezone ?? null };
  });
}
