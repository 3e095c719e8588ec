import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { AppearProps } from "./Appear";

/** CSS does this in a browser, which spares the launch its largest library. */
export function Appear({ from, style, ...props }: AppearProps): ReactElement {
  const moves = !matchMedia("(prefers-reduced-motion: reduce)").matches;
  return <View style={[style, moves && styles[from]]} {...props} />;
}

function entrance(transform: string): ViewStyle {
  return {
    animationDuration: "160ms",
    animationKeyframes: [{ from: { opacity: 0.4, transform } }],
  } as ViewStyle;
}

const styles = StyleSheet.create({
  below: entrance("translateY(24px)"),
  left: entrance("translateX(-24px)"),
  right: entrance("translateX(24px)"),
});
