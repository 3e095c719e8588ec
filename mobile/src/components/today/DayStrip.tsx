import { shiftDate } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Swipe } from "../../device/Swipe";
import { useFormat } from "../../hooks/app/useFormat";
import { sizes } from "../../theme";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

/** About how much room a neighbouring day takes. */
const PILL_WIDTH = 76;

type Props = { date: string; today: string; onSelect: (date: string) => void; onOpenCalendar: () => void };

/** The chosen day is always in the middle, so the day before and the day after stay under the same thumb. */
export function DayStrip({ date, today, onSelect, onOpenCalendar }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distances = useWindowDimensions().width < 6 * PILL_WIDTH ? [1, 2] : [1, 2, 3, 4];
  const label = date === today ? t("today.todayIs", { day: format.day(date) }) : format.day(date);

  const neighbours = (direction: 1 | -1) =>
    distances.map((distance) => {
      const other = shiftDate(date, direction * distance);
      const day = other === today ? t("common.tabs.Today") : format.shortDay(other);
      const turn = t(direction > 0 ? "today.nextDay" : "today.previousDay", { day });
      return (
        <Pill
          key={distance}
          label={day}
          aria-label={distance === 1 ? turn : undefined}
          // Focus on a half-hidden pill would scroll the strip off its centre.
          tabIndex={distance === 1 ? 0 : -1}
          onPress={() => onSelect(other)}
          style={styles.neighbour}
        />
      );
    });

  return (
    <Swipe onSwipe={(distance) => onSelect(shiftDate(date, -Math.round(distance / PILL_WIDTH)))}>
      <Row gap={6}>
        <Row gap={6} style={[styles.side, styles.earlier]}>
          {neighbours(-1)}
        </Row>
        <Pill
          selected
          role="button"
          aria-checked={undefined}
          aria-label={t("today.openCalendar", { day: label })}
          icon="calendar-clear"
          label={label}
          onPress={onOpenCalendar}
          style={styles.chosen}
        />
        <Row gap={6} style={styles.side}>
          {neighbours(1)}
        </Row>
      </Row>
    </Swipe>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: sizes.touch, overflow: "hidden" },
  earlier: { flexDirection: "row-reverse" },
  neighbour: { maxWidth: sizes.column },
  chosen: { flexShrink: 1 },
});
