import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import { beginReview } from "@lobbycall/domain/review/corrections";
import {
  type SheetChoices,
  type SheetDraft,
  type SheetReview,
  sheetReviewSchema,
} from "@lobbycall/domain/schemas/sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PickedFile } from "../../../api/upload";
import { pickFiles, textAsFile } from "../../device/pickers";
import { useBackend } from "../app/useBackend";
import { useKeptReview } from "../review/useKeptReview";
import { useConfirm } from "../ui/useFeedback";
import { useStoppable } from "../ui/useStoppable";
import { useTask } from "../ui/useTask";

/** `asRead` tells whether the review has been corrected since. */
type Source = { file: PickedFile; name: string; choices: SheetChoices; asRead?: SheetReview };
export type SheetReading = ReturnType<typeof useSheetReading>;

const needsALook = ({ events, layout: { sheetNames, columns, openDate } }: SheetDraft) =>
  events.length === 0 ||
  sheetNames.length > 1 ||
  openDate !== null ||
  columns.some(({ isGuessed }) => isGuessed);

/** The way from a file to its review. The server keeps no file, so each choice about it sends it again. */
export function useSheetReading(tourId: string) {
  const { t } = useTranslation();
  const backend = useBackend();
  const confirm = useConfirm();
  const kept = useKeptReview(`sheet/${tourId}`, sheetReviewSchema);
  const { begin } = useStoppable();
  const [source, setSource] = useState<Source | null>(null);
  const [step, setStep] = useState<"choose" | "columns" | "review">("review");
  const task = useTask((work: () => Promise<unknown>) => work());

  async function read(next: Source): Promise<void> {
    if (next.file.sizeBytes > LIMITS.fileBytes) throw new Refusal("file_too_large");
    const signal = begin();
    try {
      const draft = await backend.imports.readSheet(tourId, next.file, next.choices, { signal });
      const asRead = beginReview(draft, next.name, tourId);
      void kept.keep(asRead);
      setSource({ ...next, asRead });
      setStep(needsALook(draft) || next.choices.columns ? "columns" : "review");
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  async function pick(): Promise<void> {
    const [file] = await pickFiles({ multiple: false });
    if (file) await read({ file, name: file.name, choices: {} });
  }

  async function choose(choices: SheetChoices): Promise<void> {
    const question = { ...t("imports.sheet.reread", { returnObjects: true }), destructive: true };
    if (source && (kept.review === source.asRead || (await confirm(question))))
      await read({ ...source, choices: { ...source.choices, sheet: kept.review?.layout.sheet, ...choices } });
  }

  return {
    kept,
    step,
    setStep,
    busy: task.busy,
    error: task.error,
    /** A review that outlasted the app has lost its file. */
    openColumns: () => setStep(source ? "columns" : "choose"),
    pick: () => task.run(pick),
    // The mark says that the text is UTF-8, so that the server need not guess.
    paste: (text: string) =>
      task.run(() =>
        read({ file: textAsFile(`\ufeff${text}`, "rows.tsv"), name: t("imports.sheet.pasted"), choices: {} }),
      ),
    choose: (choices: SheetChoices) => task.run(() => choose(choices)),
  };
}
