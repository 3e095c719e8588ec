import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { openDatabase } from "../../server/app/database";
import { createLog } from "../../server/platform/log";
import type { Account } from "../api";
import { startPostgres } from "../postgres";
import { startReleasedServer } from "../releasedServer";
import type { ServerProcess } from "../serverProcess";
import { median, percentile } from "../statistics";
import { createWire } from "../wire";
import { enterAccount } from "./crowd";
import { type Fault, smallTour } from "./fault";
import { heldPath } from "./follow";

const PHONES_A_TOUR = 10;
const MOST_MB = 500;
/** How far memory may rise from the second quarter of the run to the last, and still count as flat. */
const MOST_GROWTH = 1.15;

async function enterCrews({ url, dataDir }: ServerProcess, databaseUrl: string, tours: number) {
  const { db, close } = await openDatabase({ databaseUrl, dataDir }, createLog("silent"));
  const account = (name: string) => enterAccount(db, url, name);
  const crews = [];
  for (let number = 0; number < tours; number++) {
    const tour = await smallTour(await account(`manager-${number}`));
    const inviteCode = await tour.invite("member");
    const members = await Promise.all(
      Array.from({ length: PHONES_A_TOUR }, (_, seat) => account(`crew-${number}-${seat}`)),
    );
    await Promise.all(members.map(({ api }) => api.post("/invites/accept", { inviteCode })));
    crews.push({ tour, members, event: await tour.saveOne(), cursor: (await tour.read()).cursor });
  }
  await close();
  return crews;
}

export const load: Fault = {
  name: "load",
  needs: ["postgres", "ps"],
  async run({ quick }) {
    const [phones, savesASecond, seconds] = quick ? [200, 20, 5] : [5_000, 100, 300];
    const postgres = await startPostgres();
    const server = await startReleasedServer({ DATABASE_URL: postgres.url });
    const crews = await enterCrews(server, postgres.url, phones / PHONES_A_TOUR);

    const wire = createWire(server.url);
    const errors: unknown[] = [];
    const delays: number[] = [];
    let isRunning = true;
    const noteError = (error: unknown) => isRunning && errors.push(error);

    async function listen(member: Account, tourPath: string, cursor: string): Promise<void> {
      while (isRunning) {
        const news: TourRead = JSON.parse(String(await wire.send(member, heldPath(tourPath, cursor))));
        cursor = news.cursor;
        delays.push(...news.changes.map(({ newValue }) => Date.now() - Number(newValue)));
      }
    }
    for (const { tour, members, cursor } of crews) {
      for (const member of members) listen(member, tour.path, cursor).catch(noteError);
      await sleep(20);
    }

    const memory: number[] = [];
    const sampler = setInterval(() => memory.push(Math.round(server.memoryMb())), 1_000);
    const saves = savesASecond * seconds;
    const started = Date.now();
    // Each save leaves on time, whether or not earlier ones were answered, and carries that time.
    const planned = Array.from({ length: saves }, (_, index) => ({
      crew: crews[index % crews.length],
      due: started + (index * 1000) / savesASecond,
    }));
    for (const { crew, due } of planned) {
      if (due > Date.now()) await sleep(due - Date.now());
      crew?.tour.editEvent(crew.event.id, { notes: String(due) }).catch(noteError);
    }
    const deadline = Date.now() + 20_000;
    while (delays.length < saves * PHONES_A_TOUR && Date.now() < deadline) await sleep(100);
    clearInterval(sampler);
    isRunning = false;
    wire.close();
    await server.close().then(postgres.stop);

    const quarter = (index: number) =>
      median(memory.slice((index * memory.length) / 4, ((index + 1) * memory.length) / 4));
    const report =
      `${phones} phones on ${crews.length} tours, ${savesASecond} saves a second for ${seconds} s: ${errors.length} errors, ` +
      `save to phone ${median(delays)} ms (p95 ${percentile(delays, 95)} ms), ` +
      `memory by quarter ${[0, 1, 2, 3].map(quarter).join(", ")} MB (peak ${Math.max(...memory)} MB)`;
    assert.equal(errors.length, 0, `${report}\nThe first: ${errors[0]}`);
    assert.equal(
      delays.length,
      saves * PHONES_A_TOUR,
      `${report}\nOnly ${delays.length} changes reached a phone.`,
    );
    assert.ok(Math.max(...memory) < MOST_MB && (quick || quarter(3) <= quarter(1) * MOST_GROWTH), report);
    return report;
  },
};
