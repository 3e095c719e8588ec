import { plannedGist } from "@lobbycall/domain/offers/plannedGist";
import type { PlannedSave } from "@lobbycall/domain/offers/plannedSave";
import { useTranslation } from "react-i18next";

import type { SaveTerms } from "../../sync/revisions";
import { gistText } from "../../utils/gistText";
import { useActions } from "../app/useActions";
import { useFormat } from "../app/useFormat";
import { useUndoToast } from "../changes/useUndoToast";

/** Saves as one batch, and says what was done on a toast with Undo. */
export function useUndoableSave(): (save: PlannedSave, terms?: SaveTerms) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const sayDone = useUndoToast();

  function doneText(save: PlannedSave): string {
    const gist = plannedGist(save);
    if (gist && gist.count > 1) return gistText({ t, format }, gist);
    if (save.leg) return t("offers.done.leg");
    return t(gist?.kind === "cancelled" ? "offers.done.cancelled" : "offers.done.event");
  }

  return async (save, terms) => {
    const { copy, leg, events, cursor = copy.cursor } = save;
    sayDone(
      doneText(save),
      await actions.save(copy.tour.id, leg ? [leg, ...events] : events, { ...terms, cursor }),
    );
  };
}
