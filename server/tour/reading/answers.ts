import { hash } from "node:crypto";

import { type Contents, emptyContents, hasNews } from "./contents";
import type { Db } from "../../platform/db/db";
import { type JsonBody, type JsonPart, writeEnding, writeOpening } from "../../platform/http/sharedJson";
import { readEventSlices } from "../events/queries";
import type { TourRow } from "../tables";

export type Answer = { cursor: string; hasNews: boolean; body: JsonBody };

/** Each key holds the tour's cursor, so none is ever out of date. An opening is kept only while some answer has it. */
const openings = new Map<string, WeakRef<JsonPart>>();
const onceUnused = new FinalizationRegistry(
  (key: string) => openings.get(key)?.deref() ?? openings.delete(key),
);

/** The crew shares an opening by the cursor that they ask from, and promoters by having the same events. */
async function openingOf(
  db: Db,
  tour: TourRow,
  since: string | null,
  { eventIds, fewEvents, shared }: Contents,
): Promise<JsonPart> {
  const key = `${tour.id} ${tour.cursor} ${shared ? since : hash("sha256", eventIds.join())}`;
  const known = openings.get(key)?.deref();
  if (known) return known;
  const events = fewEvents ?? readEventSlices(db, tour.id, eventIds);
  const opening = await writeOpening({ events, ...shared });
  openings.set(key, new WeakRef(opening));
  onceUnused.register(opening, key);
  return opening;
}

export async function writeAnswer(
  db: Db,
  tour: TourRow,
  since: string | null,
  contents: Contents,
  wentBackTo?: string,
): Promise<Answer> {
  const own = { ...contents.own, ...(wentBackTo && { wentBackTo }) };
  const body = { opening: await openingOf(db, tour, since, contents), ending: await writeEnding(own) };
  return { cursor: own.cursor, hasNews: hasNews(contents), body };
}

export async function writeEmptyAnswer(cursor: string, unseenChanges: number): Promise<Answer> {
  const { own } = emptyContents(cursor, unseenChanges);
  const body = { opening: await writeOpening({ events: [] }), ending: await writeEnding(own) };
  return { cursor, hasNews: false, body };
}
