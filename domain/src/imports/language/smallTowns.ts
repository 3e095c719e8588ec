import { toTown, type Town } from "./towns";
import { type City, readCity } from "../../places/cities";
import { SMALL_TOWNS } from "../../places/generated/smallTowns";
import { SMALL_TOWNS_INDEX } from "../../places/generated/smallTownsIndex";
import { indexedTable } from "../../places/table";
import type { DoubtReason } from "../../schemas/doubt";

// Nearly any word is a small town somewhere. So these are asked for only where a state or a country stands beside
// the name, or where a line has room for nothing but a town.

/** Smaller places share their names with hamlets that no table has. */
export const LARGEST_VILLAGE = 2000;

const found = new WeakSet<City>();
const table = indexedTable({ rows: SMALL_TOWNS, index: SMALL_TOWNS_INDEX }, (cells) => {
  const city = readCity(cells);
  found.add(city);
  return city;
});

/** The towns of this name that are too small for the app's table of cities, largest first. "Lake" is not Lake City. */
export const smallTownsNamed = (name: string): City[] =>
  table.find(["name"], name).filter((town) => /city$/i.test(name) || !town.name.endsWith(" City"));

export const isSmallTown = (city: City): boolean => found.has(city);

/** The Hebden Bridge of "Arrive in Hebden Bridge". The rest of the tour decides whether it is meant. */
export function smallTown(name: string, doubt: DoubtReason): Town | null {
  const namesakes = smallTownsNamed(name);
  return namesakes.length > 0 ? toTown(namesakes, name, doubt) : null;
}
