import { requireActive, type Viewer } from "@lobbycall/domain/access/permissions";
import { losesConnections } from "@lobbycall/domain/access/visibility";
import { detailsAfterJoining } from "@lobbycall/domain/crew/details";
import { letsIn, requireRoomInCrew } from "@lobbycall/domain/crew/invites";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Joined, Member } from "@lobbycall/domain/schemas/member";
import { HOUR } from "@lobbycall/domain/time/dates";
import { and, eq } from "drizzle-orm";

import { lockAccount } from "../../identity/accountLock";
import { refund, spend } from "../../identity/allowances";
import type { Caller } from "../../identity/sessions";
import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { readdressDocuments } from "../../tour/documents/store";
import { connectToParties, dropConnections, passConnections } from "../../tour/members/connections";
import { findMember, findMemberByEmail, isMembership, listPeople } from "../../tour/members/queries";
import {
  addMember,
  newMembership,
  removeMember,
  storeDetails,
  updateMembership,
} from "../../tour/members/store";
import { type InviteRow, invites, type MembershipRow, memberships } from "../../tour/members/tables";
import type { TourWrite } from "../../tour/writing/tourWrite";
import { writeUnsigned } from "../../tour/writing/writeTour";

const WRONG_CODES = { name: "wrong-invites", times: 10, perMs: HOUR };

async function findInvite(db: Db, inviteCode: string): Promise<InviteRow | undefined> {
  const [invite] = await db.select().from(invites).where(eq(invites.inviteCode, inviteCode));
  return invite;
}

/** The invited member whose place the caller takes: the code's own, or for a link, one with their address. */
async function findInvitee(
  { tx, tour }: TourWrite,
  caller: Caller,
  invite: InviteRow,
): Promise<Member | undefined> {
  const invitee = invite.inviteeId
    ? await findMember(tx, tour.id, invite.inviteeId)
    : await findMemberByEmail(tx, tour.id, caller.email);
  return invitee?.status === "invited" ? invitee : undefined;
}

async function admit(
  write: TourWrite,
  person: Viewer,
  { earlier, invitee }: { earlier?: MembershipRow; invitee?: Member },
): Promise<MembershipRow> {
  requireActive(write.tour.status);
  if (!invitee) requireRoomInCrew(await listPeople(write.tx, { tourId: write.tour.id }));
  const hasSwitched = earlier && losesConnections(earlier.role, person.role);
  if (hasSwitched) await dropConnections(write, person.userId);
  const membership = {
    ...newMembership(write, person),
    invitedAt: invitee?.invitedAt ?? write.cursor,
    formerIds: earlier?.formerIds ?? [],
    switchedAt: hasSwitched ? toIso(write.now) : (earlier?.switchedAt ?? null),
  };
  await addMember(write, membership);
  return membership;
}

async function takePlace(write: TourWrite, member: MembershipRow, invitee: Member): Promise<void> {
  const { userId, role, formerIds } = member;
  await write.tx
    .update(invites)
    .set({ takenBy: userId, email: null })
    .where(and(eq(invites.tourId, write.tour.id), eq(invites.inviteeId, invitee.userId)));
  if (!losesConnections(invitee.role, role)) {
    await passConnections(write, invitee.userId, userId);
    await updateMembership(write, userId, { formerIds: [...formerIds, invitee.userId] });
  }
  await storeDetails(write, member, detailsAfterJoining(member, invitee));
  await readdressDocuments(write, invitee.userId, userId);
  await removeMember(write, invitee);
}

/** Null if the code is no good for this caller. */
async function join(write: TourWrite, caller: Caller, inviteCode: string): Promise<Joined | null> {
  const { tx, tour, now } = write;
  const { userId } = caller;
  // Read again under the tour's lock, since two people may race for one code.
  const invite = await findInvite(tx, inviteCode);
  const [earlier] = await tx.select().from(memberships).where(isMembership(tour.id, userId));
  const present = earlier?.status === "active" ? earlier : undefined;
  const removedAt = earlier?.status === "removed" ? earlier.changedAt : null;
  if (!invite || !letsIn(invite, removedAt, now)) return null;
  const joined = { tourId: tour.id, wasMember: present !== undefined };
  if (invite.takenBy) return present ? joined : null;
  // A mailed invite carries someone's events and tickets, and a member has a place of their own.
  if (present && invite.inviteeId && invite.email !== caller.email) return joined;

  const invitee = await findInvitee(write, caller, invite);
  const member =
    present ?? (await admit(write, { userId, role: invitee?.role ?? invite.role }, { earlier, invitee }));
  if (invitee) await takePlace(write, member, invitee);
  if (!present && member.role !== "promoter") {
    // Someone invited by mail was put in their parties then, and a planner may have changed that since.
    const partyIds = invite.inviteeId ? [] : invite.partyIds;
    await connectToParties(write, { userId, partyIds, isBack: earlier !== undefined });
  }
  return joined;
}

export async function acceptInvite(
  { db, now }: Context,
  caller: Caller,
  inviteCode: string,
): Promise<Joined> {
  // Counted first and given back if right, so that simultaneous guesses cannot pass the limit.
  await spend(db, WRONG_CODES, caller.userId, now());
  const invite = await findInvite(db, inviteCode);
  if (!invite) throw new Refusal("invalid_invite", { field: "inviteCode" });
  await refund(db, WRONG_CODES, caller.userId);

  const joined = await db.transaction(async (tx) => {
    await lockAccount(tx, caller.userId);
    return writeUnsigned(tx, invite.tourId, now(), (write) => join(write, caller, inviteCode));
  });
  if (!joined) throw new Refusal("invalid_invite", { field: "inviteCode" });
  return joined;
}
