import type { ErasureInput } from "@lobbycall/domain/changes/erasing";
import { useTranslation } from "react-i18next";

import { fieldLabel } from "../../utils/fieldText";
import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** It is never queued: nobody may believe that something is gone while the server still has it. */
export function useErase(tourId: string, eventId: string, onErased: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { changes } = useBackend();
  const { refresh } = useActions();

  function wordsFor(field: ErasureInput["field"]) {
    if (!field) return { title: t("changes.erase.allQuestion"), text: t("changes.erase.allText") };
    const text = t("changes.erase.text");
    return field === "reason"
      ? { title: t("changes.erase.reasonsQuestion"), text: `${t("changes.erase.reasonsText")} ${text}` }
      : { title: t("changes.erase.question", { field: fieldLabel(t, field) }), text };
  }

  return useTask(async ({ field }: ErasureInput) => {
    const words = wordsFor(field);
    if (!(await confirm({ ...words, confirm: t("changes.erase.confirm"), destructive: true }))) return;
    // The edit that took the value out may still be on its way.
    await refresh();
    await changes.erase(tourId, eventId, { field });
    await refresh();
    onErased();
    toast(t(field ? "changes.erase.done" : "changes.erase.allDone"));
  });
}
