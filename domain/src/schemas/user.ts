import * as z from "zod";

import { LIMITS } from "../limits";
import {
  emailInput,
  id,
  instant,
  instantInput,
  omissible,
  optional,
  optionalLine,
  requiredLine,
} from "./fields";
import { readInviteCode } from "./member";
import { unknownAs } from "./otherVersions";

export const localeSchema = unknownAs("en", z.enum(["en", "ko"]));
export type Locale = z.infer<typeof localeSchema>;

export const userSchema = z.object({
  id,
  email: z.string(),
  /** Null until the person has given a name, which is how the app knows to ask. */
  displayName: z.string().nullable(),
  locale: localeSchema,
  urgentMailOn: z.boolean(),
  createdAt: instant,
  lastChangesSeenAt: z.record(id, instant),
});
export type User = z.infer<typeof userSchema>;

/** The app offers a later plan everything, and the server refuses what it lacks. */
const planSchema = unknownAs("premium", z.enum(["free", "premium", "legacy_paid"]));
const periodSchema = z.enum(["monthly", "yearly"]);
export type Period = z.infer<typeof periodSchema>;

export const entitlementSchema = z.object({
  userId: id,
  plan: planSchema,
  period: periodSchema.nullable(),
  expiresAt: instant.nullable(),
  /** Whether the grant includes the AI features. */
  ai: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const meSchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const calendarLinkSchema = z.object({ url: z.string() });
/** Null for someone who has no link. */
export const calendarStateSchema = z.object({ createdAt: instant.nullable() });

export const serverInfoSchema = z.object({
  product: z.literal("lobbycall"),
  version: z.string(),
  appleSignIn: z.boolean(),
  tileUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  /** Each time that it went back to a backup, the last first. What was saved between the two instants is lost. */
  restores: z.array(z.object({ backupAt: instant, restoredAt: instant })),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const codeRequestInput = z.object({ email: emailInput, locale: omissible(localeSchema) });

export const TRIES_PER_CODE = 5;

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
