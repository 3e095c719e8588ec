import { mayNow } from "@lobbycall/domain/access/permissions";
import { isOver } from "@lobbycall/domain/day/over";
import { type ReactNode, useMemo } from "react";

import { FormerPasses } from "./FormerPasses";
import { useShelf } from "../../hooks/documents/useShelf";

type Props = { tourId: string; now: number };

/** A flight may be rebooked from the plan, by an import or offline, and then no planner is on its page to be asked. */
export function RebookedFlights({ tourId, now }: Props): ReactNode {
  const shelf = useShelf(tourId);
  const flights = useMemo(() => {
    if (!shelf || !mayNow(shelf.itinerary.tour, "plan")) return [];
    const passes = shelf.documents.filter(({ formerFlightNumber }) => formerFlightNumber);
    const eventIds = [...new Set(passes.flatMap(({ eventId }) => eventId ?? []))].sort();
    return eventIds.flatMap((id) => shelf.itinerary.byId.get(id) ?? []);
  }, [shelf]);
  return flights
    .filter((event) => shelf && !event.cancelled && !isOver(event, shelf.itinerary.legs, now))
    .map((event) => <FormerPasses key={event.id} event={event} />);
}
