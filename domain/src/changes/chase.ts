import { concernIn, heldEntries, listOf, withOwnIds } from "./concern";
import { isRemoval, isUnseen } from "./feed";
import { byPresentEvent, type NetChange, netChanges } from "./net";
import { promoterIdsOf } from "../crew/nobody";
import { itineraryOf } from "../day/itinerary";
import { compareEvents, compareText } from "../day/order";
import { EMPTY_DETAILS } from "../events/fields";
import { except } from "../parties/roster";
import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import type { TourCopy } from "../schemas/tourRead";
import { isUrgent, isWithinADay } from "../tours/urgency";

/** Someone whom these entries concern, and who has not seen them. */
export type Unreached = { member: Member; missed: ChangeEntry[] };

/** Of the `concerned` people, who is `left`. Those who are only invited can see nothing yet, and do not count. */
export type Chase = { concerned: number; left: Unreached[] };

const byName = (a: Unreached, b: Unreached) =>
  compareText(a.member.displayName ?? "", b.member.displayName ?? "");

/** A promoter who comes or goes changes nobody else's day. */
function whomToReach(entry: ChangeEntry, copy: TourCopy): (member: Member) => boolean {
  const isConcerned = concernIn(copy).whomItConcerns(entry);
  if (entry.field !== "connectedUserIds") return isConcerned;
  const toOwnIds = withOwnIds(copy.members);
  const [before, after] = [toOwnIds(listOf(entry.oldValue)), toOwnIds(listOf(entry.newValue))];
  const moved = [...except(before, after), ...except(after, before)];
  if (except(moved, promoterIdsOf(copy.members)).length > 0) return isConcerned;
  return (member) => moved.includes(member.userId) && isConcerned(member);
}

/** For a planner's copy. The author does not count, and `userId`, who is reading about it, has seen it. */
export function chaseOf(entries: ChangeEntry[], copy: TourCopy, userId: string): Chase {
  const audiences = entries.map((entry) => whomToReach(entry, copy));
  const concerned = copy.members.flatMap((member) => {
    const theirs = entries.filter(
      ({ changedBy }, index) => changedBy !== member.userId && audiences[index]?.(member),
    );
    if (member.status !== "active" || theirs.length === 0) return [];
    return { member, missed: theirs.filter((entry) => member.userId !== userId && isUnseen(entry, member)) };
  });
  return {
    concerned: concerned.length,
    left: concerned.filter(({ missed }) => missed.length > 0).sort(byName),
  };
}

/** What its removal entry tells of a deleted event. That of release 1.0 has only the day. */
function asRemoved(id: string, entries: ChangeEntry[], timezone: string): TourEvent | undefined {
  const removal = entries.find(isRemoval);
  if (!removal) return undefined;
  const { tourId, eventDate: date, changedAt: updatedAt, alsoReplaced } = removal;
  const unknown = { legId: "", title: "", type: "other", flightStatus: null, updatedBy: null } as const;
  return { ...EMPTY_DETAILS, ...unknown, id, tourId, date, timezone, updatedAt, ...alsoReplaced };
}

/** An event as it is, and at each time that it was moved from. */
function withEarlierTimes(event: TourEvent, entries: ChangeEntry[]): TourEvent[] {
  const moves = entries.filter(({ field }) => field === "startLocal" || field === "date");
  return [
    event,
    ...moves.map(({ field, oldValue, alsoReplaced }) => ({ ...event, ...alsoReplaced, [field]: oldValue })),
  ];
}

/** Who has yet to hear that their next 24 hours have changed. Whoever's event comes first is first. */
export function urgentlyUnreached(copy: TourCopy, userId: string, now: number): Unreached[] {
  const { byId } = itineraryOf(copy, userId);
  const entries = heldEntries(copy).filter(
    (entry) => entry.field === "event" || entry.field === "connectedUserIds" || isUrgent(entry),
  );
  const imminent = [...byPresentEvent(entries)].flatMap(([id, ofEvent]) => {
    const last = byId.get(id) ?? asRemoved(id, ofEvent, copy.tour.defaultTimezone);
    const timing = last && withEarlierTimes(last, ofEvent).find((one) => isWithinADay(one, now));
    if (!timing) return [];
    // An event that was planned weeks ago is no news when its day comes.
    const isNews = ({ field, newValue, restoredFrom, changedAt }: ChangeEntry) =>
      field !== "event" ||
      newValue === null ||
      restoredFrom !== null ||
      isWithinADay(timing, Date.parse(changedAt));
    return { ...timing, entries: ofEvent.filter(isNews) };
  });

  function matters({ field, oldValue, newValue, isBack }: NetChange, member: Member): boolean {
    if (field !== "connectedUserIds") return !isBack;
    const [wasOn, isOn] = [oldValue, newValue].map((people) =>
      concernIn(copy).whoIsOn(listOf(people))(member),
    );
    return wasOn !== isOn;
  }

  const left = new Map<Member, ChangeEntry[]>();
  for (const event of imminent.sort(compareEvents))
    for (const { member, missed } of chaseOf(event.entries, copy, userId).left)
      if (netChanges(missed).some((change) => matters(change, member)))
        left.set(member, [...(left.get(member) ?? []), ...missed]);
  return [...left].map(([member, missed]) => ({ member, missed }));
}
