import type { ComponentProps, ReactElement } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { EditorForm } from "../../hooks/form/useEditorForm";
import { errorText } from "../../utils/errorText";
import { TextField } from "../ui/Field";

export type FormTextFieldProps<Values extends FieldValues, Fields> = ComponentProps<typeof TextField> & {
  form: EditorForm<Values, Fields>;
  name: Path<Values>;
  max: number;
};

export function FormTextField<Values extends FieldValues, Fields>(
  props: FormTextFieldProps<Values, Fields>,
): ReactElement {
  const { form, name, max, ...input } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  const code = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={(text) => form.change({ [name]: text } as Partial<Values>)}
      error={code && (code === "too_long" ? t("errors.atMost", { max }) : errorText(t, code))}
      autoComplete="off"
      {...input}
    />
  );
}
