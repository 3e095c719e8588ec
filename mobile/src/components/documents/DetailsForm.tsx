import { may } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { attachableEvents, promotersOf } from "@lobbycall/domain/documents/details";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import { documentKindSchema } from "@lobbycall/domain/schemas/document";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Choice, ChoiceField } from "./ChoiceField";
import { whenText } from "./documentText";
import { useFormat } from "../../hooks/app/useFormat";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { DateField } from "../calendar/DateField";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Note } from "../ui/Note";
import { Segmented } from "../ui/Segmented";

type Props = {
  itinerary: Itinerary;
  details: DocumentDetails;
  eventError?: string | null;
  onChange: (changed: Partial<DocumentDetails>) => void;
  /** More fields of the same card. */
  children?: ReactNode;
};

/** A document's kind, date and event, and who outside the crew will see it. */
export function DetailsForm({ itinerary, details, eventError, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, kind, eventId = null } = details;
  const events = attachableEvents(itinerary, date, eventId);
  const event = events.find(({ id }) => id === eventId);
  const promoters = event
    ? promotersOf(event, itinerary.members).filter(({ userId }) => userId !== itinerary.userId)
    : [];

  const choices = events.map((one): Choice => ({
    id: one.id,
    title: one.title,
    sub: whenText(format, one),
    leading: <Disc {...EVENT_LOOKS[one.type]} />,
  }));
  if (may(itinerary.tour.role, "plan")) choices.unshift({ id: null, title: t("documents.form.noEvent") });

  return (
    <>
      <Segmented
        label={t("documents.form.kind")}
        options={documentKindSchema.options.map((value) => ({ value, label: t(`documents.kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => onChange({ kind: chosen })}
      />
      <Group>
        <DateField
          label={t("documents.form.date")}
          date={date}
          onPick={(picked) => onChange({ date: picked })}
        />
        <ChoiceField
          label={t("documents.form.event")}
          placeholder={t("documents.form.noEvent")}
          error={eventError}
          sub={events.length === 0 ? t("documents.form.noEventsOnDate") : undefined}
          choices={choices}
          chosenId={eventId}
          onChoose={(id) =>
            onChange({ eventId: id, date: events.find((one) => one.id === id)?.date ?? date })
          }
        />
        {children}
      </Group>
      {promoters.length > 0 && (
        <Note
          tone="changed"
          icon="eye"
          text={t("documents.form.promotersSee", { names: promoters.map(format.person).join(", ") })}
        />
      )}
    </>
  );
}
