import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, gt, isNull, or } from "drizzle-orm";

import { users } from "../../identity/tables";
import type { Services } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { invites } from "../../tour/members/tables";

/**
 * The refusal for a stranger on a server that is for invited people. Ask only once they have proved that the address
 * is theirs, or anyone could find out who has an account.
 */
export async function refusalOfStranger(
  { settings, now }: Services,
  db: Db,
  { email, inviteCode = "" }: { email: string; inviteCode?: string },
): Promise<Refusal | null> {
  if (settings.signUp === "open" || (await db.$count(users, eq(users.email, email))) > 0) return null;
  const isOpen = and(isNull(invites.takenBy), gt(invites.expiresAt, toIso(now())));
  const isTheirs = or(eq(invites.email, email), eq(invites.inviteCode, inviteCode));
  return (await db.$count(invites, and(isOpen, isTheirs))) > 0 ? null : new Refusal("not_invited");
}
