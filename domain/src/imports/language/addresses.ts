import { findTown } from "./findTown";
import { blankedOut, hasHangul, type Span, spanOf, tidy } from "./text";
import { toTown, type TownFind } from "./towns";
import { FIXTURE } from "./vocabulary";

const raw = String.raw;
const STREET_WORD =
  "st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|lane|ln|way|place|pl|square|sq|plaza|quay|parade|terrace|hwy|highway|pkwy|parkway|circle|cir|court|ct|trail|pike|loop|route|row|marg";
const OPENING = raw`(?<=^|[\t\n,(|·•:] ?| [-–—] )`;

const STREETS = [
  // 1807 S Allport St, 909 W 33rd Street NW, 5064 County Road 13
  raw`(?<![\w:])\d+(?:[-/]\d+)?[a-z]?(?:, ?| )(?:[\p{L}\d.'’]+ ){1,4}(?:${STREET_WORD})\b(?!\.? ?\p{L}+['’]s)\.?(?: [NSEW]{1,2}\b| \d{1,3}\b)?`,
  // 120 Boulevard de Rochechouart, 1650 Broadway
  raw`\b\d+,? (?:[nsew]\.? )?(?:rue|avenue|boulevard|bd|quai|place|broadway|highway|hwy|route)\b[\p{L}\d'’ -]*`,
  // Rue Royale 236, Calle Alcalá 19
  raw`\b(?:via|viale|calle|carrer|rua|rue|avenida|piazza|travessa|paseo|ul\.) [\p{L}'’ ]+,? \d+\w?`,
  // Revaler Str. 99, Obere Marktgasse 4, Lijnbaansgracht 234A
  raw`(?:\b(?:obere|untere|alte|neue|gro(?:ss|ß)e|kleine) )?(?:\p{L}+er |[\p{L}-]*)(?:stra(?:ss|ß)e|str\.|gasse|platz|allee|weg|damm|ufer|straat|gracht|plein|laan|kade|gatan|gade|vej|katu) \d+[\w/-]*`,
  // Any street before its postcode and town: Am Wriezener Bahnhof 1, 10243 Berlin
  raw`${OPENING}\p{L}[\p{L}.'’ -]{2,40} \d{1,3}[a-z]?(?=[,\n] ?(?:[a-z]-)?\d{4,5} \p{L})`,
  // Any street before its town and state: 27501 Mustang Run, Mission Viejo, CA
  raw`\b\d{4,5}(?<!20\d\d) \p{L}[\p{L}\d.'’ ]{2,30}(?=[,\n] ?[\p{L}. ]+, [a-z]{2}\b)`,
  // 1-19-1 Kabukicho, 12 Teheran-ro
  raw`(?<![\d-])\d\d?-\d\d?-\d\d? \p{L}+(?=,)|\d+,? [a-z]+-(?:ro|daero|gil)\b`,
  // 부산광역시 해운대구 해변로 20
  raw`(?:[가-힣]{2}[가-힣]*[시도]? )?[가-힣]+[시군구] [가-힣\d ]+(?:로|길|동) ?\d[\d-]*`,
].map((pattern) => new RegExp(pattern, "iu"));

/** A district or a postcode may stand between a street and its town. */
const FARTHEST_TOWN = 60;
const POSTCODE =
  /^\.?,? ?(?:- )?(?:\d{3}[\d-]*|[A-Z]{1,2}\d\w? ?\d[A-Z]\w)\b(?:, \p{Lu}[\p{L} ]+(?=$|[\t\n]))?/u;
const BARE_STREET = new RegExp(` (?:${STREET_WORD})$`, "i");

function findStreet(text: string): Span | null {
  const matches = /\d/.test(text) ? STREETS.flatMap((pattern) => [pattern.exec(text)]) : [];
  return (
    matches.flatMap((match) => (match ? spanOf(match) : [])).sort((a, b) => a.start - b.start)[0] ?? null
  );
}

export const isAddress = (text: string): boolean => findStreet(text) !== null;

/** "Queen Street", with no number. */
export const isBareStreet = (text: string): boolean => BARE_STREET.test(text);

type Where = { address: (Span & { text: string }) | null; found: TownFind | null };

/** A text's address, from its street to its postcode, and its town: never the Washington of Washington Street. */
export function findWhere(text: string): Where {
  const street = findStreet(text);
  if (!street) {
    const found = findTown(text);
    // In "FB Home  Twinsburg" it is the other team.
    return { address: null, found: found?.town.doubt && FIXTURE.test(text) ? null : found };
  }
  // A Korean address begins with its town.
  const isKorean = hasHangul(text.slice(street.start, street.end));
  const townFrom = (end: number) => findTown(blankedOut(text, [{ start: 0, end }]));
  // "170 4th Avenue North Nashville"
  const direction = /^ (?:north|south|east|west)\b/i.exec(text.slice(street.end))?.[0];
  const whole = townFrom(isKorean ? street.start : street.end);
  const isKnown = whole && whole.town.doubt !== "unknown_city";
  const own = (direction && !isKnown ? townFrom(street.end + direction.length) : null) ?? whole;
  const isOwn = own && own.start - street.end < FARTHEST_TOWN && own.town.doubt !== "from_a_name";
  const last = isOwn ? Math.max(own.end, street.end) : street.end;
  const end = last + (POSTCODE.exec(text.slice(last))?.[0].length ?? 0);
  const lines = text.slice(street.start, end).replace(/,?[\t\n]+| in (?=\p{Lu})/gu, ", ");
  const address = { start: street.start, end, text: tidy(lines) };
  if (!isOwn) return { address, found: findTown(blankedOut(text, [address])) };
  return {
    address,
    found: own.town.doubt === "small_town" ? { ...own, town: toTown(own.town.namesakes, text) } : own,
  };
}
