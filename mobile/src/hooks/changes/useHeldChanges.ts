import type { ChangeEntry } from "@lobbycall/domain/schemas/change";

import { useAppState } from "../app/useAppState";

/** Every entry of a tour that is on the device, newest first. */
export function useHeldChanges(tourId: string): ChangeEntry[] {
  const page = useAppState((state) => state.copies[tourId]?.changes);
  const earlier = useAppState((state) => state.copies[tourId]?.earlierChanges);
  return [...(page ?? []), ...(earlier ?? [])];
}
