import type { EventFormValues, TypedField } from "@lobbycall/domain/editor/eventForm";
import { useState } from "react";
import { type RefCallBack, useController } from "react-hook-form";
import type { TextInputProps } from "react-native";

import type { EventFormState } from "../eventEditor/useEventForm";

type Reading = {
  changes: Partial<EventFormValues>;
  isReadable: boolean;
  /** Nothing more is to come, as after a paste, so the next reading starts from this one. */
  isWhole?: boolean;
};

type TypedText = {
  input: Omit<TextInputProps, "style"> & { ref: RefCallBack; value: string };
  isFocused: boolean;
  problem: string | undefined;
};

/**
 * An input whose text is read into other fields at each keystroke. Every reading starts from the values that
 * the form had when the typing began, so the 1 and the 19 on the way to 1930 leave no trace.
 */
export function useTypedText(
  form: EventFormState,
  name: TypedField,
  tidyText: string,
  read: (text: string, before: EventFormValues) => Reading,
): TypedText {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [typing, setTyping] = useState<{ before: EventFormValues; last: Reading } | null>(null);

  function onChangeText(text: string) {
    // On a phone the input keeps the focus while a date or a zone is tapped, and that choice must stand.
    const isUnbroken =
      typing &&
      Object.entries(typing.last.changes).every(
        ([key, set]) => form.values[key as keyof EventFormValues] === set,
      );
    const before = isUnbroken && !typing.last.isWhole ? typing.before : form.values;
    const last = read(text.trim(), before);
    setTyping({ before, last });
    form.change({ ...last.changes, [name]: text });
  }

  function onBlur() {
    if (typing?.last.isReadable) form.change({ [name]: null });
    setTyping(null);
    setIsFocused(false);
  }

  const input = { ref, value: value ?? tidyText, onChangeText, onBlur, onFocus: () => setIsFocused(true) };
  return {
    input: {
      ...input,
      selectTextOnFocus: value === null && tidyText !== "",
      autoCorrect: false,
      autoCapitalize: "none",
      autoComplete: "off",
    },
    isFocused,
    problem: fieldState.error?.message,
  };
}
