import * as z from "zod";

import { LIMITS } from "../limits";
import { type Edit, editInput } from "./edit";
import { blankAs, idInput, requiredLine } from "./fields";

export const partyFieldsInput = z.object({
  name: requiredLine(LIMITS.name),
  userIds: blankAs([], z.array(idInput).max(2 * LIMITS.membersPerTour)),
});
export type PartyFields = z.infer<typeof partyFieldsInput>;

export const partyEditInput = editInput(partyFieldsInput);
export type PartyEdit = Edit<PartyFields>;

export const partyIdsInput = blankAs([], z.array(idInput).max(LIMITS.partiesPerTour, "too_many_parties"));
