import { missedJourneys } from "@lobbycall/domain/offers/missedJourneys";
import { type PlannedSave, withProposals } from "@lobbycall/domain/offers/plannedSave";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { detourWarnings, overlapText } from "../../utils/moveText";
import { keyOfRow, type OfferRow, offersFor } from "../../utils/offers";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";

export type OffersState = ReturnType<typeof useOffers>;

/** What is offered with a save, which of it is ticked, and the save with that. */
export function useOffers(save: PlannedSave) {
  const { t } = useTranslation();
  const format = useFormat();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const store = useAppStore();
  const offers = useMemo(() => offersFor(save, { t, format }, store.now()), [save, t, format, store]);

  const outcome = useMemo(() => {
    const ticked = offers
      .flatMap(({ rows }) => rows)
      .filter((row) => ticks[keyOfRow(row)] ?? row.isTickedAtFirst);
    const chosen = withProposals(save, ticked);
    const missed = missedJourneys(chosen);
    // Whoever declines gets no second sheet, so this one has to say what they would leave behind.
    const mended = missedJourneys(save).filter(({ key }) => !missed.some((other) => other.key === key));
    const warnings = [
      ...missed.map((one) => ({ key: one.key, isMended: false, text: overlapText({ t, format }, one) })),
      ...mended.map((one) => ({
        key: one.key,
        isMended: true,
        text: t("offers.unlessMoved", { warning: overlapText({ t, format }, one) }),
      })),
    ];
    return { ticked: new Set(ticked), chosen, warnings, detours: detourWarnings(t, ticked) };
  }, [save, offers, ticks, t, format]);

  const tick = (rows: OfferRow[], isTicked: boolean) =>
    setTicks({ ...ticks, ...Object.fromEntries(rows.map((row) => [keyOfRow(row), isTicked])) });
  return { offers, tick, ...outcome };
}
