import { type Ref, useImperativeHandle } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import type { EditorForm } from "../../hooks/form/useEditorForm";
import { useLeaveGuard } from "../../hooks/form/useLeaveGuard";

export type Guard = { hasUnsaved: boolean; release: () => void };

type Props<Values extends FieldValues, Fields> = {
  form: Pick<EditorForm<Values, Fields>, "control" | "isDirty">;
  ref: Ref<Guard>;
};

/** `useLeaveGuard` for a form. It knows of the first key at once, without the screen being drawn for it. */
export function LeaveGuard<Values extends FieldValues, Fields>({ form, ref }: Props<Values, Fields>): null {
  const hasUnsaved = useFormState({ control: form.control }).isDirty || form.isDirty;
  const release = useLeaveGuard(hasUnsaved);
  useImperativeHandle(ref, () => ({ hasUnsaved, release }));
  return null;
}
