import { expectedStartLocal } from "@lobbycall/domain/flights/status";
import { END_FIELDS, placeOf } from "@lobbycall/domain/handoff/place";
import { countdownOf, endInFront, isCall, type Step } from "@lobbycall/domain/journey/steps";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BehindFlightTag } from "./BehindFlightTag";
import { ContactAndNote } from "./ContactAndNote";
import { Detail, EndAddress } from "./Detail";
import { OtherEnd } from "./OtherEnd";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, radii, TIGHT_SCALING } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { carrierText, countdownText, joined, momentText, zoneText } from "../../utils/eventText";
import { ChangeTags } from "../changes/ChangeTags";
import { TicketChips } from "../documents/TicketChips";
import { FlightStatusTag } from "../event/FlightStatusTag";
import { AddressActions } from "../handoff/AddressActions";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** In a narrower window the icon alone tells the type, so that the countdown keeps its place beside it. */
const NAMES_TYPE_FROM = 375;

type Props = { step: Step; today: string; now: number };

/** What leads the card: a journey, or a call time with no journey close behind it. */
export function NextJourney({ step, today, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  const namesType = useWindowDimensions().width >= NAMES_TYPE_FROM;
  const { event, start } = step;
  const countdown = countdownOf(step, now);
  const end = endInFront(step, now);
  const { name: place } = placeOf(event, end);
  const name = end === "start" ? place : `→ ${place ?? t("event.destination")}`;
  const date = dateOf(expectedStartLocal(event) ?? event.date);
  const title = joined([event.title, carrierText(event)]);
  return (
    <Column style={styles.journey}>
      <Touchable onPress={() => openEvent(event)}>
        <Row wrap spread gap={4} style={styles.head}>
          <Row gap={6} style={namesType && styles.label}>
            <Disc {...EVENT_LOOKS[event.type]} size={28} />
            <Text font="sub" maxFontSizeMultiplier={TIGHT_SCALING}>
              <Text font="strong" color="primary" maxFontSizeMultiplier={TIGHT_SCALING}>
                {t(isCall(step) ? "today.card.callTitle" : "today.card.title")}
              </Text>
              {namesType && ` · ${t(`common.types.${event.type}`)}`}
            </Text>
          </Row>
          {countdown !== null && (
            <View style={styles.countdown}>
              <Text font="h4" color="white">
                {countdownText({ t, format }, countdown, event.timezone, now)}
              </Text>
            </View>
          )}
        </Row>
        {(date !== today || start === null) && (
          <Text font="h2" color="primary" style={styles.date}>
            {format.longDay(date)}
          </Text>
        )}
        <Departure {...step} />
        <Detail event={event} fields={[END_FIELDS[end].name]} text={name ?? title} font="h3" />
        <EndAddress event={event} end={end} />
        <Detail event={event} fields={["date", "timezone"]} />
      </Touchable>
      <Row wrap gap={4} style={styles.title}>
        <View style={styles.label}>
          <Detail event={event} fields={["title", "carrier", "flightNumber"]} text={name && title} />
        </View>
        <TicketChips event={event} />
      </Row>
      <AddressActions event={event} end={end} variant="card" />
      {!isCall(step) && (
        <OtherEnd key={event.id + end} event={event} end={end === "start" ? "destination" : "start"} />
      )}
      <ContactAndNote event={event} />
    </Column>
  );
}

function Departure({ event }: Step): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startLocal: planned, timezone } = event;
  const startLocal = expectedStartLocal(event);
  return (
    <Row wrap spread gap={0} style={styles.departure}>
      {startLocal ? (
        <Row wrap gap={6} align="baseline">
          <Text font="display">{timeOf(startLocal)}</Text>
          <Text font="h4" color="muted">
            {zoneText(startLocal, timezone)}
          </Text>
          {planned !== null && planned !== startLocal && (
            <Text font="sub" struck>
              {t("today.card.planned", { time: momentText(format, planned, dateOf(startLocal)) })}
            </Text>
          )}
        </Row>
      ) : (
        <Text font="big">{t("today.card.noTimeYet")}</Text>
      )}
      <Row wrap gap={4} style={styles.tags}>
        {event.unconfirmedFields.includes("startLocal") && <UnconfirmedTag large />}
        <FlightStatusTag event={event} large />
        <BehindFlightTag event={event} large />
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
