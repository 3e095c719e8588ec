import type { Filing } from "@lobbycall/domain/imports/ticket/holdersPages";
import type { RefusalCode } from "@lobbycall/domain/refusal";
import type { KnownTour } from "@lobbycall/domain/review/compare";
import type { DocumentReading, Draft } from "@lobbycall/domain/schemas/import";
import type { SheetChoices, SheetDraft } from "@lobbycall/domain/schemas/sheet";
import type { Locale } from "@lobbycall/domain/schemas/user";
import type { SheetTour } from "@lobbycall/domain/sheets/readSheet";

import type { Settings } from "../../../platform/settings";

// What the server and the reader's process say to each other.

export type ItineraryTask = {
  kind: "itinerary";
  bytes: Uint8Array;
  fileName: string;
  today: string;
  model: Settings["model"];
};
export type TicketTask = { kind: "ticket"; bytes: Uint8Array } & Filing;
export type SheetTask = {
  kind: "sheet";
  path: string;
  format: "xlsx" | "text";
  fileName: string;
  today: string;
  tour: SheetTour;
  choices: SheetChoices;
};
export type ExportTask = { kind: "export"; tour: KnownTour; locale: Locale };
export type Task = ItineraryTask | TicketTask | SheetTask | ExportTask;

export type Results = { itinerary: Draft; ticket: DocumentReading; sheet: SheetDraft; export: Uint8Array };
export type Progress = { pagesRead: number; pageCount: number };

/** Each step announces how long it may take. */
export type Report =
  | { progress: Progress; allowMs: number }
  | { result: Results[Task["kind"]] }
  | { refusal: RefusalCode }
  | { fault: string };

export const STEP_MS = 120_000;
