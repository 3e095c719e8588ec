import type { Me } from "@lobbycall/domain/schemas/user";
import { useState } from "react";

import { useAppState } from "../app/useAppState";

/** For screens behind sign-in. One that is still sliding away after signing out keeps its user. */
export function useMe(): Me {
  const current = useAppState((state) => state.me);
  const [first] = useState(current);
  const me = current ?? first;
  if (!me) throw new Error("Nobody is signed in.");
  return me;
}
