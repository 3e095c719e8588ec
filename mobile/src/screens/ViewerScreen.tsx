import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isOffline } from "../../api/transfer";
import { DocumentGone } from "../components/documents/DocumentGone";
import { SaveButton } from "../components/documents/SaveButton";
import { ViewerEventLink } from "../components/documents/ViewerEventLink";
import { ViewerHeader } from "../components/documents/ViewerHeader";
import { ViewerNotice } from "../components/documents/ViewerNotice";
import { ViewerPages } from "../components/documents/ViewerPages";
import { ViewerWait } from "../components/documents/ViewerWait";
import { Button } from "../components/ui/Button";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useDocumentContent } from "../hooks/documents/useDocumentContent";
import { useSaveState } from "../hooks/documents/useSaveState";
import { useShelf } from "../hooks/documents/useShelf";
import type { ScreenProps } from "../types/navigation";
import { errorText } from "../utils/errorText";

export function ViewerScreen({ route: { params } }: ScreenProps<"Viewer">): ReactElement {
  const filed = useShelf(params.tourId)?.byId.get(params.documentId);
  return filed ? <Viewer key={params.documentId} {...filed} /> : <DocumentGone />;
}

function Viewer({ document, event }: Filed): ReactElement {
  const { t } = useTranslation();
  const state = useSaveState(document);
  const { opened, fraction, failure, retry } = useDocumentContent(document);

  const footer = (
    <>
      {opened && opened.sha256 !== document.sha256 && (
        <Note tone="changed" text={t("documents.viewer.outdated")} />
      )}
      {opened && <Note tone="danger" text={state.failure} />}
      {opened && state.canSave && <SaveButton kind="onInk" document={document} state={state} />}
      {event && <ViewerEventLink event={event} />}
    </>
  );
  const notice = isOffline(failure?.cause)
    ? ({
        picture: "cloud-offline",
        title: t("documents.status.connect"),
        text: t("documents.viewer.connect"),
      } as const)
    : ({
        picture: "alert-circle",
        title: t("documents.viewer.failed"),
        text: errorText(t, failure?.cause),
      } as const);

  return (
    <Screen
      dark
      fixed
      header={<ViewerHeader document={document} state={state} content={opened} />}
      footer={footer}
    >
      {opened && <ViewerPages key={opened.sha256} document={document} opened={opened} />}
      {!opened && !failure && <ViewerWait fraction={fraction} />}
      {!opened && failure && (
        <ViewerNotice {...notice}>
          <Button label={t("common.retry")} busy={retry.busy} onPress={retry.run} />
        </ViewerNotice>
      )}
    </Screen>
  );
}
