import {
  type Difference,
  eventEditBetween,
  legEditBetween,
  partyEditBetween,
} from "@lobbycall/domain/edits/editBetween";
import { previewEvent, previewLeg, previewParty } from "@lobbycall/domain/edits/preview";
import type { Edit } from "@lobbycall/domain/inputs/edit";
import { followParties } from "@lobbycall/domain/parties/moves";
import { except } from "@lobbycall/domain/parties/roster";
import { eventSchema } from "@lobbycall/domain/schemas/event";
import { date } from "@lobbycall/domain/schemas/fields";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { EditedKind, KINDS, RecordOf } from "@lobbycall/domain/tours/kinds";
import { spanOf } from "@lobbycall/domain/tours/summary";
import * as z from "zod";

/** What an edit is about, kept with it so that it stays readable after its record has gone. */
export const subjectSchema = z.object({
  title: z.string(),
  date: date.nullable(),
  type: eventSchema.shape.type.nullable(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** What edits call a kind, such as "leg". */
export type KindName<K extends EditedKind = EditedKind> = (typeof KINDS)[K]["edits"]["name"];
export type FieldsOf<K extends EditedKind> = Required<
  z.infer<ReturnType<(typeof KINDS)[K]["edits"]["input"]>>["set"]
>;

type Queued<Fields> = { id: string; edit: Edit<Fields>; userId: string; madeAt: number };

type OfflineRules<K extends EditedKind, Fields> = {
  list: K;
  subjectOf(fields: Fields): Subject;
  editBetween(before: Fields | null, after: Fields): Difference<Fields>;
  /** The record as it will be once the server has the edit. */
  preview(copy: TourCopy, current: RecordOf<K> | null, queued: Queued<Fields>): RecordOf<K> | null;
  /** The other records that these values name. An edit is of no use without the edits that add those. */
  pointsTo(values: Partial<Fields>): string[];
  /** What the server changes in the rest of the tour, after edits and deletions of this kind. */
  followUp(
    copy: TourCopy,
    run: { before: TourCopy; deletedIds: string[]; madeAt: number },
  ): Partial<TourCopy>;
  /** Set where that depends on when each save was made, so that several cannot be followed up at once. */
  followsEachSave?: true;
};

/** How the device queues and shows each kind that can be edited offline. */
const EDITED_KINDS: { [K in EditedKind as KindName<K>]: OfflineRules<K, FieldsOf<K>> } = {
  leg: {
    list: "legs",
    subjectOf: ({ city, startDate }) => ({ title: city, date: startDate, type: null }),
    editBetween: legEditBetween,
    preview: previewLeg,
    pointsTo: () => [],
    followUp: ({ tour, legs, events }, { deletedIds }) => ({
      tour: { ...tour, ...spanOf(legs) },
      events: events.filter(({ legId }) => !deletedIds.includes(legId)),
    }),
  },
  party: {
    list: "parties",
    subjectOf: ({ name }) => ({ title: name, date: null, type: null }),
    editBetween: partyEditBetween,
    preview: previewParty,
    pointsTo: () => [],
    followUp: (copy, { before, deletedIds, madeAt }) => ({
      events: followParties(copy, before.parties, madeAt).map((event) =>
        event.partyIds.some((id) => deletedIds.includes(id))
          ? { ...event, partyIds: except(event.partyIds, deletedIds) }
          : event,
      ),
    }),
    followsEachSave: true,
  },
  event: {
    list: "events",
    subjectOf: ({ title, date, type }) => ({ title, date, type }),
    editBetween: eventEditBetween,
    preview: previewEvent,
    pointsTo: ({ legId, partyIds = [] }) => (legId ? [legId, ...partyIds] : partyIds),
    followUp: () => ({}),
  },
};

export const KIND_NAMES = Object.keys(EDITED_KINDS) as KindName[];

/** For code that treats all kinds alike, and so hands each row only the records and values of its own kind. */
export const rulesOf = (name: KindName): OfflineRules<EditedKind, object> => EDITED_KINDS[name];

export function findRecord(copy: TourCopy, name: KindName, id: string): RecordOf<EditedKind> | undefined {
  return copy[rulesOf(name).list].find((record) => record.id === id);
}
