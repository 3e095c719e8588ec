import { may } from "@lobbycall/domain/access/permissions";
import { isRemoval } from "@lobbycall/domain/changes/feed";
import { inNameOrder, withParties } from "@lobbycall/domain/parties/roster";
import { aLeg, anEvent } from "@lobbycall/domain/testing/records";
import { shiftDate } from "@lobbycall/domain/time/dates";
import fc from "fast-check";
import { randomUUID } from "node:crypto";

import { aTicket, PICKUP } from "../../../../server/testing/tours";
import type { Revision } from "../revisions";

const DRAWS_PER_STEP = 100;

export function seededChance(seed: number) {
  let batch: number[] = [];
  let batches = 0;
  function below(limit: number) {
    if (batch.length === 0)
      batch = fc.sample(fc.nat(), {
        seed: seed * 1000 + batches++,
        numRuns: 50 * DRAWS_PER_STEP,
        unbiased: true,
      });
    return batch.pop() % limit;
  }
  return {
    below,
    oneOf: <T>(list: readonly T[]): T => list[below(list.length)],
    /** How much a step draws depends on what its phone has heard by then, which must not change the steps after it. */
    endStep: () => void (batch.length -= batch.length % DRAWS_PER_STEP),
  };
}

export type Chance = ReturnType<typeof seededChance>;

/** Something that a person might do to the copy that they see. `text` occurs in no other edit. */
export function randomRevision(
  { below, oneOf }: Chance,
  copy,
  id: string,
  text: string,
): Revision | undefined {
  // Few events get most of the edits, so that edits meet.
  const event = oneOf(
    [...copy.events].sort((a, b) => (a.title < b.title ? -1 : 1)).slice(0, below(3) ? 3 : undefined),
  );
  const leg = oneOf(copy.legs);
  const party = oneOf(inNameOrder(copy.parties));
  const crew = copy.members.filter(({ role }) => role !== "promoter").map(({ userId }) => userId);
  const time = () => `2027-03-0${4 + below(2)}T${10 + below(10)}:${below(6)}0`;
  const toggled = (list, element) =>
    list.includes(element) ? list.filter((e) => e !== element) : [...list, element];
  const edit = (fields) =>
    event && { kind: "event", id: event.id, before: event, after: { ...event, ...fields(event) } };
  const people = () => copy.members.filter(() => below(2)).map(({ userId }) => userId);

  const anyone = [
    () => edit(() => ({ notes: text })),
    () => edit(() => ({ notes: text, startLocal: `${event.date}T09:${below(6)}0` })),
    () => edit(() => ({ locationName: text })),
    () => edit(() => ({ address: text, lat: 37 + below(9) / 10, lng: 127 })),
    () => edit(() => ({ endLocal: time() })),
    () => edit((_, startLocal = time()) => ({ startLocal, date: startLocal.slice(0, 10), endLocal: null })),
    () =>
      edit(({ unconfirmedFields }) => ({ unconfirmedFields: toggled(unconfirmedFields, "locationName") })),
  ];
  const add = () =>
    leg && {
      kind: "event",
      id,
      before: null,
      after: anEvent({ legId: leg.id, title: text, startLocal: time(), connectedUserIds: people() }),
    };
  const addParty = () => ({
    kind: "party",
    id,
    before: null,
    after: { name: text, userIds: crew.filter(() => below(2)) },
  });
  const editParty = (fields) =>
    party ? { kind: "party", id: party.id, before: party, after: { ...party, ...fields() } } : addParty();
  const toggleParty = () =>
    party ? edit((before) => withParties(before, toggled(before.partyIds, party.id), copy)) : addParty();
  const planners = [
    () => (copy.parties.length > 2 ? { kind: "party", id: party.id, delete: true } : addParty()),
    () => editParty(() => ({ userIds: toggled(party.userIds, oneOf(crew)) })),
    () => editParty(() => ({ name: text, userIds: crew.filter(() => below(2)) })),
    toggleParty,
    toggleParty,
    add,
    () => (copy.events.length > 8 ? { kind: "event", id: event.id, delete: true } : add()),
    () =>
      edit(({ connectedUserIds }) => ({
        connectedUserIds: toggled(connectedUserIds, oneOf(copy.members).userId),
      })),
    () => leg && edit(() => ({ legId: leg.id })),
    () =>
      copy.legs.length > 4
        ? { kind: "leg", id: leg.id, delete: true }
        : { kind: "leg", id, before: null, after: aLeg({ city: text }) },
    () =>
      leg && {
        kind: "leg",
        id: leg.id,
        before: leg,
        after: { ...leg, endDate: shiftDate(leg.startDate, below(9)) },
      },
    () => ({ kind: "tour", before: copy.tour, after: { ...copy.tour, name: text } }),
  ];
  return oneOf(may(copy.tour.role, "plan") ? [...anyone, ...anyone, add, ...planners] : anyone)();
}

/** The owner uploads a ticket, moves one to another event or to none, or deletes one. */
export async function changeDocuments({ below, oneOf }: Chance, tour): Promise<void> {
  const { events, documents } = await tour.read();
  const eventId = below(4) ? oneOf(events)?.id : undefined;
  const path = documents.length > 2 && below(2) && `/documents/${oneOf(documents).id}`;
  if (!path) await tour.owner.post(`${tour.path}/documents`, aTicket(eventId && { eventId }));
  else await (below(3) ? tour.owner.patch(path, { eventId: eventId ?? null }) : tour.owner.delete(path));
}

/** Writes some 40 entries, so that the feed outgrows its page and earlier changes have to be kept apart. */
export async function floodFeed(tour, step: number): Promise<void> {
  const { id } = await tour.addLeg();
  const eventId = randomUUID();
  const fields = [
    "title",
    "locationName",
    "address",
    "destinationName",
    "destinationAddress",
    "carrier",
    "notes",
  ];
  await tour.edit(tour.owner, eventId, { ...PICKUP, legId: id });
  for (let round = 0; round < 5; round++)
    await tour.edit(
      tour.owner,
      eventId,
      Object.fromEntries(fields.map((field) => [field, `z ${step} ${round}`])),
    );
  await tour.owner.delete(`${tour.path}/legs/${id}`);
}

/** As when someone opens the event that changed last or, every third time or so, the feed. */
export function markSomeSeen(app, { tour, changes }) {
  const [{ changedAt, eventId }] = changes;
  return app.markSeen(tour.id, changedAt, eventId && changes.length % 3 > 0 ? [eventId] : undefined);
}

/** What an answer to a promoter holds that is not theirs. `known` is the copy that they had. */
export function leaksIn(read, userId: string, known): unknown[] {
  const events = [...read.events, ...(read.full ? [] : known.events)];
  const documents = [...read.documents, ...(read.full ? [] : known.documents)];
  const eventIds = events.map(({ id }) => id);
  return [
    ...read.events.filter(({ connectedUserIds }) => !connectedUserIds.includes(userId)),
    ...read.legs.filter(({ id }) => !events.some(({ legId }) => legId === id)),
    ...read.parties.filter(
      ({ id, userIds }) => userIds.length > 0 || !events.some(({ partyIds }) => partyIds.includes(id)),
    ),
    ...read.documents.filter(({ eventId }) => !eventIds.includes(eventId)),
    ...[...read.changes, ...read.earlierChanges].filter(
      (entry) =>
        (!eventIds.includes(entry.eventId) && !isRemoval(entry)) ||
        /^(legId|party|connected)/.test(entry.field) ||
        (entry.documentId && !documents.some(({ id }) => id === entry.documentId)),
    ),
    ...read.members.filter(
      (member) => member.email || ((member.seenAt || member.seenEvents) && member.userId !== userId),
    ),
    ...read.removed,
  ];
}

/** The parties that hold a promoter, and the events that name a party and are everyone's, or name one that is gone. */
export function brokenParties({ parties, events, members }): unknown[] {
  const isPromoter = (id) => members.some(({ userId, role }) => userId === id && role === "promoter");
  const isGone = (partyId) => !parties.some(({ id }) => id === partyId);
  return [
    ...parties.filter(({ userIds }) => userIds.some(isPromoter)),
    ...events.filter(({ partyIds, connectedUserIds }) =>
      partyIds.some((id) => isGone(id) || connectedUserIds.every(isPromoter)),
    ),
  ];
}
