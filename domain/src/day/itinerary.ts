import { compareEvents, inTimeOrder, type Timed } from "./order";
import { whichAreMine } from "../access/visibility";
import { type Expected, isFlight, mayBeJourney, notRebooked, withDelays } from "../journey/delays";
import { crewIdsOf, whichAreOfParty } from "../parties/roster";
import { isJourney, type TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";
import type { Tour } from "../schemas/tour";
import { dateOf } from "../time/dates";
import { endZone } from "../time/eventTimes";

type Source = { tour: Tour; legs: Leg[]; parties: Party[]; events: TourEvent[]; members: Member[] };

/** A tour as one person follows it, sorted once so that asking about a day or a moment is cheap. */
export type Itinerary = Source & {
  userId: string;
  isMine: ReturnType<typeof whichAreMine>;
  byId: Map<string, TourEvent>;
  /** Everyone's events, by the date that they are listed under. */
  listed: Map<string, TourEvent[]>;
  /** Everyone's journeys and stays that end on another date, by that date. */
  ending: Map<string, TourEvent[]>;
  /** Those that a planner has cancelled, in order. They are in none of my lists below. */
  myCancelledEvents: TourEvent[];
  /** My events that have a time, hotel stays aside, in order and with delays applied. */
  myTimed: Expected[];
  myJourneys: Expected[];
  /** Those that are reported as cancelled, and that nobody has rebooked. */
  myCancelledFlights: TourEvent[];
  /** By event id, the late or cancelled flight that keeps me from it. */
  behind: Map<string, Timed>;
  myUntimedJourneys: TourEvent[];
  myStays: TourEvent[];
};

export const isStay = (event: TourEvent) => event.type === "hotel_checkin";

function otherEndDate(event: TourEvent): string | null {
  if (event.endLocal === null || !(isJourney(event.type) || isStay(event))) return null;
  return dateOf(event.endLocal) === event.date ? null : dateOf(event.endLocal);
}

function byDate(events: TourEvent[], dateFor: (event: TourEvent) => string | null) {
  const groups = new Map<string, TourEvent[]>();
  for (const event of events) {
    const date = dateFor(event);
    if (date === null) continue;
    const group = groups.get(date);
    if (group) group.push(event);
    else groups.set(date, [event]);
  }
  return groups;
}

/** A planner who cancels it may not have got to the van that was to meet it, which nobody can reach. */
const cutsOff = (event: TourEvent) => isFlight(event) && endZone(event) !== event.timezone;

function index(
  { tour, legs, parties, events, members }: Source,
  userId: string,
  isMine: Itinerary["isMine"],
): Itinerary {
  const planned = events.filter(isMine);
  const mine = planned.filter(({ cancelled }) => !cancelled);
  const route = planned.filter((event) => !isStay(event) && (!event.cancelled || cutsOff(event)));
  const grounded = notRebooked(route).sort(compareEvents);
  const myTimed = withDelays(inTimeOrder(route), grounded, mine).filter(({ event }) => !event.cancelled);
  return {
    tour,
    legs,
    parties,
    events,
    members,
    userId,
    isMine,
    byId: new Map(events.map((event) => [event.id, event])),
    listed: byDate(events, (event) => event.date),
    ending: byDate(events, otherEndDate),
    myCancelledEvents: planned.filter(({ cancelled }) => cancelled).sort(compareEvents),
    myTimed,
    myJourneys: myTimed.filter(({ event }) => mayBeJourney(event)),
    myCancelledFlights: grounded.filter(({ cancelled }) => !cancelled),
    behind: new Map(myTimed.flatMap(({ event, behind }) => (behind ? [[event.id, behind]] : []))),
    myUntimedJourneys: mine.filter((event) => mayBeJourney(event) && !event.startLocal).sort(compareEvents),
    myStays: mine.filter(isStay).sort(compareEvents),
  };
}

const indexed = new WeakMap<TourEvent[], Itinerary>();

/** Gives the same object for as long as the tour's records stay the same. */
export function itineraryOf(source: Source, userId: string): Itinerary {
  const known = indexed.get(source.events);
  const isCurrent =
    known?.userId === userId &&
    known.tour === source.tour &&
    known.legs === source.legs &&
    known.parties === source.parties &&
    known.members === source.members;
  if (isCurrent) return known;
  const itinerary = index(source, userId, whichAreMine(userId, source.members));
  indexed.set(source.events, itinerary);
  return itinerary;
}

/** The tour as a party follows it: what is "mine" is the party's. */
export function itineraryOfParty(source: Source, party: Party): Itinerary {
  const crew = crewIdsOf(source.members);
  return index(source, party.userIds.find((id) => crew.has(id)) ?? party.id, whichAreOfParty(party, source));
}
