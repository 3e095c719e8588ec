import { AUTOMATIC_FLAGS, chosenFlags, timeProblem, withAutomaticFlags } from "./eventRules";
import { type Contest, isUnread, mergeList, mergeUnits, type Stamps, touchedUnits } from "./merge";
import { ID_LISTS, TIME_FIELDS, TIME_UNITS, UNITS_BESIDE_TIMES } from "./units";
import { shiftsBetween } from "../editor/retime";
import type { EventFields } from "../inputs/event";
import type { Conflict } from "../schemas/edit";
import type { Flag } from "../schemas/event";
import { dateOf, HOUR } from "../time/dates";

type Changes = Partial<EventFields>;
type Merged = { fields: EventFields; stamps: Stamps; conflicts: Conflict[] };

function isOnAnotherDay(a: EventFields, b: EventFields): boolean {
  const startsOnSameDate = a.startLocal && b.startLocal && dateOf(a.startLocal) === dateOf(b.startLocal);
  return a.date !== b.date && !startsOnSameDate;
}

/** A flight that moves by more than this is another flight, though it has the same number. */
const LONGEST_RETIMING = 3 * HOUR;

/**
 * Between authors who knew nothing of each other, the times of the higher rank win, even if they were typed first.
 * A new flight number ranks highest, or it could end up with the old flight's times.
 */
const RANKS = { retimed: 0, rebooked: 1, withStandingRebooking: 2, renumbered: 3 };

function rankBetween(before: EventFields, after: EventFields): number {
  if (before.type !== "journey_flight" || before.startLocal === after.startLocal) return RANKS.retimed;
  if (before.flightNumber && after.flightNumber && before.flightNumber !== after.flightNumber)
    return RANKS.renumbered;
  return Math.abs(shiftsBetween(before, after).startLocal) > LONGEST_RETIMING
    ? RANKS.rebooked
    : RANKS.retimed;
}

/** The rank of the change that an edit's author has missed: to this event, or to a flight that it moved with. */
function rankOfMissed({ current, seen, stamps: { rebooked }, stamp }: Contest<EventFields>): number {
  const hasMoved = TIME_FIELDS.some((field) => seen[field] !== current[field]);
  const movedWithFlight = hasMoved && rebooked && isUnread(rebooked, stamp);
  return Math.max(rankBetween(seen, current), movedWithFlight ? RANKS.rebooked : RANKS.retimed);
}

/** One person's start and another's end both stand, unless the mix is something that neither meant. */
function mergeTimes(set: Changes, contest: Contest<EventFields>, rank: number): Merged {
  const units = touchedUnits(TIME_UNITS, set);
  const mixed = mergeUnits(units, contest);
  if (units.length === 0) return mixed;
  const { current, seen, proposed, stamps, stamp } = contest;
  const missed = rankOfMissed(contest);
  if (rank !== missed) {
    const latest = Math.max(stamp.madeAt, ...TIME_FIELDS.map((field) => stamps[field]?.madeAt ?? 0));
    return mergeUnits([TIME_FIELDS], { ...contest, stamp: { ...stamp, madeAt: rank > missed ? latest : 0 } });
  }
  const wasMoved = isOnAnotherDay(seen, proposed) || isOnAnotherDay(seen, current);
  return wasMoved || timeProblem(mixed.fields) ? mergeUnits([TIME_FIELDS], contest) : mixed;
}

function mergeFlags(
  set: Changes,
  contest: Contest<EventFields>,
  merged: Merged,
): { list: Flag[]; stamps: Stamps } {
  const { current, seen, proposed, stamp } = contest;
  const { list, stamps } = mergeList("unconfirmedFields", {
    current: current.unconfirmedFields,
    seen: chosenFlags(seen.unconfirmedFields, [seen, proposed]),
    proposed: chosenFlags(proposed.unconfirmedFields, [seen, proposed]),
    stamps: merged.stamps,
    stamp,
  });
  const filled: Flag[] = AUTOMATIC_FLAGS.filter(
    (flag) =>
      set[flag] && merged.fields[flag] === set[flag] && (seen[flag] === null || current[flag] === null),
  );
  const stillDoubted = filled.filter((flag) => set.unconfirmedFields?.includes(flag));
  const flags = [...list.filter((flag) => !filled.includes(flag)), ...stillDoubted];
  return { list: withAutomaticFlags(flags, merged.fields), stamps };
}

export function mergeEvent(set: Changes, contest: Contest<EventFields>, goesWithRebooking = false): Merged {
  const least = goesWithRebooking ? RANKS.withStandingRebooking : RANKS.retimed;
  const rank = Math.max(least, rankBetween(contest.seen, contest.proposed));
  const times = mergeTimes(set, contest, rank);
  const hasWonTimes = times.stamps !== contest.stamps;
  const { readUpTo, ...rebooked } = contest.stamp;
  const rest = mergeUnits(touchedUnits(UNITS_BESIDE_TIMES, set), {
    ...contest,
    current: times.fields,
    stamps: rank >= RANKS.rebooked && hasWonTimes ? { ...times.stamps, rebooked } : times.stamps,
  });
  const flags = mergeFlags(set, contest, rest);
  const fields = { ...rest.fields, unconfirmedFields: flags.list };
  let { stamps } = flags;
  for (const field of ID_LISTS) {
    const merged = mergeList(field, {
      current: contest.current[field],
      seen: contest.seen[field],
      proposed: contest.proposed[field],
      stamps,
      stamp: contest.stamp,
    });
    fields[field] = merged.list;
    stamps = merged.stamps;
  }
  return { fields, stamps, conflicts: [...times.conflicts, ...rest.conflicts] };
}
