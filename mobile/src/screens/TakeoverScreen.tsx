import { mayNow } from "@lobbycall/domain/access/permissions";
import { type ReactElement, useDeferredValue } from "react";

import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { TakeoverForm } from "../components/parties/TakeoverForm";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function TakeoverScreen({ route }: ScreenProps<"Replace" | "SameSchedule">): ReactElement {
  const { tourId, userId } = route.params;
  const way = route.name === "Replace" ? "replace" : "same";
  // Its own save closes it, and must not wait for it to be drawn again.
  const copy = useDeferredValue(useTourCopy(tourId));
  const member = copy?.members.find((one) => one.userId === userId);
  const isPossible = member ? member.role !== "promoter" : way === "replace";
  if (!copy || !isPossible) return <MissingTour tourId={tourId} />;
  if (!mayNow(copy.tour, "plan")) return <NotEditable tour={copy.tour} />;
  return <TakeoverForm key={userId} copy={copy} way={way} userId={userId} />;
}
