import type { Actions } from "../store/actions";
import { useAppStore } from "./useAppStore";

export function useActions(): Actions {
  return useAppStore().actions;
}
