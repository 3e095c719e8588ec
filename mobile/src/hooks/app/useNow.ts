import { MINUTE } from "@lobbycall/domain/time/dates";
import { useEffect, useState } from "react";

import { useAppStore } from "./useAppStore";
import { onForegroundChange } from "../../device/foreground";

/** The time in epoch ms. It moves on the minute, and on coming back to the app, whose timers sleep with it. */
export function useNow(): number {
  const store = useAppStore();
  const [now, setNow] = useState(store.now);

  useEffect(() => {
    const nextMinute = () => setTimeout(tick, MINUTE - (store.now() % MINUTE));
    let timer = nextMinute();
    function tick() {
      clearTimeout(timer);
      timer = nextMinute();
      setNow(store.now());
    }
    const stopListening = onForegroundChange(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [store]);

  return now;
}
