import { type Filed, myDocumentsOf, type Shelf, shelfOf } from "@lobbycall/domain/documents/shelf";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useShallow } from "zustand/react/shallow";

import type { AppState } from "../../store/state";
import { useAppState } from "../app/useAppState";
import { itineraryIn } from "../today/useItinerary";

function shelfIn(state: AppState, tourId: string | null | undefined): Shelf | undefined {
  const itinerary = itineraryIn(state, tourId);
  const documents = state.copies[tourId ?? ""]?.documents;
  return itinerary && documents && shelfOf(itinerary, documents);
}

export function useShelf(tourId: string | null | undefined): Shelf | undefined {
  return useAppState((state) => shelfIn(state, tourId));
}

/** My documents for some events of one tour. */
export function useMyDocuments(...events: Pick<TourEvent, "id" | "tourId">[]): Filed[] {
  return useAppState(
    useShallow((state) => {
      const shelf = shelfIn(state, events[0]?.tourId);
      return shelf ? events.flatMap((event) => myDocumentsOf(shelf, event.id)) : [];
    }),
  );
}
