import { partiesByDay } from "@lobbycall/domain/parties/handovers";
import { checksOf } from "@lobbycall/domain/review/checks";
import { compare, type Verdict } from "@lobbycall/domain/review/compare";
import type { DraftLeg, Review } from "@lobbycall/domain/schemas/import";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../app/useAppStore";
import { useLeaveGuard } from "../form/useLeaveGuard";
import { useTourCopy } from "../tours/useTourCopy";
import { useToast } from "../ui/useFeedback";

type Some = [Verdict, ...Verdict[]];
type Editor =
  | { kind: "event"; verdict: Verdict }
  | { kind: "leg"; leg: DraftLeg }
  | { kind: "city"; about: Some }
  | { kind: "date"; date: string };

export type Correction = <R extends Review>(draft: R) => R;
export type OpenReview = ReturnType<typeof useReview<Review>>;

export const idsOf = (verdicts: Verdict[]): string[] => verdicts.map(({ row }) => row.id);

export function useReview<R extends Review>(
  draft: R,
  kept: { keep: (next: R) => unknown; isStored: boolean },
) {
  const { t } = useTranslation();
  const toast = useToast();
  const copy = useTourCopy(draft.tourId);
  const store = useAppStore();
  const comparison = useMemo(
    () => compare(draft, copy, copy && partiesByDay(copy, store.now())),
    [draft, copy, store],
  );
  const checks = useMemo(() => checksOf(comparison), [comparison]);
  const [undo, setUndo] = useState<{ text: string; to: R } | null>(null);
  const [editor, setEditor] = useState<Editor | null>(null);
  /** The row of the list that was opened last, which is where the list opens again. */
  const [place, setPlace] = useState<string | null>(null);
  const [showsSame, setShowsSame] = useState(false);
  /** An answered check leaves the list, so the same step then shows the next. */
  const [step, setStep] = useState<number | null>(null);
  if (step !== null && step >= checks.length) setStep(null);
  const release = useLeaveGuard(!kept.isStored);

  function show(next: R, undoText?: string): void {
    setUndo(undoText ? { text: undoText, to: draft } : null);
    kept.keep(next);
  }

  return {
    draft: draft as Review,
    copy,
    comparison,
    checks,
    step,
    setStep,
    showsSame,
    setShowsSame,
    editor,
    place,
    release,
    isStored: kept.isStored,
    open(opened: Editor, from: string | null = null) {
      setEditor(opened);
      setPlace(from);
    },
    close: () => setEditor(null),
    /** With `undoText`, the change is offered for undoing until the next one. */
    change: (correction: Correction, undoText?: string) => show(correction(draft), undoText),
    undo: undo && { text: undo.text, run: () => show(undo.to) },
    /** Opens the first question that stands in the way of saving, if there is one. */
    askWhatBlocks(): boolean {
      const first = checks.findIndex(({ blocks }) => blocks);
      if (first < 0) return false;
      toast(t("imports.review.answerFirst"));
      setStep(first);
      return true;
    },
  };
}
