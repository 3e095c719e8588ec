import {
  maySeeDocument,
  maySeeEvent,
  visibleLegs,
  visibleMembers,
} from "@lobbycall/domain/access/visibility";
import { stillMarking } from "@lobbycall/domain/changes/earlier";
import { isUnseen } from "@lobbycall/domain/changes/feed";
import { newestPage } from "@lobbycall/domain/changes/page";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { setUpServer } from "../../testing/testServer";
import { anEdit, aTicket, PICKUP, planTour, SEOUL } from "../../testing/tours";
import { createReader } from "../../tour/reading/reader";

const server = setUpServer();
const LISTS = ["legs", "events", "members", "documents"];
const ROLES = ["editor", "member", "promoter", "promoter"];
const SEED = Number(process.env.SEED ?? 1);
const STEPS = Number(process.env.STEPS ?? 100);

const byId = (records) => Object.fromEntries(records.map((record) => [record.id ?? record.userId, record]));

/** What any client does with an answer. */
function apply(old, { full, removed, ...answer }) {
  const copy = { ...answer, tour: answer.tour ?? old.tour };
  if (!full) {
    const entries = [...answer.changes, ...old.changes];
    copy.changes = newestPage(entries);
    copy.earlierChanges = stillMarking(
      [...entries.slice(copy.changes.length), ...old.earlierChanges],
      copy.cursor,
    );
  }
  for (const list of LISTS) {
    copy[list] = { ...(full ? {} : old[list]), ...byId(answer[list]) };
    for (const id of removed) delete copy[list][id];
  }
  return copy;
}

/** What the rules of access leave of the owner's read. */
function allowedOf(whole, viewer) {
  const events = whole.events.filter((event) => maySeeEvent(viewer, event));
  const eventIds = new Set(events.map(({ id }) => id));
  return {
    events: byId(events),
    legs: byId(visibleLegs(viewer, whole.legs, events)),
    members: byId(visibleMembers(viewer, whole.members, events)),
    documents: byId(whole.documents.filter((document) => maySeeDocument(viewer, document, eventIds))),
  };
}

/** One random write, which may well be refused. */
function takeStep({ owner, path, invite }, people, whole, dice) {
  const pick = (list) => list[dice.pop() % list.length];
  const idIn = (list) => pick(whole[list])?.id ?? randomUUID();
  const userId = () => pick(whole.members).userId;
  const date = () => `2027-03-0${pick([4, 5, 6, 7])}`;
  const editEvent = (by, set) => by.put(`${path}/events/${idIn("events")}`, anEdit(set));
  const addEvent = () => {
    const set = { ...PICKUP, legId: idIn("legs"), connectedUserIds: [userId(), userId()] };
    return owner.put(`${path}/events/${randomUUID()}`, anEdit(set));
  };
  const accept = async (email?) =>
    pick(people).post("/invites/accept", { inviteCode: await invite(pick(ROLES), email) });
  return pick([
    addEvent,
    addEvent,
    () => editEvent(pick([owner, ...people]), { startLocal: `${date()}T09:00` }),
    () => editEvent(owner, { connectedUserIds: [userId(), userId()] }),
    () => editEvent(owner, { legId: idIn("legs") }),
    () =>
      owner.delete(`${path}/${pick(["events", "events", "legs"].map((list) => `${list}/${idIn(list)}`))}`),
    () => owner.put(`${path}/legs/${randomUUID()}`, anEdit(SEOUL)),
    () => owner.put(`${path}/legs/${idIn("legs")}`, anEdit({ ...SEOUL, endDate: date() })),
    () => owner.put(path, anEdit({ name: date() })),
    () => owner.post(`${path}/documents`, aTicket({ eventId: idIn("events") })),
    () =>
      owner.patch(`/documents/${idIn("documents")}`, {
        eventId: pick([null, idIn("events")]),
        forUserId: userId(),
      }),
    () => pick(people).delete(`/documents/${idIn("documents")}`),
    () => pick(people).put(`${path}/changes/seen`, { changedAt: pick(whole.changes)?.changedAt }),
    () => pick([owner, ...people]).patch("/me", { displayName: date() }),
    () => owner.patch(`${path}/members/${userId()}`, { role: pick(ROLES) }),
    () => owner.delete(`${path}/members/${userId()}`),
    () => owner.post(`${path}/invites`, { role: pick(ROLES), email: `${randomUUID()}@example.com` }),
    () => accept(whole.members.find(({ status }) => status === "invited")?.email),
    () => accept(),
  ])();
}

test("after any write, every role's old copy plus the answer equals a fresh read of what they may see", async () => {
  const t = await planTour(server);
  const people = await Promise.all(ROLES.map((role) => t.join(role)));
  const copies = new Map();
  const throws = fc.noBias(fc.array(fc.nat(), { minLength: 12, maxLength: 12 }));
  let whole = await t.read();

  for (const dice of fc.sample(throws, { seed: SEED, numRuns: STEPS })) {
    expect((await takeStep(t, people, whole, dice)).status).toBeLessThan(500);
    whole = await t.read();
    // A new reader has kept no lists, so it answers from the rows alone.
    const fromRows = await createReader(server.ctx.db)(t.id, { caller: { userId: t.owner.id } });
    expect(apply(null, whole)).toEqual(apply(null, fromRows));
    // Some sit a step out, so that deltas span several writes.
    for (const person of [t.owner, ...people].filter(() => dice.pop() % 3 > 0)) {
      const viewer = whole.members.find(({ userId }) => userId === person.id);
      if (!viewer) continue;
      const old = copies.get(person);
      const copy = apply(old, await t.read(person, old?.cursor));
      copies.set(person, copy);
      expect(copy).toEqual(apply(null, await t.read(person)));
      expect(copy).toEqual({ ...copy, ...allowedOf(whole, viewer) });
      const unseen = copy.changes.filter((entry) => isUnseen(entry, viewer));
      if (copy.changes.length < 200) expect(copy.unseenChanges).toBe(unseen.length);
    }
  }
});

test("a server whose database is restored under it forgets the records that were lost", async () => {
  const t = await planTour(server);
  const lost = await t.addEvent();
  await t.read();
  const { $client } = server.ctx.db;
  await $client.query("delete from events where id = $1", [lost.id]);
  await $client.query("delete from writes where tour_id = $1 and cursor = $2", [t.id, lost.updatedAt]);
  const event = await t.addEvent();
  expect((await t.read()).events).toEqual([event]);
});
