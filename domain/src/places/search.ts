// Everything that needs the large tables, so that the app can load them on demand, in one piece.
export { airportPlace, airportsOfCity, findAirport, searchAirports } from "./airports";
export { findCities, searchCities } from "./cities";
export { measureFarPin } from "./farPin";
export { zoneOfPlace } from "./placeZone";
export { searchZones } from "./zoneSearch";
