import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { toInstant } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Box } from "../../device/elements";
import { useFormat } from "../../hooks/app/useFormat";
import { type Color, colors, radii, TIGHT_SCALING } from "../../theme";
import { joined, zoneText } from "../../utils/eventText";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; startLocal: string; endLocal: string; color: Color };

/** Both ends of a journey, each in its own zone, and how long it really takes. */
export function JourneyEnds({ event, startLocal, endLocal, color }: Props): ReactElement {
  const format = useFormat();
  const length = toInstant(endLocal, endZone(event)) - toInstant(startLocal, event.timezone);
  const start = zoneText(startLocal, event.timezone);
  const end = zoneText(endLocal, endZone(event), dateOf(startLocal));
  return (
    <Row wrap gap={4} style={styles.inset}>
      <Box>
        <Text font="h3" color={color}>
          {timeOf(startLocal)}
        </Text>
        <Text font="caption">{joined([airportCodeIn(event.locationName), start])}</Text>
      </Box>
      <Row gap={2} style={styles.path}>
        <Box style={styles.line} />
        <Text font="tag" color="primary" align="center" maxFontSizeMultiplier={TIGHT_SCALING}>
          {format.duration(length).replace(/ (?=\d)/g, "\n")}
        </Text>
        <Box style={styles.line} />
      </Row>
      <Box style={styles.arrival}>
        <Text font="h3" color={color}>
          {timeOf(endLocal)}
        </Text>
        <Text font="caption">{joined([airportCodeIn(event.destinationName), end])}</Text>
      </Box>
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: {
    marginTop: 6,
    paddingVertical: 6,
    paddingHorizontal: 8,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  arrival: { alignItems: "flex-end", marginLeft: "auto" },
  // Without a basis, its growing lines would take a whole row on a phone.
  path: { flexGrow: 1, flexBasis: 44 },
  line: { flexGrow: 1, height: 2, borderRadius: 1, backgroundColor: colors.path },
});
