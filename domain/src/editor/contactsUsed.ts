import type { EventFields } from "../inputs/event";
import { callLink } from "../phones/phone";
import { type Keyed, keysFromEachWord } from "../places/searchKey";
import { daysBetween } from "../time/dates";

type Contact = Pick<EventFields, "contactName" | "contactPhone">;
type Occasion = Pick<EventFields, "date" | "type">;

/** Each of the tour's contacts once: the nearest day's first, and on that day a van's driver for a van. */
export function contactsUsed({ date, type }: Occasion, events: (Contact & Occasion)[]): Keyed<Contact>[] {
  const uses = events
    .filter(({ contactName, contactPhone }) => contactName ?? contactPhone)
    .map((event) => ({ event, daysAway: Math.abs(daysBetween(date, event.date)) }))
    .sort((a, b) => a.daysAway - b.daysAway || Number(b.event.type === type) - Number(a.event.type === type));
  const contacts = new Map<string, Contact>();
  for (const { contactName, contactPhone } of uses.map(({ event }) => event)) {
    const key = `${contactName}\n${contactPhone && callLink(contactPhone)}`;
    if (!contacts.has(key)) contacts.set(key, { contactName, contactPhone });
  }
  return [...contacts.values()].map((item) => ({
    item,
    keys: ["", ...keysFromEachWord(item.contactName ?? "")],
  }));
}
