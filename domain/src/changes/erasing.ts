import * as z from "zod";

import { entryAbout, type EntryDraft, type Save, textOf } from "./entries";
import { requirePermission } from "../access/permissions";
import {
  entryNamesOf,
  EVENT_FIELD_NAMES,
  EVENT_FIELDS,
  type EventField,
  fieldsWhere,
} from "../events/fields";
import { Refusal } from "../refusal";
import type { EditResult } from "../schemas/batch";
import type { ChangeEntry } from "../schemas/change";
import type { Conflict } from "../schemas/edit";
import type { TourEvent } from "../schemas/event";
import type { Role } from "../schemas/member";

const ERASABLE_FIELDS = fieldsWhere("isFreeText", true);

/** `reason` stands for the reasons given for an event's changes. Without `field`, everything of a deleted event. */
export const erasureInput = z.object({ field: z.enum([...ERASABLE_FIELDS, "reason"]).optional() });
export type ErasureInput = z.infer<typeof erasureInput>;

/** Every value that these fields have had is to go, but for those of `present`, which is null for a deleted event. */
export type Erasure = { fields: EventField[]; present: TourEvent | null };

/** The saves that gave a reason. A save's reason is on the entries of all its events, and must go from them all. */
export function savesWithReason(entries: Pick<ChangeEntry, "reason" | "changedAt">[]): string[] {
  return [...new Set(entries.flatMap(({ reason, changedAt }) => (reason ? changedAt : [])))];
}

/** Stands where a value's absence would mean something else, as it does in the entry that adds an event. */
export const ERASED_TEXT = "…";

type Values = Pick<ChangeEntry, "field" | "oldValue" | "newValue">;

/** An address takes its pin along. */
function withDependants(field: string): EventField[] {
  return EVENT_FIELD_NAMES.filter((name) => name === field || EVENT_FIELDS[name].mergesWith === field);
}

/** The fields that an entry says were erased. None for any other entry. */
export function erasedFieldsOf({ field, newValue }: Values): EventField[] {
  if (field !== "erased" || newValue === null) return [];
  return newValue === "event" ? EVENT_FIELD_NAMES : withDependants(newValue);
}

type Attempt = ErasureInput & { role: Role; present: TourEvent | null; newestEntry?: EntryDraft };

/** Also gives the entry that tells everyone of it. An archived tour allows it, since it can still be read. */
export function decideErasure({ role, field, present, newestEntry }: Attempt, save: Save) {
  requirePermission(role, "plan");
  if (!newestEntry?.eventId) throw new Refusal("not_found");
  if (present && !field) throw new Refusal("required", { field: "field" });
  if (!present && field) throw new Refusal("event_deleted");

  const { eventId: id, tourId, eventDate: date, eventType } = newestEntry;
  const about = present ?? { id, tourId, date, title: "", type: eventType ?? "other" };
  const entry: EntryDraft = {
    ...entryAbout(about, { field: "erased", oldValue: null, newValue: field ?? "event" }, save),
    eventTitle: present?.title ?? null,
  };
  return { erasure: { fields: erasedFieldsOf(entry), present }, entry };
}

function eraseValues<Entry extends Values>({ fields, present }: Erasure, entry: Entry): Entry {
  const field = entryNamesOf(fields).find((name) => name === entry.field);
  if (!field) return entry;
  const isPresent = present !== null && entry.newValue === textOf(present, field);
  return { ...entry, oldValue: null, newValue: isPresent ? entry.newValue : null };
}

/** Only erasing leaves an entry with neither value. */
export const isErased = ({ oldValue, newValue }: Values) => oldValue === null && newValue === null;

/** The entry stays, with who made it and when, so that no badge or seen mark shifts. */
export function eraseFromEntry<Entry extends EntryDraft>(erasure: Erasure, entry: Entry): Entry {
  const { fields, present } = erasure;
  const erased = {
    ...eraseValues(erasure, entry),
    alsoReplaced: fields.some((field) => field === entry.field) ? null : entry.alsoReplaced,
    reason: present ? entry.reason : null,
  };
  if (!fields.includes("title")) return erased;
  const title = present?.title ?? ERASED_TEXT;
  const titles = { oldValue: entry.oldValue && title, newValue: entry.newValue && title };
  return { ...erased, eventTitle: present?.title ?? null, ...(entry.field === "event" && titles) };
}

export function isDisputeOver(fields: string[], { yourFields }: Conflict): boolean {
  return fields.some((field) => field in yourFields);
}

type Receipt = { conflicts: Conflict[]; results: EditResult[] };

/** `conflicts` name no record, so those of any event go. Only release 1.0 kept an event's there. */
export function eraseFromReceipt({ fields }: Erasure, eventIds: string[], receipt: Receipt): Receipt {
  const others = (conflicts: Conflict[]) => conflicts.filter((conflict) => !isDisputeOver(fields, conflict));
  return {
    conflicts: others(receipt.conflicts),
    results: receipt.results.map((result) =>
      "conflicts" in result && eventIds.includes(result.id)
        ? { ...result, conflicts: others(result.conflicts) }
        : result,
    ),
  };
}

/** What these entries of an event hold that can be erased. Everything, if there are more entries. */
export function fieldsWorthErasing(present: TourEvent, entries: ChangeEntry[], hasMore: boolean) {
  const fields = ERASABLE_FIELDS.filter((field) => {
    const erasure = { fields: withDependants(field), present };
    return hasMore || entries.some((entry) => eraseValues(erasure, entry).oldValue !== entry.oldValue);
  });
  return hasMore || savesWithReason(entries).length > 0 ? [...fields, "reason" as const] : fields;
}
