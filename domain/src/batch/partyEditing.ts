import { rosterIn } from "./eventParties";
import type { Editing, Workspace } from "./workspace";
import { maySeeEvent } from "../access/visibility";
import { peopleById, withPresentCrew } from "../edits/connections";
import { editParty } from "../edits/editParty";
import { followMoves, movedBetween } from "../parties/moves";
import { except } from "../parties/roster";
import type { TourEvent } from "../schemas/event";

const eventsOf = ({ records }: Workspace, partyId: string) =>
  records.events.values().filter(({ record }) => record.partyIds.includes(partyId));

/** Nobody edited these events, so their stamps and `updatedAt` stay. */
function changeItsEvents(space: Workspace, partyId: string, change: (event: TourEvent) => TourEvent): void {
  for (const { record, stamps } of eventsOf(space, partyId)) {
    const changed = change(record);
    if (changed !== record) space.records.events.set(record.id, { record: changed, stamps });
  }
}

export const partyEditing: Editing<"parties"> = {
  isSeenByPromoter: (space, { id }) =>
    eventsOf(space, id).some(({ record }) => maySeeEvent(space.viewer, record)),

  decide(space, id, current, sent) {
    const { tour, people, arrival } = space;
    const before = current?.record.userIds ?? [];
    const edit = withPresentCrew(sent, people, before, arrival.arrivedAt);
    const decision = editParty({ id, tourId: tour.id, current, edit, ...arrival });

    const moved = movedBetween(before, decision.record.userIds);
    if (!current || moved.length === 0) return decision;
    const roster = rosterIn(space);
    const after = {
      ...roster,
      parties: roster.parties.map((party) => (party.id === id ? decision.record : party)),
    };
    const moves = new Map([[id, moved]]);
    changeItsEvents(space, id, (event) => followMoves(event, moves, after, arrival.arrivedAt));
    return decision;
  },

  contentsOf: () => [],

  release(space, { id }) {
    changeItsEvents(space, id, (event) => ({ ...event, partyIds: except(event.partyIds, [id]) }));
    return {};
  },

  readmit({ people }, party) {
    const byId = peopleById(people);
    const crew = party.userIds.flatMap((id) => byId.get(id) ?? []).filter(({ role }) => role !== "promoter");
    return { ...party, userIds: [...new Set(crew.map(({ userId }) => userId))] };
  },
};
