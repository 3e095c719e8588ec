import { Refusal } from "@lobbycall/domain/refusal";
import { DAY, HOUR } from "@lobbycall/domain/time/dates";
import { describe, expect, test, vi } from "vitest";

import { inviteSweep } from "./invites";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { multiplyRows, planTour } from "../../testing/tours";

const server = setUpServer();

const accept = (person, inviteCode) => outcome(person.post("/invites/accept", { inviteCode }));
const invitedOf = async (t) => (await t.read()).members.filter(({ status }) => status === "invited");
const openInvites = async (t, person = t.owner) => (await ok(person.get(`${t.path}/invites`))).invites;

describe("an invite by e-mail", () => {
  test("holds the link and the code, in the reader's language if they have an account, else the sender's", async () => {
    const t = await planTour(server);
    const joon = await server.signIn("Joon");
    await ok(t.owner.patch("/me", { locale: "ko" }));
    const code = await t.invite("editor", "new@example.com");
    await t.invite("member", joon.email);
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(server.mails.slice(-2)).toMatchObject([
      {
        to: "new@example.com",
        subject: expect.stringContaining("초대"),
        text: expect.stringContaining(`/join/${code}`),
      },
      { to: joon.email, subject: expect.stringContaining("Join Spring Tour") },
    ]);
  });

  test("makes one membership however its address is capitalised, and a second says so", async () => {
    const t = await planTour(server);
    const code = await t.invite("editor", "Mina.Park@Example.com");
    const mina = await server.signIn("Mina Park", "MINA.PARK@EXAMPLE.COM ");
    expect(await accept(mina, ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase())).toBe("200");
    const { members, tour } = await t.read(mina);
    expect([members.length, tour.role]).toEqual([2, "editor"]);
    await expect(t.invite("member", "mina.park@example.com")).rejects.toThrow("already_member");
  });

  test("works for one of several who race for it, and that one may repeat the request", async () => {
    const t = await planTour(server);
    const code = await t.invite("member", "one@example.com");
    const rivals = await Promise.all(["A", "B", "C"].map((name) => server.signIn(name)));
    const outcomes = await Promise.all(rivals.map((rival) => accept(rival, code)));
    expect(outcomes.toSorted()).toEqual(["200", "404 invalid_invite", "404 invalid_invite"]);
    expect(await accept(rivals[outcomes.indexOf("200")], code)).toBe("200");
    expect(await openInvites(t)).toEqual([]);
  });

  test("is not used up by the manager who tries it", async () => {
    const t = await planTour(server);
    const code = await t.invite("member", "one@example.com");
    expect([await accept(t.owner, code), await accept(await server.signIn(), code)]).toEqual(["200", "200"]);
  });

  test.each(["member", "promoter"])(
    "passes a %s's events and tickets to whichever account takes it",
    async (role) => {
      const t = await planTour(server);
      const code = await t.invite(role, "work@example.com");
      const [{ userId: standIn }] = await invitedOf(t);
      const flight = await t.addEvent({ connectedUserIds: [standIn] });
      await t.upload({ eventId: flight.id, forUserId: standIn });
      const { cursor } = await t.read();

      const joon = await server.signIn("Joon");
      await accept(joon, code);
      const passed = { events: [{ connectedUserIds: [joon.id] }], documents: [{ forUserId: joon.id }] };
      expect(await t.read(joon)).toMatchObject({ ...passed, unseenChanges: 0 });
      expect(await t.read(t.owner, cursor)).toMatchObject({ ...passed, removed: [standIn], changes: [] });
      const queuedEarlier = await t.addEvent({ connectedUserIds: [standIn] });
      expect(queuedEarlier.connectedUserIds).toEqual([joon.id]);
    },
  );

  test("is also taken up when its reader joins through the group's link", async () => {
    const t = await planTour(server);
    const joon = await server.signIn("Joon");
    const mailed = await t.invite("editor", joon.email);
    await accept(joon, await t.invite("member"));
    expect([(await t.read(joon)).tour.role, await invitedOf(t)]).toEqual(["editor", []]);
    expect(await accept(await server.signIn(), mailed)).toBe("404 invalid_invite");
  });

  test("sent again, replaces its code and keeps its member", async () => {
    const t = await planTour(server);
    const first = await t.invite("member", "again@example.com");
    const [{ userId }] = await invitedOf(t);
    await t.invite("editor", "again@example.com");
    expect(await invitedOf(t)).toMatchObject([{ userId, role: "editor", email: "again@example.com" }]);
    expect(await accept(await server.signIn(), first)).toBe("404 invalid_invite");
  });

  test("leaves nothing behind when its mail fails", async () => {
    const t = await planTour(server);
    vi.spyOn(server.ctx.mailer, "send").mockRejectedValueOnce(new Refusal("mail_unavailable"));
    await expect(t.invite("member", "one@example.com")).rejects.toThrow("503");
    expect([await invitedOf(t), await openInvites(t)]).toEqual([[], []]);
  });

  test("goes to one address at most 20 times a day", async () => {
    const t = await planTour(server);
    for (let sent = 0; sent < 20; sent++) await t.invite("member", "one@example.com");
    await expect(t.invite("member", "one@example.com")).rejects.toThrow("429");
  });
});

describe("a link code", () => {
  test("serves many for 14 days, and changes no member's role", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    const code = await t.invite("editor");
    server.clock.advance(14 * DAY - 1);
    await server.runJobs(inviteSweep);
    for (const person of [joon, await server.signIn(), await server.signIn()])
      expect(await accept(person, code)).toBe("200");
    expect((await t.read(joon)).tour).toMatchObject({ role: "member", memberCount: 4 });
    server.clock.advance(1);
    expect([await accept(await server.signIn(), code), await openInvites(t)]).toEqual([
      "404 invalid_invite",
      [],
    ]);
  });

  test("does not let back in someone removed after it was made, though a newer one does", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    const old = await t.invite("member");
    await ok(t.owner.delete(`${t.path}/members/${joon.id}`));
    expect(await accept(joon, old)).toBe("404 invalid_invite");
    expect(await accept(joon, await t.invite("member"))).toBe("200");
  });

  test("admits the 500th member and refuses the 501st by name", async () => {
    const t = await planTour(server);
    const code = await t.invite("member");
    await multiplyRows(server, "memberships", t.id, 498, "user_id");
    const rivals = [await server.signIn(), await server.signIn()];
    const outcomes = await Promise.all(rivals.map((rival) => accept(rival, code)));
    expect(outcomes.sort()).toEqual(["200", "400 too_many_members"]);
  });
});

test("a revoked invite stops working, and its invited member goes", async () => {
  const t = await planTour(server);
  const codes = [await t.invite("member"), await t.invite("member", "one@example.com")];
  for (const { id } of await openInvites(t)) await ok(t.owner.delete(`${t.path}/invites/${id}`));
  for (const code of codes) expect(await accept(await server.signIn(), code)).toBe("404 invalid_invite");
  expect(await invitedOf(t)).toEqual([]);
});

test("an editor can neither make, see, replace nor revoke an invite for an editor", async () => {
  const t = await planTour(server);
  const theo = await t.join("editor");
  await t.invite("editor", "one@example.com");
  const [{ id }] = await openInvites(t);
  const refused = [
    theo.post(`${t.path}/invites`, { role: "editor" }),
    theo.post(`${t.path}/invites`, { role: "member", email: "one@example.com" }),
    theo.delete(`${t.path}/invites/${id}`),
  ];
  expect(await Promise.all(refused.map(outcome))).toEqual(Array(3).fill("403 forbidden"));
  expect([(await openInvites(t)).length, await openInvites(t, theo)]).toEqual([2, []]);
});

test("an account gets 10 wrong codes an hour, even if it sends them all at once", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => accept(joon, "WRONG")));
  expect(outcomes.sort()).toEqual([
    ...Array(10).fill("404 invalid_invite"),
    "429 too_often",
    "429 too_often",
  ]);
  const inviteCode = await t.invite("member");
  expect((await joon.post("/invites/accept", { inviteCode })).headers["retry-after"]).toBe("3600");
  server.clock.advance(HOUR);
  expect(await accept(joon, inviteCode)).toBe("200");
});
