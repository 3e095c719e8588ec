import type { DayKind } from "@lobbycall/domain/day/dayKinds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors } from "../../theme";
import { DAY_LOOKS } from "../../theme/eventTypes";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const MARK_SIZE = 12;

type Props = { kinds: DayKind[]; isOnPrimary?: boolean };

/** A note for a show, a suitcase for travel, and a dot for a day with only other events. */
export function DayKindMarks({ kinds, isOnPrimary }: Props): ReactElement {
  return (
    <Row gap={1} style={styles.marks}>
      {kinds.map((kind) => (
        <Icon
          key={kind}
          name={DAY_LOOKS[kind].icon}
          size={MARK_SIZE}
          color={isOnPrimary ? "white" : DAY_LOOKS[kind].tone}
        />
      ))}
      {kinds.length === 0 && <View style={[styles.dot, isOnPrimary && styles.dotOnPrimary]} />}
    </Row>
  );
}

/** A screen reader gets each day's kinds in its name instead. */
export function DayKindLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap gap={16} style={styles.legend}>
      {(["show", "travel", "other"] as const).map((kind) => (
        <Row key={kind} gap={5}>
          <DayKindMarks kinds={kind === "other" ? [] : [kind]} />
          <Text font="caption">{t(`editor.calendar.kinds.${kind}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { height: MARK_SIZE },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.muted },
  dotOnPrimary: { backgroundColor: colors.white },
  legend: { justifyContent: "center", paddingTop: 4 },
});
