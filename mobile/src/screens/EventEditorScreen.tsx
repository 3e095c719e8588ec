import { mayNow } from "@lobbycall/domain/access/permissions";
import { blankEvent } from "@lobbycall/domain/editor/eventForm";
import { legFor } from "@lobbycall/domain/editor/plan";
import { type EventFields, eventTypeSchema } from "@lobbycall/domain/schemas/event";
import { dateInput } from "@lobbycall/domain/schemas/fields";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";

import { EventEditor } from "../components/eventEditor/EventEditor";
import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { NoLegs } from "../components/tourEditor/NoLegs";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useOpened } from "../hooks/form/useOpened";
import { useToday } from "../hooks/today/useToday";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps, StackRoutes } from "../types/navigation";

function eventToEdit(
  { legs, events }: TourCopy,
  params: StackRoutes["EventEditor"],
  today: string,
): EventFields | undefined {
  if (params.eventId) return events.find((event) => event.id === params.eventId);
  const date = dateInput.safeParse(params.date).data;
  const leg = legs.find(({ id }) => id === params.legId) ?? legFor(date ?? today, legs);
  return leg && blankEvent(eventTypeSchema.catch("pickup").parse(params.type), leg, date);
}

export function EventEditorScreen({ route: { params } }: ScreenProps<"EventEditor">): ReactElement {
  const { tourId, eventId, date } = params;
  const copy = useTourCopy(tourId);
  const today = useToday(tourId);
  const isAllowed = copy && mayNow(copy.tour, eventId ? "editEvent" : "plan");
  const opened = useOpened(isAllowed ? eventToEdit(copy, params, today) : undefined);

  if (copy && opened) return <EventEditor copy={copy} opened={opened} eventId={eventId} />;
  if (copy && !isAllowed) return <NotEditable tour={copy.tour} />;
  if (!copy || eventId) return <MissingTour tourId={tourId} />;
  return (
    <Screen header={<NavHeader leave="cancel" />}>
      <NoLegs tourId={tourId} date={date} />
    </Screen>
  );
}
