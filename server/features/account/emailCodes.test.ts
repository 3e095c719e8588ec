import { Refusal } from "@lobbycall/domain/refusal";
import { DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { like } from "drizzle-orm";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { allowances, signInCodes } from "../../identity/tables";
import { ok, outcome } from "../../testing/client";
import { createTestDatabase, POSTGRES_URL } from "../../testing/databases";
import { setUpServer, startTestServer } from "../../testing/testServer";

const server = setUpServer();
const email = "mina.park@example.com";

const ask = (body = {}, at = server) => at.anonymous.post("/auth/email/code", { email, ...body });
const enter = (code: string, at = server) => at.anonymous.post("/auth/email/session", { email, code });
const lastCode = (at = server) => at.mails.at(-1).subject.match(/\d{6}/)[0];
const newCode = async () => ok(ask()).then(() => lastCode());
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");
const atOnce = async (times: number, request) =>
  (await Promise.all(Array.from({ length: times }, request))).map(({ status }) => status).sort();

beforeEach(() => server.clock.advance(DAY));

describe("signing in by e-mail", () => {
  test("the first sign-in makes the account, in the language that the code was asked for in", async () => {
    await ok(ask({ email: "sora@example.com", locale: "ko" }));
    const { user } = await ok(
      server.anonymous.post("/auth/email/session", { email: "sora@example.com", code: lastCode() }),
    );
    expect(user).toMatchObject({
      email: "sora@example.com",
      displayName: null,
      locale: "ko",
      urgentMailOn: true,
    });
    await ok(ask({ email: "sora@example.com" }));
    expect(server.mails.at(-1).subject).toMatch(/^로비콜/);
  });

  test("an address is the same whatever its capitals and outer spaces, and a code whatever its spacing", async () => {
    const { id } = await server.signIn("Mina", email);
    await ok(ask({ email: "Mina.Park@Example.com " }));
    const typed = { email: "MINA.PARK@EXAMPLE.COM", code: lastCode().replace(/^.../, " $& ") };
    expect((await ok(server.anonymous.post("/auth/email/session", typed))).user.id).toBe(id);
  });

  test.each([
    ["", "required"],
    ["mina@", "invalid_email"],
    ["mina@example.com, theo@example.com", "invalid_email"],
    [7, "invalid"],
  ])("the address %j is refused as %s, and nothing is sent", async (typed, code) => {
    const sent = server.mails.length;
    expect((await ask({ email: typed })).body.error).toMatchObject({ code, field: "email" });
    expect(server.mails).toHaveLength(sent);
  });

  test("a code is stored hashed, and works once even when entered ten times at once", async () => {
    const code = await newCode();
    expect((await server.ctx.db.select().from(signInCodes)).flatMap(Object.values)).not.toContain(code);
    expect(await atOnce(10, () => enter(code))).toEqual([200, ...Array(9).fill(401)]);
  });

  test.each([
    [10 * MINUTE - 1, "200"],
    [10 * MINUTE, "401 wrong_code"],
  ])("a code lasts ten minutes: after %i ms it gives %s", async (age, answer) => {
    const code = await newCode();
    server.clock.advance(age);
    expect(await outcome(enter(code))).toBe(answer);
  });

  test.each([
    [4, "200"],
    [5, "401 wrong_code"],
  ])("a code dies after five wrong tries: after %i at once it gives %s", async (tries, answer) => {
    const code = await newCode();
    await atOnce(tries, () => enter(otherThan(code)));
    expect(await outcome(enter(code))).toBe(answer);
    expect(await outcome(enter(await newCode()))).toBe("200");
  });

  test("from the fifth wrong try on, the answer says that a new code is needed", async () => {
    const code = await newCode();
    const saysSo = [];
    for (let tries = 0; tries < 6; tries++)
      saysSo.push(/new one/.test((await enter(otherThan(code))).body.error.message));
    expect(saysSo).toEqual([false, false, false, false, true, true]);
  });

  test("a code signs in no other address", async () => {
    const code = await newCode();
    const answer = server.anonymous.post("/auth/email/session", { email: "theo@example.com", code });
    expect(await outcome(answer)).toBe("401 wrong_code");
  });

  test("a mail that does not leave is a 503 that uses up nothing, and the earlier code still works", async () => {
    const code = await newCode();
    const send = vi.spyOn(server.ctx.mailer, "send").mockRejectedValue(new Refusal("mail_unavailable"));
    for (let tries = 0; tries < 6; tries++) expect(await outcome(ask())).toBe("503 mail_unavailable");
    send.mockRestore();
    expect(await outcome(enter(code))).toBe("200");
    expect(await atOnce(4, () => ask())).toEqual(Array(4).fill(204));
  });
});

describe("limits on signing in", () => {
  test("an address gets five codes in ten minutes and twenty a day, and is told how long to wait", async () => {
    const waits = [];
    for (let round = 0; round < 4; round++) {
      expect(await atOnce(7, () => ask())).toEqual([...Array(5).fill(204), 429, 429]);
      server.clock.advance(MINUTE);
      waits.push(Number((await ask()).headers["retry-after"]) * 1000);
      server.clock.advance(9 * MINUTE);
    }
    expect(waits).toEqual([9 * MINUTE, 9 * MINUTE, 9 * MINUTE, DAY - 31 * MINUTE]);
    expect(await outcome(ask())).toBe("429 too_often");
    expect(await outcome(ask({ email: "theo@example.com" }))).toBe("204");
  });

  test("one network gets a thousand codes in ten minutes, and an IPv6 network counts as one", async () => {
    const from = async (remoteAddress: string) => {
      const request = {
        method: "POST",
        url: "/api/v1/auth/email/code",
        payload: { email },
        remoteAddress,
      } as const;
      return (await server.app.inject(request)).statusCode;
    };
    await from("2001:db8::1");
    await server.ctx.db.update(allowances).set({ spent: 999 }).where(like(allowances.key, "network-codes:%"));
    expect(await from("2001:db8::2")).toBe(204);
    expect(await from("2001:db8::3")).toBe(429);
    expect(await from("192.0.2.1")).toBe(204);
  });

  test("codes and their limits hold on another server of the same database", async () => {
    const database = await createTestDatabase();
    onTestFinished(database.remove);
    const first = await startTestServer({ database });
    await atOnce(4, () => ask({}, first));
    await ok(ask({}, first));
    // The embedded database takes one server at a time.
    if (POSTGRES_URL) onTestFinished(first.stop);
    else await first.stop();
    const second = await startTestServer({ database });
    onTestFinished(second.stop);
    expect(await outcome(ask({}, second))).toBe("429 too_often");
    expect(await outcome(enter(lastCode(first), second))).toBe("200");
  });
});
