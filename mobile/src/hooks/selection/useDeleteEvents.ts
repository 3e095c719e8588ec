import { useTranslation } from "react-i18next";

import type { Revision } from "../../sync/revisions";
import { useActions } from "../app/useActions";
import { useUndoToast } from "../changes/useUndoToast";

/** Deletes in one batch, and offers Undo. */
export function useDeleteEvents(tourId: string): (ids: string[]) => Promise<void> {
  const { t } = useTranslation();
  const actions = useActions();
  const sayDone = useUndoToast();
  return async (ids) => {
    const deletions = ids.map((id): Revision => ({ kind: "event", id, delete: true }));
    sayDone(t("offers.done.deleted", { count: ids.length }), await actions.save(tourId, deletions));
  };
}
