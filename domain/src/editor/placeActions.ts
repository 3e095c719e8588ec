import {
  END_INPUTS,
  type EventFormValues,
  type FormAction,
  type FormContext,
  type PlaceMemory,
} from "./formValues";
import { type Pin, readPastedPin } from "./pastedPin";
import { isSamePlace } from "./samePlace";
import { readSharedPlace } from "./sharedPlace";
import { type KnownPlace, pinAt, pinFields, placeFields } from "./usedBefore";
import { pickZone, zoneAtEnd } from "./zoneActions";
import { pick } from "../edits/merge";
import { unitOf } from "../edits/units";
import { EMPTY_DETAILS, type OptionalField } from "../events/fields";
import { countryOf, type End, END_FIELDS } from "../handoff/place";
import { airportCodeIn } from "../places/airportCode";
import { searchKey } from "../places/searchKey";

type Changes = Partial<EventFormValues>;

export function memoryOfPlace(name: string | null): PlaceMemory {
  return { name, own: [], dropped: {}, awaitsLookup: false, lastPin: null, confirmedPin: null };
}

export function countryAt(end: End, values: EventFormValues, { tour }: FormContext): string | null {
  return countryOf(
    zoneAtEnd(end, values),
    tour.legs.find(({ id }) => id === values.legId),
  );
}

/** The address, and then what is true of that address only. */
const whereabouts = (end: End): OptionalField[] => [...unitOf(END_FIELDS[end].address)];

function remember(values: EventFormValues, end: End, memory: Partial<PlaceMemory>): EventFormValues {
  return { ...values, places: { ...values.places, [end]: { ...values.places[end], ...memory } } };
}

/** Clears whatever came with the old place. */
function dropStale(values: EventFormValues, end: End): EventFormValues {
  const { own, dropped } = values.places[end];
  const stale = whereabouts(end).filter((field) => !own.includes(field) && values[field] !== null);
  if (stale.length === 0) return values;
  const memory = { dropped: { ...dropped, ...pick(values, stale) }, lastPin: null };
  return { ...remember(values, end, memory), ...pick(EMPTY_DETAILS, stale) };
}

/** What a new name has cleared, for as long as nobody has typed another address. */
export function droppedByName({ places }: EventFormValues, end: End): PlaceMemory["dropped"] | null {
  const { own, dropped } = places[end];
  return Object.keys(dropped).length > 0 && !own.includes(END_FIELDS[end].address) ? dropped : null;
}

/** Whether the old address or pin stays under a name that only looks alike. Bolton is one letter from Boston. */
export function isKeptUnderNewName(values: EventFormValues, end: End): boolean {
  const [old, typed] = [values.places[end].name, values[END_FIELDS[end].name]];
  return (
    old !== null && typed !== null && searchKey(old) !== searchKey(typed) && dropStale(values, end) !== values
  );
}

/** The pin that went with the old address. */
export function droppedByAddress(values: EventFormValues, end: End): Pin | null {
  return droppedByName(values, end) ? null : pinAt(end, { ...EMPTY_DETAILS, ...values.places[end].dropped });
}

function restoreDropped(values: EventFormValues, end: End): EventFormValues {
  const dropped = droppedByName(values, end);
  return dropped ? { ...remember(values, end, { dropped: {} }), ...dropped } : values;
}

function enterByHand(values: EventFormValues, end: End, entered: Changes): EventFormValues {
  const memory = values.places[end];
  const own = whereabouts(end).filter((field) => field in entered || memory.own.includes(field));
  const stillDropped = whereabouts(end).filter((field) => field in memory.dropped && !own.includes(field));
  return { ...remember(values, end, { own, dropped: pick(memory.dropped, stillDropped) }), ...entered };
}

/** Another place's name clears the address and the pin. They come back if the name does. */
export function typeName(end: End, text: string): FormAction {
  return (values) => {
    const { name } = values.places[end];
    const field = END_FIELDS[end].name;
    const code = airportCodeIn(text);
    const keepsAirport = code !== null && code === airportCodeIn(values[field]);
    const renamed = {
      ...(keepsAirport ? values : remember(values, end, { awaitsLookup: true })),
      [field]: text || null,
    };
    if (values.type === "journey_flight" && !keepsAirport)
      renamed.isZoneChosen = { ...values.isZoneChosen, [end]: false };
    const isElsewhere = name !== null && text.trim() !== "" && !isSamePlace(name, text);
    return isElsewhere ? dropStale(renamed, end) : restoreDropped(renamed, end);
  };
}

/** A new pickup at the hotel in Seoul is in Seoul's time, whichever leg it is filed under. A saved one is not moved. */
function takeZone(end: End, zone: string): FormAction {
  return (values, context) =>
    values.type === "journey_flight" || context.isNew ? pickZone(end, zone)(values, context) : {};
}

/** For a typed name that is left without a tap on a match. `zone` is that of the city that it names, if any. */
export function leaveName(end: End, zone: string | null): FormAction {
  return (values, context) => {
    const { opened } = context;
    const { name } = END_FIELDS[end];
    const isAsSaved =
      isSamePlace(opened[name], values[name]) && zoneAtEnd(end, values) === zoneAtEnd(end, opened);
    const givesZone = zone !== null && values.places[end].awaitsLookup && !isAsSaved;
    return {
      ...remember(values, end, { awaitsLookup: false }),
      ...(givesZone && takeZone(end, zone)(values, context)),
    };
  };
}

export function pickPlace(end: End, place: KnownPlace): FormAction {
  return (values, context) => ({
    ...remember(values, end, memoryOfPlace(place.name)),
    ...pick(EMPTY_DETAILS, whereabouts(end)),
    ...placeFields(end, place),
    ...takeZone(end, place.timezone)(values, context),
    [END_INPUTS[end].pinText]: null,
  });
}

/** A pin beats the text beside it, so one that came with the old address must not outlive it. */
export function typeAddress(end: End, text: string): FormAction {
  const { name, address } = END_FIELDS[end];
  const shared = readSharedPlace(text);
  return (values) => {
    const typed = dropStale(enterByHand(values, end, { [address]: shared?.address ?? (text || null) }), end);
    return shared?.name ? { ...remember(typed, end, { name: shared.name }), [name]: shared.name } : typed;
  };
}

export function typeLocalAddress(end: End, text: string): FormAction {
  const shared = readSharedPlace(text);
  const entered = shared ? [shared.name, shared.address].filter(Boolean).join("\n") : text;
  return (values) => enterByHand(values, end, { [END_FIELDS[end].localAddress]: entered || null });
}

/** For a place that only has a new name. */
export function keepPlace(end: End): FormAction {
  return (values) => remember(restoreDropped(values, end), end, { name: null });
}

/** For another place, whose name only looks like the old one's. */
export function clearPlace(end: End): FormAction {
  return (values) => dropStale(values, end);
}

export function setPin(end: End, pin: Pin | null): FormAction {
  return (values) => enterByHand(values, end, { ...pinFields(end, pin), [END_INPUTS[end].pinText]: null });
}

export function confirmPin(end: End): FormAction {
  return (values) => remember(values, end, { confirmedPin: pinAt(end, values) });
}

const readPin = (text: string, country: string | null) =>
  text.trim() ? readPastedPin(text.trim(), country) : { pin: null };

/** Text that is no pin leaves the pin as it was before the typing, or after the last paste. */
export function typePin(end: End, text: string): FormAction {
  const { pinText } = END_INPUTS[end];
  return (values, context) => {
    const oldText = values[pinText];
    const lastPin = oldText === null ? pinAt(end, values) : values.places[end].lastPin;
    const reading = readPin(text, countryAt(end, values, context));
    if (!("pin" in reading))
      return { ...remember(values, end, { lastPin }), ...pinFields(end, lastPin), [pinText]: text };
    const isPasted = text.length > (oldText?.length ?? 0) + 1;
    const typed = enterByHand(values, end, { ...pinFields(end, reading.pin), [pinText]: text });
    return remember(typed, end, { lastPin: isPasted ? reading.pin : lastPin });
  };
}

export function leavePin(end: End): FormAction {
  const { pinText } = END_INPUTS[end];
  return (values, context) =>
    "pin" in readPin(values[pinText] ?? "", countryAt(end, values, context)) ? { [pinText]: null } : {};
}
