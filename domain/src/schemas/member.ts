import * as z from "zod";

import { id, instant } from "./fields";
import { unknownAs } from "./otherVersions";

export const roleSchema = unknownAs("member", z.enum(["owner", "editor", "member", "promoter"]));
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  tourId: id,
  /** For someone invited by e-mail, an id that stands for them until an account takes the code. */
  userId: id,
  role: roleSchema,
  status: unknownAs("active", z.enum(["invited", "active", "removed"])),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  /** Such as "Bus driver". */
  job: z.string().nullable(),
  /** A promoter gets only their own and the planners'. */
  phone: z.string().nullable(),
  /** The name on their tickets, often an artist's legal one. Only they and the planners get it. */
  ticketName: z.string().nullable(),
  invitedAt: instant,
  /** Their seen mark in the feed. Only they, the owner and editors get it. */
  seenAt: instant.nullable(),
  /** By event, how far they have read its entries beyond `seenAt`. Null for those who do not get that. */
  seenEvents: z.record(id, instant).nullable(),
  /** The ids that stood for them while they were invited, which older entries still hold. A promoter gets none. */
  formerIds: z.array(id),
});
export type Member = z.infer<typeof memberSchema>;

export const invitedRoleSchema = unknownAs("member", roleSchema.exclude(["owner"]));
export type InvitedRole = z.infer<typeof invitedRoleSchema>;

export const inviteSchema = z.object({
  id,
  inviteCode: z.string(),
  role: invitedRoleSchema,
  email: z.string().nullable(),
  expiresAt: instant,
  partyIds: z.array(id),
  madeBy: id.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** `wasMember`: the caller was on the tour already, and the invite is as it was. */
export const joinedSchema = z.object({ tourId: id, wasMember: z.boolean() });
export type Joined = z.infer<typeof joinedSchema>;

/** The tours that go on without me, and whether I left them or was removed. */
export const departuresSchema = z.object({
  departures: z.array(z.object({ tourId: id, hasLeft: z.boolean() })),
});

export const formerMembersSchema = z.object({
  formerMembers: z.array(memberSchema.pick({ userId: true, displayName: true })),
});

export const INVITE_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, which people misread. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Reads a code whatever its case or spacing, also out of a pasted invite link. */
export function readInviteCode(text: string): string {
  const typed = /\/join\/(\w+)/.exec(text)?.[1] ?? text;
  return typed
    .normalize("NFKC")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toUpperCase();
}
