import type { Filing } from "@lobbycall/domain/imports/ticket/holdersPages";
import { readFlightNumber } from "@lobbycall/domain/schemas/flight";
import type { FileReading } from "@lobbycall/domain/schemas/import";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { buffer } from "node:stream/consumers";

import { runReader } from "./reader/runReader";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import type { DocumentRow } from "../../tour/documents/tables";
import { findEvent } from "../../tour/events/queries";
import { findMember } from "../../tour/members/queries";

const LONGEST_READING_MS = 2 * MINUTE;

async function filingOf(db: Db, { tourId, eventId, forUserId, date }: DocumentRow): Promise<Filing> {
  const event = eventId ? await findEvent(db, tourId, eventId) : undefined;
  const holder = forUserId ? await findMember(db, tourId, forUserId) : undefined;
  return {
    around: date,
    flightNumber: readFlightNumber(event?.flightNumber ?? "") ?? undefined,
    holder: holder && { userId: holder.userId, people: [holder] },
  };
}

/**
 * Reads tickets and vouchers, one at a time. Their answer belongs to a waiting request and is not kept,
 * so they do not queue behind the imports.
 */
export function createDocumentReader({ db, storage, log }: Context) {
  let turn: Promise<unknown> = Promise.resolve();
  return (document: DocumentRow, signal: AbortSignal): Promise<FileReading> => {
    const reading = turn.then(async () => {
      const bytes = await buffer(await storage.read(document.storagePath));
      const task = { kind: "ticket", bytes, ...(await filingOf(db, document)) } as const;
      return {
        ...(await runReader(task, { signal, log, limitMs: LONGEST_READING_MS })),
        sha256: document.sha256,
      };
    });
    turn = reading.catch(() => undefined);
    return reading;
  };
}
