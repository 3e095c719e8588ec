import { may } from "@lobbycall/domain/access/permissions";
import { hasDetails } from "@lobbycall/domain/documents/details";
import { cleanFileName } from "@lobbycall/domain/documents/fileName";
import { checkFile } from "@lobbycall/domain/documents/fileType";
import { type Holding, suggestHolding } from "@lobbycall/domain/documents/holders";
import { findPeople } from "@lobbycall/domain/documents/myPage";
import type { Shelf } from "@lobbycall/domain/documents/shelf";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import { Refusal } from "@lobbycall/domain/refusal";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import pLimit from "p-limit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSavedFiles } from "./useSavedFiles";
import type { PickedFile } from "../../../api/upload";
import { logError, logged } from "../../device/errorLog";
import { errorText } from "../../utils/errorText";
import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";
import { useStoppable } from "../ui/useStoppable";

const UPLOADS_AT_ONCE = 2;

/** What the text of a PDF tells. */
export type Contents = { pageCount: number; hasText: boolean; foundIds: string[] };

type Picked = {
  /** The same on every try, so that a retry makes no duplicate. */
  uploadId: string;
  file: PickedFile;
  name: string;
  /** The holder, once someone has chosen one or nobody. */
  chosenId?: string | null;
  /** The pass of a former flight whose place it takes. */
  replaces?: TourDocument;
  isBeingRead: boolean;
  contents: Contents | null;
  /** `unfit` failed the check on this device, and is never sent. */
  state: "unfit" | "waiting" | "sending" | "sent";
  fraction: number;
  error: string | null;
};

export type UploadItem = Picked & Holding;

/** The files of one upload. Each takes the place of one of the `replaceable` documents that has the same holder. */
export function useUploads(
  shelf: Shelf,
  detailsFor: (firstName: string) => DocumentDetails,
  replaceable: TourDocument[],
) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { readPdf } = useSavedFiles();
  const { newId, refresh } = useActions();
  const { begin, stop } = useStoppable();
  const [picked, setPicked] = useState<Picked[]>([]);
  const { tour, members } = shelf.itinerary;
  const fit = picked.filter(({ state }) => state !== "unfit");
  const details = detailsFor(fit[0]?.name ?? "");

  const takenIds = new Set(picked.map(({ replaces }) => replaces?.id));
  const items = picked.map((item): UploadItem => {
    const file = { foundIds: [], ...item.contents, name: item.name, fileCount: fit.length };
    const holding =
      item.chosenId === undefined
        ? suggestHolding(shelf, details, file)
        : { forUserId: item.chosenId, isOpen: false };
    const mayReplace = item.state === "waiting" && !holding.isOpen && details.kind === "ticket";
    const replaces =
      item.replaces ??
      replaceable.find(
        ({ id, forUserId }) => mayReplace && forUserId === holding.forUserId && !takenIds.has(id),
      );
    takenIds.add(replaces?.id);
    return { ...item, ...holding, replaces };
  });
  const waiting = items.filter(({ state }) => state === "waiting");

  function change({ uploadId }: Picked, fields: Partial<Picked>): void {
    setPicked((all) => all.map((item) => (item.uploadId === uploadId ? { ...item, ...fields } : item)));
  }

  async function check(file: PickedFile): Promise<Picked> {
    const item = { uploadId: newId(), file, name: cleanFileName(file.name), contents: null, fraction: 0 };
    try {
      // Only planners know the others' names on tickets.
      const isBeingRead = (await checkFile(file)) === "application/pdf" && may(tour.role, "plan");
      return { ...item, state: "waiting", isBeingRead, error: null };
    } catch (cause) {
      logError("checking a file", cause);
      const error = cause instanceof Refusal ? errorText(t, cause) : t("documents.upload.unreadable");
      return { ...item, state: "unfit", isBeingRead: false, error };
    }
  }

  async function lookThrough(item: Picked): Promise<void> {
    const contents = await readPdf(
      () => item.file.read(0, item.file.sizeBytes),
      ({ pageCount, texts }) => ({
        pageCount,
        hasText: texts.some(Boolean),
        foundIds: findPeople(texts, members),
      }),
    ).catch(logged("looking for names", null));
    change(item, { contents, isBeingRead: false });
  }

  async function sendOne(item: UploadItem, signal: AbortSignal): Promise<boolean> {
    const { uploadId, forUserId, file, replaces } = item;
    const fields = { ...details, forUserId };
    try {
      const transfer = { signal, onProgress: (fraction: number) => change(item, { fraction }) };
      const document = await (replaces
        ? backend.documents.replace(replaces.id, file, transfer)
        : backend.documents.upload(tour.id, { ...fields, uploadId }, file, transfer));
      // An earlier try may have arrived after all, with the details of that time.
      if (!hasDetails(document, fields)) await backend.documents.update(document.id, fields);
      change(item, { state: "sent" });
      return true;
    } catch (cause) {
      logError("uploading", cause);
      change(item, { state: "waiting", error: signal.aborted ? null : errorText(t, cause) });
      return false;
    }
  }

  return {
    details,
    items,
    waiting,
    isSending: items.some(({ state }) => state === "sending"),
    choose: (item: UploadItem, chosenId: string | null) => change(item, { chosenId, replaces: undefined }),
    stop,
    leaveOut: (item: UploadItem) =>
      setPicked((all) => all.filter(({ uploadId }) => uploadId !== item.uploadId)),

    async add(files: PickedFile[]): Promise<void> {
      const added = await Promise.all(files.map(check));
      // Those that cannot go come first, where they will not be overlooked.
      setPicked((all) => [
        ...added.filter(({ error }) => error),
        ...all,
        ...added.filter(({ error }) => !error),
      ]);
      for (const item of added) if (item.isBeingRead) void lookThrough(item);
    },

    /** Resolves to whether every file arrived. */
    async send(): Promise<boolean> {
      const signal = begin();
      const inTurn = pLimit(UPLOADS_AT_ONCE);
      // What it replaces is settled here, or a retry after a lost answer would add the file a second time.
      for (const item of waiting)
        change(item, { state: "sending", fraction: 0, error: null, replaces: item.replaces });
      const outcomes = await Promise.all(waiting.map((item) => inTurn(() => sendOne(item, signal))));
      void refresh();
      return outcomes.every(Boolean);
    },
  };
}
