import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { Environment } from "../../server/platform/settings";
import { startPostgres } from "../postgres";
import { startServerProcess } from "../serverProcess";
import { assertNoneLost, checkFiles, type Fault, type SmallTour, smallTour, unlessDown } from "./fault";

type Saved = { id: string };

const BATCH_SIZE = 40;

/** Adds events that all have the batch's id as their notes. */
async function saveBatch({ owner, path, leg }: SmallTour): Promise<Saved> {
  const id = randomUUID();
  const set = { legId: leg.id, type: "call_time", title: "Call", date: leg.startDate, notes: id };
  const edits = Array.from({ length: BATCH_SIZE }, () => ({ kind: "event", id: randomUUID(), set }));
  await owner.api.post(`${path}/edits`, { editId: id, edits });
  return { id };
}

async function killWhileWriting(quick: boolean, settings?: Environment): Promise<string> {
  const kills = quick ? 2 : 20;
  const server = await startServerProcess({ settings });
  const events: Saved[] = [];
  const documents: Saved[] = [];
  const batches: Saved[] = [];
  const tour = await smallTour(await server.signUp("Mina"));

  for (let round = 0; round < kills; round++) {
    let killed: Promise<unknown> | undefined;
    async function writeUntilDown(write: () => Promise<Saved>, acknowledged: Saved[]): Promise<void> {
      for (let saved: Saved | null; (saved = await unlessDown(write()));) {
        acknowledged.push(saved);
        // Each round strikes at another moment after its first upload.
        if (acknowledged === documents) killed ??= sleep(40 + 23 * round).then(() => server.stop("SIGKILL"));
      }
    }
    await Promise.all(
      [1, 2].flatMap(() => [
        writeUntilDown(tour.saveOne, events),
        writeUntilDown(tour.uploadOne, documents),
        writeUntilDown(() => saveBatch(tour), batches),
      ]),
    );
    assert.ok(killed, "No upload succeeded.");
    await killed;
    await server.start();
  }

  const copy = await tour.read();
  const found = [...new Set(copy.events.flatMap(({ notes }) => notes ?? []))].map((id) => ({ id }));
  assertNoneLost([...events, ...documents, ...batches], [...copy.events, ...copy.documents, ...found]);
  for (const { id } of found)
    assert.equal(
      copy.events.filter(({ notes }) => notes === id).length,
      BATCH_SIZE,
      "Half a batch was stored.",
    );
  await checkFiles(server, tour);
  await server.close();
  return `${kills} kills: all ${events.length} acknowledged saves and ${documents.length} uploads are there, each with its file, and all ${found.length} stored batches are whole`;
}

export const killEmbedded: Fault = {
  name: "kill-embedded",
  needs: [],
  run: ({ quick }) => killWhileWriting(quick),
};

export const killOnPostgres: Fault = {
  name: "kill-postgres",
  needs: ["postgres"],
  async run({ quick }) {
    const postgres = await startPostgres();
    return killWhileWriting(quick, { DATABASE_URL: postgres.url }).finally(postgres.stop);
  },
};
