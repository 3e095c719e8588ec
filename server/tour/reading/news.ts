import { firstOpenDate } from "@lobbycall/domain/changes/earlier";
import type { ChangeEntry, ChangesPage } from "@lobbycall/domain/schemas/change";
import { documentSchema, type TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import { and, eq } from "drizzle-orm";

import type { ListCache } from "./lists";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { readChanges, readEarlierChanges } from "../changes/queries";
import { changedSince, inTour, THE_BEGINNING } from "../conditions";
import { documents } from "../documents/tables";
import { EVENT_COLUMNS } from "../events/queries";
import { events } from "../events/tables";
import { LEG_COLUMNS } from "../legs/queries";
import { legs } from "../legs/tables";
import { type MemberRow, membersSince } from "../members/queries";
import { type Part, tombstones, type TourRow, writes } from "../tables";

export const DOCUMENT_COLUMNS = recordColumns(documents, documentSchema);

/** What changed in a tour after a cursor. It is the same for the whole crew, who share one look-up. */
export type News = {
  legs: Leg[];
  events: TourEvent[];
  members: MemberRow[];
  documents: TourDocument[];
  page: ChangesPage;
  earlierChanges: ChangeEntry[];
  deletedIds: string[];
};

const legsSince = prepared("legs_since", (db) => db.select(LEG_COLUMNS).from(legs).where(changedSince(legs)));
const eventsSince = prepared("events_since", (db) =>
  db.select(EVENT_COLUMNS).from(events).where(changedSince(events)),
);
const documentsSince = prepared("documents_since", (db) =>
  db.select(DOCUMENT_COLUMNS).from(documents).where(changedSince(documents)),
);
const tombstonesSince = prepared("tombstones_since", (db) =>
  db.select({ id: tombstones.id }).from(tombstones).where(changedSince(tombstones)),
);

const issuedCursor = prepared("issued_cursor", (db) =>
  db
    .select({ tourId: writes.tourId })
    .from(writes)
    .where(and(inTour(writes), eq(writes.cursor, given("since")))),
);

/** Any other cursor may be from before a restored backup, and then there is no telling what changed after it. */
export async function wasIssued(db: Db, tour: TourRow, since: string): Promise<boolean> {
  return (await issuedCursor(db, { tourId: tour.id, since })).length > 0;
}

export function hasChanged({ partsChangedAt }: TourRow, part: Part, since: string | null): boolean {
  return since === null || (partsChangedAt[part] ?? "") > since;
}

export async function readNews(db: Db, tour: TourRow, since: string): Promise<News> {
  const values = { tourId: tour.id, since };
  const has = (part: Part) => hasChanged(tour, part, since);
  return {
    legs: has("legs") ? await legsSince(db, values) : [],
    events: has("events") ? await eventsSince(db, values) : [],
    members: has("members") ? await membersSince(db, values) : [],
    documents: has("documents") ? await documentsSince(db, values) : [],
    page: has("changes") ? await readChanges(db, values) : { changes: [], more: false },
    earlierChanges: [],
    deletedIds: has("removed") ? (await tombstonesSince(db, values)).map(({ id }) => id) : [],
  };
}

/** All the records of one kind. A list that was kept only needs to catch up, as a phone's copy would. */
function readRecords<T extends { id: string }>(
  { db, tour, lists }: { db: Db; tour: TourRow; lists: ListCache },
  part: Part,
  recordsSince: (db: Db, values: { tourId: string; since: string }) => Promise<T[]>,
): Promise<T[]> {
  const { [part]: changedAt = tour.createdAt, removed = "" } = tour.partsChangedAt;
  return lists<T>(`${tour.id} ${part}`, removed > changedAt ? removed : changedAt, async (outdated) => {
    if (!outdated || !(await wasIssued(db, tour, outdated.version)))
      return recordsSince(db, { tourId: tour.id, since: THE_BEGINNING });
    const values = { tourId: tour.id, since: outdated.version };
    const changed = await recordsSince(db, values);
    const goneIds = new Set([...changed, ...(await tombstonesSince(db, values))].map(({ id }) => id));
    return [...outdated.list.filter(({ id }) => !goneIds.has(id)), ...changed];
  });
}

/** The news for someone who has no copy yet. */
export async function readEverything(db: Db, tour: TourRow, lists: ListCache): Promise<News> {
  const { id, cursor, partsChangedAt } = tour;
  const source = { db, tour, lists };
  const values = { tourId: id, since: THE_BEGINNING };
  const feedVersion = partsChangedAt.changes ?? "";

  const changes = await lists(
    `${id} changes`,
    feedVersion,
    async () => (await readChanges(db, values)).changes,
  );
  return {
    legs: await readRecords(source, "legs", legsSince),
    events: await readRecords(source, "events", eventsSince),
    members: await membersSince(db, values),
    documents: await readRecords(source, "documents", documentsSince),
    page: { changes, more: false },
    earlierChanges: await lists(`${id} earlier`, feedVersion + firstOpenDate(cursor), () =>
      readEarlierChanges(db, values, changes, cursor),
    ),
    deletedIds: [],
  };
}
