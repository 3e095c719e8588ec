import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";

import { colors } from "../theme";

/** Hides a screen that another covers in a way that keeps its layout, so going back is quick. index.html has its class. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  return <div className={useIsFocused() ? "screen" : "screen covered"}>{children}</div>;
}

/** Under any other presentation the stack hides that screen itself, with `display: none`. */
export const COVERING: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  contentStyle: { backgroundColor: colors.ground },
};
