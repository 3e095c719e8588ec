import { exportedFileName } from "@lobbycall/domain/documents/fileName";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useTranslation } from "react-i18next";

import type { Opened } from "./useDocumentContent";
import { logError } from "../../device/errorLog";
import { shareFile } from "../../device/shareFile";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** iOS cannot present its share sheet from a question that is still closing. */
const QUESTION_CLOSES_MS = 400;

type Shared = Omit<Opened, "html">;

/** What is shown is what is shared, so a HEIC goes as the JPEG that any phone can open. */
export function useShareDocument(document: TourDocument): (shared: Shared) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();

  return useTask(async ({ bytes, mimeType, sha256, fileName }: Shared) => {
    const isOutdated = sha256 !== document.sha256;
    if (isOutdated) {
      if (!(await confirm(t("documents.viewer.shareOutdated", { returnObjects: true })))) return;
      await new Promise((resolve) => setTimeout(resolve, QUESTION_CLOSES_MS));
    }
    const name = isOutdated ? (fileName ?? t("documents.viewer.olderVersion")) : document.fileName;
    await shareFile(exportedFileName(name, mimeType), mimeType, bytes).catch((error: unknown) => {
      logError("sharing a file", error);
      toast(t("documents.viewer.shareFailed"), { failed: true });
    });
  }).run;
}
