import type { RefusalCode } from "@lobbycall/domain/refusal";
import type { DocumentReading, Draft } from "@lobbycall/domain/schemas/import";

import type { Settings } from "../../../platform/settings";

// What the server and the reader's process say to each other.

export type ItineraryTask = {
  kind: "itinerary";
  bytes: Uint8Array;
  fileName: string;
  today: string;
  model: Settings["model"];
};
/** `around` is the date that the document is filed under. */
export type TicketTask = { kind: "ticket"; bytes: Uint8Array; around: string };
export type Task = ItineraryTask | TicketTask;

export type Results = { itinerary: Draft; ticket: DocumentReading };
export type Progress = { pagesRead: number; pageCount: number };

/** Each step announces how long it may take. */
export type Report =
  | { progress: Progress; allowMs: number }
  | { result: Results[Task["kind"]] }
  | { refusal: RefusalCode }
  | { fault: string };

export const STEP_MS = 120_000;
