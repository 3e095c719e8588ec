import { isWithinLeg } from "../editor/plan";
import { isSame } from "../edits/merge";
import type { EventFields } from "../inputs/event";
import type { LegRevision } from "../offers/plannedSave";
import type { ChangeEntry, RecordChange } from "../schemas/change";
import type { Leg } from "../schemas/leg";
import type { Party } from "../schemas/party";
import type { TourCopy } from "../schemas/tourRead";

export type LegOrPartyRevision = LegRevision | { kind: "party"; id: string; before: Party; after: Party };
export type Deletion = { kind: "event" | "leg" | "party"; id: string; delete: true };

type TakenBack<Revision> = { revisions: Revision[]; deletions: Deletion[]; skipped: number };

/** `mayBecome` is asked with null for a record that would be deleted. */
function takeBack<Kind extends "leg" | "party", Stored extends Leg | Party>(
  kind: Kind,
  changes: RecordChange<Stored>[],
  records: Stored[],
  mayBecome: (present: Stored, former: Stored | null) => boolean,
) {
  const back: TakenBack<{ kind: Kind; id: string; before: Stored; after: Stored }> = {
    revisions: [],
    deletions: [],
    skipped: 0,
  };
  for (const { id, before, after } of changes) {
    const present = records.find((record) => record.id === id);
    if (!present) continue;
    const former = before && { ...present, ...before };
    const fields = Object.keys(after) as (keyof Stored)[];
    if (fields.some((field) => !isSame(present[field], after[field])) || !mayBecome(present, former))
      back.skipped++;
    else if (former) back.revisions.push({ kind, id, before: present, after: former });
    else back.deletions.push({ kind, id, delete: true });
  }
  return back;
}

/**
 * What takes back a save's changes to legs and parties. One that was edited since stays, and so does one that is
 * still needed by the tour's events, which `eventsLeft` gives as the undo leaves them.
 */
export function legsAndPartiesBack(
  entries: ChangeEntry[],
  tour: Pick<TourCopy, "legs" | "parties">,
  eventsLeft: () => EventFields[],
): TakenBack<LegOrPartyRevision> {
  const changed = entries.find(({ alsoReplaced }) => alsoReplaced?.legs)?.alsoReplaced;
  const events = changed ? eventsLeft() : [];
  const legs = takeBack<"leg", Leg>("leg", changed?.legs ?? [], tour.legs, (present, former) => {
    const own = events.filter(({ legId }) => legId === present.id);
    const countWithin = (leg: Leg) => own.filter(({ date }) => isWithinLeg(date, leg)).length;
    return former ? countWithin(former) >= countWithin(present) : own.length === 0;
  });
  const parties = takeBack<"party", Party>(
    "party",
    changed?.parties ?? [],
    tour.parties,
    ({ id }, former) => former !== null || !events.some(({ partyIds }) => partyIds.includes(id)),
  );
  return {
    revisions: [...legs.revisions, ...parties.revisions],
    deletions: [...parties.deletions, ...legs.deletions],
    skipped: legs.skipped + parties.skipped,
  };
}
