import { editsIn, isUndo } from "../outboxItems";

const isTyped = (value) => /^text \d+$/.test(value);

/** Notes what each phone saves, shows and is told, to judge in the end whether anyone's work was lost. */
export function keepLedger(tourId: string) {
  const made = new Map();
  const refused = new Set<string>();
  /** The values of the notices that each user has been given, by record and field, and those that they were shown. */
  const given = new Map<string, Set<unknown>>();
  const told = new Set<string>();
  /** For each save, the numbers of its entries that the crew's copies have held. */
  const entriesHeld = new Map<string, Set<number>>();
  const counted = new WeakSet();

  function countEntries(copy): void {
    if (!copy || copy.tour.role === "promoter" || counted.has(copy.changes)) return;
    counted.add(copy.changes);
    const counts = new Map();
    for (const { editId } of copy.changes) counts.set(editId, (counts.get(editId) ?? 0) + 1);
    for (const [editId, count] of counts)
      entriesHeld.set(editId, new Set(entriesHeld.get(editId)).add(count));
  }

  function note(user: number, state): void {
    const keyOf = ({ change, conflict }) => `${user} ${change.id} ${Object.keys(conflict.yourFields).sort()}`;
    for (const { id, change } of state.queue) if (!made.has(id)) made.set(id, { user, id, change });
    for (const { id, change } of state.refused)
      for (const edit of editsIn(change)) refused.add(`${id.split(".")[0]} ${edit.id}`);
    for (const notice of state.outbox.filter(({ status }) => status === "conflict")) {
      const { yours, theirs } = notice.conflict;
      given.set(keyOf(notice), new Set(given.get(keyOf(notice))).add(yours).add(theirs));
    }
    for (const notice of state.conflicts)
      for (const value of given.get(keyOf(notice))) told.add(`${user} ${value}`);
    countEntries(state.confirmed[tourId]);
  }

  /** `feed` is every entry, and `records` the events and legs that are left. */
  function judge(feed, records) {
    const edits = [...made.values()].flatMap((item) =>
      editsIn(item.change).map((edit) => ({ ...item, edit })),
    );
    const entries = new Map(feed.map((entry) => [`${entry.editId} ${entry.eventId} ${entry.field}`, entry]));
    const isLeft = ({ id }) => records.some((record) => record.id === id);
    const verdict = { lost: [], overwrittenInSilence: [], overwritten: 0 };

    edits.forEach(({ user, id, change, edit }, index) => {
      if (refused.has(`${id} ${edit.id}`) || isUndo(change)) return;
      if (edit.delete) return isLeft(edit) && verdict.lost.push(edit);
      const [field, text] = Object.entries(edit.set).find(([, value]) => isTyped(value)) ?? [];
      if (edit.kind !== "event" || !text) return;
      const entry = entries.get(`${id} ${edit.id} ${edit.isNew ? "event" : field}`);
      const replaces = (later) =>
        later.user === user && later.edit.id === edit.id && (later.edit.delete || field in later.edit.set);
      if (!entry && !told.has(`${user} ${text}`) && !edits.slice(index + 1).some(replaces))
        verdict.lost.push(edit);

      if (!isLeft(edit) || !isTyped(entry?.oldValue) || entry.oldValue === edit.base[field]) return;
      // An undo that was refused leaves its author's own text in place, which is not what their next edit saw.
      const typedIt = (earlier) =>
        earlier.user === user && !isUndo(earlier.change) && earlier.edit.set?.[field] === entry.oldValue;
      if (edits.slice(0, index).some(typedIt)) return;
      verdict.overwritten++;
      if (!told.has(`${user} ${entry.oldValue}`)) verdict.overwrittenInSilence.push(entry);
    });

    const batches = [...made.values()].filter(({ change }) => editsIn(change).length > 1);
    const heldInPart = batches.filter(({ id }) => {
      const whole = feed.filter(({ editId }) => editId === id).length;
      return [...(entriesHeld.get(id) ?? [])].some((count) => count !== whole);
    });
    const { overwritten, ...faults } = verdict;
    const undos = [...made.values()].filter(({ change }) => isUndo(change)).length;
    return {
      faults: { ...faults, heldInPart },
      counts: { edits: edits.length, batches: batches.length, undos, refused: refused.size, overwritten },
    };
  }

  return { note, judge };
}
