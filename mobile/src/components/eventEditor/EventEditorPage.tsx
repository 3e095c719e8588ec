import { mayNow } from "@lobbycall/domain/access/permissions";
import { blankEvent } from "@lobbycall/domain/editor/eventForm";
import { legFor } from "@lobbycall/domain/editor/plan";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { dateInput } from "@lobbycall/domain/inputs/fields";
import { eventTypeSchema } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { memo, type ReactElement } from "react";

import { EventEditor } from "./EventEditor";
import { useOpened } from "../../hooks/form/useOpened";
import type { EditorTarget } from "../../hooks/plan/useEditorPane";
import { useToday } from "../../hooks/today/useToday";
import { NotEditable } from "../form/NotEditable";
import { MissingTour } from "../MissingTour";
import { NoLegs } from "../tourEditor/NoLegs";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";

function eventToEdit(
  { legs, events }: TourCopy,
  target: EditorTarget,
  today: string,
): EventFields | undefined {
  if (target.eventId) return events.find((event) => event.id === target.eventId);
  const date = dateInput.safeParse(target.date).data;
  const leg = legs.find(({ id }) => id === target.legId) ?? legFor(date ?? today, legs);
  return leg && blankEvent(eventTypeSchema.catch("pickup").parse(target.type), leg, date);
}

type Props = { copy: TourCopy; target: EditorTarget; onLeave?: () => void };

/** The editor, or why there is none. */
export const EventEditorPage = memo(function EventEditorPage({ copy, target, onLeave }: Props): ReactElement {
  const { tour } = copy;
  const { eventId, date } = target;
  const today = useToday(tour.id);
  const isAllowed = mayNow(tour, eventId ? "editEvent" : "plan");
  const opened = useOpened(isAllowed ? eventToEdit(copy, target, today) : undefined);

  if (opened) return <EventEditor copy={copy} opened={opened} eventId={eventId} onLeave={onLeave} />;
  if (!isAllowed) return <NotEditable tour={tour} />;
  if (eventId) return <MissingTour tourId={tour.id} />;
  return (
    <Screen header={<NavHeader leave="cancel" />}>
      <NoLegs tourId={tour.id} date={date} />
    </Screen>
  );
});
