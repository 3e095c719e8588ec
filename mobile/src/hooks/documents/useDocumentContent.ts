import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useEffect, useEffectEvent, useState } from "react";

import { useSavedFiles } from "./useSavedFiles";
import { logError } from "../../device/errorLog";
import type { Content } from "../../store/files/copies";
import { canDownload } from "../../store/files/upkeep";
import { loadViewerPage } from "../../utils/viewerPage";
import { useActions } from "../app/useActions";
import { useAppState } from "../app/useAppState";
import { useTask } from "../ui/useTask";

/** `fileName` is the name that this version had, if that is known. */
export type Opened = Content & { html: string; fileName: string | null };

/** What the viewer shows. Losing the signal takes nothing away, and getting it back fetches what was missing. */
export function useDocumentContent(document: TourDocument, isHeldBack: boolean) {
  const savedFiles = useSavedFiles();
  const { refresh } = useActions();
  const isOnline = useAppState(canDownload);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  const [tries, setTries] = useState(0);
  const [failed, setFailed] = useState<{ round: string; cause: unknown } | null>(null);
  const round = [document.sha256, isOnline, tries].join();
  const isDue = !isHeldBack || opened !== null;

  const open = useEffectEvent((signal: AbortSignal) => {
    if (opened?.sha256 === document.sha256) return;
    Promise.all([savedFiles.readSaved(document.id), loadViewerPage()])
      .then(async ([saved, html]) => {
        const show = (content: Omit<Opened, "html">) => signal.aborted || setOpened({ ...content, html });
        const isCurrent = saved?.sha256 === document.sha256;
        // Even an outdated copy shows first: at the gate, a weak signal must not stand before it.
        if (saved && (isCurrent || !opened)) show(saved);
        if (isCurrent) return;
        const fetched = await savedFiles.fetch(document, { signal, onProgress: setFraction });
        show({ ...fetched, fileName: document.fileName });
      })
      .catch((cause: unknown) => {
        logError("opening a document", cause);
        if (!signal.aborted) setFailed({ round, cause });
      });
  });

  useEffect(() => {
    if (!isDue) return;
    const controller = new AbortController();
    void open(controller.signal);
    return () => controller.abort();
  }, [round, isDue]);

  const retry = useTask(async () => {
    await refresh();
    setTries(tries + 1);
  });

  return { opened, fraction, failure: failed?.round === round ? failed : null, retry };
}
