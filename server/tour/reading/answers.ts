import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { visibleMembers } from "@lobbycall/domain/access/visibility";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { and } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { prepared } from "../../platform/db/prepared";
import { type Access, cursorOf } from "../access";
import { countUnseen, readChanges, readEarlierChanges } from "../changes/queries";
import { changedSince, THE_BEGINNING } from "../conditions";
import { DOCUMENT_COLUMNS, hasChanged, type News } from "./news";
import { readPromoterView } from "./promoterView";
import { toTour } from "./tourAsSeen";
import { documents } from "../documents/tables";
import { isConnected } from "../events/queries";
import type { MemberRow } from "../members/queries";

// `since` is null for a full read. `more` says that the entries after it exceed a page.

const connectedDocumentsSince = prepared("connected_documents_since", (db) =>
  db
    .select(DOCUMENT_COLUMNS)
    .from(documents)
    .where(and(changedSince(documents), isConnected(db, documents.eventId))),
);

export const NO_NEWS = {
  full: false,
  tour: null,
  legs: [],
  events: [],
  members: [],
  documents: [],
  changes: [],
  earlierChanges: [],
  removed: [],
} satisfies Partial<TourRead>;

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

export function crewAnswer(access: Access, since: string | null, news: News): TourRead & { more: boolean } {
  const { tour, viewer } = access;
  const members = newMembers(viewer, news.members, since);
  const goneIds = members.filter(({ status }) => status === "removed").map(({ userId }) => userId);
  return {
    cursor: cursorOf(access),
    full: since === null,
    tour: hasChanged(tour, "tour", since) ? toTour(access) : null,
    legs: news.legs,
    events: news.events,
    members: visibleMembers(viewer, members, news.events),
    documents: news.documents,
    ...news.page,
    earlierChanges: news.earlierChanges,
    unseenChanges: tour.entryCount - viewer.knownEntries,
    removed: since === null ? [] : [...news.deletedIds, ...goneIds],
  };
}

/** Whatever a promoter must drop resets them, so `removed` never has to name it. */
export async function promoterAnswer(
  db: Db,
  access: Access,
  since: string | null,
): Promise<TourRead & { more: boolean }> {
  const { tour, viewer } = access;
  const scope = { tourId: tour.id, userId: viewer.userId, promoterId: viewer.userId };
  const head = {
    cursor: cursorOf(access),
    full: since === null,
    unseenChanges: await countUnseen(db, { ...scope, since: viewer.seenAt ?? THE_BEGINNING }),
    earlierChanges: [],
    removed: [],
  };
  if (since !== null && since >= head.cursor) return { ...NO_NEWS, ...head, more: false };

  const values = { ...scope, since: since ?? THE_BEGINNING };
  const view = await readPromoterView(db, access);
  const page = await readChanges(db, values);
  const legs = newRecords(view.legs, since);
  const isTourNew = since === null || tour.updatedAt > since;
  const maySumDiffer = legs.length + newRecords(view.members, since).length > 0;
  return {
    ...head,
    tour: isTourNew || maySumDiffer ? toTour(access, view.summary) : null,
    legs,
    events: newRecords(view.events, since),
    members: visibleMembers(viewer, newMembers(viewer, view.members, since), newRecords(view.events, null)),
    documents: await connectedDocumentsSince(db, values),
    ...page,
    ...(head.full && { earlierChanges: await readEarlierChanges(db, scope, page.changes, head.cursor) }),
  };
}
