import { mayNow } from "@lobbycall/domain/access/permissions";
import { citiesOf } from "@lobbycall/domain/day/tourDates";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourSwitcher } from "./TourSwitcher";
import type { TourDay } from "../../hooks/today/useTourDay";
import { sizes } from "../../theme";
import { ChangesButton } from "../changes/ChangesButton";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";

export function TodayHeader({ itinerary, day: { date }, today, showDate }: TourDay): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tour } = itinerary;
  return (
    <Row style={styles.header}>
      <Row grow role="heading" aria-level={1}>
        <TourSwitcher large sub={citiesOf(itinerary, date).join(" → ")} onSwitch={() => showDate(today)} />
      </Row>
      {mayNow(tour, "plan") && (
        <IconButton
          kind="outline"
          icon="add"
          label={t("today.addEvent")}
          onPress={() => navigation.navigate("EventEditor", { tourId: tour.id, date })}
        />
      )}
      <ChangesButton tourId={tour.id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: 20, paddingRight: sizes.margin, paddingBottom: 8 },
});
