import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Color, colors, radii, sizes } from "../../theme";

type Props = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  kind?: "bare" | "outline" | "tint";
  color?: Color;
  children?: ReactNode;
};

export function IconButton({
  icon,
  label,
  kind = "bare",
  color,
  style,
  children,
  ...props
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, kind !== "bare" && styles[kind], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? (kind === "tint" ? "primary" : "ink")} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.tint },
});
