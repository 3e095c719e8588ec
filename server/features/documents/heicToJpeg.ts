import { LIMITS } from "@lobbycall/domain/limits";
import { isRefusalCode, Refusal } from "@lobbycall/domain/refusal";
import { execFile } from "node:child_process";
import pLimit from "p-limit";

import { childEntry } from "../../platform/childEntry";

const DEADLINE_MS = 60_000;

/** A 12-megapixel photo takes a second of one core and 300 MB, which a process gives back when it ends. */
const oneAtATime = pLimit(1);

/** An upright JPEG of at most 4096 pixels a side. `load` is called when this picture's turn has come. */
export function heicToJpeg(load: () => Promise<Uint8Array>): Promise<Buffer> {
  return oneAtATime(async () => convert(await load()));
}

function convert(heic: Uint8Array): Promise<Buffer> {
  const { path, execArgv } = childEntry("./heicToJpeg.child", import.meta.url);
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [...execArgv, path],
      { encoding: "buffer", maxBuffer: LIMITS.fileBytes, timeout: DEADLINE_MS, killSignal: "SIGKILL" },
      (error, jpeg, stderr) => {
        if (!error) return resolve(jpeg);
        const code = stderr.toString().trim().split("\n").at(-1);
        reject(new Refusal(isRefusalCode(code) ? code : "reading_failed"));
      },
    );
    // A process that dies early breaks the pipe, and its exit already tells of that.
    stdin?.on("error", () => undefined).end(heic);
  });
}
