import { arrivalOf } from "./delays";
import { travellersAmong } from "../crew/travellers";
import { inTimeOrder, type Timed } from "../day/order";
import { expectedTimes, hasLeft, isCancelled } from "../flights/status";
import { isJourney } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";

type Travel = Pick<TourCopy, "events" | "members">;

/** Two journeys that the same people make one after the other, at their times with any reported delay. */
export type Transfer = { from: Timed; to: Timed; userIds: string[] };

/** Negative if the second journey leaves before the first has arrived. */
export const waitOf = ({ from, to }: Transfer) => to.start - arrivalOf(from);

/** The journeys that go ahead, as planned. Of two that start together, the longer comes first. */
export function journeysOf({ events }: Travel): Timed[] {
  const journeys = inTimeOrder(events.filter((event) => isJourney(event.type) && !isCancelled(event)));
  return journeys.sort((a, b) => a.start - b.start || arrivalOf(b) - arrivalOf(a));
}

/** Every transfer with less than this wait. */
export function transfersOf(tour: Travel, waitBelow: number): Transfer[] {
  const travellers = travellersAmong(tour.members);
  const transfers: Transfer[] = [];
  let recent: Timed[] = [];
  for (const planned of journeysOf(tour)) {
    const to = expectedTimes(planned);
    recent = recent.filter((from) => planned.start - arrivalOf(from) < waitBelow);
    for (const from of recent)
      transfers.push({ from, to, userIds: travellers.sharedBy(from.event, to.event) });
    recent.push(to);
  }
  return transfers.filter(
    (transfer) => transfer.userIds.length > 0 && waitOf(transfer) < waitBelow && !hasLeft(transfer.to.event),
  );
}

/** Each journey that leaves while one of its people is still on an earlier one, in the order of time. */
export const overlapsOf = (tour: Travel): Transfer[] => transfersOf(tour, 0);
