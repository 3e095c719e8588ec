import { mayChangeDocument, mayNow } from "@lobbycall/domain/access/permissions";
import { hasDetails, patchDocument } from "@lobbycall/domain/documents/details";
import type { DocumentDetails } from "@lobbycall/domain/schemas/document";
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
import { useShelf } from "../hooks/documents/useShelf";
import { useLeaveGuard } from "../hooks/form/useLeaveGuard";
import { useToast } from "../hooks/ui/useFeedback";
import { useTask } from "../hooks/ui/useTask";
import type { ScreenProps } from "../types/navigation";

export function DocumentDetailsScreen({
  navigation,
  route: { params },
}: ScreenProps<"DocumentDetails">): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();
  const shelf = useShelf(params.tourId);
  const filed = shelf?.byId.get(params.documentId);
  const [changed, setChanged] = useState<Partial<DocumentDetails>>({});
  const isChanged = !!filed && !hasDetails(filed.document, changed);
  const release = useLeaveGuard(isChanged);

  const save = useTask(async () => {
    await backend.documents.update(params.documentId, changed);
    await refresh();
    setChanged((latest) => (latest === changed ? {} : latest));
    toast(t("documents.details.changed"));
  });

  if (!shelf || !filed) return <DocumentGone />;
  const { document } = filed;
  const { tour, members, userId } = shelf.itinerary;
  const mayChange = mayNow(tour, "upload") && mayChangeDocument({ userId, role: tour.role }, document);
  // The practice has no such screen.
  const mayRead = navigation.getState().routeNames.includes("DocumentReading");
  const shown = patchDocument(document, changed);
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
        <DetailsForm itinerary={shelf.itinerary} details={shown} onChange={change}>
          <HolderField
            members={members}
            userId={shown.forUserId}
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
        {mayChange && <ReplaceFileRow documentId={document.id} />}
        {mayChange && <DeleteDocumentRow document={document} onDeleted={release} />}
      </Group>
    </Screen>
  );
}
