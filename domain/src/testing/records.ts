import { withAutomaticFlags } from "../edits/eventRules";
import { EMPTY_DETAILS } from "../events/fields";
import { NO_MEMBER_DETAILS } from "../inputs/member";
import type { ChangeEntry } from "../schemas/change";
import { AS_UPLOADED, type TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Member } from "../schemas/member";
import type { Tour } from "../schemas/tour";
import type { TourCopy } from "../schemas/tourRead";

/** A UUID that sorts by its number. */
export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;

export const TOUR_ID = uuid(1);
export const LEG_ID = uuid(2);
export const OWNER_ID = uuid(3);

const CREATED = "2027-01-01T00:00:00.000Z";

let lastId = 1_000_000;

/** The count runs on through all the files of a worker, so it starts above any number that a test gives to `uuid`. */
export const nextId = () => uuid(++lastId);

export function anEvent(fields: Partial<TourEvent> = {}): TourEvent {
  const event: TourEvent = {
    ...EMPTY_DETAILS,
    id: nextId(),
    tourId: TOUR_ID,
    legId: LEG_ID,
    type: "pickup",
    title: "Van to the airport",
    date: fields.startLocal?.slice(0, 10) ?? "2027-03-05",
    timezone: "Asia/Seoul",
    flightStatus: null,
    updatedBy: OWNER_ID,
    updatedAt: CREATED,
    ...fields,
  };
  return { ...event, unconfirmedFields: withAutomaticFlags(event.unconfirmedFields, event) };
}

export function aLeg(fields: Partial<Leg> = {}): Leg {
  const place = { city: "Seoul", countryCode: "KR", timezone: "Asia/Seoul" };
  return {
    id: LEG_ID,
    tourId: TOUR_ID,
    ...place,
    startDate: "2027-03-01",
    endDate: "2027-03-05",
    sortIndex: 0,
    ...fields,
  };
}

export function aMember(fields: Partial<Member> = {}): Member {
  const person = { userId: nextId(), displayName: "Mina", email: "mina@example.com" };
  return {
    tourId: TOUR_ID,
    ...person,
    ...NO_MEMBER_DETAILS,
    role: "member",
    status: "active",
    invitedAt: CREATED,
    seenAt: CREATED,
    seenEvents: {},
    formerIds: [],
    ...fields,
  };
}

export function aTour(fields: Partial<Tour> = {}): Tour {
  return {
    id: TOUR_ID,
    ownerId: OWNER_ID,
    name: "Spring 2027",
    defaultTimezone: "Asia/Seoul",
    status: "active",
    createdAt: CREATED,
    updatedAt: CREATED,
    startDate: "2027-03-01",
    endDate: "2027-03-05",
    memberCount: 1,
    role: "owner",
    ...fields,
  };
}

export function anEntry(event: TourEvent, fields: Partial<ChangeEntry> = {}): ChangeEntry {
  const id = nextId();
  return {
    id,
    tourId: event.tourId,
    eventId: event.id,
    documentId: null,
    field: "event",
    oldValue: null,
    newValue: event.title,
    alsoReplaced: null,
    changedBy: OWNER_ID,
    changedByName: "Marcus",
    changedAt: CREATED,
    editId: id,
    reason: null,
    restoredFrom: null,
    eventTitle: event.title,
    eventDate: event.date,
    eventType: event.type,
    ...fields,
  };
}

export function aDocument(fields: Partial<TourDocument> = {}): TourDocument {
  const id = nextId();
  return {
    id,
    tourId: TOUR_ID,
    eventId: null,
    date: "2027-03-05",
    kind: "ticket",
    fileName: "ticket.pdf",
    mimeType: "application/pdf",
    sizeBytes: 1000,
    sha256: "0".repeat(64),
    storagePath: id,
    forUserId: null,
    ...AS_UPLOADED,
    uploadedBy: OWNER_ID,
    createdAt: CREATED,
    ...fields,
  };
}

export function aCopy(fields: Partial<TourCopy> = {}): TourCopy {
  const members = [aMember({ userId: OWNER_ID, role: "owner", displayName: "Marcus" })];
  const lists = {
    legs: [aLeg()],
    parties: [],
    events: [],
    members,
    documents: [],
    changes: [],
    earlierChanges: [],
  };
  return { cursor: CREATED, tour: aTour(), ...lists, unseenChanges: 0, ...fields };
}
