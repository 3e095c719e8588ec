import type { PlannedSave, Proposal } from "./plannedSave";
import { type Travellers, travellersAmong } from "../crew/travellers";
import { isStay } from "../day/itinerary";
import { inTimeOrder } from "../day/order";
import { shiftLocal } from "../editor/retime";
import { nightOf } from "../journey/delays";
import { leadUpTo } from "../moves/leadUp";
import type { TourEvent } from "../schemas/event";
import { dateOf, DAY, daysBetween, shiftDate } from "../time/dates";
import { startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

/** How long before a flight its people set off. */
function leadOf(flightId: string, events: TourEvent[], travellers: Travellers): number {
  const inOrder = inTimeOrder(events);
  const flight = inOrder.find(({ event }) => event.id === flightId);
  return flight ? flight.start - (leadUpTo(flight, inOrder, travellers)[0] ?? flight).start : 0;
}

/** A flight that is put off past a night leaves its people without a bed. Only the hotel knows if it has one for them. */
export function extraNights({ copy, events, leg }: PlannedSave): Proposal[] {
  // A leg that moves takes its stays along, and many flights that move together are a new plan.
  const flights = events.filter(({ after }) => after.type === "journey_flight");
  if (leg || flights.length > 1) return [];
  return flights.flatMap(({ id, before, after }) => {
    if (!before?.startLocal) return [];
    const [old, start, lastDay] = [startInstant(before), startInstant(after), dateOf(before.startLocal)];
    if (old === null || start === null) return [];
    const day = nightOf(start, after.timezone);
    if (day <= nightOf(old, after.timezone)) return [];

    const travellers = travellersAmong(copy.members);
    const dates = [shiftDate(before.date, -1), before.date];
    const near = copy.events.filter(({ date }) => dates.includes(date));
    // The hotel's usual check-out time may be after they have flown.
    const setOff = toLocal(start - leadOf(id, near, travellers), after.timezone);
    return copy.events.filter(isStay).flatMap((stay) => {
      const { endLocal, timezone, cancelled } = stay;
      if (!endLocal || cancelled || timezone !== after.timezone) return [];
      const wasLeftForIt = dateOf(endLocal) <= lastDay && old - toInstant(endLocal, timezone) < DAY;
      const nights = daysBetween(dateOf(endLocal), day);
      if (!wasLeftForIt || nights <= 0 || events.some((other) => other.id === stay.id)) return [];
      const usual = shiftLocal(endLocal, nights);
      const set = { endLocal: usual < setOff ? usual : setOff };
      return travellers.sharedBy(stay, after).length > 0
        ? { id: stay.id, event: stay, set, isTickedAtFirst: false }
        : [];
    });
  });
}
