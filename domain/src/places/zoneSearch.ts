import { type City, findCities, searchCities } from "./cities";
import { findCountry } from "./countries";
import { itemsStartingWith, type Keyed, keysFromEachWord, searchKey } from "./searchKey";
import { zonePlaceName } from "./zonePlaceName";
import { countriesOfZone, zoneNames, zonesCalled, zonesOfCountry } from "../time/zones";

/** `city` is the one that was searched for or, failing that, the one that the zone is named after. */
type ZoneMatch = { timezone: string; city: City | null };

let byName: Keyed<string>[] | undefined;

function cityOfZone(timezone: string): City | null {
  const [country] = countriesOfZone(timezone);
  return findCities(zonePlaceName(timezone)).find((city) => city.countryCode === country) ?? null;
}

/** By any city or country in either language, by IANA name, or by the abbreviation in force at `instant`. */
export function searchZones(text: string, instant: number, limit: number): ZoneMatch[] {
  if (!searchKey(text)) return [];
  const country = findCountry(text);
  const label = text.trim().toUpperCase().replace("-", "−");
  byName ??= zoneNames().map((zone) => ({ item: zone, keys: keysFromEachWord(zone) }));
  const withCity = (timezone: string) => ({ timezone, city: cityOfZone(timezone) });
  const matches = [
    ...zonesCalled(label, instant)
      .map(withCity)
      .sort((a, b) => (b.city?.population ?? 0) - (a.city?.population ?? 0)),
    ...searchCities(text, limit).map((city) => ({ timezone: city.timezone, city })),
    ...(country ? zonesOfCountry(country.code) : []).map(withCity),
    ...itemsStartingWith(byName, text, limit).map(withCity),
  ];
  return matches
    .filter((match, index) => matches.findIndex(({ timezone }) => timezone === match.timezone) === index)
    .slice(0, limit);
}
