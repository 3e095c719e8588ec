import { Share } from "react-native";

import { logError } from "./errorLog";

/** Resolves to whether the system's share sheet opened. Most desktop browsers have none. */
export function openShareSheet(text: string): Promise<boolean> {
  return Share.share({ message: text }).then(
    () => true,
    // A browser rejects when the user closes the sheet.
    (error: unknown) => {
      const wasClosed = error instanceof Error && error.name === "AbortError";
      if (!wasClosed) logError("sharing a text", error);
      return wasClosed;
    },
  );
}
