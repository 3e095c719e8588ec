import type { PlannedTour } from "./plan";
import { compareText } from "../day/order";
import type { EventFields } from "../inputs/event";
import { isJourney } from "../schemas/event";
import { dateOf, daysBetween, shiftDate } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

type Journey = PlannedTour["events"][number];

/** How long people may wait for another flight. */
const MOST_DAYS = 2;

const isOff = ({ cancelled, flightStatus }: Journey) => cancelled || flightStatus?.status === "cancelled";

/**
 * Where an event's people may still be at its start, because their journey into its zone is cancelled, late or put
 * off. The legs say that they have arrived, so the bus to an airport hotel would get the far end's clock.
 */
export function zonesHeldBackIn(
  { date, startLocal }: Pick<EventFields, "date" | "startLocal">,
  events: Journey[],
  { isTheirs, isItsZone }: { isTheirs: (journey: Journey) => boolean; isItsZone: (zone: string) => boolean },
): string[] {
  function isAhead({ flightStatus, timezone, date: day, endLocal }: Journey): boolean {
    const estimate = flightStatus?.status === "delayed" && flightStatus.estDeparture;
    const isOnLaterDay = day > date && dateOf(endLocal ?? day) > date;
    return (
      isOnLaterDay || (!!estimate && !!startLocal && Date.parse(estimate) > toInstant(startLocal, timezone))
    );
  }
  const [from, to] = [shiftDate(date, -2 * MOST_DAYS), shiftDate(date, MOST_DAYS)];
  const crossings = events
    .filter((event) => from <= event.date && event.date <= to && isJourney(event.type))
    .filter((journey) => endZone(journey) !== journey.timezone && isTheirs(journey))
    .sort((a, b) => compareText(a.date, b.date) || (startInstant(a) ?? 0) - (startInstant(b) ?? 0));
  const last = crossings.filter((journey) => !isOff(journey) && !isAhead(journey)).at(-1);
  if (last && isItsZone(endZone(last))) return [];
  const next = crossings.find((journey) => !isOff(journey) && isAhead(journey));
  return crossings
    .filter((journey) => journey === next || (isOff(journey) && journey.date <= date))
    .filter((journey) => daysBetween(journey.date, date) <= MOST_DAYS)
    .filter((journey) => isItsZone(endZone(journey)) && !isItsZone(journey.timezone))
    .map(({ timezone }) => timezone);
}
