import type { PlannedTour } from "@lobbycall/domain/editor/plan";
import { pick } from "@lobbycall/domain/edits/merge";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { Role } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContactSection } from "./ContactSection";
import { DetailsSection, TitleSection } from "./EventDetails";
import { OutsideLegWarning } from "./LegChoice";
import { PeopleSection } from "./PeopleSection";
import { PlaceSection } from "./PlaceSection";
import { TimesSection } from "./TimesSection";
import { TypePills } from "./TypePills";
import { useEventForm } from "../../hooks/eventEditor/useEventForm";
import { useEventSubmit } from "../../hooks/eventEditor/useEventSubmit";
import { usePlaceSuggestions } from "../../hooks/eventEditor/usePlaceSuggestions";
import type { ReasonState } from "../../hooks/offers/useReason";
import { type FormFrame, FormScreen } from "../form/FormScreen";
import { ReasonField } from "../offers/ReasonField";
import { Button } from "../ui/Button";
import { DrawnLater } from "../ui/DrawnLater";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = FormFrame<EventFields> & {
  initial: EventFields;
  tour: PlannedTour;
  isNew?: boolean;
  role?: Role;
  /** What has happened to the event since the form was opened. */
  news?: string | null;
  /** For an event that the crew already know. */
  reason?: ReasonState;
  onCopy?: (fields: EventFields) => void;
  onAddLeg?: (date: string) => void;
};

export function EventForm(props: Props): ReactElement {
  const {
    initial,
    tour,
    isNew = false,
    role = "owner",
    news,
    reason,
    onCopy,
    onAddLeg,
    children,
    ...frame
  } = props;
  const { t } = useTranslation();
  const form = useEventForm(initial, tour, role, isNew);
  const suggestions = usePlaceSuggestions(form);
  const submit = useEventSubmit(form, suggestions);
  const hasCrew = tour.members.length > 0;
  const count = form.changeCount;

  const when = (
    <Column key="when" gap={10}>
      <TimesSection form={form} />
      <OutsideLegWarning form={form} onAddLeg={onAddLeg} />
    </Column>
  );
  const where = (
    <Column key="where" gap={10}>
      <PlaceSection form={form} end="start" suggestions={suggestions} />
      {form.shows("destinationName") && (
        <PlaceSection form={form} end="destination" suggestions={suggestions} />
      )}
    </Column>
  );
  return (
    <FormScreen
      {...frame}
      form={{ ...form, ...submit }}
      aboveSubmit={
        reason &&
        form.isDirty && <ReasonField reason={reason} events={[form.values]} members={tour.members} />
      }
      summary={hasCrew && !isNew && count ? t("editor.event.crewWillSee", { count }) : frame.summary}
    >
      <Note tone="changed" text={news} />
      {initial.cancelled && <Note icon="close-circle" text={t("changes.cancellation.note")} />}
      {form.mayEdit("type") && <TypePills {...pick(form, ["control", "act", "drawRestLater"])} />}
      <TitleSection form={form} />
      {/* A flight's airports come first, because they set the zones of its times. */}
      {form.values.type === "journey_flight" ? [where, when] : [when, where]}
      <DrawnLater>
        {hasCrew && form.mayEdit("connectedUserIds") && (
          <PeopleSection
            {...pick(form, ["tour", "change"])}
            {...pick(form.values, ["date", "partyIds", "connectedUserIds"])}
          />
        )}
        <ContactSection form={form} />
        <DetailsSection form={form} />
        {children}
        {onCopy && (
          <Button
            kind="outline"
            icon="copy-outline"
            label={t("editor.copy.event")}
            busy={submit.isWaiting}
            onPress={submit.handleSubmit(onCopy)}
          />
        )}
      </DrawnLater>
    </FormScreen>
  );
}
