import { readdirSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";

import { fileSweep } from "../../platform/storage/files";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { aTicket, planTour } from "../../testing/tours";

const privacyUrl = "https://tour.example.com/privacy";
const server = setUpServer({ settings: { privacyUrl } });

test("the server names its operator's privacy policy to anyone", async () => {
  expect(await ok(server.anonymous.get("/server"))).toMatchObject({ privacyUrl });
});

test("Sign in with Apple is off until the operator names the app", async () => {
  expect(await ok(server.anonymous.get("/server"))).toMatchObject({
    product: "lobbycall",
    appleSignIn: false,
  });
  const attempt = server.anonymous.post("/auth/apple/session", {
    identityToken: "a.b.c",
    nonce: "n".repeat(32),
  });
  expect(await outcome(attempt)).toBe("404 not_found");
});

describe("my profile", () => {
  test("a change touches the fields that it names, and never the address or the plan", async () => {
    const mina = await server.signIn("Mina");
    const before = await ok(mina.patch("/me", { email: "other@example.com", plan: "premium" }));
    expect(before).toMatchObject({ user: { email: mina.email }, entitlement: { plan: "free" } });
    const changes = { locale: "ko", urgentMailOn: false };
    await ok(mina.patch("/me", changes));
    expect(await ok(mina.get("/me"))).toEqual({ ...before, user: { ...before.user, ...changes } });
  });

  test.each([
    [{ displayName: "  " }, "required", "displayName"],
    [{ displayName: "a".repeat(81) }, "too_long", "displayName"],
    [{ displayName: "Theo", locale: "fr" }, "invalid", "locale"],
  ])("%j is refused as %s beside %s, and changes nothing", async (profile, code, field) => {
    const mina = await server.signIn("Mina");
    expect((await mina.patch("/me", profile)).body.error).toMatchObject({ code, field });
    expect((await ok(mina.get("/me"))).user.displayName).toBe("Mina");
  });

  test("a new name is a change to each of my tours, and the same name is none", async () => {
    const mina = await server.signIn("Mina");
    const tours = [await planTour(server, mina), await planTour(server, mina)];
    const cursors = await Promise.all(tours.map(async (tour) => (await tour.read()).cursor));
    const changedMembers = () =>
      Promise.all(tours.map(async (tour, index) => (await tour.read(mina, cursors[index])).members));
    await ok(mina.patch("/me", { displayName: " Mina " }));
    expect(await changedMembers()).toEqual([[], []]);
    await ok(mina.patch("/me", { displayName: "박민아" }));
    expect(await changedMembers()).toMatchObject([[{ displayName: "박민아" }], [{ displayName: "박민아" }]]);
  });
});

describe("deleting an account", () => {
  const storedFiles = () =>
    readdirSync(path.join(server.ctx.settings.dataDir, "files"), {
      recursive: true,
      withFileTypes: true,
    }).filter((entry) => entry.isFile());

  async function tablesThatHold(text: string) {
    const { $client } = server.ctx.db;
    const found = [];
    for (const { tablename } of (
      await $client.query("select tablename from pg_tables where schemaname = 'public'")
    ).rows) {
      const { rowCount } = await $client.query(
        `select from "${tablename}" row where strpos(row::text, $1) > 0`,
        [text],
      );
      if (rowCount) found.push(tablename);
    }
    return found;
  }

  test("takes its sessions, plan, tours and files along, and leaves other people's tours whole", async () => {
    const theirs = await planTour(server);
    const theo = await theirs.join("editor", "Theo");
    const tablet = await server.signIn("Theo", theo.email);
    const own = await planTour(server, theo);
    const joon = await own.join("member");
    await ok(server.admin.put("/admin/entitlements", { email: theo.email, plan: "legacy_paid" }));
    await ok(theo.post(`${own.path}/documents`, aTicket()));
    await ok(theo.post("/imports", aTicket()));
    const { document } = await ok(theo.post(`${theirs.path}/documents`, aTicket()));
    expect(storedFiles()).toHaveLength(3);
    expect(await tablesThatHold(theo.email)).toContain("users");

    expect(await outcome(theo.delete("/me"))).toBe("204");
    await server.runJobs(fileSweep);

    expect(await outcome(tablet.get("/me"))).toBe("401 account_deleted");
    expect(await outcome(joon.get(own.path))).toBe("404 not_found");
    expect(await tablesThatHold(theo.email)).toEqual([]);
    expect(storedFiles()).toHaveLength(1);
    expect((await theirs.read()).members).toMatchObject([{ userId: theirs.owner.id }]);
    expect((await theirs.owner.get(`/documents/${document.id}/file`)).bytes).toHaveLength(document.sizeBytes);

    const afresh = await server.signIn("Theo", theo.email);
    expect(await ok(afresh.get("/tours"))).toEqual({ tours: [] });
    expect((await ok(afresh.get("/me"))).entitlement.plan).toBe("free");
  });

  test("spares a tour that was handed over first", async () => {
    const tour = await planTour(server);
    const joon = await tour.join("member");
    await ok(tour.owner.patch(`${tour.path}/members/${joon.id}`, { role: "owner" }));
    await ok(tour.owner.delete("/me"));
    expect((await tour.read(joon)).tour).toMatchObject({ ownerId: joon.id, memberCount: 1 });
  });

  test("while its other devices create and join tours fails no request, and leaves no ghost", async () => {
    const tour = await planTour(server);
    const inviteCode = await tour.invite("member");
    for (let round = 0; round < 8; round++) {
      const theo = await server.signIn("Theo");
      const answers = await Promise.all([
        theo.post("/invites/accept", { inviteCode }),
        theo.post("/tours", { name: "Late", defaultTimezone: "UTC" }),
        theo.delete("/me"),
      ]);
      expect(Math.max(...answers.map(({ status }) => status))).toBeLessThan(500);
      expect(await outcome(theo.get("/me"))).toBe("401 account_deleted");
    }
    expect((await tour.read()).members).toHaveLength(1);
  });
});
