import type { DocumentReading } from "@lobbycall/domain/schemas/import";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { buffer } from "node:stream/consumers";

import { runReader } from "./reader/runReader";
import type { Context } from "../../platform/context";
import type { DocumentRow } from "../../tour/documents/tables";

const LONGEST_READING_MS = 2 * MINUTE;

/**
 * Reads tickets and vouchers, one at a time. Their answer belongs to a waiting request and is not kept,
 * so they do not queue behind the imports.
 */
export function createDocumentReader({ storage, log }: Context) {
  let turn: Promise<unknown> = Promise.resolve();
  return ({ storagePath, date }: DocumentRow, signal: AbortSignal): Promise<DocumentReading> => {
    const reading = turn.then(async () => {
      const bytes = await buffer(await storage.read(storagePath));
      return runReader({ kind: "ticket", bytes, around: date }, { signal, log, limitMs: LONGEST_READING_MS });
    });
    turn = reading.catch(() => undefined);
    return reading;
  };
}
