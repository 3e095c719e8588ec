import { valuesOf } from "./entries";
import { byEvent, type FeedItem, isRemoval } from "./feed";
import { shiftBetween, zonesAround } from "./shifts";
import type { Itinerary } from "../day/itinerary";
import { compareEvents } from "../day/order";
import { ID_LISTS } from "../edits/units";
import type { ChangedField } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { DAY } from "../time/dates";

/** What a save did to an event, or to each of its events. "changed" is anything else, or a mix. */
export type GistKind =
  | "moved"
  | "cancelled"
  | "reinstated"
  | "added"
  | "restored"
  | "removed"
  | "people"
  | "confirmed"
  | "changed";

/** `shift` is how much later all of its events are, if they moved alike. */
export type Gist = { kind: GistKind; count: number; shift: number | null };

const MOVED_FIELDS: ChangedField[] = ["startLocal", "date", "endLocal"];

/** For a save of one event. */
export function gistKindOf({ head, entries }: FeedItem): GistKind {
  if (isRemoval(head)) return "removed";
  if (head.field === "event") return head.restoredFrom ? "restored" : "added";
  // A cancelled flight that is rebooked has moved, like the van that goes with it.
  const rest = entries.filter(({ field, newValue }) => field !== "cancelled" || newValue === "true");
  const isMove = rest.every(
    ({ field, oldValue, newValue }) => MOVED_FIELDS.includes(field) && oldValue && newValue,
  );
  if (isMove && rest.some(({ field }) => field !== "endLocal")) return "moved";
  if (entries.some(({ field }) => field === "connectedUserIds") && entries.every(isAboutPeople))
    return "people";
  if (entries.length > 1) return "changed";
  if (head.field === "cancelled") return head.newValue === "true" ? "cancelled" : "reinstated";
  if (head.field !== "unconfirmedFields") return "changed";
  const { unconfirmedFields: flags = [] } = valuesOf(head.newValue ?? "[]", head.field);
  return flags.every((flag) => head.oldValue?.includes(`"${flag}"`)) ? "confirmed" : "changed";
}

const isAboutPeople = ({ field }: { field: ChangedField }) => ID_LISTS.some((list) => list === field);

function shiftsOf({ entries }: FeedItem, event: TourEvent | undefined) {
  const entry = entries.find(({ field }) => field === "startLocal" || field === "date");
  if (!entry) return { onTheClock: 0, elapsed: 0 };
  const noon = entry.field === "date" ? "T12:00" : "";
  const between = ({ before, after }: ReturnType<typeof zonesAround>) =>
    shiftBetween(
      { local: entry.oldValue + noon, zone: before },
      { local: entry.newValue + noon, zone: after },
    );
  return {
    onTheClock: between({ before: "UTC", after: "UTC" }),
    elapsed: between(zonesAround(entry, entries, event)),
  };
}

const shared = <T>([first, ...rest]: T[]) => (rest.every((other) => other === first) ? first : undefined);

export function gistOf(save: FeedItem, byId: Itinerary["byId"]): Gist {
  const events = byEvent(save);
  const kind = shared(events.map(gistKindOf)) ?? "changed";
  const shifts =
    kind === "moved" ? events.map((item) => shiftsOf(item, byId.get(item.head.eventId ?? ""))) : [];
  const onTheClock = shared(shifts.map((shift) => shift.onTheClock));
  // The same times tomorrow are a day later, also when that night has 23 hours.
  const shift =
    onTheClock && onTheClock % DAY === 0 ? onTheClock : shared(shifts.map(({ elapsed }) => elapsed));
  return { kind, count: events.length, shift: shift || null };
}

/**
 * A save's events, each group in the order of the day. Of mine, those that name me come before everyone's. An event
 * that the save took me off counts as naming me.
 */
export function mineFirst(
  save: FeedItem,
  { byId, isMine, userId }: Pick<Itinerary, "byId" | "isMine" | "userId">,
): Record<"named" | "everyone" | "others", FeedItem[]> {
  const events = byEvent(save).map((item) => {
    const { eventId, eventDate: date, id } = item.head;
    const event = byId.get(eventId ?? "") ?? {
      id,
      date,
      startLocal: null,
      timezone: "UTC",
      connectedUserIds: [] as string[],
      ...item.head.alsoReplaced,
    };
    const people = item.entries.find(({ field }) => field === "connectedUserIds")?.oldValue;
    const wasMine = isMine({ ...event, ...(people && valuesOf(people, "connectedUserIds")) });
    const namesMe = event.connectedUserIds.includes(userId) || wasMine !== isMine(event);
    return { item, event, group: namesMe ? "named" : isMine(event) ? "everyone" : "others" };
  });
  events.sort((a, b) => compareEvents(a.event, b.event));
  const inGroup = (name: string) => events.filter(({ group }) => group === name).map(({ item }) => item);
  return { named: inGroup("named"), everyone: inGroup("everyone"), others: inGroup("others") };
}
