import { CreateBucketCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { reservePort } from "./ports";
import { requireProgram, scratchFolder, startProgram } from "./processes";

const BUCKET = "lobbycall";

/** A throwaway S3 server on loopback: SeaweedFS, with one bucket. */
export async function startS3() {
  const folder = scratchFolder();
  const credentials = { accessKeyId: "lobbycall", secretAccessKey: randomUUID() };
  const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [
    { name: "lobbycall", credentials: [keys], actions: ["Admin", "Read", "Write", "List"] },
  ];
  writeFileSync(path.join(folder, "s3.json"), JSON.stringify({ identities }));

  const flags: Record<string, string | number | boolean> = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 256,
    "volume.max": 64,
    "filer.localSocket": path.join(folder, "filer.sock"),
    s3: true,
    "s3.config": path.join(folder, "s3.json"),
    "s3.localSocket": path.join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  // Each part also opens a socket in /tmp that is named after its gRPC port.
  for (const part of ["master", "volume", "filer", "s3"]) {
    flags[`${part}.port`] = await reservePort();
    flags[`${part}.port.grpc`] = await reservePort();
  }

  const endpoint = `http://127.0.0.1:${flags["s3.port"]}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: "us-east-1",
    forcePathStyle: true,
    defaultsMode: "standard",
    maxAttempts: 1,
  });
  let hasBucket = false;
  async function takesFiles(): Promise<true> {
    hasBucket ||= Boolean(await client.send(new CreateBucketCommand({ Bucket: BUCKET })));
    await client.send(new PutObjectCommand({ Bucket: BUCKET, Key: "ready", Body: "ready" }));
    return true;
  }
  const command = [
    requireProgram("weed"),
    `-logdir=${folder}`,
    "server",
    ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
  ];
  const program = await startProgram(command, takesFiles, { cwd: folder });

  return {
    /** For the server's environment. */
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stop: () => program.stop("SIGKILL"),
    start: program.start,
  };
}
