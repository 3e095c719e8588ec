import type { Opposite } from "@lobbycall/domain/changes/opposite";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";

import type { Revision } from "./revisions";
import type { Undo } from "./undo";

/** The server kept the event's values, so the entry of its removal is all that it takes. */
export function restorationOf(
  { eventId, eventTitle, eventDate, eventType }: ChangeEntry,
  id: string,
): Revision {
  const subject = { title: eventTitle ?? "", date: eventDate, type: eventType };
  return { kind: "event", id, restore: eventId ?? "", subject };
}

export function undoFromFeed(
  { tourId, changedAt }: ChangeEntry,
  { revisions, toRestore, deletions }: Opposite,
  newId: () => string,
): Undo {
  const restorations = toRestore.map((removal) => restorationOf(removal, newId()));
  return { tourId, cursor: changedAt, revisions: [...revisions, ...restorations, ...deletions] };
}
