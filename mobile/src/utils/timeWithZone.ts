import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { toInstant, zoneLabel } from "@lobbycall/domain/time/zones";

import type { Format } from "./format";

export const zoneAt = (local: string, zone: string): string => zoneLabel(toInstant(local, zone), zone);

/** "07:30 KST" */
export const timeWithZone = (local: string, zone: string): string =>
  `${timeOf(local)} ${zoneAt(local, zone)}`;

/** "Fri 5 Mar 07:30 KST" */
export const dayAndTime = (format: Format, local: string, zone: string): string =>
  `${format.day(dateOf(local))} ${timeWithZone(local, zone)}`;
