import { AppState } from "react-native";

/** iOS calls the app "inactive" under a system dialog, where it can still be seen. */
export function isForeground(): boolean {
  return AppState.currentState !== "background";
}

export function onForegroundChange(listener: (isInForeground: boolean) => void): () => void {
  let wasInForeground = isForeground();
  const subscription = AppState.addEventListener("change", (state) => {
    if (wasInForeground === (state !== "background")) return;
    wasInForeground = !wasInForeground;
    listener(wasInForeground);
  });
  return () => subscription.remove();
}
