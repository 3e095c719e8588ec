import { HEIC, pdfOfSize } from "@lobbycall/domain/documents/testing/files";
import { HOUR } from "@lobbycall/domain/time/dates";
import { rmSync, utimesSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";

import { startS3 } from "../../../dev/s3";
import { findProgram } from "../../../scripts/lib/programs.js";
import { filesOf, upload, uploaded } from "../../features/documents/testing/uploads";
import { readSettings } from "../settings";
import { fileSweep, withStoredFile } from "./files";
import { ok, outcome } from "../../testing/client";
import { setUpServer, startTestServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

test("what a killed server left is swept after an hour, and a file that has its record never is", async () => {
  const tour = await planTour(server);
  const { storagePath } = await uploaded(tour);
  const [stored, halfReceived, arriving] = ["stored", "half", "arriving"].map((name) =>
    join(server.ctx.storage.incomingDir, name),
  );
  for (const path of [stored, halfReceived, arriving]) writeFileSync(path, "%PDF-");
  utimesSync(halfReceived, 0, 0);
  await new Promise((died) =>
    withStoredFile(server.ctx, `tours/${tour.id}/stored`, stored, () => new Promise(() => died(null))),
  );
  const afterSweep = () =>
    server.runJobs(fileSweep).then(() => new Set(filesOf(server, tour).map((path) => basename(path))));

  expect(await afterSweep()).toEqual(new Set([basename(storagePath), "stored", "arriving"]));
  server.clock.advance(HOUR);
  expect(await afterSweep()).toEqual(new Set([basename(storagePath), "arriving"]));
  rmSync(arriving);
});

test("a removal that fails is done by a later sweep", async () => {
  const tour = await planTour(server);
  await ok(tour.owner.delete(`/documents/${(await uploaded(tour)).id}`));
  vi.spyOn(server.ctx.storage, "remove").mockRejectedValueOnce(new Error("down"));
  await expect(server.runJobs(fileSweep)).rejects.toThrow("down");
  await server.runJobs(fileSweep);
  expect(filesOf(server, tour)).toEqual([]);
});

test("a file that has vanished from the disk fails its download clearly", async () => {
  const tour = await planTour(server);
  const { id } = await uploaded(tour);
  rmSync(filesOf(server, tour)[0]);
  expect(await outcome(tour.owner.get(`/documents/${id}/file`))).toBe("503 storage_unavailable");
});

test.skipIf(!findProgram("weed"))(
  "on S3 files are kept, read and deleted, and while it is down only they fail",
  async () => {
    vi.stubEnv("AWS_EC2_METADATA_DISABLED", "true");
    const s3 = await startS3();
    onTestFinished(s3.stop);
    const onS3 = await startTestServer({
      settings: { s3: readSettings({ SMTP_URL: "smtp://127.0.0.1", ...s3.settings }).s3 },
    });
    onTestFinished(onS3.stop);
    const [tour, other] = [await planTour(onS3), await planTour(onS3)];
    const bytes = pdfOfSize(3_000_000);
    const [single, photo, kept] = [
      await uploaded(tour),
      await uploaded(tour, { bytes: HEIC }),
      await uploaded(other, { bytes }),
    ];
    const isStored = ({ storagePath }) =>
      onS3.ctx.storage.read(storagePath).then(
        (stream) => !!stream.destroy(),
        () => false,
      );

    expect((await tour.owner.get(`/documents/${photo.id}/preview`)).headers["content-type"]).toBe(
      "image/jpeg",
    );
    expect(filesOf(onS3, tour)).toEqual([]);
    await ok(tour.owner.delete(`/documents/${single.id}`));
    await onS3.runJobs(fileSweep);
    expect([await isStored(single), await isStored(photo)]).toEqual([false, true]);
    await ok(tour.owner.delete(tour.path));
    await onS3.runJobs(fileSweep);
    expect(await isStored(photo)).toBe(false);
    expect((await other.owner.get(`/documents/${kept.id}/file`)).bytes.equals(bytes)).toBe(true);

    await s3.stop();
    expect(await outcome(upload(other))).toBe("503 storage_unavailable");
    expect(await outcome(other.owner.get(`/documents/${kept.id}/file`))).toBe("503 storage_unavailable");
    expect((await other.read()).documents).toEqual([kept]);
  },
);
