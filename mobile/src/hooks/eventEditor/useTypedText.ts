import type { FormAction, TypedField } from "@lobbycall/domain/editor/formValues";
import { useState } from "react";
import { type RefCallBack, useController } from "react-hook-form";
import type { TextInputProps } from "react-native";

import type { EventFormState } from "./useEventForm";

type TypedText = {
  input: Omit<TextInputProps, "style"> & { ref: RefCallBack; value: string };
  isFocused: boolean;
  problem: string | undefined;
};

/** An input whose text is read into other fields at each keystroke, and shows `tidyText` once it is left. */
export function useTypedText(
  form: EventFormState,
  name: TypedField,
  tidyText: string,
  actions: { type: (text: string) => FormAction; leave: FormAction },
): TypedText {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  return {
    input: {
      ref,
      value: value ?? tidyText,
      onChangeText: (text) => form.act(actions.type(text)),
      onFocus: () => setIsFocused(true),
      onBlur() {
        form.act(actions.leave);
        setIsFocused(false);
      },
      selectTextOnFocus: value === null && tidyText !== "",
      autoCorrect: false,
      autoCapitalize: "none",
      autoComplete: "off",
    },
    isFocused,
    problem: fieldState.error?.message,
  };
}
