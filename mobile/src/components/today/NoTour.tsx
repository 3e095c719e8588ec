import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { EmptyState, Loading } from "../ui/EmptyState";

/** What a tab shows in place of a tour: there is none, or it has not reached this device yet. */
export function NoTour(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = useTask(useActions().refresh);
  const isOnline = useAppState((state) => state.online);
  const needsUpdate = useAppState((state) => state.needsUpdate);
  const hasNone = useAppState((state) => state.toursKnown && state.tours.length === 0);

  if (hasNone) {
    return (
      <EmptyState picture="map" title={t("today.noTour.title")} text={t("today.noTour.text")}>
        <Button
          kind="primary"
          size="large"
          label={t("today.noTour.plan")}
          onPress={() => navigation.navigate("TourEditor")}
        />
        <Button
          kind="outline"
          size="large"
          label={t("today.noTour.join")}
          onPress={() => navigation.navigate("Join")}
        />
      </EmptyState>
    );
  }
  if (isOnline && !needsUpdate) return <Loading />;
  return (
    <EmptyState
      picture="cloud-offline"
      title={t("today.notLoaded.title")}
      text={t(isOnline ? "errors.needs_update" : "today.notLoaded.text")}
    >
      <Button label={t("common.retry")} busy={retry.busy} onPress={retry.run} />
    </EmptyState>
  );
}
