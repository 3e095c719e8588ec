import type { End } from "../../handoff/place";
import type { EventFields } from "../../inputs/event";
import { aLeg } from "../../testing/records";
import { applyAction, completeValues, eventFormSchema, openForm } from "../eventForm";
import type { EventFormValues, FormAction, FormContext } from "../formValues";
import type { PlannedTour } from "../plan";
import { leaveTime, typeTime } from "../timeActions";

type Form = {
  context: FormContext;
  values: EventFormValues;
  /** What Save would store, unless there are problems. */
  saved: EventFields | undefined;
  problems: string[];
  act: (...actions: (FormAction | FormAction[])[]) => Form;
};

/** The editor without its screen. An event without a title is a new one. */
export function aForm(
  opened: EventFields,
  {
    legs = [aLeg()],
    events = [],
    role = "owner",
    locale = "en",
    measureFarPin,
  }: Partial<PlannedTour & FormContext> = {},
): Form {
  const context = {
    opened,
    isNew: opened.title === "",
    role,
    locale,
    measureFarPin,
    tour: { legs, events, members: [] },
  };
  const schema = eventFormSchema(context);
  function formWith(state: EventFormValues): Form {
    const values = completeValues(state, context);
    const { data, error } = schema.safeParse(values);
    return {
      context,
      values,
      saved: data,
      problems: error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [],
      act: (...actions) =>
        formWith(actions.flat().reduce((now, action) => applyAction(now, action, context), state)),
    };
  }
  return formWith(openForm(context));
}

/** An action for each keystroke, in an input that was emptied first. */
export function keyByKey(text: string, type: (soFar: string) => FormAction): FormAction[] {
  return Array.from({ length: text.length + 1 }, (_, length) => type(text.slice(0, length)));
}

export function enterTime(end: End, text: string): FormAction[] {
  return [...keyByKey(text, (soFar) => typeTime(end, soFar)), leaveTime(end)];
}
