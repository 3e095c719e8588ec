import { isStay, type Itinerary } from "./itinerary";
import { isOnePlace } from "./sheetPlaces";
import { isShowDayWord } from "./showDayWords";
import { pick } from "../edits/merge";
import { UNITS_BESIDE_TIMES } from "../edits/units";
import { EMPTY_DETAILS, EVENT_FIELDS } from "../events/fields";
import { flightOf } from "../flights/hop";
import { type End, END_FIELDS, ENDS, placeOf } from "../handoff/place";
import { isFlight } from "../journey/delays";
import { readPhone } from "../phones/phone";
import { wordsOf } from "../places/searchKey";
import { isJourney, type TourEvent } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";

/** A place is judged by `isAtVenue` instead, so that a show in a hotel's ballroom keeps its address. */
const CHECKED_UNITS = UNITS_BESIDE_TIMES.filter(
  ([first]) => EVENT_FIELDS[first].isFreeText && EVENT_FIELDS[first].urgent !== "place" && first !== "notes",
);

const FILLER_WORDS = wordsOf("the and hotel check in band crew 호텔 숙소 체크인 밴드 크루");
const SHORTEST_TELLING_WORD = 3;
const LIKE_FLIGHT_NUMBER = /\b[A-Z\d]{2,3}[ -]?\d{1,4}\b/gi;

/** A number's end is the same with its country's code and without. */
const PHONE_END_DIGITS = 8;

const digitsOf = (text: string) => text.replace(/\D/g, "");

/** The show at whose venue this end of an event is. */
export function showAt(event: TourEvent, end: End, shows: TourEvent[]): TourEvent | undefined {
  return shows.find((show) => isOnePlace(placeOf(show, "start"), placeOf(event, end)));
}

/** Latin words count only whole. Other scripts join a name to what follows, as in 신라스테이행. */
function hasPhrase(words: string[], phrase: string[]): boolean {
  const gap = phrase.every((word) => /^[a-z\d]+$/.test(word)) ? " " : "";
  return phrase.length > 0 && ["", ...words, ""].join(gap).includes(["", ...phrase, ""].join(gap));
}

/**
 * What the venue of some shows is told. Of a stay or a flight it is told nothing, and of a ride or an event elsewhere
 * nothing that was typed. Any word may be a hotel's nickname, so even at the venue a text needs to be `ticked`, unless
 * it has only the words of a show day. `tickable` gathers those texts.
 */
export function createVenueFilter({ tour, events, legs, members, parties }: Itinerary, ticked: string[]) {
  const stays = events.filter(isStay);
  const cityWords = legs.flatMap(({ city }) => wordsOf(city));
  const commonWords = new Set([...FILLER_WORDS, ...cityWords]);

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

  const tickable = new Set<string>();

  function rulesFor(legId: string | null, shows: TourEvent[]) {
    const venueWords = shows.flatMap(({ locationName }) => wordsOf(locationName ?? ""));
    const publicWords = new Set([...venueWords, ...cityWords, ...wordsOf(tour.name)]);
    // In its own city, "Hyatt" is enough to give away the Grand Hyatt.
    const hotelWords = hotels
      .flatMap((hotel) => (hotel.legId === legId ? hotel.phrase : []))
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

    /** `others` go with the text, as a phone does with a contact's name. */
    return function mayPrint(text: unknown, ...others: unknown[]): boolean {
      if ([text, ...others].some(tellsTooMuch)) return false;
      if (
        typeof text !== "string" ||
        wordsOf(text).every((word) => publicWords.has(word) || isShowDayWord(word))
      )
        return true;
      tickable.add(text);
      return ticked.includes(text);
    };
  }

  function asTold(event: TourEvent, shows: TourEvent[]): TourEvent | null {
    if (isStay(event) || isFlight(event)) return null;
    const isThere = event.type === "show" || (!isJourney(event.type) && !!showAt(event, "start", shows));
    const mayPrint = rulesFor(event.legId, shows);
    const hidden = CHECKED_UNITS.filter(
      ([first, ...others]) => !isThere || !mayPrint(event[first], ...others.map((field) => event[field])),
    );
    const told: TourEvent = {
      ...event,
      ...pick({ ...event, ...EMPTY_DETAILS, title: "" }, hidden.flat()),
      notes: null,
      partyIds: event.partyIds.filter((id) => mayPrint(parties.find((party) => party.id === id)?.name)),
      unconfirmedFields: event.unconfirmedFields.filter(
        (flag) => isThere || EVENT_FIELDS[flag].urgent === "time",
      ),
    };
    for (const end of ENDS) {
      const [show, { name }] = [showAt(event, end, shows), END_FIELDS[end]];
      if (show && event.type !== "show" && !mayPrint(event[name])) told[name] = show.locationName;
    }
    return told;
  }

  return { asTold, tickable, mayPrintName: rulesFor(null, []) };
}
