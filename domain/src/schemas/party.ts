import * as z from "zod";

import { id } from "./fields";

export const partySchema = z.object({
  id,
  tourId: id,
  name: z.string(),
  /** Someone who has left the tour keeps their place until they are replaced. Empty for a promoter. */
  userIds: z.array(id),
});
export type Party = z.infer<typeof partySchema>;
