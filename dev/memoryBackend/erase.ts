import {
  decideErasure,
  eraseFromEntry,
  eraseFromReceipt,
  type ErasureInput,
  erasureInput,
  savesWithReason,
} from "@lobbycall/domain/changes/erasing";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";

import { accessTo, beginWrite, type Caller, log } from "./world";

export function eraseHistory(caller: Caller, tourId: string, eventId: string, input: ErasureInput): void {
  const { tour, viewer } = accessTo(caller, tourId);
  const attempt = {
    ...parseOrRefuse(erasureInput, input),
    role: viewer.role,
    present: tour.events.get(eventId)?.record ?? null,
    newestEntry: tour.changes.find((entry) => entry.eventId === eventId),
  };
  const { erasure, entry } = decideErasure(attempt, beginWrite(caller, tour));

  const eventIds = [eventId];
  tour.changes = tour.changes.map((old) => {
    if (!eventIds.includes(old.eventId ?? "")) return old;
    if (old.restoredFrom) eventIds.push(old.restoredFrom);
    return eraseFromEntry(erasure, old);
  });
  if (input.field === "reason") {
    const saves = savesWithReason(tour.changes.filter((old) => eventIds.includes(old.eventId ?? "")));
    tour.changes = tour.changes.map((old) =>
      saves.includes(old.changedAt) ? { ...old, reason: null } : old,
    );
  }
  for (const [key, receipt] of tour.receipts)
    tour.receipts.set(key, eraseFromReceipt(erasure, eventIds, receipt));
  const kept = tour.restorables.get(eventId);
  if (kept) tour.restorables.set(eventId, { ...kept, record: null });
  log(tour, [entry]);
}
