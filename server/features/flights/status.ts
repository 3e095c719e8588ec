import { may, requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { maySeeEvent } from "@lobbycall/domain/access/visibility";
import { flightEntries } from "@lobbycall/domain/changes/entries";
import type { FlightReport, FlightStatus } from "@lobbycall/domain/schemas/flight";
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
import { type Flight, keyOfFlight, knownStatus, storeReport } from "../../tour/flights/reports";
import type { TourWrite } from "../../tour/writing/tourWrite";
import { type MemberWrite, writeUnsigned } from "../../tour/writing/writeTour";

const NOTHING_KNOWN = { status: "unknown", estDeparture: null, source: null, reportedByName: null } as const;

const isOnFlight = (flight: Flight) => eq(events.flightKey, keyOfFlight(flight));

/** Puts the latest news on each of the tour's events that is this flight. */
async function spreadStatus(write: TourWrite, flight: Flight): Promise<void> {
  const flightStatus = await knownStatus(write.tx, write.tour.id, flight);
  for (const { record: before, stamps } of await findStampedEvents(
    write.tx,
    write.tour.id,
    isOnFlight(flight),
  )) {
    if (isDeepStrictEqual(before.flightStatus, flightStatus)) continue;
    const after = { ...before, flightStatus };
    const entries = flightEntries(after, before.flightStatus, flightStatus ?? NOTHING_KNOWN, write.save);
    await storeEvents(write, [{ before, after, stamps }]);
    write.log(entries);
    await noticeIfUrgent(write, [{ before, after, entries }]);
  }
}

export async function reportForTour(write: MemberWrite, report: FlightReport): Promise<void> {
  const { tx, tour, viewer, author, now } = write;
  requirePermission(viewer.role, "plan");
  requireActive(tour.status);
  const source = { source: "tour" as const, reportedByName: author.name, fetchedAt: toIso(now) };
  await storeReport(tx, tour.id, { ...NOTHING_KNOWN, ...report, ...source });
  await spreadStatus(write, report);
}

/** `fetchedAt` is when the operator got the data, if that was before now. */
export async function reportForAll(
  { db, now }: Context,
  report: FlightReport & { fetchedAt?: string | null },
): Promise<void> {
  const fetchedAt = toIso(Math.min(now(), report.fetchedAt ? Date.parse(report.fetchedAt) : Infinity));
  await storeReport(db, null, { ...NOTHING_KNOWN, ...report, source: "operator", fetchedAt });
  const flying = await db.selectDistinct({ tourId: events.tourId }).from(events).where(isOnFlight(report));
  for (const { tourId } of flying) {
    await db.transaction((tx) => writeUnsigned(tx, tourId, now(), (write) => spreadStatus(write, report)));
  }
}

/** A tour's reports reach a promoter only for the flights that they are connected to. */
async function hearsTour(db: Db, { tour, viewer }: Access, flight: Flight): Promise<boolean> {
  if (may(viewer.role, "seeEverything")) return true;
  return (await findEvents(db, tour.id, isOnFlight(flight))).some((event) => maySeeEvent(viewer, event));
}

export async function readStatus(
  { db, now }: Context,
  flight: Flight,
  access?: Access,
): Promise<FlightStatus> {
  const tourId = access && (await hearsTour(db, access, flight)) ? access.tour.id : null;
  return (await knownStatus(db, tourId, flight)) ?? { ...flight, ...NOTHING_KNOWN, fetchedAt: toIso(now()) };
}
