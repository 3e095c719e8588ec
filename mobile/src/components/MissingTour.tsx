import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../hooks/app/useAppState";
import { useGoBack } from "../hooks/ui/useGoBack";
import type { StackNavigation } from "../types/navigation";
import { Button } from "./ui/Button";
import { EmptyState, Loading } from "./ui/EmptyState";
import { NavHeader } from "./ui/Header";
import { Screen } from "./ui/Screen";

type Props = { tourId: string };

/** Stands in for a screen whose tour, or whose part of it, is not on the device: not yet, or not any more. */
export function MissingTour({ tourId }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const navigation = useNavigation<StackNavigation>();
  const hasTour = useAppState(({ copies }) => tourId in copies);
  // Without the tour, the screens beneath this one would only say the same again.
  const leave = hasTour ? goBack : () => navigation.popTo("Tabs");
  const state = useAppState(({ toursKnown, tours, copies, online, needsUpdate }) => {
    const isAwaited = !copies[tourId] && (!toursKnown || tours.some(({ id }) => id === tourId));
    if (!isAwaited) return "gone";
    return online && !needsUpdate ? "loading" : "offline";
  });
  const cause = useAppState(({ online }) => (online ? "needs_update" : "offline"));
  return (
    <Screen header={<NavHeader title={t("common.appName")} />}>
      {state === "loading" ? (
        <Loading />
      ) : (
        <EmptyState
          picture={state === "gone" ? "eye-off" : "cloud-offline"}
          title={t(`common.missing.${state}`)}
          text={t(state === "gone" ? "errors.not_found" : `errors.${cause}`)}
        >
          <Button size="large" kind="primary" label={t("common.missing.leave")} onPress={leave} />
        </EmptyState>
      )}
    </Screen>
  );
}
