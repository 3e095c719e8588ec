import { may } from "@lobbycall/domain/access/permissions";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useActions } from "../app/useActions";
import { useFormat } from "../app/useFormat";

/** What a tour's row or card says, and where it leads: planners to the plan, everyone else to the day. */
export function useTourLine(tour: Tour, today: string): { summary: string; open: () => void } {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { chooseTour } = useActions();
  const dates =
    tour.startDate && tour.endDate ? format.range(tour.startDate, tour.endDate, today) : t("tours.noDates");

  function open(): void {
    const plans = may(tour.role, "plan");
    if (tour.status === "active" || !plans) chooseTour(tour.id);
    if (plans) navigation.navigate("TourEditor", { tourId: tour.id });
    else navigation.navigate("Tabs", { screen: "Today" });
  }

  return { summary: `${dates} · ${t("crew.members", { count: tour.memberCount })}`, open };
}
