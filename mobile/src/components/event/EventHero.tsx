import { isListedNightBefore } from "@lobbycall/domain/edits/eventRules";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { shiftDate } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BigTime } from "./BigTime";
import { Doubted } from "./Doubted";
import { PlaceBlock } from "./PlaceBlock";
import { useFormat } from "../../hooks/app/useFormat";
import { ChangeTags } from "../changes/ChangeTags";
import { OpenTicketButton } from "../documents/OpenTicketButton";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";

export function EventHero({ event }: { event: TourEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card hero={!event.cancelled} gap={10}>
      <Column gap={4}>
        <Row wrap spread gap={4}>
          <Doubted event={event} flags={["startLocal", "timezone"]}>
            <BigTime local={event.startLocal} zone={event.timezone} struck={event.cancelled} />
          </Doubted>
          <Row wrap gap={4}>
            {isListedNightBefore(event) && (
              <Tag
                large
                tone="ink"
                icon="moon"
                label={t("event.afterMidnight", { day: format.day(shiftDate(event.date, 1)) })}
              />
            )}
            <ChangeTags event={event} variant="card" />
          </Row>
        </Row>
        <PlaceBlock event={event} end="start" variant="full" />
      </Column>
      {isJourney(event.type) && <OpenTicketButton event={event} />}
    </Card>
  );
}
