import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Plan } from "../../hooks/plan/usePlanRows";
import { NoLegs } from "../tourEditor/NoLegs";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

/** What follows the plan's rows, or stands in their place: the way to add more, or to see more. */
export function PlanEnd({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itinerary, mayPlan, lists, rows, laterCount, changeFilter } = plan;
  const tourId = itinerary.tour.id;

  function addLeg() {
    plan.awaitNewLeg();
    navigation.navigate("LegEditor", { tourId });
  }

  if (itinerary.legs.length === 0) {
    if (mayPlan) return <NoLegs tourId={tourId} />;
    return (
      <EmptyState picture="location" title={t("editor.tour.noLegs")} text={t("editor.tour.nothingShared")} />
    );
  }
  if (lists === "legs") return mayPlan && <Button icon="add" label={t("editor.leg.new")} onPress={addLeg} />;

  const later = laterCount > 0 && (
    <Button
      label={t("editor.toDo.later", { count: laterCount })}
      onPress={() => changeFilter({ showsLater: true })}
    />
  );
  if (rows.length > 0) return later;
  if (!plan.isNarrowed) {
    return (
      <EmptyState picture="checkmark-done" {...t("editor.toDo.done", { returnObjects: true })}>
        {later}
      </EmptyState>
    );
  }
  return (
    <EmptyState picture="search" {...t("editor.plan.noMatch", { returnObjects: true })}>
      {later}
      <Button
        kind="outline"
        label={t("editor.plan.showAll")}
        onPress={() => changeFilter({ search: "", partyId: null })}
      />
    </EmptyState>
  );
}
