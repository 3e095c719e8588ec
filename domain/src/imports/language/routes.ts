import { RIDE_WORDS } from "./eventTypes";
import { findTown } from "./findTown";
import { openingPlace } from "./names";
import { isEverydayWord } from "./placeNames";
import { smallTown } from "./smallTowns";
import { tidy } from "./text";
import { toTown, type Town } from "./towns";
import { AIRPORT_WORDS, STATION_WORDS } from "./vocabulary";
import type { DoubtReason } from "../../schemas/doubt";

/** `doubt` is that of its name. */
export type WrittenPlace = {
  name: string | null;
  address: string | null;
  localAddress?: string | null;
  town: Town | null;
  doubt?: DoubtReason | null;
};
/** The words from each end's name on. Either may be empty. */
export type Route = { from: string; to: string };

export const ARROW = /\s*(?:[→➔➜⇒▶►✈]|[-=]*>)\s*|(?:^| )to /i;
export const DASH = /\s*[–—~]+\s*| - |(?<=\b[A-Z]{3}|[가-힣)])[-/](?=[A-Z]{3}\b)|(?<=[가-힣)])-(?=[가-힣])/;

const KOREAN_ROUTE =
  /(?:(\S+)에서 )?(\S+?)(?:으로|로|(?<=호텔|숙소|공항|공연장)) (?:이동|복귀)|(\S+?)(?:으로|로) 출발|(\S+?)(?:에서)? 출발/;
const LEAVING = /\b(?:depart(?:s|ure|ing)?|leav(?:es?|ing))\b:?(?: from\b)?(.*?)(?:\b(?:for|to) (.*))?$/is;
/** "Go to the zoo" starts at no place called Go. */
const GOING = /^\W*(?:go|move|proceed|continue)$/i;
/** "Train IC 148", "Bus One", "KTX 101". */
const VEHICLE = new RegExp(
  String.raw`^.*(?:${RIDE_WORDS.source})(?! (?:station|stop))(?: (?:[a-z]{1,3} ?)?#?\d+\b| (?:one|two|three)\b)?:?`,
  "is",
);

/** "Train Toulon to Paris", "Depart hotel for the arena", "KTX 서울 → 부산", "호텔에서 공연장으로 이동". */
export function findRoute(text: string): Route | null {
  const hasArrow = /[→➔➜⇒▶►✈>]/.test(text);
  const leaving = hasArrow ? null : LEAVING.exec(text);
  if (leaving && tidy(leaving.slice(1).join(""))) return { from: leaving[1] ?? "", to: leaving[2] ?? "" };
  const reversed = /\bto (.+) from (.+)/is.exec(text);
  if (reversed) return { from: reversed[2] ?? "", to: reversed[1] ?? "" };
  const link = [ARROW, DASH].map((pattern) => pattern.exec(text)).find(Boolean);
  if (!link) {
    const [, from, to, goal, origin] = KOREAN_ROUTE.exec(text) ?? /\bfrom (.+)/is.exec(text) ?? [];
    const unlessVehicle = (word = "") => (RIDE_WORDS.test(word) && !word.includes(" ") ? "" : word);
    const route = { from: unlessVehicle(from ?? origin), to: unlessVehicle(to ?? goal) };
    return route.from || route.to ? route : null;
  }
  const before = text.slice(0, link.index).trimEnd().split("\t").at(-1) ?? "";
  const from = /(?:\bfrom |: )(.*)/is.exec(before)?.[1] ?? before.replace(VEHICLE, "").replace(GOING, "");
  return { from, to: text.slice(link.index + link[0].length).replace(/ (?:이동|출발|도착).*/, "") };
}

/** One end of a ride. It has a town if it is one, or a town's station: "Galleria Mall" and "Incheon Airport" have none. */
export function groundPlace(text: string): WrittenPlace | null {
  const name = openingPlace(text);
  if (!name) return null;
  const words = text.slice(Math.max(0, text.indexOf(name))).replace(/역(?![가-힣])/, " 역");
  const found = AIRPORT_WORDS.test(name) ? null : findTown(words);
  if (
    found?.start === 0 &&
    STATION_WORDS.test(words.slice(found.end, name.length + 1)) &&
    !/^(?:union|central|victoria)\b/i.test(name)
  )
    return { name, address: null, town: toTown(found.town.namesakes, name) };
  // "Coach to Venice" may as well name a school, so the rest of the tour decides.
  if (found?.town.doubt === "small_town" && found.start === 0 && found.end === name.length)
    return { name, address: null, town: { ...found.town, doubt: "from_a_name" } };
  // "Echo Stadium in Parker"
  const isItsTown =
    found && words.slice(name.length, found.start) === " in " && found.stands === "inSentence";
  const isTown =
    found && (isItsTown || (found.town.doubt !== "from_a_name" && found.town.doubt !== "small_town"));
  return {
    name,
    address: null,
    town: isTown ? found.town : isEverydayWord(name) ? null : smallTown(name, "from_a_name"),
  };
}
