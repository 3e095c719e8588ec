import type { EventFields } from "@lobbycall/domain/inputs/event";
import { airportPlace, findAirport } from "@lobbycall/domain/places/airports";
import type { EventType } from "@lobbycall/domain/schemas/event";
import { dateOf, HOUR, MINUTE, shiftDate } from "@lobbycall/domain/time/dates";
import { toInstant, toLocal } from "@lobbycall/domain/time/zones";

import { BERLIN, LONDON, LOS_ANGELES, type Place, SEOUL, type Stop, TOKYO } from "./route";

const PICKUP_BEFORE_FLIGHT = 4 * HOUR;
const FIRST_PICKUP_IN = 45 * MINUTE;
const QUARTER_HOUR = 15 * MINUTE;
/** Whoever lands before this hour still needs the night before at the hotel. */
const NIGHT_ENDS = 6 * HOUR;

export type Visit = { stop: Stop; arrival: number; showDate: string; departure: number; next?: Stop };

/** The tour is laid out around `now`: last night's show was in Seoul, and the van to the airport leaves within the hour. */
export function planVisits(now: number): Visit[] {
  const leavingSeoul =
    Math.ceil((now + FIRST_PICKUP_IN) / QUARTER_HOUR) * QUARTER_HOUR + PICKUP_BEFORE_FLIGHT;
  const lastNight = shiftDate(dateOf(toLocal(now, SEOUL.leg.timezone)), -1);
  const shows: [Stop, number][] = [
    [TOKYO, -2],
    [SEOUL, 0],
    [LOS_ANGELES, 3],
    [LONDON, 6],
    [BERLIN, 8],
  ];

  let landing: number | undefined;
  return shows.map(([stop, day], index) => {
    const afternoon = (offset: number) =>
      toInstant(`${shiftDate(lastNight, day + offset)}T14:30`, stop.leg.timezone);
    const arrival = landing ?? afternoon(-1);
    const departure = stop === SEOUL ? leavingSeoul : afternoon(1);
    landing = departure + (stop.flight?.minutes ?? 0) * MINUTE;
    return { stop, arrival, departure, showDate: shiftDate(lastNight, day), next: shows[index + 1]?.[0] };
  });
}

function airportOf({ airport }: Stop): Place {
  const found = findAirport(airport);
  if (!found) throw new Error(`There is no airport ${airport}.`);
  return airportPlace(found);
}

const at = ({ name, address, localAddress, lat, lng }: Place) => ({
  locationName: name,
  address,
  localAddress,
  lat,
  lng,
});
const to = ({ name, address, localAddress, lat, lng }: Place) => ({
  destinationName: name,
  destinationAddress: address,
  destinationLocalAddress: localAddress,
  destinationLat: lat,
  destinationLng: lng,
});

export function legOf({ stop, arrival, departure }: Visit) {
  const date = (instant: number) => dateOf(toLocal(instant, stop.leg.timezone));
  return { ...stop.leg, startDate: date(arrival - NIGHT_ENDS), endDate: date(departure) };
}

/** Their ids. The crew goes ahead with the gear, and the band follows. */
export type Parties = { band: string; crew: string };

export function eventsOf(
  { stop, arrival, showDate, departure, next }: Visit,
  { band, crew }: Parties,
): Partial<EventFields>[] {
  const { hotel, venue, flight, leg, driver, stageManager } = stop;
  const local = (instant: number) => toLocal(instant, leg.timezone);
  const event = (type: EventType, title: string, startLocal: string, details: Partial<EventFields>) => ({
    type,
    title,
    startLocal,
    ...((type === "pickup" || type === "journey_ground") && driver),
    ...(details.locationName === venue.name && stageManager),
    ...details,
  });
  const checkIn = arrival + 150 * MINUTE;
  const pickup = departure - PICKUP_BEFORE_FLIGHT;

  const stay = [
    event("journey_ground", "Van to the hotel", local(checkIn - HOUR), {
      ...at(airportOf(stop)),
      ...to(hotel),
      endLocal: local(checkIn),
    }),
    event("hotel_checkin", hotel.name, local(checkIn), {
      ...at(hotel),
      date: dateOf(local(checkIn - NIGHT_ENDS)),
      endLocal: local(pickup - 20 * MINUTE),
    }),
    event("pickup", "Crew van to the venue", `${showDate}T11:15`, {
      ...at(hotel),
      ...to(venue),
      partyIds: [crew],
    }),
    event("call_time", "Load-in", `${showDate}T12:00`, { ...at(venue), partyIds: [crew] }),
    event("pickup", "Van to the venue", `${showDate}T15:00`, {
      ...at(hotel),
      ...to(venue),
      partyIds: [band],
    }),
    event("call_time", "Soundcheck", `${showDate}T16:30`, at(venue)),
    event("show", `Show at ${venue.name}`, `${showDate}T20:00`, {
      ...at(venue),
      endLocal: `${showDate}T22:15`,
      notes: "Doors one hour before. Curfew 23:00.",
    }),
  ];
  if (!flight || !next) return stay;

  return [
    ...stay,
    event("call_time", "Lobby call", local(pickup - QUARTER_HOUR), {
      ...at(hotel),
      notes: "Passports in hand luggage.",
    }),
    event("pickup", "Van to the airport", local(pickup), {
      ...at(hotel),
      ...to(airportOf(stop)),
      endLocal: local(pickup + HOUR),
      notes: "Black van at the side entrance.\nInstruments go in the gear van.",
      partyIds: [band],
    }),
    event("pickup", "Gear van to the airport", local(pickup + QUARTER_HOUR), {
      ...at(hotel),
      ...to(airportOf(stop)),
      partyIds: [crew],
    }),
    event("journey_flight", `${leg.city} to ${next.leg.city}`, local(departure), {
      ...at(airportOf(stop)),
      ...to(airportOf(next)),
      carrier: flight.carrier,
      flightNumber: flight.flightNumber,
      endLocal: toLocal(departure + flight.minutes * MINUTE, next.leg.timezone),
      endTimezone: next.leg.timezone,
    }),
  ];
}
