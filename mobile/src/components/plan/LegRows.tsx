import type { PlanRow } from "@lobbycall/domain/planning/planRows";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { EditorTarget } from "../../hooks/plan/useEditorPane";
import { colors, radii } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { SelectButton } from "../selection/SelectButton";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

const ADDABLE = ["show", "journey_flight", "hotel_checkin", "pickup", "call_time"] as const;

type HeadingProps = { row: Extract<PlanRow, { kind: "leg" }>; onOpen: (legId: string | null) => void };

export const LegHeading = memo(function LegHeading({
  row: { leg, number, eventCount, isOpen },
  onOpen,
}: HeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = eventCount > 0 ? t("editor.leg.events", { count: eventCount }) : t("editor.leg.noEvents");
  const badge = (
    <View aria-hidden style={[styles.badge, isOpen && styles.openBadge]}>
      <Text font="label" color={isOpen ? "white" : "primary"} allowFontScaling={false} numberOfLines={1}>
        {number}
      </Text>
    </View>
  );
  return (
    <ListRow
      aria-expanded={isOpen}
      leading={badge}
      title={leg.city}
      sub={`${format.range(leg.startDate, leg.endDate)} · ${count}`}
      mark={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="muted" />}
      onPress={() => onOpen(isOpen ? null : leg.id)}
    />
  );
});

type ActionsProps = {
  row: Extract<PlanRow, { kind: "legActions" }>;
  onAdd: (target: EditorTarget) => unknown;
};

export function LegActions({ row: { leg, hasEvents }, onAdd }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tourId, id: legId } = leg;
  return (
    // A phone counts a row's own padding into its children's percentages.
    <View style={styles.actions}>
      <Row wrap>
        {ADDABLE.map((type) => (
          <Button
            key={type}
            grow
            size="small"
            icon={EVENT_LOOKS[type].icon}
            label={t(`editor.leg.add.${type}`)}
            onPress={() => onAdd({ legId, type })}
            style={styles.action}
          />
        ))}
        <Button
          grow
          kind="outline"
          size="small"
          icon="create-outline"
          label={t("editor.leg.edit")}
          onPress={() => navigation.navigate("LegEditor", { tourId, legId })}
          style={styles.action}
        />
        {hasEvents && <SelectButton grow among={{ tourId, legId }} style={styles.action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.tint,
  },
  openBadge: { backgroundColor: colors.primary },
  actions: { padding: 12 },
  action: { minWidth: "48.4%" },
});
