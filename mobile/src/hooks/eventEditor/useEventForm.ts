import { zodResolver } from "@hookform/resolvers/zod";
import { mayEditField } from "@lobbycall/domain/access/permissions";
import { changedFields } from "@lobbycall/domain/changes/entries";
import {
  eventFormSchema,
  type EventFormValues,
  formValuesOf,
  hiddenFields,
  withoutHidden,
} from "@lobbycall/domain/editor/eventForm";
import type { PlannedTour, PlannedLeg } from "@lobbycall/domain/editor/plan";
import { withAutomaticFlags } from "@lobbycall/domain/edits/eventRules";
import type { EventFields, Flag } from "@lobbycall/domain/schemas/event";
import type { Role } from "@lobbycall/domain/schemas/member";
import { useMemo, useState } from "react";
import type { Resolver } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { suggestedTitle } from "../../utils/suggestedTitle";
import { toggled } from "../../utils/toggled";
import { type EditorForm, useEditorForm } from "../form/useEditorForm";

export type EventFormState = EditorForm<EventFormValues, EventFields> & {
  /** As they would be saved: with the suggested title, and without the fields of other types. */
  values: EventFields;
  /** The event as the person saw it on opening. */
  opened: EventFields;
  isNew: boolean;
  tour: PlannedTour;
  leg: PlannedLeg | undefined;
  /** Null while the form has something wrong in it. */
  changeCount: number | null;
  shows: (field: keyof EventFields) => boolean;
  mayEdit: (field: keyof EventFields) => boolean;
  isFlagged: (flag: Flag) => boolean;
  toggleFlag: (flag: Flag) => void;
};

type EventResolver = Resolver<EventFormValues, unknown, EventFields>;

export function useEventForm(
  initial: EventFields,
  liveTour: PlannedTour,
  role: Role,
  isNew: boolean,
): EventFormState {
  const { t } = useTranslation();
  const [opened] = useState(initial);
  // Suggestions come from the events as they were on opening, so that no save has to wait for them to be redone.
  const [events] = useState(liveTour.events);
  const { legs, members } = liveTour;
  const tour = useMemo(() => ({ legs, members, events }), [legs, members, events]);
  const [schema] = useState(() => eventFormSchema(opened));
  const complete = (values: EventFormValues) => ({
    ...withoutHidden(values, opened),
    title: values.title ?? suggestedTitle(t, values),
  });
  const resolver: EventResolver = (values, ...rest) =>
    (zodResolver(schema) as EventResolver)(complete(values), ...rest);
  // A title that someone may not edit must not follow what they do edit.
  const suggestion = mayEditField(role, "title") ? suggestedTitle(t, opened) : "";
  const form = useEditorForm(formValuesOf(opened, suggestion), resolver, { checksWhileTyping: true });

  const values = complete(form.values);
  const { data: fields } = schema.safeParse(values);
  const hidden: string[] = hiddenFields(values.type, opened);
  const flags = withAutomaticFlags(values.unconfirmedFields, values);
  return {
    ...form,
    values,
    opened,
    isNew,
    tour,
    leg: tour.legs.find((leg) => leg.id === values.legId),
    changeCount: fields ? changedFields(opened, fields).length : null,
    shows: (field) => !hidden.includes(field),
    mayEdit: (field) => mayEditField(role, field),
    isFlagged: (flag) => flags.includes(flag),
    toggleFlag: (flag) => form.change({ unconfirmedFields: toggled(values.unconfirmedFields, flag) }),
  };
}
