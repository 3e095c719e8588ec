import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSave } from "../../hooks/documents/useSave";
import { useSavedFiles } from "../../hooks/documents/useSavedFiles";
import type { SaveState } from "../../hooks/documents/useSaveState";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

type Props = Pick<ComponentProps<typeof Button>, "kind"> & { document: TourDocument; state: SaveState };

/** Starts saving one document, or stops it. */
export function SaveButton({ document, state: { status }, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const savedFiles = useSavedFiles();
  const save = useSave();
  if (status === "saving") {
    const label = `${t("documents.stopSaving")}: ${document.fileName}`;
    return (
      <IconButton
        icon="close-circle-outline"
        color="body"
        label={label}
        onPress={() => savedFiles.cancel(document)}
      />
    );
  }
  const label = t(
    status === "failed"
      ? "common.retry"
      : status === "outdated"
        ? "documents.update"
        : "documents.saveOffline",
  );
  return (
    <Button
      kind={kind}
      size="small"
      icon="arrow-down"
      label={label}
      aria-label={`${label}: ${document.fileName}`}
      onPress={() => save([document])}
    />
  );
}
