import * as z from "zod";

import { LIMITS } from "../limits";
import { emailInput, optional, optionalLine, phoneInput } from "./fields";
import { partyIdsInput } from "./party";
import { roleSchema, invitedRoleSchema, readInviteCode } from "../schemas/member";

/** What a member, or a planner, says of them on one tour. */
export const memberDetailsInput = z.object({
  job: optionalLine(LIMITS.name),
  phone: optional(phoneInput),
  ticketName: optionalLine(LIMITS.name),
});
export type MemberDetails = z.infer<typeof memberDetailsInput>;

export const NO_MEMBER_DETAILS: MemberDetails = { job: null, phone: null, ticketName: null };

export const memberChangeInput = memberDetailsInput
  .extend({ role: roleSchema })
  .partial()
  .refine((change) => Object.keys(change).length > 0, { error: "required", path: ["role"] });
export type MemberChange = z.infer<typeof memberChangeInput>;

export const inviteInput = z.object({
  role: invitedRoleSchema,
  email: optional(emailInput).optional(),
  partyIds: partyIdsInput.optional(),
});
export type InviteInput = z.infer<typeof inviteInput>;

export const acceptInviteInput = z.object({
  inviteCode: z.string().max(2000, "too_long").overwrite(readInviteCode).min(1, "required"),
});
