import type { Viewer } from "@lobbycall/domain/access/permissions";
import type { Restorable } from "@lobbycall/domain/batch/workspace";
import type { EntryDraft, Save } from "@lobbycall/domain/changes/entries";
import type { Author, Stamped, Stamps } from "@lobbycall/domain/edits/merge";
import { NO_MEMBER_DETAILS } from "@lobbycall/domain/inputs/member";
import type { Holdings } from "@lobbycall/domain/plans/grants";
import { Refusal } from "@lobbycall/domain/refusal";
import type { EditResult } from "@lobbycall/domain/schemas/batch";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import type { LocationShare } from "@lobbycall/domain/schemas/location";
import type { Invite, Member } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { User } from "@lobbycall/domain/schemas/user";
import { nextCursor } from "@lobbycall/domain/tours/cursor";
import { ALL_KINDS, type Kind } from "@lobbycall/domain/tours/kinds";

import { newId } from "../../mobile/src/device/newId";

/** What is held of one record of each kind. */
type Held = {
  legs: Stamped<Leg>;
  parties: Stamped<Party>;
  events: Stamped<TourEvent> & { connectedAt: Record<string, string> };
  members: Member & {
    removedAt: string | null;
    hasLeft?: boolean;
    switchedAt?: string;
    /** The cursor at which each of their events was deleted. */
    deletedEvents: Map<string, string>;
  };
  documents: { record: TourDocument; bytes: Uint8Array<ArrayBuffer> };
};
type HeldRecords = { [K in Kind]: Map<string, Held[K]> };

export const noRecords = () => Object.fromEntries(ALL_KINDS.map((kind) => [kind, new Map()])) as HeldRecords;

export type Receipt = { conflicts: Conflict[]; results: EditResult[] };

export type HeldTour = HeldRecords & {
  record: Omit<Tour, "startDate" | "endDate" | "memberCount" | "role">;
  stamps: Stamps;
  cursor: string;
  /** By code. */
  invites: Map<string, Invite & { madeAt: string; inviteeId: string | null }>;
  shares: Map<string, LocationShare>;
  /** Newest first. */
  changes: ChangeEntry[];
  deletedIds: Set<string>;
  restorables: Map<string, Restorable>;
  /** The cursors of the saves whose reasons promoters get. */
  toldToPromoters: Set<string>;
  /** The first answer to each edit or batch, by user and `editId`. */
  receipts: Map<string, Receipt>;
};

export type World = {
  now(): number;
  accounts: Map<string, { user: User; holdings: Holdings; calendarLinkedAt?: string }>;
  /** User ids by token. */
  sessions: Map<string, string>;
  tours: Map<string, HeldTour>;
};

/** One backend's way into the world. `author` refuses when its token has no session. */
export type Caller = { world: World; token: string | null; author(): Author };

export function found<T>(value: T | undefined | false): T {
  if (!value) throw new Refusal("not_found");
  return value;
}

export const recordsOf = <T>(held: Map<string, { record: T }>) =>
  [...held.values()].map(({ record }) => record);

export const nowIn = (world: World) => new Date(world.now()).toISOString();

export function activeMember(tour: HeldTour | undefined, userId: string) {
  const member = tour?.members.get(userId);
  return member?.status === "active" ? member : undefined;
}

export function accessTo({ world, author }: Caller, tourId: string) {
  const tour = world.tours.get(tourId);
  const viewer = found(activeMember(tour, author().userId));
  return { tour: found(tour), viewer };
}

/** Moves the tour's cursor on, and returns what signs the entries of this write. */
export function beginWrite({ world, author }: Caller, tour: HeldTour): Save {
  tour.cursor = nextCursor(tour.cursor, world.now());
  return { editId: newId(), changedAt: tour.cursor, author: author() };
}

export function log(tour: HeldTour, entries: EntryDraft[]): void {
  tour.changes.unshift(...entries.map((entry) => ({ ...entry, id: newId() })));
}

export function addMember(tour: HeldTour, person: Viewer & Pick<Member, "status" | "displayName" | "email">) {
  const { record, cursor } = tour;
  const seenAt = person.status === "active" ? cursor : null;
  const member = {
    ...NO_MEMBER_DETAILS,
    ...person,
    tourId: record.id,
    invitedAt: cursor,
    seenAt,
    seenEvents: {},
    formerIds: [],
    removedAt: null,
    deletedEvents: new Map(),
  };
  return found(tour.members.set(person.userId, member).get(person.userId));
}
