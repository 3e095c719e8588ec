import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import sharp, { type Sharp } from "sharp";

type Size = { width: number; height: number };

/**
 * A JPEG, PNG or HEIC, the right way up. Decoding a HEIC blocks its thread for a second or more,
 * so this is for child processes.
 */
export async function openPicture(bytes: Uint8Array, mimeType: string): Promise<Sharp> {
  try {
    return await (mimeType === "image/heic" ? openHeic(bytes) : openWithSharp(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("damaged_file");
  }
}

async function openWithSharp(bytes: Uint8Array): Promise<Sharp> {
  const picture = sharp(bytes, { limitInputPixels: false, failOn: "truncated" });
  requireFewPixels(await picture.metadata());
  return picture.autoOrient();
}

/** libheif applies the file's rotation itself. */
async function openHeic(buffer: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import("heic-decode");
  const [picture] = await decode.all({ buffer });
  if (!picture) throw new Refusal("damaged_file");
  // The size is there before decoding, though the package's types leave it out.
  requireFewPixels(picture as typeof picture & Size);
  const { data, width, height } = await picture.decode();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function requireFewPixels({ width, height }: Size): void {
  if (width * height > LIMITS.importPixels) throw new Refusal("too_many_pixels");
}
