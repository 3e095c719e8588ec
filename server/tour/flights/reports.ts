import { type Flight, flightOf, keyOfFlight } from "@lobbycall/domain/flights/hop";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { and, asc, desc, eq, isNull, lte, or, sql } from "drizzle-orm";

import { flightReports } from "./tables";
import type { Db } from "../../platform/db/db";

export { type Flight, flightKeyOf, keyOfFlight } from "@lobbycall/domain/flights/hop";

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

/** The latest news from the tour or the operator. A report of "unknown" withdraws its source's last one. */
export async function knownStatus(
  db: Db,
  tourId: string | null,
  flight: Flight,
): Promise<FlightStatus | null> {
  const isHeard = or(isNull(flightReports.tourId), tourId ? eq(flightReports.tourId, tourId) : undefined);
  const reports = await db
    .select({ flight: flightReports.flight })
    .from(flightReports)
    .where(and(eq(flightReports.flightKey, keyOfFlight(flight)), isHeard))
    .orderBy(desc(flightReports.newsAt), asc(flightReports.tourId));
  return reports.find((report) => report.flight.status !== "unknown")?.flight ?? null;
}

export async function withKnownStatus(db: Db, event: TourEvent): Promise<TourEvent> {
  const flight = flightOf(event);
  return { ...event, flightStatus: flight && (await knownStatus(db, event.tourId, flight)) };
}
