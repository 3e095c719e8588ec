import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { losesConnections } from "@lobbycall/domain/access/visibility";
import type { SeenMarks } from "@lobbycall/domain/changes/seen";
import { changedDetails } from "@lobbycall/domain/crew/details";
import { type MemberDetails, NO_MEMBER_DETAILS } from "@lobbycall/domain/inputs/member";
import type { Role } from "@lobbycall/domain/schemas/member";
import { countMembers } from "@lobbycall/domain/tours/summary";
import { and, eq, isNull } from "drizzle-orm";

import { dropConnections } from "./connections";
import { listPeople, promoterIds } from "./queries";
import { invites, locationShares, type MembershipRow, memberships } from "./tables";
import { toIso } from "../../platform/db/columns";
import { countKnown } from "../changes/unseen";
import { peopleOnConnectedEvents } from "../events/queries";
import { storeSummary } from "../store";
import type { TourWrite } from "../writing/tourWrite";

/** Someone who joins now: nothing before this moment is news to them. */
export function newMembership(
  { tour, cursor }: Pick<TourWrite, "tour" | "cursor">,
  person: Viewer,
): MembershipRow {
  return {
    tourId: tour.id,
    userId: person.userId,
    role: person.role,
    status: "active",
    ...NO_MEMBER_DETAILS,
    invitedEmail: null,
    invitedAt: cursor,
    formerIds: [],
    changedAt: cursor,
    seenAt: cursor,
    seenEvents: {},
    seenChangedAt: cursor,
    knownEntries: tour.entryCount,
    concernedAt: cursor,
    resetAt: cursor,
    switchedAt: null,
    hasLeft: false,
  };
}

/** The people whose list of the crew has this person in it, should they be promoters. */
export async function whoKnows({ tx, tour }: TourWrite, { userId, role }: Viewer): Promise<string[]> {
  if (may(role, "plan")) return promoterIds(tx, tour.id);
  return [userId, ...(await peopleOnConnectedEvents(tx, { tourId: tour.id, userId }))];
}

export async function updateMembership(
  write: TourWrite,
  userId: string,
  set: Partial<MembershipRow>,
): Promise<void> {
  await write.update("members", set, eq(memberships.userId, userId));
}

/** No promoter is woken by a detail that is kept from them. */
export async function storeDetails(
  write: TourWrite,
  member: Viewer & MemberDetails,
  details: MemberDetails,
): Promise<void> {
  const changed = changedDetails(member, details);
  if (!changed) return;
  await updateMembership(write, member.userId, changed);
  const showsToPromoters = "job" in changed || ("phone" in changed && may(member.role, "plan"));
  write.tellPromoters(showsToPromoters ? await whoKnows(write, member) : [member.userId]);
}

export async function storeSeenMarks(write: TourWrite, userId: string, marks: SeenMarks): Promise<void> {
  const knownEntries = await countKnown(write.tx, write.tour, userId, marks);
  await write.update("members", { ...marks, knownEntries }, eq(memberships.userId, userId), "seenChangedAt");
  write.tellPromoters([userId]);
}

async function recount(write: TourWrite): Promise<void> {
  await storeSummary(write, {
    memberCount: countMembers(await listPeople(write.tx, { tourId: write.tour.id })),
  });
}

/** Someone who comes back starts afresh in their old row. */
export async function addMember(write: TourWrite, row: MembershipRow): Promise<void> {
  await write.put("members", [row]);
  write.tellPromoters(await whoKnows(write, row));
  await recount(write);
}

const isOpenInviteOf = ({ tour }: TourWrite, userId: string) =>
  and(eq(invites.tourId, tour.id), eq(invites.inviteeId, userId), isNull(invites.takenBy));

export async function setRole(write: TourWrite, member: Viewer, role: Role): Promise<void> {
  if (member.role === role) return;
  const { userId } = member;
  write.resetPromoters([...(await whoKnows(write, member)), ...(await whoKnows(write, { userId, role }))]);
  if (losesConnections(member.role, role)) {
    await dropConnections(write, userId);
    await updateMembership(write, userId, { switchedAt: toIso(write.now) });
  }
  await updateMembership(write, userId, { role, concernedAt: write.cursor, resetAt: write.cursor });
  if (role !== "owner") await write.tx.update(invites).set({ role }).where(isOpenInviteOf(write, userId));
}

export async function removeMember(write: TourWrite, member: Viewer): Promise<void> {
  const { tx, tour } = write;
  const { userId } = member;
  write.resetPromoters(await whoKnows(write, member));
  if (losesConnections(member.role, null)) await dropConnections(write, userId);
  await updateMembership(write, userId, { status: "removed", invitedEmail: null, ...NO_MEMBER_DETAILS });
  await tx.delete(invites).where(isOpenInviteOf(write, userId));
  await tx
    .delete(locationShares)
    .where(and(eq(locationShares.tourId, tour.id), eq(locationShares.userId, userId)));
  await recount(write);
}
