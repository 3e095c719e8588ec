import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useTranslation } from "react-i18next";

import { useSavedFiles } from "./useSavedFiles";
import { statusOf } from "../../store/files/filesState";
import { useAppStore } from "../app/useAppStore";
import { useFeedback } from "../ui/useFeedback";

/** Saves documents at a tap. After the first save, it offers once to do so unasked for the next three days. */
export function useSave(): (documents: TourDocument[]) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const savedFiles = useSavedFiles();
  const feedback = useFeedback();

  return async (documents) => {
    await savedFiles.save(documents);
    const areSaved = documents.every((document) => statusOf(savedFiles.getState(), document) === "saved");
    const { ask, question } = feedback.getState();
    if (!areSaved || question || store.getState().preferences.keepNextDaysSaved !== null) return;
    const isWanted = await ask({
      title: t("documents.ready.offer"),
      text: t("documents.storage.keepText"),
      confirm: t("documents.ready.accept"),
      cancel: t("documents.ready.decline"),
    });
    store.actions.setPreference("keepNextDaysSaved", isWanted);
  };
}
