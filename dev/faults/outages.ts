import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { paper } from "../demo/papers";
import { startS3 } from "../s3";
import { SERVE_FROM_SOURCE, startServerProcess } from "../serverProcess";
import { checkFiles, type Fault, smallTour } from "./fault";

export const secondServer: Fault = {
  name: "second-server",
  needs: [],
  async run() {
    const server = await startServerProcess();
    const tour = await smallTour(await server.signUp("Mina"));
    await assert.rejects(
      startServerProcess({ settings: { DATA_DIR: server.dataDir } }),
      /Another Lobbycall is using/,
    );
    await tour.saveOne();
    await server.close();
    return "a second server on the same folder is refused, and the first goes on";
  },
};

export const servicesDown: Fault = {
  name: "services-down",
  needs: ["weed"],
  async run({ quick }) {
    const s3 = await startS3();
    const server = await startServerProcess({ settings: s3.settings });
    const tour = await smallTour(await server.signUp("Mina"));
    const { id } = await tour.uploadOne();

    await Promise.all([server.inbox.close(), s3.stop()]);
    await assert.rejects(server.signUp("Tom"), /503.*mail_unavailable/);
    await assert.rejects(tour.uploadOne(), /503.*storage_unavailable/);
    await assert.rejects(tour.owner.api.get(`/documents/${id}/file`), /503.*storage_unavailable/);
    await tour.saveOne();
    assert.equal((await tour.read()).documents.length, 1);
    assert.deepEqual(await readdir(path.join(server.dataDir, "incoming")), []);

    // SeaweedFS takes a quarter of a minute to come back.
    if (!quick)
      await s3
        .start()
        .then(() => tour.uploadOne())
        .then(() => checkFiles(server, tour));
    await Promise.all([server.stop(), s3.stop()]);
    return "with mail and storage down, sign-in and files answer 503 with the cause, and the itinerary goes on";
  },
};

const DISK_MB = 120;
const FILE_MB = 19;

/** A small disk that only this server sees, mounted over its data folder. Linux lets any user make one. */
const ON_SMALL_DISK = [
  "unshare",
  "--map-root-user",
  "--mount",
  "sh",
  "-c",
  `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$DATA_DIR" && exec "$@"`,
  "sh",
];

export const diskFull: Fault = {
  name: "disk-full",
  needs: ["unshare"],
  async run() {
    const server = await startServerProcess({ command: [...ON_SMALL_DISK, ...SERVE_FROM_SOURCE] });
    const tour = await smallTour(await server.signUp("Mina"));
    const pdf = await paper("Scan", []);
    const large = Buffer.concat([pdf, Buffer.alloc(FILE_MB * 2 ** 20, " "), pdf]);

    let stored = 0;
    await assert.rejects(async () => {
      for (; stored <= DISK_MB / FILE_MB; stored++) await tour.uploadOne(large);
    }, /503.*storage_unavailable/);
    await tour.saveOne();
    assert.equal((await tour.read()).documents.length, stored);
    await checkFiles(server, tour);
    await server.close();
    return `the upload that fills the disk answers 503, the ${stored} before it are whole, and saves go on`;
  },
};
