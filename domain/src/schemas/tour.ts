import * as z from "zod";

import { date, id, instant } from "./fields";
import { roleSchema } from "./member";
import { unknownAs } from "./otherVersions";

export const tourStatusSchema = unknownAs("active", z.enum(["active", "archived"]));
export type TourStatus = z.infer<typeof tourStatusSchema>;

export const tourSchema = z.object({
  id,
  ownerId: id,
  name: z.string(),
  defaultTimezone: z.string(),
  status: tourStatusSchema,
  createdAt: instant,
  updatedAt: instant,
  startDate: date.nullable(),
  endDate: date.nullable(),
  memberCount: z.number(),
  role: roleSchema,
});
export type Tour = z.infer<typeof tourSchema>;

export const listedTourSchema = tourSchema.extend({ cursor: instant });
export type ListedTour = z.infer<typeof listedTourSchema>;
