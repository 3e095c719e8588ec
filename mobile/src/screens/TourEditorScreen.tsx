import type { ReactElement } from "react";

import { MissingTour } from "../components/MissingTour";
import { PlanAndEditor } from "../components/plan/PlanAndEditor";
import { NewTour } from "../components/tourEditor/NewTour";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function TourEditorScreen({ navigation, route }: ScreenProps<"TourEditor">): ReactElement {
  const tourId = route.params?.tourId;
  const copy = useTourCopy(tourId);
  if (!tourId) return <NewTour onCreated={(id) => navigation.setParams({ tourId: id })} />;
  return copy ? <PlanAndEditor key={tourId} copy={copy} /> : <MissingTour tourId={tourId} />;
}
