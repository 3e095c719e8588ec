import { inNameOrder } from "@lobbycall/domain/parties/roster";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlanSearch } from "./PlanSearch";
import { useFormat } from "../../hooks/app/useFormat";
import type { Plan } from "../../hooks/plan/usePlanRows";
import { joined } from "../../utils/eventText";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";
import { SectionTitle } from "../ui/SectionTitle";
import { Segmented } from "../ui/Segmented";

type Props = { plan: Plan; today: string; onSearch: () => void };

/** The ways to narrow the plan, once it has events, and the title of what it then lists. */
export function PlanFilters({ plan, today, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { itinerary, filter, party, toDo, lists, rows, changeFilter } = plan;
  const { tour, legs, parties, events } = itinerary;

  function title() {
    if (lists === "found") {
      const count = rows.filter(({ kind }) => kind === "event").length;
      return { title: t("editor.plan.found"), aside: t("editor.leg.events", { count }) };
    }
    if (lists === "toDo" && toDo) {
      const until = t("editor.toDo.until", { day: format.day(toDo.lastDate) });
      return { title: t("editor.toDo.title"), aside: filter.showsLater ? null : until };
    }
    const dates = tour.startDate && tour.endDate && format.range(tour.startDate, tour.endDate, today);
    return {
      title: t("editor.tour.legs"),
      aside: joined([t("editor.tour.cities", { count: legs.length }), dates]),
    };
  }

  if (events.length === 0 && lists === "legs") return <SectionTitle {...title()} />;
  return (
    <>
      <Row wrap gap={10}>
        {toDo && (
          <View style={styles.views}>
            <Segmented
              label={t("editor.plan.view")}
              options={
                [
                  { value: "days", label: t("editor.plan.days") },
                  {
                    value: "toDo",
                    label: joined([
                      t("editor.toDo.title"),
                      toDo.coming.length > 0 && `${toDo.coming.length}`,
                    ]),
                  },
                ] as const
              }
              value={filter.view}
              onChange={(view) => changeFilter({ view, showsLater: false })}
            />
          </View>
        )}
        <PlanSearch
          search={filter.search}
          onChange={(search) => changeFilter({ search })}
          onFocus={onSearch}
        />
      </Row>
      {parties.length > 0 && toDo && (
        <Row wrap gap={6} role="radiogroup" aria-label={t("editor.plan.whose")}>
          <Pill
            label={t("common.everyone")}
            selected={!party}
            onPress={() => changeFilter({ partyId: null })}
          />
          {inNameOrder(parties).map(({ id, name }) => (
            <Pill
              key={id}
              icon="people"
              label={name}
              selected={id === party?.id}
              onPress={() => changeFilter({ partyId: id })}
            />
          ))}
        </Row>
      )}
      <SectionTitle {...title()} />
    </>
  );
}

const styles = StyleSheet.create({
  views: { flexGrow: 1, flexBasis: 200, maxWidth: "100%" },
});
