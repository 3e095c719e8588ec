import { may } from "../access/permissions";
import type { Tour } from "../schemas/tour";
import { daysBetween } from "../time/dates";

type Progress =
  | { stage: "undated" | "over" }
  | { stage: "ahead"; daysToGo: number }
  | { stage: "onTheRoad"; day: number; days: number };

/** A promoter's dates are those of their own legs, and say nothing of the tour's. */
export function progressOf(
  { role, startDate, endDate }: Pick<Tour, "role" | "startDate" | "endDate">,
  today: string,
): Progress {
  if (!startDate || !endDate || !may(role, "seeEverything")) return { stage: "undated" };
  if (today < startDate) return { stage: "ahead", daysToGo: daysBetween(today, startDate) };
  if (today > endDate) return { stage: "over" };
  return {
    stage: "onTheRoad",
    day: daysBetween(startDate, today) + 1,
    days: daysBetween(startDate, endDate) + 1,
  };
}
