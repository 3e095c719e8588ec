import { useEffect, useRef } from "react";

/** Signals for transfers that end on a tap, or when the screen is left. */
export function useStoppable(): { begin(): AbortSignal; stop(): void } {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    begin() {
      controller.current = new AbortController();
      return controller.current.signal;
    },
    stop: () => controller.current?.abort(),
  };
}
