import type { ReactElement } from "react";

import { EventPage } from "../components/event/EventPage";
import { MissingTour } from "../components/MissingTour";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function EventScreen({ route }: ScreenProps<"Event">): ReactElement {
  const { tourId, eventId } = route.params;
  const copy = useTourCopy(tourId);
  return copy ? <EventPage key={eventId} copy={copy} eventId={eventId} /> : <MissingTour tourId={tourId} />;
}
