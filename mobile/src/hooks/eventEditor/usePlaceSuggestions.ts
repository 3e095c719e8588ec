import { leaveName, pickPlace } from "@lobbycall/domain/editor/placeActions";
import { legsAround } from "@lobbycall/domain/editor/plan";
import { type KnownPlace, placesUsed, suggestPlaces } from "@lobbycall/domain/editor/usedBefore";
import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { Airport } from "@lobbycall/domain/places/airports";
import { isJourney } from "@lobbycall/domain/schemas/event";
import { useMemo, useState } from "react";

import type { EventFormState } from "./useEventForm";
import { usePlaceSearch } from "../form/usePlaceSearch";

const MOST_SUGGESTIONS = 6;
/** TBA, TBC and TBD are airports too, but nobody who types them means those. */
const BARE_CODE = /^(?!tb[acd])[a-z]{3}$/i;
const OTHER_END = { start: "destination", destination: "start" } as const;

export type PlaceSuggestions = {
  /** The end whose name is being typed, and so has its matches listed. */
  typingAt: End | null;
  setTypingAt: (end: End | null) => void;
  at: (end: End) => KnownPlace[];
  fill: (end: End, place: KnownPlace) => void;
  /** For someone who taps no match: a flight's bare `ICN` is taken as that airport, and a city gives its zone. */
  finish: (end: End) => void;
  /** The same when the focus leaves, but "los" may then be on its way to a tap on Los Angeles, and not the code of Lagos. */
  leave: (end: End) => void;
  /** Why a typed code fills nothing by itself. */
  doubtAt: (end: End) => { code: string; why: "unknownAirport" | "airfield" } | null;
  /** One with no scheduled flights fills a place and sets a zone only when it is tapped. */
  isAirfield: (place: KnownPlace) => boolean;
};

function once<T>(compute: () => T): () => T {
  let known: T | undefined;
  return () => (known ??= compute());
}

export function usePlaceSuggestions(form: EventFormState): PlaceSuggestions {
  const { tour, values, opened, locale } = form;
  const { type, date, legId } = values;
  const isFlight = type === "journey_flight";
  const [typingAt, setTypingAt] = useState<End | null>(null);
  const { search } = usePlaceSearch(isFlight || (isJourney(type) && typingAt !== null));
  // It takes a pass over the whole tour, which an edit of the time never needs.
  const findUsed = useMemo(() => once(() => placesUsed(date, tour)), [date, tour]);
  const legAirports = useMemo(() => {
    const { previous, leg, next } = legsAround(legId, tour.legs);
    return [previous, leg, next].map(
      (one) => (one && isFlight && search?.airportsOfCity(one).slice(0, 1)) || [],
    );
  }, [isFlight, legId, tour.legs, search]);

  const nameAt = (end: End) => values[END_FIELDS[end].name] ?? "";
  const asPlaces = (airports: Airport[]) =>
    search ? airports.map((airport) => ({ ...search.airportPlace(airport, locale), pin: null })) : [];

  function at(end: End): KnownPlace[] {
    const typed = nameAt(end);
    const used = findUsed();
    const known = suggestPlaces(
      isFlight ? used.filter(({ item }) => typed || airportCodeIn(item.name)) : used,
      typed,
      MOST_SUGGESTIONS,
    );
    const nearby = (end === "start" ? legAirports.slice(0, 2) : legAirports.slice(1)).flat();
    const airports = asPlaces(
      typed && isJourney(type) ? (search?.searchAirports(typed, isFlight ? 4 : 2) ?? []) : nearby,
    );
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
        (place) =>
          !all.some(({ name }) => name === place.name) && (typed || isJourney(type) || isHere(place)),
      )
      .sort((a, b) => Number(isHere(b)) - Number(isHere(a)));
    return (isFlight ? [...all, ...others] : [...others, ...all])
      .filter(({ name }) => name !== nameAt(OTHER_END[end]))
      .slice(0, MOST_SUGGESTIONS);
  }

  const isAirfield = ({ name }: KnownPlace) =>
    search?.findAirport(airportCodeIn(name) ?? "")?.isScheduled === false;

  function fill(end: End, place: KnownPlace) {
    const { timezone } = (isFlight && search?.findAirport(airportCodeIn(place.name) ?? "")) || place;
    form.act(pickPlace(end, { ...place, timezone }));
    setTypingAt(null);
  }

  function typedCode(end: End): string | null {
    const name = nameAt(end);
    return isFlight && name !== opened[END_FIELDS[end].name] && BARE_CODE.test(name.trim())
      ? name.trim().toUpperCase()
      : null;
  }

  function finish(end: End, code = typedCode(end)) {
    const place = code && at(end).find(({ name }) => airportCodeIn(name) === code);
    if (place && !isAirfield(place)) fill(end, place);
    else if (search && values.places[end].awaitsLookup) {
      const zone = isJourney(type)
        ? search.zoneOfPlace(nameAt(end), tour.legs, { onTourOnly: !isFlight })
        : null;
      form.act(leaveName(end, zone));
    }
  }

  return {
    typingAt,
    setTypingAt,
    at,
    fill,
    finish,
    leave(end) {
      const code = typedCode(end);
      const isOnRoute = legAirports.flat().some((airport) => airport.code === code);
      finish(end, nameAt(end).trim() === code || isOnRoute || at(end).length === 1 ? code : null);
    },
    doubtAt(end) {
      const code = typedCode(end);
      if (!code || !search) return null;
      const airport = search.findAirport(code);
      return airport?.isScheduled ? null : { code, why: airport ? "airfield" : "unknownAirport" };
    },
    isAirfield,
  };
}
