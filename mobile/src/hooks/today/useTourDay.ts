import { type Day, dayOf, type Scope } from "@lobbycall/domain/day/day";
import { type Itinerary, itineraryOfParty } from "@lobbycall/domain/day/itinerary";
import { todayOf } from "@lobbycall/domain/day/today";
import { dateInput } from "@lobbycall/domain/schemas/fields";
import type { Party } from "@lobbycall/domain/schemas/party";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";

import type { TabProps } from "../../types/navigation";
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
  setScope: (scopeOrPartyId: string) => void;
  showDate: (date: string) => void;
};

/** The day that Today shows. A chosen date lives in the route, and without one the screen follows today. */
export function useTourDay(itinerary: Itinerary): TourDay {
  const navigation = useNavigation<TabProps<"Today">["navigation"]>();
  const chosen = dateInput.safeParse(useRoute<TabProps<"Today">["route"]>().params?.date).data;
  const [whose, setScope] = usePreference("scope");
  const party = itinerary.parties.find(({ id }) => id === whose);
  const scope = party || whose === "mine" ? "mine" : "everyone";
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
    if (lastToday.current !== today && chosen && chosen <= today) navigation.setParams({ date: undefined });
    lastToday.current = today;
  }, [today, chosen, navigation]);

  const tourId = itinerary.tour.id;
  const { setPreference } = useActions();
  useEffect(() => void setPreference("lastOpenedTourId", tourId), [tourId, setPreference]);

  const showDate = (next: string) => navigation.setParams({ date: next === today ? undefined : next });
  return { itinerary, now, today, day, party, followed, scope, setScope, showDate };
}
