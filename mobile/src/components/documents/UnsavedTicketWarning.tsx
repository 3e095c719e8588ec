import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../hooks/useAppState";
import { useFilesState, useMissingCount, useSavedFiles, useUnsaved } from "../../hooks/useSavedFiles";
import { useSaveFailure } from "../../hooks/useSaveState";
import { useMyDocuments } from "../../hooks/useShelf";
import { canDownload } from "../../store/files/upkeep";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

type Props = { events: TourEvent[] };

/** Warns while there is still signal to act on it. */
export function UnsavedTicketWarning({ events }: Props): ReactElement | null {
  const { t } = useTranslation();
  const savedFiles = useSavedFiles();
  const isOnline = useAppState(canDownload);
  const documents = useMyDocuments(...events).map(({ document }) => document);
  const unsaved = useUnsaved(documents);
  const failure = useSaveFailure(documents);
  const count = useMissingCount(documents);
  const isLoaded = useFilesState((state) => state.loaded);
  if (!isLoaded || !isOnline || count === 0) return null;
  return (
    <Note tone="changed" text={[t("documents.unsavedWarning", { count }), failure].filter(Boolean).join(" ")}>
      <Button
        kind="outline"
        size="small"
        icon="arrow-down"
        label={t("documents.saveOffline")}
        busy={unsaved.length === 0}
        onPress={() => savedFiles.save(unsaved)}
      />
    </Note>
  );
}
