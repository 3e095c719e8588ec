import { mayNow } from "@lobbycall/domain/access/permissions";
import { shownStatus } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { toLocal } from "@lobbycall/domain/time/zones";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FlightReportSheet } from "./FlightReportSheet";
import { FLIGHT_LOOKS } from "./FlightStatusTag";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { dayAndTime } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; tour: Tour };

export function FlightStatusCard({ event, tour }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isReporting, setReporting] = useState(false);
  const known = shownStatus(event);
  const state = known?.status ?? "unknown";

  return (
    <Card gap={10} testID="flight-status">
      <Row wrap spread>
        <Text font="h4" heading={2}>
          {t("event.flight.title")}
        </Text>
        <Tag large {...FLIGHT_LOOKS[state]} label={t(`event.flight.states.${state}`)} />
      </Row>
      {known && (
        <Column gap={2}>
          {known.estDeparture !== null && state !== "cancelled" && (
            <Text font="value">
              {`${t("event.flight.estimate")}: ${dayAndTime(format, toLocal(Date.parse(known.estDeparture), event.timezone), event.timezone)}`}
            </Text>
          )}
          <Text font="sub">
            {t(known.source === "tour" ? "event.flight.byPerson" : "event.flight.byOperator", {
              name: known.reportedByName ?? t("common.someone"),
              age: format.ago(known.fetchedAt, now),
            })}
          </Text>
        </Column>
      )}
      <Note text={t("event.flight.disclaimer")} />
      {mayNow(tour, "plan") && (
        <Button
          size="small"
          kind="outline"
          icon="megaphone-outline"
          label={t("event.flight.report")}
          onPress={() => setReporting(true)}
        />
      )}
      {isReporting && <FlightReportSheet event={event} onClose={() => setReporting(false)} />}
    </Card>
  );
}
