import type { PlannedSave } from "@lobbycall/domain/offers/plannedSave";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfferList } from "./OfferList";
import { ReasonField } from "./ReasonField";
import { useOffers } from "../../hooks/offers/useOffers";
import type { ReasonState } from "../../hooks/offers/useReason";
import { useHasSettled } from "../../hooks/sync/useHasSettled";
import type { SaveTerms } from "../../sync/revisions";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

/** Null: save nothing yet. */
export type Choice = { save: PlannedSave; terms?: SaveTerms } | null;

type Props = { save: PlannedSave; reason?: ReasonState; onChoose: (choice: Choice) => void };

export function OfferSheet({ save, reason, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useOffers(save);
  const { offers, ticked, chosen } = state;
  // Its buttons lie where Save was, and the second tap of a double tap must not answer.
  const hasSettled = useHasSettled("offers", "form");
  const choose = (one: PlannedSave) => onChoose({ save: one, terms: reason?.terms });
  const footer = (
    <>
      {reason && (
        <ReasonField
          reason={reason}
          members={save.copy.members}
          events={chosen.events.map(({ after }) => after)}
        />
      )}
      {ticked.size > 0 && (
        <Button
          kind="primary"
          size="large"
          label={t(save.leg ? "offers.saveLeg" : "offers.saveEvents", { count: chosen.events.length })}
          disabled={!hasSettled}
          onPress={() => choose(chosen)}
        />
      )}
      <Button
        kind={ticked.size > 0 ? "outline" : "primary"}
        size="large"
        label={t(save.leg ? "offers.saveLegOnly" : "offers.saveEventOnly")}
        disabled={!hasSettled}
        onPress={() => choose(save)}
      />
    </>
  );
  return (
    <Sheet title={offers[0]?.question ?? ""} footer={footer} onClose={() => onChoose(null)}>
      <OfferList state={state} isFirstAsked />
    </Sheet>
  );
}
