import { isStay, type Itinerary } from "./itinerary";
import { isOnePlace } from "./sheetPlaces";
import { pick } from "../edits/merge";
import { UNITS_BESIDE_TIMES } from "../edits/units";
import { EMPTY_DETAILS, EVENT_FIELDS } from "../events/fields";
import { flightOf } from "../flights/hop";
import { type End, placeOf } from "../handoff/place";
import { isFlight } from "../journey/delays";
import { readPhone } from "../phones/phone";
import { wordsOf } from "../places/searchKey";
import { isJourney, type TourEvent } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";

/** A place is judged by `isAtVenue` instead, so that a show in a hotel's ballroom keeps its address. */
const CHECKED_UNITS = UNITS_BESIDE_TIMES.filter(
  ([first]) => EVENT_FIELDS[first].isFreeText && EVENT_FIELDS[first].urgent !== "place",
);

const FILLER_WORDS = wordsOf("the and hotel check in band crew 호텔 숙소 체크인 밴드 크루");
const SHORTEST_TELLING_WORD = 3;
const LIKE_FLIGHT_NUMBER = /\b[A-Z\d]{2,3}[ -]?\d{1,4}\b/gi;

/** A number's end is the same with its country's code and without. */
const PHONE_END_DIGITS = 8;

const digitsOf = (text: string) => text.replace(/\D/g, "");

export function isAtVenue(event: TourEvent, end: End, shows: TourEvent[]): boolean {
  return shows.some((show) => isOnePlace(placeOf(show, "start"), placeOf(event, end)));
}

/** Latin words count only whole. Other scripts join a name to what follows, as in 신라스테이행. */
function hasPhrase(words: string[], phrase: string[]): boolean {
  const gap = phrase.every((word) => /^[a-z\d]+$/.test(word)) ? " " : "";
  return phrase.length > 0 && ["", ...words, ""].join(gap).includes(["", ...phrase, ""].join(gap));
}

/**
 * Returns what the venue of these shows is told of an event. Of a stay or a flight it is told nothing, and of a ride or
 * an event elsewhere nothing that was typed, since any word may be a hotel's nickname. What happens at the venue keeps
 * its texts, unless they name a hotel, a flight or a crew phone.
 */
export function createVenueFilter({ events, legs, members }: Itinerary) {
  const stays = events.filter(isStay);
  const commonWords = new Set([...FILLER_WORDS, ...legs.flatMap(({ city }) => wordsOf(city))]);

  /** "Hotel Maru Seoul, side door" is "the Maru" in a title, but "Hotel Seoul" is not just any "Seoul". */
  function phraseOf(name: string): string[] {
    const words = wordsOf(name.replace(/[,(].*/, ""));
    const telling = words.filter((word) => !commonWords.has(word));
    return telling.length > 0 ? telling : words;
  }

  const hotels = stays.map(({ legId, locationName, title }) => ({
    legId,
    phrase: phraseOf(locationName ?? title),
  }));
  const flights = new Set(events.flatMap((event) => flightOf(event)?.flightNumber ?? []));
  const phones = [
    ...members.map(({ role, phone }) => (role === "promoter" ? null : phone)),
    ...stays.map(({ contactPhone }) => contactPhone),
  ].flatMap((phone) => digitsOf(readPhone(phone ?? "").dialled).slice(-PHONE_END_DIGITS) || []);

  return (event: TourEvent, shows: TourEvent[]): TourEvent | null => {
    if (isStay(event) || isFlight(event)) return null;
    const isThere = event.type === "show" || (!isJourney(event.type) && isAtVenue(event, "start", shows));
    const venueWords = shows.flatMap(({ locationName }) => wordsOf(locationName ?? ""));
    // In its own city, "Hyatt" is enough to give away the Grand Hyatt.
    const hotelWords = hotels
      .flatMap(({ legId, phrase }) => (legId === event.legId ? phrase : []))
      .filter((word) => word.length >= SHORTEST_TELLING_WORD)
      .filter((word) => !commonWords.has(word) && !venueWords.includes(word));
    const phrases = [...hotels.map(({ phrase }) => phrase), ...hotelWords.map((word) => [word])];

    function tellsTooMuch(text: unknown): boolean {
      if (typeof text !== "string") return false;
      const [words, digits] = [wordsOf(text), digitsOf(text)];
      return (
        phrases.some((phrase) => hasPhrase(words, phrase)) ||
        phones.some((phone) => digits.includes(phone)) ||
        (text.match(LIKE_FLIGHT_NUMBER) ?? []).some((number) => flights.has(readFlightNumber(number) ?? ""))
      );
    }
    const hidden = CHECKED_UNITS.filter(
      (unit) => !isThere || unit.some((field) => tellsTooMuch(event[field])),
    );
    const unconfirmedFields = event.unconfirmedFields.filter(
      (flag) => isThere || EVENT_FIELDS[flag].urgent === "time",
    );
    const blanks = pick({ ...event, ...EMPTY_DETAILS, title: "" }, hidden.flat());
    return { ...event, ...blanks, unconfirmedFields, notes: null };
  };
}
