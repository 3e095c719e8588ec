export const largeTables = { cities: { rows: "", index: "" }, airports: { rows: "", index: "" } };

/** A browser draws nothing while it takes in a script, so these come one by one. */
export async function loadTables(): Promise<void> {
  const { cities, airports } = largeTables;
  cities.rows = (await import("./generated/cities")).CITIES;
  cities.index = (await import("./generated/citiesIndex")).CITIES_INDEX;
  airports.rows = (await import("./generated/airports")).AIRPORTS;
  airports.index = (await import("./generated/airportsIndex")).AIRPORTS_INDEX;
}
