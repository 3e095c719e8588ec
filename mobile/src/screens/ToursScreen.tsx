import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SyncBanner } from "../components/sync/SyncBanner";
import { NoTour } from "../components/today/NoTour";
import { BusPicture } from "../components/tours/BusPicture";
import { OtherWaysIn } from "../components/tours/OtherWaysIn";
import { TourList } from "../components/tours/TourList";
import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { TabHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useAppState } from "../hooks/app/useAppState";
import { usePlan } from "../hooks/plans/usePlan";
import type { TabProps } from "../types/navigation";

export function ToursScreen({ navigation }: TabProps<"Tours">): ReactElement {
  const { t } = useTranslation();
  const tours = useAppState((state) => (state.toursKnown ? state.tours : null));
  const { hasTourSlot } = usePlan();
  const hasTours = tours !== null && tours.length > 0;
  const create = () =>
    hasTourSlot ? navigation.navigate("TourEditor") : navigation.navigate("Paywall", { reason: "tours" });

  const header = (
    <>
      <TabHeader title={t("common.tabs.Tours")}>
        {hasTours && (
          <Button kind="primary" size="small" icon="add" label={t("tours.new")} onPress={create} />
        )}
      </TabHeader>
      <SyncBanner />
    </>
  );
  return (
    <Screen header={header}>
      {!tours && <NoTour />}
      {tours?.length === 0 && (
        <EmptyState picture={<BusPicture />} title={t("tours.emptyTitle")} text={t("tours.emptyText")}>
          <Button kind="primary" size="large" icon="add" label={t("tours.create")} onPress={create} />
          <OtherWaysIn />
        </EmptyState>
      )}
      {hasTours && <OtherWaysIn />}
      {hasTours && <TourList tours={tours} />}
    </Screen>
  );
}
