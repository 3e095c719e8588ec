import { Refusal } from "@lobbycall/domain/refusal";
import { type ImportJob, importJobSchema } from "@lobbycall/domain/schemas/import";
import { fitted } from "@lobbycall/domain/schemas/otherVersions";
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from "drizzle-orm";

import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { discardFiles } from "../../platform/storage/files";
import { importJobs } from "../../tour/imports/tables";

export type ImportRow = typeof importJobs.$inferSelect;

const isOpen = inArray(importJobs.status, ["analyzing", "review", "failed"]);

/** Locks the row, so that within a transaction no other request saves or discards it. */
export async function requireImport(db: Db, userId: string, id: string): Promise<ImportRow> {
  const [job] = await db
    .select()
    .from(importJobs)
    .where(and(eq(importJobs.id, id), eq(importJobs.userId, userId)))
    .for("update");
  if (!job) throw new Refusal("not_found");
  // A release whose events had fewer fields may have made the draft.
  return { ...job, draft: fitted(importJobSchema.shape.draft, job.draft) as ImportRow["draft"] };
}

export function listOpenImports(db: Db, userId: string): Promise<ImportJob[]> {
  return db
    .select({ ...getTableColumns(importJobs), draft: sql<null>`null` })
    .from(importJobs)
    .where(and(eq(importJobs.userId, userId), isOpen))
    .orderBy(desc(importJobs.createdAt));
}

export async function updateImport(db: Db, job: ImportRow, set: Partial<ImportRow>): Promise<ImportRow> {
  await db.update(importJobs).set(set).where(eq(importJobs.id, job.id));
  return { ...job, ...set };
}

/** Nothing of the file outlives its import: neither the upload nor the lines in the draft. */
export async function closeImport(
  ctx: Context,
  tx: Db,
  job: ImportRow,
  outcome: Pick<ImportRow, "status" | "tourId">,
): Promise<ImportRow> {
  if (job.sourcePath) await discardFiles(ctx, tx, [job.sourcePath]);
  return updateImport(tx, job, { ...outcome, sourcePath: null, draft: null, error: null });
}

export async function deleteImports(ctx: Context, tx: Db, which: SQL): Promise<void> {
  const deleted = await tx.delete(importJobs).where(which).returning({ path: importJobs.sourcePath });
  await discardFiles(
    ctx,
    tx,
    deleted.flatMap(({ path }) => path ?? []),
  );
}
