import { chosenFlags, withAutomaticFlags } from "../edits/eventRules";
import type { Doubt, DoubtReason } from "../schemas/doubt";
import { flagSchema } from "../schemas/event";
import type { DraftEvent } from "../schemas/import";

type Conditions = Partial<Record<Doubt["field"], DoubtReason | "" | false | null>>;

/** `{ date: hasNoYear && "no_year" }` is a doubt of the date if that holds. */
export function doubtsWhere(conditions: Conditions): Doubt[] {
  return Object.entries(conditions).flatMap(([field, reason]) =>
    reason ? [{ field: field as Doubt["field"], reason }] : [],
  );
}

export const isSameDoubt = (a: Doubt, b: Doubt): boolean => a.field === b.field && a.reason === b.reason;

/** What there is to check, and why. An address or time that the file simply lacks gives nothing to check. */
export function doubtsOf(event: DraftEvent): Doubt[] {
  const unexplained = chosenFlags(event.unconfirmedFields, [event]).filter((flag) =>
    event.doubts.every(({ field }) => field !== flag),
  );
  return [...event.doubts, ...unexplained.map((field): Doubt => ({ field, reason: "other" }))];
}

/** The event with exactly these doubts, and with the flags that it is then saved with. */
export function withDoubts(event: DraftEvent, all: Doubt[]): DraftEvent {
  const doubts = all.filter((doubt, index) => all.findIndex((other) => isSameDoubt(doubt, other)) === index);
  const flags = flagSchema.options.filter((flag) => doubts.some(({ field }) => field === flag));
  return { ...event, doubts, unconfirmedFields: withAutomaticFlags(flags, event) };
}
