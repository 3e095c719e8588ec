import { sendToApp } from "../bridge";
import type { FromViewer } from "./messages";

/** The page has no log of its own, so the app keeps its errors. */
export function logError(error: unknown): void {
  sendToApp({ type: "error", name: Object(error).name } satisfies FromViewer);
}
