import { zodResolver } from "@hookform/resolvers/zod";
import { mayEditField } from "@lobbycall/domain/access/permissions";
import { changedFields } from "@lobbycall/domain/changes/entries";
import {
  applyAction,
  automaticFlags,
  type CompleteValues,
  completeValues,
  eventFormSchema,
  hiddenFields,
  openForm,
} from "@lobbycall/domain/editor/eventForm";
import type { EventFormValues, FormAction, FormContext } from "@lobbycall/domain/editor/formValues";
import { hasUncheckedPin } from "@lobbycall/domain/editor/pinQuestion";
import type { PlannedTour, PlannedLeg } from "@lobbycall/domain/editor/plan";
import { ENDS } from "@lobbycall/domain/handoff/place";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { Flag } from "@lobbycall/domain/schemas/event";
import type { Role } from "@lobbycall/domain/schemas/member";
import { useCallback, useMemo, useRef, useState } from "react";
import type { Resolver } from "react-hook-form";

import { toggled } from "../../utils/toggled";
import { useFormat } from "../app/useFormat";
import { type EditorForm, useEditorForm } from "../form/useEditorForm";

export type EventFormState = EditorForm<EventFormValues, EventFields> &
  FormContext & {
    values: CompleteValues;
    leg: PlannedLeg | undefined;
    /** Null while the form has something wrong in it. */
    changeCount: number | null;
    /** For a type, leg, date, time, zone or place. `change` is for the fields that no other depends on. */
    act: (action: FormAction) => void;
    /** After this call, a new pin that lies far from its city makes the form invalid. */
    checkPinsWith: (measure: FormContext["measureFarPin"]) => void;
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
  const { locale } = useFormat();
  const [opened] = useState(initial);
  // Suggestions come from the events as they were on opening, so that no save has to wait for them to be redone.
  const [events] = useState(liveTour.events);
  const { legs, parties, members } = liveTour;
  const context = useMemo(
    () => ({ opened, isNew, role, locale, tour: { legs, parties, members, events } }),
    [opened, isNew, role, locale, legs, parties, members, events],
  );
  const schema = useMemo(() => eventFormSchema(context), [context]);
  const measuring = useRef<FormContext["measureFarPin"]>(undefined);
  const checkPinsWith = useCallback(
    (measure: FormContext["measureFarPin"]) => void (measuring.current = measure),
    [],
  );
  const resolver: EventResolver = async (values, ...rest) => {
    const measureFarPin = ENDS.some((end) => hasUncheckedPin(values, end)) && measuring.current;
    const rules = measureFarPin ? eventFormSchema({ ...context, measureFarPin }) : schema;
    return (zodResolver(rules) as EventResolver)(completeValues(values, context), ...rest);
  };
  const form = useEditorForm(openForm(context), resolver, { checksWhileTyping: true });

  const { change, getValues } = form;
  const act = useCallback(
    (action: FormAction) => change(applyAction(getValues(), action, context)),
    [change, getValues, context],
  );

  // The sections are memoised on it, so that neither a save nor someone else's edit draws them again.
  return useMemo(() => {
    const values = completeValues(form.values, context);
    const { data: fields } = form.isDirty ? schema.safeParse(values) : { data: context.opened };
    const hidden: string[] = hiddenFields(values, context.opened);
    const flags = [...values.unconfirmedFields, ...automaticFlags(values)];
    return {
      ...form,
      ...context,
      values,
      leg: context.tour.legs.find((leg) => leg.id === values.legId),
      changeCount: fields ? changedFields(context.opened, fields).length : null,
      act,
      checkPinsWith,
      shows: (field) => !hidden.includes(field),
      mayEdit: (field) => mayEditField(context.role, field),
      isFlagged: (flag) => flags.includes(flag),
      toggleFlag: (flag) => form.change({ unconfirmedFields: toggled(values.unconfirmedFields, flag) }),
    };
  }, [form, context, schema, act, checkPinsWith]);
}
