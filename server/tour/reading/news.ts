import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { ALL_KINDS, type Kind } from "@lobbycall/domain/tours/kinds";

import type { Db } from "../../platform/db/db";
import { prepared } from "../../platform/db/prepared";
import { readChanges, readEarlierChanges } from "../changes/queries";
import { changedSince, THE_BEGINNING } from "../conditions";
import { fewEventsSince } from "../events/queries";
import { type Changed, STORED_KINDS } from "../kinds";
import { type Part, tombstones, type TourRow } from "../tables";

/** What changed in a tour after a cursor. `more` says that its entries exceed a page. */
export type News = {
  /** These, and the events, look the same to the whole crew. */
  lists: Pick<TourRead, Exclude<Kind, "members" | "events"> | "changes" | "earlierChanges">;
  eventIds: string[];
  /** The events themselves, if they are few. */
  fewEvents: TourEvent[] | null;
  members: Changed<"members">[];
  deletedIds: string[];
  more: boolean;
};

const tombstonesSince = prepared("tombstones_since", (db) =>
  db.select({ id: tombstones.id }).from(tombstones).where(changedSince(tombstones)),
);

export function hasChanged({ partsChangedAt }: TourRow, part: Part, since: string | null): boolean {
  return since === null || (partsChangedAt[part] ?? "") > since;
}

/** `since` is null for someone who has no copy yet. They get the news from the beginning, less what is gone. */
export async function readNews(db: Db, tour: TourRow, since: string | null): Promise<News> {
  const values = { tourId: tour.id, since: since ?? THE_BEGINNING };
  const has = (part: Part) => hasChanged(tour, part, since);

  const fewEvents = since && has("events") ? await fewEventsSince(db, values) : null;
  const isUnread = (kind: Kind) => has(kind) && !(kind === "events" && fewEvents);
  const changed = [];
  for (const kind of ALL_KINDS)
    changed.push([kind, isUnread(kind) ? await STORED_KINDS[kind].readSince(db, values) : []]);
  const { members, events, ...lists }: { [K in Kind]: Changed<K>[] } = Object.fromEntries(changed);

  const { changes, more } = has("changes") ? await readChanges(db, values) : { changes: [], more: false };
  const earlierChanges = since ? [] : await readEarlierChanges(db, values, changes, tour.cursor);
  const deleted = since && has("removed") ? await tombstonesSince(db, values) : [];
  return {
    lists: { ...lists, changes, earlierChanges },
    eventIds: fewEvents?.map(({ id }) => id) ?? events,
    fewEvents,
    members,
    deletedIds: deleted.map(({ id }) => id),
    more,
  };
}
