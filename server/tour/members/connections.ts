import { withoutPerson } from "@lobbycall/domain/crew/nobody";
import { joinParties, leaveParties, type Newcomer, passParties } from "@lobbycall/domain/parties/crewChanges";
import { followMoves } from "@lobbycall/domain/parties/moves";
import { and, eq, inArray, sql } from "drizzle-orm";

import { listPeople, promoterIds } from "./queries";
import { findStampedEvents, stampedEventsOfParties } from "../events/queries";
import { storeEvents } from "../events/store";
import { eventConnections, events } from "../events/tables";
import { allStampedLegs } from "../legs/queries";
import { allStampedParties } from "../parties/queries";
import { storeParties } from "../parties/store";
import type { TourWrite } from "../writing/tourWrite";

// These follow from a change in the crew. Nobody edited the events, so the feed gets no entries.

const isConnectionOf = ({ tour }: TourWrite, userId: string) =>
  and(eq(eventConnections.tourId, tour.id), eq(eventConnections.userId, userId));

const partiesOf = ({ tx, tour }: TourWrite) => allStampedParties(tx, { tourId: tour.id });

async function changeTheirEvents(
  write: TourWrite,
  userId: string,
  change: (people: string[]) => string[],
): Promise<void> {
  const { tx, tour } = write;
  const theirs = tx
    .select({ id: eventConnections.eventId })
    .from(eventConnections)
    .where(isConnectionOf(write, userId));
  const connected = await findStampedEvents(tx, tour.id, inArray(events.id, theirs));
  const versions = connected.map(({ record, stamps }) => {
    const ids = change(record.connectedUserIds);
    return { before: record, after: { ...record, connectedUserIds: [...new Set(ids)] }, stamps };
  });
  await storeEvents(write, versions);
}

/** Call it before their new role is stored, since the old one says whether an event loses a traveller. */
export async function dropConnections(write: TourWrite, userId: string): Promise<void> {
  const promoters = await promoterIds(write.tx, write.tour.id);
  await changeTheirEvents(write, userId, (people) => withoutPerson(people, userId, promoters));
  await storeParties(write, leaveParties(await partiesOf(write), userId, write));
  // What is left are their connections to deleted events.
  await write.tx.delete(eventConnections).where(isConnectionOf(write, userId));
}

/** Each connection keeps its time, so a promoter sees what changed while they were only invited. */
export async function passConnections(write: TourWrite, from: string, to: string): Promise<void> {
  const { tx } = write;
  const { tourId, eventId, connectedAt } = eventConnections;
  const passed = tx
    .select({ tourId, userId: sql`${to}::uuid`.as("user_id"), eventId, connectedAt })
    .from(eventConnections)
    .where(isConnectionOf(write, from));
  await tx.insert(eventConnections).select(passed).onConflictDoNothing();
  await changeTheirEvents(write, from, (people) => people.map((id) => (id === from ? to : id)));
  await storeParties(write, passParties(await partiesOf(write), from, to));
}

/** Puts a new member of the crew in the parties that their invite names, and so on those parties' coming events. */
export async function connectToParties(write: TourWrite, newcomer: Newcomer): Promise<void> {
  if (newcomer.partyIds.length === 0 && !newcomer.isBack) return;
  const { tx, now } = write;
  const tourId = write.tour.id;
  const joined = joinParties(await partiesOf(write), newcomer, write);
  await storeParties(write, joined);

  const tour = {
    parties: joined.map(({ record }) => record),
    members: await listPeople(tx, { tourId }),
    legs: (await allStampedLegs(tx, { tourId })).map(({ record }) => record),
  };
  const moves = new Map(tour.parties.map(({ id }) => [id, [newcomer.userId]]));
  const theirs = await stampedEventsOfParties(tx, { tourId, ids: [...moves.keys()] });
  const versions = theirs.map(({ record, stamps }) => ({
    before: record,
    after: followMoves(record, moves, tour, now),
    stamps,
  }));
  await storeEvents(
    write,
    versions.filter(({ before, after }) => before !== after),
  );
}
