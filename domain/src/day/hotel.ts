import type { Itinerary } from "./itinerary";
import type { TourEvent } from "../schemas/event";
import { dateOf } from "../time/dates";

export type Hotel = { stay: TourEvent; isCheckOutDay: boolean };

/** Where I sleep on a date or, on a check-out day with no other bed, the hotel that I am leaving. */
export function hotelOf({ myStays, legs }: Itinerary, date: string): Hotel | null {
  const latestFirst = myStays.filter((stay) => stay.date <= date).reverse();
  const tonight = latestFirst.find((stay, laterCheckIns) => {
    if (stay.endLocal !== null) return date < dateOf(stay.endLocal);
    if (laterCheckIns > 0) return false;
    return date === stay.date || legs.some((leg) => leg.id === stay.legId && date <= leg.endDate);
  });
  const stay = tonight ?? latestFirst.find(({ endLocal }) => endLocal?.startsWith(date));
  return stay ? { stay, isCheckOutDay: !tonight } : null;
}
