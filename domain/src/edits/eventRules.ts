import { Refusal } from "../refusal";
import { withChanges, pick } from "./merge";
import { ADDRESS_UNITS, type TIME_FIELDS } from "./units";
import { EMPTY_DETAILS } from "../events/fields";
import { END_FIELDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { type Flag, flagSchema } from "../schemas/event";
import { dateOf, shiftDate, timeOf } from "../time/dates";
import { clockQuirk, toInstant } from "../time/zones";

type Times = Pick<EventFields, (typeof TIME_FIELDS)[number]>;

/** A 01:30 bus call belongs to the show before it. From this time on, a start belongs to its own day. */
const NIGHT_ENDS = "06:00";

export function mayBelongToNightBefore(startLocal: string): boolean {
  return timeOf(startLocal) < NIGHT_ENDS;
}

export function isListedNightBefore({ date, startLocal }: Pick<Times, "date" | "startLocal">): boolean {
  return (
    startLocal !== null && mayBelongToNightBefore(startLocal) && shiftDate(date, 1) === dateOf(startLocal)
  );
}

/** The fields that are unconfirmed whenever they are empty. */
export const AUTOMATIC_FLAGS = ["startLocal", "address"] as const;

export function withAutomaticFlags(
  flags: Flag[],
  fields: Pick<EventFields, "startLocal" | "address">,
): Flag[] {
  const all = [...flags, ...AUTOMATIC_FLAGS.filter((flag) => fields[flag] === null)];
  return flagSchema.options.filter((flag) => all.includes(flag));
}

/** The flags without those that an empty field causes in any of these versions of the event. */
export function chosenFlags(flags: Flag[], versions: Pick<EventFields, "startLocal" | "address">[]): Flag[] {
  const automatic: Flag[] = AUTOMATIC_FLAGS.filter((flag) =>
    versions.some((fields) => fields[flag] === null),
  );
  return flags.filter((flag) => !automatic.includes(flag));
}

/** What `set` makes of an event, with what merely follows: the date with the start, and no stale pin. */
export function followThrough(before: EventFields, set: Partial<EventFields>): EventFields {
  const after = withChanges(before, set);
  if (set.startLocal && set.date === undefined) {
    const staysOnNightBefore = isListedNightBefore(before) && mayBelongToNightBefore(set.startLocal);
    after.date = shiftDate(dateOf(set.startLocal), staysOnNightBefore ? -1 : 0);
  }
  for (const [address, ...followers] of ADDRESS_UNITS) {
    if (after[address] === before[address]) continue;
    const stale = followers.filter((field) => set[field] === undefined);
    Object.assign(after, pick(EMPTY_DETAILS, stale));
  }
  return after;
}

export function timeProblem(times: Times): Refusal | null {
  const { date, startLocal, timezone, endLocal } = times;
  const endZone = times.endTimezone ?? timezone;
  if (startLocal && clockQuirk(startLocal, timezone)?.kind === "skipped") {
    return new Refusal("skipped_time", { field: "startLocal" });
  }
  if (startLocal && dateOf(startLocal) !== date && !isListedNightBefore(times)) {
    return new Refusal("date_mismatch", { field: "date" });
  }
  if (!endLocal) return null;
  if (clockQuirk(endLocal, endZone)?.kind === "skipped")
    return new Refusal("skipped_time", { field: "endLocal" });
  const earliestStart = toInstant(startLocal ?? `${date}T00:00`, timezone);
  return toInstant(endLocal, endZone) < earliestStart
    ? new Refusal("end_before_start", { field: "endLocal" })
    : null;
}

export function pinProblem(fields: EventFields): Refusal | null {
  for (const { lat, lng } of Object.values(END_FIELDS)) {
    const isHalf = (fields[lat] === null) !== (fields[lng] === null);
    if (isHalf || (fields[lat] === 0 && fields[lng] === 0))
      return new Refusal("invalid_position", { field: lat });
  }
  return null;
}
