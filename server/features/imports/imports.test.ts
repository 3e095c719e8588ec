import { draftOf } from "@lobbycall/domain/imports/testing/typed";
import { LIMITS } from "@lobbycall/domain/limits";
import { DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { eq } from "drizzle-orm";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";

import { importAnalysis, importUpkeep } from "./analysis";
import { analysed, jobOf, premiumUser, sendImport } from "./testing/imports";
import { EUROPE, pdfOf } from "./testing/pdfs";
import { boardingPass } from "../../../dev/demo/papers";
import { toIso } from "../../platform/db/columns";
import { fileSweep } from "../../platform/storage/files";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { importJobs } from "../../tour/imports/tables";
import { uploaded } from "../documents/testing/uploads";

const server = setUpServer();
const europe = await pdfOf(EUROPE);

/** An upload whose job is put straight into some state, which spares reading it. */
async function jobIn(state, person) {
  const { job } = await ok(sendImport(person, europe));
  await server.ctx.db.update(importJobs).set(state).where(eq(importJobs.id, job.id));
  await server.runJobs(importAnalysis);
  return { ...job, ...state };
}

const inReview = (person) => jobIn({ status: "review", draft: draftOf(EUROPE) }, person);
const toursOf = async (person) => (await ok(person.get("/tours"))).tours;

async function isStored({ sourcePath }) {
  await server.runJobs(fileSweep);
  return existsSync(join(server.ctx.settings.dataDir, "files", sourcePath));
}

test("an uploaded PDF becomes a draft, and a tour only once its review is saved", async () => {
  const mina = await premiumUser(server);
  const job = await analysed(server, mina, europe);
  expect(job).toMatchObject({
    status: "review",
    pageCount: 1,
    draft: { name: "Europe tour, autumn 2027", unreadLines: ["Per diems are paid on Mondays."] },
  });
  expect(await toursOf(mina)).toEqual([]);

  const events = job.draft.events.filter(({ title }) => title !== "Hotel check-in");
  const saved = (await ok(mina.post(`/imports/${job.id}/tour`, { ...job.draft, events }))).job;
  expect(saved).toMatchObject({ status: "saved", draft: null });
  expect(await isStored(job)).toBe(false);

  const read = await ok(mina.get(`/tours/${saved.tourId}`));
  expect(read.tour).toMatchObject({
    role: "owner",
    defaultTimezone: "Europe/London",
    startDate: "2027-10-12",
    endDate: "2027-10-14",
  });
  expect(read.events.toSorted((a, b) => a.startLocal.localeCompare(b.startLocal))).toMatchObject([
    { title: "Soundcheck", address: "4 Market Road", unconfirmedFields: ["startLocal"] },
    { type: "show", startLocal: "2027-10-13T20:30" },
    { flightNumber: "BA984", timezone: "Europe/London", endTimezone: "Europe/Berlin" },
    { locationName: "Kranhalle Ost", timezone: "Europe/Berlin" },
  ]);
});

test("saving twice at once makes one tour", async () => {
  const mina = await premiumUser(server);
  const { id, draft } = await inReview(mina);
  const answers = await Promise.all([1, 2].map(() => ok(mina.post(`/imports/${id}/tour`, draft))));
  const [tour, ...others] = await toursOf(mina);
  expect(others).toEqual([]);
  expect(answers.map(({ job }) => job.tourId)).toEqual([tour.id, tour.id]);
});

test("a draft with one bad event saves nothing, and stays in review", async () => {
  const mina = await premiumUser(server);
  const job = await inReview(mina);
  const events = [...job.draft.events, { ...job.draft.events[0], endLocal: "2027-01-01T00:00" }];
  expect(await outcome(mina.post(`/imports/${job.id}/tour`, { ...job.draft, events }))).toBe(
    "400 end_before_start",
  );
  expect(await toursOf(mina)).toEqual([]);
  expect((await jobOf(mina, job)).status).toBe("review");
});

test("discarding deletes the draft and the file, and it can no longer be saved", async () => {
  const mina = await premiumUser(server);
  const job = await inReview(mina);
  expect((await ok(mina.get("/imports"))).jobs).toMatchObject([{ id: job.id, draft: null }]);
  expect(await isStored(job)).toBe(true);

  await ok(mina.delete(`/imports/${job.id}`));
  expect(await jobOf(mina, job)).toMatchObject({ status: "discarded", draft: null });
  expect(await isStored(job)).toBe(false);
  expect((await ok(mina.get("/imports"))).jobs).toEqual([]);
  expect(await outcome(mina.post(`/imports/${job.id}/tour`, job.draft))).toBe("400 import_not_ready");
});

test("an import that is discarded while it is being read stays discarded", async () => {
  const mina = await premiumUser(server);
  const { job } = await ok(sendImport(mina, europe));
  const reading = server.runJobs(importAnalysis);
  const rows = () => server.ctx.db.select().from(importJobs).where(eq(importJobs.id, job.id));
  await expect.poll(async () => (await rows())[0].run).toBe(1);
  await ok(mina.delete(`/imports/${job.id}`));
  await reading;
  expect(await jobOf(mina, job)).toMatchObject({ status: "discarded", draft: null });
});

test("a blank page fails as empty, and a failed import can be retried", async () => {
  const mina = await premiumUser(server);
  expect(await analysed(server, mina, await pdfOf(""))).toMatchObject({
    status: "failed",
    error: "nothing_found",
  });

  const job = await jobIn({ status: "failed", error: "reading_failed" }, mina);
  await ok(mina.post(`/imports/${job.id}/retry`));
  await server.runJobs(importAnalysis);
  expect(await jobOf(mina, job)).toMatchObject({ status: "review", error: null });
  expect(await outcome(mina.post(`/imports/${job.id}/retry`))).toBe("400 import_not_ready");
});

test("a job whose server died is read again, and fails if that keeps happening", async () => {
  const mina = await premiumUser(server);
  const heartbeatAt = toIso(server.clock.now());
  const [once, thrice] = [
    await jobIn({ run: 1, heartbeatAt }, mina),
    await jobIn({ run: 3, heartbeatAt }, mina),
  ];
  server.clock.advance(MINUTE);
  expect((await jobOf(mina, once)).status).toBe("analyzing");
  await server.runJobs(importAnalysis);
  expect((await jobOf(mina, once)).status).toBe("review");
  expect(await jobOf(mina, thrice)).toMatchObject({ status: "failed", error: "reading_failed" });
});

test("an unsupported or oversized file is refused at once", async () => {
  const mina = await premiumUser(server);
  expect((await sendImport(mina, Buffer.from("PK\x03\x04"))).body.error.message).toBe(
    "File type not supported",
  );
  expect(await outcome(sendImport(mina, Buffer.alloc(LIMITS.fileBytes + 1, "%PDF-")))).toBe(
    "413 file_too_large",
  );
  expect((await ok(mina.get("/imports"))).jobs).toEqual([]);
});

test("free and lapsed users are refused, though a lapsed one can still discard", async () => {
  expect(await outcome(sendImport(await server.signIn(), europe))).toBe("402 premium_required");

  const mina = await premiumUser(server, toIso(server.clock.now() + MINUTE));
  const { id, draft } = await inReview(mina);
  server.clock.advance(2 * MINUTE);
  for (const request of [
    sendImport(mina, europe),
    mina.post(`/imports/${id}/retry`),
    mina.post(`/imports/${id}/tour`, draft),
  ]) {
    expect(await outcome(request)).toBe("402 premium_required");
  }
  expect(await outcome(mina.delete(`/imports/${id}`))).toBe("204");
});

test("nobody else can see or touch an import", async () => {
  const { id, draft } = await inReview(await premiumUser(server));
  const theo = await premiumUser(server);
  const path = `/imports/${id}`;
  for (const request of [
    theo.get(path),
    theo.delete(path),
    theo.post(`${path}/retry`),
    theo.post(`${path}/tour`, draft),
  ]) {
    expect(await outcome(request)).toBe("404 not_found");
  }
});

test("a Premium user who sees a ticket gets its fields, and nothing is saved", async () => {
  const tour = await planTour(server);
  const bytes = await boardingPass({
    name: "Mina Park",
    flightNumber: "KE17",
    from: "ICN",
    to: "LAX",
    departure: "2027-03-05T14:30",
    seat: "32A",
  });
  const path = `/documents/${(await uploaded(tour, { bytes })).id}/reading`;
  expect(await outcome(tour.owner.post(path))).toBe("402 premium_required");
  expect(await outcome((await premiumUser(server)).post(path))).toBe("404 not_found");

  await ok(server.admin.put("/admin/entitlements", { email: tour.owner.email, plan: "premium" }));
  expect((await ok(tour.owner.post(path))).fields).toMatchObject({
    passenger: "PARK/MINA",
    flightNumber: "KE17",
    from: "ICN",
    to: "LAX",
    date: "2027-03-05",
    time: "14:30",
    seat: "32A",
  });
  expect((await ok(tour.owner.get(tour.path))).documents).toMatchObject([{ extracted: null }]);
});

test("an import that is left for a month goes, with its file", async () => {
  const mina = await premiumUser(server);
  const job = await inReview(mina);
  server.clock.advance(31 * DAY);
  await server.runJobs(importUpkeep);
  expect(await outcome(mina.get(`/imports/${job.id}`))).toBe("404 not_found");
  expect(await isStored(job)).toBe(false);
});
