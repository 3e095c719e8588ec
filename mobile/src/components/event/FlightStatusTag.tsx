import { hasLanded, lateTimes, shownStatus } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { FlightState } from "@lobbycall/domain/schemas/flight";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { Tone } from "../../theme";
import { estimateText, momentText, zoneAt } from "../../utils/eventText";
import type { IconName } from "../ui/Icon";
import { Tag } from "../ui/Tag";

export const FLIGHT_LOOKS: Record<FlightState, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: "saved", icon: "checkmark-circle" },
  delayed: { tone: "changed", icon: "time" },
  departed: { tone: "primary", icon: "airplane" },
  landed: { tone: "saved", icon: "flag" },
  cancelled: { tone: "danger", icon: "close-circle" },
  unknown: { tone: "neutral", icon: "help-circle" },
};

type Props = { event: TourEvent; large?: boolean };

/** Only a delay, with the arrival that follows from it, or a cancellation is news enough for a row or the card. */
export function FlightStatusTag({ event, large }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const known = shownStatus(event);
  if (!known || hasLanded(event)) return null;
  const { status, estDeparture } = known;
  const label =
    status === "delayed" && estDeparture
      ? t("event.flight.delayedTo", { time: estimateText(format, estDeparture, event) })
      : t(`event.flight.states.${status}`);
  const end = lateTimes(event)?.end;
  const arrival = end ? toLocal(end, endZone(event)) : null;
  const day = dateOf(event.startLocal ?? event.date);
  const time = arrival && `${momentText(format, arrival, day)} ${zoneAt(arrival, endZone(event))}`;
  return (
    <>
      {(status === "delayed" || status === "cancelled") && (
        <Tag {...FLIGHT_LOOKS[status]} label={label} large={large} />
      )}
      {time !== null && <Tag tone="changed" label={t("event.flight.lands", { time })} large={large} />}
    </>
  );
}
