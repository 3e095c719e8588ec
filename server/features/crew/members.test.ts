import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { HOUR } from "@lobbycall/domain/time/dates";
import { describe, expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { locationSweep } from "../locations/shares";

const server = setUpServer();

const setRole = (t, { id }, role) => outcome(t.owner.patch(`${t.path}/members/${id}`, { role }));
const leave = (t, person) => outcome(person.delete(`${t.path}/members/${person.id}`));

describe("handing over", () => {
  test("makes the member the owner, and the owner an editor", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    expect(await setRole(t, joon, "owner")).toBe("200");
    expect((await t.read(joon)).tour).toMatchObject({ ownerId: joon.id, role: "owner" });
    expect((await t.read(t.owner)).tour.role).toBe("editor");
  });

  test("to two people at once leaves one owner", async () => {
    const t = await planTour(server);
    const heirs = [await t.join("member"), await t.join("member")];
    const outcomes = await Promise.all(heirs.map((heir) => setRole(t, heir, "owner")));
    expect(outcomes.sort()).toEqual(["200", "403 forbidden"]);
    expect((await t.read()).members.map(({ role }) => role).sort()).toEqual(["editor", "member", "owner"]);
  });

  test("is refused at the new owner's tour limit, unless the tour is archived", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    for (let made = 0; made < 3; made++) await planTour(server, joon);
    expect(await setRole(t, joon, "owner")).toBe("402 tour_limit");
    await ok(t.owner.patch(t.path, { status: "archived" }));
    expect(await setRole(t, joon, "owner")).toBe("200");
  });

  test("comes before the owner can leave or step down, and needs someone who has joined", async () => {
    const t = await planTour(server);
    await t.invite("editor", "later@example.com");
    const { userId } = (await t.read()).members.find(({ status }) => status === "invited");
    const outcomes = [
      await leave(t, t.owner),
      await setRole(t, t.owner, "editor"),
      await setRole(t, { id: userId }, "owner"),
    ];
    expect(outcomes).toEqual(Array(3).fill("400 owner_must_hand_over"));
  });
});

describe("connections", () => {
  const comeBackAs = (role) => async (t, person) => {
    await leave(t, person);
    await ok(person.post("/invites/accept", { inviteCode: await t.invite(role) }));
  };

  test.each([
    ["member", "leaves", "keeps", leave],
    ["member", "becomes an editor", "keeps", (t, person) => setRole(t, person, "editor")],
    ["member", "becomes a promoter", "loses", (t, person) => setRole(t, person, "promoter")],
    ["member", "comes back as a promoter", "loses", comeBackAs("promoter")],
    ["promoter", "becomes a member", "loses", (t, person) => setRole(t, person, "member")],
    ["promoter", "leaves", "loses", leave],
  ])("a %s who %s %s them", async (role, _, result, act) => {
    const t = await planTour(server);
    const person = await t.join(role);
    await t.addEvent({ connectedUserIds: [person.id] });
    await act(t, person);
    const left = role === "promoter" ? [] : [NOBODY_ID];
    expect((await t.read()).events[0].connectedUserIds).toEqual(result === "keeps" ? [person.id] : left);
  });
});

describe("sharing a position", () => {
  const HERE = { lat: 37.5209, lng: 127.1215, accuracyM: 12 };

  async function sharing(role = "member") {
    const t = await planTour(server);
    const joon = await t.join(role);
    const share = `${t.path}/location`;
    await ok(joon.put(share, { ...HERE, expiresAt: new Date(server.clock.now() + HOUR) }));
    const seenBy = async (person) => (await ok(person.get(`${t.path}/locations`))).locations;
    const stored = () =>
      server.ctx.db.$client.query("select from location_shares where tour_id = $1", [t.id]);
    return { ...t, joon, share, seenBy, storedCount: async () => (await stored()).rowCount };
  }

  test("shows the crew the last position, and keeps no other", async () => {
    const t = await sharing();
    const { cursor } = await t.read();
    server.clock.advance(30_000);
    expect(await outcome(t.joon.patch(t.share, { ...HERE, lat: 37.6 }))).toBe("204");
    const updatedAt = new Date(server.clock.now()).toISOString();
    expect(await t.seenBy(t.owner)).toMatchObject([{ userId: t.joon.id, lat: 37.6, updatedAt }]);
    expect([await t.storedCount(), (await t.read()).cursor]).toEqual([1, cursor]);
  });

  test("lets a promoter share their own, and see nobody else's", async () => {
    const t = await sharing("promoter");
    await ok(t.owner.put(t.share, { ...HERE, expiresAt: null }));
    expect(await t.seenBy(t.owner)).toHaveLength(2);
    expect(await t.seenBy(t.joon)).toMatchObject([{ userId: t.joon.id }]);
  });

  test("ends at its expiry, and the position is then deleted", async () => {
    const t = await sharing();
    server.clock.advance(HOUR);
    expect([await outcome(t.joon.patch(t.share, HERE)), await t.seenBy(t.owner)]).toEqual([
      "404 not_found",
      [],
    ]);
    await server.runJobs(locationSweep);
    expect(await t.storedCount()).toBe(0);
  });

  test.each([
    ["turning it off", (t) => t.joon.delete(t.share)],
    ["signing out", (t) => t.joon.delete("/auth/session")],
    ["leaving", (t) => leave(t, t.joon)],
    ["removal", (t) => t.owner.delete(`${t.path}/members/${t.joon.id}`)],
    ["archiving", (t) => t.owner.patch(t.path, { status: "archived" })],
  ])("is deleted on %s, and stays so when a last position arrives afterwards", async (_, act) => {
    const t = await sharing();
    await act(t);
    expect((await t.joon.patch(t.share, HERE)).status).toBeGreaterThan(400);
    expect(await t.storedCount()).toBe(0);
  });

  test("refuses impossible coordinates and a past expiry, and changes nothing", async () => {
    const t = await sharing();
    const before = await t.seenBy(t.owner);
    expect(await outcome(t.joon.patch(t.share, { ...HERE, lat: 91 }))).toBe("400 invalid_position");
    expect(await outcome(t.joon.put(t.share, { ...HERE, expiresAt: "2020-01-01T00:00:00Z" }))).toBe(
      "400 already_expired",
    );
    expect(await t.seenBy(t.owner)).toEqual(before);
  });
});
