/** The text of a block that the build put into this page. */
export function embedded(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`The viewer holds no ${name}.`);
  return text;
}

export function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
