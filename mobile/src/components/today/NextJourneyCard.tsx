import { activeItineraries } from "@lobbycall/domain/day/currentTour";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { isTourOver } from "@lobbycall/domain/day/tourDates";
import { expectedStartLocal } from "@lobbycall/domain/flights/status";
import { earlierElsewhere, journeyCardOf } from "@lobbycall/domain/journey/nextJourney";
import { isCall, isCutOff, type Step } from "@lobbycall/domain/journey/steps";
import { dateOf } from "@lobbycall/domain/time/dates";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CancelledEventsBanner, CancelledFlightBanner } from "./CardBanner";
import { CallFacts, ComingLine, UnderWayLine } from "./CardLines";
import { NextJourney } from "./NextJourney";
import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { sizes } from "../../theme";
import { GotIt } from "../changes/GotIt";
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
  const { cancelled, cancelledEvents, underWay, toFollow, waiting, before, next, untimed, after } =
    journeyCardOf(itinerary, now);
  const others = activeItineraries(copies, itinerary.userId).filter(
    ({ tour }) => tour.id !== itinerary.tour.id,
  );
  const elsewhere = earlierElsewhere(next, others, now);
  if (itinerary.events.length === 0 && !elsewhere) return null;

  // The van that was to meet a cancelled flight is only a line, so that the banner is what is read.
  const lead = next && !isCutOff(next) ? next : null;
  const following = next && !lead ? [next, ...after] : after;
  const cardDate = lead ? dateOf(expectedStartLocal(lead.event) ?? lead.event.date) : today;
  const needTickets = [...waiting, ...(next ? [next] : []), ...after].filter((step) => !isCutOff(step));
  const steps = [...underWay, ...waiting, ...before, ...(next ? [next] : []), ...after];
  const lineOf = (label: string, dateInView: string, step: Step) => (
    <ComingLine
      key={step.event.id}
      label={label}
      event={step.event}
      dateInView={dateInView}
      zoneInView={lead?.event.timezone}
    >
      {isCall(step) && <CallFacts call={step} now={now} />}
    </ComingLine>
  );
  return (
    <Column gap={sizes.cardGap}>
      <Card testID="next-journey" flush hero={next !== null || underWay.length > 0}>
        {cancelled.map((event) => (
          <CancelledFlightBanner key={event.id} event={event} />
        ))}
        <CancelledEventsBanner events={cancelledEvents} />
        {underWay.map((journey) => (
          <UnderWayLine
            key={journey.event.id}
            journey={journey}
            today={today}
            canFollow={journey.event === toFollow}
          />
        ))}
        {waiting.map((step) => lineOf(t("today.card.waiting"), today, step))}
        {elsewhere && (
          <ComingLine
            label={t("today.card.elsewhere", { tour: elsewhere.tour.name })}
            event={elsewhere.event}
            dateInView={today}
            onPress={() => chooseTour(elsewhere.tour.id)}
          />
        )}
        {before.map((step) =>
          lineOf(t(step.behind ? "today.card.meanwhile" : "today.card.first"), today, step),
        )}
        {lead ? (
          <NextJourney step={lead} today={today} now={now} />
        ) : (
          cancelled.length + waiting.length + following.length === 0 && (
            <NoJourney isOver={isTourOver(itinerary, today)} />
          )
        )}
        {untimed.map((event) => (
          <ComingLine key={event.id} label={t("today.card.also")} event={event} dateInView={cardDate} />
        ))}
        {following.map((step) => lineOf(t("today.card.then"), cardDate, step))}
        <GotIt
          tourId={itinerary.tour.id}
          events={[...cancelled, ...cancelledEvents, ...untimed, ...steps.map(({ event }) => event)]}
        />
      </Card>
      <UnsavedTicketWarning events={needTickets.map(({ event }) => event)} />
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
