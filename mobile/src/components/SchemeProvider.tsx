import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";

import { chooseScheme, paintRoot } from "../device/appearance";
import type { Scheme } from "../theme/palettes";
import { SchemeContext } from "../theme/scheme";

type Props = { choice: Scheme | null; children: ReactNode };

/** Light or dark: as chosen in Settings, or else as the device is set. */
export function SchemeProvider({ choice, children }: Props): ReactElement {
  const isDeviceDark = useColorScheme() === "dark";
  const scheme = choice ?? (isDeviceDark ? "dark" : "light");
  const barInk = scheme === "dark" ? "light" : "dark";
  useLayoutEffect(() => chooseScheme(choice), [choice]);
  useLayoutEffect(() => paintRoot(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={barInk} />
      {/* React Native colours Android's three buttons only once, as the phone is set at launch. */}
      <NavigationBar style={barInk} />
      {children}
    </SchemeContext>
  );
}
