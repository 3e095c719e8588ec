import { startTransition, useLayoutEffect, useMemo, useState } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";

import { keepIfSame } from "../../sync/records";

/** What a form is drawn from. It can be a key behind, so whatever a tap saves or works out starts from `getValues`. */
type Drawn<Values> = {
  values: Values;
  /** The code of what is wrong, by field. */
  problems: Record<string, string | undefined>;
  isDirty: boolean;
  isSubmitted: boolean;
};

type Means<Values extends FieldValues, Fields> = Pick<
  UseFormReturn<Values, unknown, Fields>,
  "control" | "getValues" | "handleSubmit" | "reset"
> & {
  /** Changes any fields at once, and checks the whole form, since one field can make another wrong. */
  change: (changes: Partial<Values>) => void;
  /** For a control that watches its own value: it is drawn at once, and the rest follows without holding up a key. */
  drawRestLater: (makeChanges: () => void) => void;
};

export type EditorForm<Values extends FieldValues, Fields> = Drawn<Values> & Means<Values, Fields>;

function connect<Values extends FieldValues, Fields>(
  form: UseFormReturn<Values, unknown, Fields>,
  [first, draw]: [Drawn<Values>, (drawn: Drawn<Values>) => void],
  checksWhileTyping: boolean,
) {
  const { control, getValues, handleSubmit, reset } = form;
  let latest = first;
  let checking = Promise.resolve(true);
  let isKey = false;
  let mayLag = false;

  const listen = () =>
    form.subscribe({
      formState: { values: true, errors: true, isDirty: true },
      callback({ errors = {}, isDirty = false, isSubmitted = false }) {
        const problems = Object.entries(errors as FieldErrors).map(([name, error]) => [name, error?.message]);
        latest = keepIfSame(latest, {
          values: keepIfSame(latest.values, getValues()),
          problems: keepIfSame(latest.problems, Object.fromEntries(problems)),
          isDirty,
          isSubmitted,
        });
        if (mayLag) startTransition(() => draw(latest));
        else draw(latest);
      },
    });

  const means: Means<Values, Fields> = {
    control,
    getValues,
    handleSubmit,
    reset,
    change(changes) {
      // A blur or a tap is drawn whole, even while the last key is being checked.
      mayLag = isKey;
      const values = getValues();
      for (const [name, value] of Object.entries(changes))
        if (value !== values[name]) form.setValue(name as Path<Values>, value, { shouldDirty: true });
      if (checksWhileTyping || latest.isSubmitted) checking = form.trigger();
    },
    drawRestLater(makeChanges) {
      isKey = true;
      makeChanges();
      isKey = false;
      // What the check finds is drawn together with the values that it is about.
      void checking.finally(() => (mayLag = false));
    },
  };
  return { listen, means };
}

export function useEditorForm<Values extends FieldValues, Fields>(
  defaultValues: DefaultValues<Values>,
  resolver: Resolver<Values, unknown, Fields>,
  { checksWhileTyping = false } = {},
): EditorForm<Values, Fields> {
  const form = useForm<Values, unknown, Fields>({ defaultValues, resolver });
  const [drawn, draw] = useState<Drawn<Values>>(() => ({
    values: form.getValues(),
    problems: {},
    isDirty: false,
    isSubmitted: false,
  }));
  const [{ listen, means }] = useState(() => connect(form, [drawn, draw], checksWhileTyping));
  useLayoutEffect(() => listen(), [listen]);
  return useMemo(() => ({ ...drawn, ...means }), [drawn, means]);
}
