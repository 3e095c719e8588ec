import { LIMITS } from "../limits";
import type { ChangeEntry } from "../schemas/change";

/** How many of these entries it takes to fill a page, by their number or by their length. Zero if all of them don't. */
function countToFill(entries: ChangeEntry[], most: number = LIMITS.changesPerPage): number {
  let characters = 0;
  const fills = (entry: ChangeEntry, index: number) =>
    index + 1 >= most || (characters += JSON.stringify(entry).length) >= LIMITS.charactersPerPage;
  return entries.findIndex(fills) + 1;
}

/** Only behind a full page can there be older entries. */
export const fillsPage = (entries: ChangeEntry[]): boolean =>
  entries.length >= LIMITS.changesPerPage || countToFill(entries) > 0;

/** The first `most`, or fewer if those are longer than a page. */
export function firstEntries(entries: ChangeEntry[], most: number): ChangeEntry[] {
  return entries.slice(0, countToFill(entries, most) || most);
}

/** The first page of entries that come newest first. It runs on to the end of the save that fills it. */
export function newestPage(entries: ChangeEntry[]): ChangeEntry[] {
  const last = entries[countToFill(entries) - 1];
  return last ? entries.filter((entry) => entry.changedAt >= last.changedAt) : entries;
}
