const ARGUMENTS_AT_ONCE = 16 * 1024;

export function toBase64(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += ARGUMENTS_AT_ONCE) {
    pieces.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + ARGUMENTS_AT_ONCE)));
  }
  return btoa(pieces.join(""));
}

export function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
