import { findCities } from "./cities";
import { ZONE_AREAS } from "./generated/zoneAreas";
import { lazyTable, listIn } from "./table";
import type { LegFields } from "../inputs/leg";
import { distanceM, type Point } from "../location/bearing";

/** `city` is null where only the time zone is known. */
export type FarPin = { km: number; city: string | null };

/** Narita is 60 km from Tokyo. */
const CITY_REACH_KM = 80;
/** A zone's towns are known to the nearest degree, and a festival may lie far from any. */
const ZONE_REACH_KM = 200;

const zoneAreas = lazyTable(ZONE_AREAS, ([zone, points = ""]) => ({ zone, points }));

function townsIn(timezone: string): Point[] {
  return listIn(zoneAreas().find(({ zone }) => zone === timezone)?.points ?? "").map((point) => {
    const [lat, lng] = point.split(" ");
    return { lat: Number(lat), lng: Number(lng) };
  });
}

/** How far a pin is from the nearest of the cities that it should be in, or else from its zone. Null if it is near. */
export function measureFarPin(pin: Point, legs: LegFields[], timezone: string): FarPin | null {
  const cities = legs.flatMap((leg) =>
    findCities(leg.city).flatMap(({ centre, countryCode }) =>
      centre && countryCode === leg.countryCode ? { centre, city: leg.city } : [],
    ),
  );
  const spots = cities.length > 0 ? cities : townsIn(timezone).map((centre) => ({ centre, city: null }));
  const [nearest] = spots
    .map(({ centre, city }) => ({ km: Math.round(distanceM(pin, centre) / 10_000) * 10, city }))
    .sort((a, b) => a.km - b.km);
  return nearest && nearest.km > (nearest.city === null ? ZONE_REACH_KM : CITY_REACH_KM) ? nearest : null;
}
