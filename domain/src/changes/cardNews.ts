import { urgentlyUnreached } from "./chase";
import { concernsMe, heldEntries } from "./concern";
import { byNewest } from "./earlier";
import { type FeedItem, type FeedReader, isUnseen } from "./feed";
import { byPresentEvent, isOfFormerFlight, netChanges } from "./net";
import { may } from "../access/permissions";
import { compareEvents } from "../day/order";
import { EDITED_FIELDS } from "../events/fields";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";
import { indexById } from "../tours/indexById";

/** Enough for a whole show day. */
const MOST_LISTED = 15;

const IN_ORDER: ChangedField[] = [...EDITED_FIELDS, "flightStatus"];

/** `others` are the events to list under the card's own, and `entries` all that is unseen of both, newest first. */
type CardNews = { entries: ChangeEntry[]; others: FeedItem[] };

/** An event's entries as if they were one save. Undefined if they leave it as it was. */
function sumUp(eventId: string, event: TourEvent | undefined, entries: ChangeEntry[]): FeedItem | undefined {
  const net = netChanges(entries).filter((change) => !change.isBack && !isOfFormerFlight(change, event));
  const netEntry = (name: ChangedField): ChangeEntry[] => {
    const [change, newest] = [
      net.find(({ field }) => field === name),
      entries.find(({ field }) => field === name),
    ];
    return change && newest ? [{ ...newest, oldValue: change.oldValue }] : [];
  };
  const [presence] = netEntry("event");
  const files = entries.filter(({ field }) => field === "document");
  const { eventTitle, eventDate } = entries.find(({ field }) => field !== "document") ?? {};
  const summed = (presence ? [presence] : [...IN_ORDER.flatMap(netEntry), ...files]).map((entry) => ({
    ...entry,
    eventId,
    ...(eventDate && { eventTitle: eventTitle ?? null, eventDate }),
  }));
  return summed[0] && { head: summed[0], entries: summed, unseen: true };
}

/**
 * What Got it answers for. Planners take it as word that I know, so it covers all that they would ring me about,
 * and nothing that it does not show. The rest of the same saves comes along, if it is mine and there is room for it.
 */
export function newsOfCard(onCard: TourEvent[], copy: TourCopy, me: FeedReader, now: number): CardNews {
  const unseen = heldEntries(copy).filter((entry) => isUnseen(entry, me));
  if (unseen.length === 0) return { entries: [], others: [] };
  const mine = new Set(unseen.filter((entry) => concernsMe(entry, copy, me.userId)));
  const onlyMe = copy.members.filter(({ userId }) => userId === me.userId);
  // A promoter's copy cannot tell what planners see, and has only their few events.
  const urgent = new Set(
    may(copy.tour.role, "seeEverything") && mine.size > 0
      ? urgentlyUnreached(copy, "", now, onlyMe)[0]?.missed
      : mine,
  );
  const byId = indexById(copy.events);
  const changed = [...byPresentEvent(unseen)].map(([id, entries]) => ({ id, entries }));
  const shown = changed.filter(({ id }) => onCard.some((event) => event.id === id));
  const listed: typeof changed = [];
  const restWhere = (counts: (entry: ChangeEntry) => boolean) =>
    changed.filter((one) => one.entries.some(counts) && !shown.includes(one) && !listed.includes(one));
  const placeOf = ({ id, entries: [newest] }: (typeof changed)[number]) =>
    byId.get(id) ?? {
      id,
      date: newest?.eventDate ?? "",
      startLocal: null,
      timezone: "UTC",
      ...newest?.alsoReplaced,
    };
  const inOrder = (some: typeof changed) => some.sort((a, b) => compareEvents(placeOf(a), placeOf(b)));

  listed.push(...inOrder(restWhere((entry) => urgent.has(entry))).slice(0, MOST_LISTED));
  const saves = [...shown, ...listed].flatMap(({ entries }) => entries.map(({ changedAt }) => changedAt));
  for (const save of new Set(saves)) {
    const rest = restWhere((entry) => entry.changedAt === save && mine.has(entry));
    if (listed.length + rest.length <= MOST_LISTED) listed.push(...rest);
  }

  const others = inOrder(listed).flatMap(({ id, entries }) => {
    const item = sumUp(
      id,
      byId.get(id),
      entries.filter((entry) => entry.field !== "document" || mine.has(entry)),
    );
    return item ? { item, entries } : [];
  });
  return {
    entries: [...shown, ...others].flatMap(({ entries }) => entries).sort(byNewest),
    others: others.map(({ item }) => item),
  };
}
