import { mayChangeDocument, mayNow } from "@lobbycall/domain/access/permissions";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentGone } from "../components/documents/DocumentGone";
import { ExtractedFields } from "../components/documents/ExtractedFields";
import { NotEditable } from "../components/form/NotEditable";
import { ReadingForm } from "../components/imports/ReadingForm";
import { Button } from "../components/ui/Button";
import { EmptyState, Loading } from "../components/ui/EmptyState";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useBackend } from "../hooks/app/useBackend";
import { useShelf } from "../hooks/documents/useShelf";
import { usePremiumCall, usePremiumScreen } from "../hooks/plans/usePremium";
import type { ScreenProps } from "../types/navigation";
import { errorText } from "../utils/errorText";

export function DocumentReadingScreen({ route }: ScreenProps<"DocumentReading">): ReactElement {
  const { tourId, documentId } = route.params;
  const { t } = useTranslation();
  const backend = useBackend();
  const withPremium = usePremiumCall();
  const shelf = useShelf(tourId);
  const document = shelf?.byId.get(documentId)?.document;
  const { tour, userId = "" } = shelf?.itinerary ?? {};
  const mayKeep =
    !!tour &&
    !!document &&
    mayNow(tour, "upload") &&
    mayChangeDocument({ userId, role: tour.role }, document);
  const isAllowed = usePremiumScreen(mayKeep);
  const queries = useQueryClient();
  const queryKey = ["reading", documentId];
  const {
    data: reading,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: ({ signal }) => withPremium(backend.imports.readDocument(documentId, signal)),
    enabled: isAllowed && document !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  if (!tour || !document) return <DocumentGone />;
  // Premium is not offered to someone who could not keep what it reads.
  if (!isAllowed && !mayKeep) return <NotEditable tour={tour} />;
  if (reading && mayKeep)
    return (
      <ReadingForm
        document={document}
        reading={reading}
        onReadAgain={() => queries.resetQueries({ queryKey })}
      />
    );

  return (
    <Screen header={<NavHeader title={t("imports.document.title")} />}>
      {!isAllowed && <Loading />}
      {isAllowed && isPending && (
        <EmptyState picture="scan" title={t("imports.document.reading")} text={document.fileName}>
          <Loading />
        </EmptyState>
      )}
      {error && (
        <EmptyState picture="document-text" title={t("imports.document.failed")} text={errorText(t, error)}>
          <Button kind="primary" size="large" label={t("common.retry")} onPress={refetch} />
        </EmptyState>
      )}
      {reading && <Note tone="primary" icon="sparkles" text={t("imports.document.readOnly")} />}
      {reading && <ExtractedFields extracted={reading.fields} unconfirmed={reading.unconfirmedFields} />}
    </Screen>
  );
}
