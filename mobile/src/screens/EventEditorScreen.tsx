import type { ReactElement } from "react";

import { MissingTour } from "../components/MissingTour";
import { PlanAndEditor } from "../components/plan/PlanAndEditor";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function EventEditorScreen({ route: { params } }: ScreenProps<"EventEditor">): ReactElement {
  const copy = useTourCopy(params.tourId);
  return copy ? <PlanAndEditor copy={copy} first={params} /> : <MissingTour tourId={params.tourId} />;
}
