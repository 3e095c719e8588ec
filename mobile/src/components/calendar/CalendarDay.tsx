import type { DayKind } from "@lobbycall/domain/day/dayKinds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DayKindMarks } from "./DayKindMarks";
import { useFormat } from "../../hooks/app/useFormat";
import { colors, radii, sizes, TIGHT_SCALING } from "../../theme";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export type DayChoice = {
  /** The chosen days. For a single date, both are that date. */
  first: string;
  last: string;
  today?: string;
  /** The dates that get a mark. */
  dayKinds?: Map<string, DayKind[]>;
  onPick: (date: string) => void;
};

type Props = DayChoice & { date: string };

export function CalendarDay({ date, first, last, today, dayKinds, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isEdge = date === first || date === last;
  const isChosen = isEdge || (first < date && date < last);
  const kinds = dayKinds?.get(date);
  const label = [
    format.longDay(date),
    date === today && t("editor.calendar.today"),
    ...(kinds ?? []).map((kind) => t(`editor.calendar.kinds.${kind}`)),
    kinds?.length === 0 && t("editor.calendar.busy"),
    isChosen && t("editor.calendar.chosen"),
  ];
  return (
    <Touchable aria-label={label.filter(Boolean).join(", ")} onPress={() => onPick(date)} style={styles.cell}>
      {isChosen && first < last && (
        <View style={[styles.band, date === first && styles.opens, date === last && styles.closes]} />
      )}
      <View
        style={[
          styles.disc,
          dayKinds && styles.marked,
          date === today && styles.today,
          isEdge && styles.edge,
        ]}
      >
        <Text
          font={isChosen ? "strong" : "body"}
          color={isEdge ? "white" : "ink"}
          maxFontSizeMultiplier={dayKinds ? TIGHT_SCALING : 1.5}
          numberOfLines={1}
        >
          {Number(date.slice(8))}
        </Text>
        {kinds && <DayKindMarks kinds={kinds} isOnPrimary={isEdge} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", height: sizes.touch, alignItems: "center", justifyContent: "center" },
  band: { position: "absolute", top: 2, bottom: 2, left: 0, right: 0, backgroundColor: colors.sky },
  opens: { left: "50%" },
  closes: { right: "50%" },
  disc: { width: 40, height: 40, borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  today: { boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
  edge: { backgroundColor: colors.primary },
  marked: { height: 42, justifyContent: "flex-start", paddingTop: 3, borderRadius: radii.tile },
});
