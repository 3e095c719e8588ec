import { timeProblem } from "@lobbycall/domain/edits/eventRules";
import { parseOrRefuse, refusalOf } from "@lobbycall/domain/schemas/fields";
import { type Draft, reviewedDraftInput } from "@lobbycall/domain/schemas/import";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardImport } from "./useImportJob";
import type { StackNavigation } from "../../types/navigation";
import { errorText } from "../../utils/errorText";
import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";
import { useLeaveGuard } from "../form/useLeaveGuard";
import { usePremiumCall } from "../plans/usePremium";
import { useToast } from "../ui/useFeedback";
import { useGoBack } from "../ui/useGoBack";
import { useTask } from "../ui/useTask";

export type DraftReview = ReturnType<typeof useDraftReview>;

export function useDraftReview(jobId: string, original: Draft) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const goBack = useGoBack();
  const toast = useToast();
  const backend = useBackend();
  const actions = useActions();
  const withPremium = usePremiumCall();
  const [{ draft, undo }, setState] = useState<{ draft: Draft; undo?: { text: string; to: Draft } }>({
    draft: original,
  });
  /** The leg or event that was opened last, which is where the list opens again. */
  const [opened, setOpened] = useState<{ id: string; isOpen: boolean } | null>(null);
  const release = useLeaveGuard(draft !== original);

  const open = (id: string) => setOpened({ id, isOpen: true });
  const nameProblem = reviewedDraftInput.shape.name.safeParse(draft.name).error;
  const nameError = nameProblem && errorText(t, refusalOf(nameProblem));

  function askToMend(text: string, id?: string) {
    toast(text, { failed: true });
    if (id) open(id);
  }

  const save = useTask(async () => {
    const unnamed = draft.legs.find(({ city }) => !city);
    // A corrected city can move a time into the hour that its clocks skip.
    const mistimed = draft.events.find(timeProblem);
    if (nameError) return askToMend(`${t("fields.name")}: ${nameError}`);
    if (unnamed) return askToMend(t("imports.review.nameCities"), unnamed.id);
    if (mistimed) return askToMend(errorText(t, timeProblem(mistimed)), mistimed.id);

    const { tourId } = await withPremium(
      backend.imports.saveAsTour(jobId, parseOrRefuse(reviewedDraftInput, draft)),
    );
    if (!tourId) return;
    actions.chooseTour(tourId);
    await actions.refresh();
    release();
    navigation.replace("TourEditor", { tourId });
    toast(t("imports.review.saved"));
  });

  const discard = useDiscardImport(jobId, () => {
    release();
    goBack();
  });

  return {
    draft,
    nameError,
    opened,
    open,
    close: () => setOpened(opened && { ...opened, isOpen: false }),
    /** With `undoText`, the change is offered for undoing until the next one. */
    change: (next: Draft, undoText?: string) =>
      setState({ draft: next, undo: undoText ? { text: undoText, to: draft } : undefined }),
    undo: undo && { text: undo.text, run: () => setState({ draft: undo.to }) },
    save,
    discard,
  };
}
