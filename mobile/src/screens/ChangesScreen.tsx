import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Feed } from "../components/changes/Feed";
import { MissingTour } from "../components/MissingTour";
import { SyncBanner } from "../components/sync/SyncBanner";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function ChangesScreen({ route }: ScreenProps<"Changes">): ReactElement {
  const { t } = useTranslation();
  const { tourId } = route.params;
  const copy = useTourCopy(tourId);
  if (!copy) return <MissingTour tourId={tourId} />;
  const header = (
    <>
      <NavHeader title={t("changes.title")} />
      <SyncBanner tourId={tourId} />
    </>
  );
  return (
    <Screen fixed header={header}>
      <Feed key={tourId} copy={copy} />
    </Screen>
  );
}
