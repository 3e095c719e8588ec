import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { ALL_KINDS, type Kind } from "@lobbycall/domain/tours/kinds";
import { and, eq } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { readChanges, readEarlierChanges } from "../changes/queries";
import { changedSince, inTour, THE_BEGINNING } from "../conditions";
import { type Changed, STORED_KINDS } from "../kinds";
import { type Part, tombstones, type TourRow, writes } from "../tables";

/** The long lists of a tour's read, which look the same to the whole crew. */
export type SharedLists = Pick<TourRead, Exclude<Kind, "members"> | "changes" | "earlierChanges">;

/** What changed in a tour after a cursor. `more` says that its entries exceed a page. */
export type News = {
  shared: SharedLists;
  members: Changed<"members">[];
  deletedIds: string[];
  more: boolean;
};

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

/** `since` is null for someone who has no copy yet. They get the news from the beginning, less what is gone. */
export async function readNews(db: Db, tour: TourRow, since: string | null): Promise<News> {
  const values = { tourId: tour.id, since: since ?? THE_BEGINNING };
  const has = (part: Part) => hasChanged(tour, part, since);

  const changed = [];
  for (const kind of ALL_KINDS)
    changed.push([kind, has(kind) ? await STORED_KINDS[kind].readSince(db, values) : []]);
  const { members, ...lists }: { [K in Kind]: Changed<K>[] } = Object.fromEntries(changed);

  const { changes, more } = has("changes") ? await readChanges(db, values) : { changes: [], more: false };
  const earlierChanges = since ? [] : await readEarlierChanges(db, values, changes, tour.cursor);
  const deleted = since && has("removed") ? await tombstonesSince(db, values) : [];
  return {
    shared: { ...lists, changes, earlierChanges },
    members,
    deletedIds: deleted.map(({ id }) => id),
    more,
  };
}
