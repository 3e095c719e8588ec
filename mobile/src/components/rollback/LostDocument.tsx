import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFilesState, useSavedFiles } from "../../hooks/documents/useSavedFiles";
import { useShareDocument } from "../../hooks/documents/useShareDocument";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";

/** A document that a restore took. If it is saved on this device, it can be passed on from here. */
export function LostDocument({ document, sub }: { document: TourDocument; sub: string }): ReactElement {
  const { t } = useTranslation();
  const { readSaved } = useSavedFiles();
  const share = useShareDocument(document);
  const isSaved = useFilesState(({ files }) => files[document.id]?.sha256 === document.sha256);

  async function shareSaved(): Promise<void> {
    const saved = await readSaved(document.id);
    if (saved) await share(saved);
  }

  return (
    <ListRow
      icon="document"
      title={document.fileName}
      sub={sub}
      actions={isSaved && <Button size="small" label={t("rollback.document.share")} onPress={shareSaved} />}
    />
  );
}
