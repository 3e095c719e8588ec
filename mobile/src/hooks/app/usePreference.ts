import { useCallback } from "react";

import { useActions } from "./useActions";
import { useAppState } from "./useAppState";
import type { Preferences } from "../../store/preferences";

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { setPreference } = useActions();
  const value = useAppState((state) => state.preferences[name]);
  return [value, useCallback((next) => setPreference(name, next), [name, setPreference])];
}
