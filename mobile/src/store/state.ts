import type { Rollback } from "@lobbycall/domain/rollback/rollback";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { Me } from "@lobbycall/domain/schemas/user";

import type { Preferences } from "./preferences";
import type { Backend } from "../../api/backend";
import type { Connection } from "../../api/http";
import type { ConflictNotice, OutboxItem, QueuedEdit, RefusedEdit } from "../sync/outboxItems";

/** In `unreadableAnswers`, the list of tours and the profile. */
export const ACCOUNT = "account";

/** What the server has said, and what it has yet to hear. Screens read the two together, as a `View`. */
export type Sources = {
  listed: Tour[] | null;
  confirmed: Record<string, TourCopy>;
  /** The tours whose copies another version of the app stored. */
  needFullRead: string[];
  /** The tours, or the `ACCOUNT`, of which the server's last answer could not be read. */
  unreadableAnswers: string[];
  outbox: OutboxItem[];
};

export type View = {
  tours: Tour[];
  /** False until the list was first fetched: an empty `tours` then means "not known", not "none". */
  toursKnown: boolean;
  /** By tour id, with unsent edits laid over them. A listed tour has none until it is fetched. */
  copies: Record<string, TourCopy>;
  queue: QueuedEdit[];
  /** The edits that were set aside. */
  refused: RefusedEdit[];
  conflicts: ConflictNotice[];
  /** The app and the server are too far apart for one to read the other, so the copies may be old. */
  needsUpdate: boolean;
};

export type AppState = View & {
  hydrated: boolean;
  /** An expired session keeps its user's itinerary and edits until someone else signs in. */
  session: "signedOut" | "signedIn" | "expired";
  /** Whether someone whose session expired chose to go on to the saved itinerary. */
  browsingSaved: boolean;
  connection: Connection;
  backend: Backend;
  me: Me | null;
  /** Whether our server answered when it was last asked. */
  online: boolean;
  /** When each tour's copy was last known to be current, by the device's clock. */
  updatedAt: Record<string, number>;
  /** The ids of stored edits that are damaged, or that only a later version of the app can read and send. */
  unreadableEdits: string[];
  /** By tour id: what this device held beyond a backup that the server went back to. */
  rollbacks: Record<string, Rollback>;
  /** Chosen by hand, created or joined since the app started. */
  chosenTourId: string | null;
  preferences: Preferences;
};
