import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { summaryOf } from "./documentText";
import { SaveButton } from "./SaveButton";
import { SaveMark } from "./SaveMark";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import { useSaveState } from "../../hooks/documents/useSaveState";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { lookOf } from "../../theme/documentLooks";
import { Disc } from "../ui/Disc";
import { FieldError } from "../ui/Field";
import { Column } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

type Props = { filed: Filed; onLeave?: () => void };

export function DocumentRow({ filed, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const role = useTourCopy(filed.document.tourId)?.tour.role;
  const openDocument = useOpenDocument();
  const { document } = filed;
  const state = useSaveState(document);
  const isSaving = state.status === "saving";
  const hasButton = isSaving || state.canSave;

  function open(screen: "Viewer" | "DocumentDetails"): void {
    onLeave?.();
    openDocument(document, screen);
  }

  return (
    <ListRow
      testID="document-row"
      leading={<Disc tile {...lookOf(document)} {...(state.status === "connect" && { tone: "neutral" })} />}
      title={document.fileName}
      titleLines={3}
      sub={
        <Column gap={3}>
          {!isSaving && <Text font="sub">{summaryOf(t, format, filed, role)}</Text>}
          {hasButton && (isSaving || state.status === "outdated") && <SaveMark bare state={state} />}
          {isSaving && <ProgressBar label={state.label} fraction={state.fraction} />}
          <FieldError message={state.failure} />
        </Column>
      }
      trailing={!hasButton && <SaveMark state={state} />}
      mark={null}
      actions={hasButton && <SaveButton document={document} state={state} />}
      onPress={() => open("Viewer")}
      onLongPress={() => open("DocumentDetails")}
    />
  );
}
