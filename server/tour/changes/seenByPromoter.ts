import { FIELDS_HIDDEN_FROM_PROMOTERS } from "@lobbycall/domain/access/visibility";
import {
  and,
  type AnyColumn,
  eq,
  exists,
  gt,
  isNull,
  not,
  notInArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";

import { changes } from "./tables";
import type { Db } from "../../platform/db/db";
import { given } from "../../platform/db/prepared";
import { alsoInTour, inTour } from "../conditions";
import { documents } from "../documents/tables";
import { eventConnections } from "../events/tables";

// Conditions for prepared queries, which are given `tourId` and `promoterId`.

export const isPromotersConnection = and(
  inTour(eventConnections),
  eq(eventConnections.userId, given("promoterId")),
);

export function isOfPromotersEvents(db: Db): SQL | undefined {
  const theirEvents = db
    .select({ id: eventConnections.eventId })
    .from(eventConnections)
    .where(isPromotersConnection);
  return and(sql`${changes.eventId} = any(array${theirEvents})`, alsoInTour(changes));
}

const selectConnectedAt = (db: Db) =>
  db
    .select({ connectedAt: eventConnections.connectedAt })
    .from(eventConnections)
    .where(and(isPromotersConnection, eq(eventConnections.eventId, changes.eventId)));

/** `maySeeEntry` and `isOfPresentDocument` as a condition, since a page has to be full after them and not before. */
export function isSeenByPromoter(
  db: Db,
  connectedSince: SQLWrapper = selectConnectedAt(db),
): SQL | undefined {
  const names = (people: AnyColumn) => sql`(strpos(${people}, ${given("promoterId")}::text) > 0)`;
  const connectsThem = and(
    eq(changes.field, "connectedUserIds"),
    names(changes.newValue),
    not(names(changes.oldValue)),
  );
  const attachedDocument = db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.id, changes.documentId), eq(documents.eventId, changes.eventId)));
  return and(
    or(
      and(gt(changes.changedAt, connectedSince), notInArray(changes.field, FIELDS_HIDDEN_FROM_PROMOTERS)),
      and(eq(changes.changedAt, connectedSince), or(eq(changes.field, "event"), connectsThem)),
    ),
    or(isNull(changes.documentId), exists(attachedDocument)),
  );
}
