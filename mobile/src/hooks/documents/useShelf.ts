import { type Filed, myDocumentsOf, type Shelf, shelfOf } from "@lobbycall/domain/documents/shelf";
import type { TourEvent } from "@lobbycall/domain/schemas/event";

import { useAppState } from "../app/useAppState";
import { useItinerary } from "../today/useItinerary";

export function useShelf(tourId: string | null | undefined): Shelf | undefined {
  const itinerary = useItinerary(tourId);
  const documents = useAppState((state) => state.copies[tourId ?? ""]?.documents);
  return itinerary && documents && shelfOf(itinerary, documents);
}

/** My documents for some events of one tour. */
export function useMyDocuments(...events: Pick<TourEvent, "id" | "tourId">[]): Filed[] {
  const shelf = useShelf(events[0]?.tourId);
  return shelf ? events.flatMap((event) => myDocumentsOf(shelf, event.id)) : [];
}
