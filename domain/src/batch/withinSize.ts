import type { Workspace } from "./workspace";
import { Refusal } from "../refusal";
import { fitsInTour, totalSizeOf } from "../tours/size";

/**
 * Refuses an edit that makes the tour too large. That shows only once it is staged, since one person more in a party
 * lengthens all of its events, so this takes back what `stage` did.
 */
export function stageWithinSize<T>(space: Workspace, stage: () => T): T {
  const parts = [...Object.values(space.records), space.documents, space.restorables];
  const counts = { ...space.counts };
  for (const part of parts) part.mark();
  const outcome = stage();

  const changes = space.records.events.changesSinceMark();
  const sizeOfAll = (side: "before" | "after") => totalSizeOf(changes.map((change) => change[side]?.record));
  const growth = sizeOfAll("after") - sizeOfAll("before");
  if (!fitsInTour(space.sizeBytes, growth)) {
    for (const part of parts) part.returnToMark();
    space.counts = counts;
    throw new Refusal("tour_too_large");
  }
  space.sizeBytes += growth;
  return outcome;
}
