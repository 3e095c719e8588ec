import type { Holdings } from "@lobbycall/domain/plans/grants";
import type { Locale } from "@lobbycall/domain/schemas/user";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../platform/db/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique("users_email"),
  displayName: text(),
  locale: text().$type<Locale>().notNull(),
  urgentMailOn: boolean().notNull().default(true),
  appleSubject: text().unique("users_apple_subject"),
  /** Kept only to revoke it when the account is deleted. It is useless without the operator's key. */
  appleRefreshToken: text(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique("sessions_token"),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

/** Kept for good, so that a device learns of its account's deletion however long it lay in a drawer. */
export const endedSessions = pgTable(
  "ended_sessions",
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index("ended_sessions_user").on(table.userId)],
);

export const calendarLinks = pgTable("calendar_links", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  tokenHash: text().notNull().unique("calendar_links_token"),
  createdAt: instant().notNull(),
});

/** An address has one code at a time: a new one replaces it. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  /** The language that it was asked for in, which a new account starts with. */
  locale: text().$type<Locale>().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const allowances = pgTable("allowances", {
  key: text().primaryKey(),
  spent: integer().notNull(),
  renewsAt: instant().notNull(),
});

/** Someone who was never granted a plan has no row. */
export const entitlements = pgTable("entitlements", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  legacy: jsonb("legacy").$type<Holdings["legacy"]>(),
  premium: jsonb("premium").$type<Holdings["premium"]>(),
});
