import type { Itinerary } from "../day/itinerary";
import { placeInDay } from "../day/order";
import { fieldsWhere } from "../events/fields";
import { whichAreOfParty } from "../parties/roster";
import { searchKey } from "../places/searchKey";
import type { TourEvent } from "../schemas/event";
import type { Party } from "../schemas/party";

const SEARCHED = fieldsWhere("isFreeText", true);

/** Kept from one typed letter to the next, and through a save of any other event. */
const knownKeys = new WeakMap<TourEvent, string>();

function keyOf(event: TourEvent): string {
  const key = knownKeys.get(event) ?? searchKey(SEARCHED.map((field) => event[field]).join(" "));
  knownKeys.set(event, key);
  return key;
}

/** Works out beforehand what finding an event and listing it in order will need. */
export function prepareForSearch(event: TourEvent): void {
  keyOf(event);
  placeInDay(event);
}

/** The events of a party's day, if one is given, that have each typed word in their texts, city or parties. */
export function whichAreFound(tour: Itinerary, typed: string, party?: Party): (event: TourEvent) => boolean {
  const words = typed.split(/\s+/).map(searchKey).filter(Boolean);
  const isOfParty = party ? whichAreOfParty(party, tour) : () => true;
  if (words.length === 0) return isOfParty;
  const names = new Map([
    ...tour.legs.map(({ id, city }) => [id, searchKey(city)] as const),
    ...tour.parties.map(({ id, name }) => [id, searchKey(name)] as const),
  ]);
  return (event) => {
    const keys = [keyOf(event), ...[event.legId, ...event.partyIds].map((id) => names.get(id))];
    return words.every((word) => keys.some((key) => key?.includes(word))) && isOfParty(event);
  };
}
