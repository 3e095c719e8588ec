import * as z from "zod";

import { id, instant } from "./fields";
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
export const planSchema = unknownAs("premium", z.enum(["free", "premium", "legacy_paid"]));
export const periodSchema = z.enum(["monthly", "yearly"]);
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

export const TRIES_PER_CODE = 5;
