import fc from "fast-check";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

const isPlanner = ({ role }) => role === "owner" || role === "editor";

test("whatever details and roles change, everyone's deltas add up to just what they may know", async () => {
  const t = await planTour(server);
  const people = [{ api: t.owner, role: "owner" }];
  for (const role of ["editor", "member", "promoter", "promoter"])
    people.push({ api: await t.join(role), role });
  for (const person of people) Object.assign(person, { job: null, phone: null, ticketName: null });
  const everyone = { connectedUserIds: people.map(({ api }) => api.id) };
  const show = await t.addEvent(everyone);

  const aStep = fc.tuple(
    fc.nat(4),
    fc.constantFrom("job", "phone", "ticketName", "role"),
    fc.constantFrom("editor", "member", "promoter"),
  );
  for (const [step, [who, field, role]] of fc
    .sample(aStep, { seed: 1, numRuns: 40, unbiased: true })
    .entries()) {
    if (field === "role" && who === 0) continue;
    const change = { [field]: field === "role" ? role : `+44 7700 900${100 + step}` };
    await ok(t.owner.patch(`${t.path}/members/${people[who].api.id}`, change));
    Object.assign(people[who], change);
    if (field === "role") await ok(t.edit(t.owner, show.id, everyone));

    for (const reader of people) {
      const { full, members, cursor } = await t.read(reader.api, reader.cursor);
      const news = Object.fromEntries(members.map((member) => [member.userId, member]));
      Object.assign(reader, { cursor, known: { ...(!full && reader.known), ...news } });
      for (const other of people) {
        const isSelf = other === reader;
        expect(reader.known[other.api.id], `step ${step}: ${reader.role} of ${other.role}`).toMatchObject({
          job: other.job,
          phone: isSelf || reader.role !== "promoter" || isPlanner(other) ? other.phone : null,
          ticketName: isSelf || isPlanner(reader) ? other.ticketName : null,
        });
      }
    }
  }
});

test("a promoter hears nothing of a detail that is kept from them, and a removal erases it", async () => {
  const t = await planTour(server);
  const [joon, dana] = [await t.join("member"), await t.join("promoter")];
  await t.addEvent({ connectedUserIds: [joon.id, dana.id] });
  const { cursor } = await t.read(dana);
  await ok(joon.patch(`${t.path}/members/${joon.id}`, { phone: "+44 7700 900123", ticketName: "PARK" }));
  expect(await t.read(dana, cursor)).toMatchObject({ cursor, members: [] });

  await ok(joon.delete("/me"));
  const { rows } = await server.ctx.db.$client.query("select * from memberships where tour_id = $1", [t.id]);
  expect(JSON.stringify(rows)).not.toMatch(/7700 900123|PARK/);
});

test("a role that is refused takes the details sent with it along, and an empty change is refused", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const own = `${t.path}/members/${joon.id}`;
  expect(await outcome(joon.patch(own, { role: "editor", job: "Boss" }))).toBe("403 forbidden");
  expect((await joon.patch(own, {})).status).toBe(400);
  expect((await t.read()).members.map(({ job }) => job)).toEqual([null, null]);
  const both = { role: "editor", job: "Tour manager" };
  expect((await ok(t.owner.patch(own, both))).member).toMatchObject(both);
});
