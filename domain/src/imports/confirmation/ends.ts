import type { Piece } from "./pieces";
import { findNear, type Near, type Segment } from "./segments";
import { isAddress } from "../language/addresses";
import { findTown } from "../language/findTown";
import { airportCodesIn, CARRIER, findFlightNumber, flightPlace } from "../language/flights";
import { roleOf } from "../language/labels";
import { ARROW, DASH, type WrittenPlace } from "../language/routes";
import { smallTown } from "../language/smallTowns";
import { hasHangul, hasWords, tidy } from "../language/text";
import { isSameTown, toTown, WELL_KNOWN } from "../language/towns";
import { AIRPORT_WORDS, anyOf, STATION_WORDS } from "../language/vocabulary";
import { overlapOf } from "../layout/header";

type Mention = { place: WrittenPlace; piece: Piece };
type Ends = [Mention, Mention];

const LABEL =
  /^(?:[^:]{0,25}:|[^\p{L}]*(?:from|to|dep(?:art\w*)?|arr(?:iv\w*)?|outbound|inbound|return|출발지?|도착지?)(?: in| at)?(?!\p{L}))/iu;
/** A ticket's own words, some of which are towns or airports too. */
const TICKET_WORDS = anyOf(
  `economy, business, class, cabin, seat, gate, fare, total, tax, adult, child, male, female, baggage, meal, status, confirmed,
   operated, aircraft, boeing, airbus, non stop, direct, mrs?, ms, price, usd, eur, gbp, inr, krw, standard, local time`,
  "일반석, 좌석, 성인, 수하물",
);
/** Words that say what a place is, and not which: "Terminal 2", "Station". */
const NO_NAME = /^(?:(?:terminal|station|airport|transfer|platform|no)\b\W*\w?\w?\W*)+$|^T\d$/i;
/** A form's labels, which can stand under From and To as values would: "Pickup Address", "Date of Travel", "Depart On". */
const FORM_LABEL =
  /\b(?:address|number|name|category|(?:pick[ -]?up|boarding|drop(?:ping|[ -]?off)?) (?:point|place|location))$|^(?:date|time|no\.?) of |^on$/i;
/** "Washington, DC - Union Station" is one end. */
const TOWN_AND_STATION = /^([^,]+, [A-Z]{2}) [-–] ([^,]+ (?:Station|Hall|Terminal|Depot|Center))$/;
const LINK = new RegExp(
  `\\t|${ARROW.source}|(?<=\\([A-Z]{3}\\)) (?=.*\\([A-Z]{3}\\))|(?<=^[A-Z]{3}) (?=[A-Z]{3}$)| TO `,
);

function stationPlace(name: string, { end, times }: Piece): WrittenPlace | null {
  const isLabelled = end !== null;
  const found = findTown(name.replace(/역(?![가-힣])/, " 역"));
  const isStation = STATION_WORDS.test(name) || AIRPORT_WORDS.test(name);
  const isLikely =
    found &&
    (isLabelled ||
      isStation ||
      !found.town.doubt ||
      (found.start === 0 && (found.town.namesakes[0]?.population ?? 0) >= WELL_KNOWN));
  // "16:45 Hebden Bridge"
  const small =
    isLabelled || times.length > 0 ? smallTown(name.replace(/ station$/i, ""), "small_town") : null;
  const town = isLikely
    ? found.town.doubt === "unknown_city"
      ? found.town
      : toTown(found.town.namesakes, name)
    : (small ?? (times.length > 0 && found?.stands === "apart" ? found.town : null));
  return town || isStation || isLabelled ? { name, address: null, town } : null;
}

function mentionsIn(piece: Piece, isFlight: boolean): Mention[] {
  if (piece.end === "other") return [];
  const words = isFlight
    ? piece.words.replace(findFlightNumber(piece.words)?.written ?? "", "\t").replace(CARRIER, "\t")
    : piece.words;
  const [, town, station] = (!isFlight && TOWN_AND_STATION.exec(tidy(words.replace(LABEL, "")))) || [];
  const inTown = town && station ? stationPlace(town, piece) : null;
  if (inTown && station) return [{ place: { ...inTown, name: station }, piece }];
  const parts = words.split(LINK);
  return parts
    .flatMap((part) => (ARROW.test(words.trim().replace(LABEL, "")) ? part : part.split(DASH)))
    .flatMap((part) => {
      const name = tidy(part.replace(LABEL, ""));
      if (
        !hasWords(name) ||
        roleOf(name) ||
        [NO_NAME, FORM_LABEL, TICKET_WORDS].some((other) => other.test(name)) ||
        /^\p{Ll}/u.test(name)
      )
        return [];
      if (!isFlight) return [stationPlace(name, piece)].flatMap((place) => (place ? { place, piece } : []));
      // In a line of capitals any three letters may be a code, as DOE is in "DOE/JOHN".
      const isShouted =
        !/\p{Ll}|[가-힣]|\([A-Z]{3}\)|^[A-Z]{3}(?: T\d)?$/u.test(name) && airportCodesIn(name).length > 0;
      const place =
        isAddress(name) || (isShouted && !findTown(name)) ? null : flightPlace(name, hasHangul(piece.text));
      return place?.town ? { place, piece } : [];
    });
}

/** "JAI" beside "Jaipur" is one end, which the mention with an airport tells best. */
function distinct(mentions: Mention[]): Mention[] {
  const ends: Mention[] = [];
  for (const mention of mentions) {
    const last = ends.at(-1);
    if (!last?.place.town || !isSameTown(last.place.town, mention.place.town)) ends.push(mention);
    else if (!last.place.address && mention.place.address) ends[ends.length - 1] = mention;
  }
  return ends;
}

/** Where each segment starts and ends. */
export function findEnds(
  segments: Segment[],
  rows: Piece[][],
  isFlight: boolean,
): (Near<[WrittenPlace, WrittenPlace]> | null)[] {
  const known = new Map<number, Mention[]>();
  const on = (row: number) => {
    const mentions =
      known.get(row) ?? distinct((rows[row] ?? []).flatMap((piece) => mentionsIn(piece, isFlight)));
    known.set(row, mentions);
    return mentions;
  };
  const pair = (from?: Mention, to?: Mention): Ends | null => {
    const isSame = from?.place.town
      ? isSameTown(from.place.town, to?.place.town)
      : from?.place.name === to?.place.name;
    return from && to && !isSame && from.piece.end !== "to" ? [from, to] : null;
  };
  // Each end as far from its own time; or "Berlin – Riga" on one row; or "From: Berlin" over "To: Riga".
  const found = findNear(segments, ({ first, last }, offset) => {
    const [from, beside] = on(first + offset);
    const stacked = Math.abs(offset) < last - first ? pair(from, on(last + offset)[0]) : null;
    const labelled =
      from?.piece.end === "from"
        ? [1, 2, 3].flatMap((below) => on(first + offset + below)).find(({ piece }) => piece.end === "to")
        : undefined;
    return stacked ?? pair(from, beside) ?? pair(from, labelled);
  });

  /** "Paris" over "Charles de Gaulle" is that airport. */
  const exactly = ({ place, piece }: Mention): WrittenPlace => {
    const around = [1, 2, -1, 3]
      .flatMap((offset) => on(piece.row + offset))
      .filter((other) => overlapOf(other.piece, piece) > 0);
    const isAirport = (other: Mention) => other.place.address && isSameTown(other.place.town, place.town);
    return place.address ? place : (around.find(isAirport)?.place ?? place);
  };
  return segments.map(({ first, last }, index) => {
    const near = found[index];
    if (near) return { distance: near.distance, value: [exactly(near.value[0]), exactly(near.value[1])] };
    const ends = pair(
      ...distinct(rows.slice(Math.max(0, first - 2), last + 3).flatMap((row) => on(row[0]?.row ?? -1))),
    );
    return ends && { distance: Infinity, value: [exactly(ends[0]), exactly(ends[1])] };
  });
}
