import type { TourDocument } from "@lobbycall/domain/schemas/document";

import type { OfflineFile } from "./offlineFile";

/** An attempt to save one version of a document, which has not ended in a saved copy. */
export type Attempt = { tourId: string; sha256: string } & (
  | { state: "saving"; fraction: number }
  | { state: "failed"; failure: unknown; tries: number }
  /** The app was closed before this user's save had ended. */
  | { state: "interrupted"; userId: string }
  /** The user cancelled it or removed the copy, so it is not fetched again unasked. */
  | { state: "declined" }
);

/** Both records are by document id. */
export type FilesState = {
  loaded: boolean;
  files: Record<string, OfflineFile>;
  attempts: Record<string, Attempt>;
};

export type SaveStatus = "saved" | "saving" | "failed" | "outdated" | "unsaved";

export function statusOf({ files, attempts }: FilesState, { id, sha256 }: TourDocument): SaveStatus {
  if (files[id]?.sha256 === sha256) return "saved";
  const state = attempts[id]?.state;
  if (state === "saving") return state;
  if (files[id]) return "outdated";
  return state === "failed" ? state : "unsaved";
}

export function without<T>(record: Record<string, T>, keys: string[]): Record<string, T> {
  const rest = { ...record };
  for (const key of keys) delete rest[key];
  return rest;
}

export function needsSaving(state: FilesState, document: TourDocument): boolean {
  return !["saved", "saving"].includes(statusOf(state, document));
}
