import type { NewTourFields } from "@lobbycall/domain/inputs/tour";
import type { AppleSessionInput, ProfileInput } from "@lobbycall/domain/inputs/user";
import type { Joined } from "@lobbycall/domain/schemas/member";
import type { TourStatus } from "@lobbycall/domain/schemas/tour";
import type { Locale } from "@lobbycall/domain/schemas/user";

import type { Preferences } from "./preferences";
import type { EmailCode } from "../../api/accounts";
import type { Revision, SaveTerms } from "../sync/revisions";
import type { Undo } from "../sync/undo";

/** All but `signOut` and `browseSaved` need the server, and reject as the `Backend` does. */
export type SessionActions = {
  /** Checks that a Lobbycall server answers there, and makes it the one to sign in to. Signs out of another. */
  chooseServer(serverUrl: string): Promise<void>;
  signInWithCode(input: EmailCode): Promise<void>;
  signInWithApple(input: AppleSessionInput): Promise<void>;
  /** Wipes the device, unsent edits included: warn of `queue` first. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  updateProfile(profile: ProfileInput): Promise<void>;
  browseSaved(browsing: boolean): void;
};

/** All but `chooseTour`, `dismissRollback` and `refresh` need the server, and reject as the `Backend` does. */
export type TourActions = {
  /** Resolves to the id of the tour, which becomes the current one. A repeat with its `id` makes no second. */
  createTour(fields: NewTourFields): Promise<string>;
  /** Resolves to the id of the tour, which becomes the current one. */
  joinTour(inviteCode: string): Promise<Joined>;
  setTourStatus(tourId: string, status: TourStatus): Promise<void>;
  deleteTour(tourId: string): Promise<void>;
  leaveTour(tourId: string): Promise<void>;
  chooseTour(tourId: string): void;
  /** Forgets what a restored backup took from the tour. */
  dismissRollback(tourId: string): Promise<void>;
  /** Catches up with the server now. Resolves when that is done or has failed: see `online`. */
  refresh(): Promise<void>;
};

/** These work offline. */
export type EditActions = {
  newId(): string;
  /**
   * Resolves once the edits are stored on the device, as one batch, to what takes them back: null if they changed
   * nothing. Rejects with `StorageFull` or, unless it `maySplit`, with a `Refusal` past a batch's limits.
   */
  save(tourId: string, revisions: Revision[], terms?: Omit<SaveTerms, "ifUnchanged">): Promise<Undo | null>;
  /** Does ahead of time what saving this very revision of an event takes. It changes nothing. */
  prepareSave(tourId: string, revision: Revision): void;
  undo(undo: Undo): Promise<void>;
  /** Sends what the server held back of an undo, though that leaves half of a move. */
  undoRest(itemId: string): Promise<void>;
  /** Marks the entries up to `changedAt` as seen: all of them, or those of these events. */
  markSeen(tourId: string, changedAt: string, eventIds?: string[]): Promise<void>;
  /** Choosing the side that was not kept saves it as a new edit. */
  resolveConflict(noticeId: string, side: "yours" | "theirs"): Promise<void>;
  /** For notices and refusals that a sheet has shown together. Everything stays as the server decided. */
  acknowledge(itemIds: string[]): Promise<void>;
  /** Queues again an edit that the server failed on, with those that were set aside with it. */
  retryEdit(editId: string): Promise<void>;
  /** Takes back an edit that is waiting or was set aside, and those that are lost without it. */
  discardEdit(editId: string): Promise<void>;
  discardUnreadableEdits(): Promise<void>;
};

export type PreferenceActions = {
  /** Works signed out and offline, and reaches the server when it can. */
  setLocale(locale: Locale): void;
  setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void;
};

export type Actions = SessionActions & TourActions & EditActions & PreferenceActions;
