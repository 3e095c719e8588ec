import * as z from "zod";

import { eventSchema } from "./event";
import { date, id, instant } from "./fields";
import type { EditedField } from "../events/fields";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import type { PartyFields } from "../inputs/party";

export type ChangedField = EditedField | "event" | "document" | "flightStatus" | "erased";

/** The fields that a save changed of a leg or a party. `before` is null for one that it added. */
export type RecordChange<Fields> = { id: string; before: Partial<Fields> | null; after: Partial<Fields> };

type OldValues = Partial<
  EventFields & { legs: RecordChange<LegFields>[]; parties: RecordChange<PartyFields>[] }
>;

export const changeEntrySchema = z.object({
  id,
  tourId: id,
  /** Null for a document that is attached to no event. */
  eventId: id.nullable(),
  documentId: id.nullable(),
  field: z.string() as z.ZodType<ChangedField>,
  /** As text: lists and a flight's `{status, estDeparture}` as JSON, pins as `lat,lng`. */
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
  /**
   * The old values of what follows this field without an entry, such as an address's pin. An undo needs them.
   * For a removal: when the event was, and whose. A save's first entry also has its `legs` and `parties`.
   */
  alsoReplaced: (z.record(z.string(), z.unknown()) as z.ZodType<OldValues>).nullable(),
  /** Null when the operator's flight data made the change, or the author's account is gone. */
  changedBy: id.nullable(),
  changedByName: z.string().nullable(),
  /** The tour's cursor at the save, which all entries of one save share. */
  changedAt: instant,
  editId: z.string(),
  /** Why, in the author's words. A promoter gets it only if the author chose to tell them. */
  reason: z.string().nullable(),
  /** On the entry that adds a restored event: the id under which it was deleted. */
  restoredFrom: id.nullable(),
  eventTitle: z.string().nullable(),
  /** The event's date, or the document's. */
  eventDate: date,
  eventType: eventSchema.shape.type.nullable(),
});
export type ChangeEntry = z.infer<typeof changeEntrySchema>;

/** The entries up to `changedAt` were seen: all of them, or those of these events. */
export type Sighting = { changedAt: string; eventIds?: string[] };

export const changesPageSchema = z.object({ changes: z.array(changeEntrySchema), more: z.boolean() });
export type ChangesPage = z.infer<typeof changesPageSchema>;
