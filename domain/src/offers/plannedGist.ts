import { eventsAfter, narrowed, type PlannedSave } from "./plannedSave";
import { eventEntries } from "../changes/entries";
import { groupIntoFeed } from "../changes/feed";
import { type Gist, gistOf } from "../changes/gist";
import { indexById } from "../tours/indexById";

const UNSIGNED = { editId: "", changedAt: "", author: null };

/** What the crew will read of a save. Null if it changes no event. */
export function plannedGist(save: PlannedSave): Gist | null {
  const own = narrowed(save);
  const before = indexById(own.copy.events);
  const changed = eventsAfter(own).filter((event) => event !== before.get(event.id));
  const entries = changed.flatMap((event) => eventEntries(before.get(event.id) ?? null, event, UNSIGNED));
  const [item] = groupIntoFeed(entries.map((entry) => ({ ...entry, id: "" })));
  return item ? gistOf(item, new Map(changed.map((event) => [event.id, event]))) : null;
}
