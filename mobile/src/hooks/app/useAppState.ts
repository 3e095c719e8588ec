import { useStore } from "zustand";

import { useAppStore } from "./useAppStore";
import type { AppState } from "../../store/state";

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}
