import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { sha256 } from "../../device/sha256";
import { type FilesState, needsSaving, statusOf } from "../../store/files/filesState";
import { createSavedFiles, type SavedFiles } from "../../store/files/savedFiles";
import type { FileStore } from "../../types/fileStore";
import { loadViewerPage } from "../../utils/viewerPage";
import { useAppStore } from "../app/useAppStore";

const SavedFilesContext = createContext<SavedFiles | null>(null);

type Props = { fileStore: FileStore; children: ReactNode };

/** Keeps the file store in step with the itinerary of the store above it. */
export function SavedFilesProvider({ fileStore, children }: Props): ReactElement {
  const app = useAppStore();
  const savedFiles = useMemo(() => createSavedFiles({ app, fileStore, sha256 }), [app, fileStore]);
  useEffect(() => savedFiles.start(), [savedFiles]);

  // A plain-http page has no service worker, and could not fetch the viewer once the signal is gone.
  const hasFiles = useStore(savedFiles, ({ files }) => Object.keys(files).length > 0);
  useEffect(() => {
    if (hasFiles) void loadViewerPage();
  }, [hasFiles]);

  return <SavedFilesContext value={savedFiles}>{children}</SavedFilesContext>;
}

export function useSavedFiles(): SavedFiles {
  const savedFiles = useContext(SavedFilesContext);
  if (!savedFiles) throw new Error("SavedFilesProvider is missing.");
  return savedFiles;
}

export function useFilesState<T>(selector: (state: FilesState) => T): T {
  return useStore(useSavedFiles(), useShallow(selector));
}

/** Those of the documents that are neither saved nor on their way. */
export function useUnsaved(documents: TourDocument[]): TourDocument[] {
  return useFilesState((state) =>
    state.loaded ? documents.filter((document) => needsSaving(state, document)) : [],
  );
}

/** How many of the documents are not saved yet. */
export function useMissingCount(documents: TourDocument[]): number {
  return useFilesState(
    (state) => documents.filter((document) => statusOf(state, document) !== "saved").length,
  );
}
