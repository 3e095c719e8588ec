import type { ComponentProps, ReactElement } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { EditorForm } from "../../hooks/form/useEditorForm";
import { errorText } from "../../utils/errorText";
import { TextField } from "../ui/Field";

type InputProps = Omit<ComponentProps<typeof TextField>, "value">;

export type FormTextFieldProps<Values extends FieldValues, Fields> = InputProps & {
  form: EditorForm<Values, Fields>;
  name: Path<Values>;
  /** For a field whose text can be too long. */
  max?: number;
  /** Shown while the field holds null, and replaced by the first key. */
  untypedText?: string;
};

/** A key draws only this field. */
export function FormTextField<Values extends FieldValues, Fields>(
  props: FormTextFieldProps<Values, Fields>,
): ReactElement {
  const { form, name, max, untypedText = "", onChangeText, ...input } = props;
  const { t } = useTranslation();
  const { ref, value } = useController({ control: form.control, name }).field;
  const type = onChangeText ?? ((text: string) => form.change({ [name]: text } as Partial<Values>));
  const code = form.problems[name];
  return (
    <TextField
      ref={ref}
      value={value ?? untypedText}
      // Android selects at each layout for as long as this is set, so it has to end with the first key.
      selectTextOnFocus={value === null && untypedText !== ""}
      onChangeText={(text) => form.drawRestLater(() => type(text))}
      error={code && (code === "too_long" ? t("errors.atMost", { max }) : errorText(t, code))}
      autoComplete="off"
      {...input}
    />
  );
}
