import { maySeeEvent, whichAreMine } from "@lobbycall/domain/access/visibility";
import { Refusal } from "@lobbycall/domain/refusal";
import { eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";

import type { Appointment } from "./calendarText";
import { lockAccount } from "../../identity/accountLock";
import { sha256 } from "../../identity/hash";
import type { Caller } from "../../identity/sessions";
import { calendarLinks, sessions, users } from "../../identity/tables";
import type { UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { listRestores } from "../../platform/db/restores";
import { selectAccess } from "../../tour/access";
import { findStampedEvents } from "../../tour/events/queries";
import { events } from "../../tour/events/tables";
import { listPeople } from "../../tour/members/queries";
import { memberships } from "../../tour/members/tables";
import { tours } from "../../tour/tables";

/** Returns the token of the link that replaces any earlier one. Only its hash is kept. */
export function makeLink({ db, now }: Context, { userId, sessionId }: Caller): Promise<string> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    // A device that is being signed out this instant must not leave a link behind.
    if ((await tx.$count(sessions, eq(sessions.id, sessionId))) === 0) throw new Refusal("unauthorized");
    const token = randomBytes(32).toString("base64url");
    const link = { tokenHash: sha256(token), createdAt: toIso(now()) };
    await tx
      .insert(calendarLinks)
      .values({ userId, ...link })
      .onConflictDoUpdate({ target: calendarLinks.userId, set: link });
    return token;
  });
}

export async function findOwner(db: Db, token: string): Promise<UserRow> {
  const [found] = await db
    .select({ owner: users })
    .from(calendarLinks)
    .innerJoin(users, eq(users.id, calendarLinks.userId))
    .where(eq(calendarLinks.tokenHash, sha256(token)));
  if (!found) throw new Refusal("not_found");
  return found.owner;
}

/** A person's events of all their active tours, by the roles that they have at this moment. */
export async function listAppointments(db: Db, userId: string): Promise<Appointment[]> {
  const restoredAt = (await listRestores(db))[0]?.restoredAt ?? "";
  // A calendar ignores a version that is older than the one it has, so a restore counts as a change to every event.
  const orRestore = (changedAt: string) => (changedAt > restoredAt ? changedAt : restoredAt);
  const byTour: Appointment[][] = [];
  for (const { tour, viewer } of await selectAccess(
    db,
    eq(memberships.userId, userId),
    eq(tours.status, "active"),
  )) {
    const isMine = whichAreMine(userId, await listPeople(db, { tourId: tour.id }));
    const all = (await findStampedEvents(db, tour.id)).map(({ record }) => record);
    const mine = all.filter((event) => maySeeEvent(viewer, event) && isMine(event));
    const rows = await db
      .select({ id: events.id, changedAt: events.changedAt })
      .from(events)
      .where(eq(events.tourId, tour.id));
    const versions = new Map(rows.map(({ id, changedAt }) => [id, changedAt]));
    byTour.push(
      mine.map((event) => ({
        event,
        changedAt: orRestore(versions.get(event.id) ?? event.updatedAt),
        tourName: tour.name,
      })),
    );
  }
  return byTour.flat();
}
