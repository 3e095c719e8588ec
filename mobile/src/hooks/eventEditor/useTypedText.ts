import type { EventFormValues, FormAction, TypedField } from "@lobbycall/domain/editor/formValues";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { useState } from "react";

import type { EventFormState } from "./useEventForm";
import type { FormTextFieldProps } from "../../components/form/FormTextField";

type TypedText = {
  input: Omit<FormTextFieldProps<EventFormValues, EventFields>, "label">;
  text: string;
  isFocused: boolean;
};

/** An input whose text is read into other fields at each keystroke, and shows `tidyText` once it is left. */
export function useTypedText(
  form: EventFormState,
  name: TypedField,
  tidyText: string,
  actions: { type: (text: string) => FormAction; leave: FormAction },
): TypedText {
  const typed = form.values[name];
  const [isFocused, setIsFocused] = useState(false);
  return {
    input: {
      form,
      name,
      untypedText: tidyText,
      onChangeText: (text) => form.act(actions.type(text)),
      onFocus: () => setIsFocused(true),
      onBlur() {
        form.act(actions.leave);
        setIsFocused(false);
      },
      autoCorrect: false,
      autoCapitalize: "none",
    },
    text: typed ?? tidyText,
    isFocused,
  };
}
