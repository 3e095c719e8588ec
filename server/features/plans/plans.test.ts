import { DAY } from "@lobbycall/domain/time/dates";
import { describe, expect, test } from "vitest";

import { toIso } from "../../platform/db/columns";
import { clientOf, ok, outcome } from "../../testing/client";
import { type Person, setUpServer } from "../../testing/testServer";
import { anEdit, planTour } from "../../testing/tours";

const server = setUpServer();

const grant = ({ email }, terms: object) => ok(server.admin.put("/admin/entitlements", { email, ...terms }));
const create = (person: Person) => person.post("/tours", { name: "Spring", defaultTimezone: "Asia/Seoul" });
const setStatus = (person: Person, path: string, status: string) => outcome(person.patch(path, { status }));
const planOf = async (person: Person) => (await ok(person.get("/me"))).entitlement;

async function createMany(person: Person, count: number) {
  const created = await Promise.all(Array.from({ length: count }, () => ok(create(person))));
  return created.map(({ tour }) => `/tours/${tour.id}`);
}

describe("the tour limit", () => {
  test("a fourth active tour is refused, archiving frees a slot, and unarchiving needs one", async () => {
    const mina = await (await planTour(server)).join("editor");
    const [first] = await createMany(mina, 3);
    expect(await outcome(create(mina))).toBe("402 tour_limit");
    expect(await setStatus(mina, first, "active")).toBe("200");
    expect(await setStatus(mina, first, "archived")).toBe("200");
    expect(await outcome(create(mina))).toBe("201");
    expect(await setStatus(mina, first, "active")).toBe("402 tour_limit");
  });

  test("it is the owner's, also when an editor with Premium unarchives", async () => {
    const tour = await planTour(server);
    const editor = await tour.join("editor");
    await grant(editor, { plan: "premium" });
    await setStatus(editor, tour.path, "archived");
    await createMany(tour.owner, 3);
    expect(await setStatus(editor, tour.path, "active")).toBe("402 tour_limit");
  });

  test("of simultaneous creations, unarchivings and hand-overs, one gets the last slot", async () => {
    const offered = await planTour(server);
    const mina = await offered.join("member");
    const archived = await createMany(mina, 3);
    for (const path of archived) await setStatus(mina, path, "archived");
    await createMany(mina, 2);
    const answers = await Promise.all([
      outcome(offered.owner.patch(`${offered.path}/members/${mina.id}`, { role: "owner" })),
      ...archived.flatMap((path) => [setStatus(mina, path, "active"), outcome(create(mina))]),
    ]);
    expect(answers.sort()).toEqual([expect.stringMatching(/^20/), ...Array(6).fill("402 tour_limit")]);
  });

  test("when Premium lapses, every tour stays usable and no new one can be made", async () => {
    const mina = await server.signIn();
    await grant(mina, { plan: "premium", period: "monthly", expiresAt: toIso(server.clock.now() + DAY) });
    const paths = await createMany(mina, 5);
    server.clock.advance(DAY);
    expect(await planOf(mina)).toMatchObject({ plan: "free", ai: false });
    expect(await outcome(create(mina))).toBe("402 tour_limit");
    for (const path of paths)
      expect(await outcome(mina.put(path, anEdit({ name: "Still ours" })))).toBe("200");
  });
});

describe("granting a plan", () => {
  test("only the operator may", async () => {
    const mina = await server.signIn();
    for (const caller of [
      server.anonymous,
      mina,
      clientOf(server.app, `${server.ctx.settings.adminToken}x`),
    ]) {
      const attempt = caller.put("/admin/entitlements", { email: mina.email, plan: "premium" });
      expect(await outcome(attempt)).toBe("401 unauthorized");
    }
    expect(await outcome(mina.put("/local-billing/subscription", { period: "yearly" }))).toBe(
      "404 not_found",
    );
    expect(await planOf(mina)).toMatchObject({ plan: "free" });
  });

  test("a grant waits for someone who has yet to sign in", async () => {
    const { entitlement } = await grant(
      { email: " Sora@Example.com" },
      { plan: "premium", period: "yearly", expiresAt: "2028-03-01T09:00:00+09:00" },
    );
    expect(entitlement).toMatchObject({ period: "yearly", expiresAt: "2028-03-01T00:00:00.000Z", ai: true });
    expect(await planOf(await server.signIn("Sora", "sora@example.com"))).toEqual(entitlement);
  });

  test("a legacy plan survives the grants that come with it and after it", async () => {
    const mina = await server.signIn();
    await Promise.all(["premium", "legacy_paid", "free", "premium"].map((plan) => grant(mina, { plan })));
    await grant(mina, { plan: "free" });
    expect(await planOf(mina)).toMatchObject({ plan: "legacy_paid", ai: true });
    expect(await createMany(mina, 4)).toHaveLength(4);
  });

  test.each([
    { plan: "gold" },
    { plan: "premium", expiresAt: "soon" },
    { plan: "premium", period: "weekly" },
  ])("%j is refused", async (terms) => {
    expect(await outcome(server.admin.put("/admin/entitlements", { email: "a@example.com", ...terms }))).toBe(
      "400 invalid",
    );
  });
});
