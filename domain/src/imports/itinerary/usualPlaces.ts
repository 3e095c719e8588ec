import type { Entry } from "./entry";
import type { Located } from "./whereabouts";
import type { DoubtReason } from "../../schemas/doubt";
import type { WrittenPlace } from "../language/routes";
import { isSameTown, type Town } from "../language/towns";
import { VENUE_WORDS } from "../language/vocabulary";

const THE_VENUE = /^(?:the )?(?:venue|theat(?:re|er)|공연장)$/i;
/** Where a show is, "the gym" is the venue's. A rehearsal may be in the gym at home. */
const ITS_ROOM = /^(?:the )?(?:gym|auditorium|stadium|field|arena|church|sanctuary)$/i;
const THE_HOTEL = /^(?:the )?(?:hotel|(?:hotel )?lobby|(?:숙소|호텔)(?: 로비| 앞)?|로비)$/i;
const AT_HOTEL = /lobby|hotel|check[ -]?out|로비|숙소|호텔|체크 ?아웃/i;
const AT_VENUE =
  /(?:load|get)[ -]?(?:in|out)\b|(?:sound|line) ?check|rehears|doors|curfew(?!.*room)|change ?over|venue|stage|반입|리허설|사운드|입장|철수|공연/i;
const ON_THE_WAY = /airport|station/i;

type Usual = NonNullable<Entry["heading"]>;

const inferred = (place: WrittenPlace | null | undefined, doubt: DoubtReason) =>
  place ? { ...place, doubt } : null;

/** "Soundcheck" is at the venue, "Lobby call" at the hotel, and "Van from hotel to venue" goes between them. */
function withPlaces(entry: Entry, { venue, hotel }: Usual): Entry {
  const named = (place: WrittenPlace | null) => {
    const usual = THE_VENUE.test(place?.name ?? "")
      ? venue
      : THE_HOTEL.test(place?.name ?? "")
        ? hotel
        : null;
    return usual ?? [venue, hotel].find((other) => other?.address && other.name === place?.name) ?? place;
  };
  const staysPut = !entry.type.startsWith("journey");
  const isAtHotel = entry.type === "hotel_checkin" || (staysPut && AT_HOTEL.test(entry.title));
  const isAtVenue = entry.type === "show" || (staysPut && AT_VENUE.test(entry.title));
  const usual = isAtHotel && entry.type !== "show" ? hotel : isAtVenue ? venue : null;
  const isInVenue = venue && entry.type === "show" && ITS_ROOM.test(entry.place?.name ?? "");
  return {
    ...entry,
    place: isInVenue ? venue : (named(entry.place) ?? usual),
    destination: named(entry.destination),
  };
}

/** The venue that the party was last taken to on that day: "Depart for Lincoln High School", "Arrive at Wigmore Hall". */
function venueReached(located: Located[], index: number): WrittenPlace | null {
  for (let at = index - 1; located[at]?.entry.date === located[index]?.entry.date; at--) {
    const { type, title = "", place, destination } = located[at]?.entry ?? {};
    const isRide = type?.startsWith("journey");
    // "Arrive at the stadium" is where the ride before it went.
    if (!isRide && !(place && /arriv|도착/i.test(title) && !ITS_ROOM.test(place.name ?? ""))) continue;
    const goal = isRide ? destination : place;
    const name = goal?.name ?? "";
    const isVenue = /^\P{Ll}.* |[가-힣]{5}/u.test(name) && VENUE_WORDS.test(name) && !ON_THE_WAY.test(name);
    return isVenue ? inferred(goal, "from_another_line") : null;
  }
  return null;
}

/** A day's venue and hotel are named once. They hold only from the moment that the party has reached their town. */
export function withUsualPlaces(located: Located[]): Located[] {
  const checkIns = new Map(
    located.flatMap(({ entry }, index) =>
      entry.type === "hotel_checkin" && entry.start ? [[entry.date, index]] : [],
    ),
  );
  let slept: { hotel: WrittenPlace | null; town: Town } | undefined;
  return located.map((own, index) => {
    const {
      start,
      entry: { heading, town, date, type },
    } = own;
    // A town that our table lacks has since been lent a zone, so only its name can be compared.
    const isStart = (other: Town | null) =>
      other && (other.timezone ? isSameTown(other, start) : other.name === (start.name ?? other.name));
    const isHere = (place: WrittenPlace | null | undefined) =>
      place && (!town || [town, place.town].some(isStart)) ? place : null;
    const isBeforeCheckIn = index < (checkIns.get(date) ?? 0);
    const lastNight = isSameTown(slept?.town, start)
      ? inferred(slept?.hotel, start.doubt === "travel_day" ? "travel_day" : "from_another_line")
      : null;
    const tonight = isBeforeCheckIn ? inferred(isHere(heading?.hotel), "travel_day") : isHere(heading?.hotel);
    const venue = isHere(heading?.venue);
    const entry = withPlaces(own.entry, {
      venue:
        (type === "show" && (!venue || venue.doubt === "from_another_line")
          ? venueReached(located, index)
          : null) ?? venue,
      hotel: tonight ?? (type === "hotel_checkin" ? null : lastNight),
    });
    if (type === "hotel_checkin") slept = { hotel: entry.place, town: start };
    return { ...own, entry };
  });
}
