import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { FlightState } from "@lobbycall/domain/schemas/flight";
import { timeOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme";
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

/** Only a delay or a cancellation is news enough for a row or the card. */
export function FlightStatusTag({ event: { flightStatus, timezone }, large }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (flightStatus?.status !== "delayed" && flightStatus?.status !== "cancelled") return null;
  const { status, estDeparture } = flightStatus;
  const label =
    status === "delayed" && estDeparture
      ? t("event.flight.delayedTo", { time: timeOf(toLocal(Date.parse(estDeparture), timezone)) })
      : t(`event.flight.states.${status}`);
  return <Tag {...FLIGHT_LOOKS[status]} label={label} large={large} />;
}
