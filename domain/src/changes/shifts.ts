import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { toInstant } from "../time/zones";

type ZonedTime = { local: string; zone: string };

/** How much later a time has become, which across a change of clocks is not the difference of the two readings. */
export function shiftBetween(before: ZonedTime, after: ZonedTime): number {
  return toInstant(after.local, after.zone) - toInstant(before.local, before.zone);
}

/** The zone of an entry's time before and after its save, which may have changed the zone too. */
export function zonesAround(
  entry: ChangeEntry,
  save: ChangeEntry[],
  event?: TourEvent,
): { before: string; after: string } {
  const zone = (side: "oldValue" | "newValue") => {
    const of = (field: "timezone" | "endTimezone") => {
      const changed = save.find((other) => other.field === field);
      return changed ? changed[side] : event?.[field];
    };
    return (entry.field === "endLocal" && of("endTimezone")) || of("timezone") || "UTC";
  };
  return { before: zone("oldValue"), after: zone("newValue") };
}
