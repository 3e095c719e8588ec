import { LIMITS } from "../limits";
import type { ChangeEntry } from "../schemas/change";

/** The first page of entries that come newest first. It runs on to the end of the save that fills it. */
export function newestPage(entries: ChangeEntry[]): ChangeEntry[] {
  const last = entries[LIMITS.changesPerPage - 1];
  return last ? entries.filter((entry) => entry.changedAt >= last.changedAt) : entries;
}
