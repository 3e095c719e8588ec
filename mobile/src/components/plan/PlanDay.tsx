import type { DayKind } from "@lobbycall/domain/day/dayKinds";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { citiesOf } from "@lobbycall/domain/day/tourDates";
import type { PlanRow } from "@lobbycall/domain/planning/planRows";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { EditorTarget } from "../../hooks/plan/useEditorPane";
import { colors, sizes } from "../../theme";
import { DAY_LOOKS } from "../../theme/eventTypes";
import { joined } from "../../utils/eventText";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = {
  row: Extract<PlanRow, { kind: "day" }>;
  itinerary: Itinerary;
  kinds?: DayKind[];
  isToday: boolean;
  onAdd?: (target: EditorTarget) => unknown;
};

export const PlanDay = memo(function PlanDay({ row, itinerary, kinds, isToday, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const { date, leg, isEmpty } = row;
  const day = useFormat().day(date);
  return (
    <Row gap={0} style={styles.day}>
      <Row grow wrap gap={6} style={styles.words}>
        <Text font="label" color={isToday ? "primary" : "ink"} heading={3}>
          {joined([
            isToday ? t("today.todayIs", { day }) : day,
            !leg && citiesOf(itinerary, date).join(" → "),
          ])}
        </Text>
        {isEmpty ? (
          <Text font="sub">{t("editor.plan.emptyDay")}</Text>
        ) : (
          kinds?.map((kind) => (
            <Tag key={kind} {...DAY_LOOKS[kind]} label={t(`editor.calendar.kinds.${kind}`)} />
          ))
        )}
      </Row>
      {onAdd && leg && (
        <IconButton
          icon="add"
          color="primary"
          label={t("editor.plan.addOn", { day })}
          onPress={() => onAdd({ legId: leg.id, date })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  day: { minHeight: sizes.touch, paddingRight: 2, backgroundColor: colors.ground },
  words: { paddingVertical: 6, paddingHorizontal: 14 },
});
