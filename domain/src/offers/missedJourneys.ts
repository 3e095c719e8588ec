import { eventsAfter, narrowed, type PlannedSave, type Proposal } from "./plannedSave";
import { type Travellers, travellersAmong } from "../crew/travellers";
import { isSame } from "../edits/merge";
import { TIME_FIELDS } from "../edits/units";
import { expectedTimes } from "../flights/status";
import { isFlight, MEETS_WITHIN } from "../journey/delays";
import { journeysOf, overlapsOf, type Transfer, transfersOf, waitOf } from "../journey/overlaps";
import { LONGEST_WAIT } from "../moves/leadUp";
import { moveByTime } from "../moves/move";
import { onceEach } from "../onceEach";
import { isJourney } from "../schemas/event";
import { dateOf, shiftDate } from "../time/dates";

const DECIDING_FIELDS = [...TIME_FIELDS, "type", "connectedUserIds", "cancelled"] as const;

/** `key` names the pair of journeys. */
type MissedJourney = Transfer & { key: string; remedy: Proposal };

const keyOf = ({ from, to }: Transfer) => [from.event.id, to.event.id].sort().join();

/** Gives the transfer back the wait that it had. A flight cannot be moved by us, so the ride to it leaves sooner. */
function remedyFor(
  transfer: Transfer,
  formerWait: number | undefined,
  editedIds: Set<string>,
  travellers: Travellers,
): Proposal {
  const { from, to } = transfer;
  const movesRide = isFlight(to.event) && !isFlight(from.event) && formerWait !== undefined;
  const { event } = movesRide ? from : to;
  const isEdited = editedIds.has(event.id);
  const lack = (isEdited && !movesRide ? 0 : (formerWait ?? 0)) - waitOf(transfer);
  const move = moveByTime(event, movesRide ? -lack : lack);
  const holdsOthersUp = lack > LONGEST_WAIT && transfer.userIds.length < travellers.of(event).length;
  // A time that was just typed stands, unless its author chooses otherwise.
  return { id: event.id, event, ...move, isTickedAtFirst: !isEdited && !isFlight(event) && !holdsOthersUp };
}

/** Zones, a night and a delay together do not bring two journeys this many days apart to meet. */
const DAYS_IN_REACH = 14;

function withJourneysNear(save: PlannedSave): PlannedSave {
  const versions = [...narrowed(save).copy.events, ...save.events.map(({ after }) => after)];
  const dates = versions.flatMap(({ date, endLocal }) => [date, dateOf(endLocal ?? date)]).sort();
  const [from, to] = [
    shiftDate(dates[0] ?? "", -DAYS_IN_REACH),
    shiftDate(dates.at(-1) ?? "", DAYS_IN_REACH),
  ];
  return narrowed(save, ({ date, endLocal }) => date <= to && (endLocal ?? date) >= from);
}

/**
 * The journeys that a save leaves starting before their people have arrived. That includes the van which was to meet
 * a flight, when the flight is put back so far that it has not even left by then.
 */
export const missedJourneys = onceEach(findMissed);

function findMissed(save: PlannedSave): MissedJourney[] {
  const edited = save.events.filter(
    ({ before, after }) =>
      isJourney(after.type) && DECIDING_FIELDS.some((field) => !isSame(before?.[field], after[field])),
  );
  if (edited.length === 0) return [];
  const editedIds = new Set(edited.map(({ id }) => id));
  const isTouched = ({ from, to }: Transfer) => editedIds.has(from.event.id) || editedIds.has(to.event.id);

  const near = withJourneysNear(save);
  const tour = { members: save.copy.members, events: eventsAfter(near) };
  const travellers = travellersAmong(tour.members);
  const journeys = new Map(journeysOf(tour).map((timed) => [timed.event.id, expectedTimes(timed)]));
  const sound = transfersOf(near.copy, MEETS_WITHIN).filter((one) => waitOf(one) >= 0);
  const former = sound.filter(isTouched);
  // A van that goes to another day with its show was not the way to a journey that its people still get to.
  const wasByChance = ({ from, to, userIds }: Transfer) =>
    from.event.type === "pickup" &&
    from.event.date !== journeys.get(from.event.id)?.event.date &&
    sound.some(
      (other) => other.to === to && !isTouched(other) && userIds.every((id) => other.userIds.includes(id)),
    );
  const formerWaits = new Map(former.map((transfer) => [keyOf(transfer), waitOf(transfer)]));
  const broken = former
    .filter((transfer) => !wasByChance(transfer))
    .flatMap((transfer) => {
      const [from, to] = [journeys.get(transfer.from.event.id), journeys.get(transfer.to.event.id)];
      return from && to ? { from, to, userIds: travellers.sharedBy(from.event, to.event) } : [];
    })
    .filter((transfer) => transfer.userIds.length > 0 && waitOf(transfer) < 0);

  const missed = new Map([...overlapsOf(tour).filter(isTouched), ...broken].map((one) => [keyOf(one), one]));
  return [...missed].map(([key, transfer]) => ({
    ...transfer,
    key,
    remedy: remedyFor(transfer, formerWaits.get(key), editedIds, travellers),
  }));
}

/** One for each event. Where a bus waits for two flights, it is the longer wait. */
export function remediesOf(save: PlannedSave): Proposal[] {
  const worstLast = [...missedJourneys(save)].sort((a, b) => waitOf(b) - waitOf(a));
  const remedies = [...new Map(worstLast.map(({ remedy }) => [remedy.id, remedy])).values()];
  return save.isSelection ? remedies.map((remedy) => ({ ...remedy, isTickedAtFirst: false })) : remedies;
}
