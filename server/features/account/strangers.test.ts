import { DAY } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { aTicket, planTour } from "../../testing/tours";
import { aForm } from "../documents/testing/uploads";

const TICKET_BYTES = aTicket().get("file").size;
const server = setUpServer({ settings: { storageBytesPerAccount: 2 * TICKET_BYTES } });

describe("an account's storage", () => {
  test("holds the files of all its tours, whoever uploads them and however many at once", async () => {
    const first = await planTour(server);
    const second = await planTour(server, first.owner);
    const editor = await second.join("editor");
    const kept = await first.upload();
    const upload = (t, by) => outcome(by.post(`${t.path}/documents`, aTicket()));
    const answers = await Promise.all([
      upload(first, first.owner),
      upload(second, editor),
      upload(second, editor),
    ]);
    expect(answers.sort()).toEqual(["201", "413 storage_full", "413 storage_full"]);
    expect(await upload(await planTour(server, editor), editor)).toBe("201");

    await ok(server.admin.put("/admin/entitlements", { email: first.owner.email, plan: "premium" }));
    expect(await outcome(first.owner.post("/imports", aTicket()))).toBe("413 storage_full");
    expect(await outcome(first.owner.put(`/documents/${kept.id}/file`, aTicket()))).toBe("200");
    await ok(first.owner.delete(`/documents/${kept.id}`));
    expect(await upload(second, editor)).toBe("201");
  });

  test("holds its open imports too, however many arrive at once", async () => {
    const mina = await server.signIn();
    await ok(server.admin.put("/admin/entitlements", { email: mina.email, plan: "premium" }));
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => outcome(mina.post("/imports", aTicket()))),
    );
    expect(answers.filter((answer) => answer === "413 storage_full")).toHaveLength(3);
    const t = await planTour(server, mina);
    expect(await outcome(mina.post(`${t.path}/documents`, aTicket()))).toBe("413 storage_full");
  });

  test("when full, takes a smaller file in place of another and refuses a larger one", async () => {
    const t = await planTour(server);
    const [{ id }] = [await t.upload(), await t.upload()];
    const replace = (size) =>
      outcome(
        t.owner.put(
          `/documents/${id}/file`,
          aForm({ bytes: Buffer.from("%PDF-1.4\n".padEnd(size - 5) + "%%EOF") }),
        ),
      );
    expect([await replace(TICKET_BYTES + 1), await replace(TICKET_BYTES - 1)]).toEqual([
      "413 storage_full",
      "200",
    ]);
  });

  test("must have room for a tour that is handed to it", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    await Promise.all([t.upload(), t.upload(), (await planTour(server, joon)).upload()]);
    expect(await outcome(t.owner.patch(`${t.path}/members/${joon.id}`, { role: "owner" }))).toBe(
      "413 storage_full",
    );
  });
});

test("with SIGN_UP=invited, an account takes an open invite, its link, or a grant", async () => {
  const t = await planTour(server);
  const [stranger, mailed, linked, granted, late] = Array.from(
    { length: 5 },
    () => `${randomUUID()}@example.com`,
  );
  await t.invite("member", late);
  server.clock.advance(15 * DAY);
  server.ctx.settings.signUp = "invited";
  onTestFinished(() => void (server.ctx.settings.signUp = "open"));
  await t.invite("member", mailed);
  const link = await t.invite("member");
  await ok(server.admin.put("/admin/entitlements", { email: granted, plan: "free" }));

  async function signIn(email, inviteCode?) {
    await ok(server.anonymous.post("/auth/email/code", { email }));
    const [code] = server.mails.at(-1).subject.match(/\d{6}/);
    return outcome(server.anonymous.post("/auth/email/session", { email, code, inviteCode }));
  }
  for (const attempt of [[stranger], [stranger, "ABCD2345"], [late]])
    expect(await signIn(...attempt)).toBe("403 not_invited");
  for (const attempt of [[mailed], [linked, link.toLowerCase()], [granted], [t.owner.email]])
    expect(await signIn(...attempt)).toBe("200");
  expect(await ok(server.admin.get(`/admin/accounts?email=${stranger}`))).toEqual({ accounts: [] });
});

test("the operator finds the largest account, and deletes it with its tours", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  await Promise.all([
    t.upload(),
    t.upload(),
    t.addEvent({ notes: "x".repeat(9000) }),
    planTour(server, t.owner),
  ]);
  const { accounts } = await ok(server.admin.get("/admin/accounts?limit=1"));
  expect(accounts).toMatchObject([
    { id: t.owner.id, email: t.owner.email, tours: 2, fileBytes: 2 * TICKET_BYTES },
  ]);
  expect(accounts[0].recordBytes).toBeGreaterThan(9000);
  expect(accounts[0].recordBytes).toBeLessThan(12_000);

  expect(await outcome(server.admin.delete(`/admin/accounts/${t.owner.id}`))).toBe("204");
  expect(await outcome(server.admin.delete(`/admin/accounts/${t.owner.id}`))).toBe("404 not_found");
  expect([await outcome(t.owner.get("/me")), await outcome(joon.get(t.path))]).toEqual([
    "401 account_deleted",
    "404 not_found",
  ]);
});

test("the operator takes back a legacy plan that was granted by mistake, and what was paid for stays", async () => {
  const { email } = await server.signIn();
  for (const plan of ["premium", "legacy_paid"])
    await ok(server.admin.put("/admin/entitlements", { email, plan }));
  const planAfterRevoking = async (query) =>
    (await ok(server.admin.delete(`/admin/entitlements?email=${email}${query}`))).entitlement.plan;
  expect([await planAfterRevoking("&plan=legacy_paid"), await planAfterRevoking("")]).toEqual([
    "premium",
    "free",
  ]);
});
