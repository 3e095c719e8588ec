import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { brightenScreen } from "../../device/brightScreen";
import { logged } from "../../device/errorLog";

function onActiveChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

// iOS ignores a brightness set from the background, so it is given back as soon as the app turns inactive.
const isActive = () => AppState.currentState === "active";

/** Keeps the screen awake and bright while this one is in front. Where that is refused, the ticket still shows. */
export function useBrightScreen(): void {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onActiveChange, isActive) && isFocused;
  const lastUndo = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    if (!isInFront) return;
    // After the last undoing, or full brightness would be remembered as the user's own.
    const brightening = lastUndo.current.then(brightenScreen).catch(logged("brightening the screen"));
    return () => {
      lastUndo.current = brightening.then((undo) => undo?.()).catch(logged("dimming the screen"));
    };
  }, [isInFront]);
}
