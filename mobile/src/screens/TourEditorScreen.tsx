import type { ReactElement } from "react";

import { NewTour } from "../components/editor/NewTour";
import { TourPlan } from "../components/editor/TourPlan";
import { MissingTour } from "../components/MissingTour";
import { useTourCopy } from "../hooks/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function TourEditorScreen({ navigation, route }: ScreenProps<"TourEditor">): ReactElement {
  const tourId = route.params?.tourId;
  const copy = useTourCopy(tourId);
  if (!tourId) return <NewTour onCreated={(id) => navigation.setParams({ tourId: id })} />;
  return copy ? <TourPlan key={tourId} copy={copy} /> : <MissingTour tourId={tourId} />;
}
