import type { ChangedField, ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { EventType, TourEvent } from "@lobbycall/domain/schemas/event";
import type { Role } from "@lobbycall/domain/schemas/member";
import type { Urgency } from "@lobbycall/domain/tours/urgency";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../../identity/tables";
import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

export const changes = pgTable(
  "changes",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    eventId: uuid(),
    documentId: uuid(),
    field: text().$type<ChangedField>().notNull(),
    oldValue: text(),
    newValue: text(),
    alsoReplaced: jsonb().$type<ChangeEntry["alsoReplaced"]>(),
    changedBy: uuid(),
    changedByName: text(),
    changedAt: instant().notNull(),
    editId: text().notNull(),
    reason: text(),
    /** Whether promoters get the reason. */
    tellPromoters: boolean().notNull().default(false),
    restoredFrom: uuid(),
    eventTitle: text(),
    eventDate: date().notNull(),
    eventType: text().$type<EventType>(),
    /** Its place among the entries of its save. */
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tourId, table.changedAt, table.position] }),
    index("changes_event").on(table.eventId, table.changedAt),
    index("changes_cancelled")
      .on(table.tourId, table.changedAt)
      .where(sql`${table.field} = 'cancelled'`),
  ],
);

export type UrgentNews = {
  urgency: Urgency;
  /** The role that they had at the time. */
  role: Role;
  event: Pick<
    TourEvent,
    "title" | "date" | "startLocal" | "timezone" | "locationName" | "address" | "unconfirmedFields"
  > &
    Partial<Pick<TourEvent, "type">>;
  changedByName: string | null;
  /** Left out where there is none that they may read. */
  reason?: string;
  /** The save changed more of their events than it made notices for. */
  hasMore?: boolean;
};

/** A change to an event that is to be mailed to someone, unless they see it first. */
export const urgentNotices = pgTable(
  "urgent_notices",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tourId: tourReference(),
    eventId: uuid().notNull(),
    changedAt: instant().notNull(),
    dueAt: instant().notNull(),
    news: jsonb().$type<UrgentNews>().notNull(),
  },
  (table) => [index("urgent_notices_user").on(table.userId), index("urgent_notices_due").on(table.dueAt)],
);
