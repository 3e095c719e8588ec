import { mayChangeDocument } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { suggestKind } from "@lobbycall/domain/documents/suggestions";
import type { DocumentDetails } from "@lobbycall/domain/schemas/document";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailsForm } from "./DetailsForm";
import { PickButtons } from "./PickButtons";
import { UploadCard } from "./UploadCard";
import { useUploads } from "../../hooks/documents/useUploads";
import { useEvent } from "../../hooks/event/useEvent";
import { useLeaveGuard } from "../../hooks/form/useLeaveGuard";
import { useToast } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Chosen = Partial<DocumentDetails> & { date: string };
type Props = { itinerary: Itinerary; initial: Chosen };

export function UploadForm({ itinerary, initial }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack();
  const { tour, members, userId } = itinerary;
  const { items, waiting, isSending, ...uploads } = useUploads(tour.id, members);
  const release = useLeaveGuard(isSending || waiting.length > 0);
  const [chosen, setChosen] = useState(initial);
  const event = useEvent(tour.id, chosen.eventId);

  const eventId = event?.id ?? null;
  const firstName = items.find(({ state }) => state !== "unfit")?.name ?? "";
  const details = { kind: suggestKind(firstName, event?.type ?? null), ...chosen, eventId };
  const lacksEvent = !mayChangeDocument({ userId, role: tour.role }, { uploadedBy: userId, eventId });

  async function send(): Promise<void> {
    if (!(await uploads.send(details))) return;
    toast(t("documents.upload.done", { count: waiting.length }));
    release();
    goBack();
  }

  const footer = isSending ? (
    <Button kind="outline" size="large" label={t("documents.upload.stop")} onPress={uploads.stop} />
  ) : (
    waiting.length > 0 && (
      <Button
        kind="primary"
        size="large"
        label={
          waiting.some(({ error }) => error)
            ? t("common.retry")
            : t("documents.upload.send", { count: waiting.length })
        }
        disabled={lacksEvent}
        onPress={send}
      />
    )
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
          members={members}
          onHolder={(forUserId) => uploads.change(item, { forUserId })}
          onLeaveOut={() => uploads.leaveOut(item)}
        />
      ))}
    </Screen>
  );
}
