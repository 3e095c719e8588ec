import { may } from "@lobbycall/domain/access/permissions";
import { type Chase, chaseOf } from "@lobbycall/domain/changes/chase";
import { useMemo } from "react";

import type { SaveProps } from "./useSaveText";
import { useMe } from "../account/useMe";

/** Null for those who may not know who has seen a save, and for one that concerns nobody but its author. */
export function useChase({ item, copy }: SaveProps): Chase | null {
  const myId = useMe().user.id;
  return useMemo(() => {
    const chase = may(copy.tour.role, "seeWhoHasSeen") ? chaseOf(item.entries, copy, myId) : null;
    return chase?.concerned ? chase : null;
  }, [item, copy, myId]);
}
