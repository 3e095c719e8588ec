import type { LaterScreens } from "./laterScreens";
import { useLoaded } from "../hooks/form/useLoaded";

/** Kept here, so that a screen opened afterwards is drawn in its first frame. */
let arrived: LaterScreens | null = null;

const load = async () => (arrived = (await import("./laterScreens")).laterScreens);

export function useLaterScreens(): { screens: LaterScreens | null; failed: boolean } {
  const { failed } = useLoaded(load, !arrived);
  return { screens: arrived, failed };
}
