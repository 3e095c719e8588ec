import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import { date, id, idInput, instant, omissible, requiredLine, zoneInput } from "./fields";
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

export const tourFieldsInput = z.object({ name: requiredLine(LIMITS.name), defaultTimezone: zoneInput });
export type TourFields = z.infer<typeof tourFieldsInput>;

/** With an `id` of the sender's making, a repeat after a lost answer makes no second tour. */
export const newTourInput = tourFieldsInput.extend({ id: omissible(idInput) });
export type NewTourFields = z.infer<typeof newTourInput>;

export const tourEditInput = editInput(tourFieldsInput);
export type TourEdit = Edit<TourFields>;
