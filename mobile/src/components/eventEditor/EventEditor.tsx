import { may } from "@lobbycall/domain/access/permissions";
import { changedFields } from "@lobbycall/domain/changes/entries";
import { blankEventAfter } from "@lobbycall/domain/editor/nextEvent";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { Refusal } from "@lobbycall/domain/refusal";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CopySheet } from "./CopySheet";
import { EventForm } from "./EventForm";
import { useMe } from "../../hooks/account/useMe";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useReason } from "../../hooks/offers/useReason";
import { useSaveWithOffers } from "../../hooks/offers/useSaveWithOffers";
import { useDeleteEvents } from "../../hooks/selection/useDeleteEvents";
import { useGoBack } from "../../hooks/ui/useGoBack";
import type { StackNavigation } from "../../types/navigation";
import { momentText } from "../../utils/eventText";
import { fieldLabel } from "../../utils/fieldText";

type Props = {
  copy: TourCopy;
  /** The event as it was on opening. Only what the person changes from this is sent. */
  opened: EventFields;
  eventId?: string;
  /** In place of going back. */
  onLeave?: () => void;
};

export function EventEditor({ copy, opened, eventId, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const { user } = useMe();
  const goBack = useGoBack();
  const [copying, setCopying] = useState<EventFields | null>(null);
  const [added, setAdded] = useState<EventFields[]>([]);
  const [cursor] = useState(eventId ? copy.cursor : undefined);
  const last = added.at(-1);
  const { id: tourId, role } = copy.tour;
  const isPlanner = may(role, "plan");
  const typedReason = useReason();
  const reason = eventId ? typedReason : undefined;
  const saving = useSaveWithOffers(reason);
  const deleteEvents = useDeleteEvents(tourId);

  function save(after: EventFields) {
    if (!copy.legs.some((leg) => leg.id === after.legId)) throw new Refusal("unknown_leg");
    const before = eventId ? opened : null;
    return saving.save({
      copy,
      cursor,
      events: [{ kind: "event", id: eventId ?? actions.newId(), before, after }],
    });
  }

  async function saveAndGoOn(fields: EventFields) {
    if (await save(fields)) setAdded([...added, fields]);
  }

  function addedText({ title, date, startLocal }: EventFields): string {
    return t("editor.event.added", {
      title,
      when: startLocal ? momentText(format, startLocal, "") : format.day(date),
    });
  }

  function leaveDeleted() {
    const { routes } = navigation.getState();
    if (routes.length > 2 && routes.at(-2)?.name === "Event") navigation.pop(2);
    else goBack();
  }

  function news(): string | null {
    const live = copy.events.find((event) => event.id === eventId);
    if (!live) return eventId ? t("errors.event_deleted") : null;
    const fields = changedFields(opened, live).map((field) => fieldLabel(t, field));
    return fields.length > 0 && live.updatedBy !== user.id
      ? t("editor.event.changedMeanwhile", { fields: fields.join(", ") })
      : null;
  }

  const removalOf = (id: string) => ({
    label: t("editor.event.delete"),
    question: {
      title: t("editor.event.deleteTitle"),
      text: `${t("editor.event.deleteText", { title: opened.title })} ${t("selection.delete.text")}`,
    },
    run: () => deleteEvents([id]),
    onLeave: onLeave ?? leaveDeleted,
  });

  return (
    <>
      <EventForm
        key={added.length}
        heading={t(eventId ? "editor.event.edit" : "editor.event.new")}
        submitLabel={t(eventId ? "editor.saveChanges" : "editor.event.add")}
        initial={last ? blankEventAfter(last, copy.legs) : opened}
        isFollowUp={last !== undefined}
        summary={last && addedText(last)}
        tour={copy}
        role={role}
        isNew={!eventId}
        news={news()}
        reason={reason}
        removal={eventId && isPlanner ? removalOf(eventId) : undefined}
        onSubmit={save}
        another={eventId ? undefined : { label: t("editor.leg.saveAndNext"), onSubmit: saveAndGoOn }}
        onLeave={onLeave}
        onCopy={eventId && isPlanner ? setCopying : undefined}
        onAddLeg={(date) => navigation.navigate("LegEditor", { tourId, date })}
      />
      {saving.sheet}
      {copying && (
        <CopySheet
          title={t("editor.copy.event")}
          tour={copy}
          date={copying.date}
          events={[copying]}
          onClose={() => setCopying(null)}
        />
      )}
    </>
  );
}
