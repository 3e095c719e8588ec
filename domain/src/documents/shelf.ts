import { hotelOf } from "../day/hotel";
import type { Itinerary } from "../day/itinerary";
import { compareEvents, compareText } from "../day/order";
import { onceEach } from "../onceEach";
import { searchKey } from "../places/searchKey";
import { groupedBy } from "../review/grouped";
import { documentKindSchema, type TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import { dateOf, shiftDate } from "../time/dates";
import { indexById } from "../tours/indexById";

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

/** Works out only what it is asked for, since a screen shows a few documents of thousands. */
type Lookup<Found> = { get(key: string): Found | undefined };

/** A tour's documents as one person looks through them. Each list has mine first. */
export type Shelf = {
  itinerary: Itinerary;
  documents: TourDocument[];
  byId: Lookup<Filed>;
  byDate: Lookup<Filed[]>;
  byEvent: Lookup<Filed[]>;
};

const DAYS_AHEAD = 3;

const closeness = ({ document, isForMe, isMine }: Filed) =>
  !isMine ? 3 : document.formerFlightNumber ? 2 : isForMe ? 0 : 1;
/** The passes of one flight make a set, and so do the vouchers of one stay. */
const areOfOneSet = (a: TourDocument, b: TourDocument) =>
  a.kind !== "other" && a.kind === b.kind && a.formerFlightNumber === b.formerFlightNumber;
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

const groupByDate = onceEach((documents: TourDocument[]) => groupedBy(documents, ({ date }) => date));
const groupByEvent = onceEach((documents: TourDocument[]) => groupedBy(documents, ({ eventId }) => eventId));

function index(itinerary: Itinerary, documents: TourDocument[]): Shelf {
  const { userId } = itinerary;
  const members = new Map(itinerary.members.map((member) => [member.userId, member]));

  const file = onceEach((document: TourDocument): Filed => {
    const { eventId, forUserId } = document;
    const event = itinerary.byId.get(eventId ?? "") ?? null;
    const alongside = forUserId === null && eventId !== null ? groupByEvent(documents).get(eventId) : null;
    const held = alongside?.filter((other) => other.forUserId && areOfOneSet(other, document)) ?? [];
    const isForAnyOfUs =
      forUserId === null && itinerary.isMine(event ?? { connectedUserIds: document.formerTravellerIds });
    return {
      document,
      event,
      holder: members.get(forUserId ?? "") ?? null,
      isForMe: forUserId === userId,
      isLeftOpen: held.length > 0,
      isMine: forUserId === userId || (isForAnyOfUs && !held.some((other) => other.forUserId === userId)),
    };
  });
  const fileInOrder = onceEach((group: TourDocument[]) => group.map(file).sort(compareFiled));
  const one = (document?: TourDocument) => document && file(document);
  const all = (group?: TourDocument[]) => group && fileInOrder(group);

  return {
    itinerary,
    documents,
    byId: { get: (id) => one(indexById(documents).get(id)) },
    byDate: { get: (date) => all(groupByDate(documents).get(date)) },
    byEvent: { get: (eventId) => all(groupByEvent(documents).get(eventId)) },
  };
}

const shelvesOf = onceEach((itinerary: Itinerary) =>
  onceEach((documents: TourDocument[]) => index(itinerary, documents)),
);

/** Gives the same object for as long as the tour's records stay the same. */
export const shelfOf = (itinerary: Itinerary, documents: TourDocument[]): Shelf =>
  shelvesOf(itinerary)(documents);

/** Each date of these documents, in order, with all that the shelf has for it. */
export function daysOf(shelf: Shelf, documents = shelf.documents): [string, Filed[]][] {
  const dates = [...new Set(documents.map(({ date }) => date))].sort();
  return dates.map((date) => [date, shelf.byDate.get(date) ?? []]);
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
export function myNextDays(shelf: Shelf, today: string): Filed[] {
  const { itinerary, documents } = shelf;
  const last = shiftDate(today, DAYS_AHEAD - 1);
  const tonight = hotelOf(itinerary, today)?.stay;
  const overlaps = (from: string, to: string) => from <= last && (to > from ? to : from) >= today;
  function isNeeded({ date, eventId }: TourDocument): boolean {
    if (overlaps(date, date)) return true;
    const event = itinerary.byId.get(eventId ?? "");
    if (!event) return false;
    return (
      event === tonight || overlaps(event.date, dateOf(event.endLocal ?? event.startLocal ?? event.date))
    );
  }
  return daysOf(shelf, documents.filter(isNeeded))
    .flatMap(([, day]) => day)
    .filter(({ document, isMine }) => isMine && isNeeded(document));
}
