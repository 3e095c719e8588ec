import { useState } from "react";

import type { SaveTerms } from "../../sync/revisions";

export type ReasonState = ReturnType<typeof useReason>;

/** Why a save is made, while its author types it. */
export function useReason() {
  const [text, setText] = useState("");
  const [tellPromoters, setTellPromoters] = useState(false);
  const terms: SaveTerms = { reason: text.trim() || null, tellPromoters };
  return { text, setText, tellPromoters, setTellPromoters, terms };
}
