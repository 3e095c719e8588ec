import { DAY, HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { keepLedger } from "./testing/ledger";
import { answering, losingReplies, noSignal, working } from "./testing/phone";
import { mailPromoters, toggleConnection } from "./testing/promoterMail";
import {
  brokenParties,
  changeDocuments,
  floodFeed,
  leaksIn,
  markSomeSeen,
  randomRevision,
  seededChance,
} from "./testing/simulation";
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
  "through any edits and faults, every copy ends right, and what was typed is saved or told of",
  { timeout: STEPS * 2000 },
  async ({ annotate }) => {
    const chance = seededChance(SEED);
    const { below, oneOf } = chance;
    // The events lie in the next hours, so that their changes are mailed.
    server.clock.set("2027-03-04T09:00+09:00");
    const tour = await planTour(server);
    const people = [tour.owner, tour.owner];
    for (const role of ROLES) people.push(await tour.join(role));

    const ledger = keepLedger(tour.id);
    const leaks = [];
    let promoterReads = 0;
    let promoterDocuments = 0;
    const promoterMails = [];

    function watch(user, app) {
      user.app = app;
      const note = (state) => ledger.note(users.indexOf(user), state);
      note(app.state());
      app.store.subscribe(note);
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
          leaks.push(
            ...[...read.changes, ...read.earlierChanges].filter(
              ({ reason, changedBy }) => reason === "secret" && changedBy !== user.person.id,
            ),
          );
        }
        return response;
      });
    };
    const connect = (user, network) => user.app.moveTo(inspected(user, network));

    const users = people.map((person) => ({ person, app: null, undo: null }));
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

    async function edit(user, copy, step) {
      const revision = copy && randomRevision(chance, copy, user.app.newId(), `text ${step}`);
      if (revision) user.undo = await user.app.save(tour.id, [revision]);
    }

    async function editSeveral(user, copy, step) {
      const drawn = [1, 2, 3, 4].map(
        () => copy && randomRevision(chance, copy, user.app.newId(), `text ${step}`),
      );
      const before = copy && oneOf(copy.events);
      if (before)
        drawn.push({
          kind: "event",
          id: before.id,
          before,
          after: { ...before, cancelled: !before.cancelled },
        });
      const oneAnEvent = new Map(drawn.filter((one) => one?.kind === "event").map((one) => [one.id, one]));
      const terms = oneOf([{}, { reason: "secret" }, { reason: "open", tellPromoters: true }]);
      user.undo = await user.app.save(tour.id, [...oneAnEvent.values()], terms);
    }

    async function editTwiceOverUnseen(user, copy, step) {
      let before = copy && oneOf(copy.events);
      if (!before) return;
      connect(user, noSignal);
      await tour.edit(tour.owner, before.id, { notes: `text 0${step}` });
      for (const notes of [`text 00${step}`, `text ${step}`]) {
        server.clock.advance(MINUTE);
        await user.app.save(tour.id, [{ kind: "event", id: before.id, before, after: { ...before, notes } }]);
        before = { ...before, notes };
      }
    }

    async function undo(user) {
      if (user.undo) await user.app.undo(user.undo);
      user.undo = null;
    }

    const moves = [
      [42, edit],
      [10, editSeveral],
      [3, editTwiceOverUnseen],
      [4, undo],
      [2, ({ app }) => (app.phone.clockErrorMs += oneOf([HOUR, -HOUR]))],
      [1, () => server.clock.advance(oneOf([HOUR, -HOUR]))],
      [20, recover],
      [8, (user) => connect(user, oneOf(OUTAGES))],
      [6, () => changeDocuments(chance, tour)],
      [4, () => toggleConnection(chance, tour)],
      [6, async () => promoterMails.push(...(await mailPromoters(server, tour, people)))],
      [2, (_user, _copy, step) => floodFeed(tour, step)],
      [4, restart],
      [4, ({ app }, copy) => copy?.changes[0] && markSomeSeen(app, copy)],
      [2, ({ app }) => app.setVisible(below(3) > 0)],
      [2, (user) => tour.owner.patch(memberPath(user), { role: oneOf(ROLES) })],
      [1, (user) => tour.owner.delete(memberPath(user))],
      [1, ({ app }) => endSession(app)],
    ].flatMap(([share, move]) => Array(share).fill(move));

    async function takeStep(step) {
      const user = oneOf(users);
      server.clock.advance(below(5 * MINUTE));
      await oneOf(moves)(user, user.app.state().copies[tour.id], step);
      chance.endStep();
      await setImmediate();
    }

    /** Answers with how often each sort of thing has been put to the test. */
    async function settleAndJudge() {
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
      const { events, legs, parties, members, earlierChanges } = await tour.read();
      const verdict = ledger.judge(feed, [...events, ...legs, ...parties]);
      expect(verdict.faults).toEqual({ lost: [], overwrittenInSilence: [], heldInPart: [] });
      expect(new Set(feed.map(({ editId, eventId, field }) => `${editId} ${eventId} ${field}`)).size).toBe(
        feed.length,
      );
      expect([...leaks, ...promoterMails.flat()]).toEqual([]);
      expect(brokenParties({ parties, events, members })).toEqual([]);
      return {
        ...verdict.counts,
        entries: feed.length,
        partyEntries: feed.filter(({ field }) => field === "partyIds").length,
        promoterReads,
        promoterDocuments,
        promoterMails: promoterMails.length,
        earlierChanges: earlierChanges.length,
      };
    }

    // The phones race each other, so now and then a round misses some sort of thing, and another follows.
    let [step, counts] = [0, {}];
    do {
      for (const end = step + STEPS; step < end; step++) await takeStep(step);
      counts = await settleAndJudge();
    } while (Object.values(counts).includes(0) && step < 4 * STEPS);
    expect(Object.values(counts)).not.toContain(0);
    await annotate(JSON.stringify(counts));
  },
);
