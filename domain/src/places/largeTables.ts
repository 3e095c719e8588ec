import { AIRPORTS } from "./generated/airports";
import { AIRPORTS_INDEX } from "./generated/airportsIndex";
import { CITIES } from "./generated/cities";
import { CITIES_INDEX } from "./generated/citiesIndex";

export const largeTables = {
  cities: { rows: CITIES, index: CITIES_INDEX },
  airports: { rows: AIRPORTS, index: AIRPORTS_INDEX },
};

/** Only a browser has to fetch them. */
export async function loadTables(): Promise<void> {}
