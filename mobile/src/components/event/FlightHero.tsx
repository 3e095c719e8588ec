import { lengthOf, startDateOf } from "@lobbycall/domain/editor/retime";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import type { Flag, TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BigTime } from "./BigTime";
import { Doubted } from "./Doubted";
import { FlightStatusTag } from "./FlightStatusTag";
import { useFormat } from "../../hooks/app/useFormat";
import { colors } from "../../theme";
import { dayMark, joined } from "../../utils/eventText";
import { ChangeTags } from "../changes/ChangeTags";
import { OpenTicketButton } from "../documents/OpenTicketButton";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** On a narrower phone, two big times and their zones do not fit side by side. */
const ROOM_FOR_BIG = 375;

type EndProps = { event: TourEvent; local: string | null; zone: string; flags: Flag[]; align?: "right" };

function FlightEnd({ event, local, zone, flags, align }: EndProps): ReactElement {
  const format = useFormat();
  const font = useWindowDimensions().width >= ROOM_FOR_BIG ? "big" : "h1";
  return (
    <Column grow style={align && styles.right}>
      <Doubted event={event} flags={flags} style={align && styles.end}>
        <BigTime local={local} zone={zone} font={font} align={align} struck={event.cancelled} />
      </Doubted>
      {local !== null && (
        <Text font="sub" align={align}>
          {joined([format.day(dateOf(local)), dayMark(local, startDateOf(event))], " ")}
        </Text>
      )}
    </Column>
  );
}

export function FlightHero({ event }: { event: TourEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const length = lengthOf(event);
  return (
    <Card hero={!event.cancelled} gap={6}>
      <Row gap={6}>
        <Column>
          <Text font="caption">{t("event.from")}</Text>
          <Text font="h1">{airportCodeIn(event.locationName)}</Text>
        </Column>
        <View style={styles.path} />
        <Icon name="airplane" color="primary" />
        <Text font="label" color="primary">
          {length !== null && format.duration(length)}
        </Text>
        <View style={styles.path} />
        <Column style={styles.right}>
          <Text font="caption">{t("event.to")}</Text>
          <Text font="h1">{airportCodeIn(event.destinationName)}</Text>
        </Column>
      </Row>
      <Row align="top">
        <FlightEnd
          event={event}
          local={event.startLocal}
          zone={event.timezone}
          flags={["startLocal", "timezone"]}
        />
        <FlightEnd
          event={event}
          local={event.endLocal}
          zone={endZone(event)}
          flags={["endLocal", "endTimezone"]}
          align="right"
        />
      </Row>
      <Row wrap gap={4}>
        <FlightStatusTag event={event} large />
        <ChangeTags event={event} variant="card" />
      </Row>
      <OpenTicketButton event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  path: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.sky },
  right: { alignItems: "flex-end" },
  end: { justifyContent: "flex-end" },
});
