import type { PlannedSave, Proposal } from "./plannedSave";
import { mayEditField } from "../access/permissions";
import { compareEvents } from "../day/order";
import { isOver } from "../day/over";
import { isSamePlace } from "../editor/samePlace";
import { followingTitle } from "../editor/suggestedTitle";
import { enteredAt, type EnteredPlace, withPlace } from "../editor/usedBefore";
import { eventEditBetween } from "../edits/editBetween";
import { type End, END_FIELDS, ENDS, isSamePin } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { cityOfEnd, type EndCity, isSameCity } from "../places/endCity";
import { searchKey } from "../places/searchKey";
import type { TourCopy } from "../schemas/tourRead";

/** What an edit did to the place at one end of its event. */
export type PlaceFix = { was: EnteredPlace; is: EnteredPlace; city: EndCity };

const isSameText = (a: string | null, b: string | null) =>
  a === b || searchKey(a ?? "") === searchKey(b ?? "");
const shareCity = (a: EndCity, b: EndCity) =>
  a.legs.some((leg) => b.legs.some((other) => isSameCity(leg, other)));
const isBase = ({ type }: EventFields) => type === "hotel_checkin" || type === "show";

/** The ends of events that have a name. A tour repeats its names, so each is compared once. */
function endsNamed<Event extends EventFields>(name: string | null, events: Event[]) {
  const nameAt = (event: Event, end: End) => event[END_FIELDS[end].name];
  const names = new Set(ENDS.flatMap((end) => events.map((event) => nameAt(event, end))));
  const spellings = [...names].filter((other) => isSameText(name, other));
  return ENDS.flatMap((end) =>
    events.filter((event) => spellings.includes(nameAt(event, end))).map((event) => ({ event, end })),
  );
}

function fixAt(end: End, before: EventFields, after: EventFields, copy: TourCopy): PlaceFix | null {
  const [was, is] = [enteredAt(end, before), enteredAt(end, after)];
  const isAsBefore =
    was.name === is.name &&
    was.address === is.address &&
    was.localAddress === is.localAddress &&
    isSamePin(was.pin, is.pin);
  if (isAsBefore || (was.name === null ? was.address : is.name) === null) return null;

  const city = cityOfEnd(before, end, copy);
  const hasMoved = before.legId !== after.legId && !shareCity(city, cityOfEnd(after, end, copy));
  // A van that goes to the venue in place of the hotel says nothing about the hotel.
  const goesToKnownPlace =
    !isBase(after) &&
    !isSamePlace(was.name, is.name) &&
    endsNamed(is.name, copy.events).some((other) => shareCity(city, cityOfEnd(other.event, other.end, copy)));
  return hasMoved || goesToKnownPlace ? null : { was, is, city };
}

/** What another event makes of a fix. What it knew and the edited one did not, it keeps while its address holds. */
function fixed(own: EnteredPlace, { was, is }: PlaceFix): EnteredPlace {
  const name = was.name === is.name ? own.name : is.name;
  if (!isSamePlace(was.name, is.name) && was.address !== is.address) return is;
  if (own.address === null)
    return { ...is, name, localAddress: is.localAddress ?? own.localAddress, pin: is.pin ?? own.pin };
  if (was.address !== is.address) return { ...is, name };
  return {
    ...own,
    name,
    localAddress: was.localAddress === is.localAddress ? own.localAddress : is.localAddress,
    pin: isSamePin(was.pin, is.pin) ? own.pin : is.pin,
  };
}

/**
 * The other events that a change to a place may be meant for: those that are not over and have its name, in its city,
 * with the same address or none. A promoter's copy of the tour holds only their own.
 */
export function placeFixes(
  { copy, events, isSelection }: PlannedSave,
  now: number,
): { fixes: PlaceFix[]; proposals: Proposal[] } {
  const [revision] = events;
  if (!revision?.before || events.length > 1 || isSelection) return { fixes: [], proposals: [] };
  const { before, after } = revision;
  const others = copy.events.filter(({ id }) => id !== revision.id);

  const matches = ENDS.flatMap((end) => fixAt(end, before, after, copy) ?? []).flatMap((fix) =>
    endsNamed(fix.was.name, others).flatMap(({ event, end }) => {
      const own = enteredAt(end, event);
      if (own.address === null ? own.name === null : !isSameText(own.address, fix.was.address)) return [];
      const city = cityOfEnd(event, end, copy);
      // A stopover's airport is in no city of the tour, and its address alone tells.
      const isNowhere = own.address !== null && city.legs.length + fix.city.legs.length === 0;
      if (!(shareCity(city, fix.city) || isNowhere) || isOver(event, copy.legs, now)) return [];

      const place = fixed(own, fix);
      const mayBeNamesake = own.address === null && city.legs.length + fix.city.legs.length > 2;
      const losesOwnDoor =
        own.pin !== null && !isSamePin(own.pin, fix.was.pin) && !isSamePin(own.pin, place.pin);
      const isRerouted = event.type === "journey_flight" && !isSamePlace(own.name, place.name);
      return {
        event,
        end,
        place,
        fix,
        isSure: !mayBeNamesake && !isRerouted && !(losesOwnDoor && own.address === place.address),
      };
    }),
  );

  const proposals = [...new Set(matches.map(({ event }) => event))].sort(compareEvents).flatMap((event) => {
    const own = matches.filter((match) => match.event === event);
    const placed = own.reduce<EventFields>((fields, { end, place }) => withPlace(fields, end, place), event);
    const title = mayEditField(copy.tour.role, "title") ? followingTitle(event, placed, "en") : null;
    const { set } = eventEditBetween(event, { ...placed, title: title ?? event.title });
    const isTickedAtFirst = own.every(({ isSure }) => isSure);
    return Object.keys(set).length > 0 ? { id: event.id, event, set, isTickedAtFirst } : [];
  });
  return { fixes: [...new Set(matches.map(({ fix }) => fix))], proposals };
}
