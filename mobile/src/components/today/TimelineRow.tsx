import type { RowState } from "@lobbycall/domain/day/timeline";
import { isCancelled } from "@lobbycall/domain/flights/status";
import type { EventType } from "@lobbycall/domain/schemas/event";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CancelledDetails } from "./CancelledDetails";
import { RowDetails, type RowSubject } from "./RowDetails";
import { Box } from "../../device/elements";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, TIGHT_SCALING } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Disc } from "../ui/Disc";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export const LEAST_ROW_HEIGHT = 60;

type Props = RowSubject & {
  time: string;
  caption: string;
  travellers: string;
  state?: RowState;
  railAbove?: boolean;
  railBelow?: boolean;
};

/** Its props stay the same through a change to any other event, so a save renders one row. */
export const TimelineRow = memo(function TimelineRow({
  time,
  caption,
  travellers,
  state,
  railAbove,
  railBelow,
  ...row
}: Props): ReactElement {
  const openEvent = useOpenEvent();
  const isOff = isCancelled(row.event);
  const isFaded = isOff || state === "past";
  const color = isFaded ? "muted" : "ink";
  return (
    <Touchable
      testID="day-row"
      onPress={() => openEvent(row.event)}
      style={[styles.row, state === "next" && styles.next]}
    >
      <Box style={styles.when}>
        <Text
          font="h3"
          maxFontSizeMultiplier={TIGHT_SCALING}
          color={color}
          struck={isOff}
          style={styles.time}
        >
          {time}
        </Text>
        <Text font="caption" maxFontSizeMultiplier={TIGHT_SCALING}>
          {caption}
        </Text>
      </Box>
      <Track type={row.event.type} isFaded={isFaded} railAbove={railAbove} railBelow={railBelow} />
      <Box style={styles.details}>
        {row.event.cancelled ? (
          <CancelledDetails {...row} />
        ) : (
          <RowDetails {...row} color={color} travellers={travellers} />
        )}
      </Box>
    </Touchable>
  );
});

type TrackProps = Pick<Props, "railAbove" | "railBelow"> & { type: EventType; isFaded: boolean };

const Track = memo(function Track({ type, isFaded, railAbove, railBelow }: TrackProps): ReactElement {
  const { icon, tone } = EVENT_LOOKS[type];
  return (
    <Box style={styles.track}>
      <Box style={[styles.above, railAbove && styles.rail]} />
      <Disc icon={icon} tone={isFaded ? "neutral" : tone} />
      <Box style={[styles.below, railBelow && styles.rail]} />
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, minHeight: LEAST_ROW_HEIGHT, paddingLeft: 14, paddingRight: 12 },
  next: { backgroundColor: colors.wash },
  when: { minWidth: 56, paddingVertical: 11 },
  time: { fontVariant: ["tabular-nums"], letterSpacing: -0.7, lineHeight: 22 },
  track: { alignItems: "center" },
  above: { width: 2, height: 13 },
  below: { width: 2, flexGrow: 1 },
  rail: { backgroundColor: colors.border },
  details: { flex: 1, gap: 2, paddingVertical: 11 },
});
