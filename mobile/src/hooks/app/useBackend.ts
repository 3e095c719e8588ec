import { useAppState } from "./useAppState";
import type { Backend } from "../../../api/backend";

export function useBackend(): Backend {
  return useAppState((state) => state.backend);
}
