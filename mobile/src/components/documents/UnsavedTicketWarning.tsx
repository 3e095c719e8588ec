import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppState } from "../../hooks/app/useAppState";
import { useSave } from "../../hooks/documents/useSave";
import { useFilesState, useMissingCount, useUnsaved } from "../../hooks/documents/useSavedFiles";
import { useSaveFailure } from "../../hooks/documents/useSaveState";
import { useMyDocuments } from "../../hooks/documents/useShelf";
import { canDownload } from "../../store/files/upkeep";
import { colors, radii } from "../../theme";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/Field";
import { ListRow } from "../ui/ListRow";

type Props = { events: TourEvent[] };

/** Warns while there is still signal to act on it. */
export function UnsavedTicketWarning({ events }: Props): ReactElement | null {
  const { t } = useTranslation();
  const save = useSave();
  const isOnline = useAppState(canDownload);
  const documents = useMyDocuments(...events).map(({ document }) => document);
  const unsaved = useUnsaved(documents);
  const failure = useSaveFailure(documents);
  const count = useMissingCount(documents);
  const isLoaded = useFilesState((state) => state.loaded);
  if (!isLoaded || !isOnline || count === 0) return null;
  const areTickets = documents.every(({ kind }) => kind === "ticket");
  return (
    <ListRow
      testID="unsaved-warning"
      icon="warning"
      color="changed"
      title={t(areTickets ? "documents.unsavedTickets" : "documents.unsavedFiles", { count })}
      sub={<FieldError message={failure} />}
      style={styles.warning}
      actions={
        <Button
          kind="outline"
          size="small"
          label={t("documents.saveOffline")}
          busy={unsaved.length === 0}
          onPress={() => save(unsaved)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  warning: { borderRadius: radii.card, backgroundColor: colors.changedTint },
});
