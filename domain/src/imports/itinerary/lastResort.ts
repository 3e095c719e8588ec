import { findOwnWhere } from "./activity";
import type { Entry } from "./entry";
import { leavingHome } from "./home";
import { findTown, townAtEdge } from "../language/findTown";
import { isSameTown, type Town, WELL_KNOWN } from "../language/towns";
import type { Row } from "../layout/rows";

const TITLE = /^(\D+?) (?:(?:marching|band|choir) )*(?:trip|contest|invitational)\b/i;

const placedIn = (entry: Entry, town: Town): Entry => ({
  ...entry,
  town: { ...town, doubt: "from_another_line" },
});

/** "Stockton trip", "Waco Marching Contest". A small town's name is as likely a school's. */
function titleTown(rows: Row[]): { source: string; town: Town } | undefined {
  return rows.flatMap(({ source }) => {
    const town = townAtEdge(TITLE.exec(source)?.[1] ?? "", "end")?.town;
    return town?.namesakes.some(({ population }) => population >= WELL_KNOWN) ? { source, town } : [];
  })[0];
}

/**
 * Where no event has a town, the best that there is to go by: one that the file names anywhere, as in directions
 * at its foot, or else one in a place's name, as in "Arrive Crowne Plaza San Diego".
 */
export function withAnyTown(entries: Entry[], rows: Row[]): Entry[] {
  if (entries.some(({ town, place, destination }) => town ?? place?.town ?? destination?.town))
    return entries;
  const goal = titleTown(rows);
  const [named = goal] = rows
    .flatMap(({ source }) => {
      const { found } = findOwnWhere(source);
      const isPlain =
        found &&
        (found.stands === "apart" || found.stands === "inSentence") &&
        found.town.doubt !== "small_town";
      return isPlain ? { source, ...found } : [];
    })
    .sort((a, b) => b.weight - a.weight);
  // If that line is about where a ride or the whole trip goes, the town holds from there on.
  const from =
    entries.findIndex(
      ({ destination }) => destination?.name && named?.source.includes(destination.name.replace(/ .*/, "")),
    ) + 1 || (isSameTown(named?.town, goal?.town) ? leavingHome(entries).count : 0);
  return entries.map((entry, index) => {
    if (named) return index === from ? placedIn(entry, named.town) : entry;
    const found = entry.destination
      ? null
      : findTown(entry.place?.name ?? entries[index - 1]?.destination?.name ?? "");
    return found && !found.isFaint ? placedIn(entry, found.town) : entry;
  });
}
