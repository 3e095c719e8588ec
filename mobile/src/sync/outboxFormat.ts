import * as z from "zod";

import { outboxItemSchema } from "./outboxSchemas";
import { storedFormat } from "./stored";

const DELETED_KINDS: Record<string, string> = { deleteEvent: "event", deleteLeg: "leg" };
const itemOfVersion1 = z.looseObject({ change: z.looseObject({ kind: z.string() }) });

/** Version 1 has `{kind: "deleteEvent"}` where version 2 has `{kind: "event", delete: true}`. */
function toVersion2(stored: unknown): unknown {
  const item = itemOfVersion1.parse(stored);
  const kind = DELETED_KINDS[item.change.kind];
  return kind ? { ...item, change: { ...item.change, kind, delete: true } } : item;
}

export const outboxFormat = storedFormat("edit", outboxItemSchema, [toVersion2]);
