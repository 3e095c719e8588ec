import type { KeyboardEvent, ReactElement, Ref } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

export type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
};

/** Anything that can be tapped: a button unless it says otherwise, which shows that it is pressed. */
export function Touchable({ style, onPress, role = "button", ...props }: TouchableProps): ReactElement {
  // In a browser only a real button answers the space bar, and a switch or checkbox must too.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...(Platform.OS === "web" && role !== "button" && ({ onKeyDown } as object))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
