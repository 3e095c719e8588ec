import type { EntryDraft, Save } from "@lobbycall/domain/changes/entries";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import { nextCursor } from "@lobbycall/domain/tours/cursor";
import { and, eq, getTableColumns, or, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import type { Db } from "../../platform/db/db";
import { given, givenRow, prepared } from "../../platform/db/prepared";
import { changes } from "../changes/tables";
import { memberships } from "../members/tables";
import { type Part, tombstones, type TourRow, tours, writes } from "../tables";
import { wakeReaders } from "../waker";

const insertEntry = prepared("insert_entry", (db) =>
  db.insert(changes).values(givenRow(getTableColumns(changes))),
);

/** Four things in one statement, since every save waits for them. */
const publish = prepared("publish_write", (db) => {
  const cursor = given("cursor");
  const { userId, role, knownEntries, concernedAt, resetAt } = memberships;
  const isAuthor = eq(userId, given("userId"));
  const isPromoterIn = (ids: string) => sql`(${role} = 'promoter' and ${userId} = any(${given(ids)}))`;

  const issued = db.insert(writes).values(givenRow(getTableColumns(writes)));
  const told = db
    .update(memberships)
    .set({
      knownEntries: sql`${knownEntries} + case when ${isAuthor} then ${given("newEntries")} else 0 end`,
      concernedAt: sql`case when ${isPromoterIn("concerned")} then ${cursor} else ${concernedAt} end`,
      resetAt: sql`case when ${isPromoterIn("reset")} then ${cursor} else ${resetAt} end`,
    })
    .where(and(eq(memberships.tourId, given("tourId")), or(isAuthor, isPromoterIn("concerned"))));
  return db
    .with(db.$with("issued").as(issued), db.$with("told").as(told))
    .update(tours)
    .set({ cursor, entryCount: given("entryCount"), partsChangedAt: given("partsChangedAt") })
    .where(eq(tours.id, given("tourId")))
    .returning({ woken: wakeReaders });
});

/** One write to a tour whose row is locked. It gathers what happened, and `finish` tells the readers. */
export class TourWrite {
  /** The tour's cursor after this write. Changed rows take it as their `changedAt`. */
  readonly cursor: string;
  readonly save: Save;
  readonly #parts = new Set<Part>();
  readonly #entries: EntryDraft[] = [];
  readonly #concerned = new Set<string>();
  readonly #reset = new Set<string>();
  #receipt: { editId: string; conflicts: Conflict[] } | null = null;

  constructor(
    readonly tx: Db,
    readonly tour: TourRow,
    readonly now: number,
    author: Save["author"],
  ) {
    this.cursor = nextCursor(tour.cursor, now);
    this.save = { editId: randomUUID(), changedAt: this.cursor, author };
  }

  touch(part: Part): void {
    this.#parts.add(part);
  }

  log(entries: EntryDraft[]): void {
    this.#entries.push(...entries);
    if (entries.length > 0) this.touch("changes");
  }

  /** Promoters hear only of the writes that name them here. Everyone else hears of all. */
  tellPromoters(userIds: string[]): void {
    for (const id of userIds) this.#concerned.add(id);
  }

  /** For promoters who may now see more or less than before, and so read the tour afresh. */
  resetPromoters(userIds: string[]): void {
    this.tellPromoters(userIds);
    for (const id of userIds) this.#reset.add(id);
  }

  /** Keeps an edit's outcome, to answer a repeat of it with. */
  remember(editId: string, conflicts: Conflict[]): void {
    this.#receipt = { editId, conflicts };
  }

  async markDeleted(ids: string[]): Promise<void> {
    const rows = ids.map((id) => ({ id, tourId: this.tour.id, changedAt: this.cursor }));
    await this.tx.insert(tombstones).values(rows).onConflictDoNothing();
    this.touch("removed");
  }

  async finish(): Promise<void> {
    if (this.#parts.size === 0 && !this.#receipt) return;
    const { tx, tour, cursor } = this;
    for (const [position, entry] of this.#entries.entries()) {
      await insertEntry(tx, { ...entry, id: randomUUID(), position });
    }
    const changedParts = Object.fromEntries([...this.#parts].map((part) => [part, cursor]));
    await publish(tx, {
      ...(this.#receipt ?? { editId: null, conflicts: [] }),
      tourId: tour.id,
      userId: this.save.author?.userId ?? null,
      cursor,
      partsChangedAt: { ...tour.partsChangedAt, ...changedParts },
      newEntries: this.#entries.length,
      entryCount: tour.entryCount + this.#entries.length,
      concerned: [...this.#concerned],
      reset: [...this.#reset],
    });
  }
}
