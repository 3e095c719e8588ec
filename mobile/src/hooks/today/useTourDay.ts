import { type Day, dayOf, type Scope } from "@lobbycall/domain/day/day";
import { type Itinerary, itineraryOfParty } from "@lobbycall/domain/day/itinerary";
import { todayOf } from "@lobbycall/domain/day/today";
import type { Party } from "@lobbycall/domain/schemas/party";
import { useCallback, useEffect, useMemo, useRef } from "react";

import { useChosenDate } from "./useChosenDate";
import { useActions } from "../app/useActions";
import { useNow } from "../app/useNow";
import { usePreference } from "../app/usePreference";

export type TourDay = {
  itinerary: Itinerary;
  now: number;
  today: string;
  day: Day;
  /** The party whose day is shown. `followed` is then its itinerary in place of mine, and `scope` is "mine". */
  party: Party | undefined;
  followed: Itinerary;
  scope: Scope;
  /** The party's id, or else the scope. */
  whose: string;
  setScope: (scopeOrPartyId: string) => void;
  showDate: (date: string) => void;
};

/** The day that Today shows. Until a date is chosen, the screen follows today. */
export function useTourDay(itinerary: Itinerary): TourDay {
  const [chosen, choose] = useChosenDate();
  const [preferred, setScope] = usePreference("scope");
  const party = itinerary.parties.find(({ id }) => id === preferred);
  const scope = party || preferred === "mine" ? "mine" : "everyone";
  const followed = useMemo(
    () => (party ? itineraryOfParty(itinerary, party) : itinerary),
    [itinerary, party],
  );
  const now = useNow();
  const today = useMemo(() => todayOf(itinerary, now), [itinerary, now]);
  const date = chosen ?? today;
  const day = useMemo(() => dayOf(followed, date, scope), [followed, date, scope]);

  // Whoever looked at tomorrow before going to sleep must not be left on that date for the rest of the tour.
  const lastToday = useRef(today);
  useEffect(() => {
    if (lastToday.current !== today && chosen && chosen <= today) choose();
    lastToday.current = today;
  }, [today, chosen, choose]);

  const tourId = itinerary.tour.id;
  const { setPreference } = useActions();
  useEffect(() => void setPreference("lastOpenedTourId", tourId), [tourId, setPreference]);

  const showDate = useCallback((next: string) => choose(next === today ? undefined : next), [choose, today]);
  return {
    itinerary,
    now,
    today,
    day,
    party,
    followed,
    scope,
    whose: party?.id ?? scope,
    setScope,
    showDate,
  };
}
