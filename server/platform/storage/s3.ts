import { Disk } from "flydrive";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";

import type { Settings } from "../settings";
import type { Drive } from "./drive";

type S3Settings = NonNullable<Settings["s3"]>;

const CONNECT_MS = 5_000;
const SILENCE_MS = 30_000;

/** Without an endpoint and credentials the client would go looking for a cloud, so it always gets both. */
export async function s3Drive({
  endpoint,
  region,
  bucket,
  accessKeyId,
  secretAccessKey,
}: S3Settings): Promise<Drive> {
  // The S3 client is large, so only servers that use it load it. The bundler would hoist a plain import.
  const { S3Driver } = await import("flydrive/drivers/s3");
  const disk = new Disk(
    new S3Driver({
      endpoint,
      region,
      bucket,
      credentials: { accessKeyId, secretAccessKey },
      defaultsMode: "standard",
      forcePathStyle: true,
      visibility: "private",
      supportsACL: false,
      // Many S3-compatible servers do not understand the trailing checksums that are sent by default.
      requestChecksumCalculation: "WHEN_REQUIRED",
      responseChecksumValidation: "WHEN_REQUIRED",
      requestHandler: { connectionTimeout: CONNECT_MS, socketTimeout: SILENCE_MS },
    }),
  );

  async function put(path: string, localPath: string): Promise<void> {
    const { size } = await stat(localPath);
    const stream = createReadStream(localPath);
    try {
      await disk.putStream(path, stream, { contentLength: size });
    } finally {
      stream.destroy();
    }
  }

  return { disk, put };
}
