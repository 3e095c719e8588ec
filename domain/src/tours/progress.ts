import type { Tour } from "../schemas/tour";
import { daysBetween } from "../time/dates";

type Progress =
  | { stage: "undated" | "over" }
  | { stage: "ahead"; daysToGo: number }
  | { stage: "onTheRoad"; day: number; days: number };

export function progressOf(
  { startDate, endDate }: Pick<Tour, "startDate" | "endDate">,
  today: string,
): Progress {
  if (!startDate || !endDate) return { stage: "undated" };
  if (today < startDate) return { stage: "ahead", daysToGo: daysBetween(today, startDate) };
  if (today > endDate) return { stage: "over" };
  return {
    stage: "onTheRoad",
    day: daysBetween(startDate, today) + 1,
    days: daysBetween(startDate, endDate) + 1,
  };
}
