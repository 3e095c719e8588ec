import { placeOf } from "@lobbycall/domain/handoff/place";
import { isHeldBack } from "@lobbycall/domain/journey/delays";
import type { Journey } from "@lobbycall/domain/journey/nextJourney";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Detail } from "./Detail";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, radii, TIGHT_SCALING } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import {
  addressUnderName,
  carrierText,
  countdownText,
  joined,
  momentText,
  zoneText,
} from "../../utils/eventText";
import { ChangeTags } from "../changes/ChangeTags";
import { TicketChips } from "../documents/TicketChips";
import { FlightStatusTag } from "../event/FlightStatusTag";
import { AddressActions } from "../handoff/AddressActions";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { Tag, UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { journey: Journey; today: string; now: number };

export function NextJourney({ journey, today, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  const { event, start } = journey;
  const { name, address } = placeOf(event, "start");
  const date = dateOf(event.startLocal ?? event.date);
  const title = joined([event.title, carrierText(event)]);
  return (
    <Column style={styles.journey}>
      <Touchable onPress={() => openEvent(event)}>
        <Row wrap gap={4} style={styles.head}>
          <Row style={styles.label}>
            <Disc {...EVENT_LOOKS[event.type]} size={28} />
            <Text font="sub" maxFontSizeMultiplier={TIGHT_SCALING}>
              <Text font="strong" color="primary" maxFontSizeMultiplier={TIGHT_SCALING}>
                {t("today.card.title")}
              </Text>
              {` · ${t(`common.types.${event.type}`)}`}
            </Text>
          </Row>
          {start !== null && (
            <View style={styles.countdown}>
              <Text font="h4" color="white">
                {countdownText({ t, format }, start, event.timezone, now)}
              </Text>
            </View>
          )}
        </Row>
        {(date !== today || start === null) && (
          <Text font="h2" color="primary" style={styles.date}>
            {format.longDay(date)}
          </Text>
        )}
        <Departure {...journey} />
        <Detail event={event} fields={["locationName"]} text={name ?? title} font="h3" />
        <Detail event={event} fields={["address"]} text={addressUnderName({ name, address })} font="body" />
        <Detail event={event} fields={["date", "timezone", "destinationName", "destinationAddress"]} />
      </Touchable>
      <Row wrap gap={4} style={styles.title}>
        <View style={styles.label}>
          <Detail event={event} fields={["title", "carrier", "flightNumber"]} text={name && title} />
        </View>
        <TicketChips event={event} />
      </Row>
      <AddressActions event={event} end="start" variant="card" />
    </Column>
  );
}

function Departure({ event, start }: Journey): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startLocal, timezone } = event;
  const heldUntil = start !== null && isHeldBack({ event, start }) && toLocal(start, timezone);
  return (
    <Row wrap spread gap={0} style={styles.departure}>
      {startLocal ? (
        <Row wrap gap={6} align="baseline">
          <Text font="display">{timeOf(startLocal)}</Text>
          <Text font="h4" color="muted">
            {zoneText(startLocal, timezone)}
          </Text>
        </Row>
      ) : (
        <Text font="big">{t("today.card.noTimeYet")}</Text>
      )}
      <Row wrap gap={4} style={styles.tags}>
        {event.unconfirmedFields.includes("startLocal") && <UnconfirmedTag large />}
        <FlightStatusTag event={event} large />
        {heldUntil && (
          <Tag
            large
            tone="changed"
            label={t("today.card.held", { time: momentText(format, heldUntil, event.date) })}
          />
        )}
        <ChangeTags event={event} variant="card" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  journey: { paddingVertical: 12, paddingHorizontal: 16 },
  head: { marginBottom: 3 },
  label: { flexGrow: 1, flexBasis: 140 },
  countdown: {
    justifyContent: "center",
    minHeight: 30,
    maxWidth: "100%",
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  date: { marginTop: 5 },
  title: { marginBottom: 8 },
  departure: { columnGap: 8 },
  tags: { paddingVertical: 3 },
});
