import { MINUTE } from "@lobbycall/domain/time/dates";
import { describe, expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();
const NOBODY = "00000000-0000-0000-0000-000000000000";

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

test("revoking a removed editor's links ends those that they mailed, and the person invited keeps their events", async () => {
  const t = await planTour(server);
  const [theo, sora] = [await t.join("editor"), await server.signIn("Sora")];
  const mailed = await ok(theo.post(`${t.path}/invites`, { role: "member", email: sora.email }));
  const { userId } = (await t.read()).members.find(({ status }) => status === "invited");
  await t.addEvent({ connectedUserIds: [userId] });
  await ok(t.owner.delete(`${t.path}/members/${theo.id}?revokeLinks=true`));
  expect(await outcome((await server.signIn()).post("/invites/accept", mailed))).toBe("404 invalid_invite");

  await ok(sora.post("/invites/accept", { inviteCode: await t.invite("member", sora.email) }));
  expect((await t.read(sora)).events).toMatchObject([{ connectedUserIds: [sora.id] }]);
});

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

describe("an event whose last traveller becomes a promoter", () => {
  async function afterPromotion(travellersOf = ({ joon }) => [joon]) {
    const t = await planTour(server);
    const ids = { joon: (await t.join("member")).id, pia: (await t.join("promoter")).id, mina: t.owner.id };
    const { id } = await t.addEvent({ connectedUserIds: travellersOf(ids) });
    server.clock.advance(2 * MINUTE);
    await ok(t.owner.patch(`${t.path}/members/${ids.joon}`, { role: "promoter" }));
    const people = async () => (await t.read()).events[0].connectedUserIds;
    async function choose(connectedUserIds, seenEarlier?) {
      const queued = seenEarlier && { base: { connectedUserIds: seenEarlier }, ageMs: MINUTE };
      await ok(t.edit(t.owner, id, { connectedUserIds }, queued));
      return people();
    }
    return { ...ids, people, choose };
  }

  test("is nobody's whichever promoters are connected, until a planner picks people", async () => {
    const { pia, mina, people, choose } = await afterPromotion(({ joon, pia }) => [joon, pia]);
    expect(await people()).toEqual([pia, NOBODY]);
    expect(await choose([NOBODY])).toEqual([NOBODY]);
    expect(await choose([NOBODY, mina])).toEqual([mina]);
  });

  test("is everyone's once a planner picks Everyone, even in an edit that was waiting", async () => {
    const { joon, people, choose } = await afterPromotion();
    expect([await people(), await choose([], [joon])]).toEqual([[NOBODY], []]);
  });

  test("is nobody's too if a waiting edit takes the other traveller off", async () => {
    const { joon, mina, choose } = await afterPromotion(({ joon, mina }) => [joon, mina]);
    expect(await choose([joon], [joon, mina])).toEqual([NOBODY]);
  });

  test("is not shown to them by a waiting edit that meant them to travel", async () => {
    const { joon, mina, choose } = await afterPromotion(({ mina }) => [mina]);
    expect(await choose([joon], [mina])).toEqual([NOBODY]);
  });
});
