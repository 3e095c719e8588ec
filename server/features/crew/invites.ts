import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import {
  INVITE_LIFE_MS,
  mayInviteAs,
  requireMayInviteAs,
  requireMayJoinParties,
  requireRoomInCrew,
} from "@lobbycall/domain/crew/invites";
import type { InviteInput } from "@lobbycall/domain/inputs/member";
import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import {
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type InvitedRole,
} from "@lobbycall/domain/schemas/member";
import { DAY } from "@lobbycall/domain/time/dates";
import { and, desc, eq, gt, isNull, lte } from "drizzle-orm";
import { customAlphabet } from "nanoid";
import { randomUUID } from "node:crypto";

import { inviteMail } from "./inviteMail";
import { refund, spend } from "../../identity/allowances";
import type { Caller } from "../../identity/sessions";
import { users } from "../../identity/tables";
import type { Context, Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { type Access, requireAccess } from "../../tour/access";
import { THE_BEGINNING } from "../../tour/conditions";
import { connectToParties } from "../../tour/members/connections";
import { findMemberByEmail, listPeople } from "../../tour/members/queries";
import { addMember, newMembership, removeMember, setRole } from "../../tour/members/store";
import { invites } from "../../tour/members/tables";
import { partiesSince } from "../../tour/parties/queries";
import { type MemberWrite, writeTour } from "../../tour/writing/writeTour";

/** Room for two full crews a day, and little for someone who would use the server to send spam. */
const INVITES = { name: "invites", times: 2 * LIMITS.membersPerTour, perMs: DAY };
const MAILS_TO_ONE_ADDRESS = { name: "invite-mails", times: 20, perMs: DAY };

const newCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

/** Refuses an invite that cannot be made. Returns the person, if this address has been invited already. */
async function checkInvite(db: Db, { tour, viewer }: Access, { role, email, partyIds = [] }: InviteInput) {
  requireMayInviteAs(viewer.role, role);
  requireActive(tour.status);
  if (partyIds.length > 0)
    requireMayJoinParties(role, partyIds, await partiesSince(db, { tourId: tour.id, since: THE_BEGINNING }));
  const known = email ? await findMemberByEmail(db, tour.id, email) : undefined;
  if (known?.status === "active") throw new Refusal("already_member", { field: "email" });
  if (known) requireMayInviteAs(viewer.role, known.role);
  else requireRoomInCrew(await listPeople(db, { tourId: tour.id }));
  return known;
}

/** In the reader's language if they have an account, else in the sender's. */
async function mailInvite(
  { db, mailer, settings, now }: Context,
  caller: Caller,
  invite: { to: string; role: InvitedRole; inviteCode: string; tourName: string },
): Promise<void> {
  const pair = `${caller.userId} ${invite.to}`;
  await spend(db, MAILS_TO_ONE_ADDRESS, pair, now());
  const [{ locale } = caller] = await db
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.email, invite.to));
  try {
    await mailer.send(
      inviteMail({ ...invite, locale, inviterName: caller.displayName, publicUrl: settings.publicUrl }),
    );
  } catch (error) {
    await refund(db, MAILS_TO_ONE_ADDRESS, pair);
    throw error;
  }
}

async function storeInvite(write: MemberWrite, input: InviteInput, inviteCode: string): Promise<void> {
  const { tx, tour, viewer } = write;
  const { role, email = null, partyIds = [] } = input;
  const known = await checkInvite(tx, write, input);
  const userId = known?.userId ?? randomUUID();
  if (known) {
    await setRole(write, known, role);
    await tx.delete(invites).where(and(eq(invites.tourId, tour.id), eq(invites.inviteeId, userId)));
  } else if (email) {
    const membership = newMembership(write, { userId, role });
    await addMember(write, { ...membership, status: "invited", invitedEmail: email, seenAt: null });
  }
  if (email) await connectToParties(write, { userId, partyIds });
  await tx.insert(invites).values({
    id: randomUUID(),
    tourId: tour.id,
    inviteCode,
    role,
    email,
    inviteeId: email ? userId : null,
    partyIds,
    madeBy: viewer.userId,
    madeAt: tour.cursor,
    expiresAt: toIso(write.now + INVITE_LIFE_MS),
  });
}

/** Returns the code. Inviting an address again replaces its code, and keeps its events and tickets. */
export async function createInvite(
  ctx: Context,
  caller: Caller,
  tourId: string,
  input: InviteInput,
): Promise<string> {
  const access = await requireAccess(ctx.db, caller.userId, tourId);
  await checkInvite(ctx.db, access, input);
  await spend(ctx.db, INVITES, caller.userId, ctx.now());
  const inviteCode = newCode();
  // The mail goes first, so that one that fails leaves no invite, and a slow one holds no lock.
  if (input.email) {
    await mailInvite(ctx, caller, {
      to: input.email,
      role: input.role,
      inviteCode,
      tourName: access.tour.name,
    });
  }
  await writeTour(ctx, caller, tourId, (write) => storeInvite(write, input, inviteCode));
  return inviteCode;
}

export async function listInvites(db: Db, { tour, viewer }: Access, now: number): Promise<Invite[]> {
  requirePermission(viewer.role, "invite");
  const open = await db
    .select()
    .from(invites)
    .where(and(eq(invites.tourId, tour.id), isNull(invites.takenBy), gt(invites.expiresAt, toIso(now))))
    .orderBy(desc(invites.expiresAt));
  return open.filter(({ role }) => mayInviteAs(viewer.role, role));
}

export async function revokeInvite(write: MemberWrite, id: string): Promise<void> {
  const { tx, tour, viewer } = write;
  requirePermission(viewer.role, "invite");
  const [invite] = await tx
    .delete(invites)
    .where(and(eq(invites.tourId, tour.id), eq(invites.id, id), isNull(invites.takenBy)))
    .returning();
  if (!invite) throw new Refusal("not_found");
  requireMayInviteAs(viewer.role, invite.role);
  if (invite.inviteeId) await removeMember(write, { userId: invite.inviteeId, role: invite.role });
}

/** Mailed ones too, since their maker knows the code. Whoever those were for keeps their place, as on expiry. */
export async function revokeLinksOf({ tx, tour }: MemberWrite, userId: string): Promise<void> {
  await tx
    .delete(invites)
    .where(and(eq(invites.tourId, tour.id), eq(invites.madeBy, userId), isNull(invites.takenBy)));
}

/** Someone whose code has expired stays invited, with their events, until invited again or removed. */
export const inviteSweep: Job = {
  name: "sweep-invites",
  cron: "41 3 * * *",
  async run({ db, now }) {
    await db.delete(invites).where(lte(invites.expiresAt, toIso(now())));
  },
};
