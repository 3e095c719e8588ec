import { readChanges, readEarlierChanges } from "../../changes/queries";
import { type MemberRow, membersSince } from "../../crew/queries";
import { recordColumns } from "../../db/columns";
import type { Db } from "../../db/db";
import { prepared } from "../../db/prepared";
import { documents } from "../../documents/tables";
import { EVENT_COLUMNS } from "../../events/queries";
import { events } from "../../events/tables";
import { changedSince, THE_BEGINNING } from "../conditions";
import { LEG_COLUMNS } from "../legQueries";
import { legs, type Part, tombstones, type TourRow } from "../tables";
import type { ListCache } from "./lists";
import { firstOpenDate } from "@lobbycall/domain/changes/earlier";
import type { ChangeEntry, ChangesPage } from "@lobbycall/domain/schemas/change";
import { documentSchema, type TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";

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

/** The news for someone who has no copy yet. */
export async function readEverything(db: Db, tour: TourRow, lists: ListCache): Promise<News> {
  const { id, cursor, partsChangedAt } = tour;
  const values = { tourId: id, since: THE_BEGINNING };
  const versionOf = (part: Part) => `${partsChangedAt[part]} ${partsChangedAt.removed}`;
  const list = <T>(part: Part, read: () => Promise<T[]>) => lists(`${id} ${part}`, versionOf(part), read);

  const changes = await list("changes", async () => (await readChanges(db, values)).changes);
  return {
    legs: await list("legs", () => legsSince(db, values)),
    events: await list("events", () => eventsSince(db, values)),
    members: await membersSince(db, values),
    documents: await list("documents", () => documentsSince(db, values)),
    page: { changes, more: false },
    earlierChanges: await lists(`${id} earlier`, versionOf("changes") + firstOpenDate(cursor), () =>
      readEarlierChanges(db, values, changes, cursor),
    ),
    deletedIds: [],
  };
}
