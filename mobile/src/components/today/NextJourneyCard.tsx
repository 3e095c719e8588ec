import { activeItineraries } from "@lobbycall/domain/day/currentTour";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { isTourOver } from "@lobbycall/domain/day/tourDates";
import { earlierElsewhere, journeyCardOf } from "@lobbycall/domain/journey/nextJourney";
import { dateOf } from "@lobbycall/domain/time/dates";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ComingLine, UnderWayLine } from "./CardLines";
import { NextJourney } from "./NextJourney";
import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { sizes } from "../../theme";
import { UnsavedTicketWarning } from "../documents/UnsavedTicketWarning";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Column } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";

type Props = { itinerary: Itinerary; today: string; now: number };

/** Reads from top to bottom in the order of time. It is the same whichever day the list shows. */
export const NextJourneyCard = memo(function NextJourneyCard({
  itinerary,
  today,
  now,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { chooseTour } = useActions();
  const copies = useAppState((state) => state.copies);
  const { next, callTime, untimed, after, underWay } = journeyCardOf(itinerary, now);
  const others = activeItineraries(copies, itinerary.userId).filter(
    ({ tour }) => tour.id !== itinerary.tour.id,
  );
  const elsewhere = earlierElsewhere(next, others, now);
  if (itinerary.events.length === 0 && !elsewhere) return null;

  const cardDate = next ? dateOf(next.event.startLocal ?? next.event.date) : today;
  return (
    <Column gap={sizes.cardGap}>
      <Card testID="next-journey" flush hero={next !== null || underWay.length > 0}>
        {underWay.map((journey) => (
          <UnderWayLine key={journey.event.id} journey={journey} today={today} />
        ))}
        {elsewhere && (
          <ComingLine
            label={t("today.card.elsewhere", { tour: elsewhere.tour.name })}
            event={elsewhere.event}
            dateInView={today}
            onPress={() => chooseTour(elsewhere.tour.id)}
          />
        )}
        {callTime && (
          <ComingLine
            label={t("today.card.first")}
            event={callTime.event}
            dateInView={today}
            zoneInView={next?.event.timezone}
          />
        )}
        {next ? (
          <NextJourney journey={next} today={today} now={now} />
        ) : (
          <NoJourney isOver={isTourOver(itinerary, today)} />
        )}
        {untimed.map((event) => (
          <ComingLine key={event.id} label={t("today.card.also")} event={event} dateInView={cardDate} />
        ))}
        {after && (
          <ComingLine
            label={t("today.card.then")}
            event={after.event}
            dateInView={cardDate}
            zoneInView={next?.event.timezone}
          />
        )}
      </Card>
      {next && <UnsavedTicketWarning events={after ? [next.event, after.event] : [next.event]} />}
    </Column>
  );
});

function NoJourney({ isOver }: { isOver: boolean }): ReactElement {
  const { t } = useTranslation();
  const state = isOver ? "over" : "none";
  return (
    <ListRow
      leading={<Disc icon={isOver ? "flag" : "trail-sign"} />}
      title={t(`today.card.${state}`)}
      sub={t(`today.card.${state}Text`)}
    />
  );
}
