import { mayNow } from "@lobbycall/domain/access/permissions";
import { inLegOrder, legFor } from "@lobbycall/domain/editor/plan";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { LegCard } from "./LegCard";
import { NoLegs } from "./NoLegs";
import { useFormat } from "../../hooks/app/useFormat";
import { sizes } from "../../theme";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { useBottomClearance } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";

function eventsByLeg({ legs, events }: Pick<TourCopy, "legs" | "events">): Map<string, TourEvent[]> {
  const byLeg = new Map<string, TourEvent[]>(legs.map((leg) => [leg.id, []]));
  for (const event of events) byLeg.get(event.legId)?.push(event);
  return byLeg;
}

type Props = { copy: TourCopy; today: string; children: ReactNode };

/** The legs in date order, one of them open, under whatever the screen puts above them. */
export function LegList({ copy: { tour, legs, events }, today, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const ordered = useMemo(() => inLegOrder(legs), [legs]);
  const byLeg = useMemo(() => eventsByLeg({ legs, events }), [legs, events]);
  // Until a leg is tapped, the open one is today's or, after "Add a city", the first that is new.
  const [choice, setChoice] = useState<{ legId?: string | null; known?: string[] }>({});
  const unchosen = ordered.find((leg) => choice.known?.includes(leg.id) === false) ?? legFor(today, legs);
  const openId = choice.legId === undefined ? unchosen?.id : choice.legId;
  const mayPlan = mayNow(tour, "plan");

  function addLeg() {
    setChoice({ known: legs.map((leg) => leg.id) });
    navigation.navigate("LegEditor", { tourId: tour.id });
  }

  const dates = tour.startDate && tour.endDate && format.range(tour.startDate, tour.endDate, today);
  const header = (
    <Column gap={sizes.cardGap} style={styles.header}>
      {children}
      {legs.length > 0 && (
        <SectionTitle
          title={t("editor.tour.legs")}
          aside={[t("editor.tour.cities", { count: legs.length }), dates].filter(Boolean).join(" · ")}
        />
      )}
    </Column>
  );
  return (
    <FlatList
      data={ordered}
      keyExtractor={(leg) => leg.id}
      renderItem={({ item: leg, index }) => (
        <LegCard
          leg={leg}
          number={index + 1}
          events={byLeg.get(leg.id) ?? []}
          isOpen={leg.id === openId}
          mayPlan={mayPlan}
          onToggle={() => setChoice({ legId: leg.id === openId ? null : leg.id })}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        mayPlan ? (
          <NoLegs tourId={tour.id} />
        ) : (
          <EmptyState
            picture="location"
            title={t("editor.tour.noLegs")}
            text={t("editor.tour.nothingShared")}
          />
        )
      }
      ListFooterComponent={
        mayPlan && legs.length > 0 ? <Button icon="add" label={t("editor.leg.new")} onPress={addLeg} /> : null
      }
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from the name field in the header on Android.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4, paddingHorizontal: sizes.margin },
  header: { marginBottom: sizes.cardGap },
});
