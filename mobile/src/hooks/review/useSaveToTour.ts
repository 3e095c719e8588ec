import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { useTranslation } from "react-i18next";

import type { OpenReview } from "./useReview";
import { countsText, revisionsOf } from "../../utils/reviewSave";
import { useActions } from "../app/useActions";
import { useUndoToast } from "../changes/useUndoToast";
import { useTask } from "../ui/useTask";

/** Saves a review into its tour through the outbox, so it needs no connection. */
export function useSaveToTour(review: OpenReview, onSaved: (tourId: string) => unknown) {
  const { t } = useTranslation();
  const actions = useActions();
  const sayDone = useUndoToast();

  return useTask(async () => {
    const { copy, comparison, draft } = review;
    if (!copy) throw new Refusal("not_found");
    requirePermission(copy.tour.role, "plan");
    requireActive(copy.tour.status);
    if (review.askWhatBlocks()) return;

    const revisions = revisionsOf(comparison, draft, actions.newId);
    const undo = await actions.save(copy.tour.id, revisions, { maySplit: true });
    review.release();
    await onSaved(copy.tour.id);
    sayDone(t("imports.review.savedToTour", { counts: countsText(t, comparison, draft) }), undo);
  });
}
