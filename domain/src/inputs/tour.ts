import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import { idInput, omissible, requiredLine, zoneInput } from "./fields";

export const tourFieldsInput = z.object({ name: requiredLine(LIMITS.name), defaultTimezone: zoneInput });
export type TourFields = z.infer<typeof tourFieldsInput>;

/** With an `id` of the sender's making, a repeat after a lost answer makes no second tour. */
export const newTourInput = tourFieldsInput.extend({ id: omissible(idInput) });
export type NewTourFields = z.infer<typeof newTourInput>;

export const tourEditInput = editInput(tourFieldsInput);
export type TourEdit = Edit<TourFields>;
