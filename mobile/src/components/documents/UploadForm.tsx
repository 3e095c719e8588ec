import { mayChangeDocument } from "@lobbycall/domain/access/permissions";
import { formerPassesOf, type Shelf } from "@lobbycall/domain/documents/shelf";
import { suggestKind } from "@lobbycall/domain/documents/suggestions";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailsForm } from "./DetailsForm";
import { PickButtons } from "./PickButtons";
import { UploadCard } from "./UploadCard";
import { useHolderQuestions } from "../../hooks/documents/useHolderQuestions";
import { useUploads } from "../../hooks/documents/useUploads";
import { useEvent } from "../../hooks/event/useEvent";
import { useLeaveGuard } from "../../hooks/form/useLeaveGuard";
import { useToast } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Chosen = Partial<DocumentDetails> & { date: string };
type Props = { shelf: Shelf; initial: Chosen; replacesPasses: boolean };

export function UploadForm({ shelf, initial, replacesPasses }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack();
  const { itinerary } = shelf;
  const { tour, userId } = itinerary;
  const questions = useHolderQuestions(itinerary);
  const [chosen, setChosen] = useState(initial);
  const event = useEvent(tour.id, chosen.eventId);
  const eventId = event?.id ?? null;
  const { details, items, waiting, isSending, ...uploads } = useUploads(
    shelf,
    (firstName) => ({ kind: suggestKind(firstName, event?.type ?? null), ...chosen, eventId }),
    replacesPasses && eventId ? formerPassesOf(shelf, eventId) : [],
  );
  const release = useLeaveGuard(isSending || waiting.length > 0);
  const lacksEvent = !mayChangeDocument({ userId, role: tour.role }, { uploadedBy: userId, eventId });

  const sending = useTask(async () => {
    if (!(await questions.confirmOpen(waiting.flatMap(({ isOpen, name }) => (isOpen ? name : []))))) return;
    if (!(await questions.confirmUnreached(waiting.map(({ forUserId }) => ({ ...details, forUserId })))))
      return;
    if (!(await uploads.send())) return;
    toast(t("documents.upload.done", { count: waiting.length }));
    release();
    goBack();
  });

  function stop(): void {
    uploads.stop();
    toast(t("documents.upload.stopped"));
  }

  const sendLabel = waiting.some(({ error }) => error)
    ? t("common.retry")
    : t("documents.upload.send", { count: waiting.length });
  // Stop appears above the main button and never in its place, where the second tap of a double tap would land.
  const footer = (isSending || waiting.length > 0) && (
    <>
      {isSending && <Button kind="outline" label={t("documents.upload.stop")} onPress={stop} />}
      <Button
        kind="primary"
        size="large"
        label={isSending ? t("documents.upload.underWay") : sendLabel}
        busy={isSending || (details.kind === "ticket" && waiting.some(({ isBeingRead }) => isBeingRead))}
        disabled={lacksEvent}
        onPress={sending.run}
      />
    </>
  );

  return (
    <Screen header={<NavHeader leave="cancel" title={t("documents.upload.title")} />} footer={footer}>
      <DetailsForm
        itinerary={itinerary}
        details={details}
        eventError={lacksEvent && waiting.length > 0 ? t("documents.form.chooseEvent") : null}
        onChange={(changed) => isSending || setChosen({ ...chosen, ...changed })}
      />
      <PickButtons multiple disabled={isSending} onPicked={uploads.add} />
      <Text font="sub" align="center">
        {t("documents.upload.types")}
      </Text>
      {items.map((item) => (
        <UploadCard
          key={item.uploadId}
          item={item}
          itinerary={itinerary}
          details={details}
          onHolder={(forUserId) => uploads.choose(item, forUserId)}
          onLeaveOut={() => uploads.leaveOut(item)}
        />
      ))}
    </Screen>
  );
}
