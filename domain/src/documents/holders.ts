import { splitFileName } from "./fileName";
import { findMentions, isFullName, type Named } from "./names";
import { isSyllable, mayBeName, splitIntoWords } from "./nameWords";
import type { Shelf } from "./shelf";
import { maySeeEvent } from "../access/visibility";
import { travellersAmong } from "../crew/travellers";
import type { Itinerary } from "../day/itinerary";
import type { DocumentDetails } from "../inputs/document";
import type { Member } from "../schemas/member";

type Links = Pick<DocumentDetails, "eventId" | "forUserId">;

const WORDS_OF_A_NAME = { least: 2, most: 4 };

/** The tour's towns and the event's two ends. In a file's name, Austin is more likely one of these than the drummer. */
export function placesAround({ legs, byId }: Itinerary, { eventId }: Links): string {
  const event = byId.get(eventId ?? "");
  return [...new Set(legs.map(({ city }) => city)), event?.locationName, event?.destinationName].join("\n");
}

/** Whose a file is, going by its name. Null unless it names one person more clearly than any other. */
export function suggestHolder(fileName: string, people: Named[], places = ""): string | null {
  const mentions = findMentions(splitFileName(fileName).stem, people);
  const isAlsoPlace = (id: string) => findMentions(places, people).some(({ userId }) => userId === id);
  const clearest = mentions.some(isFullName)
    ? mentions.filter(isFullName)
    : mentions.filter(({ isWhole, userId }) => isWhole && !isAlsoPlace(userId));
  const [first = null, second] = new Set(clearest.map(({ userId }) => userId));
  return second ? null : first;
}

/** "KIM MINJUN" out of "KE703_KIM_MINJUN.pdf", if the file's holder is not yet known by any name on it. */
export function suggestTicketName(fileName: string, holder: Named, places = ""): string | null {
  const { stem } = splitFileName(fileName);
  if (holder.ticketName || findMentions(stem, [holder]).some(isFullName)) return null;
  const ofPlaces = new Set(splitIntoWords(places).map(({ spellings: [plain] }) => plain));
  const [longest = null] = splitIntoWords(stem.replace(/(^|[^a-z])e-ticket/i, " eticket"))
    .map((word) =>
      mayBeName(word) && !isSyllable(word) && !ofPlaces.has(word.spellings[0]) ? word.text : "|",
    )
    .join(" ")
    .split("|")
    .map((run) => run.trim().toUpperCase().split(" "))
    .filter(({ length }) => length >= WORDS_OF_A_NAME.least && length <= WORDS_OF_A_NAME.most)
    .map((words) => words.join(" "))
    .sort((a, b) => b.length - a.length);
  return longest;
}

/** Those who travel on a document's event or, if it has none, the whole crew. */
export function travellersFor({ members, byId }: Itinerary, { eventId }: Links): Member[] {
  const ids = new Set(travellersAmong(members).of(byId.get(eventId ?? "") ?? { connectedUserIds: [] }));
  return members.filter(({ userId }) => ids.has(userId));
}

/** The holder, if they would never get the document: a promoter sees only those of their own events. */
export function unreachedHolder({ members, byId }: Itinerary, { eventId, forUserId }: Links): Member | null {
  const holder = members.find(({ userId }) => userId === forUserId);
  return holder && !maySeeEvent(holder, byId.get(eventId ?? "") ?? { connectedUserIds: [] }) ? holder : null;
}

/** `isOpen`: it looks like one person's pass, and nothing says whose. */
export type Holding = { forUserId: string | null; isOpen: boolean };

/** `foundIds` are the people in its text, and `fileCount` counts the whole upload. */
type Uploaded = { name: string; foundIds: string[]; hasText?: boolean; fileCount: number };

/** Whether a file's text speaks against the person in its name: `KIM_MIN_JUN.pdf` need not be Min Kim's. */
function isDoubted(userId: string, people: Named[], { name, foundIds, hasText }: Uploaded): boolean {
  if (!hasText || foundIds.includes(userId)) return false;
  const mentions = findMentions(splitFileName(name).stem, people).filter((one) => one.userId === userId);
  // Korean runs a name into the next word, as in 김민준탑승권.
  const isWholeName = mentions.some(({ isWhole }) => isWhole) || splitIntoWords(name).some(isSyllable);
  return foundIds.length > 0 || !isWholeName;
}

/** Whose one file of an upload is. */
export function suggestHolding(
  { itinerary, byEvent }: Shelf,
  details: DocumentDetails,
  file: Uploaded,
): Holding {
  const { name, foundIds, fileCount } = file;
  const { kind, eventId } = details;
  const attached = byEvent.get(eventId ?? "")?.filter(({ document }) => document.kind === kind) ?? [];
  // An agent names a group's booking after its first guest or passenger.
  const isOnlyVoucher = kind === "voucher" && !!eventId && fileCount + attached.length === 1;
  if (foundIds.length > 1 && fileCount === 1) return { forUserId: null, isOpen: false };
  if (isOnlyVoucher && travellersFor(itinerary, details).length > 1)
    return { forUserId: null, isOpen: false };

  const named = suggestHolder(name, itinerary.members, placesAround(itinerary, details));
  if (named && kind === "ticket" && isDoubted(named, itinerary.members, file))
    return { forUserId: null, isOpen: true };
  const isOneOfMany = fileCount > 1 || attached.some(({ document }) => document.forUserId !== null);
  return { forUserId: named, isOpen: !named && kind === "ticket" && isOneOfMany && foundIds.length < 2 };
}
