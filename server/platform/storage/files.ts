import { HOUR } from "@lobbycall/domain/time/dates";
import { eq, lte } from "drizzle-orm";

import type { Context, Job } from "../context";
import { sweepIncoming } from "./incoming";
import { fileRemovals } from "./tables";
import type { Db } from "../db/db";

// Storage has no transactions. A file is written before its record and removed after it, and in between it
// stands on a list of removals. So whenever a server dies, no record lacks its file and no file is left behind.

/** Stores a file for `record` to keep. If it does not, as when it is refused, the file goes at once. */
export async function withStoredFile<T>(
  ctx: Context,
  path: string,
  localPath: string,
  record: () => Promise<T>,
): Promise<T> {
  await listForRemoval(ctx.db, [path], ctx.now() + HOUR);
  await ctx.storage.put(path, localPath);
  try {
    return await record();
  } finally {
    // Should this fail, the file is still on the list, and the sweep takes it.
    await removeIfListed(ctx, path).catch(() => undefined);
  }
}

async function removeIfListed({ db, storage }: Context, path: string): Promise<void> {
  const isPath = eq(fileRemovals.path, path);
  // The lock waits for a transaction that is keeping the file, such as one whose commit went unanswered.
  if ((await db.select().from(fileRemovals).where(isPath).for("update")).length === 0) return;
  await storage.remove(path);
  await db.delete(fileRemovals).where(isPath);
}

/** Call it in the transaction that writes the file's record. */
export async function keepFile(tx: Db, path: string): Promise<void> {
  await tx.delete(fileRemovals).where(eq(fileRemovals.path, path));
}

/** Call it in the transaction that deletes the files' records. A path with a final slash is a folder. */
export async function discardFiles(ctx: Context, tx: Db, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await listForRemoval(tx, paths, ctx.now());
  await ctx.jobs.send(fileSweep, {}, { tx });
}

export async function awaitsRemoval(db: Db, path: string): Promise<boolean> {
  return (await db.$count(fileRemovals, eq(fileRemovals.path, path))) > 0;
}

async function listForRemoval(db: Db, paths: string[], due: number): Promise<void> {
  const dueAt = new Date(due).toISOString();
  await db
    .insert(fileRemovals)
    .values([...new Set(paths)].map((path) => ({ path, dueAt })))
    .onConflictDoUpdate({ target: fileRemovals.path, set: { dueAt } });
}

export const fileSweep: Job = {
  name: "file-sweep",
  cron: "*/15 * * * *",
  async run(ctx) {
    await sweepIncoming(ctx.storage);
    const isDue = lte(fileRemovals.dueAt, new Date(ctx.now()).toISOString());
    for (const { path } of await ctx.db.select().from(fileRemovals).where(isDue)) {
      await removeIfListed(ctx, path);
    }
  },
};
