import * as z from "zod";

import { date, id } from "./fields";

export const legSchema = z.object({
  id,
  tourId: id,
  city: z.string(),
  countryCode: z.string(),
  startDate: date,
  endDate: date,
  timezone: z.string(),
  /** Orders legs that have the same dates. */
  sortIndex: z.number(),
});
export type Leg = z.infer<typeof legSchema>;
