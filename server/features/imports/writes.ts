import { Refusal } from "@lobbycall/domain/refusal";
import { randomUUID } from "node:crypto";

import { importAnalysis } from "./analysis";
import { closeImport, type ImportRow, requireImport, updateImport } from "./queries";
import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { keepFile, withStoredFile } from "../../platform/storage/files";
import type { ReceivedFile } from "../../platform/storage/receiveUpload";
import { importJobs } from "../../tour/imports/tables";
import { claimStorage } from "../../tour/storageLimit";

/** Queues the import in the transaction that `prepare` makes it wait in, so that neither exists alone. */
async function queueAnalysis(ctx: Context, prepare: (tx: Db) => Promise<ImportRow>): Promise<ImportRow> {
  const queued = await ctx.db.transaction(async (tx) => {
    const job = await prepare(tx);
    await ctx.jobs.send(importAnalysis, { id: job.id }, { tx });
    return job;
  });
  ctx.jobs.wake(importAnalysis);
  return queued;
}

export function startImport(
  ctx: Context,
  userId: string,
  { fileName, localPath, sizeBytes: sourceBytes }: ReceivedFile,
): Promise<ImportRow> {
  const id = randomUUID();
  const sourcePath = `imports/${userId}/${id}`;
  return withStoredFile(ctx, sourcePath, localPath, () =>
    queueAnalysis(ctx, async (tx) => {
      await claimStorage(tx, ctx.settings, userId, sourceBytes);
      await tx.insert(importJobs).values({
        id,
        userId,
        fileName,
        sourcePath,
        sourceBytes,
        status: "analyzing",
        createdAt: toIso(ctx.now()),
      });
      await keepFile(tx, sourcePath);
      return requireImport(tx, userId, id);
    }),
  );
}

export function retryImport(ctx: Context, userId: string, id: string): Promise<ImportRow> {
  return queueAnalysis(ctx, async (tx) => {
    const job = await requireImport(tx, userId, id);
    if (job.status === "analyzing") return job;
    if (job.status !== "failed") throw new Refusal("import_not_ready");
    return updateImport(tx, job, {
      status: "analyzing",
      error: null,
      heartbeatAt: null,
      pagesRead: 0,
      pageCount: null,
    });
  });
}

export function discardImport(ctx: Context, userId: string, id: string): Promise<ImportRow> {
  return ctx.db.transaction(async (tx) => {
    const job = await requireImport(tx, userId, id);
    if (job.status === "saved") throw new Refusal("import_not_ready");
    return closeImport(ctx, tx, job, { status: "discarded", tourId: null });
  });
}
