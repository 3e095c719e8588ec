import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { withTheme } from "../theme/withTheme";

export type SwipeProps = Pick<ViewProps, "children" | "style"> & {
  /** How far the finger went sideways, in points. Rightwards is positive. */
  onSwipe: (distance: number) => void;
};

const GestureRoot = withTheme(GestureHandlerRootView);

export function Swipe({ onSwipe, style, children }: SwipeProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-14, 14])
    .onEnd(({ translationX }, isComplete) => isComplete && onSwipe(translationX));
  return (
    <GestureRoot style={[styles.root, style]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 }, area: { flexGrow: 1 } });
