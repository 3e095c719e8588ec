import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, sizes } from "../../theme";
import { airportsText, dayAndTime, joined } from "../../utils/eventText";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** What is cancelled, on top of the card. */
export function CardBanner({ event }: { event: TourEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  const { startLocal, timezone, date, flightNumber, title } = event;
  const when = startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date);
  return (
    <Touchable testID="card-banner" onPress={() => openEvent(event)} style={styles.banner}>
      <Icon name="close-circle" size={28} color="danger" />
      <Column grow>
        <Text font="h3" color="danger">
          {t("today.card.cancelled", { name: flightNumber ?? title })}
        </Text>
        <Text font="sub" color="body">
          {joined([airportsText(event), when])}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: sizes.touch,
    paddingVertical: 10,
    paddingHorizontal: 16,
    backgroundColor: colors.dangerTint,
  },
});
