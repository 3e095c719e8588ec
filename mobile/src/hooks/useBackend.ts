import type { Backend } from "../../api/backend";
import { useAppState } from "./useAppState";

export function useBackend(): Backend {
  return useAppState((state) => state.backend);
}
