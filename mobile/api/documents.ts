import type { DocumentDetails, DocumentPatch } from "@lobbycall/domain/inputs/document";
import { documentSchema } from "@lobbycall/domain/schemas/document";
import * as z from "zod";

import type { Http } from "./http";
import { path } from "./path";
import { type TransferOptions, watchTransfer } from "./transfer";
import { type PickedFile, sendFile } from "./upload";

const oneDocument = z.object({ document: documentSchema }).transform(({ document }) => document);

export const documentsApi = (http: Http) => ({
  /** Sending the same `uploadId` again makes no second document. */
  upload: (
    tourId: string,
    fields: DocumentDetails & { uploadId: string },
    file: PickedFile,
    transfer?: TransferOptions,
  ) =>
    sendFile(
      http,
      oneDocument,
      { method: "POST", url: path`/tours/${tourId}/documents`, fields, file },
      transfer,
    ),
  replace: (id: string, file: PickedFile, transfer?: TransferOptions) =>
    sendFile(http, oneDocument, { method: "PUT", url: path`/documents/${id}/file`, file }, transfer),
  update: (id: string, data: DocumentPatch) =>
    http.json(oneDocument, { method: "PATCH", url: path`/documents/${id}`, data }),
  delete: (id: string) => http.empty({ method: "DELETE", url: path`/documents/${id}` }),
  download: (id: string, what: "file" | "preview", transfer: TransferOptions = {}) =>
    watchTransfer("onDownloadProgress", transfer, (config) =>
      http.bytes({ ...config, url: path`/documents/${id}/${what}` }),
    ),
});
