import type { LegVerdict, Verdict } from "@lobbycall/domain/review/compare";
import { groupedBy } from "@lobbycall/domain/review/grouped";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DayRow } from "./DayRow";
import { EventRow } from "./EventRow";
import { LegRow } from "./LegRow";
import type { OpenReview } from "../../hooks/review/useReview";
import { sizes } from "../../theme";
import { CardSlice } from "../ui/CardSlice";
import { Column } from "../ui/Layout";
import { SectionTitle } from "../ui/SectionTitle";

/** Back from an editor, the list shows this many rows above the one that was edited. */
const ROWS_ABOVE = 2;

type Item = { key: string; isFirst?: boolean; isLast?: boolean } & (
  | { kind: "day"; verdicts: Verdict[] }
  | { kind: "event"; verdict: Verdict }
  | { kind: "legs" }
  | { kind: "leg"; leg: LegVerdict }
);

function itemsOf({ verdicts, legs }: OpenReview["comparison"], showsSame: boolean): Item[] {
  const days = [...groupedBy(verdicts, ({ row }) => row.date)].flatMap(([date, all]): Item[] => {
    const shown = all.filter(({ state, doubts }) => showsSame || state !== "same" || doubts.length > 0);
    const rows = shown.map((verdict): Item => ({
      kind: "event",
      key: verdict.row.id,
      verdict,
      isLast: verdict === shown.at(-1),
    }));
    return rows.length > 0 ? [{ kind: "day", key: date, verdicts: all, isFirst: true }, ...rows] : [];
  });
  const legRows = legs
    .filter(({ before, after }) => before !== after)
    .map((leg, index, { length }): Item => ({
      kind: "leg",
      key: leg.after.id,
      leg,
      isFirst: index === 0,
      isLast: index === length - 1,
    }));
  return legRows.length > 0 ? [...days, { kind: "legs", key: "legs" }, ...legRows] : days;
}

type Props = { review: OpenReview; header: ReactNode; footer: ReactNode };

export function ReviewList({ review, header, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { comparison, showsSame, place } = review;
  const items = useMemo(() => itemsOf(comparison, showsSame), [comparison, showsSame]);
  const start = items.findIndex(({ key }) => key === place) - ROWS_ABOVE;
  const inMargins = (content: ReactNode) => (
    <Column gap={sizes.cardGap} style={styles.margins}>
      {content}
    </Column>
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.kind === "legs") return inMargins(<SectionTitle title={t("imports.review.legsTitle")} />);
    return (
      <CardSlice isFirst={item.isFirst ?? false} isLast={item.isLast ?? false}>
        {item.kind === "day" && <DayRow review={review} date={item.key} verdicts={item.verdicts} />}
        {item.kind === "event" && <EventRow review={review} verdict={item.verdict} />}
        {item.kind === "leg" && <LegRow review={review} leg={item.leg} />}
      </CardSlice>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      initialScrollIndex={start > 0 ? start : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={inMargins(header)}
      ListFooterComponent={inMargins(footer)}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingTop: 4, paddingHorizontal: sizes.margin, paddingBottom: sizes.cardGap },
});
