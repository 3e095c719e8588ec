import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useRef, useState } from "react";

import type { FromViewer, ToViewer } from "../../../frames/viewer/messages";
import { logError } from "../../device/errorLog";
import type { FramePort } from "../../device/frameMessages";
import type { Content } from "../../store/files/copies";
import { showInViewer } from "../../utils/viewerPage";
import { useAppStore } from "../app/useAppStore";

const PAGES_REMEMBERED = 100;

type Stage = "drawing" | "drawn" | "locked" | "wrongPassword" | "damaged";

/** The talk with the viewer page about one file. */
export function useViewerFrame({ id, fileName }: TourDocument, { bytes, mimeType }: Content) {
  const store = useAppStore();
  const port = useRef<FramePort<ToViewer>>(null);
  const [stage, setStage] = useState<Stage>("drawing");
  const [position, setPosition] = useState({ page: 1, pageCount: 1 });
  const rememberedPages = () => store.getState().preferences.viewerPages;

  function remember(page: number): void {
    if (page === (rememberedPages()[id] ?? 1)) return;
    const others = Object.entries(rememberedPages()).filter(([other]) => other !== id);
    store.actions.setPreference("viewerPages", {
      ...Object.fromEntries(others.slice(1 - PAGES_REMEMBERED)),
      [id]: page,
    });
  }

  function onReady(ready: FramePort<ToViewer>): void {
    port.current = ready;
    void showInViewer(ready, bytes, { mimeType, name: fileName, page: rememberedPages()[id] ?? 1 });
  }

  function onMessage(message: FromViewer): void {
    if (message.type === "error") return logError("showing a file", message);
    if (message.type === "locked") return setStage(message.wasWrong ? "wrongPassword" : "locked");
    if (message.type !== "page") return setStage(message.type);
    setPosition(message);
    remember(message.page);
  }

  return { stage, position, onReady, onMessage, send: (message: ToViewer) => port.current?.send(message) };
}
