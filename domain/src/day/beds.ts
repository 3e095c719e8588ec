import { hotelOf, isBookedFor } from "./hotel";
import { isStay, type Itinerary, itineraryOf } from "./itinerary";
import { compareEvents } from "./order";
import { stretchOf } from "./stretch";
import type { TourEvent } from "../schemas/event";

/** The stays in which any of these people spend a night, in order. */
export function bedsOn(itinerary: Itinerary, night: string, userIds: string[]): TourEvent[] {
  const events = stretchOf({ ...itinerary, isMine: () => true }, night, night);
  const legIds = new Set(events.map(({ legId }) => legId));
  const nearby = { ...itinerary, events, legs: itinerary.legs.filter(({ id }) => legIds.has(id)) };

  // People who are named on the same events have the same bed.
  const groups = new Map<string, string>();
  for (const [index, { connectedUserIds }] of events.entries())
    for (const id of connectedUserIds) groups.set(id, `${groups.get(id) ?? ""} ${index}`);

  const beds = new Map<string | undefined, TourEvent | null>();
  function bedOf(userId: string): TourEvent | null | undefined {
    const group = groups.get(userId);
    if (!beds.has(group)) {
      const hotel = hotelOf(itineraryOf(nearby, userId), night);
      beds.set(group, hotel && !hotel.isCheckOutDay ? hotel.stay : null);
    }
    return beds.get(group);
  }

  function hasGuest(stay: TourEvent): boolean {
    const named = userIds.filter((id) => stay.connectedUserIds.includes(id));
    return [...named, ...userIds].some((id) => bedOf(id) === stay);
  }
  return events
    .filter((event) => isStay(event) && !event.cancelled && isBookedFor(nearby, event, night))
    .filter(hasGuest)
    .sort(compareEvents);
}
