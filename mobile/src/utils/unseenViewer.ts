import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { loadViewerPage, showInViewer } from "./viewerPage";
import { fromBase64 } from "../../frames/base64";
import type { FromViewer, ToViewer } from "../../frames/viewer/messages";
import type { FramePort, HtmlFrameProps } from "../device/frameMessages";
import type { PdfReader } from "../types/pdfReader";

const ANSWER_MS = 20_000;

type Heard = FromViewer | { type: "ready"; port: FramePort<ToViewer> };
type Frame = Omit<HtmlFrameProps<ToViewer, FromViewer>, "title">;

/** Reads PDFs in a viewer page that nobody sees. `frame` asks for that page only while there is work for it. */
export function createUnseenViewer() {
  const frame = createStore<Frame | null>(() => null);
  const inTurn = pLimit(1);
  let starting: Promise<FramePort<ToViewer>> | undefined;
  let hear: ((message: Heard) => void) | undefined;

  const next = <Type extends Heard["type"]>(...types: Type[]) =>
    new Promise<Extract<Heard, { type: Type }>>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error("The viewer did not answer.")), ANSWER_MS);
      const isAwaited = (message: Heard): message is Extract<Heard, { type: Type }> =>
        types.some((type) => type === message.type);
      hear = (message) => {
        if (isAwaited(message)) resolve(message);
        else if (message.type === "error") reject(message);
        else return;
        clearTimeout(timer);
      };
    });

  function onReady(port: FramePort<ToViewer>): void {
    // After the system has restarted the page, the next file goes to the new one.
    starting &&= Promise.resolve(port);
    hear?.({ type: "ready", port });
  }

  async function start(): Promise<FramePort<ToViewer>> {
    frame.setState({ html: await loadViewerPage(), onReady, onMessage: (message) => hear?.(message) }, true);
    return (await next("ready")).port;
  }

  const readOne: PdfReader = async (load, work) => {
    const port = await (starting ??= start());
    await showInViewer(port, await load(), { mimeType: "application/pdf", name: "", page: null });
    const opened = await next("opened", "locked", "error");
    if (opened.type !== "opened") return null;
    port.send({ type: "readText" });
    return work({
      pageCount: opened.pageCount,
      texts: (await next("text")).texts,
      async takePicture(page) {
        port.send({ type: "takePicture", page });
        return fromBase64((await next("picture")).base64);
      },
    });
  };

  function restIfIdle(): void {
    if (inTurn.pendingCount > 0) return;
    starting = undefined;
    frame.setState(null, true);
  }

  const readPdf: PdfReader = (load, work) => inTurn(() => readOne(load, work).finally(restIfIdle));
  return { frame, readPdf };
}
