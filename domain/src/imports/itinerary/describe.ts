import { findCountry } from "../../places/countries";
import { hasHangul, segmentsOf, tidy } from "../language/text";
import { findTown, isAddress, splitPlace, type Town } from "../language/towns";
import { HOTEL_WORDS, SALES_TALK, typeOf, UNDECIDED, VENUE_WORDS } from "../language/vocabulary";

export type Description = {
  title: string;
  place: string | null;
  address: string | null;
  town: Town | null;
  notes: string[];
};

const AT = /(?:^|\s)(?:@\s?|at )/;
const DAY_COUNT = /\b(?:day|show) #?\d+(?: of \d+)?\b:?|\d+ ?일차/i;

const isActivity = (text: string) => {
  const type = typeOf(text);
  return type !== null && !(type === "show" && VENUE_WORDS.test(text));
};

/** Takes the likeliest town out of the segments. A journey's ends and a venue's name keep theirs. */
function takeTown(segments: string[]): { town: Town | null; rest: string[] } {
  const finds = segments.map((segment) => (isAddress(segment) ? null : findTown(segment)));
  const best = finds.reduce((a, b) => ((b?.weight ?? 0) > (a?.weight ?? 0) ? b : a), null);
  const rest = segments.map((segment, index) => {
    if (!best || finds[index] !== best || typeOf(segment)?.startsWith("journey")) return segment;
    const isPartOfName = best.town.unsure && !hasHangul(segment) && /^\S+$|\b(of|de)$/.test(best.rest);
    return isPartOfName ? segment : best.rest;
  });
  const town = best && { ...best.town, unsure: best.town.unsure || !best.isEvident };
  return { town, rest: rest.filter((segment) => segment && !findCountry(segment)) };
}

/**
 * Sorts the words of a line, once its dates and times are gone, into what happens and where. Only a line that
 * has a date of its own is searched for a town: in a schedule, "Dinner with Austin" is no change of city.
 */
export function describe(text: string, mayNameTown: boolean): Description {
  const plain = mayNameTown ? text.replace(SALES_TALK, "").replace(DAY_COUNT, "") : text;
  const all = segmentsOf(plain).filter((segment) => tidy(segment.replace(UNDECIDED, "")));
  const { town, rest } = mayNameTown ? takeTown(all) : { town: null, rest: all };
  const { name: addressee = null, address = null } = rest.filter(isAddress).map(splitPlace)[0] ?? {};
  const segments = rest.flatMap((segment) => (isAddress(segment) ? (addressee ?? []) : segment));

  const withPlace = segments.find((segment) => AT.test(tidy(segment)));
  const titled =
    segments.find(isActivity) ??
    withPlace ??
    (town ? undefined : segments.find((segment) => !mayNameTown || !VENUE_WORDS.test(segment)));
  const others = segments.filter((segment) => segment !== titled && segment !== withPlace).map(tidy);
  const named = others.find((segment) => VENUE_WORDS.test(segment) || HOTEL_WORDS.test(segment));
  const place = withPlace
    ? tidy(tidy(withPlace).split(AT).at(-1) ?? "")
    : (named ?? (town ? others[0] : null));
  return {
    title: tidy(titled?.replace(/^at .*/, "").replace(UNDECIDED, "") ?? ""),
    place: place || null,
    address,
    town,
    notes: others.filter((segment) => segment !== place),
  };
}
