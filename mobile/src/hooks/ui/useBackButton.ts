import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { isWebPage } from "../../device/build";

/** Takes Android's back button from the navigator, for a page that is no screen of its own. */
export function useBackButton(onBack: (() => unknown) | undefined): void {
  const isTaken = useIsFocused() && onBack !== undefined && !isWebPage;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isTaken) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
