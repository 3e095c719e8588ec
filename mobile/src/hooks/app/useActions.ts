import { useAppStore } from "./useAppStore";
import type { Actions } from "../../store/actions";

export function useActions(): Actions {
  return useAppStore().actions;
}
