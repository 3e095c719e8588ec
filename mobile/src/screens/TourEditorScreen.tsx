import type { ReactElement } from "react";

import { MissingTour } from "../components/MissingTour";
import { NewTour } from "../components/tourEditor/NewTour";
import { TourPlan } from "../components/tourEditor/TourPlan";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function TourEditorScreen({ navigation, route }: ScreenProps<"TourEditor">): ReactElement {
  const tourId = route.params?.tourId;
  const copy = useTourCopy(tourId);
  if (!tourId) return <NewTour onCreated={(id) => navigation.setParams({ tourId: id })} />;
  return copy ? <TourPlan key={tourId} copy={copy} /> : <MissingTour tourId={tourId} />;
}
