import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { StoreApi } from "zustand/vanilla";

import type { Actions } from "./actions";
import type { AppState } from "./state";
import type { KeptReviews } from "../types/keptReviews";

/** `tourId` is null when everything of the user's goes: on signing out, or when someone else signs in. */
export type WipeListener = (tourId: string | null) => unknown;

/** Hears of entries that have just arrived, are by others and are unseen, newest first. */
export type ChangesListener = (tourId: string, entries: ChangeEntry[]) => unknown;

export type AppStore = Omit<StoreApi<AppState>, "setState"> & {
  actions: Actions;
  reviews: KeptReviews;
  now(): number;
  /** Opens what the device has stored, and asks the server nothing. */
  load(): Promise<void>;
  /** Opens what the device has stored, and keeps it in step with the server until the result is called. */
  start(): () => void;
  /** For a store that was started, if only this instant: resolves once it is in step, or has failed to get there. */
  catchUp(): Promise<void>;
  onWipe(listener: WipeListener): () => void;
  onChanges(listener: ChangesListener): () => void;
};
