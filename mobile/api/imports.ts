import { fileReadingSchema, importJobSchema, type ReviewedDraft } from "@lobbycall/domain/schemas/import";
import { type SheetChoices, sheetDraftSchema } from "@lobbycall/domain/schemas/sheet";
import * as z from "zod";

import type { Http } from "./http";
import { path } from "./path";
import type { TransferOptions } from "./transfer";
import { type PickedFile, sendFile } from "./upload";

/** The server answers only when it has read the ticket or the spreadsheet, or has written every event of the tour. */
const LONG_ANSWER_MS = 150_000;

const oneJob = z.object({ job: importJobSchema }).transform(({ job }) => job);
const jobs = z.object({ jobs: z.array(importJobSchema) }).transform((answer) => answer.jobs);
const oneDraft = z.object({ draft: sheetDraftSchema }).transform(({ draft }) => draft);

export const importsApi = (http: Http) => ({
  /** Those not yet saved or discarded, newest first, without their drafts. */
  listOpen: () => http.json(jobs, { url: "/imports" }),
  start: (file: PickedFile, transfer?: TransferOptions) =>
    sendFile(http, oneJob, { method: "POST", url: "/imports", file }, transfer),
  read: (id: string) => http.json(oneJob, { url: path`/imports/${id}` }),
  retry: (id: string) => http.json(oneJob, { method: "POST", url: path`/imports/${id}/retry`, data: {} }),
  saveAsTour: (id: string, data: ReviewedDraft) =>
    http.json(oneJob, { method: "POST", url: path`/imports/${id}/tour`, data, timeout: LONG_ANSWER_MS }),
  discard: (id: string) => http.empty({ method: "DELETE", url: path`/imports/${id}` }),
  readSheet(
    tourId: string,
    file: PickedFile,
    { sheet, columns, dateOrder }: SheetChoices,
    transfer?: TransferOptions,
  ) {
    const fields = { sheet: sheet?.toString(), columns: columns?.join(), dateOrder };
    return sendFile(
      http,
      oneDraft,
      { method: "POST", url: path`/tours/${tourId}/sheet`, fields, file },
      { ...transfer, answersWithinMs: LONG_ANSWER_MS },
    );
  },
  exportSheet: (tourId: string) => http.bytes({ url: path`/tours/${tourId}/sheet`, timeout: LONG_ANSWER_MS }),
  readDocument: (id: string, signal?: AbortSignal) =>
    http.json(fileReadingSchema, {
      method: "POST",
      url: path`/documents/${id}/reading`,
      data: {},
      timeout: LONG_ANSWER_MS,
      signal,
    }),
});
