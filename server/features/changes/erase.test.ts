import { MINUTE } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { urgentMailJob } from "../urgentMail/urgentMailJob";

const server = setUpServer();

async function tablesHolding(text: string): Promise<string[]> {
  const client = server.ctx.db.$client;
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const holding = [];
  for (const { tablename } of rows) {
    const { rowCount } = await client.query(`select from ${tablename} t where strpos(t::text, $1) > 0`, [
      text,
    ]);
    if (rowCount) holding.push(tablename);
  }
  return holding;
}

/** The night before a pickup, Mina types a secret into a field, and Theo's edit replaces it in a conflict. */
async function afterSlip(field: string) {
  server.clock.set("2027-03-04T23:10+09:00");
  const t = await planTour(server);
  const [theo, joon] = [await t.join("editor"), await t.join("member")];
  const { id, ...atFirst } = await t.addEvent();
  await ok(joon.put(`${t.path}/changes/seen`, { changedAt: atFirst.updatedAt }));
  const secret = `M${randomUUID().slice(0, 8)}`;
  await ok(t.edit(t.owner, id, { [field]: secret, startLocal: "2027-03-05T07:30" }));
  await ok(t.edit(theo, id, { [field]: "Side door" }, { base: { [field]: atFirst[field] } }));
  const erase = (query = "", eventId = id) =>
    outcome(theo.delete(`${t.path}/events/${eventId}/history${query}`));
  async function mailToJoon() {
    server.clock.advance(10 * MINUTE);
    await server.runJobs(urgentMailJob);
    return server.mails.findLast(({ to }) => to === joon.email).text;
  }
  return { ...t, theo, joon, eventId: id, eventPath: `${t.path}/events/${id}`, secret, erase, mailToJoon };
}

test.each([
  ["notes", ["changes", "writes"]],
  ["address", ["changes", "urgent_notices", "writes"]],
  ["title", ["changes", "urgent_notices", "writes"]],
])("erasing the earlier %s leaves them in no table, and all else as it was", async (field, tables) => {
  const t = await afterSlip(field);
  const before = await t.read(t.joon);
  expect(await tablesHolding(t.secret)).toEqual(tables);
  expect(await t.erase(`?field=${field}`)).toBe("204");
  expect(await tablesHolding(t.secret)).toEqual([]);

  const after = await t.read(t.joon, before.cursor);
  expect(after).toMatchObject({ full: true, events: before.events, unseenChanges: before.unseenChanges + 1 });
  expect(after.changes.slice(0, 2)).toMatchObject([
    { field: "erased", newValue: field, changedBy: t.theo.id },
    { field, oldValue: null, newValue: "Side door" },
  ]);
  expect(await t.mailToJoon()).toContain("Fri 5 Mar 07:30");
});

test("erasing a deleted event takes its restorable copy too, and still tells the crew that it is off", async () => {
  const t = await afterSlip("address");
  await ok(t.edit(t.owner, t.eventId, { title: t.secret }, { reason: t.secret }));
  await ok(t.owner.delete(t.eventPath));
  expect(await tablesHolding(t.secret)).toEqual(["changes", "restorables", "urgent_notices", "writes"]);
  expect([await t.erase(), await t.erase()]).toEqual(["204", "204"]);
  expect(await tablesHolding(t.secret)).toEqual([]);
  expect(await outcome(t.owner.post(`${t.eventPath}/restore`))).toContain("not_restorable");
  expect(await t.mailToJoon()).toContain("One of your events · Spring Tour\nFri 5 Mar\nRemoved");
});

test("erasing an event's reasons takes them from every event of those saves, from mail and from a promoter's device", async () => {
  const t = await afterSlip("notes");
  const pia = await t.join("promoter");
  const show = await t.addEvent({ connectedUserIds: [pia.id] });
  await ok(t.edit(t.owner, show.id, { notes: "Dock B" }, { reason: "Roadworks" }));
  const set = { startLocal: "2027-03-05T09:00" };
  const edits = [t.eventId, show.id].map((id) => ({ kind: "event", id, set }));
  const reason = `In hospital ${randomUUID()}`;
  await ok(t.owner.post(`${t.path}/edits`, { editId: "both", reason, tellPromoters: true, edits }));
  const { cursor } = await t.read(pia);

  expect(await tablesHolding(reason)).toEqual(["changes", "urgent_notices"]);
  expect([await t.erase("?field=reason"), await t.erase("?field=reason")]).toEqual(["204", "204"]);
  expect(await tablesHolding(reason)).toEqual([]);
  expect((await t.read(pia, cursor)).full).toBe(true);
  expect((await t.read()).changes.flatMap((entry) => entry.reason ?? [])).toEqual(["Roadworks"]);
  expect(await t.mailToJoon()).toContain("09:00");
});

test("erasing reaches the history from before a restore, also in an archived tour", async () => {
  const t = await afterSlip("notes");
  await ok(t.owner.delete(t.eventPath));
  const { event } = await ok(t.owner.post(`${t.eventPath}/restore`));
  await ok(t.owner.patch(t.path, { status: "archived" }));
  expect([await t.erase("?field=notes", event.id), await tablesHolding(t.secret)]).toEqual(["204", []]);
});

test("erasing leaves another event's conflict for its author's repeat, and refuses what it cannot mean", async () => {
  const t = await afterSlip("notes");
  const other = await t.addEvent({ notes: "Dock A" });
  const send = () =>
    ok(t.edit(t.theo, other.id, { notes: "Dock B" }, { editId: "once", base: { notes: null } }));
  await send();
  await t.erase("?field=notes");
  expect((await send()).conflicts).toMatchObject([{ theirs: "Dock A" }]);
  expect([await t.erase(), await t.erase("?field=date"), await t.erase("", randomUUID())]).toEqual([
    "400 required",
    "400 invalid",
    "404 not_found",
  ]);
});

test("a deleted account leaves its address, phone, job and ticket name in no table", async () => {
  const t = await afterSlip("notes");
  const details = { job: "Pyrotechnics", phone: "+44 7700 900123", ticketName: "LANG/THEODORE" };
  await ok(t.theo.patch(`${t.path}/members/${t.theo.id}`, details));
  await ok(t.theo.post("/me/calendar"));
  const holders = () => Promise.all([t.theo.email, ...Object.values(details)].map(tablesHolding));
  expect(await holders()).not.toContainEqual([]);
  await ok(t.theo.delete("/me"));
  expect(await holders()).toEqual([[], [], [], []]);
});
