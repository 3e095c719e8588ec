import type { Paced } from "./paced";
import { stagedPartsOf, type Workspace } from "./workspace";
import { Refusal } from "../refusal";
import { fitsInTour, sizeOf } from "../tours/size";

/**
 * Refuses an edit that makes the tour too large. That shows only once it is staged, since one person more in a party
 * lengthens all of its events, so this takes back what a refused `staging` did.
 */
export function* stagingWithinSize<T>(space: Workspace, staging: Paced<T>): Paced<T> {
  const parts = stagedPartsOf(space);
  const counts = { ...space.counts };
  for (const part of parts) part.mark();
  try {
    const outcome = yield* staging;
    let growth = 0;
    for (const { before, after } of space.records.events.changesSinceMark()) {
      growth += sizeOf(after?.record) - sizeOf(before?.record);
      yield;
    }
    if (!fitsInTour(space.sizeBytes, growth)) throw new Refusal("tour_too_large");
    space.sizeBytes += growth;
    return outcome;
  } catch (error) {
    for (const part of parts) part.returnToMark();
    space.counts = counts;
    throw error;
  }
}
