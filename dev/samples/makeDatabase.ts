// `npm run sample-database`: stores this release's data folder and backup, which every later release must open.
import { createWriteStream } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { constants, createBrotliCompress } from "node:zlib";
import { create } from "tar";

import { version } from "../../package.json";
import { backUp } from "../../server/app/backup/backUp";
import { readDataSettings } from "../../server/platform/settings";
import { enterDemo } from "../demo/enterDemo";
import { scratchFolder } from "../processes";
import { startServerProcess } from "../serverProcess";

const folder = scratchFolder();
const settings = { DATA_DIR: path.join(folder, "data") };

const server = await startServerProcess({ settings });
const { tour, logins } = await enterDemo(server, Date.parse("2027-03-05T06:45+09:00"));
const { legs, events, documents, changes } = await tour.read();
await server.close();

await backUp(readDataSettings(settings), path.join(folder, "backup.tar.gz"));
const { name, email } = logins.owner;
await writeFile(
  path.join(folder, "expected.json"),
  JSON.stringify({ name, email, tourPath: tour.path, records: { legs, events, documents, changes } }),
);

const file = path.join(import.meta.dirname, `database-${version}.tar.br`);
const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN } = constants;
// A wide window finds the likeness of PostgreSQL's template databases.
const brotli = createBrotliCompress({ params: { [BROTLI_PARAM_QUALITY]: 9, [BROTLI_PARAM_LGWIN]: 24 } });
const archive = create({ cwd: folder, portable: true }, ["data", "backup.tar.gz", "expected.json"]);
await pipeline(archive, brotli, createWriteStream(file));
console.log(`Wrote ${file}`);
