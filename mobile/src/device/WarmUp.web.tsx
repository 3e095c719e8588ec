import { useIsFocused } from "@react-navigation/native";
import { Component, type CSSProperties, type ReactNode, startTransition, useEffect, useState } from "react";

import type { WarmUpProps } from "./WarmUp";

const UNSEEN: CSSProperties = { position: "absolute", inset: 0, contain: "strict", visibility: "hidden" };

/** A part that cannot be drawn must not take the open screen with it. */
class Contained extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/**
 * A browser compiles code and fetches a font's slices on first use. So in idle time each child is laid out once,
 * and removed within the same task, before anyone can see or hear it. Mounting a child must change nothing.
 */
export function WarmUp({ children }: WarmUpProps): ReactNode {
  const [done, setDone] = useState(0);
  const [due, setDue] = useState<number>();
  const isWanted = useIsFocused() && done < children.length;

  useEffect(() => {
    // Safari does not tell when it is idle.
    if (!isWanted || !("requestIdleCallback" in window)) return;
    const request = requestIdleCallback(() => startTransition(() => setDue(done)));
    return () => {
      cancelIdleCallback(request);
      setDue(undefined);
    };
  }, [isWanted, done]);

  function layOut(element: HTMLElement | null): void {
    if (!element) return;
    element.firstElementChild?.getBoundingClientRect();
    setDone(done + 1);
  }

  if (!isWanted || due !== done) return null;
  return (
    <div ref={layOut} style={UNSEEN}>
      <Contained>{children[done]}</Contained>
    </div>
  );
}
