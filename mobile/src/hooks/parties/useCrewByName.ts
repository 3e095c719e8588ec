import { compareText } from "@lobbycall/domain/day/order";
import type { Member } from "@lobbycall/domain/schemas/member";
import { useMemo } from "react";

import { useFormat } from "../app/useFormat";

/** Those who can be in a party. */
export function useCrewByName(members: Member[]): Member[] {
  const format = useFormat();
  return useMemo(
    () =>
      members
        .filter(({ role }) => role !== "promoter")
        .sort((a, b) => compareText(format.person(a), format.person(b))),
    [members, format],
  );
}
