import { useRef, useState } from "react";

import type { PageFinder } from "./useMyPage";
import type { FromViewer, Hits, ToViewer } from "../../../frames/viewer/messages";
import { logError } from "../../device/errorLog";
import type { FramePort } from "../../device/frameMessages";
import type { Content } from "../../store/files/copies";
import { showInViewer } from "../../utils/viewerPage";

type Stage = "drawing" | "drawn" | "locked" | "wrongPassword" | "damaged";
export type ViewerPosition = { page: number; pageCount: number };

/** The talk with the viewer page about one file. */
export function useViewerFrame(name: string, content: Content | null, finder: PageFinder, pageCount = 1) {
  const port = useRef<FramePort<ToViewer>>(null);
  /** Where a page that the system has ended starts again. */
  const shownPage = useRef(finder.start);
  const [stage, setStage] = useState<Stage>("drawing");
  const [position, setPosition] = useState<ViewerPosition>({ page: finder.start ?? 1, pageCount });
  const [hits, setHits] = useState<Hits | null>(null);
  const send = (message: ToViewer) => port.current?.send(message);

  function onReady(ready: FramePort<ToViewer>): void {
    port.current = ready;
    if (content)
      void showInViewer(ready, content.bytes, { mimeType: content.mimeType, name, page: shownPage.current });
  }

  function onMessage(message: FromViewer): void {
    switch (message.type) {
      case "error":
        return logError("showing a file", message);
      case "locked":
        return setStage(message.wasWrong ? "wrongPassword" : "locked");
      case "opened":
        if (shownPage.current !== null) return;
        return send(message.pageCount > 1 ? { type: "readText" } : { type: "goTo", page: 1 });
      case "text":
        return send({ type: "goTo", page: finder.lookThrough(message.texts) });
      case "hits":
        return setHits(message);
      case "page":
        shownPage.current = message.page;
        finder.rememberShown(message.page);
        return setPosition(message);
      case "drawn":
      case "damaged":
        return setStage(message.type);
    }
  }

  return { stage, position, hits, send, onReady, onMessage };
}
