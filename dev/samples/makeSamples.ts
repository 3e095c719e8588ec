// `npm run samples [-- NAME]`: stores this release's data folder, backup and phone, which every later release must open.
import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync } from "node:fs";
import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { constants, createBrotliCompress } from "node:zlib";
import { create } from "tar";

import { fillPhone } from "./samplePhone";
import { version } from "../../package.json";
import { backUp } from "../../server/app/backup/backUp";
import { OperatorError } from "../../server/platform/operatorError";
import { readDataSettings } from "../../server/platform/settings";
import { enterDemo } from "../demo/enterDemo";
import { scratchFolder } from "../processes";
import { startServerProcess } from "../serverProcess";

const file = path.join(import.meta.dirname, `release-${process.argv[2] ?? version}.tar.br`);
if (existsSync(file))
  throw new OperatorError(
    `${file} exists. Raise the version in package.json, or delete it if it is unreleased.`,
  );

const folder = scratchFolder();
const settings = { DATA_DIR: path.join(folder, "data") };
const writeJson = (name: string, value: object) => writeFile(path.join(folder, name), JSON.stringify(value));

const server = await startServerProcess({ settings });
const { tour, logins } = await enterDemo(server, Date.parse("2027-03-05T06:45+09:00"));
const interview = (await tour.read()).events.find(({ title }) => title === "Radio interview");
await logins.editor.api.post(`${tour.path}/edits`, {
  editId: randomUUID(),
  reason: "The host is ill",
  edits: [{ kind: "event", id: interview?.id, set: { cancelled: true } }],
});
const { legs, events, documents, changes, parties } = await tour.read();
if (!events.some(({ cancelled }) => cancelled)) throw new Error("The demo's interview was not cancelled.");
const { name, email } = logins.owner;
const records = { legs, events, documents, changes, parties };
await writeJson("expected.json", { name, email, tourPath: tour.path, records });
await writeJson("device.json", await fillPhone(server, logins.owner, tour.id));
await backUp(readDataSettings(settings), path.join(folder, "backup.tar.gz"));

const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN } = constants;
// A wide window finds the likeness of PostgreSQL's template databases.
const brotli = createBrotliCompress({ params: { [BROTLI_PARAM_QUALITY]: 9, [BROTLI_PARAM_LGWIN]: 24 } });
await pipeline(
  create({ cwd: folder, portable: true }, await readdir(folder)),
  brotli,
  createWriteStream(file),
);
console.log(`Wrote ${file}`);
