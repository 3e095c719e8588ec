import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { onSaveKeys } from "../../device/keys";

/** Saves from any field by keyboard, while the form's screen is the one in front. */
export function useSaveKeys(onSave: (withShift: boolean) => unknown): void {
  const isFocused = useIsFocused();
  const save = useEffectEvent(onSave);
  useEffect(() => (isFocused ? onSaveKeys((withShift) => save(withShift)) : undefined), [isFocused]);
}
