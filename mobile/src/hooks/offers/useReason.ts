import { useState } from "react";
import { createStore } from "zustand";

import type { SaveTerms } from "../../sync/revisions";

export type ReasonState = ReturnType<typeof createReason>;

function createReason() {
  const store = createStore(() => ({ text: "", tellPromoters: false }));
  return {
    store,
    get terms(): SaveTerms {
      const { text, tellPromoters } = store.getState();
      return { reason: text.trim() || null, tellPromoters };
    },
  };
}

/** Why a save is made, while its author types it. Only its field is drawn for a key. */
export function useReason(): ReasonState {
  return useState(createReason)[0];
}
