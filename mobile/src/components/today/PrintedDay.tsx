import { usePrintableDays } from "../../hooks/daySheet/usePrintableDays";
import type { TourDay } from "../../hooks/today/useTourDay";

/** Makes the day on show what the browser's Print prints. It draws nothing, so it never waits below the view. */
export function PrintedDay({ followed, day: { date }, whose }: TourDay): null {
  usePrintableDays(followed, { first: date, last: date, whose, isForVenue: false });
  return null;
}
