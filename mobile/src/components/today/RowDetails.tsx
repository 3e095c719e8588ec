import type { DayRow } from "@lobbycall/domain/day/day";
import { isStay } from "@lobbycall/domain/day/itinerary";
import { expectedEndLocal, expectedStartLocal } from "@lobbycall/domain/flights/status";
import { type Flag, isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BehindFlightTag } from "./BehindFlightTag";
import { Detail } from "./Detail";
import { JourneyEnds } from "./JourneyEnds";
import type { Color } from "../../theme";
import { rowTitle } from "../../utils/dayText";
import {
  airportsText,
  carrierText,
  dayMark,
  destinationText,
  joined,
  originText,
} from "../../utils/eventText";
import { ChangeTags } from "../changes/ChangeTags";
import { TicketSavedTag } from "../documents/TicketSavedTag";
import { isDoubted } from "../event/Doubted";
import { FlightStatusTag } from "../event/FlightStatusTag";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** These have no line of their own for a tag to follow. */
const OTHER_FIELDS: Flag[] = ["date", "timezone", "endLocal", "endTimezone", "notes"];

export type RowSubject = Pick<DayRow, "kind" | "event">;

type Props = RowSubject & { color: Color; travellers: string };

function expectedEnds(event: TourEvent) {
  const [startLocal, endLocal] = [expectedStartLocal(event), expectedEndLocal(event)];
  return startLocal && endLocal ? { startLocal, endLocal } : null;
}

export function RowDetails({ color, travellers, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { event } = row;
  const { startLocal, endLocal, date, type } = event;
  const ends = isJourney(type) ? expectedEnds(event) : null;
  const hasFinish = endLocal !== null && !isJourney(type) && !isStay(event);
  const until =
    hasFinish &&
    t("today.row.until", {
      time: joined([timeOf(endLocal), dayMark(endLocal, dateOf(startLocal ?? date))], " "),
    });
  // The inset has both airports' codes, and their full names would take four lines.
  const [origin, destination] =
    ends && airportsText(event) ? [] : [originText(event), destinationText(event)];
  const isPlaceDoubted = isDoubted(event, ["locationName", "address"]);
  const place = joined([origin, !isPlaceDoubted && until]);
  const carrier = carrierText(event);
  return (
    <>
      <Detail event={event} fields={["title"]} text={rowTitle(t, row)} font="h4" color={color} />
      <Detail event={event} fields={startLocal ? ["startLocal", ...OTHER_FIELDS] : OTHER_FIELDS} />
      <Row wrap gap={2} style={styles.facts}>
        <Detail
          event={event}
          fields={["carrier", "flightNumber"]}
          text={carrier && place ? `${carrier} ·` : carrier}
        />
        <Detail event={event} fields={["locationName", "address"]} text={place} />
        <Detail
          event={event}
          fields={["destinationName", "destinationAddress"]}
          text={destination && `→ ${destination}`}
        />
        {!!until && isPlaceDoubted && <Text font="sub">{until}</Text>}
        {event.flightStatus && <FlightStatusTag event={event} />}
        <BehindFlightTag event={event} />
        <ChangeTags event={event} variant="row" />
        <TicketSavedTag event={event} />
      </Row>
      {travellers !== "" && (
        <Row gap={4}>
          <Icon name="people" size={14} color="muted" />
          <Text font="sub">{travellers}</Text>
        </Row>
      )}
      {ends && <JourneyEnds event={event} color={color} {...ends} />}
    </>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: 6 } });
