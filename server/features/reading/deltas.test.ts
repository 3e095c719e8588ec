import {
  maySeeDocument,
  maySeeEvent,
  visibleLegs,
  visibleMembers,
} from "@lobbycall/domain/access/visibility";
import { stillMarking } from "@lobbycall/domain/changes/earlier";
import { isUnseen } from "@lobbycall/domain/changes/feed";
import { newestPage } from "@lobbycall/domain/changes/page";
import { ALL_KINDS } from "@lobbycall/domain/tours/kinds";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { expect, test } from "vitest";

import { setUpServer } from "../../testing/testServer";
import { anEdit, aTicket, PICKUP, planTour, SEOUL } from "../../testing/tours";

const server = setUpServer();
const ROLES = ["editor", "member", "promoter", "promoter"];
const SEED = Number(process.env.SEED ?? 1);
const STEPS = Number(process.env.STEPS ?? 100);
/** Further steps, for a seed that has not tried every sort of write within `STEPS`. */
const SPARE_STEPS = 500;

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
  for (const list of ALL_KINDS) {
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

/** Ids are random, so a seed picks the same records in every run only if they are sorted by their arrival. */
function inOrderOfArrival(whole, arrivals) {
  const lists = ALL_KINDS.map((list) => {
    const records = byId(whole[list]);
    for (const id of Object.keys(records)) arrivals.add(id);
    return [list, [...arrivals].flatMap((id) => records[id] ?? [])];
  });
  return { ...whole, ...Object.fromEntries(lists) };
}

/** Every sort of write, each with random values, for which it may well be refused. */
function possibleWrites({ owner, path, invite }, people, whole, dice) {
  const pick = (list) => list[dice.pop() % list.length];
  const idIn = (list) => pick(whole[list])?.id ?? randomUUID();
  const userId = () => pick(whole.members).userId;
  const date = () => `2027-03-0${pick([4, 5, 6, 7])}`;
  const editEvent = (by, set) => by.put(`${path}/events/${idIn("events")}`, anEdit(set));
  const addEvent = () => {
    const set = { ...PICKUP, legId: idIn("legs"), connectedUserIds: [userId(), userId()] };
    return owner.put(`${path}/events/${randomUUID()}`, anEdit(set));
  };
  // A code does nothing for someone who is on the tour.
  async function accept(email?) {
    const person = pick(people);
    await owner.delete(`${path}/members/${person.id}`);
    return person.post("/invites/accept", { inviteCode: await invite(pick(ROLES), email) });
  }
  return {
    "add an event": addEvent,
    "add a leg": () => owner.put(`${path}/legs/${randomUUID()}`, anEdit(SEOUL)),
    "add another event": addEvent,
    "retime an event": () => editEvent(pick([owner, ...people]), { startLocal: `${date()}T09:00` }),
    "change an event's people": () => editEvent(owner, { connectedUserIds: [userId(), userId()] }),
    "change an event's leg": () => editEvent(owner, { legId: idIn("legs") }),
    "delete an event": () => owner.delete(`${path}/events/${idIn("events")}`),
    "erase earlier titles": () => owner.delete(`${path}/events/${idIn("events")}/history?field=title`),
    "edit a leg": () => owner.put(`${path}/legs/${idIn("legs")}`, anEdit({ ...SEOUL, endDate: date() })),
    "delete a leg": () => owner.delete(`${path}/legs/${idIn("legs")}`),
    "rename the tour": () => owner.put(path, anEdit({ name: date() })),
    "add a document": () => owner.post(`${path}/documents`, aTicket({ eventId: idIn("events") })),
    "edit a document": () =>
      owner.patch(`/documents/${idIn("documents")}`, {
        eventId: pick([null, idIn("events")]),
        forUserId: userId(),
      }),
    "delete a document": () => pick([owner, ...people]).delete(`/documents/${idIn("documents")}`),
    "mark as seen": () =>
      pick(people).put(`${path}/changes/seen`, { changedAt: pick(whole.changes)?.changedAt }),
    "rename oneself": () => pick([owner, ...people]).patch("/me", { displayName: date() }),
    "change a role": () => owner.patch(`${path}/members/${userId()}`, { role: pick(ROLES) }),
    "remove a member": () => owner.delete(`${path}/members/${userId()}`),
    "invite by mail": () =>
      owner.post(`${path}/invites`, { role: pick(ROLES), email: `${randomUUID()}@example.com` }),
    "take an invited place": () => accept(whole.members.find(({ status }) => status === "invited")?.email),
    "join by link": () => accept(),
  };
}

test("after any write, every role's old copy plus the answer equals a fresh read of what they may see", async () => {
  const t = await planTour(server);
  const people = [];
  for (const role of ROLES) people.push(await t.join(role));
  const copies = new Map();
  const arrivals = new Set([t.owner, ...people].map(({ id }) => id));
  const throws = fc.noBias(fc.array(fc.nat(), { minLength: 12, maxLength: 12 }));
  let whole = await t.read();
  const untested = new Set(Object.keys(possibleWrites(t, people, whole, [])));

  for (const [step, dice] of fc.sample(throws, { seed: SEED, numRuns: STEPS + SPARE_STEPS }).entries()) {
    if (step >= STEPS && untested.size === 0) break;
    const writes = possibleWrites(t, people, inOrderOfArrival(whole, arrivals), dice);
    // Every other step tries a sort of write that has yet to change the tour, so that none goes untested.
    const sorts = step % 2 === 0 && untested.size > 0 ? [...untested] : Object.keys(writes);
    const sort = sorts[dice.pop() % sorts.length];
    const before = whole;
    const { status } = await writes[sort]();
    whole = await t.read();
    expect(status).toBeLessThan(500);
    const hasChanged = !isDeepStrictEqual(
      apply(null, whole),
      apply(null, { ...before, cursor: whole.cursor }),
    );
    if (status < 300 && hasChanged) untested.delete(sort);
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
  expect([...untested]).toEqual([]);
});

test("after a restore, a phone that holds records that were lost gets the tour afresh without them", async () => {
  const t = await planTour(server);
  const lost = await t.addEvent();
  const { cursor } = await t.read();
  const { $client } = server.ctx.db;
  await $client.query("delete from events where id = $1", [lost.id]);
  await $client.query("delete from writes where tour_id = $1 and cursor = $2", [t.id, lost.updatedAt]);
  const event = await t.addEvent();
  expect(await t.read(t.owner, cursor)).toMatchObject({ full: true, events: [event] });
});
