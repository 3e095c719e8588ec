import { dayOf } from "@lobbycall/domain/day/day";
import { isJourney } from "@lobbycall/domain/schemas/event";
import { shiftDate } from "@lobbycall/domain/time/dates";
import type { ReactElement, ReactNode } from "react";

import { BackToToday } from "./BackToToday";
import { DayTimeline } from "./DayTimeline";
import { WarmUp } from "../../device/WarmUp";
import type { TourDay } from "../../hooks/today/useTourDay";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { EventDetails } from "../event/EventPage";

const ROWS_ON_A_PHONE = 6;

/** Prepares the browser for the two usual first taps: the next day, and an event. */
export function LikelyNext(tourDay: TourDay): ReactElement {
  return (
    <WarmUp>
      <NextDay {...tourDay} />
      <FirstJourney {...tourDay} />
    </WarmUp>
  );
}

function NextDay(tourDay: TourDay): ReactElement {
  const day = dayOf(tourDay.followed, shiftDate(tourDay.day.date, 1), tourDay.scope);
  return (
    <>
      <DayTimeline {...tourDay} day={day} rowsToDraw={ROWS_ON_A_PHONE} />
      <BackToToday {...tourDay} day={day} />
    </>
  );
}

function FirstJourney({ itinerary, day }: TourDay): ReactNode {
  const copy = useTourCopy(itinerary.tour.id);
  const event = day.rows.find((row) => isJourney(row.event.type))?.event ?? itinerary.events[0];
  return copy && event && <EventDetails event={event} copy={copy} />;
}
