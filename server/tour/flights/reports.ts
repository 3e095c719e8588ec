import { type Flight, keyOfFlight } from "@lobbycall/domain/flights/hop";
import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { and, asc, desc, eq, isNull, lte, or, sql } from "drizzle-orm";

import { flightReports } from "./tables";
import type { Db } from "../../platform/db/db";

export { type Flight, keyOfFlight } from "@lobbycall/domain/flights/hop";

/**
 * `tourId` is null for the operator's data. That may arrive out of order, and its repeats must not outdate
 * what an editor saw at the gate.
 */
export async function storeReport(db: Db, tourId: string | null, flight: FlightStatus): Promise<void> {
  const { status, estDeparture, fetchedAt } = flight;
  const isRepeat = sql`${flightReports.flight} @> ${{ status, estDeparture, source: "operator" }}`;
  await db
    .insert(flightReports)
    .values({ flightKey: keyOfFlight(flight), tourId, flight, newsAt: fetchedAt })
    .onConflictDoUpdate({
      target: [flightReports.flightKey, flightReports.tourId],
      set: {
        flight,
        newsAt: sql`case when ${isRepeat} then ${flightReports.newsAt} else excluded.news_at end`,
      },
      setWhere: tourId ? undefined : lte(sql`${flightReports.flight} ->> 'fetchedAt'`, fetchedAt),
    });
}

/** The latest news from the tour or the operator, by flight. A report of "unknown" withdraws its source's last one. */
export async function knownStatuses(
  db: Db,
  tourId: string | null,
  flightKeys: string[],
): Promise<Map<string | null, FlightStatus>> {
  if (flightKeys.length === 0) return new Map();
  const isHeard = or(isNull(flightReports.tourId), tourId ? eq(flightReports.tourId, tourId) : undefined);
  const latestLast = await db
    .select({ key: flightReports.flightKey, flight: flightReports.flight })
    .from(flightReports)
    .where(and(sql`${flightReports.flightKey} = any(${sql.param(flightKeys)})`, isHeard))
    .orderBy(asc(flightReports.newsAt), desc(flightReports.tourId));
  return new Map(
    latestLast.filter(({ flight }) => flight.status !== "unknown").map(({ key, flight }) => [key, flight]),
  );
}

export async function knownStatus(
  db: Db,
  tourId: string | null,
  flight: Flight,
): Promise<FlightStatus | null> {
  const key = keyOfFlight(flight);
  return (await knownStatuses(db, tourId, [key])).get(key) ?? null;
}
