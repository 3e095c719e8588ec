import type { Entry } from "./entry";
import { daysBetween } from "../../time/dates";
import { doubtsWhere } from "../doubts";
import { DEPARTURE_WORDS, RIDE_WORDS } from "../language/eventTypes";
import { findFlightNumber, flightPlace } from "../language/flights";
import type { WrittenPlace } from "../language/routes";
import { hasHangul } from "../language/text";
import { doubted } from "../language/towns";
import { AIRPORT_WORDS } from "../language/vocabulary";

/** "인천 출발" is a flight between "인천공항 집결" and "간사이공항 도착". Its number may stand on the line above. */
function asTakeOff(ride: Entry, before: Entry | undefined, destination: WrittenPlace): Entry {
  const place = flightPlace(ride.place?.name ?? "", hasHangul(ride.title));
  const isAtAirport = AIRPORT_WORDS.test(`${before?.title} ${ride.title}`);
  if (!place?.town || !isAtAirport || place.town.name === destination.town?.name) return ride;
  const number = before?.type === "call_time" ? findFlightNumber(before.source) : null;
  return {
    ...ride,
    type: "journey_flight",
    place,
    destination,
    flightNumber: number?.flightNumber ?? null,
    doubts: [
      ...ride.doubts,
      ...doubtsWhere({ type: "by_default", flightNumber: number && "from_another_line" }),
    ],
  };
}

/** "Flight 12 departs" does so from where the line before says: "Meet at Kansas City Airport". */
function withOrigin(entry: Entry, index: number, entries: Entry[]): Entry {
  if (entry.type !== "journey_flight" || entry.place) return entry;
  const before = entries[index - 1];
  const name = (before?.date === entry.date && (before.destination ?? before.place)?.name) || "";
  const airport = AIRPORT_WORDS.test(name) ? flightPlace(name, hasHangul(name)) : null;
  if (!airport?.town) return entry;
  const doubt = "from_another_line";
  return { ...entry, place: { ...airport, town: doubted(airport.town, doubt), doubt } };
}

/** After "Leave stadium", "Return to school" is that ride's end. */
function withReturn(entry: Entry, index: number, entries: Entry[]): Entry {
  const before = entries[index - 1];
  const isUnderWay =
    before?.type === "journey_ground" &&
    before.date === entry.date &&
    !before.destination &&
    DEPARTURE_WORDS.test(before.title);
  if (!isUnderWay || entry.type !== "journey_ground" || !/\breturn/i.test(entry.title)) return entry;
  const doubts = [...entry.doubts, ...doubtsWhere({ type: "by_default" })];
  return { ...entry, type: "call_time", place: entry.destination, destination: null, doubts };
}

/** With no vehicle and no goal, "인천공항 출발" may be a flight, and "Return to front gate" a few steps. */
function withOpenVehicle(entry: Entry): Entry {
  const { type, title, destination } = entry;
  const mayFly = AIRPORT_WORDS.test(title) && !RIDE_WORDS.test(entry.source);
  const isOpen =
    type === "journey_ground" && !destination && (mayFly || /^(?:return|back|head) to /i.test(title));
  return { ...entry, doubts: [...entry.doubts, ...doubtsWhere({ type: isOpen && "by_default" })] };
}

/** "Flight AA 2345 departs ORD" goes to where the next line says: "Arrive DFW". */
export function withLandings(entries: Entry[]): Entry[] {
  return entries
    .map(withOrigin)
    .map(withReturn)
    .map((entry, index) => {
      const next = entries[index + 1];
      if (!entry.type.startsWith("journey") || entry.destination || !next) return entry;
      const isArrival = /arriv|\bland|도착/i.test(next.title) && daysBetween(entry.date, next.date) <= 2;
      const destination = isArrival ? flightPlace(next.title, hasHangul(next.title)) : null;
      if (!destination?.town) return entry;
      if (entry.type === "journey_flight") return { ...entry, destination };
      return AIRPORT_WORDS.test(next.title) ? asTakeOff(entry, entries[index - 1], destination) : entry;
    })
    .map(withOpenVehicle);
}
