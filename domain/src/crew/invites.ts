import { invitableRoles } from "../access/permissions";
import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import type { Member, Role } from "../schemas/member";
import { DAY } from "../time/dates";

export const INVITE_LIFE_MS = 14 * DAY;

/** Also who may see and revoke such an invite, since its code is as good as making one. */
export function mayInviteAs(inviter: Role, invited: Role): boolean {
  return invitableRoles(inviter).some((role) => role === invited);
}

export function requireMayInviteAs(inviter: Role, invited: Role): void {
  if (!mayInviteAs(inviter, invited)) throw new Refusal("forbidden", { field: "role" });
}

/** Someone who is invited already holds a place. */
export function requireRoomInCrew(members: Pick<Member, "status">[]): void {
  const placesTaken = members.filter(({ status }) => status !== "removed").length;
  if (placesTaken >= LIMITS.membersPerTour) throw new Refusal("too_many_members");
}

/** `madeAt` and `removedAt` are the tour's cursor when the invite was made, and when the person last left. */
export function letsIn(
  invite: { madeAt: string; expiresAt: string },
  removedAt: string | null,
  now: number,
): boolean {
  return now < Date.parse(invite.expiresAt) && (removedAt === null || removedAt <= invite.madeAt);
}

export function requireMayJoinParties(role: Role, partyIds: string[], parties: { id: string }[]): void {
  const field = "partyIds";
  if (role === "promoter" && partyIds.length > 0) throw new Refusal("promoter_in_party", { field });
  if (partyIds.some((id) => !parties.some((party) => party.id === id)))
    throw new Refusal("unknown_party", { field });
}
