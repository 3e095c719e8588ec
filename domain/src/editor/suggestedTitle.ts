import { isSamePlace } from "./samePlace";
import type { EventFields } from "../inputs/event";
import { airportCodeIn } from "../places/airportCode";
import { type EventType, isJourney } from "../schemas/event";
import { cleanLine } from "../schemas/fields";
import type { Locale } from "../schemas/user";

type Titled = Pick<EventFields, "type" | "locationName" | "destinationName" | "flightNumber">;
type Words = Record<EventType, string> & { to: (what: string, place: string) => string };

/** Saved titles are recognised by these words, so one that is reworded here stops following its event. */
const WORDS: Record<Locale, Words> = {
  en: {
    show: "Show",
    journey_flight: "Flight",
    journey_ground: "Travel",
    pickup: "Pickup",
    hotel_checkin: "Hotel check-in",
    call_time: "Call time",
    other: "Event",
    to: (what, place) => `${what} to ${place}`,
  },
  ko: {
    show: "공연",
    journey_flight: "항공편",
    journey_ground: "이동",
    pickup: "픽업",
    hotel_checkin: "숙소 체크인",
    call_time: "콜타임",
    other: "일정",
    to: (what, place) => `${place}행 ${what}`,
  },
};

const LONGEST_PLACE = 60;

function suggestedTitle(event: Titled, words: Words): string {
  const flightNumber = event.type === "journey_flight" && cleanLine(event.flightNumber ?? "").toUpperCase();
  const what = flightNumber || words[event.type];
  const place = airportCodeIn(event.destinationName) ?? cleanLine(event.destinationName ?? "");
  const namesPlace = isJourney(event.type) && place !== "" && place.length <= LONGEST_PLACE;
  return namesPlace ? words.to(what, place) : what;
}

/** A file's reader calls a show or a stay after its place, and a flight "BA983 Berlin → London". */
function followingReadTitle(before: EventFields, after: Titled, locale: Locale): string | null {
  const { title, flightNumber } = before;
  const suggest = () => suggestedTitle(after, WORDS[/[가-힣]/.test(title) ? "ko" : locale]);
  if (title === before.locationName) return cleanLine(after.locationName ?? "") || suggest();
  const namesFlight = title === flightNumber || (title.startsWith(`${flightNumber} `) && title.includes("→"));
  if (!namesFlight) return null;
  const isSameFlight =
    flightNumber === after.flightNumber &&
    isSamePlace(before.locationName, after.locationName) &&
    isSamePlace(before.destinationName, after.destinationName);
  return isSameFlight ? title : suggest();
}

/**
 * The title that `after` suggests, or null if `before` has one that a person wrote. It stays in the language that
 * it was suggested in, so that a colleague who edits the notes in Korean does not rename the event.
 */
export function followingTitle(before: EventFields, after: Titled, locale: Locale): string | null {
  const words = [WORDS[locale], ...Object.values(WORDS)].find(
    (language) => before.title === "" || before.title === suggestedTitle(before, language),
  );
  return words ? suggestedTitle(after, words) : followingReadTitle(before, after, locale);
}
