import { rosterIn } from "./eventParties";
import type { Paced } from "./paced";
import type { Editing, Workspace } from "./workspace";
import { maySeeEvent } from "../access/visibility";
import { peopleById, withPresentCrew } from "../edits/connections";
import { editParty } from "../edits/editParty";
import { LIMITS } from "../limits";
import { followMoves, movedBetween } from "../parties/moves";
import { except } from "../parties/roster";
import { Refusal } from "../refusal";
import type { TourEvent } from "../schemas/event";

const eventsOf = ({ records }: Workspace, partyId: string) =>
  records.events.values().filter(({ record }) => record.partyIds.includes(partyId));

/** Without a limit, a batch that edits one party 2,000 times would take the server half an hour. */
function reach(space: Workspace, count: number): void {
  space.partyReach += count;
  if (space.partyReach <= LIMITS.partyEventsPerBatch) return;
  const message = `A batch's edits of parties reach at most ${LIMITS.partyEventsPerBatch} events. Send the rest in another.`;
  throw new Refusal("too_many_edits", { message });
}

/** Nobody edited these events, so their stamps and `updatedAt` stay. */
function* changingItsEvents(
  space: Workspace,
  partyId: string,
  change: (event: TourEvent) => TourEvent,
): Paced {
  // Once past the limit, they are not even looked for.
  reach(space, 0);
  const events = eventsOf(space, partyId);
  reach(space, events.length);
  for (const { record, stamps } of events) {
    const changed = change(record);
    if (changed !== record) space.records.events.set(record.id, { record: changed, stamps });
    yield;
  }
}

export const partyEditing: Editing<"parties"> = {
  isSeenByPromoter: (space, { id }) =>
    eventsOf(space, id).some(({ record }) => maySeeEvent(space.viewer, record)),

  decide(space, id, current, sent) {
    const { tour, people, arrival } = space;
    const before = current?.record.userIds ?? [];
    const edit = withPresentCrew(sent, people, before, arrival.arrivedAt);
    return editParty({ id, tourId: tour.id, current, edit, ...arrival });
  },

  *spreading(space, { id, userIds }, after) {
    if (!after)
      return yield* changingItsEvents(space, id, (event) => ({
        ...event,
        partyIds: except(event.partyIds, [id]),
      }));
    const moved = movedBetween(userIds, after.userIds);
    if (moved.length === 0) return;
    const [moves, roster] = [new Map([[id, moved]]), rosterIn(space)];
    yield* changingItsEvents(space, id, (event) =>
      followMoves(event, moves, roster, space.arrival.arrivedAt),
    );
  },

  contentsOf: () => [],
  release: () => ({}),

  readmit({ people }, party) {
    const byId = peopleById(people);
    const crew = party.userIds.flatMap((id) => byId.get(id) ?? []).filter(({ role }) => role !== "promoter");
    return { ...party, userIds: [...new Set(crew.map(({ userId }) => userId))] };
  },
};
