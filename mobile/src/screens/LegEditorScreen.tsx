import { mayNow } from "@lobbycall/domain/access/permissions";
import { blankLeg } from "@lobbycall/domain/editor/plan";
import { dateInput } from "@lobbycall/domain/inputs/fields";
import type { LegFields } from "@lobbycall/domain/inputs/leg";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";

import { NotEditable } from "../components/form/NotEditable";
import { LegEditor } from "../components/legEditor/LegEditor";
import { MissingTour } from "../components/MissingTour";
import { useOpened } from "../hooks/form/useOpened";
import { useToday } from "../hooks/today/useToday";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps, StackRoutes } from "../types/navigation";

function legToEdit(
  { tour, legs }: TourCopy,
  { legId, date }: StackRoutes["LegEditor"],
  today: string,
): LegFields | undefined {
  if (legId) return legs.find((leg) => leg.id === legId);
  return blankLeg(legs, { date: today, timezone: tour.defaultTimezone }, dateInput.safeParse(date).data);
}

export function LegEditorScreen({ route: { params } }: ScreenProps<"LegEditor">): ReactElement {
  const copy = useTourCopy(params.tourId);
  const today = useToday(params.tourId);
  const isAllowed = copy && mayNow(copy.tour, "plan");
  const opened = useOpened(isAllowed ? legToEdit(copy, params, today) : undefined);

  if (copy && opened) return <LegEditor copy={copy} opened={opened} legId={params.legId} today={today} />;
  return copy && !isAllowed ? <NotEditable tour={copy.tour} /> : <MissingTour tourId={params.tourId} />;
}
