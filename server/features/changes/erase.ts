import {
  decideErasure,
  eraseFromEntry,
  eraseFromReceipt,
  type Erasure,
  type ErasureInput,
  savesWithReason,
} from "@lobbycall/domain/changes/erasing";
import { pick } from "@lobbycall/domain/edits/merge";
import { EMPTY_DETAILS } from "@lobbycall/domain/events/fields";
import { and, desc, eq, inArray, ne, or, sql } from "drizzle-orm";

import { preparedInsert } from "../../platform/db/prepared";
import { changes, type UrgentNews, urgentNotices } from "../../tour/changes/tables";
import { isAnyOf } from "../../tour/conditions";
import { findEvent } from "../../tour/events/queries";
import { eventConnections } from "../../tour/events/tables";
import { memberships } from "../../tour/members/tables";
import { restorables, writes } from "../../tour/tables";
import type { MemberWrite } from "../../tour/writing/writeTour";

type EntryRow = typeof changes.$inferSelect;

const putEntries = preparedInsert("put_entries", changes, [
  changes.tourId,
  changes.changedAt,
  changes.position,
]);
const putReceipts = preparedInsert("put_receipts", writes, [writes.tourId, writes.cursor]);

const eventIdsOf = (rows: Pick<EntryRow, "eventId">[]) => [
  ...new Set(rows.flatMap((row) => row.eventId ?? [])),
];

/** Newest first, and on through the ids that the event had before it was restored. */
async function historyOf(write: MemberWrite, eventId: string): Promise<EntryRow[]> {
  const entries = await write.tx
    .select()
    .from(changes)
    .where(and(eq(changes.eventId, eventId), eq(changes.tourId, write.tour.id)))
    .orderBy(desc(changes.changedAt));
  const formerId = entries.find(({ restoredFrom }) => restoredFrom)?.restoredFrom;
  return formerId ? [...entries, ...(await historyOf(write, formerId))] : entries;
}

async function eraseFromReceipts(
  { tx, tour }: MemberWrite,
  erasure: Erasure,
  eventIds: string[],
): Promise<void> {
  const holdsConflict = sql`(${writes.conflicts} <> '[]' or ${writes.results} @> '[{"conflicts": [{}]}]')`;
  const receipts = await tx
    .select()
    .from(writes)
    .where(and(eq(writes.tourId, tour.id), holdsConflict));
  const erased = receipts.map((receipt) => ({ ...receipt, ...eraseFromReceipt(erasure, eventIds, receipt) }));
  await putReceipts(tx, erased);
}

function eraseFromNews(erasure: Erasure, news: UrgentNews): UrgentNews {
  const { present } = erasure;
  const fields = erasure.fields.filter((field): field is keyof UrgentNews["event"] => field in news.event);
  return {
    ...news,
    event: { ...news.event, ...pick(present ?? { ...news.event, ...EMPTY_DETAILS, title: "" }, fields) },
    reason: present ? news.reason : undefined,
  };
}

/** The mail still leaves, since its reader must hear that their day has changed. */
async function eraseFromMail({ tx, tour }: MemberWrite, erasure: Erasure, eventIds: string[]): Promise<void> {
  const waiting = await tx
    .select()
    .from(urgentNotices)
    .where(and(eq(urgentNotices.tourId, tour.id), isAnyOf(urgentNotices.eventId, eventIds)));
  // One by one and not as an upsert, which would bring back a notice that was mailed meanwhile.
  for (const { id, news } of waiting)
    await tx
      .update(urgentNotices)
      .set({ news: eraseFromNews(erasure, news) })
      .where(eq(urgentNotices.id, id));
}

async function eraseValues(write: MemberWrite, erasure: Erasure, history: EntryRow[]): Promise<string[]> {
  const { tx, tour } = write;
  const eventIds = eventIdsOf(history);
  const erased = history.map((row) => eraseFromEntry(erasure, row));
  await putEntries(tx, erased);
  await eraseFromReceipts(write, erasure, eventIds);
  await eraseFromMail(write, erasure, eventIds);
  await tx
    .update(restorables)
    .set({ record: null })
    .where(and(eq(restorables.tourId, tour.id), isAnyOf(restorables.id, eventIds)));
  return eventIds;
}

async function eraseReasons({ tx, tour }: MemberWrite, history: EntryRow[]): Promise<string[]> {
  const saves = savesWithReason(history);
  await tx
    .update(urgentNotices)
    .set({ news: sql`${urgentNotices.news} - 'reason'` })
    .where(and(eq(urgentNotices.tourId, tour.id), inArray(urgentNotices.changedAt, saves)));
  const erased = await tx
    .update(changes)
    .set({ reason: null })
    .where(and(eq(changes.tourId, tour.id), inArray(changes.changedAt, saves)))
    .returning({ eventId: changes.eventId });
  return eventIdsOf([...history, ...erased]);
}

export async function eraseHistory(
  write: MemberWrite,
  eventId: string,
  { field }: ErasureInput,
): Promise<void> {
  const { tx, tour, viewer } = write;
  const present = (await findEvent(tx, tour.id, eventId)) ?? null;
  const history = await historyOf(write, eventId);
  const attempt = { role: viewer.role, field, present, newestEntry: history[0] };
  const { erasure, entry } = decideErasure(attempt, write.save);

  const touchedIds =
    field === "reason" ? await eraseReasons(write, history) : await eraseValues(write, erasure, history);
  write.log([entry]);
  const connected = tx
    .select({ userId: eventConnections.userId })
    .from(eventConnections)
    .where(and(eq(eventConnections.tourId, tour.id), isAnyOf(eventConnections.eventId, touchedIds)));
  await write.resetEveryone(or(ne(memberships.role, "promoter"), inArray(memberships.userId, connected)));
}
