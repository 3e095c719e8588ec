import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { toInstant } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { type Color, colors, radii } from "../../theme";
import { joined, zoneText } from "../../utils/eventText";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; startLocal: string; endLocal: string; color: Color };

/** Both ends of a journey, each in its own zone, and how long it really takes. */
export function JourneyEnds({ event, startLocal, endLocal, color }: Props): ReactElement {
  const format = useFormat();
  const length = toInstant(endLocal, endZone(event)) - toInstant(startLocal, event.timezone);
  return (
    <View style={styles.inset}>
      <Row wrap spread gap={0} style={styles.times}>
        <Text font="h3" color={color}>
          {timeOf(startLocal)}
        </Text>
        <Row gap={4} style={styles.path}>
          <View style={styles.line} />
          <Text font="tag" color="primary">
            {format.duration(length)}
          </Text>
          <View style={styles.line} />
        </Row>
        <Text font="h3" color={color}>
          {timeOf(endLocal)}
        </Text>
      </Row>
      <Row spread align="top">
        <Text font="caption">
          {joined([airportCodeIn(event.locationName), zoneText(startLocal, event.timezone)])}
        </Text>
        <Text font="caption" align="right">
          {joined([
            airportCodeIn(event.destinationName),
            zoneText(endLocal, endZone(event), dateOf(startLocal)),
          ])}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    marginTop: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  times: { columnGap: 4 },
  path: { flexGrow: 1 },
  line: { flexGrow: 1, height: 2, borderRadius: 1, backgroundColor: colors.path },
});
