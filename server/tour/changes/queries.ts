import { asToldToPromoter } from "@lobbycall/domain/access/visibility";
import { firstOpenDate, stillMarking } from "@lobbycall/domain/changes/earlier";
import { TIME_AND_PLACE_FIELDS } from "@lobbycall/domain/changes/marks";
import { fillsPage, newestPage } from "@lobbycall/domain/changes/page";
import type { ChangesQuery } from "@lobbycall/domain/inputs/change";
import { LIMITS } from "@lobbycall/domain/limits";
import { type ChangeEntry, changeEntrySchema, type ChangesPage } from "@lobbycall/domain/schemas/change";
import {
  and,
  asc,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  max,
  or,
  type Placeholder,
  type SQL,
  sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { isOfPromotersEvents, isSeenByPromoter } from "./seenByPromoter";
import { changes } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { preparedList, selectJson } from "../../platform/db/json";
import { given, prepared } from "../../platform/db/prepared";
import { type After, alsoInTour, changedSince, inTour, THE_BEGINNING } from "../conditions";

const ENTRY_COLUMNS = recordColumns(changes, changeEntrySchema);

/** A save can have an entry for each event, and no other request is served while one result is taken apart. */
const ENTRIES_AT_ONCE = 1000;

/** With `promoterId`, only the entries that this promoter may see. */
type Scope = { tourId: string; promoterId?: string };

const isOfEvent = and(eq(changes.eventId, given("eventId")), alsoInTour(changes));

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

/** No later entry behind the page took it back. Without this, those that were taken back would use up the limit. */
function isStandingCancellation(db: Db): SQL | undefined {
  const other = alias(changes, "other");
  const isOfSameEvent = and(eq(other.eventId, changes.eventId), alsoInTour(other));
  const lastWord = db
    .select({ at: max(other.changedAt) })
    .from(other)
    .where(and(isOfSameEvent, eq(other.field, changes.field), lt(other.changedAt, given("before"))));
  return and(isAboutCancelling, eq(changes.newValue, "true"), eq(changes.changedAt, lastWord));
}

const ANY_REASON = sql<string | null>`${changes.reason}`;
const REASON_FOR_PROMOTER = sql<string | null>`
  case when ${changes.tellPromoters} or ${changes.changedBy} = ${given("promoterId")} then ${changes.reason} end`;

function prepareFeedQueries(name: string, isInFeed: (db: Db) => SQL | undefined, reason = ANY_REASON) {
  const isAsked = (db: Db) =>
    and(isInFeed(db), gt(changes.changedAt, given("since")), lt(changes.changedAt, given("before")));
  const times = (db: Db) =>
    db
      .select({ changedAt: changes.changedAt })
      .from(changes)
      .where(isAsked(db))
      .orderBy(desc(changes.changedAt));
  // Chosen first, so that no entry is written as JSON only to be left out.
  function entries(db: Db, condition: SQL | undefined, most: number, skipped: Placeholder | number = 0) {
    const chosen = db
      .select()
      .from(changes)
      .where(and(isAsked(db), condition))
      .orderBy(desc(changes.changedAt), asc(changes.position))
      .limit(most)
      .offset(skipped);
    return selectJson(db, { ...ENTRY_COLUMNS, reason }).from(sql`${chosen} ${changes}`);
  }

  return {
    newest: prepared(`${name}_newest`, (db) => times(db).limit(1)),
    page: preparedList(`${name}_page`, (db) => {
      // The page runs on to the end of the save that fills it.
      const lastSave = times(db)
        .limit(1)
        .offset(LIMITS.changesPerPage - 1);
      return entries(
        db,
        gte(changes.changedAt, sql`coalesce(${lastSave}, ${THE_BEGINNING})`),
        ENTRIES_AT_ONCE,
      );
    }),
    restOfSave: preparedList(`${name}_rest_of_save`, (db) =>
      entries(db, eq(changes.changedAt, given("savedAt")), ENTRIES_AT_ONCE, sql.placeholder("known")),
    ),
    marking: preparedList(`${name}_marking`, (db) => entries(db, isStillMarking, LIMITS.changesPerPage)),
    cancelling: preparedList(`${name}_cancelling`, (db) =>
      entries(db, isStandingCancellation(db), LIMITS.earlierCancellations),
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

const asToldIn = ({ promoterId }: Scope, entries: ChangeEntry[]) =>
  promoterId ? entries.map(asToldToPromoter) : entries;

/** The crew's, oldest first as in the index, so that the first few cost no more after a large save. */
export const selectEntriesSince = (db: Db, after?: After) =>
  selectJson(db, ENTRY_COLUMNS)
    .from(changes)
    .where(changedSince(changes, after))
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
  const entries = newestPage(asToldIn(asked, stored));
  if (!fillsPage(entries)) return { changes: entries, more: false };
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
  if (!fillsPage(page)) return [];
  const range = { since: THE_BEGINNING, before: page.at(-1)?.changedAt, openFrom: firstOpenDate(cursor) };
  const { marking, cancelling } = queriesFor(scope);
  const values = { ...scope, ...range };
  const stored = [...(await marking(db, values)), ...(await cancelling(db, values))];
  return stillMarking(asToldIn(scope, stored), cursor);
}
