import { useStore } from "zustand";

import type { AppState } from "../store/state";
import { useAppStore } from "./useAppStore";

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}
