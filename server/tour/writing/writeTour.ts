import type { Arrival, Author } from "@lobbycall/domain/edits/merge";
import { eq } from "drizzle-orm";

import type { Caller } from "../../identity/sessions";
import type { Context } from "../../platform/context";
import { type Access, lockAccess } from "../access";
import { tours } from "../tables";
import { TourWrite } from "./tourWrite";
import { inTurn } from "./turns";
import type { Db } from "../../platform/db/db";

export type MemberWrite = TourWrite & Access & { author: Author };

export function authorOf({ userId, sessionId, displayName }: Caller): Author {
  return { userId, sessionId, name: displayName };
}

export function arrivalOf({ author, now, cursor }: MemberWrite): Arrival {
  return { author, arrivedAt: now, changedAt: cursor };
}

/** The one way for a member to change a tour: in one transaction, under the tour's row lock. */
export function writeTour<T>(
  ctx: Context,
  caller: Caller,
  tourId: string,
  work: (write: MemberWrite) => Promise<T>,
): Promise<T> {
  const arrivedAt = ctx.now();
  return inTurn(tourId, () => ctx.db.transaction((tx) => writeWithin(tx, caller, tourId, arrivedAt, work)));
}

/** The same, as one part of a larger transaction. */
export async function writeWithin<T>(
  tx: Db,
  caller: Caller,
  tourId: string,
  now: number,
  work: (write: MemberWrite) => Promise<T>,
): Promise<T> {
  const { tour, viewer } = await lockAccess(tx, caller.userId, tourId);
  const author = authorOf(caller);
  const write = Object.assign(new TourWrite(tx, tour, now, author), { viewer, author });
  const result = await work(write);
  await write.finish();
  return result;
}

/** A write that no member signs, such as someone joining. A tour that has been deleted meanwhile is skipped. */
export async function writeUnsigned<T>(
  tx: Db,
  tourId: string,
  now: number,
  work: (write: TourWrite) => Promise<T>,
): Promise<T | undefined> {
  const [tour] = await tx.select().from(tours).where(eq(tours.id, tourId)).for("no key update");
  if (!tour) return undefined;
  const write = new TourWrite(tx, tour, now, null);
  const result = await work(write);
  await write.finish();
  return result;
}
