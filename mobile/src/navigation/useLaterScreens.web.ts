import type { LaterScreens } from "./laterScreens";
import { logged } from "../device/errorLog";
import { useLoaded } from "../hooks/form/useLoaded";

/** Kept here, so that a screen opened afterwards is drawn in its first frame. */
let arrived: LaterScreens | null = null;

const load = async () => (arrived = (await import("./laterScreens")).laterScreens);

export const fetchLaterScreens = (): void => void load().catch(logged("loading a part of the app"));

// After a first visit that lost its signal, the next spell of it may be the only one before a tap.
addEventListener("online", fetchLaterScreens);

const RELOADED_FOR = "lobbycall.reloadedFor";

const scriptsOf = (page: Document) =>
  [...page.querySelectorAll("script[defer][src^='/_expo/']")].map((tag) => tag.getAttribute("src")).join();

/** A server has only its own release's scripts, so a page from an earlier one starts anew, on the same screen. */
const loadOrStartAnew = () =>
  load().catch(async (error: unknown) => {
    // A service worker answers with this page's own.
    const served = scriptsOf(new DOMParser().parseFromString(await (await fetch("/")).text(), "text/html"));
    // A proxy may keep handing out the earlier page, so each release gets one reload.
    const isWorthIt = !["", scriptsOf(document), sessionStorage.getItem(RELOADED_FOR)].includes(served);
    // On a weak signal, they may have gone back and begun to type by now.
    if (!isWorthIt || document.activeElement?.matches("input, textarea")) throw error;
    sessionStorage.setItem(RELOADED_FOR, served);
    return new Promise<never>(() => location.reload());
  });

/** Used once someone opens one of these screens. If a new release has replaced their script, the page reloads. */
export function useLaterScreens(): { screens: LaterScreens | null; failed: boolean } {
  const { failed } = useLoaded(loadOrStartAnew, !arrived);
  return { screens: arrived, failed };
}
