import type { Part } from "./listingParts";
import type { DoubtReason } from "../../schemas/doubt";
import { isBareStreet } from "../language/addresses";
import { hasPlaceWord } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { FESTIVAL_WORDS } from "../language/vocabulary";

// Which of the names beside a date is the venue. `townAt` is the index of the town's part, or -1.

/** `recurs`: it comes with town after town, as an artist's name does. */
type Name = { part: Part; index: number; name: string; recurs: boolean };
/** `marks` counts what, besides its position, makes it a place. */
type Weighed = Name & { marks: number; merit: number };

const SIDE_ROOM =
  /^(?:(?:front|back|main|small|big|large) (?:room|hall|stage)|(?:room|hall) \w\d?|(?:up|down)stairs)$/i;
/** Two names whose merits differ by less are as likely as each other. */
const CLEAR_LEAD = 1.5;

/** "Levee Festival", but not "Royal Festival Hall". */
const isFestival = (name: string) => FESTIVAL_WORDS.test(name) && !hasPlaceWord(name);

export function weighName(own: Name, nearness: number, townAt: number): Weighed {
  const { part, index, name, recurs } = own;
  const marks = isFestival(name) ? 1 : 6 * Number(part.kind === "afterAt") + 2.5 * Number(hasPlaceWord(name));
  // "Slowdown – Front Room", "Half Moon, Putney, London"
  const isSideRoom = SIDE_ROOM.test(name);
  const isDistrict = index === townAt - 1 && part.kind === "plain" && citiesNamed(name).length > 0;
  const against =
    3 * Number(isBareStreet(name)) + 2 * Number(isDistrict) + 4 * Number(isSideRoom) + 4 * Number(recurs);
  return { ...own, marks, merit: marks + nearness - against };
}

export function doubtOfName(best: Weighed, second: Weighed | undefined): DoubtReason | null {
  const rival = best.part.kind === "afterAt" && second && !SIDE_ROOM.test(second.name) ? second : null;
  // "Lakeside Theatre @ Northfields"
  const isOnGrounds = rival && !hasPlaceWord(best.name) && hasPlaceWord(rival.name);
  // "@ Levee Festival – The Foundry"
  const isOccasion = rival && isFestival(best.name) && rival.index > best.index;
  // "Deluxe @ The Foundry" may name a room as well as a band.
  const isInComplex =
    rival &&
    rival.index === best.index - 1 &&
    rival.part.line === best.part.line &&
    !rival.recurs &&
    !isFestival(rival.name);
  const isClose = second ? best.merit - second.merit < CLEAR_LEAD : best.recurs && !best.marks;
  // "Salt + Smoke" may be a venue and a guest.
  if (isOnGrounds || isOccasion || isInComplex || isClose || / \+ (?!.*['’]s)/.test(best.name))
    return "several_names";
  // "Stay tuned"
  return !best.marks && /\p{Lu}.* \p{Ll}+$/u.test(best.name) ? "from_a_name" : null;
}
