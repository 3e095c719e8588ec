import { LIMITS } from "../limits";
import { extensionsOf } from "./fileType";
import { cleanLine } from "../schemas/fields";

/** These would let "fdp.exe" read as "exe.pdf". */
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;
/** What Windows refuses in a name, what Android refuses in a file's URI, and a dot that would hide the file. */
const UNPORTABLE = /[/\\:*?"<>|[\]{}^`]|^\./g;
/** File systems allow 255 bytes, and a character takes up to four. */
const EXPORTED_STEM_LENGTH = 60;

export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = /.(\.[a-z][a-z\d]{1,4})$/i.exec(name)?.[1] ?? "";
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** The name that a document is listed under: in its own script, on one line and without folders. */
export function cleanFileName(sent: string): string {
  const last = sent.replace(DIRECTION_OVERRIDES, "").split(/[/\\]/).at(-1) ?? "";
  const { stem, extension } = splitFileName(cleanLine(last));
  const name = shorten(stem, LIMITS.title - extension.length) + extension;
  return /^\.*$/.test(name) ? "file" : name;
}

/** A name that any file system takes, whose extension tells other apps the file's real type. */
export function exportedFileName(name: string, mimeType: string): string {
  const { stem, extension } = splitFileName(name.replace(UNPORTABLE, "_"));
  const fits = extensionsOf(mimeType).some((known) => extension.toLowerCase() === `.${known}`);
  return shorten(stem, EXPORTED_STEM_LENGTH) + (fits ? extension : `.${extensionsOf(mimeType)[0]}`);
}

/** A file named after something that people wrote, such as a tour. */
export function fileNamedAfter(words: string, extension: string): string {
  return `${shorten(words.replace(UNPORTABLE, "_"), EXPORTED_STEM_LENGTH)}.${extension}`;
}

function shorten(text: string, length: number): string {
  return [...text].slice(0, length).join("");
}
