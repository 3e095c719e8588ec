import { DAY, HOUR } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { idsOf, planParties } from "../../testing/parties";
import { setUpServer } from "../../testing/testServer";
import { anEdit, multiplyRows, PICKUP } from "../../testing/tours";

const server = setUpServer();

const PAST = { startLocal: "2027-01-05T08:00" };

test("an event's parties put their people on it and take them off, and never make it everyone's", async () => {
  const { a, b, ana, ben, dae, pia, whoIsOn, ...t } = await planParties(server);
  const event = await t.addEvent({ partyIds: idsOf(a), connectedUserIds: idsOf(pia) });
  const after = async (set) => whoIsOn((await ok(t.edit(t.owner, event.id, set))).event);
  expect(await whoIsOn(event)).toBe("ana ben pia");
  expect(await after({ partyIds: idsOf(a, b) })).toBe("ana ben cleo pia");
  expect(await after({ partyIds: idsOf(b) })).toBe("ben cleo pia");
  expect(await after({ partyIds: [] })).toBe("nobody pia");
  expect(await after({ partyIds: idsOf(a), connectedUserIds: idsOf(ana, dae) })).toBe("ana dae");

  expect(await after({ connectedUserIds: [] })).toBe("");
  expect((await t.read()).events[0].partyIds).toEqual([]);
  const empty = await t.addParty("Drivers", []);
  expect(await after({ partyIds: idsOf(empty) })).toBe("nobody");
  await t.setParty(empty, ben);
  expect(await whoIsOn(event)).toBe("ben");
  await t.setParty(empty);
  expect(await whoIsOn(event)).toBe("nobody");
});

test("joining and leaving change a party's coming events in one save, and leave the past as it was", async () => {
  const { a, b, cleo, dae, whoIsOn, ...t } = await planParties(server);
  const past = await t.addEvent({ ...PAST, partyIds: idsOf(b) });
  const stay = await t.addEvent({ ...PAST, type: "hotel_checkin", partyIds: idsOf(b) });
  const own = await t.addEvent({ partyIds: idsOf(b) });
  const shared = await t.addEvent({ partyIds: idsOf(a, b) });
  const deleted = await t.addEvent({ partyIds: idsOf(b) });
  await ok(t.owner.delete(`${t.path}/events/${deleted.id}`));
  const { cursor } = await t.read();

  await t.setParty(b, cleo, dae);
  expect(await Promise.all([past, stay, own, shared].map(whoIsOn))).toEqual([
    "ben cleo",
    "cleo dae",
    "cleo dae",
    "ana ben cleo dae",
  ]);
  const { changes } = await t.read(dae, cursor);
  expect(changes.map(({ field }) => field)).toEqual(Array(3).fill("connectedUserIds"));
  expect(new Set(changes.map(({ changedAt, editId }) => changedAt + editId)).size).toBe(1);

  // What was over or deleted meanwhile is for today's party when it comes back.
  await ok(t.edit(t.owner, past.id, { startLocal: "2027-03-06T08:00" }));
  const { event: restored } = await ok(t.owner.post(`${t.path}/events/${deleted.id}/restore`));
  expect([await whoIsOn(past), await whoIsOn(restored)]).toEqual(["cleo dae", "cleo dae"]);
});

test.each(["cursor", "ageMs"])(
  "an event saved while its party changed, as its %s tells, gets the present people and its author's exceptions",
  async (term) => {
    const { a, b, ana, ben, cleo, dae, editor, whoIsOn, ...t } = await planParties(server);
    const switched = await t.addEvent({ partyIds: idsOf(b) });
    const { cursor } = await t.read(editor);
    server.clock.advance(HOUR);
    await t.setParty(b, ben, dae);
    server.clock.advance(HOUR);

    const terms = term === "cursor" ? { cursor } : { ageMs: 1.5 * HOUR };
    const save = async (id, set, base?) =>
      whoIsOn((await ok(t.edit(editor, id, set, { ...terms, base }))).event);
    const add = (...people) =>
      save(randomUUID(), {
        ...PICKUP,
        legId: t.legId,
        partyIds: idsOf(b),
        connectedUserIds: idsOf(...people),
      });
    expect(await add(ben, cleo)).toBe("ben dae");
    expect(await add(ben, cleo, ana)).toBe("ana ben dae");
    expect(await add(cleo)).toBe("dae");
    const [from, to] = [b, a].map((party) => ({ partyIds: [party.id], connectedUserIds: party.userIds }));
    expect(await save(switched.id, to, from)).toBe("ana ben");
  },
);

test("two planners' changes to a party's people, and to an event's parties, both stand", async () => {
  const { a, b, ana, ben, cleo, dae, editor, whoIsIn, whoIsOn, ...t } = await planParties(server);
  const event = await t.addEvent({ partyIds: idsOf(a) });
  const base = { partyIds: idsOf(a), connectedUserIds: a.userIds };
  await ok(t.edit(t.owner, event.id, { partyIds: [], connectedUserIds: idsOf(dae) }, { base }));
  await ok(
    t.edit(editor, event.id, { partyIds: idsOf(a, b), connectedUserIds: idsOf(ana, ben, cleo) }, { base }),
  );
  expect([await whoIsOn(event), (await t.read()).events[0].partyIds]).toEqual(["ben cleo dae", [b.id]]);

  await t.setParty(a, ana, ben, dae);
  await ok(editor.put(t.partyPath(a), anEdit({ userIds: idsOf(ana) }, { base: { userIds: a.userIds } })));
  expect(await whoIsIn(a)).toBe("ana dae");
});

test("a deleted party's people stay on its events, also on one that was waiting to be sent", async () => {
  const { a, b, editor, whoIsOn, ...t } = await planParties(server);
  const event = await t.addEvent({ partyIds: idsOf(b) });
  const { cursor } = await t.read();
  await ok(t.owner.delete(t.partyPath(b)));
  expect(await t.read(editor, cursor)).toMatchObject({
    removed: [b.id],
    events: [{ partyIds: [] }],
    changes: [],
  });
  const late = await t.addEvent({ partyIds: idsOf(b) });
  expect([await whoIsOn(event), await whoIsOn(late), late.partyIds]).toEqual(["ben cleo", "ben cleo", []]);

  expect(await outcome(editor.put(t.partyPath(b), anEdit({ name: "Crew" })))).toBe("410 party_deleted");
  expect(await outcome(editor.delete(`${t.partyPath(a)}?ageMs=${DAY}`))).toBe("409 changed_since");
});

test("a promoter gets only the names of their own events' parties", async () => {
  const { a, b, ana, pia, ...t } = await planParties(server);
  const event = await t.addEvent({ partyIds: idsOf(b), connectedUserIds: idsOf(pia) });
  const first = await t.read(pia);
  expect(first.parties).toEqual([{ ...b, userIds: [] }]);

  await t.setParty(a, ana);
  expect(await t.read(pia, first.cursor)).toMatchObject({ cursor: first.cursor, parties: [] });
  expect(await outcome(pia.put(t.partyPath(a), anEdit({ userIds: [] })))).toBe("404 not_found");
  await ok(t.owner.put(t.partyPath(b), anEdit({ name: "Crew" })));
  const renamed = await t.read(pia, first.cursor);
  expect(renamed.parties).toEqual([{ ...b, name: "Crew", userIds: [] }]);

  await ok(t.edit(t.owner, event.id, { partyIds: idsOf(a) }));
  const moved = await t.read(pia, renamed.cursor);
  expect(moved).toMatchObject({
    full: true,
    parties: [{ id: a.id, userIds: [] }],
    changes: [{ field: "event" }],
  });
  await ok(t.owner.delete(t.partyPath(a)));
  expect(await t.read(pia, moved.cursor)).toMatchObject({ full: true, parties: [] });
});

test("whoever becomes a promoter leaves every party, and no planner who has yet to hear of it lets them back", async () => {
  const { a, b, ben, editor, whoIsIn, whoIsOn, ...t } = await planParties(server);
  const { cursor } = await t.read(editor);
  await ok(t.owner.patch(`${t.path}/members/${ben.id}`, { role: "promoter" }));
  expect([await whoIsIn(a), await whoIsIn(b)]).toEqual(["ana", "cleo"]);

  const set = { ...PICKUP, legId: t.legId, partyIds: idsOf(b), connectedUserIds: b.userIds };
  const { event } = await ok(t.edit(editor, randomUUID(), set, { cursor }));
  const band = anEdit({ name: "Band", userIds: a.userIds }, { cursor });
  const { party } = await ok(editor.put(t.partyPath({ id: randomUUID() }), band));
  expect([await whoIsOn(event), await whoIsIn(party)]).toEqual(["cleo", "ana"]);
  expect(await t.read(ben)).toMatchObject({ events: [], parties: [] });
});

test("a party needs a name and people of the crew, and a tour holds 50", async () => {
  const { pia, ...t } = await planParties(server);
  const add = (set) => outcome(t.owner.put(t.partyPath({ id: randomUUID() }), anEdit(set)));
  expect(await add({ userIds: [] })).toBe("400 required");
  expect(await add({ name: "Hosts", userIds: idsOf(pia) })).toBe("400 promoter_in_party");
  expect(await add({ name: "Hosts", userIds: [randomUUID()] })).toBe("400 unknown_member");
  const { id } = await t.addEvent();
  expect(await outcome(t.edit(t.owner, id, { partyIds: [randomUUID()] }))).toBe("400 unknown_party");
  await multiplyRows(server, "parties", t.id, 48);
  expect(await add({ name: "One more" })).toBe("400 too_many_parties");
});
