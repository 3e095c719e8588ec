import * as z from "zod";

import { idInput, instantInput, omissible } from "./fields";
import { LIMITS } from "../limits";
import type { Sighting } from "../schemas/change";

export const changesQueryInput = z.object({
  since: omissible(instantInput),
  before: omissible(instantInput),
  eventId: omissible(idInput),
});
export type ChangesQuery = z.infer<typeof changesQueryInput>;

export const sightingInput = z
  .object({
    changedAt: instantInput,
    eventId: omissible(idInput),
    eventIds: omissible(z.array(idInput).max(LIMITS.editsPerBatch)),
  })
  .transform(({ changedAt, eventId, eventIds }): Sighting => ({
    changedAt,
    eventIds: eventId ? [eventId, ...(eventIds ?? [])] : eventIds,
  }));
