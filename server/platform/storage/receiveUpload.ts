import type { MultipartFile } from "@fastify/multipart";
import { cleanFileName } from "@lobbycall/domain/documents/fileName";
import { type ByteSource, checkFile, type FileType } from "@lobbycall/domain/documents/fileType";
import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { FastifyRequest } from "fastify";
import { createHash } from "node:crypto";
import { type FileHandle, open } from "node:fs/promises";
import * as z from "zod";

import { withIncomingFile } from "./incoming";
import { type Storage, orUnavailable } from "./storage";

export type ReceivedFile<Type = FileType> = {
  localPath: string;
  fileName: string;
  mimeType: Type;
  sizeBytes: number;
  sha256: string;
};
type Upload<Type = FileType> = { fields: Record<string, unknown>; file: ReceivedFile<Type> };
/** Tells a file's type from its bytes, or refuses it. */
type Check<Type> = (file: ByteSource) => Promise<Type>;

const FORM_LIMITS = { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: 4096, parts: 21 };

/** Describes a route's form in the OpenAPI document. Its handler checks the fields, which arrive with the file. */
export function uploadForm(fields: z.ZodObject = z.object({})) {
  const form = fields.extend({ fileName: z.string().optional(), file: z.file() });
  const { properties, required } = z.toJSONSchema(form, { io: "input" });
  return {
    consumes: ["multipart/form-data"],
    body: z.unknown().meta({ type: "object", properties, required }),
  };
}

/** Receives a PDF or a picture. */
export function receiveUpload<T>(
  storage: Storage,
  request: FastifyRequest,
  work: (upload: Upload) => Promise<T>,
): Promise<T> {
  return receiveFile(storage, request, checkFile, work);
}

/**
 * Streams the one file of a multipart request to a local file, checks it, and lends it to `work`.
 * The local file is gone afterwards, whatever happened.
 */
export function receiveFile<T, Type>(
  storage: Storage,
  request: FastifyRequest,
  check: Check<Type>,
  work: (upload: Upload<Type>) => Promise<T>,
): Promise<T> {
  return withIncomingFile(storage, async (localPath) => {
    const handle = await orUnavailable(open(localPath, "ax+", 0o600));
    const { fields, file } = await readForm(request, handle, check)
      .catch(refuseBrokenForm)
      .finally(() => {
        // A sender that is still writing reads no answer until the rest of its body has been taken.
        request.raw.unpipe().resume();
        return handle.close();
      });
    return work({ fields, file: { ...file, localPath } });
  });
}

async function readForm<Type>(request: FastifyRequest, handle: FileHandle, check: Check<Type>) {
  const fields: Upload["fields"] = {};
  let written;
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === "file") written = await writePart(part, handle);
    else fields[part.fieldname] = part.value;
  }
  if (!written) throw new Refusal("required", { field: "file" });

  const { sizeBytes, sha256, headerName } = written;
  const mimeType = await check({
    sizeBytes,
    read: async (start, end) =>
      (await orUnavailable(handle.read(Buffer.alloc(end - start), 0, end - start, start))).buffer,
  });
  // Each platform escapes the name in the part's header in its own way, so a `fileName` field outranks it.
  const fileName = cleanFileName(typeof fields.fileName === "string" ? fields.fileName : headerName);
  return { fields, file: { fileName, mimeType, sizeBytes, sha256 } };
}

async function writePart({ file, filename = "" }: MultipartFile, handle: FileHandle) {
  const tooLarge = new Refusal("file_too_large", { field: "file" });
  file.once("limit", () => file.destroy(tooLarge));
  const hash = createHash("sha256");
  let sizeBytes = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    hash.update(chunk);
    sizeBytes += chunk.length;
    await orUnavailable(handle.appendFile(chunk));
  }
  if (file.truncated) throw tooLarge;
  return { sizeBytes, sha256: hash.digest("hex"), headerName: filename.replaceAll("%22", '"') };
}

function refuseBrokenForm(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal("invalid", { field: "file", message: "Send a whole multipart form with one file." });
}
