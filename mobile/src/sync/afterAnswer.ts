import { isRefusalCode, type RefusalCode } from "@lobbycall/domain/refusal";
import type { EditResult } from "@lobbycall/domain/schemas/batch";
import type { Conflict } from "@lobbycall/domain/schemas/edit";

import { noticesAfter } from "./conflictNotices";
import { editsIn, itemsThatAre, type OutboxItem, type SingleEdit, withEdits } from "./outboxItems";
import { afterRefusal, type OutboxStep } from "./outboxRules";

type Refused = { edit: SingleEdit; reason: RefusalCode };

/** The connection may drop before the next read, and a value that lost must not stay on show until then. */
function asDecided(edit: SingleEdit, conflicts: Conflict[]): SingleEdit {
  const won = conflicts.filter(({ kept }) => kept === "theirs").map(({ theirFields }) => theirFields);
  return "set" in edit && won.length > 0 ? { ...edit, set: Object.assign({}, edit.set, ...won) } : edit;
}

/** Nobody need hear of deleting what is not there, or of restoring what is. */
const isAsWanted = ({ edit, reason }: Refused) => reason === ("delete" in edit ? "not_found" : "not_deleted");

const causesFirst = (a: Refused, b: Refused) =>
  Number(a.reason === "held_back") - Number(b.reason === "held_back");

/** The refused edits of a batch are set aside together, as one item. */
function afterRefusingPart(items: OutboxItem[], item: OutboxItem, refused: Refused[]): Required<OutboxStep> {
  const toTell = refused.filter((one) => !isAsWanted(one)).sort(causesFirst);
  const [first] = [...toTell, ...refused];
  if (!first) return { put: [], drop: [] };
  const editsOf = (some: Refused[]) => some.map(({ edit }) => edit);
  const part = { ...withEdits(item, editsOf(refused)), id: `${item.id}.refused` };
  const inItsPlace = items.map((one) => (one.id === item.id ? part : one));
  const { put, drop } = afterRefusal(inItsPlace, part, first.reason);

  const reasons = Object.fromEntries(toTell.map(({ edit, reason }) => [edit.id, reason]));
  const told = (one: OutboxItem) =>
    toTell.length > 0 ? { ...withEdits(one, editsOf(toTell)), reasons, isUntold: true } : [];
  return { put: put.flatMap((one) => (one.id === part.id ? told(one) : one)), drop };
}

export function afterAnswer(items: OutboxItem[], item: OutboxItem, results: EditResult[]): OutboxStep {
  const edits = editsIn(item.change);
  const known = itemsThatAre("conflict", items);
  const taken: SingleEdit[] = [];
  const refused: Refused[] = [];
  let notices = known;
  edits.forEach((edit, index) => {
    // A batch that lost edits after it was first sent is answered with the results of all.
    const result =
      results.length === edits.length ? results[index] : results.find(({ id }) => id === edit.id);
    if (result && "error" in result) {
      const { code } = result.error;
      refused.push({ edit, reason: isRefusalCode(code) ? code : "invalid" });
    } else {
      const conflicts = result?.conflicts ?? [];
      notices = noticesAfter(notices, { ...item, id: `${item.id}.${index}` }, edit, conflicts);
      taken.push(asDecided(edit, conflicts));
    }
  });

  const { put, drop } = afterRefusingPart(items, item, refused);
  // The item goes last: until it is stored as sent, it is sent again, and its answer is not lost.
  return {
    put: [
      ...notices.filter((one) => !known.includes(one)),
      ...put,
      { ...withEdits(item, taken), status: "sent" },
    ],
    drop: [...known.filter(({ id }) => !notices.some((notice) => notice.id === id)), ...drop],
  };
}
