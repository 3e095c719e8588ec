import type { Editing, Workspace } from "./workspace";
import { maySeeEvent } from "../access/visibility";
import { editLeg } from "../edits/editLeg";

const LAST_SORT_INDEX = 2 ** 31 - 1;

function placeForNewLeg({ records }: Workspace): number {
  const places = records.legs.values().map(({ record }) => record.sortIndex);
  return Math.min(Math.max(-1, ...places) + 1, LAST_SORT_INDEX);
}

const eventsIn = ({ records }: Workspace, legId: string) =>
  records.events.values().flatMap(({ record }) => (record.legId === legId ? record : []));

export const legEditing: Editing<"legs"> = {
  isSeenByPromoter: (space, { id }) => eventsIn(space, id).some((event) => maySeeEvent(space.viewer, event)),

  decide(space, id, current, edit) {
    const { tour, arrival } = space;
    const sortIndex = current?.record.sortIndex ?? placeForNewLeg(space);
    const defaults = { timezone: tour.defaultTimezone, sortIndex };
    return editLeg({ id, tourId: tour.id, current, defaults, edit, ...arrival });
  },

  contentsOf: (space, leg) => eventsIn(space, leg.id).map(({ id }) => ({ kind: "events", id })),
  release: () => ({}),
  readmit: (_, leg) => leg,
};
