import { completeValues } from "@lobbycall/domain/editor/eventForm";
import type { EventFormValues } from "@lobbycall/domain/editor/formValues";
import { leaveName, pickPlace } from "@lobbycall/domain/editor/placeActions";
import { legsAround } from "@lobbycall/domain/editor/plan";
import { type KnownPlace, placesUsed } from "@lobbycall/domain/editor/usedBefore";
import { type End, END_FIELDS, ENDS } from "@lobbycall/domain/handoff/place";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { Keyed } from "@lobbycall/domain/places/searchKey";
import { isJourney } from "@lobbycall/domain/schemas/event";
import { startTransition, useMemo, useState } from "react";

import type { EventFormState } from "./useEventForm";
import { nameAt, placeMatches, type PlaceSources } from "../../utils/placeMatches";
import { usePlaceSearch } from "../form/usePlaceSearch";
import { usePrepared } from "../ui/usePrepared";

/** The tour's places that are searched at the first key. The rest join them once they have their keys. */
const NEAREST_PLACES = 200;
/** TBA, TBC and TBD are airports too, but nobody who types them means those. */
const BARE_CODE = /^(?!tb[acd])[a-z]{3}$/i;

export type PlaceSuggestions = {
  search: PlaceSources["search"];
  /** The end whose name is being typed, and so has its matches listed. */
  typingAt: End | null;
  setTypingAt: (end: End | null) => void;
  at: (end: End) => KnownPlace[];
  fill: (end: End, place: KnownPlace) => void;
  /** For someone who taps no match: a flight's bare `ICN` is taken as that airport, and a city gives its zone. */
  finish: (end: End) => void;
  /** `finish` at both ends, before a save. Save hands in its own `search`, which the form may not have yet. */
  finishBoth: (search: PlaceSources["search"]) => void;
  /** `finish` when the focus leaves, but "los" may then be on its way to a tap on Los Angeles, and not the code of Lagos. */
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

const makeKeys = ({ keys }: Keyed<unknown>) => keys;

function suggestionsFor(
  form: EventFormState,
  sources: PlaceSources,
  onFilled: () => void,
): Omit<PlaceSuggestions, "typingAt" | "setTypingAt"> {
  const { search, legAirports } = sources;
  const latestValues = () => completeValues(form.getValues(), form);
  const isFlight = () => form.getValues("type") === "journey_flight";
  const isAirfield = ({ name }: KnownPlace) =>
    search?.findAirport(airportCodeIn(name) ?? "")?.isScheduled === false;

  function fill(end: End, place: KnownPlace) {
    const { timezone } = (isFlight() && search?.findAirport(airportCodeIn(place.name) ?? "")) || place;
    form.act(pickPlace(end, { ...place, timezone }));
    onFilled();
  }

  function typedCode(end: End, values: EventFormValues): string | null {
    const name = nameAt(end, values);
    const isTyped = values.type === "journey_flight" && name !== form.opened[END_FIELDS[end].name];
    return isTyped && BARE_CODE.test(name.trim()) ? name.trim().toUpperCase() : null;
  }

  function finish(end: End, values = latestValues(), code = typedCode(end, values)) {
    const place = code && placeMatches(end, values, sources).find(({ name }) => airportCodeIn(name) === code);
    if (place && !isAirfield(place)) fill(end, place);
    else if (search && values.places[end].awaitsLookup) {
      const zone = isJourney(values.type)
        ? search.zoneOfPlace(nameAt(end, values), form.tour.legs, { onTourOnly: !isFlight() })
        : null;
      form.act(leaveName(end, zone));
    }
  }

  return {
    search,
    at: (end) => placeMatches(end, form.values, sources),
    fill,
    finish,
    finishBoth(loaded) {
      for (const end of ENDS) suggestionsFor(form, { ...sources, search: loaded }, onFilled).finish(end);
    },
    leave(end) {
      const values = latestValues();
      const code = typedCode(end, values);
      const isMeant =
        code !== null &&
        (nameAt(end, values).trim() === code ||
          legAirports.flat().some((airport) => airport.code === code) ||
          placeMatches(end, values, sources).length === 1);
      finish(end, values, isMeant ? code : null);
    },
    doubtAt(end) {
      const code = typedCode(end, form.values);
      if (!code || !search) return null;
      const airport = search.findAirport(code);
      return airport?.isScheduled ? null : { code, why: airport ? "airfield" : "unknownAirport" };
    },
    isAirfield,
  };
}

export function usePlaceSuggestions(form: EventFormState): PlaceSuggestions {
  const { tour, locale } = form;
  const { type, date, legId } = form.values;
  const isFlight = type === "journey_flight";
  const [typingAt, setTypingAt] = useState<End | null>(null);
  const { search } = usePlaceSearch(isFlight || (isJourney(type) && typingAt !== null));
  // It takes a pass over the whole tour, which an edit of the time never needs.
  const findAllUsed = useMemo(() => once(() => placesUsed(date, tour)), [date, tour]);
  const haveKeys = usePrepared(typingAt && findAllUsed(), makeKeys);
  const legAirports = useMemo(() => {
    const { previous, leg, next } = legsAround(legId, tour.legs);
    return [previous, leg, next].map(
      (one) => (one && isFlight && search?.airportsOfCity(one).slice(0, 1)) || [],
    );
  }, [isFlight, legId, tour.legs, search]);

  return useMemo(() => {
    const findUsed = () => (haveKeys ? findAllUsed() : findAllUsed().slice(0, NEAREST_PLACES));
    return {
      ...suggestionsFor(form, { findUsed, legAirports, search, locale }, () => setTypingAt(null)),
      typingAt,
      setTypingAt: (end) => startTransition(() => setTypingAt(end)),
    };
  }, [form, findAllUsed, haveKeys, legAirports, search, locale, typingAt]);
}
