import { remembering, withoutTba } from "./cells";
import type { SheetRow } from "./rows";
import { inLegOrder, isWithinLeg } from "../editor/plan";
import { townNamed } from "../imports/language/findTown";
import { regionsNamed } from "../imports/language/regions";
import { tidy } from "../imports/language/text";
import { doubted, toTown, type Town } from "../imports/language/towns";
import { NO_SHOW } from "../imports/language/vocabulary";
import { findCities } from "../places/cities";
import { searchKey } from "../places/searchKey";
import type { Leg } from "../schemas/leg";
import { daysBetween } from "../time/dates";

const keyOf = remembering(searchKey);

/** The city on the first line, and its state and country on the next. "London" under State names no region. */
const townWritten = remembering((lines) => {
  const [written = "", ...others] = lines.split("\n");
  const regions = others.filter((region) => regionsNamed(region).length > 0);
  // "Frisco CO" may have its state in the next column too.
  const city = regions.reduceRight(
    (name, region) => (name.endsWith(` ${region}`) ? tidy(name.slice(0, -region.length)) : name),
    written,
  );
  const town = townNamed([city, ...regions].join(", "));
  if (town.timezone) return town;
  const [region] = regions.flatMap(regionsNamed);
  return {
    ...town,
    name: city,
    countryCode: region?.countryCode ?? null,
    timezone: region?.timezone ?? null,
  };
});

export type TourTowns = ReturnType<typeof createTourTowns>;

/** What a tour's legs say of a sheet's towns: which Portland is meant, and where a row without a city is. */
export function createTourTowns(tourLegs: Leg[]) {
  const legs = inLegOrder(tourLegs).map((leg) => {
    const namesakes = findCities(leg.city)
      .filter(({ timezone }) => timezone === leg.timezone)
      .slice(0, 1);
    const town: Town = {
      ...toTown(namesakes, leg.city),
      name: leg.city,
      countryCode: leg.countryCode,
      timezone: leg.timezone,
      doubt: null,
    };
    return { ...leg, town, keys: [leg.city, ...namesakes.map(({ name }) => name)].map(keyOf) };
  });

  /** The tour's own name and zone for a town that it visits. */
  function asOnTour(town: Town, date: string, written = ""): Town | undefined {
    const keys = [written, town.name ?? "", town.namesakes[0]?.name ?? ""].filter(Boolean).map(keyOf);
    const mayBe = (leg: Leg) =>
      isWithinLeg(date, leg) ||
      town.doubt === "unknown_city" ||
      town.namesakes.some(({ timezone }) => timezone === leg.timezone);
    const distance = (leg: Leg) =>
      (isWithinLeg(date, leg) ? 0 : 1 + Math.abs(daysBetween(leg.startDate, date))) -
      Number(leg.city === written) / 2;
    return legs
      .filter((leg) => leg.keys.some((key) => keys.includes(key)) && mayBe(leg))
      .sort((a, b) => distance(a) - distance(b))[0]?.town;
  }

  function townOf({ cells, isCityGuessed, eventId }: SheetRow, date: string): Town | null {
    const exported = eventId && legs.filter((leg) => leg.city === cells.city);
    if (exported && exported[0]) return (exported.find((leg) => isWithinLeg(date, leg)) ?? exported[0]).town;
    const city = withoutTba(cells.city ?? "").replaceAll("\n", ", ");
    const named = city && !NO_SHOW.test(city) ? townWritten(`${city}\n${cells.region ?? ""}`.trim()) : null;
    const written = named && (named.doubt === "travel_day" ? named : (asOnTour(named, date, city) ?? named));
    if (written && !isCityGuessed) return written;
    const [last, ...others] = legs.filter((leg) => isWithinLeg(date, leg)).reverse();
    if (!last) return doubted(written, "from_another_line");
    return others.some((leg) => leg.city !== last.city) ? doubted(last.town, "travel_day") : last.town;
  }

  return { asOnTour, townOf };
}
