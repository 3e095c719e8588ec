import type { Stamped } from "@lobbycall/domain/edits/merge";
import { eventSchema, type TourEvent } from "@lobbycall/domain/schemas/event";
import { slicesOf } from "@lobbycall/domain/slicesOf";
import { and, type AnyColumn, count, eq, type SQL, sql } from "drizzle-orm";

import { eventConnections, events } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { preparedList, selectJson } from "../../platform/db/json";
import { given, prepared } from "../../platform/db/prepared";
import { mapGivingWay } from "../../platform/longLists";
import { type After, alsoInTour, areRecords, changedSince, inTour, isAnyOf } from "../conditions";

const EVENT_COLUMNS = recordColumns(events, eventSchema);

type Values = { tourId: string } & Record<string, unknown>;
type Condition = (db: Db) => SQL | undefined;

const selectIds = (db: Db, condition?: SQL) => db.select({ id: events.id }).from(events).where(condition);
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

const AS_ASKED = sql`array_position(${given("ids")}::uuid[], ${events.id})`;
const areInLegs = () => and(inTour(events), isAnyOf(events.legId, given("ids")));
const areOfParties = () => and(inTour(events), sql`${events.partyIds} ?| ${given("ids")}::text[]`);
const areConnected = (db: Db) => and(isConnected(db, events.id), alsoInTour(events));

// A tour's events can be many megabytes, and no other request would be served while one result of that size is
// taken apart. So they are found by their ids, and then read in slices.

function prepareIds(name: string, condition: Condition) {
  const query = prepared(name, (db) => selectIds(db, condition(db)));
  return (db: Db, values: Values) => query(db, values).then(idsOf);
}

export const selectStampedSlice = (db: Db) =>
  selectJson(db, { record: EVENT_COLUMNS, stamps: events.stamps })
    .from(events)
    .where(areRecords(events))
    .orderBy(AS_ASKED);

const stampedSlice = preparedList("stamped_event_slice", selectStampedSlice);
const eventSlice = preparedList("event_slice", (db) =>
  selectJson(db, EVENT_COLUMNS).from(events).where(areRecords(events)).orderBy(AS_ASKED),
);

export async function* readEventSlices(
  db: Db,
  tourId: string,
  allIds: string[],
): AsyncGenerator<TourEvent[]> {
  for (const ids of slicesOf(allIds)) yield await eventSlice(db, { tourId, ids });
}

export async function stampedEvents(
  db: Db,
  { tourId, ids }: { tourId: string; ids: string[] },
): Promise<Stamped<TourEvent>[]> {
  return (await mapGivingWay(slicesOf(ids), (slice) => stampedSlice(db, { tourId, ids: slice }))).flat();
}

/** In the order of its index, so that the first few cost no more in a large tour. */
export const selectEventsSince = (db: Db, after?: After) =>
  selectJson(db, EVENT_COLUMNS).from(events).where(changedSince(events, after)).orderBy(events.changedAt);

export const eventIdsSince = prepareIds("event_ids_since", () => changedSince(events));
export const connectedEventIds = prepareIds("connected_event_ids", areConnected);

/** Goes by the events that changed, which are mostly far fewer than those of the person. */
export const connectedEventIdsSince = prepareIds("connected_event_ids_since", (db) => {
  const { userId, eventId } = eventConnections;
  const connection = db
    .select({ eventId })
    .from(eventConnections)
    .where(and(inTour(eventConnections), eq(userId, given("userId")), eq(eventId, events.id)));
  return and(changedSince(events), sql`${connection} is not null`);
});

export const eventIdsInLegs = prepareIds("event_ids_in_legs", areInLegs);
export const eventIdsOfParties = prepareIds("event_ids_of_parties", areOfParties);

export async function stampedEventsOfParties(db: Db, values: Values): Promise<Stamped<TourEvent>[]> {
  return stampedEvents(db, { ...values, ids: await eventIdsOfParties(db, values) });
}

export async function findStampedEvents(
  db: Db,
  tourId: string,
  condition?: SQL,
): Promise<Stamped<TourEvent>[]> {
  const ids = idsOf(await selectIds(db, and(eq(events.tourId, tourId), condition)));
  return stampedEvents(db, { tourId, ids });
}

/** The ids that a list holds in any of some events, without reading those. Most events share their list with others. */
function prepareListed(name: string, list: AnyColumn, condition: Condition) {
  const query = prepared(name, (db) => {
    const lists = db
      .selectDistinct({ ids: sql`${list}`.as("ids") })
      .from(events)
      .where(condition(db))
      .as("lists");
    return db.selectDistinct({ id: sql<string>`jsonb_array_elements_text(${lists.ids})` }).from(lists);
  });
  return (db: Db, values: Values) => query(db, values).then(idsOf);
}

export const peopleInLegs = prepareListed("people_in_legs", events.connectedUserIds, areInLegs);
export const peopleWithParties = prepareListed("people_with_parties", events.connectedUserIds, areOfParties);
export const peopleOnConnectedEvents = prepareListed(
  "people_on_connected",
  events.connectedUserIds,
  areConnected,
);
export const partiesOnConnectedEvents = prepareListed("parties_on_connected", events.partyIds, areConnected);

/** For a prepared query: the legs of the events that the given `userId` is connected to. */
export const selectConnectedLegIds = (db: Db) =>
  db.selectDistinct({ id: events.legId }).from(events).where(areConnected(db));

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

export const countEvents = prepared("count_events", (db) =>
  db.select({ count: count() }).from(events).where(inTour(events)),
);
