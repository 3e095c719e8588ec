import { useAppState } from "../app/useAppState";

/** Empty on a phone that has not named its server yet. */
export function useServerUrl(): string {
  return useAppState((state) => state.connection.serverUrl);
}
