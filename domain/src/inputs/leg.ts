import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import { countryInput, dateInput, requiredLine, zoneInput } from "./fields";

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
