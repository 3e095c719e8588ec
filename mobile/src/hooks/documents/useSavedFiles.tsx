import type { TourDocument } from "@lobbycall/domain/schemas/document";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { HtmlFrame } from "../../device/HtmlFrame";
import { isWholeAppOnDevice } from "../../device/page";
import { sha256 } from "../../device/sha256";
import { type FilesState, needsSaving, statusOf } from "../../store/files/filesState";
import { keepPagePictures } from "../../store/files/pagePictures";
import { createSavedFiles, type SavedFiles } from "../../store/files/savedFiles";
import type { FileStore } from "../../types/fileStore";
import type { PdfReader } from "../../types/pdfReader";
import { createUnseenViewer } from "../../utils/unseenViewer";
import { loadViewerPage } from "../../utils/viewerPage";
import { useAppStore } from "../app/useAppStore";

type Files = SavedFiles & { readPdf: PdfReader };

const SavedFilesContext = createContext<Files | null>(null);

type Props = { fileStore: FileStore; children: ReactNode };

/** Keeps the file store in step with the itinerary of the store above it. */
export function SavedFilesProvider({ fileStore, children }: Props): ReactElement {
  const app = useAppStore();
  const savedFiles = useMemo(() => createSavedFiles({ app, fileStore, sha256 }), [app, fileStore]);
  useEffect(() => savedFiles.start(), [savedFiles]);
  return <RunningFilesProvider savedFiles={savedFiles}>{children}</RunningFilesProvider>;
}

type RunningProps = { savedFiles: SavedFiles; children: ReactNode };

/** Gives the screens saved files that something else keeps in step, and adds what needs a WebView. */
export function RunningFilesProvider({ savedFiles: running, children }: RunningProps): ReactElement {
  const app = useAppStore();
  const [{ frame, readPdf }] = useState(createUnseenViewer);
  const savedFiles = useMemo(() => ({ ...running, readPdf }), [running, readPdf]);
  const unseen = useStore(frame);

  const hasFiles = useStore(savedFiles, ({ files }) => Object.keys(files).length > 0);
  const needsViewer = useDeferredValue(hasFiles, false);
  useEffect(() => {
    if (!needsViewer) return;
    // Its megabytes would hold up the first taps, so it is read ahead only where losing the signal would lose it.
    if (!isWholeAppOnDevice()) void loadViewerPage();
    return keepPagePictures(app, savedFiles, readPdf);
  }, [needsViewer, app, savedFiles, readPdf]);

  return (
    <SavedFilesContext value={savedFiles}>
      {children}
      {unseen && (
        <View aria-hidden testID="unseen-viewer" style={styles.unseen}>
          <HtmlFrame title="" {...unseen} />
        </View>
      )}
    </SavedFilesContext>
  );
}

export function useSavedFiles(): Files {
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

const styles = StyleSheet.create({
  // A phone starts no WebView that is not laid out.
  unseen: { position: "absolute", top: 0, left: 0, width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
