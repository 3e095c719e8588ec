import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import { countryInput, date, dateInput, id, requiredLine, zoneInput } from "./fields";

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

export const legFieldsInput = z.object({
  city: requiredLine(LIMITS.place),
  countryCode: countryInput,
  startDate: dateInput,
  endDate: dateInput,
  timezone: zoneInput,
  sortIndex: z.int32(),
});
export type LegFields = z.infer<typeof legFieldsInput>;

export const legEditInput = editInput(legFieldsInput, { timezone: "city", sortIndex: "city" });
export type LegEdit = Edit<LegFields>;
