import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from "react-native";

import type { SwipeProps } from "./Swipe";

/** The responder system does this in a browser, where gesture-handler would bring reanimated into the launch. */
export function Swipe({ onSwipe, style, children }: SwipeProps): ReactElement {
  const origin = useRef({ x: 0, y: 0 });
  const across = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageX - origin.current.x;
  const down = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageY - origin.current.y;
  return (
    <View
      style={[styles.area, style]}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponder={(event) => Math.abs(across(event)) > Math.max(20, 2 * Math.abs(down(event)))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => onSwipe(across(event))}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { touchAction: "pan-y pinch-zoom", userSelect: "none" } as ViewStyle,
});
