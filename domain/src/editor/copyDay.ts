import { copyEventTo, type CopyOptions } from "./copyEvents";
import type { PlannedLeg, PlannedTour } from "./plan";
import { isSamePlace } from "./samePlace";
import { followingTitle } from "./suggestedTitle";
import { enteredAt, type EnteredPlace, withPlace } from "./usedBefore";
import { travellersAmong } from "../crew/travellers";
import { isSame } from "../edits/merge";
import { type End, ENDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { searchKey } from "../places/searchKey";
import { cleanLine, cleanText } from "../schemas/fields";
import { daysBetween, shiftDate } from "../time/dates";

/** The last city's venue or hotel, and the one that the new leg has in its place. Without one, `key` names the question. */
export type Swap = {
  key: string;
  role: "venue" | "hotel";
  leg: PlannedLeg;
  from: EnteredPlace;
  to: EnteredPlace | null;
};
export type TypedPlace = { name: string; address: string };

type Options = CopyOptions & { typed?: Record<string, TypedPlace> };
export type DayCopy = ReturnType<typeof copyEventTo> & { swaps: Swap[]; isThereAlready: boolean };

/** A leg's shows tell its venues, and its stays its hotels. */
const ROLES: Partial<Record<EventFields["type"], Swap["role"]>> = { show: "venue", hotel_checkin: "hotel" };

function sharePeople(a: EventFields, b: EventFields, { members }: PlannedTour): boolean {
  return isSame(a.connectedUserIds, b.connectedUserIds) || travellersAmong(members).sharedBy(a, b).length > 0;
}

/** The nearest to the event first, and a stay that has begun before one that is still to come. */
function basesNear(event: EventFields, { events }: PlannedTour): EventFields[] {
  const daysAway = ({ type, date }: EventFields) =>
    Math.abs(daysBetween(date, event.date)) + (type === "hotel_checkin" && date > event.date ? 1000 : 0);
  return events
    .filter(
      ({ legId, type, locationName, address }) =>
        legId === event.legId && ROLES[type] && (locationName ?? address),
    )
    .sort((a, b) => daysAway(a) - daysAway(b));
}

function swapAt(end: End, original: EventFields, copy: EventFields, tour: PlannedTour): Swap | null {
  const { name, address } = enteredAt(end, original);
  const isThere = (base: EventFields) =>
    (name !== null && isSamePlace(base.locationName, name)) || (address !== null && base.address === address);
  const old = [original, ...basesNear(original, tour)].find((base) => ROLES[base.type] && isThere(base));
  const role = old && ROLES[old.type];
  const leg = tour.legs.find(({ id }) => id === copy.legId);
  if (!role || !leg) return null;

  // The band and the crew may sleep in two hotels. An event for both goes where those of the old hotel go.
  const theirs = basesNear(copy, tour).filter(
    (base) =>
      base.type === old.type && !base.cancelled && (role === "venue" || sharePeople(base, copy, tour)),
  );
  const next = theirs.find((base) => sharePeople(base, old, tour)) ?? theirs[0];
  const [from, to] = [enteredAt("start", old), next ? enteredAt("start", next) : null];
  return { key: [leg.id, role, from.name ?? from.address, to?.name].join(" "), role, leg, from, to };
}

function placeTyped({ name, address }: TypedPlace = { name: "", address: "" }): EnteredPlace {
  return {
    name: cleanLine(name) || null,
    address: cleanText(address) || null,
    localAddress: null,
    pin: null,
    doubted: [],
  };
}

/** Each event of the day stands for one copy at most, so a day with one lobby call still gets the second. */
function findThereAlready(copies: EventFields[], tour: PlannedTour): Set<EventFields> {
  const dates = new Set(copies.map(({ date }) => date));
  const free = new Set(tour.events.filter(({ date, cancelled }) => dates.has(date) && !cancelled));
  const hasTitleOf = (a: EventFields, b: EventFields) => searchKey(a.title) === searchKey(b.title);
  const likenesses: (typeof hasTitleOf)[] = [
    (a, b) => a.startLocal === b.startLocal && hasTitleOf(a, b),
    hasTitleOf,
    // A day has one show and one check-in, whatever they are called.
    ({ type }) => type in ROLES,
  ];
  const found = new Set<EventFields>();
  for (const isLike of likenesses) {
    for (const copy of copies.filter((one) => !found.has(one))) {
      const twin = [...free].find(
        (event) =>
          event.date === copy.date &&
          event.type === copy.type &&
          isLike(event, copy) &&
          sharePeople(event, copy, tour),
      );
      if (twin && free.delete(twin)) found.add(copy);
    }
  }
  return found;
}

/** Copies of events, some days later. In another leg, its venue and hotel take the place of the old ones. */
export function copyDay(
  events: EventFields[],
  days: number,
  tour: PlannedTour,
  options: Options = {},
): DayCopy[] {
  const { keepDetails, locale = "en", typed = {} } = options;
  const copies = events.map((event) => {
    const copy = copyEventTo(shiftDate(event.date, days), event, tour, options);
    const swaps: Swap[] = [];
    let { fields } = copy;
    for (const end of copy.changesLeg && !keepDetails ? ENDS : []) {
      const swap = swapAt(end, event, copy.fields, tour);
      if (!swap) continue;
      swaps.push(swap);
      fields = withPlace(fields, end, swap.to ?? placeTyped(typed[swap.key]));
    }
    return {
      ...copy,
      swaps,
      fields: { ...fields, title: followingTitle(event, fields, locale) ?? fields.title },
    };
  });
  const there = findThereAlready(
    copies.map(({ fields }) => fields),
    tour,
  );
  return copies.map((copy) => ({ ...copy, isThereAlready: there.has(copy.fields) }));
}

/** Each swap of some copies once, the venues first. */
export function swapsOf(copies: DayCopy[]): Swap[] {
  const byKey = new Map(copies.flatMap(({ swaps }) => swaps).map((swap) => [swap.key, swap]));
  return [...byKey.values()].sort((a, b) => Number(a.role === "hotel") - Number(b.role === "hotel"));
}
