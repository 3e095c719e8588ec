export const bytesOf = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

/** Passes for a PDF by its first and last bytes, and holds no page. */
export const pdfSaying = (words: string) => bytesOf(`%PDF-1.7\n1 0 obj\n(${words})\nendobj\n%%EOF\n`);

export const pdfOfSize = (size: number) => new TextEncoder().encode("%PDF-1.7\n".padEnd(size - 5) + "%%EOF");

/** Stored 128 × 64 on its side, as phones do. Upright, its top half is red and its bottom half blue. */
export const HEIC = bytesOf(
  atob(
    "AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUxtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAACJpbG9jAAAAAERAAAEAAQAAAAABcAABAAAAAAAAAC0AAAAjaWluZgAAAAAAAQAAABVpbmZlAgAAAAABAABodmMxAAAAAA5waXRtAAAAAAABAAAAzGlwcnAAAACtaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwNgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQGEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoBAgQWW6kkprm4CGgwIAAAMAMgAAAwACEGIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAIAAAABAAAAAEHBpeGkAAAAAAwgICAAAAAlpcm90AwAAABdpcG1hAAAAAAAAAAEAAQSBAgOEAAAANW1kYXQAAAApKAGvWPkOkl//853f/5UekPsRdMbGX6f/4qvVf1E7T/xf6lJJ/9OiZcA=",
  ),
);
