import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { checkFile } from "@lobbycall/domain/documents/fileType";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PickButtons } from "./PickButtons";
import { UploadProgress } from "./UploadProgress";
import type { PickedFile } from "../../../api/upload";
import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useHolderQuestions } from "../../hooks/documents/useHolderQuestions";
import { useToast } from "../../hooks/ui/useFeedback";
import { useStoppable } from "../../hooks/ui/useStoppable";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { itinerary: Itinerary; document: TourDocument };

export function ReplaceFileRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t("documents.details.replace")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReplaceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Closing it stops the upload. */
function ReplaceSheet({ itinerary, document, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();
  const { begin } = useStoppable();
  const questions = useHolderQuestions(itinerary);
  const [fraction, setFraction] = useState(0);

  const replace = useTask(async (file: PickedFile) => {
    const signal = begin();
    setFraction(0);
    await checkFile(file);
    const holding = await questions.askWhoseReplacement(document, file.name);
    if (!holding) return;
    await backend.documents.replace(document.id, file, { signal, onProgress: setFraction });
    if (holding.forUserId !== document.forUserId) await backend.documents.update(document.id, holding);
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
