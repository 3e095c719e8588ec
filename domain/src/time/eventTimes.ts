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
