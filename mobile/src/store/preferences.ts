import { id } from "@lobbycall/domain/schemas/fields";
import { localeSchema } from "@lobbycall/domain/schemas/user";
import * as z from "zod";

const appByCountry = z.record(z.string(), z.string()).catch({});

/** Each falls back to its default when it is missing or unreadable. */
export const preferencesSchema = z.object({
  /** Null: the device's language. */
  locale: localeSchema.nullable().catch(null),
  /** A language that was chosen here, and that the server has yet to hear of. */
  unsentLocale: localeSchema.nullable().catch(null),
  /** Null: as the device is set. */
  scheme: z.enum(["light", "dark"]).nullable().catch(null),
  /** The server to sign in to. Null: the one that this build names. */
  serverUrl: z.string().nullable().catch(null),
  /** From a link that was opened while signed out. */
  pendingInviteCode: z.string().nullable().catch(null),
  lastOpenedTourId: z.string().nullable().catch(null),
  /** Whose events the day lists: mine, everyone's, or those of the party with this id. */
  scope: z.union([z.enum(["mine", "everyone"]), id]).catch("everyone"),
  /** The tours that were taken off this device, until the person has read why. */
  lostTours: z.array(z.object({ id: z.string(), name: z.string() })).catch([]),
  notifyOnDevice: z.boolean().catch(false),
  /** Null: not offered yet. */
  keepNextDaysSaved: z.boolean().nullable().catch(null),
  mapsApps: appByCountry,
  taxiApps: appByCountry,
  /** By document id. */
  viewerPages: z.record(z.string(), z.number()).catch({}),
  /** The pages of which I said "This is mine", by `versionKey`. */
  myPages: z.record(z.string(), z.number()).catch({}),
  locationShare: z
    .object({
      tourId: z.string(),
      expiresAt: z.string().nullable(),
      /** A request to change it went unanswered, so the server may hold another. */
      isInDoubt: z.boolean().optional(),
      /** It was turned off here, but another device sends its positions. */
      isOfOtherDevice: z.boolean().optional(),
    })
    .nullable()
    .catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** These say nothing of a user, and apply while signing in, so they outlast signing out. */
export const DEVICE_PREFERENCES = [
  "locale",
  "unsentLocale",
  "scheme",
  "serverUrl",
  "pendingInviteCode",
] as const;
