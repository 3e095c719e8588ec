import { editLeg } from "@lobbycall/domain/edits/editLeg";

import { legOutlines, stampedLeg } from "./queries";
import { peopleInLeg, removeLeg, storeLeg } from "./store";
import type { Editing } from "../writing/edits";
import type { TourWrite } from "../writing/tourWrite";

const LAST_SORT_INDEX = 2 ** 31 - 1;

async function placeForNewLeg({ tx, tour }: TourWrite): Promise<number> {
  const others = await legOutlines(tx, { tourId: tour.id });
  return Math.min(Math.max(-1, ...others.map((leg) => leg.sortIndex)) + 1, LAST_SORT_INDEX);
}

export const legEditing: Editing<"legs"> = {
  find: stampedLeg,

  isSeenByPromoter: async (write, { id }) => (await peopleInLeg(write, id)).includes(write.viewer.userId),

  count: async ({ tx, tour }) => (await legOutlines(tx, { tourId: tour.id })).length,

  async apply(write, id, current, edit) {
    const { tour, author } = write;
    const sortIndex = current?.record.sortIndex ?? (await placeForNewLeg(write));
    const defaults = { timezone: tour.defaultTimezone, sortIndex };
    const decision = editLeg({ id, tourId: tour.id, current, defaults, edit, author, arrivedAt: write.now });
    if (decision.changed) await storeLeg(write, decision, { isNew: !current });
    return decision;
  },

  remove: (write, { id }) => removeLeg(write, id),
};
