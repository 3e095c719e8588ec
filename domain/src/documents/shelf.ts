import { hotelOf } from "../day/hotel";
import type { Itinerary } from "../day/itinerary";
import { compareEvents, compareText } from "../day/order";
import { searchKey } from "../places/searchKey";
import { documentKindSchema, type TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import { dateOf, shiftDate } from "../time/dates";

export type Filed = {
  document: TourDocument;
  event: TourEvent | null;
  /** Whose it is, if they are still on the tour. */
  holder: Member | null;
  isForMe: boolean;
  /** It has no holder, though others of its kind on its event have: it may be any one person's. */
  isLeftOpen: boolean;
  /** For me, or for nobody in particular on no event but mine, unless I have my own there. */
  isMine: boolean;
};

/** A tour's documents as one person looks through them. Each list has mine first, and the dates are in order. */
export type Shelf = {
  itinerary: Itinerary;
  byId: Map<string, Filed>;
  byDate: Map<string, Filed[]>;
  byEvent: Map<string, Filed[]>;
};

const DAYS_AHEAD = 3;

const closeness = ({ document, isForMe, isMine }: Filed) =>
  !isMine ? 3 : document.formerFlightNumber ? 2 : isForMe ? 0 : 1;
/** The passes of one flight make a set, and so do the vouchers of one stay. */
const setOf = ({ eventId, kind, formerFlightNumber }: TourDocument) =>
  [eventId, kind, formerFlightNumber].join();
const kindOrder = ({ document }: Filed) => documentKindSchema.options.indexOf(document.kind);

function compareFiled(a: Filed, b: Filed): number {
  return (
    closeness(a) - closeness(b) ||
    (a.event && b.event ? compareEvents(a.event, b.event) : Number(!a.event) - Number(!b.event)) ||
    kindOrder(a) - kindOrder(b) ||
    compareText(a.document.fileName.toLowerCase(), b.document.fileName.toLowerCase()) ||
    compareText(a.document.id, b.document.id)
  );
}

function grouped(all: Filed[], keyOf: (filed: Filed) => string | null): Map<string, Filed[]> {
  const groups = new Map<string, Filed[]>();
  for (const filed of all) {
    const key = keyOf(filed);
    if (key !== null && !groups.get(key)?.push(filed)) groups.set(key, [filed]);
  }
  for (const group of groups.values()) group.sort(compareFiled);
  return new Map([...groups].sort(([a], [b]) => compareText(a, b)));
}

function index(itinerary: Itinerary, documents: TourDocument[]): Shelf {
  const members = new Map(itinerary.members.map((member) => [member.userId, member]));
  const held = documents.filter(({ forUserId, eventId, kind }) => forUserId && eventId && kind !== "other");
  const heldSets = new Set(held.map(setOf));
  const mySets = new Set(held.filter(({ forUserId }) => forUserId === itinerary.userId).map(setOf));
  const all = documents.map((document): Filed => {
    const event = itinerary.byId.get(document.eventId ?? "") ?? null;
    const isForMe = document.forUserId === itinerary.userId;
    const isUnheld = document.forUserId === null;
    const isOfMyEvent = itinerary.isMine(event ?? { connectedUserIds: document.formerTravellerIds });
    return {
      document,
      event,
      holder: members.get(document.forUserId ?? "") ?? null,
      isForMe,
      isLeftOpen: isUnheld && heldSets.has(setOf(document)),
      isMine: isForMe || (isUnheld && isOfMyEvent && !mySets.has(setOf(document))),
    };
  });
  return {
    itinerary,
    byId: new Map(all.map((filed) => [filed.document.id, filed])),
    byDate: grouped(all, ({ document }) => document.date),
    byEvent: grouped(all, ({ document }) => document.eventId),
  };
}

const indexed = new WeakMap<TourDocument[], Shelf>();

/** Gives the same object for as long as the tour's records stay the same. */
export function shelfOf(itinerary: Itinerary, documents: TourDocument[]): Shelf {
  const known = indexed.get(documents);
  if (known?.itinerary === itinerary) return known;
  const shelf = index(itinerary, documents);
  indexed.set(documents, shelf);
  return shelf;
}

export function myDocumentsOf(shelf: Shelf, eventId: string): Filed[] {
  return shelf.byEvent.get(eventId)?.filter(({ isMine }) => isMine) ?? [];
}

/** The tickets that an event still has from before it was rebooked. */
export function formerPassesOf(shelf: Shelf, eventId: string): TourDocument[] {
  return (
    shelf.byEvent.get(eventId)?.flatMap(({ document }) => (document.formerFlightNumber ? document : [])) ?? []
  );
}

/** Whether each typed word is part of the file's name, its holder's or its event's. */
export function matchesSearch({ document, holder, event }: Filed, typed: string): boolean {
  const known = searchKey(
    [document.fileName, holder?.displayName, event?.title, event?.flightNumber].join(" "),
  );
  return typed.split(/\s+/).every((word) => known.includes(searchKey(word)));
}

/** My documents for today and the two days after it, with those of a stay or a journey that is not over yet. */
export function myNextDays({ byDate, itinerary }: Shelf, today: string): Filed[] {
  const last = shiftDate(today, DAYS_AHEAD - 1);
  const tonight = hotelOf(itinerary, today)?.stay;
  const overlaps = (from: string, to: string) => from <= last && (to > from ? to : from) >= today;
  const isNeeded = ({ document, event }: Filed) =>
    overlaps(document.date, document.date) ||
    (event !== null &&
      (event === tonight || overlaps(event.date, dateOf(event.endLocal ?? event.startLocal ?? event.date))));
  return [...byDate.values()].flat().filter((filed) => filed.isMine && isNeeded(filed));
}
