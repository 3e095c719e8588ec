import { cancellationOf } from "@lobbycall/domain/changes/earlier";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourEvent } from "@lobbycall/domain/schemas/event";

import { useAppState } from "../app/useAppState";

/** Who cancelled an event, when and why. */
export function useCancellation({ tourId, id }: TourEvent): ChangeEntry | undefined {
  return useAppState(({ copies: { [tourId]: copy } }) => copy && cancellationOf(copy, id));
}
