import { hash } from "node:crypto";
import type { ServerResponse } from "node:http";

import { type Contents, hasNews } from "./contents";
import type { Caller } from "../../identity/sessions";
import type { Db } from "../../platform/db/db";
import { hasRoom, holdUntilSent, isLarge } from "../../platform/http/inFlight";
import { type JsonBody, type JsonPart, writeEnding, writeOpening } from "../../platform/http/sharedJson";
import { readEventSlices } from "../events/queries";
import type { TourRow } from "../tables";

export type Answer = { cursor: string; hasNews: boolean; body: JsonBody };

export type Question = {
  caller: Caller;
  since?: string;
  /** The answer without news that a held request has waited on. The caller's session may have ended meanwhile. */
  earlier?: Answer;
  response: ServerResponse;
};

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
  { eventIds, events, shared }: Contents,
): Promise<JsonPart> {
  const key = `${tour.id} ${tour.cursor} ${shared ? since : hash("sha256", eventIds.join())}`;
  const known = openings.get(key)?.deref();
  if (known) return known;
  const opening = await writeOpening({ events: events ?? readEventSlices(db, tour.id, eventIds), ...shared });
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

/** Counts an answer's memory against the tour's owner until it is sent. Null if it is large, and they had no room. */
export async function withinRoom(
  { ownerId }: TourRow,
  response: ServerResponse,
  write: () => Promise<Answer | null>,
): Promise<Answer | null> {
  const hadRoom = hasRoom(ownerId);
  const answer = await write();
  const parts = answer ? Object.values(answer.body) : [];
  if (!hadRoom && parts.some(isLarge)) return null;
  holdUntilSent(response, ownerId, parts);
  return answer;
}
