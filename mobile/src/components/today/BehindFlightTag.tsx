import { hasLanded, isCancelled } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useItinerary } from "../../hooks/today/useItinerary";
import { momentText } from "../../utils/eventText";
import { Tag } from "../ui/Tag";

type Props = { event: TourEvent; large?: boolean };

/** Warns that my late or cancelled flight will not get me to this event in time. */
export function BehindFlightTag({ event, large }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const flight = useItinerary(event.tourId)?.behind.get(event.id);
  if (!flight || hasLanded(flight.event)) return null;
  if (isCancelled(flight.event)) return <Tag large={large} tone="danger" label={t("today.card.cutOff")} />;
  const date = dateOf(event.startLocal ?? event.date);
  const label =
    flight.end === null
      ? t("today.card.heldNoTime")
      : t("today.card.held", { time: momentText(format, toLocal(flight.end, event.timezone), date) });
  return <Tag large={large} tone="changed" icon="warning" label={label} />;
}
