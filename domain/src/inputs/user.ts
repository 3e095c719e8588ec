import * as z from "zod";

import { LIMITS } from "../limits";
import { emailInput, instantInput, omissible, optional, optionalLine, requiredLine } from "./fields";
import { readInviteCode } from "../schemas/member";
import { localeSchema, planSchema, periodSchema } from "../schemas/user";

export const codeRequestInput = z.object({ email: emailInput, locale: omissible(localeSchema) });

/** Makes an account on a server that is for invited people only. It is not used up. */
const heldInviteInput = omissible(z.string().max(2000).overwrite(readInviteCode));

export const emailSessionInput = z.object({
  inviteCode: heldInviteInput,
  email: emailInput,
  code: z
    .string()
    .max(40)
    .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, "")),
});

export const appleSessionInput = z.object({
  identityToken: z.string().max(8000),
  inviteCode: heldInviteInput,
  nonce: z.string().min(16).max(200),
  authorizationCode: omissible(z.string().max(1000)),
  displayName: optionalLine(LIMITS.name).optional(),
  locale: omissible(localeSchema),
});
export type AppleSessionInput = z.input<typeof appleSessionInput>;

export const profileInput = z
  .object({ displayName: requiredLine(LIMITS.name), locale: localeSchema, urgentMailOn: z.boolean() })
  .partial();
export type ProfileInput = z.infer<typeof profileInput>;

export const grantInput = z.object({
  plan: planSchema,
  period: optional(periodSchema).optional(),
  expiresAt: optional(instantInput).optional(),
  ai: omissible(z.boolean()),
});
export type Grant = z.infer<typeof grantInput>;
