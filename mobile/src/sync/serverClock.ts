import { MINUTE } from "@lobbycall/domain/time/dates";
import * as z from "zod";

import type { OutboxItem } from "./outboxItems";
import { storedFormat } from "./stored";

/** An answer tells the time to the second, and may have been slow to arrive. */
const TOLERANCE_MS = MINUTE;

const readingSchema = z.object({ serverTime: z.number(), deviceTime: z.number() });
/** Both clocks when an answer arrived. */
export type ClockReading = z.infer<typeof readingSchema>;
export const readingFormat = storedFormat("reading of the clocks", readingSchema);

/**
 * If the two clocks have moved apart since the last contact, one was set, either before the item was made or after.
 * Usually only one of these puts its making between that contact and this one. If both do, the earlier counts, so
 * that no edit wins by a step.
 */
export function madeAtByServer(
  { madeAt, lastContact }: OutboxItem,
  { serverTime, deviceTime }: ClockReading,
): number {
  if (!lastContact) return madeAt;
  const contactAt = deviceTime - (serverTime - lastContact.serverTime);
  const ifSetAfter = contactAt + lastContact.agoMs;
  if (Math.abs(ifSetAfter - madeAt) <= TOLERANCE_MS) return madeAt;
  const possible = [madeAt, ifSetAfter].filter(
    (time) => contactAt - TOLERANCE_MS <= time && time <= deviceTime + TOLERANCE_MS,
  );
  return possible.length > 0 ? Math.min(...possible) : madeAt;
}
