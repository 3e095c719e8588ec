import { may, mayNow } from "@lobbycall/domain/access/permissions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InviteForm } from "../components/crew/InviteForm";
import { MissingTour } from "../components/MissingTour";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactElement {
  const { t } = useTranslation();
  const { tourId } = route.params;
  const copy = useTourCopy(tourId);
  if (!copy) return <MissingTour tourId={tourId} />;
  const { tour } = copy;
  const whyNot = may(tour.role, "invite") ? "errors.tour_archived" : "errors.forbidden";
  return (
    <Screen header={<NavHeader title={t("crew.invite.title")} />}>
      {mayNow(tour, "invite") ? <InviteForm copy={copy} /> : <Note text={t(whyNot)} />}
    </Screen>
  );
}
