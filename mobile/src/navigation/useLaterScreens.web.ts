import type { LaterScreens } from "./laterScreens";
import { logged } from "../device/errorLog";
import { useLoaded } from "../hooks/form/useLoaded";

/** Kept here, so that a screen opened afterwards is drawn in its first frame. */
let arrived: LaterScreens | null = null;

const load = async () => (arrived = (await import("./laterScreens")).laterScreens);

// After a first visit that lost its signal, the next spell of it may be the only one before a tap.
addEventListener("online", () => void load().catch(logged("loading a part of the app")));

/** Whether the server now has another release's page, which names other scripts. A service worker answers with ours. */
async function isReplaced(): Promise<boolean> {
  const scriptsOf = (page: Document) =>
    [...page.querySelectorAll("script[defer][src^='/_expo/']")].map((tag) => tag.getAttribute("src")).join();
  const served = scriptsOf(new DOMParser().parseFromString(await (await fetch("/")).text(), "text/html"));
  return served !== "" && served !== scriptsOf(document);
}

/** A server has only its own release's scripts, so a page from an earlier one starts anew, on the same screen. */
const loadOrStartAnew = () =>
  load().catch(async (error: unknown) => {
    if (!(await isReplaced())) throw error;
    return new Promise<never>(() => location.reload());
  });

/** `isAwaited`: someone has opened one of them, and so is typing nothing that a reload could lose. */
export function useLaterScreens({ isAwaited }: { isAwaited: boolean }): {
  screens: LaterScreens | null;
  failed: boolean;
} {
  const { failed } = useLoaded(isAwaited ? loadOrStartAnew : load, !arrived);
  return { screens: arrived, failed };
}
