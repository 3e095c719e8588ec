import type { Stamped } from "@lobbycall/domain/edits/merge";
import { eventSchema, type TourEvent } from "@lobbycall/domain/schemas/event";
import { and, type AnyColumn, count, eq, type SQL, sql } from "drizzle-orm";

import { eventConnections, events } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { alsoInTour, areRecords, changedSince, inTour, isAnyOf } from "../conditions";

const EVENT_COLUMNS = recordColumns(events, eventSchema);

const selectStamped = (db: Db) => db.select({ record: EVENT_COLUMNS, stamps: events.stamps }).from(events);

export const eventsSince = prepared("events_since", (db) =>
  db.select(EVENT_COLUMNS).from(events).where(changedSince(events)),
);

export const stampedEvents = prepared("stamped_events", (db) => selectStamped(db).where(areRecords(events)));

export const stampedEventsInLegs = prepared("stamped_events_in_legs", (db) =>
  selectStamped(db).where(and(inTour(events), isAnyOf(events.legId, given("ids")))),
);

export const stampedEventsOfParties = prepared("stamped_events_of_parties", (db) =>
  selectStamped(db).where(and(inTour(events), sql`${events.partyIds} ?| ${given("ids")}::text[]`)),
);

export function findStampedEvents(db: Db, tourId: string, condition: SQL): Promise<Stamped<TourEvent>[]> {
  return selectStamped(db).where(and(eq(events.tourId, tourId), condition));
}

export async function findEvent(db: Db, tourId: string, id: string): Promise<TourEvent | undefined> {
  const [found] = await stampedEvents(db, { tourId, ids: [id] });
  return found?.record;
}

export function findEvents(db: Db, tourId: string, condition: SQL): Promise<TourEvent[]> {
  return db
    .select(EVENT_COLUMNS)
    .from(events)
    .where(and(eq(events.tourId, tourId), condition));
}

/** For a prepared query: the column names an event that the given `userId` is connected to. */
export function isConnected(db: Db, eventId: AnyColumn): SQL {
  const connected = db
    .select({ id: eventConnections.eventId })
    .from(eventConnections)
    .where(and(inTour(eventConnections), eq(eventConnections.userId, given("userId"))));
  return sql`${eventId} = any(array${connected})`;
}

export const connectedEvents = prepared("connected_events", (db) =>
  db
    .select({ record: EVENT_COLUMNS, changedAt: events.changedAt })
    .from(events)
    .where(and(isConnected(db, events.id), alsoInTour(events))),
);

export const countEvents = prepared("count_events", (db) =>
  db.select({ count: count() }).from(events).where(inTour(events)),
);
