import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { extract } from "tar";
import { beforeAll, expect, onTestFinished, test } from "vitest";

import { backUp } from "./backUp";
import { restore } from "./restore";
import { checkFiles, smallTour } from "../../../dev/faults/fault";
import { startPostgres } from "../../../dev/postgres";
import { scratchFolder } from "../../../dev/processes";
import { startS3 } from "../../../dev/s3";
import { startServerProcess } from "../../../dev/serverProcess";
import { findProgram } from "../../../scripts/lib/programs.js";
import { readDataSettings } from "../../platform/settings";
import { createTestDatabase } from "../../testing/databases";
import { MIGRATIONS_FOLDER } from "../database";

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
  for (let count = 0; count < 6; count++) await tour.uploadOne();
  await tour.owner.api.post("/me/calendar");
  await tour.owner.api.put(`${tour.path}/parties/${randomUUID()}`, {
    editId: "party",
    set: { name: "A party" },
  });
  await tour.removeEvent((await tour.saveOne()).id);
  backedUp = await tour.read();
  await backUp(at(original.dataDir), file);

  await tour.saveOne();
  afterBackup = await tour.read();
  await original.close();
});

async function restoreAndServe(env, from = file) {
  const backupAt = await restore(readDataSettings(env), from);
  const server = await startServerProcess({ settings: { ...env, PORT: new URL(original.url).port } });
  onTestFinished(server.close);
  expect(await tour.read()).toEqual(backedUp);
  await checkFiles(server, tour);
  return { backupAt, server };
}

test("a restore brings back tours, sessions and files, and a phone that was ahead of it corrects itself", async () => {
  const { dataDir, remove } = await createTestDatabase(null);
  onTestFinished(remove);
  const { backupAt } = await restoreAndServe({ DATA_DIR: dataDir });

  const newest = await tour.saveOne();
  const { full, events, wentBackTo } = await tour.owner.api.get(`${tour.path}?since=${afterBackup.cursor}`);
  expect([full, wentBackTo]).toEqual([true, backupAt]);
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

test.skipIf(!findProgram("postgres"))("a server on PostgreSQL is backed up while it runs", async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  const { server } = await restoreAndServe(env);
  await backUp(readDataSettings(env), `${file}.postgres`);
  await server.stop();
  await restoreAndServe(
    { DATA_DIR: scratchFolder(), DATABASE_URL: await postgres.createDatabase() },
    `${file}.postgres`,
  );
});

test("a running server's backup holds every table with every column, and leaves nothing in its folder", () => {
  const folder = scratchFolder();
  extract({ file, cwd: folder, sync: true });
  const meta = path.join(MIGRATIONS_FOLDER, "meta");
  const latest = readdirSync(meta).findLast((name) => name.endsWith("_snapshot.json"));
  for (const { name, columns } of Object.values(
    JSON.parse(readFileSync(path.join(meta, latest), "utf8")).tables,
  )) {
    const [row] = readFileSync(path.join(folder, `backup/tables/${name}.jsonl`), "utf8").split("\n");
    if (row || ["parties", "calendar_links", "restorables"].includes(name))
      expect(Object.keys(JSON.parse(row)).sort(), name).toEqual(Object.keys(columns).sort());
  }
  expect(readdirSync(original.dataDir).sort()).toEqual(["database", "files", "incoming", "lock"]);
});

test("nothing is overwritten: neither a database in use nor an earlier backup", async () => {
  await expect(restore(at(original.dataDir), file)).rejects.toThrow("This database is in use");
  await expect(backUp(at(original.dataDir), file)).rejects.toThrow("exists already");
});

test("a backup of the wrong folder is refused", async () => {
  await expect(backUp(at(scratchFolder()), `${file}.2`)).rejects.toThrow("There is no database in");
});

/** Changes an unpacked byte, and keeps the old checksum. A changed packed byte could still unpack to the same data. */
function changeOneByte(bytes) {
  const unpacked = gunzipSync(bytes);
  unpacked[unpacked.indexOf("Van 1")] ^= 1;
  return Buffer.concat([gzipSync(unpacked).subarray(0, -8), bytes.subarray(-8)]);
}

test.each([
  ["cut in half", (bytes) => bytes.subarray(0, bytes.length / 2)],
  ["cut near its end", (bytes) => bytes.subarray(0, -40)],
  ["changed in one byte", changeOneByte],
  ["no archive", () => "itinerary"],
])("a backup that is %s is refused", async (_, damage) => {
  writeFileSync(`${file}.damaged`, damage(readFileSync(file)));
  await expect(restore(at(scratchFolder()), `${file}.damaged`)).rejects.toThrow(
    "cannot be read as a Lobbycall backup",
  );
});
