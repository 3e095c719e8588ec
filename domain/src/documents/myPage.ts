import { findMentions, isCertain, isFullName, type Mention, type Named } from "./names";
import { namesFlight } from "./rebooking";

/** Who looks for their page. `chosenPage` is the one of which they said "This is mine". */
export type Seeker = { userId: string; people: Named[]; flightNumber?: string; chosenPage?: number };

export const CERTAINTIES = ["found", "unsure", "none"] as const;
/** Pages count from 1. Only one that is `found` may be called mine: `unsure` is the likeliest, and `none` the first. */
export type MyPage = { page: number; certainty: (typeof CERTAINTIES)[number] };

/** A page that names this many others is a list of passengers, and not a pass. */
const OTHERS_ON_A_LIST = 2;

/** Anybody, as airlines write them: a member's device knows nobody else's name on tickets. */
const ANY_PASSENGER =
  /[A-Z]{2}\/[A-Z -]{2,30}(?:MRS?|MS)\b|(?:[Pp]assenger|[Nn]ame|NAME|명):?\s+[A-Z]+\/[A-Z]{2}/;

function readPage(text: string, all: Mention[], page: number, { userId, flightNumber }: Seeker) {
  const mine = all.filter((mention) => mention.userId === userId && mention.by !== "givenName");
  if (mine.length === 0) return [];
  const others = all.filter((mention) => mention.userId !== userId && isFullName(mention));
  return {
    page,
    otherCount: new Set(others.map((mention) => mention.userId)).size,
    isBystander: mine.every((mention) => mention.isBystander),
    hasTicketName: mine.some(({ by }) => by === "ticketName"),
    hasFlight: !!flightNumber && namesFlight(text, flightNumber),
    isCertain: mine.some((mention) => isCertain(mention, all)),
    isPassenger: mine.some((mention) => mention.isPassenger),
  };
}

/** `texts` has the text of each page. */
export function findMyPage(texts: string[], seeker: Seeker): MyPage {
  if (seeker.chosenPage) return { page: seeker.chosenPage, certainty: "found" };
  const read = texts.map((text) => ({ text, mentions: findMentions(text, seeker.people) }));
  let pages = read.flatMap(({ text, mentions }, index) => readPage(text, mentions, index + 1, seeker));
  const prefer = (isBetter: (page: (typeof pages)[number]) => boolean) => {
    if (pages.some(isBetter)) pages = pages.filter(isBetter);
  };
  prefer((page) => !page.isBystander);
  prefer((page) => page.hasTicketName);
  prefer((page) => page.otherCount < OTHERS_ON_A_LIST);
  prefer((page) => page.hasFlight);
  prefer((page) => page.isPassenger);
  prefer((page) => page.isCertain);

  const best = pages.find((page) => page.otherCount === 0) ?? pages[0];
  if (!best) return { page: 1, certainty: "none" };
  // In a file that marks its passengers, my bare name may be on its cover, or on a pass that I booked.
  const marksPassengers = read.some(
    ({ text, mentions }) => mentions.some(({ isPassenger }) => isPassenger) || ANY_PASSENGER.test(text),
  );
  const isTraveller = best.isPassenger || (best.otherCount === 0 && !marksPassengers);
  const isFound = pages.length === 1 && best.isCertain && isTraveller;
  return { page: best.page, certainty: isFound ? "found" : "unsure" };
}

/** The ids of those whom a file names beyond doubt. */
export function findPeople(texts: string[], people: Named[]): string[] {
  const mentions = texts.flatMap((text) =>
    findMentions(text, people).filter((one, _, all) => isCertain(one, all)),
  );
  return [...new Set(mentions.map(({ userId }) => userId))];
}
