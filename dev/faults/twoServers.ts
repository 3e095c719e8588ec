import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { type Account, createApi } from "../api";
import { startPostgres } from "../postgres";
import { startServerProcess } from "../serverProcess";
import { assertNoneLost, type Fault, smallTour, unlessDown } from "./fault";
import { waitForNews } from "./follow";

const WRITERS_A_SERVER = 4;
/** Keeps one account's writers within its limit of requests. */
const PAUSE_MS = 250;
/** Far less than a held request lasts, so a reader that was not woken fails. */
const WOKEN_WITHIN_MS = 10_000;

export const twoServers: Fault = {
  name: "two-servers",
  needs: ["postgres"],
  async run({ quick }) {
    const restarts = quick ? 1 : 5;
    const postgres = await startPostgres();
    const start = () => startServerProcess({ settings: { DATABASE_URL: postgres.url } });
    const servers = await Promise.all([start(), start()]);
    const tour = await smallTour(await servers[0].signUp("Mina"));
    const phones = servers.map(({ url }) => ({ ...tour.owner, api: createApi(url, tour.owner.token) }));
    const { cursor: firstCursor } = await tour.read();

    async function follow({ api }: Account): Promise<string[]> {
      const told: string[] = [];
      for (let cursor = firstCursor; ;) {
        const news = await unlessDown(waitForNews(api, tour.path, cursor));
        if (!news) {
          await sleep(PAUSE_MS);
          continue;
        }
        cursor = news.cursor;
        told.push(...news.changes.map(({ eventId }) => String(eventId)));
        if (news.events.some(({ type }) => type === "show")) return told;
      }
    }

    const acknowledged: { id: string }[] = [];
    let isWriting = true;
    async function write(phone: Account): Promise<void> {
      for (; isWriting; await sleep(PAUSE_MS)) {
        const event = await unlessDown(tour.saveOne(phone));
        if (event) acknowledged.push(event);
      }
    }

    const readers = Promise.all(phones.map(follow));
    const writers = Promise.all(
      phones.flatMap((phone) => Array.from({ length: WRITERS_A_SERVER }, () => write(phone))),
    );
    for (let round = 0; round < restarts; round++)
      await sleep(2_000).then(postgres.stop).then(postgres.start);
    await sleep(2_000);
    isWriting = false;
    await writers;

    await tour.addEvent({
      legId: tour.leg.id,
      type: "show",
      title: "The last save",
      date: tour.leg.startDate,
    });
    const savedAt = Date.now();
    const told = await readers;
    assert.ok(Date.now() - savedAt < WOKEN_WITHIN_MS, "A reader was not woken after the restart.");
    const { events } = await tour.read();
    assertNoneLost(acknowledged, events);
    for (const ids of told)
      assert.deepEqual(ids.sort(), events.map(({ id }) => id).sort(), "A change was missed or doubled.");

    await Promise.all(servers.map((server) => server.close()));
    await postgres.stop();
    return `${2 * WRITERS_A_SERVER} writers, ${events.length} saves, PostgreSQL restarted ${restarts}×: the readers on both servers got each change once`;
  },
};
