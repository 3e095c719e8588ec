import type { Timed } from "@lobbycall/domain/day/order";
import { flightBefore } from "@lobbycall/domain/day/route";
import { hasLanded, isCancelled } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { itineraryIn } from "../../hooks/today/useItinerary";
import { momentText } from "../../utils/eventText";
import { Tag } from "../ui/Tag";

type Props = { event: TourEvent; large?: boolean };

/** Warns that my late or cancelled flight will not get me to this event in time. */
export function BehindFlightTag({ event, large }: Props): ReactElement | null {
  const flight = useAppState((state) => {
    const itinerary = itineraryIn(state, event.tourId);
    return itinerary && flightBefore(itinerary, event);
  });
  return flight && !hasLanded(flight.event) ? <Warning event={event} large={large} flight={flight} /> : null;
}

function Warning({ event, large, flight }: Props & { flight: Timed }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (isCancelled(flight.event)) return <Tag large={large} tone="danger" label={t("today.card.cutOff")} />;
  const date = dateOf(event.startLocal ?? event.date);
  const label =
    flight.end === null
      ? t("today.card.heldNoTime")
      : t("today.card.held", { time: momentText(format, toLocal(flight.end, event.timezone), date) });
  return <Tag large={large} tone="changed" icon="warning" label={label} />;
}
