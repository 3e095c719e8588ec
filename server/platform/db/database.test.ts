import { sql } from "drizzle-orm";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { inspect } from "node:util";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { isOutage, loggable } from "./failures";
import { lockFolder } from "./folderLock";
import { vacuumJob } from "./vacuum";
import { scratchFolder } from "../../../dev/processes";
import { openDatabase } from "../../app/database";
import { createTestDatabase, testLog } from "../../testing/databases";
import { openJobs } from "../jobs";

function setUpDatabase(postgresUrl?) {
  const opened = {};
  beforeAll(async () => {
    const settings = await createTestDatabase(postgresUrl);
    Object.assign(opened, await openDatabase(settings, testLog), { settings });
    await opened.pool.query("create table notes (text text primary key)");
  });
  afterAll(() => opened.close().then(opened.settings.remove));
  return opened;
}

describe("the embedded database", () => {
  const database = setUpDatabase(null);

  test("flushes each commit to disk before it answers", async () => {
    const fsync = vi.spyOn(fs, "fsyncSync");
    await database.db.transaction(async (tx) => {
      await tx.execute(sql`insert into notes values ('kept')`);
      fsync.mockClear();
    });
    expect(fsync).toHaveBeenCalled();
  });

  test("refuses a second server on its folder", async () => {
    await expect(openDatabase(database.settings, testLog)).rejects.toThrow("Another Lobbycall is using");
  });

  test("is vacuumed on a schedule", async () => {
    await database.pool.query("insert into notes select generate_series(1, 1000); delete from notes");
    await vacuumJob.run(database);
    expect((await database.pool.query("select pg_relation_size('notes') as size")).rows).toEqual([
      { size: "0" },
    ]);
  });

  test("is not left locked by a killed process", async () => {
    const folder = scratchFolder();
    const module = JSON.stringify(new URL("./folderLock.ts", import.meta.url));
    const program = `import(${module}).then((lock) => { lock.lockFolder(process.argv[1]); console.log(); process.stdin.resume(); })`;
    const holder = spawn(process.execPath, ["--import", "tsx", "-e", program, folder]);
    await once(holder.stdout, "data");
    expect(() => lockFolder(folder)).toThrow("Another Lobbycall is using");
    holder.kill("SIGKILL");
    await once(holder, "exit");
    expect(() => lockFolder(folder)()).not.toThrow();
  });
});

describe("either database", () => {
  const database = setUpDatabase();

  test("undoes a transaction that fails, and goes on answering the others", async () => {
    const { db } = database;
    const insert = (tx, text) => tx.execute(sql`insert into notes values (${text})`);
    const results = await Promise.allSettled([
      db.transaction((tx) => insert(tx, "twice").then(() => insert(tx, "twice"))),
      insert(db, null),
      insert(db, "once"),
    ]);
    expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected", "fulfilled"]);
    expect(isOutage(results[0].reason)).toBe(false);
    expect((await db.execute(sql`select text from notes`)).rows).toEqual([{ text: "once" }]);
  });

  test("keeps a failed query's values out of the log", async () => {
    const error = await database.db
      .execute(sql`insert into notes values (${"secret"}), (null)`)
      .catch(loggable);
    expect(inspect(error)).toContain("not-null");
    expect(inspect(error)).not.toContain("secret");
  });

  test("runs a job that was sent, unless its transaction was undone", async () => {
    const job = { name: "note", run: vi.fn(async () => {}) };
    const jobs = await openJobs(database, [job, vacuumJob], testLog);
    await jobs.work(database);
    const undone = database.db.transaction((tx) =>
      jobs.send(job, { text: "undone" }, { tx }).then(() => Promise.reject(new Error("no"))),
    );
    await expect(undone).rejects.toThrow("no");
    await jobs.send(job, { text: "sent" });
    await vi.waitUntil(() => job.run.mock.calls.length > 0, { timeout: 20_000 });
    await jobs.stop();
    expect(job.run.mock.calls.map(([, data]) => data)).toEqual([{ text: "sent" }]);
    expect((await database.pool.query("select name from pgboss.schedule")).rows).toEqual([
      { name: "vacuum" },
    ]);
  });
});
