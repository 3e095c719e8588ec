import type { Comparison, LegVerdict, Verdict } from "./compare";
import { endsWithOldAddress } from "./merging";
import { isWithinLeg } from "../editor/plan";
import { timeProblem } from "../edits/eventRules";
import type { EventField } from "../events/fields";
import { type End, END_FIELDS } from "../handoff/place";
import type { RefusalCode } from "../refusal";
import type { Doubt } from "../schemas/doubt";
import type { DraftLeg } from "../schemas/import";
import { timeOf } from "../time/dates";

type Question =
  | { kind: "doubt"; doubt: Doubt }
  | { kind: "leg"; leg: DraftLeg }
  | { kind: "outside"; leg: DraftLeg }
  | { kind: "name"; name: string }
  | { kind: "absentee"; name: string }
  | { kind: "revert"; field: EventField }
  | { kind: "deleted" }
  | { kind: "oldAddress"; end: End }
  | { kind: "problem"; code: RefusalCode };

/** One question for the reviewer, with all the events that its answer settles. `blocks`: it must be answered. */
export type Check = Question & { key: string; blocks: boolean; about: [Verdict, ...Verdict[]] };

/** A zone is doubted because its city is, and an end because its start is, so each pair is one question. */
export function leadingDoubt({ field, reason }: Doubt): Doubt {
  if (field === "timezone" && reason !== "other" && reason !== "unreadable" && reason !== "tentative")
    return { field: "city", reason };
  return { field: reason === "am_or_pm" ? "startLocal" : field, reason };
}

/** Events that have this in common were guessed alike. One guess gives every date of a file its year. */
function guessOf({ field, reason }: Doubt, { after, row }: Verdict): string | null {
  if (reason === "no_year" || reason === "day_or_month" || reason === "garbled") return null;
  if (field === "city") return `${after.date} ${row.startCity ?? after.legId}`;
  if (field === "type")
    return after.type === "hotel_checkin" || after.type === "show" ? after.type : after.title;
  if (field === "startLocal" || field === "endLocal")
    return `${after.title} ${reason === "am_or_pm" || reason === "after_midnight" ? timeOf(after[field] ?? "") : row.id}`;
  return after[field];
}

const isUnnamed = ({ city, countryCode }: DraftLeg) => !city || !countryCode;

/** All that there is to check, in the order of the days. */
export function checksOf({ verdicts, legs }: Comparison): Check[] {
  const checks = new Map<string, Check>();
  const legsById = new Map<string, LegVerdict>(legs.map((leg) => [leg.after.id, leg]));
  for (const verdict of verdicts) {
    function ask(question: Question, subject: string, blocks = false): void {
      const key = `${question.kind} ${subject}`;
      const known = checks.get(key);
      if (!known) checks.set(key, { ...question, key, blocks, about: [verdict] });
      else if (known.about.at(-1) !== verdict) known.about.push(verdict);
    }
    const { row, before, after, state, reverts, wasDeleted } = verdict;
    // Only the planner knows whether the file is behind or the plan has changed back. The answer may settle the rest.
    if (reverts[0]) {
      const values = reverts.map((field) => [field, before?.[field], after[field]]);
      ask({ kind: "revert", field: reverts[0] }, values.join(), true);
      continue;
    }
    if (wasDeleted) {
      ask({ kind: "deleted" }, "", true);
      continue;
    }
    for (const end of before && state === "changed" ? endsWithOldAddress(row, before, after) : []) {
      const { name, address } = END_FIELDS[end];
      ask({ kind: "oldAddress", end }, [end, after[name], after[address]].join());
    }
    const leg = legsById.get(after.legId)?.drafted;
    const asksLeg = leg && (leg.unconfirmed || isUnnamed(leg));
    if (asksLeg) ask({ kind: "leg", leg }, leg.id, isUnnamed(leg));
    for (const doubt of verdict.doubts.map(leadingDoubt)) {
      if (doubt.field === "city" && asksLeg && !row.startCity) continue;
      ask({ kind: "doubt", doubt }, [doubt.field, doubt.reason, guessOf(doubt, verdict)].join());
    }
    for (const name of row.row?.unknownNames ?? []) ask({ kind: "name", name }, name);
    for (const name of row.row?.without?.unknownNames ?? []) ask({ kind: "absentee", name }, name);
    if (leg && !isWithinLeg(after.date, leg)) ask({ kind: "outside", leg }, leg.id + after.date, true);
    const problem = state !== "same" && timeProblem(after);
    if (problem) ask({ kind: "problem", code: problem.code }, row.id, true);
  }
  return [...checks.values()];
}
