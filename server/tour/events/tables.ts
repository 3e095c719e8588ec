import type { Stamps } from "@lobbycall/domain/edits/merge";
import type { EventType, Flag } from "@lobbycall/domain/schemas/event";
import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { isNotNull } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

export const events = pgTable(
  "events",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    legId: uuid().notNull(),
    type: text().$type<EventType>().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    startLocal: text(),
    timezone: text().notNull(),
    endLocal: text(),
    endTimezone: text(),
    locationName: text(),
    address: text(),
    localAddress: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    destinationName: text(),
    destinationAddress: text(),
    destinationLocalAddress: text(),
    destinationLat: doublePrecision(),
    destinationLng: doublePrecision(),
    carrier: text(),
    flightNumber: text(),
    contactName: text(),
    contactPhone: text(),
    notes: text(),
    unconfirmedFields: jsonb().$type<Flag[]>().notNull(),
    connectedUserIds: jsonb().$type<string[]>().notNull(),
    partyIds: jsonb().$type<string[]>().notNull().default([]),
    cancelled: boolean().notNull().default(false),
    flightStatus: jsonb().$type<FlightStatus>(),
    updatedBy: uuid(),
    updatedAt: instant().notNull(),
    /** Finds a flight's events however its number was typed. */
    flightKey: text(),
    stamps: jsonb().$type<Stamps>().notNull(),
    /** Unlike `updatedAt`, this also moves when nobody edited it: for a flight's status, say. */
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.tourId] }),
    index("events_changed").on(table.tourId, table.changedAt),
    index("events_flight").on(table.flightKey).where(isNotNull(table.flightKey)),
  ],
);

/**
 * `connectedUserIds` by person, with the cursor at which each was connected. The rows of a deleted event stay.
 * Its promoters' get the cursor of its deletion, so that they read that it was removed and nothing before that.
 */
export const eventConnections = pgTable(
  "event_connections",
  {
    tourId: tourReference(),
    userId: uuid().notNull(),
    eventId: uuid().notNull(),
    connectedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tourId, table.userId, table.eventId] })],
);
