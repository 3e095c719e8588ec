import { zodResolver } from "@hookform/resolvers/zod";
import { legProblem } from "@lobbycall/domain/edits/editLeg";
import { type LegFields, legFieldsInput } from "@lobbycall/domain/inputs/leg";
import type { City } from "@lobbycall/domain/places/cities";
import { countriesOfZone, zonesOfCountry } from "@lobbycall/domain/time/zones";
import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { cityName } from "../../utils/cityText";
import { useEditorForm } from "../form/useEditorForm";
import { usePlaceSearch } from "../form/usePlaceSearch";
import { usePlacesForSave } from "../form/usePlacesForSave";

const MOST_CITIES = 3;

const resolver = zodResolver(
  legFieldsInput.refine((leg) => !legProblem(leg), { path: ["endDate"], error: "end_before_start" }),
);

type Region = Pick<LegFields, "countryCode" | "timezone">;

export function useLegForm(initial: LegFields) {
  const form = useEditorForm<LegFields, LegFields>(initial, resolver);
  const { search } = usePlaceSearch();
  const [typed, setTyped] = useState<string | null>(null);
  /** What the person last chose, which stands whenever the text names no city. */
  const [chosen, setChosen] = useState<Region>(initial);

  /** The first city is often typed, and can even be saved, before the data has loaded. */
  const awaitsLookup = useRef(false);

  function followCity(text: string, places = search) {
    awaitsLookup.current = places === null;
    const cities = places?.findCities(text) ?? [];
    const isChosen = (city: City) =>
      city.countryCode === chosen.countryCode && city.timezone === chosen.timezone;
    const { countryCode, timezone } = cities.find(isChosen) ?? cities[0] ?? chosen;
    form.change({ city: text, countryCode, timezone });
  }
  const catchUp = useEffectEvent(() => followCity(form.getValues("city")));
  useEffect(() => {
    if (search && awaitsLookup.current) catchUp();
  }, [search]);
  const { waitForPlaces, maySaveUnchecked, ...lookup } = usePlacesForSave();
  const handleSubmit = (onValid: (fields: LegFields) => unknown) => async () => {
    const places = awaitsLookup.current && (await waitForPlaces());
    if (places && awaitsLookup.current) followCity(form.getValues("city"), places);
    if (!awaitsLookup.current || maySaveUnchecked()) await form.handleSubmit(onValid)();
  };

  function choose({ countryCode, timezone }: Region) {
    awaitsLookup.current = false;
    form.change({ countryCode, timezone });
    setChosen({ countryCode, timezone });
    setTyped(null);
  }

  const { countryCode, timezone } = form.values;
  return {
    form,
    submit: { handleSubmit, ...lookup },
    cities: search && typed ? search.searchCities(typed, MOST_CITIES) : [],
    typeCity(city: string) {
      followCity(city);
      startTransition(() => setTyped(city));
    },
    pickCity(city: City) {
      form.change({ city: cityName(city, form.values.city) });
      choose(city);
      Keyboard.dismiss();
    },
    pickCountry(code: string) {
      const fits = countriesOfZone(timezone).includes(code);
      choose({ countryCode: code, timezone: fits ? timezone : (zonesOfCountry(code)[0] ?? timezone) });
    },
    pickZone: (zone: string) =>
      choose({ countryCode: countryCode || (countriesOfZone(zone)[0] ?? ""), timezone: zone }),
  };
}
