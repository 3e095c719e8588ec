const percentEncoded = (text: string) =>
  encodeURIComponent(text).replace(/['()*]/g, (sign) => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`);

/** Headers under which an uploaded file is only ever a download, and never a page of our origin. */
export function fileHeaders(file: { fileName: string; mimeType: string; sizeBytes: number }) {
  const asciiName = file.fileName.replace(/[^\w .()-]/gu, "_");
  return {
    "content-type": file.mimeType,
    "content-length": file.sizeBytes,
    "content-disposition": `attachment; filename="${asciiName}"; filename*=UTF-8''${percentEncoded(file.fileName)}`,
    "x-content-type-options": "nosniff",
    "content-security-policy": "default-src 'none'; sandbox",
    "cache-control": "no-store",
  };
}
