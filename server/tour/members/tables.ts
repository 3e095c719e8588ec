import type { InvitedRole, Member, Role } from "@lobbycall/domain/schemas/member";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { sessions, users } from "../../identity/tables";
import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

export const memberships = pgTable(
  "memberships",
  {
    /** Not always an account's: someone invited by e-mail has an id that stands for them until they join. */
    userId: uuid().notNull(),
    tourId: tourReference(),
    role: text().$type<Role>().notNull(),
    status: text().$type<Member["status"]>().notNull(),
    job: text(),
    phone: text(),
    ticketName: text(),
    invitedEmail: text(),
    invitedAt: instant().notNull(),
    /** The ids that stood for them, which an edit that waited in a queue may still use. */
    formerIds: jsonb().$type<string[]>().notNull(),
    changedAt: instant().notNull(),
    seenAt: instant(),
    seenEvents: jsonb().$type<Member["seenEvents"]>().notNull().default({}),
    /** Apart from `changedAt`, since only some roles hear of a seen mark. */
    seenChangedAt: instant().notNull(),
    /** How many entries they have seen or made. The badge is the rest, so it needs no counting. */
    knownEntries: integer().notNull(),
    /** The cursor of the last write that concerned them. For a promoter it stands in for the tour's. */
    concernedAt: instant().notNull(),
    /** A copy older than this cannot be mended by a delta. */
    resetAt: instant().notNull(),
    /** When they last moved between crew and promoter. An edit made before then meant them in their former role. */
    switchedAt: instant(),
    /** For the status `removed`: it was their own choice. */
    hasLeft: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.tourId] }),
    index("memberships_tour").on(table.tourId),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    tourId: tourReference(),
    inviteCode: text().notNull().unique("invites_code"),
    role: text().$type<InvitedRole>().notNull(),
    /** Null for a link code, like `inviteeId`. */
    email: text(),
    inviteeId: uuid(),
    /** The parties that it joins: at once if it is mailed, and for a link when someone takes it. */
    partyIds: jsonb().$type<string[]>().notNull().default([]),
    madeBy: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The tour's cursor when it was made, to compare with that of a removal. */
    madeAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** Who used up an invite sent by e-mail. They may repeat their request, whose answer can get lost. */
    takenBy: uuid().references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [index("invites_tour").on(table.tourId)],
);
export type InviteRow = typeof invites.$inferSelect;

/** One row a person: no earlier position is kept. */
export const locationShares = pgTable(
  "location_shares",
  {
    userId: uuid()
      .notNull()
      .unique("location_shares_user")
      .references(() => users.id, { onDelete: "cascade" }),
    /** The device that is sharing. Null for a share that release 1.0 stored, until it moves. */
    sessionId: uuid().references(() => sessions.id, { onDelete: "cascade" }),
    tourId: tourReference(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    updatedAt: instant().notNull(),
    expiresAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.tourId, table.userId] })],
);
