import { requirePermission } from "@lobbycall/domain/access/permissions";
import { memberAsSeenBy } from "@lobbycall/domain/access/visibility";
import { requireMayEditDetails } from "@lobbycall/domain/crew/details";
import { requireMayRemove, requireRoleFits, ROLE_AFTER_HANDING_OVER } from "@lobbycall/domain/crew/members";
import type { MemberChange } from "@lobbycall/domain/inputs/member";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Member, Role } from "@lobbycall/domain/schemas/member";
import { and, eq } from "drizzle-orm";

import { revokeLinksOf } from "./invites";
import { users } from "../../identity/tables";
import type { Db } from "../../platform/db/db";
import type { Settings } from "../../platform/settings";
import type { Access } from "../../tour/access";
import { findMember } from "../../tour/members/queries";
import { removeMember, setRole, storeDetails, updateMembership } from "../../tour/members/store";
import { memberships } from "../../tour/members/tables";
import { claimStorage, sumFileBytes } from "../../tour/storageLimit";
import { storeTour } from "../../tour/store";
import { tours } from "../../tour/tables";
import { claimTourSlot } from "../../tour/tourLimit";
import type { MemberWrite } from "../../tour/writing/writeTour";

// These work in an archived tour too: it is still readable, so who may read it still matters.

async function requireMember({ tx, tour }: MemberWrite, userId: string): Promise<Member> {
  const member = await findMember(tx, tour.id, userId);
  if (!member) throw new Refusal("not_found");
  return member;
}

async function handOver(write: MemberWrite, settings: Settings, ownerId: string): Promise<void> {
  if (write.tour.status === "active") await claimTourSlot(write.tx, ownerId, write.now);
  await claimStorage(write.tx, settings, ownerId, await sumFileBytes(write.tx, eq(tours.id, write.tour.id)));
  await storeTour(write, { ownerId });
  await setRole(write, write.viewer, ROLE_AFTER_HANDING_OVER);
}

async function changeRole(
  write: MemberWrite,
  settings: Settings,
  member: Member,
  role: Role,
): Promise<Member> {
  if (member.role === role) return member;
  requireRoleFits(member, role);
  if (role === "owner") await handOver(write, settings, member.userId);
  await setRole(write, member, role);
  return { ...member, role };
}

export async function changeMember(
  write: MemberWrite,
  settings: Settings,
  userId: string,
  { role, ...set }: MemberChange,
): Promise<Member> {
  if (role) requirePermission(write.viewer.role, "manageCrew");
  requireMayEditDetails(write.viewer, userId);
  const found = await requireMember(write, userId);
  const member = await changeRole(write, settings, found, role ?? found.role);
  const changed = { ...member, ...set };
  await storeDetails(write, member, changed);
  return memberAsSeenBy(write.viewer, changed);
}

export async function removeOrLeave(
  write: MemberWrite,
  userId: string,
  { revokeLinks }: { revokeLinks?: boolean },
): Promise<void> {
  requireMayRemove(write.viewer, userId);
  await removeMember(write, await requireMember(write, userId));
  if (userId === write.viewer.userId) await updateMembership(write, userId, { hasLeft: true });
  if (revokeLinks) await revokeLinksOf(write, userId);
}

export function listDepartures(db: Db, userId: string) {
  return db
    .select({ tourId: memberships.tourId, hasLeft: memberships.hasLeft })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, "removed")));
}

/** Only those who still have an account, and so a name. */
export function listFormerMembers(db: Db, { tour, viewer }: Access) {
  requirePermission(viewer.role, "plan");
  return db
    .select({ userId: memberships.userId, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.tourId, tour.id), eq(memberships.status, "removed")));
}
