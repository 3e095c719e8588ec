import type { Timed } from "@lobbycall/domain/day/order";
import { expectedStartLocal } from "@lobbycall/domain/flights/status";
import { countdownOf, type Step } from "@lobbycall/domain/journey/steps";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BehindFlightTag } from "./BehindFlightTag";
import { Detail } from "./Detail";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import { colors, sizes } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import {
  airportsText,
  countdownText,
  destinationText,
  joined,
  momentText,
  originText,
  timeText,
  zoneText,
} from "../../utils/eventText";
import { ChangeTags } from "../changes/ChangeTags";
import { PhoneButton } from "../contacts/PhoneButtons";
import { TicketChips } from "../documents/TicketChips";
import { FlightStatusTag } from "../event/FlightStatusTag";
import { AddressActions } from "../handoff/AddressActions";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type ComingProps = {
  label: string;
  event: TourEvent;
  /** The line spells out its date and its zone unless they are these. */
  dateInView: string;
  zoneInView?: string;
  onPress?: () => void;
  children?: ReactNode;
};

export function ComingLine({ dateInView, zoneInView, children, ...line }: ComingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { event } = line;
  const { timezone, date } = event;
  const startLocal = expectedStartLocal(event);
  const when = startLocal
    ? joined(
        [
          momentText(format, startLocal, dateInView),
          timezone !== zoneInView && zoneText(startLocal, timezone),
        ],
        " ",
      )
    : joined([date !== dateInView && format.day(date), t("today.card.noTime")], ", ");
  return (
    <Line {...line} where={airportsText(event)} when={when}>
      {children}
      <Detail event={event} fields={startLocal ? ["date", "startLocal"] : ["date"]}>
        <FlightStatusTag event={event} />
        <BehindFlightTag event={event} />
        <ChangeTags event={event} variant="row" />
      </Detail>
    </Line>
  );
}

/** How long until a call time, and where it is. */
export function CallFacts({ call, now }: { call: Step; now: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { event } = call;
  const countdown = countdownOf(call, now);
  const place = originText(event);
  return (
    <Row wrap gap={0} style={styles.facts}>
      {countdown !== null && (
        <Text font="strong" color="primary">
          {countdownText({ t, format }, countdown, event.timezone, now)}
        </Text>
      )}
      <Detail
        event={event}
        fields={event.address ? ["locationName", "address"] : ["locationName"]}
        text={place}
        color="body"
      />
    </Row>
  );
}

type UnderWayProps = {
  journey: Timed;
  today: string;
  /** Adds the address actions of where it goes. */
  canFollow: boolean;
};

export function UnderWayLine({ journey: { event, end }, today, canFollow }: UnderWayProps): ReactElement {
  const { t } = useTranslation();
  const zone = endZone(event);
  const destination = destinationText(event);
  return (
    <Line
      label={t("today.card.underWay")}
      event={event}
      where={airportsText(event) ?? (destination && `→ ${destination}`)}
      when={end === null ? "" : t("today.card.arrives", { time: timeText(toLocal(end, zone), zone, today) })}
      foot={canFollow && <AddressActions event={event} end="destination" variant="row" />}
    />
  );
}

type Props = Pick<ComingProps, "label" | "event" | "onPress" | "children"> & {
  where: string | null;
  when: string;
  foot?: ReactNode;
};

function Line({ label, event, where, when, onPress, foot, children }: Props): ReactElement {
  const openEvent = useOpenEvent();
  const name = (where && event.flightNumber) || event.title;
  return (
    <Row wrap gap={0} style={styles.line}>
      <Touchable onPress={onPress ?? (() => openEvent(event))} style={styles.target}>
        <Icon name={EVENT_LOOKS[event.type].icon} size={16} color="primary" />
        <Column grow>
          <Row wrap gap={0} style={styles.words}>
            <Text font="sub" color="body">
              {label} <Text font="label">{name}</Text> {where ?? (when && "·")}
            </Text>
            {when !== "" && <Text font="label">{when}</Text>}
          </Row>
          {children}
        </Column>
      </Touchable>
      <TicketChips event={event} />
      <PhoneButton action="call" variant="icon" name={event.contactName} phone={event.contactPhone} />
      {!!foot && <Column style={styles.foot}>{foot}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The edges overlap, so that two lines share one and the card clips the outermost.
  line: {
    justifyContent: "flex-end",
    columnGap: 6,
    marginTop: -1,
    paddingLeft: 16,
    paddingRight: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.sky,
    backgroundColor: colors.wash,
  },
  foot: { width: "100%", paddingRight: 4, paddingBottom: 10 },
  facts: { columnGap: 8 },
  words: { columnGap: 4 },
  target: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: 160,
    gap: 6,
    minHeight: sizes.touch + 2,
    paddingVertical: 6,
  },
});
