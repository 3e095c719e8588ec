import { LIMITS } from "@lobbycall/domain/limits";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { gunzipSync } from "node:zlib";

import { addEvents, type Crowd, serveCrowd } from "./crowd";
import type { Fault } from "./fault";
import { heldPath } from "./follow";
import { measureCost, timeBystander } from "./measuring";
import type { Account } from "../api";
import { createWire } from "../wire";

/** Resolves to each phone's answer as it travelled, since unpacking hundreds would take longer than the server does. */
type AskAll = (phones: Account[], path: string, method?: string) => Promise<Buffer[]>;
type Scene = (crowd: Crowd, askAll: AskAll, quick: boolean) => Promise<string>;

const unpacked = (answer?: Buffer): TourRead => JSON.parse(String(gunzipSync(answer ?? "")));
const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));
const someText = (length: number) => randomBytes(length / 2).toString("hex");

function onBothDatabases(name: string, members: number, scene: Scene) {
  const on = (database: "postgres" | "embedded"): Fault => ({
    name: `${name}-${database}`,
    needs: database === "postgres" ? [database] : [],
    async run({ quick }) {
      const crowd = await serveCrowd({ members: quick ? 20 : members, onPostgres: database === "postgres" });
      const wire = createWire(crowd.server.url);
      const askAll: AskAll = (phones, path, method) =>
        Promise.all(phones.map((phone) => wire.send(phone, path, { method, compressed: true })));
      const report = await scene(crowd, askAll, quick);
      wire.close();
      await crowd.close();
      return report;
    },
  });
  return { postgres: on("postgres"), embedded: on("embedded") };
}

/** Resolves once the phones are waiting: a tour's deltas are answered in order, so theirs came before the last one here. */
async function startWaiting({ tour }: Crowd, askAll: AskAll, phones: Account[], cursor: string) {
  async function waitForNews(phone: Account): Promise<Buffer> {
    const answer = Buffer.concat(await askAll([phone], heldPath(tour.path, cursor)));
    // Only an answer without news is too short to be compressed.
    return answer.subarray(0, 1).toString() === "{" ? waitForNews(phone) : answer;
  }
  const answers = Promise.all(phones.map(waitForNews));
  for (let round = 0; round < 3; round++) {
    await sleep(100 + 2 * phones.length);
    await askAll([tour.owner], `${tour.path}?since=${cursor}`);
  }
  return { answers };
}

export const allReset = onBothDatabases("all-reset", 300, async (crowd, askAll, quick) => {
  const { tour, crew } = crowd;
  const [editor = tour.owner, ...phones] = crew;
  const events = times(quick ? 300 : 6_000, (index) => ({
    notes: someText(150),
    connectedUserIds: index % 3 ? [] : times(4, (seat) => crew[(index + 7 * seat) % crew.length]?.id ?? ""),
  }));
  const { ids } = await addEvents(tour, events, 200);
  const { updatedAt } = await tour.editEvent(ids[0] ?? "", { title: "Bus call" }, editor);
  const waiting = await startWaiting(crowd, askAll, phones, updatedAt);

  const reset = await measureCost(crowd, () => Promise.all([editor.api.delete("/me"), waiting.answers]));
  const answers = await waiting.answers;
  // The first is a promoter's.
  const [ofPromoter, ofMember] = [unpacked(answers[0]), unpacked(answers.at(-1))];
  assert.ok(ofPromoter.full && answers.every((answer) => answer.length > 1000), "A phone was not served.");
  assert.equal(ofMember.events.length, ids.length);

  const burst = await measureCost(crowd, () =>
    Promise.all(times(30, (index) => sleep(index * 50).then(() => askAll([tour.owner], tour.path)))),
  );
  const report =
    `${phones.length} phones get ${ids.length} events anew for ${reset.addedMb} MB above idle and ${reset.cpuSeconds} CPU-seconds; ` +
    `30 reads by one account then add ${burst.addedMb} MB`;
  assert.ok(Math.max(reset.addedMb, burst.addedMb) < 300, report);
  return report;
});

export const everyoneOnEverything = onBothDatabases(
  "everyone-on-everything",
  LIMITS.membersPerTour,
  async (crowd, askAll, quick) => {
    const { tour, crew } = crowd;
    const phones = [tour.owner, ...crew];
    const connectedUserIds = phones.map(({ id }) => id);
    const { ids } = await addEvents(
      tour,
      times(quick ? 60 : 600, () => ({ connectedUserIds })),
      50,
    );
    const rename = (title: string) => tour.editEvent(ids[0] ?? "", { title });
    let cursor = (await rename("Bus call")).updatedAt;

    const costs = [];
    for (const title of ["Van call", "Coach call", "Lobby call"]) {
      const waiting = await startWaiting(crowd, askAll, phones, cursor);
      costs.push((await measureCost(crowd, () => Promise.all([rename(title), waiting.answers]))).cpuSeconds);
      for (const read of (await waiting.answers).map(unpacked)) {
        assert.deepEqual(
          [read.full, read.events.map((event) => event.title), read.changes.length],
          [false, [title], 1],
        );
        cursor = read.cursor;
      }
    }

    let waitedMs = 0;
    const deletion = await measureCost(crowd, async () => {
      waitedMs = await timeBystander(crowd, () =>
        askAll([tour.owner], `${tour.path}/legs/${tour.leg.id}`, "DELETE"),
      );
    });
    return (
      `with ${phones.length} members waiting, all on ${ids.length} events, three edits cost ${costs.join(", ")} CPU-seconds; ` +
      `deleting the leg costs ${deletion.cpuSeconds}, and another tour waits ${waitedMs} ms`
    );
  },
);

export const largestTour = onBothDatabases("largest-tour", 30, async (crowd, askAll, quick) => {
  const { tour, crew } = crowd;
  const waits: string[] = [];
  const noteWait = async (what: string, work: () => Promise<unknown>) => {
    let waitedMs = 0;
    const { cpuSeconds, peakMb } = await measureCost(
      crowd,
      async () => (waitedMs = await timeBystander(crowd, work)),
    );
    waits.push(`${what}: peak ${peakMb} MB, ${cpuSeconds} CPU-seconds, another tour waits ${waitedMs} ms`);
  };
  // As many events as a tour may have, and each a little too long for all of them to fit.
  const [count, length] = quick ? [3_200, LIMITS.notes] : [LIMITS.eventsPerTour, 1000];
  let stored = 0;

  await noteWait("filling it", async () => {
    const { ids, refusals } = await addEvents(
      tour,
      times(count, () => ({ notes: someText(length) })),
      quick ? 700 : LIMITS.editsPerBatch,
    );
    assert.deepEqual([...new Set(refusals)], ["tour_too_large"]);
    stored = ids.length;
  });
  let answers: Buffer[] = [];
  await noteWait(`${crew.length} full reads`, async () => (answers = await askAll(crew, tour.path)));
  assert.equal(unpacked(answers.at(-1)).events.length, stored);
  await noteWait("deleting its only leg", () =>
    askAll([tour.owner], `${tour.path}/legs/${tour.leg.id}`, "DELETE"),
  );
  assert.deepEqual((await tour.read()).events, []);
  return [`${stored} events fill the tour`, ...waits].join("\n    ");
});
