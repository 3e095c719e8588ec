import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import { slicesOf } from "@lobbycall/domain/slicesOf";
import { eq } from "drizzle-orm";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { type SmallTour, smallTour } from "./fault";
import { openDatabase } from "../../server/app/database";
import { openSession } from "../../server/identity/sessions";
import { findOrCreateUser } from "../../server/identity/users";
import type { Db } from "../../server/platform/db/db";
import { createLog } from "../../server/platform/log";
import { createTour } from "../../server/tour/lifecycle";
import { newMembership } from "../../server/tour/members/store";
import { tours } from "../../server/tour/tables";
import { writeUnsigned } from "../../server/tour/writing/writeTour";
import { type Account, createApi } from "../api";
import { callsOnTour } from "../enterTour";
import { reservePort } from "../ports";
import { startPostgres } from "../postgres";
import { startReleasedServer } from "../releasedServer";
import { preparedDataFolder } from "../serverProcess";

/** Written to the database, since one network address may not ask for this many codes. */
export async function enterAccount(db: Db, serverUrl: string, name: string): Promise<Account> {
  const newcomer = { email: `${name}@example.com`, displayName: name, locale: "en" } as const;
  const { id, email, locale } = await findOrCreateUser(db, newcomer, Date.now());
  const token = await openSession(db, id, Date.now());
  return { id, email, name, locale, token, api: createApi(serverUrl, token) };
}

const roleOf = (seat: number): InvitedRole => (["editor", "promoter"] as const)[seat % 10] ?? "member";

async function enterCrew(tx: Db, serverUrl: string, members: number) {
  const owner = await enterAccount(tx, serverUrl, "owner");
  const caller = { ...owner, userId: owner.id, sessionId: randomUUID(), displayName: owner.name };
  const { id } = await createTour(tx, caller, { name: "World Tour", defaultTimezone: "UTC" }, Date.now());
  const crew: (Account & { role: InvitedRole })[] = [];
  for (let seat = 0; seat < members - 1; seat++)
    crew.push({ ...(await enterAccount(tx, serverUrl, `crew-${seat}`)), role: roleOf(seat) });
  await writeUnsigned(tx, id, Date.now(), (write) =>
    write.put(
      "members",
      crew.map(({ id: userId, role }) => newMembership(write, { userId, role })),
    ),
  );
  await tx.update(tours).set({ memberCount: members }).where(eq(tours.id, id));
  return { tour: { ...callsOnTour(owner, id), owner }, crew };
}

export type Crowd = Awaited<ReturnType<typeof serveCrowd>>;

/** The released server with its heap capped, a tour of which a tenth are promoters, and someone else's small tour. */
export async function serveCrowd({ members, onPostgres }: { members: number; onPostgres: boolean }) {
  const postgres = onPostgres ? await startPostgres() : null;
  const [dataDir, port] = [await preparedDataFolder(), await reservePort()];
  const { db, close } = await openDatabase(
    { databaseUrl: postgres?.url ?? null, dataDir },
    createLog("silent"),
  );
  const { tour, crew } = await db.transaction((tx) => enterCrew(tx, `http://127.0.0.1:${port}`, members));
  await close();

  const settings = { PORT: String(port), DATA_DIR: dataDir, DATABASE_URL: postgres?.url };
  const server = await startReleasedServer(settings, ["--max-old-space-size=384"]);
  const leg = await tour.addLeg({
    city: "Seoul",
    countryCode: "KR",
    startDate: "2027-03-05",
    endDate: "2027-03-05",
  });
  return {
    server,
    crew,
    tour: { ...tour, leg },
    bystander: await smallTour(await server.signUp("Tom")),
    processIds: [server.pid(), postgres?.pid()],
    close: () => server.close().then(postgres?.stop),
  };
}

/** Adds events that have these fields, in batches of this many. */
export async function addEvents(
  { owner, path, leg }: Pick<SmallTour, "owner" | "path" | "leg">,
  events: Partial<EventFields>[],
  perBatch: number,
): Promise<{ ids: string[]; refusals: string[] }> {
  const usual = { legId: leg.id, type: "call_time", title: "로비 집합", startLocal: "2027-03-05T07:30" };
  const edits = events.map((fields) => ({ kind: "event", id: randomUUID(), set: { ...usual, ...fields } }));
  const results: { id: string; error?: { code: string } }[] = [];
  for (const batch of slicesOf(edits, perBatch)) {
    const answer = await owner.api.post<{ results: typeof results }>(`${path}/edits`, {
      editId: randomUUID(),
      edits: batch,
    });
    results.push(...answer.results);
  }
  const ids = results.flatMap(({ id, error }) => (error ? [] : id));
  assert.ok(ids.length > 0, JSON.stringify(results[0]));
  return { ids, refusals: results.flatMap(({ error }) => error?.code ?? []) };
}
