import { Refusal } from "@lobbycall/domain/refusal";
import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";
import { once } from "node:events";
import { ReadStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join, resolve } from "node:path";
import type { Readable } from "node:stream";

import type { Settings } from "../settings";
import type { Drive } from "./drive";
import { moveDurably } from "./moveDurably";
import { s3Drive } from "./s3";

/** Where uploads are kept, under paths made of ids. Every failure is the refusal `storage_unavailable`. */
export type Storage = {
  /** The local folder for files on their way in. */
  incomingDir: string;
  /** Takes a file of `incomingDir`. Once this resolves, the whole file survives a power cut. */
  put(path: string, localPath: string): Promise<void>;
  read(path: string): Promise<Readable>;
  /** Removes a file, or with a final slash a folder. One that is not there counts as removed. */
  remove(path: string): Promise<void>;
};

export async function openStorage({ dataDir, s3 }: Pick<Settings, "dataDir" | "s3">): Promise<Storage> {
  const incomingDir = resolve(dataDir, "incoming");
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  const { disk, put } = s3 ? await s3Drive(s3) : localDrive(resolve(dataDir, "files"));

  return {
    incomingDir,
    put: (path, localPath) => orUnavailable(put(path, localPath)),
    read: (path) => orUnavailable(openStream(disk, path)),
    remove: (path) => orUnavailable(path.endsWith("/") ? disk.deleteAll(path) : disk.delete(path)),
  };
}

export async function orUnavailable<T>(work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (cause) {
    throw Object.assign(new Refusal("storage_unavailable"), { cause });
  }
}

function localDrive(location: string): Drive {
  return {
    disk: new Disk(new FSDriver({ location, visibility: "private" })),
    // flydrive writes in place and never flushes, so a crash could leave half a file.
    put: (path, localPath) => moveDurably(localPath, join(location, path)),
  };
}

/** A file stream opens late, which would turn a missing file into an answer that breaks off. */
async function openStream(disk: Disk, path: string): Promise<Readable> {
  const stream = await disk.getStream(path);
  if (stream instanceof ReadStream && stream.pending) await once(stream, "ready");
  return stream;
}
