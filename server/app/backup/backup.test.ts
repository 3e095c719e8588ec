import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { beforeAll, expect, onTestFinished, test } from "vitest";

import { backUp } from "./backUp";
import { restore } from "./restore";
import { checkFiles, smallTour } from "../../../dev/faults/fault";
import { startPostgres } from "../../../dev/postgres";
import { scratchFolder } from "../../../dev/processes";
import { startS3 } from "../../../dev/s3";
import { startServerProcess } from "../../../dev/serverProcess";
import { findProgram } from "../../../scripts/lib/programs.js";
import { lockFolder } from "../../platform/db/folderLock";
import { readDataSettings } from "../../platform/settings";
import { createTestDatabase } from "../../testing/databases";

const file = path.join(scratchFolder(), "tour.tar.gz");
const at = (DATA_DIR) => readDataSettings({ DATA_DIR });
let original, tour, backedUp, afterBackup;

beforeAll(async () => {
  original = await startServerProcess();
  tour = await smallTour(await original.signUp("서민아"));
  const event = await tour.saveOne();
  await tour.editEvent(event.id, {
    notes: '"B2" \\ 주차장\n🚐',
    address: "양화로 45",
    lat: 37.550912345678,
    lng: 126.9139,
  });
  await tour.uploadOne();
  backedUp = await tour.read();
  await original.stop();
  await backUp(at(original.dataDir), file);

  await original.start();
  await tour.saveOne();
  afterBackup = await tour.read();
  await original.close();
});

async function restoreAndServe(env) {
  await restore(readDataSettings(env), file);
  const server = await startServerProcess({ settings: { ...env, PORT: new URL(original.url).port } });
  onTestFinished(server.close);
  expect(await tour.read()).toEqual(backedUp);
  await checkFiles(server, tour);
}

test("a restore brings back tours, sessions and files, and a phone that was ahead of it corrects itself", async () => {
  const { dataDir, remove } = await createTestDatabase(null);
  onTestFinished(remove);
  await restoreAndServe({ DATA_DIR: dataDir });

  const newest = await tour.saveOne();
  const { full, events } = await tour.owner.api.get(`${tour.path}?since=${afterBackup.cursor}`);
  expect(full).toBe(true);
  expect(events.map(({ id }) => id).sort()).toEqual([backedUp.events[0].id, newest.id].sort());
});

test.skipIf(!["postgres", "weed"].every(findProgram))(
  "a backup moves an embedded server to PostgreSQL and S3",
  async () => {
    const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
    onTestFinished(() => Promise.all([postgres.stop(), s3.stop()]));
    await restoreAndServe({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url, ...s3.settings });
  },
);

test("nothing is overwritten: neither a database in use nor an earlier backup", async () => {
  await expect(restore(at(original.dataDir), file)).rejects.toThrow("This database is in use");
  await expect(backUp(at(original.dataDir), file)).rejects.toThrow("exists already");
});

test("a backup of the wrong folder, or of one that a server is using, is refused", async () => {
  await expect(backUp(at(scratchFolder()), `${file}.2`)).rejects.toThrow("There is no database in");
  onTestFinished(lockFolder(original.dataDir));
  await expect(backUp(at(original.dataDir), `${file}.2`)).rejects.toThrow("Stop it first");
});

test.each([
  ["cut in half", (bytes) => bytes.subarray(0, bytes.length / 2)],
  ["cut near its end", (bytes) => bytes.subarray(0, -40)],
  ["changed in one byte", (bytes) => bytes.with(-200, bytes.at(-200) ^ 1)],
  ["no archive", () => "itinerary"],
])("a backup that is %s is refused", async (_, damage) => {
  writeFileSync(`${file}.damaged`, damage(readFileSync(file)));
  await expect(restore(at(scratchFolder()), `${file}.damaged`)).rejects.toThrow(
    "cannot be read as a Lobbycall backup",
  );
});
