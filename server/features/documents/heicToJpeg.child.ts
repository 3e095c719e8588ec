// Reads a HEIC from stdin, and writes a JPEG to stdout or a refusal's code to stderr.
import { Refusal } from "@lobbycall/domain/refusal";
import { buffer } from "node:stream/consumers";

import { openPicture } from "../../platform/storage/picture";

const LONGEST_SIDE = 4096;

try {
  const picture = await openPicture(await buffer(process.stdin), "image/heic");
  process.stdout.write(
    await picture
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 90 })
      .toBuffer(),
  );
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.stderr.write(`\n${error.code}`);
  process.exitCode = 1;
}
