import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { isOffline } from "../../api/transfer";
import { DocumentGone } from "../components/documents/DocumentGone";
import { formerFlightText } from "../components/documents/documentText";
import { SaveButton } from "../components/documents/SaveButton";
import { ViewerEventLink } from "../components/documents/ViewerEventLink";
import { ViewerHeader } from "../components/documents/ViewerHeader";
import { ViewerNotice } from "../components/documents/ViewerNotice";
import { ViewerPages } from "../components/documents/ViewerPages";
import { ViewerWait } from "../components/documents/ViewerWait";
import { Button } from "../components/ui/Button";
import { Column } from "../components/ui/Layout";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useFormat } from "../hooks/app/useFormat";
import { useDocumentContent } from "../hooks/documents/useDocumentContent";
import { useSaveState } from "../hooks/documents/useSaveState";
import { useShelf } from "../hooks/documents/useShelf";
import { useStill } from "../hooks/documents/useStill";
import type { ScreenProps } from "../types/navigation";
import { errorText } from "../utils/errorText";

/** Under this height, as on a phone held sideways, the page needs the room more than the link to its event does. */
const ROOMY_HEIGHT = 480;

export function ViewerScreen({ route: { params } }: ScreenProps<"Viewer">): ReactElement {
  const shelf = useShelf(params.tourId);
  const filed = shelf?.byId.get(params.documentId);
  const [isRoomy, setRoomy] = useState(true);
  if (!shelf || !filed) return <DocumentGone />;
  return (
    <Column
      grow
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoomy(layout.height >= ROOMY_HEIGHT)}
    >
      <Viewer key={params.documentId} itinerary={shelf.itinerary} filed={filed} isRoomy={isRoomy} />
    </Column>
  );
}

type Props = { itinerary: Itinerary; filed: Filed; isRoomy: boolean };

function Viewer({ itinerary, filed, isRoomy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { document, event } = filed;
  const state = useSaveState(document);
  const still = useStill(itinerary, filed);
  const [isStillSettled, setStillSettled] = useState(false);
  const { opened, fraction, failure, retry } = useDocumentContent(document, !!still && !isStillSettled);
  const sha256 = (opened ?? still)?.sha256;
  // Reading the file and starting pdf.js would hold up the frame that shows the still, so they follow it.
  const startViewer = () => requestAnimationFrame(() => setTimeout(() => setStillSettled(true)));

  const flight = document.formerFlightNumber && formerFlightText(t, format, document.formerFlightNumber);
  const remarks = [
    sha256 && sha256 !== document.sha256 && (
      <Note key="outdated" tone="changed" text={t("documents.viewer.outdated")} />
    ),
    flight && <Note key="rebooked" tone="changed" text={t("documents.rebooked.warning", { flight })} />,
    sha256 && state.failure && <Note key="failure" tone="danger" text={state.failure} />,
    sha256 && state.canSave && <SaveButton key="save" kind="onInk" document={document} state={state} />,
    event && isRoomy && <ViewerEventLink key="event" event={event} />,
  ].filter(Boolean);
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
      footer={remarks.length > 0 && remarks}
    >
      {!!sha256 && (
        <ViewerPages
          key={sha256}
          itinerary={itinerary}
          filed={filed}
          sha256={sha256}
          opened={opened}
          still={still?.sha256 === sha256 ? still : null}
          onStillSettled={startViewer}
        />
      )}
      {!sha256 && !failure && <ViewerWait fraction={fraction} />}
      {!sha256 && failure && (
        <ViewerNotice {...notice}>
          <Button label={t("common.retry")} busy={retry.busy} onPress={retry.run} />
        </ViewerNotice>
      )}
    </Screen>
  );
}
