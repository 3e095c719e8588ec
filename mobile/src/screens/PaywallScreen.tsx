import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { Benefits } from "../components/plans/Benefits";
import { PeriodChoice } from "../components/plans/PeriodChoice";
import { PlanStatus } from "../components/plans/PlanStatus";
import { Button } from "../components/ui/Button";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { Text } from "../components/ui/Text";
import { useFormat } from "../hooks/app/useFormat";
import { usePaywall } from "../hooks/plans/usePaywall";
import { usePlan } from "../hooks/plans/usePlan";
import { useToast } from "../hooks/ui/useFeedback";
import { useGoBack } from "../hooks/ui/useGoBack";
import type { ScreenProps } from "../types/navigation";
import { priceText } from "../utils/price";

const OUTCOME_TONES = { purchased: "saved", restored: "saved", refused: "danger", none: "neutral" } as const;

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const goBack = useGoBack();
  const hasEverything = usePlan().mayUseAi;
  const { sells, offers, period, deal, outcome, ...shop } = usePaywall();
  const offer = hasEverything ? undefined : offers.find((each) => each.period === period);
  const toast = useToast();
  const wantsAi = route.params?.reason === "ai";

  // The import or the reading that was asked for waits underneath.
  const goOn = useEffectEvent(() => {
    if (deal.busy || outcome) toast(t("plans.outcomes.purchased"));
    goBack();
  });
  useEffect(() => {
    if (wantsAi && hasEverything) goOn();
  }, [wantsAi, hasEverything]);

  const header = (
    <NavHeader leave="close">
      {sells && (
        <Button
          kind="link"
          size="large"
          label={t("plans.restore")}
          disabled={deal.busy}
          onPress={() => deal.run("restore")}
        />
      )}
    </NavHeader>
  );
  const footer = (
    <>
      <Note tone="danger" text={deal.error} />
      {outcome && <Note tone={OUTCOME_TONES[outcome]} text={t(`plans.outcomes.${outcome}`)} />}
      {offer ? (
        <>
          <Button
            kind="primary"
            size="large"
            label={t(`plans.${period}.subscribe`, { price: priceText(offer, locale) })}
            busy={deal.busy}
            onPress={() => deal.run("purchase")}
          />
          <Text font="caption" align="center">
            {t(`plans.${period}.renews`)}
          </Text>
        </>
      ) : (
        <Button size="large" label={t("common.done")} onPress={goBack} />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PlanStatus wantsAi={wantsAi} />
      <Benefits />
      {!hasEverything && (
        <>
          {!sells && <Note tone="primary" text={t("plans.notSold")} />}
          {shop.holdsSubscription && !deal.busy && <Note tone="primary" text={t("plans.restorable")} />}
          <Note tone="danger" text={shop.offersError}>
            <Button kind="outline" size="small" label={t("common.retry")} onPress={shop.reloadOffers} />
          </Note>
          <PeriodChoice offers={offers} value={period} onChange={shop.setPeriod} />
        </>
      )}
      <Text font="sub" align="center">
        {t("plans.staysFree")}
      </Text>
    </Screen>
  );
}
