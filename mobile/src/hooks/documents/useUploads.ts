import { hasDetails } from "@lobbycall/domain/documents/details";
import { cleanFileName } from "@lobbycall/domain/documents/fileName";
import { checkFile } from "@lobbycall/domain/documents/fileType";
import { suggestHolder } from "@lobbycall/domain/documents/suggestions";
import { Refusal } from "@lobbycall/domain/refusal";
import type { DocumentDetails } from "@lobbycall/domain/schemas/document";
import type { Member } from "@lobbycall/domain/schemas/member";
import pLimit from "p-limit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PickedFile } from "../../../api/upload";
import { logError } from "../../device/errorLog";
import { errorText } from "../../utils/errorText";
import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";
import { useStoppable } from "../ui/useStoppable";

const UPLOADS_AT_ONCE = 2;

export type UploadItem = {
  /** The same on every try, so that a retry makes no duplicate. */
  uploadId: string;
  file: PickedFile;
  name: string;
  forUserId: string | null;
  /** `unfit` failed the check on this device, and is never sent. */
  state: "unfit" | "waiting" | "sending" | "sent";
  fraction: number;
  error: string | null;
};

export function useUploads(tourId: string, members: Member[]) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { newId, refresh } = useActions();
  const { begin, stop } = useStoppable();
  const [items, setItems] = useState<UploadItem[]>([]);
  const waiting = items.filter(({ state }) => state === "waiting");

  function change({ uploadId }: UploadItem, fields: Partial<UploadItem>): void {
    setItems((all) => all.map((item) => (item.uploadId === uploadId ? { ...item, ...fields } : item)));
  }

  async function itemOf(file: PickedFile): Promise<UploadItem> {
    const name = cleanFileName(file.name);
    const error = await checkFile(file).then(
      () => null,
      (cause: unknown) => {
        logError("checking a file", cause);
        return cause instanceof Refusal ? errorText(t, cause) : t("documents.upload.unreadable");
      },
    );
    const state = error ? "unfit" : "waiting";
    return {
      uploadId: newId(),
      file,
      name,
      forUserId: suggestHolder(name, members),
      state,
      fraction: 0,
      error,
    };
  }

  async function sendOne(item: UploadItem, details: DocumentDetails, signal: AbortSignal): Promise<boolean> {
    const { uploadId, forUserId, file } = item;
    const fields = { ...details, forUserId };
    try {
      const onProgress = (fraction: number) => change(item, { fraction });
      const document = await backend.documents.upload(tourId, { ...fields, uploadId }, file, {
        signal,
        onProgress,
      });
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
    items,
    waiting,
    isSending: items.some(({ state }) => state === "sending"),
    change,
    stop,
    leaveOut: (item: UploadItem) =>
      setItems((all) => all.filter(({ uploadId }) => uploadId !== item.uploadId)),

    async add(files: PickedFile[]): Promise<void> {
      const added = await Promise.all(files.map(itemOf));
      // Those that cannot go come first, where they will not be overlooked.
      setItems((all) => [
        ...added.filter(({ error }) => error),
        ...all,
        ...added.filter(({ error }) => !error),
      ]);
    },

    /** Resolves to whether every file arrived. */
    async send(details: DocumentDetails): Promise<boolean> {
      const signal = begin();
      const inTurn = pLimit(UPLOADS_AT_ONCE);
      for (const item of waiting) change(item, { state: "sending", fraction: 0, error: null });
      const outcomes = await Promise.all(waiting.map((item) => inTurn(() => sendOne(item, details, signal))));
      void refresh();
      return outcomes.every(Boolean);
    },
  };
}
