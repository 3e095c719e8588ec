// Everything that needs the large tables, so that the app can load them on demand. It awaits `loadTables` before any use.
export { airportPlace, airportsOfCity, findAirport, searchAirports } from "./airports";
export { findCities, searchCities } from "./cities";
export { measureFarPin } from "./farPin";
export { loadTables } from "./largeTables";
export { zoneOfPlace } from "./placeZone";
export { searchZones } from "./zoneSearch";
