import type { ByteSource } from "@lobbycall/domain/documents/fileType";
import type * as z from "zod";

import type { Http } from "./http";
import { type TransferOptions, watchTransfer } from "./transfer";

/** `part` is what this platform's FormData takes, so that the file is sent from where it lies. */
export type PickedFile = ByteSource & {
  name: string;
  part: Blob | { uri: string; name: string; type: string };
};

type Upload = {
  method: "POST" | "PUT";
  url: string;
  fields?: Record<string, string | null | undefined>;
  file: PickedFile;
};

export function pickedBlob(blob: Blob, name: string): PickedFile {
  const read = async (start: number, end: number) =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer());
  return { name, sizeBytes: blob.size, read, part: blob };
}

export function sendFile<T>(
  http: Http,
  answer: z.ZodType<T>,
  { fields, file, ...request }: Upload,
  transfer: TransferOptions = {},
): Promise<T> {
  const data = new FormData();
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) {
    if (value) data.append(name, value);
  }
  data.append("file", file.part as Blob);
  // Without this, axios may label the form as URL-encoded on a phone, and Android refuses to send it.
  const headers = { "Content-Type": "multipart/form-data" };
  return watchTransfer("onUploadProgress", transfer, (config) =>
    http.json(answer, { ...config, ...request, headers, data }),
  );
}
