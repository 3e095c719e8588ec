import { LIMITS } from "../limits";
import { Refusal } from "../refusal";

/** Each supported type with its extensions, the usual one first. */
export const FILE_TYPES = {
  "application/pdf": ["pdf"],
  "image/jpeg": ["jpg", "jpeg"],
  "image/png": ["png"],
  "image/heic": ["heic", "heif"],
} as const;
export type FileType = keyof typeof FILE_TYPES;

/** Only Apple's devices draw HEIC, so it is shown through a JPEG that the server makes. */
export const needsPreview = (mimeType: string) => mimeType === "image/heic";

export function extensionsOf(mimeType: string): readonly string[] {
  return Object.entries(FILE_TYPES).find(([type]) => type === mimeType)?.[1] ?? [];
}

/** A file that is read in pieces, so that checking it never holds it whole. `end` is never past its size. */
export type ByteSource = { sizeBytes: number; read(start: number, end: number): Promise<Uint8Array> };

const HEAD_BYTES = 1024;
const BLOCK_BYTES = 16 * 1024;
const LONGEST_MARKER = 8;
/** Real pictures have a few dozen segments before their data. */
const MAX_SEGMENTS = 1000;

export function bytesSource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** The type of a file, told from its bytes. Refuses one that is empty, too large, of another type or cut off. */
export async function checkFile(file: ByteSource): Promise<FileType> {
  if (file.sizeBytes === 0) throw new Refusal("empty_file", { field: "file" });
  if (file.sizeBytes > LIMITS.fileBytes) throw new Refusal("file_too_large", { field: "file" });
  const type = typeOfHead(await readText(file, 0, HEAD_BYTES + "PDF-".length));
  if (!type) throw new Refusal("unsupported_file", { field: "file" });
  if (!(await IS_WHOLE[type](file))) throw new Refusal("damaged_file", { field: "file" });
  return type;
}

function typeOfHead(head: string): FileType | null {
  if (head.startsWith("\xFF\xD8\xFF")) return "image/jpeg";
  if (head.startsWith("\x89PNG\r\n\x1A\n")) return "image/png";
  if (/^ftyp(hei[cx]|hev[cx]|mif1|msf1)/.test(head.slice(4))) {
    return head.slice(0, numberOf(head.slice(0, 4))).includes("avif") ? null : "image/heic";
  }
  return head.includes("%PDF-") ? "application/pdf" : null;
}

// Padding, signatures and the video of a motion photo follow the end marker, so none of these expects it last.
const IS_WHOLE: Record<FileType, (file: ByteSource) => Promise<boolean>> = {
  // A PDF that was linearised or amended has early end markers too, with objects after them.
  "application/pdf": async (file) => (await lastMarker(file, ["%%EOF", " 0 obj"], 0)) === "%%EOF",
  "image/png": async (file) => (await lastMarker(file, ["IEND\xAE\x42\x60\x82"], 0)) !== null,
  "image/jpeg": async (file) => (await lastMarker(file, ["\xFF\xD9"], await jpegDataStart(file))) !== null,
  "image/heic": hasWholeBoxes,
};

/** Skips the leading segments, since the thumbnail among them has an end marker of its own. */
async function jpegDataStart(file: ByteSource): Promise<number> {
  let offset = 2;
  for (let count = 0; count < MAX_SEGMENTS; count++) {
    const header = await readText(file, offset, offset + 4);
    if (!/^\xFF[\xC0-\xCF\xDB-\xFE]/.test(header)) break;
    offset += 2 + numberOf(header.slice(2));
  }
  return offset;
}

async function hasWholeBoxes(file: ByteSource): Promise<boolean> {
  let offset = 0;
  for (let count = 0; count < MAX_SEGMENTS; count++) {
    const header = await readText(file, offset, offset + 16);
    const shortSize = numberOf(header.slice(0, 4));
    if (shortSize === 0 || !/^(ftyp|meta|free|moov|mdat)/.test(header.slice(4))) break;
    offset += shortSize === 1 ? numberOf(header.slice(8)) : shortSize;
  }
  return offset <= file.sizeBytes;
}

/** Which of the markers comes last in the file, looking no further back than `from`. */
async function lastMarker(file: ByteSource, markers: string[], from: number): Promise<string | null> {
  for (let end = file.sizeBytes; end > from; end -= BLOCK_BYTES) {
    const block = await readText(file, Math.max(from, end - BLOCK_BYTES), end + LONGEST_MARKER);
    const [last] = markers
      .filter((marker) => block.includes(marker))
      .sort((a, b) => block.lastIndexOf(b) - block.lastIndexOf(a));
    if (last) return last;
  }
  return null;
}

/** One character for each byte. */
async function readText(file: ByteSource, start: number, end: number): Promise<string> {
  if (start >= file.sizeBytes) return "";
  return Reflect.apply(String.fromCharCode, null, await file.read(start, Math.min(end, file.sizeBytes)));
}

function numberOf(bigEndian: string): number {
  return [...bigEndian].reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);
}
