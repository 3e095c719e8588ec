import type { Comparison } from "@lobbycall/domain/review/compare";
import type { Review } from "@lobbycall/domain/schemas/import";
import type { TFunction } from "i18next";

import { joined } from "./eventText";
import type { Revision } from "../sync/revisions";

const removedIn = ({ lacking }: Comparison, { removedIds }: Review) =>
  lacking.filter(({ id }) => removedIds.includes(id));

/** "12 new · 1 changed". Empty if saving would change nothing. */
export function countsText(t: TFunction, comparison: Comparison, review: Review): string {
  const counts = [
    ["new", comparison.verdicts.filter(({ state }) => state === "new").length],
    ["changed", comparison.verdicts.filter(({ state }) => state === "changed").length],
    ["removed", removedIn(comparison, review).length],
  ] as const;
  return joined(counts.map(([state, count]) => count > 0 && t(`imports.review.counts.${state}`, { count })));
}

/** What a review saves. */
export function revisionsOf(comparison: Comparison, review: Review, newId: () => string): Revision[] {
  // The draft's own ids are not used, since one import can be added to two tours.
  const newLegs = comparison.legs.filter(({ before }) => !before);
  const legIds = new Map(newLegs.map(({ after }) => [after.id, newId()]));
  const legIdOf = (id: string) => legIds.get(id) ?? id;
  const isUsed = (partyId: string) =>
    comparison.verdicts.some(({ after }) => after.partyIds.includes(partyId));
  return [
    ...review.newParties
      .filter(({ id }) => isUsed(id))
      .map(({ id, name }): Revision => ({ kind: "party", id, before: null, after: { name, userIds: [] } })),
    ...comparison.legs
      .filter(({ before, after }) => before !== after)
      .map(({ before, after }): Revision => ({ kind: "leg", id: legIdOf(after.id), before, after })),
    ...comparison.verdicts
      .filter(({ state }) => state !== "same")
      .map(({ before, after }): Revision => ({
        kind: "event",
        id: before?.id ?? newId(),
        before,
        after: { ...after, legId: legIdOf(after.legId) },
      })),
    ...removedIn(comparison, review).map(({ id }): Revision => ({ kind: "event", id, delete: true })),
  ];
}
