import { type LaterScreens, laterScreens } from "./laterScreens";

/** A phone has the whole app in one bundle, so there is nothing to wait for. */
export function useLaterScreens(): { screens: LaterScreens | null; failed: boolean } {
  return { screens: laterScreens, failed: false };
}

export function fetchLaterScreens(): void {}
