import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, sizes, TIGHT_SCALING } from "../../theme";
import { airportsText, dayAndTime, joined } from "../../utils/eventText";
import { WhyCancelled } from "../changes/WhyCancelled";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { event: TourEvent; headline: string; children?: ReactNode };

export function CancelledFlightBanner({ event }: Pick<Props, "event">): ReactElement {
  const { t } = useTranslation();
  return (
    <CardBanner
      event={event}
      headline={t("today.card.cancelled", { name: event.flightNumber ?? event.title })}
    />
  );
}

/** One for all, so that a cancelled day does not push the next journey off the screen. */
export function CancelledEventsBanner({
  events: [event, ...more],
}: {
  events: TourEvent[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (!event) return null;
  return (
    <CardBanner event={event} headline={t("changes.cancellation.banner", { title: event.title })}>
      {more.length > 0 && (
        <Text font="label" color="danger">
          {t("changes.cancellation.more", { count: more.length })}
        </Text>
      )}
      <WhyCancelled event={event} />
    </CardBanner>
  );
}

/** What is cancelled, on top of the card. */
function CardBanner({ event, headline, children }: Props): ReactElement {
  const format = useFormat();
  const openEvent = useOpenEvent();
  const { startLocal, timezone, date } = event;
  const when = startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date);
  return (
    <Touchable testID="card-banner" onPress={() => openEvent(event)} style={styles.banner}>
      <Icon name="close-circle" size={28} color="danger" />
      <Column grow>
        <Text font="h3" color="danger" numberOfLines={2} maxFontSizeMultiplier={TIGHT_SCALING}>
          {headline}
        </Text>
        <Text font="sub" color="body">
          {joined([airportsText(event), when])}
        </Text>
        {children}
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
