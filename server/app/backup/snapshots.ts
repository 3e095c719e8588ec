import { DAY } from "@lobbycall/domain/time/dates";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { constants, cpSync, existsSync } from "node:fs";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { DATABASE, FILES } from "./format";
import { linkFiles } from "./linkFiles";
import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { isFolderLocked } from "../../platform/db/folderLock";
import { OperatorError } from "../../platform/operatorError";

// Only the server can open its embedded database, so `backup` asks it for a snapshot: a copy of the data folder as it
// is at one moment. They talk through files in that folder, which needs no port and no password. `backup` writes
// snapshot-ID.wanted; the server renames it to .taken, fills snapshot-ID/, and renames it to .outcome with the result.
// The ID begins with the time, since a file's own is by the disk's clock, which on a network share may be days off.

const PREFIX = "snapshot-";
const WANTED = ".wanted";
const TAKEN = ".taken";
const OUTCOME = ".outcome";
/** In their order, so that a request which is renamed while they are looked for is still found. */
const STAGES = [WANTED, TAKEN, OUTCOME];
const LOOK_EVERY_MS = 500;
const NOTICED_WITHIN_MS = 30_000;

type Outcome = { takenAt: string } | { failure: string };

/** Lends the path for a snapshot, and clears it afterwards. */
export async function withSnapshotFolder<T>(
  dataDir: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = path.join(dataDir, `${PREFIX}${Date.now()}-${randomUUID()}`);
  try {
    return await work(folder);
  } finally {
    for (const ending of [...STAGES, ""]) await rm(folder + ending, { recursive: true, force: true });
  }
}

/** Has the running server fill the folder, and resolves to the moment that it shows. */
export async function requestSnapshot(folder: string): Promise<string> {
  const deadline = Date.now() + NOTICED_WITHIN_MS;
  await writeFile(folder + WANTED, "");
  while (!existsSync(folder + OUTCOME)) {
    if (!isFolderLocked(path.dirname(folder)))
      throw new OperatorError("The server stopped during the backup. Try again.");
    if (!STAGES.some((stage) => existsSync(folder + stage)))
      throw new OperatorError("The server dropped the request for a backup. See its log, and try again.");
    if (Date.now() > deadline && existsSync(folder + WANTED))
      throw new OperatorError(
        "The program that is using DATA_DIR does not answer. Stop it first, or try again.",
      );
    await sleep(LOOK_EVERY_MS / 5);
  }
  const outcome: Outcome = JSON.parse(await readFile(folder + OUTCOME, "utf8"));
  if ("failure" in outcome) throw new OperatorError(`The server could not copy its data: ${outcome.failure}`);
  return outcome.takenAt;
}

/** It holds the database's only connection, so nothing is written meanwhile. Requests wait, and none fails. */
function takeSnapshot({ db, settings: { dataDir }, now }: Context, folder: string): Promise<Outcome> {
  return db.transaction(async (tx) => {
    const takenAt = toIso(now());
    await tx.execute(sql`checkpoint`);
    await linkFiles(path.join(dataDir, FILES), path.join(folder, FILES));
    cpSync(path.join(dataDir, DATABASE), path.join(folder, DATABASE), {
      recursive: true,
      dereference: true,
      mode: constants.COPYFILE_FICLONE,
    });
    return { takenAt };
  });
}

async function attendTo(ctx: Context, entry: string): Promise<void> {
  // What a backup that was killed has left behind.
  if (parseInt(path.basename(entry).slice(PREFIX.length)) < Date.now() - DAY)
    return rm(entry, { recursive: true });
  if (!entry.endsWith(WANTED)) return;
  const folder = entry.slice(0, -WANTED.length);
  await rename(entry, folder + TAKEN);
  try {
    const outcome = await takeSnapshot(ctx, folder).catch(async ({ message }: Error) => {
      // The copy may have filled the disk.
      await rm(folder, { recursive: true, force: true });
      return { failure: message };
    });
    await writeFile(folder + TAKEN, JSON.stringify(outcome));
    await rename(folder + TAKEN, folder + OUTCOME);
  } finally {
    await rm(folder + TAKEN, { force: true });
  }
}

/** Returns the way to stop. */
export function serveSnapshots(ctx: Context): () => void {
  const { dataDir } = ctx.settings;
  let looking: Promise<unknown> | undefined;

  async function look(): Promise<void> {
    for (const name of await readdir(dataDir))
      if (name.startsWith(PREFIX)) await attendTo(ctx, path.join(dataDir, name));
  }

  const noteFailure = (err: NodeJS.ErrnoException) =>
    err.code === "ENOENT" || ctx.log.warn({ err }, "a backup was not served");
  const timer = setInterval(() => {
    looking ??= look()
      .catch(noteFailure)
      .finally(() => (looking = undefined));
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
