import { byNewest } from "@lobbycall/domain/changes/earlier";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { ALL_KINDS, type Kind } from "@lobbycall/domain/tours/kinds";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { asList, type JsonSelect, preparedList, selectJson } from "../../platform/db/json";
import { given } from "../../platform/db/prepared";
import { readChanges, readEarlierChanges, selectEntriesSince } from "../changes/queries";
import { type After, changedSince, inTour, THE_BEGINNING } from "../conditions";
import { eventIdsSince } from "../events/queries";
import { type Changed, STORED_KINDS } from "../kinds";
import { type Part, tombstones, type TourRow, tours, writes } from "../tables";

/** News is short while none of its lists is longer. */
export const SHORT_LIST = 50;

/** What changed in a tour after a cursor. `more` says that it is too much for a delta. */
export type News = {
  /** These, and the events, look the same to the whole crew. */
  lists: Pick<TourRead, Exclude<Kind, "members" | "events"> | "changes" | "earlierChanges">;
  eventIds: string[];
  /** Short news has the events themselves. Otherwise they are read while the answer is written. */
  events?: TourEvent[];
  members: Changed<"members">[];
  removed: { id: string }[];
  more: boolean;
};

type Lists = { [K in Kind]: Changed<K>[] } & { changes: ChangeEntry[]; removed: News["removed"] };

const selectTombstonesSince = (db: Db, after?: After) =>
  selectJson(db, { id: tombstones.id }).from(tombstones).where(changedSince(tombstones, after));

const SELECTS: { part: keyof Lists; select(db: Db, after?: After): JsonSelect<unknown> }[] = [
  ...ALL_KINDS.map((part) => ({ part, select: STORED_KINDS[part].selectSince })),
  { part: "changes", select: selectEntriesSince },
  { part: "removed", select: selectTombstonesSince },
];

export function hasChanged({ partsChangedAt }: TourRow, part: Part, since: string | null): boolean {
  return since === null || (partsChangedAt[part] ?? "") > since;
}

const WHOLE_LISTS = SELECTS.filter(({ part }) => part !== "events" && part !== "changes").map(
  ({ part, select }) => ({ part, read: preparedList(`news_of_${part}`, select) }),
);

/** Needs a snapshot. `since` is null for someone who has no copy yet: they get all from the beginning, less what is gone. */
export async function readNews(db: Db, tour: TourRow, since: string | null): Promise<News> {
  const values = { tourId: tour.id, since: since ?? THE_BEGINNING };
  const has = (part: Part) => hasChanged(tour, part, since) && (part !== "removed" || since !== null);

  const found = [];
  for (const { part, read } of WHOLE_LISTS) found.push([part, has(part) ? await read(db, values) : []]);
  const { members, removed, ...lists }: Omit<Lists, "events" | "changes"> = Object.fromEntries(found);
  const eventIds = has("events") ? await eventIdsSince(db, values) : [];
  const { changes, more } = has("changes") ? await readChanges(db, values) : { changes: [], more: false };
  const earlierChanges = since ? [] : await readEarlierChanges(db, values, changes, tour.cursor);
  return {
    lists: { ...lists, changes, earlierChanges },
    eventIds,
    members,
    removed,
    more: more || removed.length > LIMITS.eventsPerTour,
  };
}

/** The lists go by the write that issued `since`. Given its value instead, PostgreSQL would plan them anew each time. */
const listBeginnings = preparedList("list_beginnings", (db) => {
  const lists = SELECTS.map(({ part, select }) => [
    part,
    sql`case when ${part} = any((select ${given("parts")}::text[])::text[])
      then ${asList(select(db, writes), SHORT_LIST + 1)} else '[]' end`,
  ]);
  return selectJson<{ [P in keyof Lists]: SQL<Lists[P]> }>(db, Object.fromEntries(lists))
    .from(writes)
    .innerJoin(tours, eq(tours.id, writes.tourId))
    .where(and(inTour(writes), eq(writes.cursor, given("since")), eq(tours.cursor, given("cursor"))));
});

const EMPTY_LISTS: Lists = Object.fromEntries(SELECTS.map(({ part }): unknown[] => [part, []]));

/**
 * Needs no snapshot, since it is one statement that also sees whether the tour is still at its cursor.
 * Null if it is not, if `since` was never issued, or if the news is not short.
 */
export async function readShortNews(db: Db, tour: TourRow, since: string): Promise<News | null> {
  const { id: tourId, cursor } = tour;
  const parts = SELECTS.map(({ part }) => part).filter((part) => hasChanged(tour, part, since));
  const [found] =
    since === cursor ? [EMPTY_LISTS] : await listBeginnings(db, { tourId, cursor, since, parts });
  if (!found || Object.values(found).some((list) => list.length > SHORT_LIST)) return null;
  const { events, members, removed, changes, ...lists } = found;
  return {
    lists: { ...lists, changes: changes.toSorted(byNewest), earlierChanges: [] },
    eventIds: events.map(({ id }) => id),
    events,
    members,
    removed,
    more: false,
  };
}
