import { mayNow } from "@lobbycall/domain/access/permissions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CrewList } from "../components/crew/CrewList";
import { LeaveTour } from "../components/crew/LeaveTour";
import { NobodysEvents } from "../components/crew/NobodysEvents";
import { OpenInvites } from "../components/crew/OpenInvites";
import { CrewLocations } from "../components/location/CrewLocations";
import { PartyList } from "../components/parties/PartyList";
import { Vacancies } from "../components/parties/Vacancies";
import { SyncBanner } from "../components/sync/SyncBanner";
import { NoTour } from "../components/today/NoTour";
import { TourSwitcher } from "../components/today/TourSwitcher";
import { Button } from "../components/ui/Button";
import { TabHeader } from "../components/ui/Header";
import { Row } from "../components/ui/Layout";
import { Screen } from "../components/ui/Screen";
import { useCurrentTour } from "../hooks/tours/useCurrentTour";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { TabProps } from "../types/navigation";

export function CrewScreen({ navigation }: TabProps<"Crew">): ReactElement {
  const { t } = useTranslation();
  const tour = useCurrentTour();
  const copy = useTourCopy(tour?.id);

  const header = (
    <>
      <TabHeader title={t("common.tabs.Crew")}>
        {tour && mayNow(tour, "invite") && (
          <Button
            kind="primary"
            size="small"
            icon="person-add"
            label={t("crew.invite.action")}
            onPress={() => navigation.navigate("Invite", { tourId: tour.id })}
          />
        )}
      </TabHeader>
      {tour && (
        <Row style={styles.switcher}>
          <TourSwitcher />
        </Row>
      )}
      <SyncBanner tourId={tour?.id} />
    </>
  );
  if (!copy) {
    return (
      <Screen header={header}>
        <NoTour />
      </Screen>
    );
  }
  const above = (
    <>
      <Vacancies tourId={copy.tour.id} />
      <NobodysEvents tourId={copy.tour.id} />
      <CrewLocations copy={copy} />
      <PartyList copy={copy} />
    </>
  );
  const below = (
    <>
      <OpenInvites copy={copy} />
      <LeaveTour copy={copy} />
    </>
  );
  return (
    <Screen fixed header={header}>
      <CrewList key={copy.tour.id} copy={copy} above={above} below={below} />
    </Screen>
  );
}

const styles = StyleSheet.create({ switcher: { marginTop: -12, paddingHorizontal: 20 } });
