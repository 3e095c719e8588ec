import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

test.each(["member", "promoter"])(
  "a %s who opens someone else's mailed invite takes nothing, and leaves it usable",
  async (role) => {
    const t = await planTour(server);
    const joon = await t.join(role);
    const inviteCode = await t.invite(role, "sora@example.com");
    const { userId } = (await t.read()).members.find(({ status }) => status === "invited");
    const show = await t.addEvent({ connectedUserIds: [userId] });
    await t.upload({ eventId: show.id, forUserId: userId });
    const before = await t.read();

    const answer = await ok(joon.post("/invites/accept", { inviteCode }));
    expect(await t.read()).toEqual(before);
    expect(answer).toEqual({ tourId: t.id, wasMember: true });
    const sora = await server.signIn("Sora");
    expect((await ok(sora.post("/invites/accept", { inviteCode }))).wasMember).toBe(false);
    expect((await t.read(sora)).events).toMatchObject([{ connectedUserIds: [sora.id] }]);
  },
);

test.each([
  ["?revokeLinks=true", "404 invalid_invite"],
  ["?revokeLinks=false", "200"],
])(
  "after an editor's removal with %s their link answers %s, and the owner's works",
  async (query, expected) => {
    const t = await planTour(server);
    const theo = await t.join("editor");
    const theirs = (await ok(theo.post(`${t.path}/invites`, { role: "member" }))).inviteCode;
    const owners = await t.invite("member");
    await ok(t.owner.delete(`${t.path}/members/${theo.id}${query}`));
    const tried = async (inviteCode) =>
      outcome((await server.signIn()).post("/invites/accept", { inviteCode }));
    expect([await tried(theirs), await tried(owners)]).toEqual([expected, "200"]);
  },
);

test("someone who is off a tour can ask whether they left or were removed", async () => {
  const t = await planTour(server);
  const [joon, theo] = [await t.join("member"), await t.join("member")];
  await ok(t.owner.delete(`${t.path}/members/${joon.id}`));
  await ok(theo.delete(`${t.path}/members/${theo.id}`));
  const departuresOf = async (person) => (await ok(person.get("/me/departures"))).departures;
  expect(await Promise.all([joon, theo, t.owner].map(departuresOf))).toEqual([
    [{ tourId: t.id, hasLeft: false }],
    [{ tourId: t.id, hasLeft: true }],
    [],
  ]);
});
