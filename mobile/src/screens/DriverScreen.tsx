import type { ReactElement } from "react";

import { DriverSign } from "../components/handoff/DriverSign";
import { MissingTour } from "../components/MissingTour";
import { useEvent } from "../hooks/event/useEvent";
import type { ScreenProps } from "../types/navigation";

export function DriverScreen({ route }: ScreenProps<"Driver">): ReactElement {
  const { tourId, eventId, end } = route.params;
  const event = useEvent(tourId, eventId);
  return event ? <DriverSign event={event} end={end} /> : <MissingTour tourId={tourId} />;
}
