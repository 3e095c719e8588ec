import { may } from "@lobbycall/domain/access/permissions";
import { Staged } from "@lobbycall/domain/batch/staged";
import type { BatchStep } from "@lobbycall/domain/batch/steps";
import { attachmentsOf, type Restorable, type Workspace } from "@lobbycall/domain/batch/workspace";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import { LIMITS } from "@lobbycall/domain/limits";
import type { BatchTerms } from "@lobbycall/domain/schemas/batch";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { randomUUID } from "node:crypto";

import { deletedAmong, eventsWithDocuments, restorablesAmong, takenAmong, unattachedAmong } from "./queries";
import type { Db } from "../../platform/db/db";
import type { DocumentRow } from "../documents/tables";
import { countEvents, eventIdsInLegs, eventIdsOfParties } from "../events/queries";
import { allStampedLegs, stampedLegs } from "../legs/queries";
import { listPeople } from "../members/queries";
import { allStampedParties } from "../parties/queries";
import { arrivalOf, type MemberWrite } from "../writing/writeTour";

export type LoadedWorkspace = Workspace & { documentRows: DocumentRow[] };

type QueryByIds<Row> = (db: Db, values: { tourId: string; ids: string[] }) => Promise<Row[]>;

const idsOf = (things: { id: string }[]) => things.map(({ id }) => id);
const stagedRows = <T>(rows: (T & { id: string })[]) =>
  new Staged<T>(new Map(rows.map((row) => [row.id, row])));
const stagedRecords = <T extends { id: string }>(rows: Stamped<T>[]) =>
  new Staged(new Map(rows.map((row) => [row.record.id, row])));

async function eventCountOf({ tx, tour, entryCount }: MemberWrite, added: number): Promise<number> {
  // Adding an event writes an entry, so a tour with few entries needs no counting.
  if (added === 0 || entryCount + added <= LIMITS.eventsPerTour) return 0;
  const [events] = await countEvents(tx, { tourId: tour.id });
  return events?.count ?? 0;
}

/** Looks up all that these edits concern. The number of queries does not grow with theirs. */
export async function loadWorkspace(
  write: MemberWrite,
  terms: BatchTerms,
  allSteps: BatchStep[],
): Promise<LoadedWorkspace> {
  const { tx, tour, viewer } = write;
  const tourId = tour.id;
  const find = async <Row>(query: QueryByIds<Row>, ids: string[]) =>
    ids.length > 0 ? query(tx, { tourId, ids }) : [];

  const steps = allSteps.filter((step) => step.action !== "refuse");
  const ofLegs = steps.filter(({ kind }) => kind === "legs");
  const ofParties = steps.filter(({ kind }) => kind === "parties");
  const ofEvents = steps.filter(({ kind }) => kind === "events");
  const restoredIds = steps.flatMap((step) => (step.action === "restore" ? step.deletedId : []));
  const legIds = steps.flatMap((step) => (step.action === "save" && step.legId) || []);
  const partyIds = [...new Set(steps.flatMap((step) => (step.action === "save" ? step.partyIds : [])))];
  // A leg's events go with it, and decide whether a promoter may know of it.
  const openedLegs = ofLegs.filter(({ action }) => action === "delete" || !may(viewer.role, "seeEverything"));

  const eventIds = new Set([
    ...idsOf(ofEvents),
    ...restoredIds,
    ...(await find(eventIdsInLegs, idsOf(openedLegs))),
    ...(await find(eventIdsOfParties, idsOf(ofParties))),
  ]);
  const { events, attached } = await eventsWithDocuments(tx, { tourId, ids: [...eventIds] });
  const needsParties =
    ofParties.length + partyIds.length + restoredIds.length > 0 ||
    events.some(({ record }) => record.partyIds.length > 0);
  const parties = needsParties ? await allStampedParties(tx, { tourId }) : [];
  // Parties leave alone what is over, which for a stay can depend on its leg.
  const needsAllLegs = needsParties || ofLegs.length > 0;
  const legs = await (needsAllLegs ? allStampedLegs(tx, { tourId }) : find(stampedLegs, legIds));
  const records = {
    legs: stagedRecords(legs),
    parties: stagedRecords(parties),
    events: stagedRecords(events),
  };
  const unknownIds = idsOf(steps.filter(({ kind, id }) => !records[kind].get(id)));
  const unknownLegIds = legIds.filter((id) => !records.legs.get(id));
  const unknownPartyIds = partyIds.filter((id) => !records.parties.get(id));
  const maybeDeleted = [...unknownIds, ...unknownLegIds, ...unknownPartyIds, ...restoredIds];

  const restorables = await find(restorablesAmong, [...restoredIds, ...unknownPartyIds]);
  const detachedIds = restorables.flatMap(({ documentIds }) => documentIds);
  const documentRows = [...attached, ...(await find(unattachedAmong, detachedIds))];
  const needsPeople =
    needsParties || steps.some((step) => step.action !== "save" || step.fields.includes("connectedUserIds"));

  return {
    tour,
    viewer,
    terms,
    arrival: arrivalOf(write),
    records,
    counts: {
      legs: legs.length,
      parties: parties.length,
      events: await eventCountOf(write, unknownIds.length),
    },
    sizeBytes: tour.sizeBytes,
    partyReach: 0,
    documentRows,
    documents: stagedRows<TourDocument>(documentRows),
    attachments: attachmentsOf(documentRows),
    restorables: stagedRows<Restorable>(restorables),
    deletedIds: new Set(idsOf(await find(deletedAmong, maybeDeleted))),
    takenIds: new Set(idsOf(await find(takenAmong, unknownIds))),
    people: needsPeople ? await listPeople(tx, { tourId }) : [],
    newId: randomUUID,
  };
}
