import { documentReadingSchema, importJobSchema, type ReviewedDraft } from "@lobbycall/domain/schemas/import";
import * as z from "zod";

import type { Http } from "./http";
import { path } from "./path";
import type { Transfer } from "./transfer";
import { type PickedFile, sendFile } from "./upload";

/** The server answers only when it has read the ticket, or has written every event of the tour. */
const LONG_ANSWER_MS = 150_000;

const oneJob = z.object({ job: importJobSchema }).transform(({ job }) => job);
const jobs = z.object({ jobs: z.array(importJobSchema) }).transform((answer) => answer.jobs);

export const importsApi = (http: Http) => ({
  /** Those not yet saved or discarded, newest first, without their drafts. */
  listOpen: () => http.json(jobs, { url: "/imports" }),
  start: (file: PickedFile, transfer?: Transfer) =>
    sendFile(http, oneJob, { method: "POST", url: "/imports", file }, transfer),
  read: (id: string) => http.json(oneJob, { url: path`/imports/${id}` }),
  retry: (id: string) => http.json(oneJob, { method: "POST", url: path`/imports/${id}/retry`, data: {} }),
  saveAsTour: (id: string, data: ReviewedDraft) =>
    http.json(oneJob, { method: "POST", url: path`/imports/${id}/tour`, data, timeout: LONG_ANSWER_MS }),
  discard: (id: string) => http.empty({ method: "DELETE", url: path`/imports/${id}` }),
  readDocument: (id: string, signal?: AbortSignal) =>
    http.json(documentReadingSchema, {
      method: "POST",
      url: path`/documents/${id}/reading`,
      data: {},
      timeout: LONG_ANSWER_MS,
      signal,
    }),
});
