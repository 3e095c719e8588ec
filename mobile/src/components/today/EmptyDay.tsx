import { may, mayNow } from "@lobbycall/domain/access/permissions";
import { busyDates } from "@lobbycall/domain/day/tourDates";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { daysBetween } from "@lobbycall/domain/time/dates";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DayOffDrawing } from "./DayOffDrawing";
import { useFormat } from "../../hooks/app/useFormat";
import type { TourDay } from "../../hooks/today/useTourDay";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Layout";

export function EmptyDay({
  followed: itinerary,
  party,
  day: { date, hasOthers },
  today,
  showDate,
}: TourDay): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tour, events } = itinerary;
  const myDates = useMemo(() => busyDates(itinerary, "mine"), [itinerary]);

  const nothing = date === today ? t("today.empty.today") : t("today.empty.day", { day: format.day(date) });
  if (events.length === 0) return <Unplanned tour={tour} title={nothing} />;

  const nothingOfTheirs = party ? t("parties.day.empty", { name: party.name }) : t("today.empty.mine");
  const next = myDates.find((other) => other > date);
  const nearest = next ?? myDates.at(-1);
  const named = (other: string) =>
    (Math.abs(daysBetween(date, other)) < 7 ? format.weekday : format.longDay)(other);
  return (
    <EmptyState
      picture={<DayOffDrawing />}
      title={hasOthers ? nothingOfTheirs : nothing}
      text={
        date === today && nearest
          ? t(next ? "today.empty.next" : "today.empty.last", { day: named(nearest) })
          : null
      }
    >
      <Row wrap style={styles.actions}>
        {mayNow(tour, "plan") && (
          <Button
            kind="outline"
            icon="add"
            label={t("today.addEvent")}
            onPress={() => navigation.navigate("EventEditor", { tourId: tour.id, date })}
          />
        )}
        {nearest && (
          <Button
            icon={next ? "arrow-forward" : "arrow-back"}
            label={t("today.empty.goTo", { day: format.day(nearest) })}
            onPress={() => showDate(nearest)}
          />
        )}
      </Row>
    </EmptyState>
  );
}

function Unplanned({ tour, title }: { tour: Tour; title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!mayNow(tour, "plan")) {
    const text = t(may(tour.role, "seeEverything") ? "today.empty.waiting" : "today.empty.unconnected");
    return (
      <EmptyState picture={<DayOffDrawing />} title={title} text={tour.status === "active" ? text : null} />
    );
  }
  return (
    <EmptyState picture={<DayOffDrawing />} title={title} text={t("today.empty.plan")}>
      <Button
        kind="primary"
        size="large"
        label={t("today.empty.planAction")}
        onPress={() => navigation.navigate("TourEditor", { tourId: tour.id })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "center" } });
