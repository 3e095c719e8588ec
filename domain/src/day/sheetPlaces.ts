import { isSamePlace } from "../editor/samePlace";
import { type End, type Place, placeOf } from "../handoff/place";
import { searchKey } from "../places/searchKey";
import type { TourEvent } from "../schemas/event";

/** `lastHotel` is that of the night before, where it is not also tonight's. */
export const PLACE_ROLES = ["venue", "hotel", "lastHotel"] as const;
type Role = (typeof PLACE_ROLES)[number];

/** `bookings` are the shows or stays that give it its role. */
export type SheetPlace = Place & { role: Role | null; bookings: TourEvent[] };

/** One end of an event. `name` is the event's own word for the place, such as "Hotel Maru, side door". */
export type Stop = { name: string | null; place: SheetPlace; isFirst: boolean };

/** Two addresses under one name stay apart, so that neither is hidden. */
export function isOnePlace(a: Place, b: Place): boolean {
  if (a.address && b.address) return searchKey(a.address) === searchKey(b.address);
  if (a.localAddress && b.localAddress) return searchKey(a.localAddress) === searchKey(b.localAddress);
  return a.name !== null && isSamePlace(a.name, b.name);
}

/** Gathers the places of one day, each once, in the order in which they are visited. */
export function collectPlaces(booked: Record<Role, TourEvent[]>) {
  const places: SheetPlace[] = [];

  function add(found: Place): SheetPlace {
    const bookingsAs = (role: Role) =>
      booked[role].filter((event) => isOnePlace(placeOf(event, "start"), found));
    const role = PLACE_ROLES.find((one) => bookingsAs(one).length > 0) ?? null;
    const bookings = role ? bookingsAs(role) : [];
    const place = { ...found, name: bookings[0]?.locationName ?? found.name, role, bookings };
    for (const booking of bookings) complete(place, placeOf(booking, "start"));
    places.push(place);
    return place;
  }

  function complete(place: SheetPlace, { address, localAddress, unconfirmed }: Place): void {
    place.address ??= address;
    place.localAddress ??= localAddress;
    place.unconfirmed ||= address !== null && unconfirmed;
  }

  function visit(event: TourEvent, end: End): Stop | null {
    const found = placeOf(event, end);
    if (!found.name && !found.address && !found.localAddress) return null;
    const known = places.find((place) => isOnePlace(place, found));
    const place = known ?? add({ ...found, unconfirmed: false });
    complete(place, found);
    return { name: found.name, place, isFirst: !known };
  }

  return {
    visit,
    /** With tonight's hotels, also where no event of the day leads there. */
    list(): SheetPlace[] {
      for (const stay of new Set(booked.hotel))
        if (!visit(stay, "start"))
          places.push({ ...placeOf(stay, "start"), name: stay.title, role: "hotel", bookings: [stay] });
      return places;
    },
  };
}
