import type { Entry } from "./entry";
import { findWhere } from "../language/addresses";
import { findTown } from "../language/findTown";
import type { Town } from "../language/towns";
import type { Row } from "../layout/rows";

const placedIn = (entry: Entry, town: Town): Entry => ({
  ...entry,
  town: { ...town, doubt: "from_another_line" },
});

/**
 * Where no event has a town, the best that there is to go by: one that the file names anywhere, as in directions
 * at its foot, or else one in a place's name, as in "Arrive Crowne Plaza San Diego".
 */
export function withAnyTown(entries: Entry[], rows: Row[]): Entry[] {
  if (entries.some(({ town, place, destination }) => town ?? place?.town ?? destination?.town))
    return entries;
  const [named] = rows
    .flatMap(({ source }) => {
      const { found } = findWhere(source);
      const isPlain =
        found &&
        (found.stands === "apart" || found.stands === "inSentence") &&
        found.town.doubt !== "small_town";
      return isPlain ? { source, ...found } : [];
    })
    .sort((a, b) => b.weight - a.weight);
  // If that line is about where a ride goes, the town holds from there on.
  const from =
    entries.findIndex(
      ({ destination }) => destination?.name && named?.source.includes(destination.name.replace(/ .*/, "")),
    ) + 1;
  return entries.map((entry, index) => {
    if (named) return index === from ? placedIn(entry, named.town) : entry;
    const found = entry.destination
      ? null
      : findTown(entry.place?.name ?? entries[index - 1]?.destination?.name ?? "");
    return found && !found.isFaint ? placedIn(entry, found.town) : entry;
  });
}
