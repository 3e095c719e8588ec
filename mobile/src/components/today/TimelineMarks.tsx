import { MINUTE } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { colors, radii, type Tone, tones } from "../../theme";
import { joined } from "../../utils/eventText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The line takes no room between two rows, whose padding it lies on. Beside anything else it needs its own. */
type NowProps = { time: string; roomAbove: boolean; roomBelow: boolean };

export function NowLine({ time, roomAbove, roomBelow }: NowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={[styles.now, roomAbove && styles.roomAbove, roomBelow && styles.roomBelow]}>
      <View style={styles.nowPill}>
        <Text font="tag" color="white">
          {t("today.row.now", { time })}
        </Text>
      </View>
      <View style={styles.nowRule} />
    </Row>
  );
}

type ClockProps = { minutes: number; date: string; isSameDay: boolean };

export function ClockBand({ minutes, date, isSameDay }: ClockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = { length: format.duration(minutes * MINUTE), day: format.day(date) };
  // Only across the date line is anyone unsure what day it is.
  const crossesDateLine = Math.abs(minutes) >= 12 * 60;
  const text = joined([
    t(minutes < 0 ? "today.row.clocksBack" : "today.row.clocksForward", words),
    crossesDateLine && t(isSameDay ? "today.row.stillOnArrival" : "today.row.onArrival", words),
  ]);
  return <Band icon="globe-outline" tone="neutral" text={text} />;
}

export function MidnightBand({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return <Band icon="moon" tone="ink" text={t("today.row.afterMidnight", { day: format.day(date) })} />;
}

function Band({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <Row gap={6} style={[styles.band, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={14} color={color} />
      <Text font="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  now: { zIndex: 1, marginVertical: -9, paddingLeft: 8, pointerEvents: "none" },
  roomAbove: { marginTop: 6 },
  roomBelow: { marginBottom: 6 },
  nowPill: {
    paddingVertical: 1,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  nowRule: { flex: 1, height: 2, backgroundColor: colors.primary },
  band: { minHeight: 28, paddingVertical: 4, paddingHorizontal: 14 },
});
