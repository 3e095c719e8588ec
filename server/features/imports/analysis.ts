import { Refusal } from "@lobbycall/domain/refusal";
import { dateOf, DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { and, eq, isNull, lt, sql } from "drizzle-orm";
import { buffer } from "node:stream/consumers";

import { deleteImports, type ImportRow } from "./queries";
import { runReader } from "./reader/runReader";
import type { Progress } from "./reader/task";
import type { Context, Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { importJobs } from "../../tour/imports/tables";

/** Fifty scanned pages at half a minute each, with room to spare. */
const LONGEST_READING_MS = 30 * MINUTE;
const HEARTBEAT_MS = 2_000;
/** After this long without a heartbeat, the server that was reading is taken for dead. */
const SILENCE_MS = 15_000;
/** A file that was being read at so many interruptions may be their cause. */
const MOST_RUNS = 3;
const KEPT_MS = 30 * DAY;

const isAnalyzing = eq(importJobs.status, "analyzing");

async function outcomeOf(
  ctx: Context,
  job: ImportRow,
  signal: AbortSignal,
  onProgress: (progress: Progress) => void,
): Promise<Partial<ImportRow>> {
  try {
    const bytes = await buffer(await ctx.storage.read(job.sourcePath ?? ""));
    const task = {
      kind: "itinerary",
      bytes,
      fileName: job.fileName,
      today: dateOf(job.createdAt),
      model: ctx.settings.model,
    } as const;
    return {
      status: "review",
      draft: await runReader(task, { signal, onProgress, limitMs: LONGEST_READING_MS, log: ctx.log }),
    };
  } catch (error) {
    return { status: "failed", error: error instanceof Refusal ? error.code : "storage_unavailable" };
  }
}

async function analyse(ctx: Context, id: string): Promise<void> {
  const [job] = await ctx.db
    .update(importJobs)
    .set({ run: sql`${importJobs.run} + 1`, heartbeatAt: toIso(ctx.now()) })
    .where(and(eq(importJobs.id, id), isAnalyzing, isNull(importJobs.heartbeatAt)))
    .returning();
  if (!job) return;

  const isThisRun = and(eq(importJobs.id, id), isAnalyzing, eq(importJobs.run, job.run));
  const store = (set: Partial<ImportRow>) => ctx.db.update(importJobs).set(set).where(isThisRun);
  // The reading stops when its job has been discarded or taken over, or when the database has gone.
  const reading = new AbortController();
  const beat = async (progress?: Progress) => {
    const stored = await store({ ...progress, heartbeatAt: toIso(ctx.now()) }).catch(() => null);
    if (!stored?.rowCount) reading.abort();
  };
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  const outcome = await outcomeOf(ctx, job, reading.signal, beat);
  clearInterval(heartbeat);
  if (!reading.signal.aborted) await store(outcome);
}

/** Sending it twice does no harm, since only one run can take the import. */
export const importAnalysis: Job<{ id: string }> = {
  name: "import-analysis",
  expireInSeconds: (LONGEST_READING_MS + MINUTE) / 1000,
  run: (ctx, { id }) => analyse(ctx, id),
};

/** The queue would notice a dead server only when the longest reading's time is up. */
export function resumeInterrupted(ctx: Context): Promise<void> {
  const isSilent = and(isAnalyzing, lt(importJobs.heartbeatAt, toIso(ctx.now() - SILENCE_MS)));
  return ctx.db.transaction(async (tx) => {
    const resumed = await tx
      .update(importJobs)
      .set({ heartbeatAt: null })
      .where(and(isSilent, lt(importJobs.run, MOST_RUNS)))
      .returning({ id: importJobs.id });
    for (const job of resumed) await ctx.jobs.send(importAnalysis, job, { tx });
    await tx.update(importJobs).set({ status: "failed", error: "reading_failed" }).where(isSilent);
  });
}

export function wasInterrupted({ status, heartbeatAt }: ImportRow, now: number): boolean {
  return status === "analyzing" && heartbeatAt !== null && Date.parse(heartbeatAt) < now - SILENCE_MS;
}

export const importUpkeep: Job = {
  name: "import-upkeep",
  cron: "*/5 * * * *",
  async run(ctx) {
    await resumeInterrupted(ctx);
    await ctx.db.transaction((tx) =>
      deleteImports(ctx, tx, lt(importJobs.createdAt, toIso(ctx.now() - KEPT_MS))),
    );
  },
};
