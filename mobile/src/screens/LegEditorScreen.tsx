import { mayNow } from "@lobbycall/domain/access/permissions";
import { blankLeg } from "@lobbycall/domain/editor/plan";
import { dateInput } from "@lobbycall/domain/schemas/fields";
import type { LegFields } from "@lobbycall/domain/schemas/leg";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";

import { LegEditor } from "../components/editor/LegEditor";
import { NotEditable } from "../components/editor/NotEditable";
import { useOpened } from "../components/editor/useOpened";
import { MissingTour } from "../components/MissingTour";
import { useToday } from "../hooks/useToday";
import { useTourCopy } from "../hooks/useTourCopy";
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
