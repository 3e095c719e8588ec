import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { TabHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useGoBack } from "../hooks/ui/useGoBack";
import { PracticeTour } from "../navigation/PracticeTour";
import type { ScreenProps } from "../types/navigation";

export function PracticeScreen({
  route,
  children,
}: PropsWithChildren<ScreenProps<"Practice">>): ReactElement {
  const { t } = useTranslation();
  const leave = useGoBack();
  // Someone new is asked first. Each run starts from a fresh sample.
  const [run, setRun] = useState(route.params?.from === "onboarding" ? 0 : 1);
  const start = () => setRun(run + 1);
  if (run > 0)
    return (
      <PracticeTour key={run} onReplay={start} onLeave={leave}>
        {children}
      </PracticeTour>
    );

  return (
    <Screen header={<TabHeader title={t("common.appName")} />}>
      <EmptyState picture="school" title={t("practice.offer.title")} text={t("practice.offer.text")}>
        <Button size="large" kind="primary" label={t("practice.offer.start")} onPress={start} />
        <Button
          testID="practice-skip"
          size="large"
          kind="outline"
          label={t("practice.skip")}
          onPress={leave}
        />
      </EmptyState>
    </Screen>
  );
}
