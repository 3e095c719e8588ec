import type { EntryDraft, Save } from "@lobbycall/domain/changes/entries";
import type { Stamps } from "@lobbycall/domain/edits/merge";
import { Refusal } from "@lobbycall/domain/refusal";
import { nextCursor } from "@lobbycall/domain/tours/cursor";
import { ALL_KINDS, type EditedKind, type Kind } from "@lobbycall/domain/tours/kinds";
import { fitsInTour, type Measured, sizeOf } from "@lobbycall/domain/tours/size";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import { publish } from "./publish";
import type { Db } from "../../platform/db/db";
import { preparedInsert } from "../../platform/db/prepared";
import { mapGivingWay } from "../../platform/longLists";
import { changes } from "../changes/tables";
import { isAnyOf } from "../conditions";
import { type RowOf, STORED_KINDS, type StoredKind } from "../kinds";
import { memberships } from "../members/tables";
import { type Part, tombstones, type TourRow, tours, type writes } from "../tables";

export type Receipt = Pick<typeof writes.$inferSelect, "conflicts" | "results">;

/** These go along with `publish`, and only the rest take statements of their own. */
const FIRST_ENTRIES = 20;

const insertEntries = preparedInsert("insert_entries", changes);
const insertTombstones = preparedInsert("insert_tombstones", tombstones);

function preparePut(kind: Kind) {
  const { table, primaryKey }: StoredKind = STORED_KINDS[kind];
  return preparedInsert(`put_${kind}`, table, primaryKey);
}

const PUT = Object.fromEntries(ALL_KINDS.map((kind) => [kind, preparePut(kind)])) as Record<
  Kind,
  ReturnType<typeof preparePut>
>;

/**
 * One write to a tour whose row is locked. Each method that changes what a reader is shown also marks the tour
 * as changed, so no row is committed that a delta misses. `finish` then tells the readers.
 */
export class TourWrite {
  /** The tour's cursor after this write. Changed rows take it as their `changedAt`. */
  readonly cursor: string;
  readonly save: Save;
  readonly #parts = new Set<Part>();
  readonly #entries: EntryDraft[] = [];
  readonly #concerned = new Set<string>();
  readonly #reset = new Set<string>();
  #growth = 0;
  #receipt: ({ editId: string } & Partial<Receipt>) | null = null;

  constructor(
    readonly tx: Db,
    readonly tour: TourRow,
    readonly now: number,
    author: Save["author"],
  ) {
    this.cursor = nextCursor(tour.cursor, now);
    this.save = { editId: randomUUID(), changedAt: this.cursor, author };
  }

  /** The tour's entries, with those of this write. */
  get entryCount(): number {
    return this.tour.entryCount + this.#entries.length;
  }

  /** Counts events or documents toward the tour's size. `finish` refuses a write that has made it too large. */
  async resize(versions: Record<"before" | "after", Measured | null>[]): Promise<void> {
    await mapGivingWay(versions, ({ before, after }) => (this.#growth += sizeOf(after) - sizeOf(before)));
  }

  /** For growth that the rules have allowed already. */
  acceptGrowth(): void {
    this.tour.sizeBytes += this.#growth;
    this.#growth = 0;
  }

  /** Adds or replaces whole rows, as a set. */
  async put<K extends Kind>(kind: K, rows: Omit<RowOf<K>, "changedAt">[]): Promise<void> {
    if (rows.length === 0) return;
    const dated = rows.map((row) => ({ ...row, changedAt: this.cursor }));
    await PUT[kind](this.tx, dated);
    this.#parts.add(kind);
  }

  /** Sets the same values on those of the tour's rows that meet a condition, and returns their ids. */
  async update<K extends Kind>(
    kind: K,
    set: Partial<RowOf<K>>,
    which: SQL | undefined,
    datedBy: keyof RowOf<K> = "changedAt",
  ): Promise<string[]> {
    const { table, primaryKey }: StoredKind = STORED_KINDS[kind];
    const changed = await this.tx
      .update(table)
      .set({ ...set, [datedBy]: this.cursor })
      .where(and(eq(table.tourId, this.tour.id), which))
      .returning({ id: sql<string>`${primaryKey[0]}` });
    if (changed.length > 0) this.#parts.add(kind);
    return changed.map(({ id }) => id);
  }

  /** An edit that changes no value still counts as the latest, which is no news to any reader. */
  async restamp(kind: EditedKind, rows: { id: string; stamps: Stamps }[]): Promise<void> {
    if (rows.length === 0) return;
    const { table } = STORED_KINDS[kind];
    const byId = Object.fromEntries(rows.map(({ id, stamps }) => [id, stamps]));
    await this.tx
      .update(table)
      .set({ stamps: sql`${JSON.stringify(byId)}::jsonb -> ${table.id}::text` })
      .where(and(eq(table.tourId, this.tour.id), isAnyOf(table.id, Object.keys(byId))));
  }

  /** Leaves a tombstone for each. A member's row stays instead, with the status `removed`. */
  async delete(kind: Exclude<Kind, "members">, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const { table, primaryKey }: StoredKind = STORED_KINDS[kind];
    await this.tx.delete(table).where(and(eq(table.tourId, this.tour.id), isAnyOf(primaryKey[0], ids)));
    const rows = ids.map((id) => ({ id, tourId: this.tour.id, changedAt: this.cursor }));
    await insertTombstones(this.tx, rows);
    this.#parts.add("removed");
  }

  async updateTour(set: Partial<TourRow>): Promise<void> {
    await this.tx.update(tours).set(set).where(eq(tours.id, this.tour.id));
    Object.assign(this.tour, set);
    this.#parts.add("tour");
  }

  log(entries: EntryDraft[]): void {
    this.#entries.push(...entries);
    if (entries.length > 0) this.#parts.add("changes");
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

  /** For a change to old entries, which no delta can bring: everyone who meets `which` reads the tour afresh. */
  async resetEveryone(which?: SQL): Promise<void> {
    const { tx, tour, cursor } = this;
    await tx
      .update(memberships)
      .set({ concernedAt: cursor, resetAt: cursor })
      .where(and(eq(memberships.tourId, tour.id), which));
    this.#parts.add("changes");
  }

  /** Keeps an edit's outcome, to answer a repeat of it with. */
  remember(editId: string, outcome: Partial<Receipt>): void {
    this.#receipt = { editId, ...outcome };
  }

  async finish(): Promise<void> {
    if (this.#parts.size === 0 && !this.#receipt) return;
    const { tx, tour, cursor } = this;
    if (!fitsInTour(tour.sizeBytes, this.#growth)) throw new Refusal("tour_too_large");
    const tellPromoters = this.save.tellPromoters ?? false;
    const entries = await mapGivingWay(this.#entries, (entry, position) => ({
      ...entry,
      id: randomUUID(),
      position,
      tellPromoters,
    }));
    await insertEntries(tx, entries.slice(FIRST_ENTRIES));
    const changedParts = Object.fromEntries([...this.#parts].map((part) => [part, cursor]));
    await publish(tx, {
      editId: null,
      conflicts: [],
      results: [],
      ...this.#receipt,
      tourId: tour.id,
      userId: this.save.author?.userId ?? null,
      cursor,
      partsChangedAt: { ...tour.partsChangedAt, ...changedParts },
      entries: JSON.stringify(entries.slice(0, FIRST_ENTRIES)),
      newEntries: entries.length,
      entryCount: this.entryCount,
      sizeBytes: Math.max(tour.sizeBytes + this.#growth, 0),
      concerned: [...this.#concerned],
      reset: [...this.#reset],
    });
  }
}
