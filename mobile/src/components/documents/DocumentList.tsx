import { citiesOf } from "@lobbycall/domain/day/tourDates";
import { daysOf, type Filed, matchesSearch, myNextDays, type Shelf } from "@lobbycall/domain/documents/shelf";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DocumentRow } from "./DocumentRow";
import { ReadyCard } from "./ReadyCard";
import { SaveDayButton } from "./SaveDayButton";
import { useFormat } from "../../hooks/app/useFormat";
import { sizes } from "../../theme";
import { CardSlice } from "../ui/CardSlice";
import { EmptyState } from "../ui/EmptyState";
import { useBottomClearance } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";

type Item =
  | { type: "ready"; key: string; nextDays: Filed[] }
  | { type: "date"; key: string; day: Filed[] }
  | { type: "document"; key: string; filed: Filed; isFirst: boolean; isLast: boolean };

function itemsOf(days: [string, Filed[]][], search: string): Item[] {
  return days.flatMap(([date, day]): Item[] => {
    const found = search ? day.filter((filed) => matchesSearch(filed, search)) : day;
    const rows = found.map((filed, index): Item => {
      return {
        type: "document",
        key: filed.document.id,
        filed,
        isFirst: index === 0,
        isLast: index === found.length - 1,
      };
    });
    return rows.length > 0 ? [{ type: "date", key: date, day }, ...rows] : [];
  });
}

/** The days that have passed lie above the place where the list opens. */
function listOf(shelf: Shelf, today: string, search: string): { items: Item[]; start: number } {
  const days = daysOf(shelf);
  const past = itemsOf(
    days.filter(([date]) => date < today),
    search,
  );
  const coming = itemsOf(
    days.filter(([date]) => date >= today),
    search,
  );
  const nextDays = search ? [] : myNextDays(shelf, today);
  const ready: Item[] = nextDays.length > 0 ? [{ type: "ready", key: "ready", nextDays }] : [];
  const items = [...past, ...ready, ...coming];
  return { items, start: Math.min(past.length, items.length - 1) };
}

type Props = { shelf: Shelf; today: string; search: string };

export function DocumentList({ shelf, today, search }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const paddingBottom = useBottomClearance();
  const { items, start } = useMemo(() => listOf(shelf, today, search), [shelf, today, search]);

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === "document") {
      return (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          <DocumentRow filed={item.filed} />
        </CardSlice>
      );
    }
    if (item.type === "ready") {
      return (
        <View style={styles.ready}>
          <ReadyCard nextDays={item.nextDays} />
        </View>
      );
    }
    const date = format.day(item.key);
    return (
      <View style={styles.date}>
        <SectionTitle
          title={item.key === today ? t("documents.today", { date }) : date}
          aside={citiesOf(shelf.itinerary, item.key).join(" → ")}
        />
        {item.day.length > 1 && !search && (
          <SaveDayButton kind="link" day={item.day} style={styles.saveDay} />
        )}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState picture="search" title={t("documents.noMatch.title")} text={t("documents.noMatch.text")} />
    );
  }
  return (
    <FlashList
      // A new list, so that it opens at today again.
      key={[shelf.itinerary.tour.id, today, search].join()}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      initialScrollIndex={start}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  ready: { paddingTop: 6, paddingHorizontal: sizes.margin, paddingBottom: sizes.cardGap },
  date: { paddingHorizontal: sizes.margin, paddingBottom: sizes.cardGap },
  saveDay: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -sizes.cardGap },
});
