import { toInstant } from "./zones";
import type { TourEvent } from "../schemas/event";

export function startInstant(event: Pick<TourEvent, "startLocal" | "timezone">): number | null {
  return event.startLocal === null ? null : toInstant(event.startLocal, event.timezone);
}

export function endZone(event: Pick<TourEvent, "timezone" | "endTimezone">): string {
  return event.endTimezone ?? event.timezone;
}

export function endInstant(event: Pick<TourEvent, "endLocal" | "timezone" | "endTimezone">): number | null {
  return event.endLocal === null ? null : toInstant(event.endLocal, endZone(event));
}

/** An end is stored with a time, so a check-out of which only the date is known gets the last minute of that date. */
export const END_OF_DAY = "23:59";

/** Such a check-out is shown without a time. */
export function endsOnDateAlone({
  type,
  endLocal,
}: {
  type?: string | null;
  endLocal: string | null;
}): boolean {
  return type === "hotel_checkin" && endLocal !== null && endLocal.endsWith(END_OF_DAY);
}
