import { countedTours, currentPlan, hasTourSlot, mayUseAi } from "@lobbycall/domain/plans/entitlement";
import type { Entitlement } from "@lobbycall/domain/schemas/user";

import { useMe } from "../account/useMe";
import { useAppState } from "../app/useAppState";
import { useNow } from "../app/useNow";

type Plan = { name: Entitlement["plan"]; toursUsed: number; hasTourSlot: boolean; mayUseAi: boolean };

/** What my plan allows right now. The server decides; this only spares a request that it would refuse. */
export function usePlan(): Plan {
  const { user, entitlement } = useMe();
  const now = useNow();
  const toursUsed = useAppState((state) => countedTours(state.tours, user.id));
  return {
    name: currentPlan(entitlement, now),
    toursUsed,
    hasTourSlot: hasTourSlot(entitlement, toursUsed, now),
    mayUseAi: mayUseAi(entitlement, now),
  };
}
