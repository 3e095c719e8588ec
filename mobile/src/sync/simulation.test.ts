import { DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { answering, losingReplies, noSignal, working } from "./testing/phone";
import { changeDocuments, floodFeed, leaksIn, randomRevision, seededChance } from "./testing/simulation";
import { ok } from "../../../server/testing/client";
import { planTour } from "../../../server/testing/tours";

const STEPS = Number(process.env.SIMULATION_STEPS ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ROLES = ["editor", "editor", "member", "promoter", "promoter"] as const;
const OUTAGES = [
  noSignal,
  noSignal,
  losingReplies,
  answering(200, "<html>Hotel Wi-Fi</html>"),
  answering(502, ""),
];

const { server, appOf, signIn, endSession } = setUpCrew();

async function wholeFeed(tour, before?: string) {
  const { changes, more } = await ok(
    tour.owner.get(`${tour.path}/changes${before ? `?before=${before}` : ""}`),
  );
  return more ? [...changes, ...(await wholeFeed(tour, changes.at(-1).changedAt))] : changes;
}

test(
  "through any edits and faults, every copy ends right and no edit is lost",
  { timeout: STEPS * 400 },
  async ({ annotate }) => {
    const chance = seededChance(SEED);
    const { below, oneOf } = chance;
    const tour = await planTour(server);
    const people = [tour.owner, tour.owner];
    for (const role of ROLES) people.push(await tour.join(role));

    const made = new Map();
    const reported = { refused: new Set(), conflicts: new Set() };
    const leaks = [];
    let promoterReads = 0;
    let promoterDocuments = 0;

    function watch(user, app) {
      user.app = app;
      app.store.subscribe(({ queue, refused, conflicts }) => {
        for (const { id, change } of queue) made.set(id, { user, id, change });
        for (const { id } of refused) reported.refused.add(id);
        for (const { id } of conflicts) reported.conflicts.add(id.split(".")[0]);
      });
    }

    const inspected = (user, network) => (request, send) => {
      const known = user.app.state().confirmed[tour.id];
      return network(request, async () => {
        const response = await send();
        const read =
          request.method === "get" &&
          request.url === tour.path &&
          response.status === 200 &&
          JSON.parse(response.data);
        if (read && (read.tour ?? known.tour).role === "promoter") {
          promoterReads++;
          promoterDocuments += read.documents.length;
          leaks.push(...leaksIn(read, user.person.id, known));
        }
        return response;
      });
    };
    const connect = (user, network) => user.app.moveTo(inspected(user, network));

    const users = people.map((person) => ({ person, app: null }));
    for (const user of users) {
      watch(user, await appOf(user.person));
      user.app.phone.clockErrorMs = oneOf([0, 0, DAY, -DAY]);
      connect(user, working);
    }

    const memberPath = ({ person }) => `${tour.path}/members/${person.id}`;
    const restart = async (user) => watch(user, await user.app.relaunch());

    async function recover(user) {
      connect(user, working);
      if ((await user.person.get(`${tour.path}/invites`)).status === 404) {
        await ok(user.person.post("/invites/accept", { inviteCode: await tour.invite(oneOf(ROLES)) }));
      }
      await user.app.refresh();
      if (user.app.state().session === "expired") await signIn(user.app, user.person);
    }

    function edit({ app }, copy, step) {
      const revision = copy && randomRevision(chance, copy, app.newId(), `text ${step}`);
      return revision && app.save(tour.id, [revision]);
    }

    const moves = [
      [58, edit],
      [20, recover],
      [8, (user) => connect(user, oneOf(OUTAGES))],
      [6, () => changeDocuments(chance, tour)],
      [2, (_user, _copy, step) => floodFeed(tour, step)],
      [4, restart],
      [4, ({ app }, copy) => copy?.changes[0] && app.markSeen(tour.id, copy.changes[0].changedAt)],
      [2, ({ app }) => app.setVisible(below(3) > 0)],
      [2, (user) => tour.owner.patch(memberPath(user), { role: oneOf(ROLES) })],
      [1, (user) => tour.owner.delete(memberPath(user))],
      [1, ({ app }) => endSession(app)],
    ].flatMap(([share, move]) => Array(share).fill(move));

    for (let step = 0; step < STEPS; step++) {
      const user = oneOf(users);
      server.clock.advance(below(5 * MINUTE));
      await oneOf(moves)(user, user.app.state().copies[tour.id], step);
      await setImmediate();
    }

    for (const user of users) await recover(user);
    for (const user of users) {
      const fresh = comparable(await tour.read(user.person));
      await user.app.refresh();
      expect(comparable(user.app.state().copies[tour.id])).toEqual(fresh);
      connect(user, noSignal);
      await restart(user);
      expect([comparable(user.app.state().copies[tour.id]), user.app.state().queue]).toEqual([fresh, []]);
    }

    const feed = await wholeFeed(tour);
    const { events, legs, earlierChanges } = await tour.read();
    const applied = new Set(feed.map(({ editId, newValue }) => `${editId} ${newValue}`));
    const edits = [...made.values()];
    const lost = edits.filter(({ user, id, change }, index) => {
      if (reported.refused.has(id) || reported.conflicts.has(id)) return false;
      if (!change.set) return [...events, ...legs].some((record) => record.id === change.id);
      const [field, text] = Object.entries(change.set).find(([, value]) => /^text \d+$/.test(value)) ?? [];
      if (change.kind !== "event" || !text || applied.has(`${id} ${text}`)) return false;
      const replaces = (later) =>
        later.user === user &&
        later.change.id === change.id &&
        (!later.change.set || field in later.change.set);
      return !edits.slice(index + 1).some(replaces);
    });

    expect(lost.map(({ change }) => change)).toEqual([]);
    expect(new Set(feed.map(({ editId, eventId, field }) => `${editId} ${eventId} ${field}`)).size).toBe(
      feed.length,
    );
    expect(leaks).toEqual([]);
    const counts = {
      edits: made.size,
      entries: feed.length,
      refused: reported.refused.size,
      conflicts: reported.conflicts.size,
      promoterReads,
      promoterDocuments,
      earlierChanges: earlierChanges.length,
    };
    expect(Object.values(counts)).not.toContain(0);
    await annotate(JSON.stringify(counts));
  },
);
