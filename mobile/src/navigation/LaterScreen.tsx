import { type ComponentType, createElement, type ReactElement, type ReactNode, useEffect } from "react";

import type { LaterScreens } from "./laterScreens";
import { fetchLaterScreens, useLaterScreens } from "./useLaterScreens";
import { Loading } from "../components/ui/EmptyState";

/** Shows its route's screen, which in a browser is in a second script. */
export function LaterScreen(props: {
  route: { name: keyof LaterScreens };
  children?: ReactNode;
}): ReactElement {
  const { screens, failed } = useLaterScreens();
  if (screens) return createElement(screens[props.route.name]() as ComponentType<object>, props);
  // The error boundary offers to try again, which asks for the script anew.
  if (failed) throw new Error("The screen's script did not load.");
  return <Loading />;
}

/** Fetches that script before any tap needs it, while there may still be a signal. */
export function LaterScreensFetcher(): null {
  useEffect(() => fetchLaterScreens(), []);
  return null;
}
