import { may, type Viewer } from "../access/permissions";
import { pick } from "../edits/merge";
import { type MemberDetails, memberDetailsInput } from "../inputs/member";
import { Refusal } from "../refusal";

export const MEMBER_DETAILS = memberDetailsInput.keyof().options;

export function mayEditDetails(viewer: Viewer, userId: string): boolean {
  return userId === viewer.userId || may(viewer.role, "plan");
}

export function requireMayEditDetails(viewer: Viewer, userId: string): void {
  if (!mayEditDetails(viewer, userId)) throw new Refusal("forbidden");
}

export function detailsOf(member: MemberDetails): MemberDetails {
  return pick(member, MEMBER_DETAILS);
}

/** Null if nothing changed. */
export function changedDetails(before: MemberDetails, after: MemberDetails): Partial<MemberDetails> | null {
  const changed = MEMBER_DETAILS.filter((detail) => after[detail] !== before[detail]);
  return changed.length > 0 ? pick(after, changed) : null;
}

/** What was entered for an invited person fills the gaps of the account that takes their place. */
export function detailsAfterJoining(member: MemberDetails, invitee: MemberDetails): MemberDetails {
  return {
    job: member.job ?? invitee.job,
    phone: member.phone ?? invitee.phone,
    ticketName: member.ticketName ?? invitee.ticketName,
  };
}
