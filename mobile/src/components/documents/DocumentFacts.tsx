import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";

type Props = { filed: Filed };

/** A document's details, for someone who may not change them. */
export function DocumentFacts({ filed: { document, event, holder } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const role = useTourCopy(document.tourId)?.tour.role;
  return (
    <Group>
      <PickerField label={t("documents.form.kind")} value={t(`documents.kinds.${document.kind}`)} />
      <PickerField label={t("documents.form.date")} value={format.day(document.date)} />
      {event && <PickerField label={t("documents.form.event")} value={event.title} />}
      {document.forUserId !== null && (
        <PickerField label={t("documents.form.holder")} value={format.personFor(role, holder)} />
      )}
    </Group>
  );
}
