import type { EventFormValues } from "@lobbycall/domain/editor/formValues";
import { type KnownPlace, type placesUsed, suggestPlaces } from "@lobbycall/domain/editor/usedBefore";
import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { Airport } from "@lobbycall/domain/places/airports";
import type * as PlaceSearch from "@lobbycall/domain/places/search";
import { isJourney } from "@lobbycall/domain/schemas/event";
import type { Locale } from "@lobbycall/domain/schemas/user";

const MOST_MATCHES = 6;
const OTHER_END = { start: "destination", destination: "start" } as const;

export type PlaceSources = {
  findUsed: () => ReturnType<typeof placesUsed>;
  /** Those of the previous leg, the event's own and the next. */
  legAirports: Airport[][];
  search: typeof PlaceSearch | null;
  locale: Locale;
};

export const nameAt = (end: End, values: EventFormValues) => values[END_FIELDS[end].name] ?? "";

/** The places that the name at one end may mean or, while it is empty, that are likely there. */
export function placeMatches(end: End, values: EventFormValues, sources: PlaceSources): KnownPlace[] {
  const { findUsed, legAirports, search, locale } = sources;
  const { type } = values;
  const isFlight = type === "journey_flight";
  const typed = nameAt(end, values);
  const used = isFlight && !typed ? findUsed().filter(({ item }) => airportCodeIn(item.name)) : findUsed();
  const known = suggestPlaces(used, typed, MOST_MATCHES);
  const nearby = (end === "start" ? legAirports.slice(0, 2) : legAirports.slice(1)).flat();
  const airports = search
    ? (typed && isJourney(type) ? search.searchAirports(typed, isFlight ? 4 : 2) : nearby).map((airport) => ({
        ...search.airportPlace(airport, locale),
        pin: null,
      }))
    : [];
  // An airport used before has the terminal's address and pin that someone gave it then.
  const all = airports.map((airport) => {
    const before = known.find(({ name }) => name.endsWith(`(${airportCodeIn(airport.name)})`));
    const isPlain = before?.address === airport.address;
    const localAddress = before?.localAddress ?? (isPlain ? airport.localAddress : null);
    return before ? { ...before, localAddress } : airport;
  });
  const isHere = (place: KnownPlace) => place.timezone === values.timezone;
  const others = known
    .filter(
      (place) => !all.some(({ name }) => name === place.name) && (typed || isJourney(type) || isHere(place)),
    )
    .sort((a, b) => Number(isHere(b)) - Number(isHere(a)));
  return (isFlight ? [...all, ...others] : [...others, ...all])
    .filter(({ name }) => name !== nameAt(OTHER_END[end], values))
    .slice(0, MOST_MATCHES);
}
