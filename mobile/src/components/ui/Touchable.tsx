import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import type { PlainButtonProps } from "../../device/elementProps";
import { PlainButton } from "../../device/elements";

export type TouchableProps = PlainButtonProps & { onLongPress?: () => unknown };

/** Anything that can be tapped: a button unless it says otherwise, which shows that it is pressed. */
export function Touchable({ style, onPress, role = "button", ...props }: TouchableProps): ReactElement {
  const look = ({ pressed = false }) => [style, (pressed || props.disabled) && styles.dimmed];
  // A browser's own button knows no long press.
  if (PlainButton && !("onLongPress" in props))
    return <PlainButton role={role} onPress={onPress} style={look({})} {...props} />;
  return <Pressable role={role} onPress={() => onPress?.()} style={look} {...props} />;
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
