import type { PlannedSave, Proposal } from "./plannedSave";
import { travellersAmong } from "../crew/travellers";
import { isStay } from "../day/itinerary";
import { shiftLocal } from "../editor/retime";
import { nightOf } from "../journey/delays";
import { dateOf, DAY, daysBetween } from "../time/dates";
import { startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

/** A flight that is put off past a night leaves its people without a bed. Only the hotel knows if it has one for them. */
export function extraNights({ copy, events, leg }: PlannedSave): Proposal[] {
  // A leg that moves takes its stays along.
  if (leg) return [];
  return events.flatMap(({ before, after }) => {
    if (after.type !== "journey_flight" || !before?.startLocal) return [];
    const [old, start, lastDay] = [startInstant(before), startInstant(after), dateOf(before.startLocal)];
    if (old === null || start === null) return [];
    const day = nightOf(start, after.timezone);
    if (day <= nightOf(old, after.timezone)) return [];

    const travellers = travellersAmong(copy.members);
    return copy.events.filter(isStay).flatMap((stay) => {
      const { id, endLocal, timezone, cancelled } = stay;
      if (!endLocal || cancelled || timezone !== after.timezone) return [];
      const wasLeftForIt = dateOf(endLocal) <= lastDay && old - toInstant(endLocal, timezone) < DAY;
      const nights = daysBetween(dateOf(endLocal), day);
      if (!wasLeftForIt || nights <= 0 || events.some((other) => other.id === id)) return [];
      return travellers.sharedBy(stay, after).length > 0
        ? { id, event: stay, set: { endLocal: shiftLocal(endLocal, nights) }, isTickedAtFirst: false }
        : [];
    });
  });
}
