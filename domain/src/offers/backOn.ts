import type { PlannedSave, Proposal } from "./plannedSave";

/** A cancelled event that is given a new start has been rebooked. Left cancelled, it would be nobody's next journey. */
export function backOn({ events, isSelection }: PlannedSave): Proposal[] {
  return events
    .filter(({ before, after }) => before?.cancelled && after.cancelled)
    .filter(({ before, after }) =>
      // A whole afternoon that slips by minutes takes its cancelled events along, and rebooks none.
      isSelection
        ? before?.date !== after.date
        : before?.date !== after.date || before.startLocal !== after.startLocal,
    )
    .map(({ id, after }, _index, rebooked) => ({
      id,
      event: after,
      set: { cancelled: false },
      // Among events that go ahead, it may only have come along with its day.
      isTickedAtFirst: rebooked.length === events.length,
    }));
}
