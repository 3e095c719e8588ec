import type { ReactElement } from "react";

import { CrewFinder } from "../components/location/CrewFinder";
import { MissingTour } from "../components/MissingTour";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function CompassScreen({ route }: ScreenProps<"Compass">): ReactElement {
  const { tourId, userId } = route.params;
  const copy = useTourCopy(tourId);
  const member = copy?.members.find((other) => other.userId === userId);
  return copy && member ? <CrewFinder copy={copy} member={member} /> : <MissingTour tourId={tourId} />;
}
