import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";

export type EditorForm<Values extends FieldValues, Fields> = Pick<
  UseFormReturn<Values, unknown, Fields>,
  "control" | "getValues" | "handleSubmit" | "reset" | "setFocus"
> & {
  values: Values;
  isDirty: boolean;
  isSubmitted: boolean;
  /** Changes any fields at once, and checks the whole form, since one field can make another wrong. */
  change: (changes: Partial<Values>) => void;
};

export function useEditorForm<Values extends FieldValues, Fields>(
  defaultValues: DefaultValues<Values>,
  resolver: Resolver<Values, unknown, Fields>,
  { checksWhileTyping = false } = {},
): EditorForm<Values, Fields> {
  const form = useForm<Values, unknown, Fields>({ defaultValues, resolver });
  const { isDirty, isSubmitted } = form.formState;
  // Every field has a default, which the library's type does not know.
  const values = useWatch({ control: form.control }) as Values;

  function change(changes: Partial<Values>) {
    form.setValues(changes, { shouldDirty: true });
    if (checksWhileTyping || isSubmitted) void form.trigger();
  }

  return { ...form, values, isDirty, isSubmitted, change };
}
