import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { visibleMembers, visibleParties } from "@lobbycall/domain/access/visibility";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { ALL_KINDS, listsOf } from "@lobbycall/domain/tours/kinds";
import { and } from "drizzle-orm";

import { hasChanged, type News, type SharedLists } from "./news";
import { readPromoterView } from "./promoterView";
import { toTour } from "./tourAsSeen";
import type { Db } from "../../platform/db/db";
import { prepared } from "../../platform/db/prepared";
import { type Access, cursorOf } from "../access";
import { readChanges, readEarlierChanges } from "../changes/queries";
import { countUnseen } from "../changes/unseen";
import { changedSince, THE_BEGINNING } from "../conditions";
import { DOCUMENT_COLUMNS } from "../documents/queries";
import { documents } from "../documents/tables";
import { isConnected } from "../events/queries";
import type { MemberRow } from "../members/queries";
import { partiesSince } from "../parties/queries";

/**
 * A tour's read in two parts: `shared` is one object for all who asked the same at the same moment.
 * `more` says that the entries after the cursor exceed a page.
 */
export type Answer = { shared: SharedLists; own: Omit<TourRead, keyof SharedLists>; more: boolean };

const connectedDocumentsSince = prepared("connected_documents_since", (db) =>
  db
    .select(DOCUMENT_COLUMNS)
    .from(documents)
    .where(and(changedSince(documents), isConnected(db, documents.eventId))),
);

export function emptyAnswer(cursor: string, unseenChanges: number): Answer {
  const { members, ...lists } = listsOf(() => []);
  return {
    shared: { ...lists, changes: [], earlierChanges: [] },
    own: { cursor, full: false, tour: null, members, unseenChanges, removed: [] },
    more: false,
  };
}

export function hasNews({ shared, own }: Answer): boolean {
  const read = { ...shared, ...own };
  const lists = [...ALL_KINDS, "changes", "removed"] as const;
  return read.full || read.tour !== null || lists.some((list) => read[list].length > 0);
}

// Below, `since` is null for a full read.

function newRecords<T>(rows: { record: T; changedAt: string }[], since: string | null): T[] {
  return rows.filter(({ changedAt }) => since === null || changedAt > since).map(({ record }) => record);
}

/** A seen mark is news only to those who are shown it. */
function newMembers(viewer: Viewer, rows: MemberRow[], since: string | null): Member[] {
  const dated = rows.map(({ record, changedAt, seenChangedAt }) => {
    const showsMark = record.userId === viewer.userId || may(viewer.role, "seeWhoHasSeen");
    return { record, changedAt: showsMark && seenChangedAt > changedAt ? seenChangedAt : changedAt };
  });
  return newRecords(dated, since);
}

export async function crewAnswer(db: Db, access: Access, since: string | null, news: News): Promise<Answer> {
  const { tour, viewer } = access;
  const { shared, deletedIds, more } = news;
  const members = newMembers(viewer, news.members, since);
  const goneIds = members.filter(({ status }) => status === "removed").map(({ userId }) => userId);
  const own = {
    cursor: cursorOf(access),
    full: since === null,
    tour: hasChanged(tour, "tour", since) ? toTour(access) : null,
    members: visibleMembers(viewer, members, shared.events),
    unseenChanges: await countUnseen(db, access),
    removed: since === null ? [] : [...deletedIds, ...goneIds],
  };
  return { shared, own, more };
}

/** Whatever a promoter must drop resets them, so `removed` never has to name it. */
export async function promoterAnswer(db: Db, access: Access, since: string | null): Promise<Answer> {
  const { tour, viewer } = access;
  const cursor = cursorOf(access);
  const unseenChanges = await countUnseen(db, access);
  if (since !== null && since >= cursor) return emptyAnswer(cursor, unseenChanges);

  const scope = { tourId: tour.id, userId: viewer.userId, promoterId: viewer.userId };
  const values = { ...scope, since: since ?? THE_BEGINNING };
  const view = await readPromoterView(db, access);
  const { changes, more } = await readChanges(db, values);
  const theirEvents = newRecords(view.events, null);
  const parties = hasChanged(tour, "parties", since) ? await partiesSince(db, values) : [];
  const shared = {
    legs: newRecords(view.legs, since),
    parties: visibleParties(viewer, parties, theirEvents),
    events: newRecords(view.events, since),
    documents: await connectedDocumentsSince(db, values),
    changes,
    earlierChanges: since ? [] : await readEarlierChanges(db, scope, changes, cursor),
  };
  const isTourNew = since === null || tour.updatedAt > since;
  const maySumDiffer = shared.legs.length + newRecords(view.members, since).length > 0;
  const own = {
    cursor,
    full: since === null,
    tour: isTourNew || maySumDiffer ? toTour(access, view.summary) : null,
    members: visibleMembers(viewer, newMembers(viewer, view.members, since), theirEvents),
    unseenChanges,
    removed: [],
  };
  return { shared, own, more };
}
