import { concernIn, heldEntries, listOf } from "./concern";
import { isRemoval, isUnseen } from "./feed";
import { byPresentEvent, type NetChange, netChanges } from "./net";
import { compareText } from "../day/order";
import { EMPTY_DETAILS } from "../events/fields";
import { onceEach } from "../onceEach";
import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import type { TourCopy } from "../schemas/tourRead";
import { indexById } from "../tours/indexById";
import { compareByUrgency, isUrgent, isWithinADay } from "../tours/urgency";

/** Someone whom these entries concern, and who has not seen them. */
export type Unreached = { member: Member; missed: ChangeEntry[] };

/** Of the `concerned` people, who is `left`. Those who are only invited can see nothing yet, and do not count. */
export type Chase = { concerned: number; left: Unreached[] };

const activeByName = onceEach((members: Member[]) =>
  members
    .filter(({ status }) => status === "active")
    .sort((a, b) => compareText(a.displayName ?? "", b.displayName ?? "")),
);

/** For a planner's copy. The author does not count, and `userId`, who is reading about it, has seen it. */
export function chaseOf(
  entries: ChangeEntry[],
  copy: TourCopy,
  userId: string,
  among = activeByName(copy.members),
): Chase {
  const audiences = entries.map((entry) => concernIn(copy).whomItConcerns(entry));
  const chase: Chase = { concerned: 0, left: [] };
  for (const member of among) {
    const theirs = entries.filter(
      ({ changedBy }, index) => changedBy !== member.userId && audiences[index]?.(member),
    );
    if (theirs.length === 0) continue;
    chase.concerned++;
    const missed = theirs.filter((entry) => member.userId !== userId && isUnseen(entry, member));
    if (missed.length > 0) chase.left.push({ member, missed });
  }
  return chase;
}

/** Those whom these entries concern, and whom neither the app nor its mail can reach, since they have not joined. */
export function onlyInvited(entries: ChangeEntry[], copy: TourCopy): Unreached[] {
  const audiences = entries.map((entry) => concernIn(copy).whomItConcerns(entry));
  return copy.members
    .filter(({ status }) => status === "invited")
    .map((member) => ({ member, missed: entries.filter((_entry, index) => audiences[index]?.(member)) }))
    .filter(({ missed }) => missed.length > 0);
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
export function urgentlyUnreached(
  copy: TourCopy,
  userId: string,
  now: number,
  among?: Member[],
): Unreached[] {
  const byId = indexById(copy.events);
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

  function whomItMattersTo({ field, oldValue, newValue, isBack }: NetChange): (member: Member) => boolean {
    if (field !== "connectedUserIds") return () => !isBack;
    const { whoIsOn } = concernIn(copy);
    const [wasOn, isOn] = [whoIsOn(listOf(oldValue)), whoIsOn(listOf(newValue))];
    return (member) => wasOn(member) !== isOn(member);
  }

  // Of hundreds of people, nearly all have missed the same entries.
  const known = new Map<string, ((member: Member) => boolean)[]>();
  function matters({ member, missed }: Unreached): boolean {
    const key = missed.map(({ id }) => id).join();
    const audiences = known.get(key) ?? netChanges(missed).map(whomItMattersTo);
    known.set(key, audiences);
    return audiences.some((includes) => includes(member));
  }

  const left = new Map<Member, Unreached>();
  for (const event of imminent.sort(compareByUrgency)) {
    for (const unreached of chaseOf(event.entries, copy, userId, among).left.filter(matters)) {
      const earlier = left.get(unreached.member);
      if (earlier) earlier.missed.push(...unreached.missed);
      else left.set(unreached.member, unreached);
    }
  }
  return [...left.values()];
}
