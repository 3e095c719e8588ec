import { Share } from "react-native";

/** Resolves to whether the system's share sheet opened. Most desktop browsers have none. */
export function openShareSheet(text: string): Promise<boolean> {
  return Share.share({ message: text }).then(
    () => true,
    // A browser rejects when the user closes the sheet.
    (error: unknown) => error instanceof Error && error.name === "AbortError",
  );
}
