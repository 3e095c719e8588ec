import { compareEvents } from "@lobbycall/domain/day/order";
import { isWithinLeg } from "@lobbycall/domain/editor/plan";
import { startDateOf } from "@lobbycall/domain/editor/retime";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { colors, radii } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { timeText } from "../../utils/eventText";
import { SelectButton } from "../selection/SelectButton";
import { Button } from "../ui/Button";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const ADDABLE = ["show", "journey_flight", "hotel_checkin", "pickup", "call_time"] as const;

type Props = {
  leg: Leg;
  number: number;
  events: TourEvent[];
  isOpen: boolean;
  mayPlan: boolean;
  onToggle: () => void;
};

export function LegCard({ leg, number, events, isOpen, mayPlan, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tourId, id: legId } = leg;
  const count =
    events.length > 0 ? t("editor.leg.events", { count: events.length }) : t("editor.leg.noEvents");

  const badge = (
    <View aria-hidden style={[styles.badge, isOpen && styles.openBadge]}>
      <Text font="label" color={isOpen ? "white" : "primary"} allowFontScaling={false} numberOfLines={1}>
        {number}
      </Text>
    </View>
  );
  return (
    <Group style={styles.card}>
      <ListRow
        aria-expanded={isOpen}
        leading={badge}
        title={leg.city}
        sub={`${format.range(leg.startDate, leg.endDate)} · ${count}`}
        mark={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="muted" />}
        onPress={onToggle}
      />
      {isOpen &&
        [...events]
          .sort(compareEvents)
          .map((event) => (
            <ListRow
              key={event.id}
              leading={<Disc {...EVENT_LOOKS[event.type]} />}
              title={event.title}
              sub={[
                format.day(startDateOf(event)),
                event.startLocal ? timeText(event.startLocal, event.timezone) : t("editor.untimed"),
                event.locationName,
              ]
                .filter(Boolean)
                .join(" · ")}
              trailing={
                event.cancelled ? (
                  <Tag tone="danger" label={t("changes.cancelled")} />
                ) : (
                  !isWithinLeg(event.date, leg) &&
                  mayPlan && <Tag tone="changed" label={t("editor.outside.tag")} />
                )
              }
              onPress={() =>
                navigation.navigate(mayPlan ? "EventEditor" : "Event", { tourId, eventId: event.id })
              }
            />
          ))}
      {isOpen && mayPlan && (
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
                onPress={() => navigation.navigate("EventEditor", { tourId, legId, type })}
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
            {events.length > 0 && <SelectButton grow among={{ tourId, legId }} style={styles.action} />}
          </Row>
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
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
