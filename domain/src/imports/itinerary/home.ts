import { type Entry, isTrip } from "./entry";
import { DEPARTURE_WORDS } from "../language/eventTypes";
import { regionsNamed } from "../language/regions";
import { doubted, type Town } from "../language/towns";
import { HOTEL_WORDS } from "../language/vocabulary";

// A school's or a choir's trip begins and ends at home, which its readers know and its heading does not name.

type Stop = { entry: Entry; start: Town; leg: Town };

const HOME =
  /\b(?:(?:arriv|return|head|go|for)\w* (?:back )?home|back (?:at|to) (?:the )?(?:school|campus))\b|해산|귀가/i;

/** Garrett High School is also "Garrett HS" and "GHS". */
function isCalled(name: string, other: string): boolean {
  const [word] = other.toUpperCase().split(" ");
  return word === name.toUpperCase().split(" ")[0] || word === name.match(/\b\p{Lu}/gu)?.join("");
}

/** "Depart for Lincoln High School" as the tour's first ride: what comes before it is at home, which has no name. */
export function leavingHome(entries: Entry[]): { count: number; isForHeading: boolean } {
  const count =
    entries.findIndex(
      ({ type, title }) => type === "show" || type.startsWith("journey") || HOTEL_WORDS.test(title),
    ) + 1;
  const ride = entries[count - 1];
  if (
    ride?.type !== "journey_ground" ||
    isTrip(ride) ||
    !(DEPARTURE_WORDS.test(ride.title) || /^travel to/i.test(ride.title)) ||
    HOTEL_WORDS.test(ride.title)
  )
    return { count: 0, isForHeading: false };
  // "Depart Garrett HS", and then "Arrive at Lincoln HS".
  const next = entries[count];
  const goal =
    ride.destination?.name ??
    (next && /arriv|도착/i.test(next.title) ? (next.place?.name ?? next.title.split(" in ")[1]) : null) ??
    "";
  const isVenue =
    goal !== "" &&
    [ride.heading?.venue?.name, ride.town?.name, "공연장"].some((name) =>
      name?.toLowerCase().includes(goal.toLowerCase().split(/[ ,]/)[0] ?? goal),
    );
  // "Depart" with no goal, and then a show or a check-in: the heading says where the ride leads.
  const [venue, stop] = [ride.heading?.venue, entries.slice(count).find(({ type }) => type !== "call_time")];
  const wakesInHotel = Boolean(ride.heading?.hotel) || entries.some(({ title }) => /lobby|로비/i.test(title));
  const isOnlyGoal =
    !goal &&
    stop?.type === (venue?.name ? "show" : "hotel_checkin") &&
    !wakesInHotel &&
    !isCalled(venue?.name ?? "", ride.place?.name ?? "");
  return { count, isForHeading: isVenue || isOnlyGoal || regionsNamed(goal).length > 0 };
}

/** After "Leave Garrett HS" and the day's show, "Arrive at Garrett HS" and "Arrive home" are where the trip began. */
export function returnHome(stops: Stop[]): void {
  const isRide = ({ entry }: Stop) => entry.type.startsWith("journey");
  const [home, rides] = [stops[0]?.start, stops.filter(isRide).map(({ entry }) => entry)];
  const [out, back] = [rides[0], rides.at(-1)];
  if (!home || !out || !back || isTrip(back)) return;
  const lastAway = stops.findLastIndex(({ entry }) => entry.type !== "call_time" && entry.type !== "pickup");
  const after = stops[lastAway]?.entry === out ? [] : stops.slice(lastAway + 1);
  if (after.some(({ entry }) => HOTEL_WORDS.test(entry.title) || entry.place?.town)) return;

  const isOrigin = (name?: string | null) =>
    name && out.place?.name && (isCalled(name, out.place.name) || isCalled(out.place.name, name));
  const isArrival = (title = "") => /arriv|return|도착/i.test(title);
  const hasLeft = stops[lastAway]?.entry === back && !HOTEL_WORDS.test(back.title);
  const ridesHome =
    hasLeft &&
    (HOME.test(back.title) ||
      isOrigin(back.destination?.name) ||
      (rides.filter(({ title }) => DEPARTURE_WORDS.test(title)).length > 1 &&
        isArrival(after[0]?.entry.title)));
  const from = ridesHome
    ? 0
    : after.findIndex(
        ({ entry: { title, place } }) => isArrival(title) && (HOME.test(title) || isOrigin(place?.name)),
      );
  // "Arrive in Elmby" may be the only line that names home.
  const namesTown = ({ entry: { title, town } }: Stop) =>
    !home.name && town?.name && title.includes(` in ${town.name}`);
  for (const stop of from < 0 || after.some(namesTown) ? [] : after.slice(from))
    stop.start = stop.leg = doubted(home, "travel_day") ?? home;
}
