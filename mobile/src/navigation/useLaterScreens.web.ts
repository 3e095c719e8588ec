import type { LaterScreens } from "./laterScreens";
import { logged } from "../device/errorLog";
import { useLoaded } from "../hooks/form/useLoaded";

/** Kept here, so that a screen opened afterwards is drawn in its first frame. */
let arrived: LaterScreens | null = null;

const load = async () => (arrived = (await import("./laterScreens")).laterScreens);

// After a first visit that lost its signal, the next spell of it may be the only one before a tap.
addEventListener("online", () => void load().catch(logged("loading a part of the app")));

export function useLaterScreens(): { screens: LaterScreens | null; failed: boolean } {
  const { failed } = useLoaded(load, !arrived);
  return { screens: arrived, failed };
}
