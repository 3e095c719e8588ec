import { mayNow } from "@lobbycall/domain/access/permissions";
import { dateInput } from "@lobbycall/domain/inputs/fields";
import { type ReactElement, useDeferredValue } from "react";

import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { EventSelection } from "../components/selection/EventSelection";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function SelectionScreen({ route }: ScreenProps<"Selection">): ReactElement {
  const { tourId, date, legId } = route.params;
  // Its own save closes it, and must not wait for it to be drawn again.
  const copy = useDeferredValue(useTourCopy(tourId));
  if (!copy) return <MissingTour tourId={tourId} />;
  if (!mayNow(copy.tour, "plan")) return <NotEditable tour={copy.tour} />;
  return <EventSelection copy={copy} date={dateInput.safeParse(date).data} legId={legId} />;
}
