import { checkFile } from "@lobbycall/domain/documents/fileType";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PickButtons } from "./PickButtons";
import { UploadProgress } from "./UploadProgress";
import type { PickedFile } from "../../../api/upload";
import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useToast } from "../../hooks/ui/useFeedback";
import { useStoppable } from "../../hooks/ui/useStoppable";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { documentId: string };

export function ReplaceFileRow({ documentId }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t("documents.details.replace")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReplaceSheet documentId={documentId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Closing it stops the upload. */
function ReplaceSheet({ documentId, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();
  const { begin } = useStoppable();
  const [fraction, setFraction] = useState(0);

  const replace = useTask(async (file: PickedFile) => {
    const signal = begin();
    setFraction(0);
    await checkFile(file);
    await backend.documents.replace(documentId, file, { signal, onProgress: setFraction });
    await refresh();
    onClose();
    toast(t("documents.details.replaced"));
  });

  return (
    <Sheet title={t("documents.details.replace")} sub={t("documents.details.replaceText")} onClose={onClose}>
      <Note tone="danger" text={replace.error} />
      {replace.busy ? (
        <>
          <UploadProgress fraction={fraction} />
          <Button kind="outline" label={t("documents.upload.stop")} onPress={onClose} />
        </>
      ) : (
        <PickButtons onPicked={([file]) => replace.run(file)} />
      )}
    </Sheet>
  );
}
