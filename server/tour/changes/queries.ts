import { asToldToPromoter, FIELDS_HIDDEN_FROM_PROMOTERS } from "@lobbycall/domain/access/visibility";
import { firstOpenDate, stillMarking } from "@lobbycall/domain/changes/earlier";
import { TIME_AND_PLACE_FIELDS } from "@lobbycall/domain/changes/marks";
import type { SeenMarks } from "@lobbycall/domain/changes/seen";
import { LIMITS } from "@lobbycall/domain/limits";
import {
  type ChangeEntry,
  changeEntrySchema,
  type ChangesPage,
  type ChangesQuery,
} from "@lobbycall/domain/schemas/change";
import {
  and,
  type AnyColumn,
  asc,
  count,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  not,
  lt,
  notInArray,
  or,
  type SQL,
  sql,
} from "drizzle-orm";

import { changes } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { preparedList, selectJson } from "../../platform/db/json";
import { given, prepared } from "../../platform/db/prepared";
import { alsoInTour, changedSince, inTour, THE_BEGINNING } from "../conditions";
import { documents } from "../documents/tables";
import { eventConnections } from "../events/tables";

const ENTRY_COLUMNS = recordColumns(changes, changeEntrySchema);

/** A save can have an entry for each event, and no other request is served while one result is taken apart. */
const ENTRIES_AT_ONCE = 1000;

/** With `promoterId`, only the entries that this promoter may see. */
type Scope = { tourId: string; promoterId?: string };

const isOfEvent = and(eq(changes.eventId, given("eventId")), alsoInTour(changes));

const isPromotersConnection = and(inTour(eventConnections), eq(eventConnections.userId, given("promoterId")));

function isOfPromotersEvents(db: Db): SQL | undefined {
  const theirEvents = db
    .select({ id: eventConnections.eventId })
    .from(eventConnections)
    .where(isPromotersConnection);
  return and(sql`${changes.eventId} = any(array${theirEvents})`, alsoInTour(changes));
}

/** `maySeeEntry` and `isOfPresentDocument` as a condition, since a page has to be full after them and not before. */
function isSeenByPromoter(db: Db): SQL | undefined {
  const { eventId, connectedAt } = eventConnections;
  const connectedSince = db
    .select({ connectedAt })
    .from(eventConnections)
    .where(and(isPromotersConnection, eq(eventId, changes.eventId)));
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

const marksOpenEvent = and(
  gte(changes.eventDate, given("openFrom")),
  or(
    inArray(changes.field, TIME_AND_PLACE_FIELDS),
    and(eq(changes.field, "event"), isNull(changes.newValue)),
    isNotNull(changes.restoredFrom),
  ),
);

/** `stillMarking` as a condition, so that the whole feed need not be read for it. */
const isStillMarking = or(marksOpenEvent, eq(changes.field, "erased"));

/** Written out, since a partial index serves no condition that has a parameter. */
const isAboutCancelling = sql`${changes.field} = 'cancelled'`;

const isPastEventMark = sql`${changes.changedAt} >
  coalesce((${given("seenEvents")}::jsonb ->> ${changes.eventId}::text)::timestamptz, ${THE_BEGINNING})`;

const ANY_REASON = sql<string | null>`${changes.reason}`;
const REASON_FOR_PROMOTER = sql<string | null>`
  case when ${changes.tellPromoters} or ${changes.changedBy} = ${given("promoterId")} then ${changes.reason} end`;

function prepareFeedQueries(name: string, isInFeed: (db: Db) => SQL | undefined, reason = ANY_REASON) {
  const isNew = (db: Db) => and(isInFeed(db), gt(changes.changedAt, given("since")));
  const isAsked = (db: Db) => and(isNew(db), lt(changes.changedAt, given("before")));
  const times = (db: Db) =>
    db
      .select({ changedAt: changes.changedAt })
      .from(changes)
      .where(isAsked(db))
      .orderBy(desc(changes.changedAt));
  const entries = (db: Db, condition?: SQL) =>
    selectJson(db, { ...ENTRY_COLUMNS, reason })
      .from(changes)
      .where(and(isAsked(db), condition))
      .orderBy(desc(changes.changedAt), asc(changes.position));

  return {
    newest: prepared(`${name}_newest`, (db) => times(db).limit(1)),
    page: preparedList(`${name}_page`, (db) => {
      // The page runs on to the end of the save that fills it.
      const lastSave = times(db)
        .limit(1)
        .offset(LIMITS.changesPerPage - 1);
      return entries(db, gte(changes.changedAt, sql`coalesce(${lastSave}, ${THE_BEGINNING})`)).limit(
        ENTRIES_AT_ONCE,
      );
    }),
    restOfSave: preparedList(`${name}_rest_of_save`, (db) =>
      entries(db, eq(changes.changedAt, given("savedAt")))
        .limit(ENTRIES_AT_ONCE)
        .offset(sql.placeholder("known")),
    ),
    marking: preparedList(`${name}_marking`, (db) =>
      entries(db, isStillMarking).limit(LIMITS.changesPerPage),
    ),
    cancelling: preparedList(`${name}_cancelling`, (db) => entries(db, isAboutCancelling)),
    byOthers: prepared(`${name}_by_others`, (db) =>
      db
        .select({ count: count() })
        .from(changes)
        .where(
          and(isNew(db), sql`${changes.changedBy} is distinct from ${given("userId")}`, isPastEventMark),
        ),
    ),
  };
}

const CREW = {
  tour: prepareFeedQueries("tour_feed", () => inTour(changes)),
  event: prepareFeedQueries("event_feed", () => isOfEvent),
};
const PROMOTER = {
  tour: prepareFeedQueries(
    "promoter_tour_feed",
    (db) => and(isOfPromotersEvents(db), isSeenByPromoter(db)),
    REASON_FOR_PROMOTER,
  ),
  /** The same entries, found among the tour's latest and not through each of the promoter's events. */
  news: prepareFeedQueries(
    "promoter_news",
    (db) => and(inTour(changes), isSeenByPromoter(db)),
    REASON_FOR_PROMOTER,
  ),
  event: prepareFeedQueries(
    "promoter_event_feed",
    (db) => and(isOfEvent, isSeenByPromoter(db)),
    REASON_FOR_PROMOTER,
  ),
};

function queriesFor({ promoterId, eventId, since }: Scope & ChangesQuery) {
  if (promoterId && since && !eventId) return PROMOTER.news;
  return (promoterId ? PROMOTER : CREW)[eventId ? "event" : "tour"];
}

/** The crew's, oldest first as in the index, so that the first few cost no more after a large save. */
export const selectEntriesSince = (db: Db) =>
  selectJson(db, ENTRY_COLUMNS)
    .from(changes)
    .where(changedSince(changes))
    .orderBy(changes.changedAt, changes.position);

/** The newest page of the entries made after `since` and before `before`. */
export async function readChanges(db: Db, asked: Scope & ChangesQuery): Promise<ChangesPage> {
  const values = { ...asked, since: asked.since ?? THE_BEGINNING, before: asked.before ?? "infinity" };
  const { page, restOfSave, newest } = queriesFor(asked);
  const stored = await page(db, values);
  const savedAt = stored.at(-1)?.changedAt;
  const saveBegins = stored.findIndex(({ changedAt }) => changedAt === savedAt);
  for (let full = ENTRIES_AT_ONCE; stored.length === full; full += ENTRIES_AT_ONCE)
    stored.push(...(await restOfSave(db, { ...values, savedAt, known: full - saveBegins })));
  const entries = asked.promoterId ? stored.map(asToldToPromoter) : stored;
  if (entries.length < LIMITS.changesPerPage) return { changes: entries, more: false };
  const older = await newest(db, { ...values, before: entries.at(-1)?.changedAt });
  return { changes: entries, more: older.length > 0 };
}

/** The entries behind a page that a device still needs, for its marks and for the reasons of cancellations. */
export async function readEarlierChanges(
  db: Db,
  scope: Scope,
  page: ChangeEntry[],
  cursor: string,
): Promise<ChangeEntry[]> {
  if (page.length < LIMITS.changesPerPage) return [];
  const range = { since: THE_BEGINNING, before: page.at(-1)?.changedAt, openFrom: firstOpenDate(cursor) };
  const { marking, cancelling } = queriesFor(scope);
  const values = { ...scope, ...range };
  return stillMarking([...(await marking(db, values)), ...(await cancelling(db, values))], cursor);
}

/** The entries past these seen marks that someone other than `userId` made. */
export async function countByOthers(
  db: Db,
  asked: Scope & { userId: string },
  { seenAt, seenEvents }: SeenMarks,
): Promise<number> {
  const values = { ...asked, since: seenAt ?? THE_BEGINNING, seenEvents: JSON.stringify(seenEvents) };
  const [entries] = await queriesFor(asked).byOthers(db, values);
  return entries?.count ?? 0;
}
