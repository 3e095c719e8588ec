import type { PlannedSave } from "@lobbycall/domain/offers/plannedSave";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReasonState } from "./useReason";
import { useUndoableSave } from "./useUndoableSave";
import { type Choice, OfferSheet } from "../../components/offers/OfferSheet";
import { offersFor } from "../../utils/offers";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";

/**
 * An editor's Save. If anything is offered with it, `sheet` asks first, and what is ticked joins the same batch.
 * `save` resolves to false, with nothing saved, if the sheet was closed to go on editing.
 */
export function useSaveWithOffers(reason?: ReasonState): {
  save: (planned: PlannedSave) => Promise<boolean>;
  sheet: ReactElement | null;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const saveNow = useUndoableSave();
  const [asking, setAsking] = useState<{ save: PlannedSave; onChoose: (choice: Choice) => void } | null>(
    null,
  );

  async function save(planned: PlannedSave): Promise<boolean> {
    const choice =
      offersFor(planned, { t, format }, store.now()).length === 0
        ? { save: planned, terms: reason?.terms }
        : await new Promise<Choice>((onChoose) => setAsking({ save: planned, onChoose }));
    setAsking(null);
    if (choice) await saveNow(choice.save, choice.terms);
    return choice !== null;
  }

  return { save, sheet: asking && <OfferSheet {...asking} reason={reason} /> };
}
