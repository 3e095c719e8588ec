import { type ReactNode, useDeferredValue } from "react";

/** For the lower part of a screen: what lies above it is shown first, and this follows without holding up a tap. */
export function DrawnLater({ children }: { children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(true, false);
  return isDue ? children : null;
}
