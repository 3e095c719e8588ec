import { may, requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { maySeeEvent } from "@lobbycall/domain/access/visibility";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import { type Flight, flightKeyOf, hopKeyOf, keyOfFlight, keyOfHop } from "@lobbycall/domain/flights/hop";
import {
  latestReport,
  nameOfFlight,
  NOTHING_KNOWN,
  reportedEvents,
  statusEntries,
  statusFrom,
  type StoredReport,
} from "@lobbycall/domain/flights/reports";
import { flightInput, type OperatorReport, type TourReport } from "@lobbycall/domain/inputs/flight";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";

import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import type { Access } from "../../tour/access";
import { noticeIfUrgent } from "../../tour/changes/urgentNotices";
import { findEvents, findStampedEvents } from "../../tour/events/queries";
import { storeEvents } from "../../tour/events/store";
import { events } from "../../tour/events/tables";
import { reportsOnEvents, reportsOnFlight, storeReport } from "../../tour/flights/reports";
import type { TourWrite } from "../../tour/writing/tourWrite";
import { type MemberWrite, writeUnsigned } from "../../tour/writing/writeTour";

const ARE_FLIGHTS = eq(events.type, "journey_flight");

/** Puts the latest news on each of these events. */
async function spreadStatus(write: TourWrite, flights: Stamped<TourEvent>[]): Promise<void> {
  const records = flights.map(({ record }) => record);
  const reports = await reportsOnEvents(write.tx, write.tour.id, records);
  const changes = flights.flatMap(({ record: before, stamps }) => {
    const after = { ...before, flightStatus: statusFrom(reports, before, { flights: records }) };
    if (isDeepStrictEqual(before.flightStatus, after.flightStatus)) return [];
    return { before, after, stamps, entries: statusEntries(before, after, write.save) };
  });
  if (changes.length === 0) return;
  await storeEvents(write, changes);
  write.log(changes.flatMap(({ entries }) => entries));
  await noticeIfUrgent(write, changes);
}

export async function reportForTour(write: MemberWrite, report: TourReport): Promise<void> {
  const { tx, tour, viewer, author, now } = write;
  requirePermission(viewer.role, "plan");
  requireActive(tour.status);
  const { status, estDeparture = null } = report;
  const fetchedAt = toIso(now);
  const flights = await findStampedEvents(tx, tour.id, ARE_FLIGHTS);
  const records = flights.map(({ record }) => record);
  const reported = reportedEvents(records, report, fetchedAt);

  const subjects = new Map(reported.map((event) => [hopKeyOf(event), nameOfFlight(event)]));
  const whole = report.eventId ? null : flightInput.parse(report);
  if (whole) subjects.set(keyOfFlight(whole), whole);
  const news = { status, estDeparture, fetchedAt, source: "tour" as const, reportedByName: author.name };
  for (const [key, flight] of subjects) if (key) await storeReport(tx, tour.id, key, { ...flight, ...news });
  const affected = flights.filter(({ record }) => reported.includes(record));
  await spreadStatus(write, affected);
}

export async function reportForAll(
  { db, now }: Context,
  { plannedDeparture, ...report }: OperatorReport,
): Promise<void> {
  const fetchedAt = toIso(Math.min(now(), report.fetchedAt ? Date.parse(report.fetchedAt) : Infinity));
  const key = plannedDeparture ? keyOfHop(report, Date.parse(plannedDeparture)) : keyOfFlight(report);
  await storeReport(db, null, key, { ...NOTHING_KNOWN, ...report, source: "operator", fetchedAt });
  const isOnFlight = eq(events.flightKey, keyOfFlight(report));
  const flying = await db.selectDistinct({ tourId: events.tourId }).from(events).where(isOnFlight);
  const spread = async (write: TourWrite) =>
    spreadStatus(write, await findStampedEvents(write.tx, write.tour.id, isOnFlight));
  for (const { tourId } of flying) await db.transaction((tx) => writeUnsigned(tx, tourId, now(), spread));
}

/** A tour's report counts while an event that the caller may see still shows one, or before the tour has any. */
async function heardBy(db: Db, { tour, viewer }: Access, flight: Flight): Promise<StoredReport[]> {
  const wholeKey = keyOfFlight(flight);
  const seen = (await findEvents(db, tour.id, ARE_FLIGHTS)).filter(
    (event) => flightKeyOf(event) === wholeKey && maySeeEvent(viewer, event),
  );
  const keys = seen.filter(({ flightStatus }) => flightStatus?.source === "tour").map(hopKeyOf);
  if (keys.length > 0 || (seen.length === 0 && may(viewer.role, "seeEverything"))) keys.push(wholeKey);
  const reports = await reportsOnFlight(db, tour.id, flight);
  return reports.filter(({ key, flight: { source } }) => source !== "tour" || keys.includes(key));
}

/** The latest news of any of the flight's hops. */
export async function readStatus(
  { db, now }: Context,
  flight: Flight,
  access?: Access,
): Promise<FlightStatus> {
  const reports = await (access ? heardBy(db, access, flight) : reportsOnFlight(db, null, flight));
  return latestReport(reports)?.flight ?? { ...flight, ...NOTHING_KNOWN, fetchedAt: toIso(now()) };
}
