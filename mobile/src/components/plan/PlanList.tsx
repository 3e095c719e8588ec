import { dayKindsOf } from "@lobbycall/domain/day/dayKinds";
import type { PlanRow } from "@lobbycall/domain/planning/planRows";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { LegActions, LegHeading } from "./LegRows";
import { PlanDay } from "./PlanDay";
import { PlanEnd } from "./PlanEnd";
import { PlanEvent } from "./PlanEvent";
import { PlanFilters } from "./PlanFilters";
import type { EditorTarget } from "../../hooks/plan/useEditorPane";
import { useOpeningLeg } from "../../hooks/plan/useOpeningLeg";
import { usePlanRows } from "../../hooks/plan/usePlanRows";
import { useIsWide } from "../../hooks/ui/useIsWide";
import { sizes } from "../../theme";
import { CardSlice } from "../ui/CardSlice";
import { Column } from "../ui/Layout";
import { useBottomClearance } from "../ui/Screen";

/** About what each shows without scrolling. */
const FIRST_ROWS = { laptop: 16, phone: 9 };
/** A key has to wait for the rows that are being drawn. */
const ROWS_BETWEEN_KEYS = 4;
/** How many screens of rows are drawn. Each key of a search replaces them all at once. */
const SCREENS = { atSearch: 2, scrolling: 7 };

const opensCard = (row?: PlanRow) => !row || row.kind === "leg" || (row.kind === "day" && !row.leg);

export type Editing = { editing?: EditorTarget; onEdit: (target: EditorTarget) => unknown };

type Props = Editing & { copy: TourCopy; today: string; children: ReactNode };

/** The plan, under whatever the screen puts above it. */
export function PlanList({ copy, today, editing, onEdit, children }: Props): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const plan = usePlanRows(copy, today, editing);
  const { rows, itinerary, mayPlan } = plan;
  const tourId = copy.tour.id;
  const dayKinds = useMemo(() => dayKindsOf(copy.events), [copy.events]);
  const openEvent = useCallback(
    (eventId: string) => (mayPlan ? onEdit({ eventId }) : navigation.navigate("Event", { tourId, eventId })),
    [mayPlan, navigation, onEdit, tourId],
  );

  // On a phone, the keyboard would cover all that a search finds.
  const list = useRef<FlatList<PlanRow>>(null);
  const { stop: stopOpening, ...opening } = useOpeningLeg(list, rows, today);
  const filtersTop = useRef(0);
  const isWide = useIsWide();
  const [isAtSearch, setIsAtSearch] = useState(false);
  function liftFilters() {
    stopOpening();
    setIsAtSearch(true);
    if (!isWide) list.current?.scrollToOffset({ offset: filtersTop.current, animated: false });
  }

  function contentOf(row: PlanRow): ReactElement {
    switch (row.kind) {
      case "leg":
        return <LegHeading row={row} onOpen={plan.openLeg} />;
      case "day":
        return (
          <PlanDay
            row={row}
            itinerary={itinerary}
            kinds={dayKinds.get(row.date)}
            isToday={row.date === today}
            onAdd={mayPlan ? onEdit : undefined}
          />
        );
      case "event":
        return (
          <PlanEvent
            event={row.event}
            gaps={row.gaps}
            itinerary={itinerary}
            isOpen={row.event.id === editing?.eventId}
            onOpen={openEvent}
          />
        );
      case "legActions":
        return <LegActions row={row} onAdd={onEdit} />;
    }
  }

  return (
    <FlatList
      ref={list}
      {...opening}
      onScrollBeginDrag={stopOpening}
      data={rows}
      initialNumToRender={isWide ? FIRST_ROWS.laptop : FIRST_ROWS.phone}
      maxToRenderPerBatch={plan.lists === "found" ? ROWS_BETWEEN_KEYS : undefined}
      windowSize={isAtSearch ? SCREENS.atSearch : SCREENS.scrolling}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > filtersTop.current + sizes.cardGap) setIsAtSearch(false);
      }}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={opensCard(item)} isLast={opensCard(rows[index + 1])}>
          {contentOf(item)}
        </CardSlice>
      )}
      ListHeaderComponent={
        <Column gap={sizes.cardGap} style={styles.header}>
          <Column
            gap={sizes.cardGap}
            onLayout={({ nativeEvent }) => (filtersTop.current = nativeEvent.layout.height + sizes.cardGap)}
          >
            {children}
          </Column>
          {copy.legs.length > 0 && <PlanFilters plan={plan} today={today} onSearch={liftFilters} />}
        </Column>
      }
      ListFooterComponent={<PlanEnd plan={plan} />}
      ListFooterComponentStyle={styles.end}
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from the fields in the header on Android.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4 },
  header: { marginBottom: sizes.cardGap, paddingHorizontal: sizes.margin },
  end: { flexGrow: 1, paddingHorizontal: sizes.margin },
});
