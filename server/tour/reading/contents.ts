import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { memberAsSeenBy, visibleMembers, visibleParties } from "@lobbycall/domain/access/visibility";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { listsOf } from "@lobbycall/domain/tours/kinds";
import { and } from "drizzle-orm";

import { hasChanged, type News } from "./news";
import { mayViewHaveChanged, readPromoterView } from "./promoterView";
import { toTour } from "./tourAsSeen";
import type { Db } from "../../platform/db/db";
import { prepared } from "../../platform/db/prepared";
import { type Access, type BriefAccess, cursorOf } from "../access";
import { readChanges, readEarlierChanges } from "../changes/queries";
import { countUnseenByCrew, countUnseenByPromoter } from "../changes/unseen";
import { changedSince, THE_BEGINNING } from "../conditions";
import { DOCUMENT_COLUMNS } from "../documents/queries";
import { documents } from "../documents/tables";
import {
  connectedEventIds,
  connectedEventIdsSince,
  isConnected,
  partiesOnConnectedEvents,
} from "../events/queries";
import type { MemberRow } from "../members/queries";
import { partiesSince } from "../parties/queries";
import type { Part } from "../tables";

/** A tour's read before it is turned into text. The events and `shared` are the same for many readers. */
export type Contents = Pick<News, "eventIds" | "events" | "more"> &
  (
    | { shared: News["lists"]; own: Omit<TourRead, "events" | keyof News["lists"]> }
    | { shared: null; own: Omit<TourRead, "events"> }
  );

const connectedDocumentsSince = prepared("connected_documents_since", (db) =>
  db
    .select(DOCUMENT_COLUMNS)
    .from(documents)
    .where(and(changedSince(documents), isConnected(db, documents.eventId))),
);

function emptyContents(cursor: string, unseenChanges: number): Contents {
  const { events: _, ...lists } = listsOf(() => []);
  const entries = { changes: [], earlierChanges: [], unseenChanges };
  const own = { cursor, full: false, tour: null, ...lists, ...entries, removed: [] };
  return { eventIds: [], shared: null, own, more: false };
}

export function hasNews({ eventIds, shared, own }: Contents): boolean {
  const fields = [eventIds, ...Object.values(shared ?? {}), ...Object.values(own)];
  return own.full || own.tour !== null || fields.some((field) => Array.isArray(field) && field.length > 0);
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

export function crewContents(access: BriefAccess, since: string | null, news: News): Contents {
  const { tour, viewer } = access;
  const { lists, eventIds, events, removed, more } = news;
  const members = newMembers(viewer, news.members, since);
  const goneIds = members.filter(({ status }) => status === "removed").map(({ userId }) => userId);
  const own = {
    cursor: cursorOf(access),
    full: since === null,
    tour: hasChanged(tour, "tour", since) ? toTour(access) : null,
    members: visibleMembers(viewer, members, []),
    unseenChanges: countUnseenByCrew(access),
    removed: since === null ? [] : [...removed.map(({ id }) => id), ...goneIds],
  };
  return { eventIds, events, shared: lists, own, more };
}

async function partiesOfPromoter(
  db: Db,
  viewer: Viewer,
  values: { tourId: string; since: string },
): Promise<Party[]> {
  const partyIds = await partiesOnConnectedEvents(db, { ...values, userId: viewer.userId });
  return visibleParties(viewer, await partiesSince(db, values), [{ partyIds }]);
}

/** Whatever a promoter must drop resets them, so `removed` never has to name it. */
export async function promoterContents(db: Db, access: Access, since: string | null): Promise<Contents> {
  const { tour, viewer } = access;
  const cursor = cursorOf(access);
  const unseenChanges = await countUnseenByPromoter(db, access);
  if (since !== null && since >= cursor) return emptyContents(cursor, unseenChanges);

  const scope = { tourId: tour.id, userId: viewer.userId, promoterId: viewer.userId };
  const values = { ...scope, since: since ?? THE_BEGINNING };
  const has = (part: Part) => hasChanged(tour, part, since);
  const view = (await mayViewHaveChanged(db, access, since)) ? await readPromoterView(db, access) : null;
  const { changes, more } = await readChanges(db, { ...scope, since: since ?? undefined });
  const legs = newRecords(view?.legs ?? [], since);
  const members = view?.members ?? [];
  const isTourNew = since === null || tour.updatedAt > since;
  const maySumDiffer = legs.length + newRecords(members, since).length > 0;
  const own = {
    cursor,
    full: since === null,
    tour: view && (isTourNew || maySumDiffer) ? toTour(access, view.summary) : null,
    legs,
    members: newMembers(viewer, members, since).map((member) => memberAsSeenBy(viewer, member)),
    parties: has("parties") ? await partiesOfPromoter(db, viewer, values) : [],
    documents: has("documents") ? await connectedDocumentsSince(db, values) : [],
    changes,
    earlierChanges: since ? [] : await readEarlierChanges(db, scope, changes, cursor),
    unseenChanges,
    removed: [],
  };
  const eventIds = await (since ? connectedEventIdsSince : connectedEventIds)(db, values);
  return { eventIds, shared: null, own, more };
}
