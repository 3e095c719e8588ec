import { mayChangeDocument, mayNow } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { hasDetails, patchDocument } from "@lobbycall/domain/documents/details";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DeleteDocumentRow } from "../components/documents/DeleteDocumentRow";
import { DetailsForm } from "../components/documents/DetailsForm";
import { DocumentFacts } from "../components/documents/DocumentFacts";
import { DocumentGone } from "../components/documents/DocumentGone";
import { DocumentSummary } from "../components/documents/DocumentSummary";
import { ExtractedFields } from "../components/documents/ExtractedFields";
import { HolderField } from "../components/documents/HolderField";
import { ReplaceFileRow } from "../components/documents/ReplaceFileRow";
import { Button } from "../components/ui/Button";
import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { ListRow } from "../components/ui/ListRow";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useActions } from "../hooks/app/useActions";
import { useBackend } from "../hooks/app/useBackend";
import { useHolderQuestions } from "../hooks/documents/useHolderQuestions";
import { useShelf } from "../hooks/documents/useShelf";
import { useLeaveGuard } from "../hooks/form/useLeaveGuard";
import { usePlan } from "../hooks/plans/usePlan";
import { useToast } from "../hooks/ui/useFeedback";
import { useTask } from "../hooks/ui/useTask";
import type { ScreenProps } from "../types/navigation";

type Props = ScreenProps<"DocumentDetails">;

export function DocumentDetailsScreen(props: Props): ReactElement {
  const { tourId, documentId } = props.route.params;
  const shelf = useShelf(tourId);
  const filed = shelf?.byId.get(documentId);
  return shelf && filed ? <Details {...props} itinerary={shelf.itinerary} filed={filed} /> : <DocumentGone />;
}

function Details({
  navigation,
  route: { params },
  itinerary,
  filed,
}: Props & { itinerary: Itinerary; filed: Filed }): ReactElement {
  const { t } = useTranslation();
  const { mayUseAi } = usePlan();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();
  const questions = useHolderQuestions(itinerary);
  const { document } = filed;
  const [changed, setChanged] = useState<Partial<DocumentDetails>>({});
  const shown = patchDocument(document, changed);
  const isChanged = !hasDetails(document, changed);
  const release = useLeaveGuard(isChanged);

  const save = useTask(async () => {
    if (!(await questions.confirmUnreached([shown]))) return;
    await backend.documents.update(document.id, changed);
    await refresh();
    setChanged((latest) => (latest === changed ? {} : latest));
    toast(t("documents.details.changed"));
  });

  const { tour, members, userId } = itinerary;
  const mayChange = mayNow(tour, "upload") && mayChangeDocument({ userId, role: tour.role }, document);
  // The practice has no such screen.
  const mayRead = navigation.getState().routeNames.includes("DocumentReading") && (mayChange || mayUseAi);
  const change = (fields: Partial<DocumentDetails>) => setChanged({ ...changed, ...fields });

  const footer = isChanged && (
    <>
      <Note tone="danger" text={save.error} />
      <Button
        kind="primary"
        size="large"
        label={t("documents.details.saveChanges")}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );

  return (
    <Screen header={<NavHeader title={t("documents.details.title")} />} footer={footer}>
      <DocumentSummary document={document} members={members} />
      {mayChange ? (
        <DetailsForm itinerary={itinerary} details={shown} onChange={change}>
          <HolderField
            itinerary={itinerary}
            details={shown}
            fileName={document.fileName}
            onChoose={(forUserId) => change({ forUserId })}
          />
        </DetailsForm>
      ) : (
        <DocumentFacts filed={filed} />
      )}
      <ExtractedFields extracted={document.extracted} />
      <Group>
        {mayRead && (
          <ListRow
            icon="sparkles-outline"
            title={t("documents.details.read")}
            onPress={() => navigation.navigate("DocumentReading", params)}
          />
        )}
        {mayChange && <ReplaceFileRow itinerary={itinerary} document={document} />}
        {mayChange && <DeleteDocumentRow document={document} onDeleted={release} />}
      </Group>
    </Screen>
  );
}
