import { DAY } from "@lobbycall/domain/time/dates";
import { existsSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";

import { requestSnapshot, serveSnapshots, withSnapshotFolder } from "./snapshots";
import { lockFolder } from "../../platform/db/folderLock";

/** The clock stands still, so no deadline passes on a slow machine. */
function folderInUse() {
  const dataDir = mkdtempSync(path.join(tmpdir(), "lobbycall-"));
  const unlock = lockFolder(dataDir);
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => {
    vi.useRealTimers();
    unlock();
    rmSync(dataDir, { recursive: true });
  });
  return dataDir;
}

test("on a disk whose clock is days behind, a backup is served and what an old one left is cleared", async () => {
  const dataDir = folderInUse();
  const leftover = await withSnapshotFolder(dataDir, async (folder) => folder);
  mkdirSync(leftover);
  vi.setSystemTime(Date.now() + 2 * DAY);
  const db = { transaction: async () => ({ takenAt: "now" }) };
  onTestFinished(serveSnapshots({ db, settings: { dataDir }, log: console }));
  expect(await withSnapshotFolder(dataDir, requestSnapshot)).toBe("now");
  while (existsSync(leftover)) await nextTurn();
});

test("a backup whose request is removed says so", async () => {
  const folder = path.join(folderInUse(), "snapshot");
  const request = requestSnapshot(folder);
  while (!existsSync(`${folder}.wanted`)) await nextTurn();
  rmSync(`${folder}.wanted`);
  await expect(request).rejects.toThrow("dropped the request");
});
