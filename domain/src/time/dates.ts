import { fromZonedTime } from "date-fns-tz/fromZonedTime";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** 2027-03-05 of 2027-03-05T07:30. */
export const dateOf = (local: string) => local.slice(0, 10);

/** 07:30 of 2027-03-05T07:30. */
export const timeOf = (local: string) => local.slice(11, 16);

const midnights = new Map<string, number>();

/** At a fixed offset every day has 24 hours, whatever the device's clocks do that night. */
function midnightOf(date: string): number {
  // Without a time, date-fns-tz takes the last "-05" of 2027-09-05 for an offset, and goes through the device's zone.
  const midnight = midnights.get(date) ?? fromZonedTime(`${date}T00:00`, "+00:00").getTime();
  midnights.set(date, midnight);
  return midnight;
}

export function shiftDate(date: string, days: number): string {
  return dateOf(new Date(midnightOf(date) + days * DAY).toISOString());
}

export function daysBetween(from: string, to: string): number {
  return (midnightOf(to) - midnightOf(from)) / DAY;
}
