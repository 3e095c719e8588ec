import * as z from "zod";

import { changeEntrySchema } from "./change";
import { documentSchema } from "./document";
import { eventSchema } from "./event";
import { id, instant } from "./fields";
import { legSchema } from "./leg";
import { memberSchema } from "./member";
import { alwaysSent } from "./otherVersions";
import { partySchema } from "./party";
import { type Tour, tourSchema } from "./tour";

/** The answer to reading a tour: all of it (`full`), or what changed after a cursor. */
export const tourReadSchema = z.object({
  cursor: instant,
  full: alwaysSent(z.boolean()),
  tour: tourSchema.nullable(),
  legs: alwaysSent(z.array(legSchema)),
  parties: z.array(partySchema),
  events: alwaysSent(z.array(eventSchema)),
  /** Invited and active members. One who was removed is in `removed`. */
  members: alwaysSent(z.array(memberSchema)),
  documents: alwaysSent(z.array(documentSchema)),
  /** Newest first. */
  changes: alwaysSent(z.array(changeEntrySchema)),
  /** Entries behind that page which still mark an event to come, newest first. Only a full read has any. */
  earlierChanges: z.array(changeEntrySchema),
  unseenChanges: z.number(),
  removed: alwaysSent(z.array(id)),
  /** Only for a caller whose cursor was lost when a backup was restored: when that backup was made. */
  wentBackTo: instant.optional(),
});
export type TourRead = z.infer<typeof tourReadSchema>;

/** Everything that one person may see of a tour. Only `changes` has an order. */
export type TourCopy = Omit<TourRead, "full" | "removed" | "wentBackTo" | "tour"> & { tour: Tour };
