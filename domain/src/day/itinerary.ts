import { whichAreMine } from "../access/visibility";
import { onceEach } from "../onceEach";
import { crewIdsOf, whichAreOfParty } from "../parties/roster";
import { groupedBy } from "../review/grouped";
import { isJourney, type TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";
import type { Tour } from "../schemas/tour";
import { dateOf } from "../time/dates";
import { indexById } from "../tours/indexById";

type Source = { tour: Tour; legs: Leg[]; parties: Party[]; events: TourEvent[]; members: Member[] };

/** A tour as one person follows it. What needs instants and their order is in its `Route`. */
export type Itinerary = Source & {
  userId: string;
  isMine: ReturnType<typeof whichAreMine>;
  byId: ReadonlyMap<string, TourEvent>;
  /** Everyone's events, by the date that they are listed under. */
  listed: Map<string, TourEvent[]>;
  /** Everyone's journeys and stays that end on another date, by that date. */
  ending: Map<string, TourEvent[]>;
  /** Everyone's events that can matter on other dates: stays, flights with a report, and what ends on another. */
  farReaching: TourEvent[];
};

export const isStay = (event: TourEvent) => event.type === "hotel_checkin";

const endsOnAnotherDate = ({ endLocal, date }: TourEvent) => endLocal !== null && !endLocal.startsWith(date);

const groupByDate = onceEach((events: TourEvent[]) => {
  const farReaching = events.filter(
    (event) => isStay(event) || event.flightStatus || endsOnAnotherDate(event),
  );
  const ending = farReaching.filter(
    (event) => endsOnAnotherDate(event) && (isJourney(event.type) || isStay(event)),
  );
  return {
    listed: groupedBy(events, ({ date }) => date),
    ending: groupedBy(ending, ({ endLocal, date }) => dateOf(endLocal ?? date)),
    farReaching,
  };
});

function index(
  { tour, legs, parties, events, members }: Source,
  userId: string,
  isMine: Itinerary["isMine"],
): Itinerary {
  return {
    tour,
    legs,
    parties,
    events,
    members,
    userId,
    isMine,
    byId: indexById(events),
    ...groupByDate(events),
  };
}

/** A level for each part of a `Source`, and then one for the person. */
const known = onceEach(() =>
  onceEach(() => onceEach(() => onceEach(() => onceEach(() => new Map<string, Itinerary>())))),
);

/** Gives the same object for as long as the tour's records stay the same. */
export function itineraryOf(source: Source, userId: string): Itinerary {
  const { events, members, legs, parties, tour } = source;
  const byPerson = known(events)(members)(legs)(parties)(tour);
  const itinerary = byPerson.get(userId) ?? index(source, userId, whichAreMine(userId, members));
  byPerson.set(userId, itinerary);
  return itinerary;
}

/** The tour as a party follows it: what is "mine" is the party's. */
export function itineraryOfParty(source: Source, party: Party): Itinerary {
  const crew = crewIdsOf(source.members);
  return index(source, party.userIds.find((id) => crew.has(id)) ?? party.id, whichAreOfParty(party, source));
}
