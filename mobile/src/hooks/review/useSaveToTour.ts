import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { useTranslation } from "react-i18next";

import type { OpenReview } from "./useReview";
import { batchesOf, countsText } from "../../utils/reviewSave";
import { useActions } from "../app/useActions";
import { useUndoToast } from "../changes/useUndoToast";
import { useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Saves a review into its tour through the outbox, so it needs no connection. */
export function useSaveToTour(review: OpenReview, onSaved: (tourId: string) => unknown) {
  const { t } = useTranslation();
  const actions = useActions();
  const [say, sayWithUndo] = [useToast(), useUndoToast()];

  return useTask(async () => {
    const { copy, comparison, draft } = review;
    if (!copy) throw new Refusal("not_found");
    requirePermission(copy.tour.role, "plan");
    requireActive(copy.tour.status);
    if (review.askWhatBlocks()) return;

    const undos = [];
    for (const batch of batchesOf(comparison, draft, actions.newId))
      undos.push(await actions.save(copy.tour.id, batch));
    review.release();
    await onSaved(copy.tour.id);
    const [undo] = undos;
    const text = t("imports.review.savedToTour", { counts: countsText(t, comparison, draft) });
    if (undo && undos.length === 1) sayWithUndo(text, undo);
    else if (undos.length > 0) say(text);
  });
}
