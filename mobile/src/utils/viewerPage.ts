import { toBase64 } from "../../frames/base64";
import type { OpenMessage, ToViewer } from "../../frames/viewer/messages";
import viewerHtml from "../assets/generated/viewer.html";
import { logError } from "../device/errorLog";
import type { FramePort } from "../device/frameMessages";
import { readPage } from "../device/readPage";

/** A WebView takes each message as one script, so a large file goes in pieces. */
const CHUNK_BYTES = 512 * 1024;

let page: Promise<string> | undefined;

export function loadViewerPage(): Promise<string> {
  page ??= readPage(viewerHtml);
  page.catch((error: unknown) => {
    logError("loading the viewer", error);
    page = undefined;
  });
  return page;
}

export async function showInViewer(
  port: FramePort<ToViewer>,
  bytes: Uint8Array,
  file: Omit<OpenMessage, "type">,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    // Lets a tap on Close through while a large file is on its way.
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    port.send({ type: "chunk", base64: toBase64(bytes.subarray(start, start + CHUNK_BYTES)) });
  }
  port.send({ type: "open", ...file });
}
