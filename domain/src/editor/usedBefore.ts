import type { Pin } from "./pastedPin";
import type { PlannedTour } from "./plan";
import { chosenFlags, withAutomaticFlags } from "../edits/eventRules";
import { type End, END_FIELDS, ENDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { itemsStartingWith, type Keyed, keysFromEachWord } from "../places/searchKey";
import type { Flag } from "../schemas/event";
import { dateOf, daysBetween } from "../time/dates";
import { endZone } from "../time/eventTimes";

export type KnownPlace = {
  name: string;
  address: string | null;
  localAddress?: string | null;
  pin: Pin | null;
  timezone: string;
};
/** An end of an event as it is stored, with what someone has marked as unconfirmed. */
export type EnteredPlace = Record<"name" | "address" | "localAddress", string | null> & {
  pin: Pin | null;
  doubted: (typeof DOUBTABLE)[number][];
};
type Visit = KnownPlace & { daysAway: number };

type PlaceFields = Pick<EventFields, (typeof END_FIELDS)[End][keyof (typeof END_FIELDS)[End]]>;

const DOUBTABLE = ["name", "address"] as const;

export function pinAt(end: End, event: PlaceFields): Pin | null {
  const [lat, lng] = [event[END_FIELDS[end].lat], event[END_FIELDS[end].lng]];
  return lat === null || lng === null ? null : { lat, lng };
}

export function enteredAt(end: End, event: EventFields): EnteredPlace {
  const { name, address, localAddress } = END_FIELDS[end];
  const flags = chosenFlags(event.unconfirmedFields, [event]);
  const doubted = DOUBTABLE.filter((part) => flags.includes(END_FIELDS[end][part]));
  return {
    name: event[name],
    address: event[address],
    localAddress: event[localAddress],
    pin: pinAt(end, event),
    doubted,
  };
}

export function pinFields(end: End, pin: Pin | null): Partial<PlaceFields> {
  return { [END_FIELDS[end].lat]: pin?.lat ?? null, [END_FIELDS[end].lng]: pin?.lng ?? null };
}

/** A place replaces the address and the pin too, even with nothing: the old ones were another place's. */
export function placeFields(end: End, place: KnownPlace | EnteredPlace): Partial<PlaceFields> {
  const { name, address, localAddress } = END_FIELDS[end];
  return {
    [name]: place.name,
    [address]: place.address,
    [localAddress]: place.localAddress ?? null,
    ...pinFields(end, place.pin),
  };
}

/** The event with another place at one end, which is as sure there as where it came from. */
export function withPlace(event: EventFields, end: End, place: EnteredPlace): EventFields {
  const flagsOf = (parts: readonly EnteredPlace["doubted"][number][]): Flag[] =>
    parts.map((part) => END_FIELDS[end][part]);
  const placed = { ...event, ...placeFields(end, place) };
  const others = event.unconfirmedFields.filter((flag) => !flagsOf(DOUBTABLE).includes(flag));
  return { ...placed, unconfirmedFields: withAutomaticFlags([...others, ...flagsOf(place.doubted)], placed) };
}

/** The keys wait for the first search, so that a long tour's editor opens as quickly as a short one's. */
function withKeys(item: Visit): Keyed<Visit> {
  let keys: string[] | undefined;
  return {
    item,
    get keys() {
      return (keys ??= keysFromEachWord(item.name));
    },
  };
}

function mergeVisits(first: Visit, second: Visit): Visit {
  const [nearer, farther] = first.daysAway <= second.daysAway ? [first, second] : [second, first];
  return {
    ...nearer,
    localAddress: nearer.localAddress ?? farther.localAddress,
    pin: nearer.pin ?? farther.pin,
  };
}

/** Each of the tour's places once, nearest to `date` first. */
export function placesUsed(
  date: string,
  { legs, events }: Pick<PlannedTour, "legs" | "events">,
): Keyed<Visit>[] {
  const legEnds = new Map(legs.map((leg) => [leg.id, leg.endDate]));
  const distances = new Map<string, number>();
  function daysUntil(other: string): number {
    const days = distances.get(other) ?? daysBetween(date, other);
    distances.set(other, days);
    return days;
  }

  const visits = new Map<string, Visit>();
  for (const event of events) {
    const stayEnd = event.type === "hotel_checkin" ? legEnds.get(event.legId) : undefined;
    const lastDate = event.endLocal ? dateOf(event.endLocal) : (stayEnd ?? event.date);
    const daysAway = Math.max(0, daysUntil(event.date), -daysUntil(lastDate));
    for (const end of ENDS) {
      const fields = END_FIELDS[end];
      const name = event[fields.name];
      if (name === null) continue;
      const visit = {
        name,
        address: event[fields.address],
        localAddress: event[fields.localAddress],
        pin: pinAt(end, event),
        timezone: end === "start" ? event.timezone : endZone(event),
        daysAway,
      };
      const key = `${name}\n${visit.address}`;
      const known = visits.get(key);
      visits.set(key, known ? mergeVisits(known, visit) : visit);
    }
  }
  const addressed = new Set([...visits.values()].filter(({ address }) => address).map(({ name }) => name));
  return [...visits.values()]
    .filter(({ name, address }) => address || !addressed.has(name))
    .sort((a, b) => a.daysAway - b.daysAway)
    .map(withKeys);
}

/** Before anything is typed, the places of that day and the days beside it. */
export function suggestPlaces(places: Keyed<Visit>[], typed: string, limit: number): KnownPlace[] {
  return itemsStartingWith(places, typed, limit).filter(({ daysAway }) => typed.trim() || daysAway <= 1);
}

/** The groups of crew that have travelled apart from the rest, the most used first. */
export function travellerGroups({ events, members }: Pick<PlannedTour, "events" | "members">): string[][] {
  const crew = new Set(members.filter(({ role }) => role !== "promoter").map(({ userId }) => userId));
  const uses = new Map<string, number>();
  for (const { connectedUserIds } of events) {
    const group = connectedUserIds
      .filter((id) => crew.has(id))
      .sort()
      .join();
    if (group) uses.set(group, (uses.get(group) ?? 0) + 1);
  }
  return [...uses].sort(([, a], [, b]) => b - a).map(([group]) => group.split(","));
}
