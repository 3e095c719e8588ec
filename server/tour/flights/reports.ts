import { type Flight, flightKeyOf, hopKeyOf, keyOfFlight } from "@lobbycall/domain/flights/hop";
import { statusFrom, type StoredReport } from "@lobbycall/domain/flights/reports";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { shiftDate } from "@lobbycall/domain/time/dates";
import { and, between, eq, isNull, like, lte, or, type SQL, sql } from "drizzle-orm";

import { flightReports } from "./tables";
import type { Db } from "../../platform/db/db";

/**
 * `tourId` is null for the operator's data. That may arrive out of order, and its repeats must not outdate
 * what an editor saw at the gate.
 */
export async function storeReport(
  db: Db,
  tourId: string | null,
  flightKey: string,
  flight: FlightStatus,
): Promise<void> {
  const { status, estDeparture, fetchedAt } = flight;
  const isRepeat = sql`${flightReports.flight} @> ${{ status, estDeparture, source: "operator" }}`;
  await db
    .insert(flightReports)
    .values({ flightKey, tourId, flight, newsAt: fetchedAt })
    .onConflictDoUpdate({
      target: [flightReports.flightKey, flightReports.tourId],
      set: {
        flight,
        newsAt: sql`case when ${isRepeat} then ${flightReports.newsAt} else excluded.news_at end`,
      },
      setWhere: tourId ? undefined : lte(sql`${flightReports.flight} ->> 'fetchedAt'`, fetchedAt),
    });
}

/** The operator's reports and, given a tour, its own. */
function findReports(db: Db, tourId: string | null, condition: SQL | undefined): Promise<StoredReport[]> {
  const isHeard = or(isNull(flightReports.tourId), tourId ? eq(flightReports.tourId, tourId) : undefined);
  return db
    .select({ key: flightReports.flightKey, flight: flightReports.flight, newsAt: flightReports.newsAt })
    .from(flightReports)
    .where(and(condition, isHeard));
}

/** Those on the whole flight and on each of its hops. */
export function reportsOnFlight(db: Db, tourId: string | null, flight: Flight): Promise<StoredReport[]> {
  const [key, dayAfter] = [keyOfFlight(flight), keyOfFlight({ ...flight, date: shiftDate(flight.date, 1) })];
  // In most collations the index serves a range, but no pattern.
  const isNear = between(flightReports.flightKey, key, dayAfter);
  return findReports(db, tourId, and(isNear, like(flightReports.flightKey, `${key}%`)));
}

export async function reportsOnEvents(db: Db, tourId: string, events: TourEvent[]): Promise<StoredReport[]> {
  const keys = events.flatMap((event) => [hopKeyOf(event), flightKeyOf(event)]).filter((key) => key !== null);
  return keys.length > 0
    ? findReports(db, tourId, sql`${flightReports.flightKey} = any(${sql.param(keys)})`)
    : [];
}

/** Gives each event that has become another hop what is known of that hop. */
export async function withKnownStatuses<Version extends { before: TourEvent | null; after: TourEvent }>(
  db: Db,
  tourId: string,
  versions: Version[],
): Promise<Version[]> {
  const isRebooked = ({ before, after }: Version) => (before && hopKeyOf(before)) !== hopKeyOf(after);
  const rebooked = versions.filter(isRebooked).map(({ after }) => after);
  const reports = await reportsOnEvents(db, tourId, rebooked);
  return versions.map((version) => {
    if (!isRebooked(version)) return version;
    const { before, after } = version;
    const joins = !before || flightKeyOf(before) !== flightKeyOf(after);
    return { ...version, after: { ...after, flightStatus: statusFrom(reports, after, { joins }) } };
  });
}
