import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { memoPressable } from "./memoPressable";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Color, colors, radii, shadows, sizes } from "../../theme";
import { textShadeOf } from "../../theme/palettes";

const LABEL_COLORS = {
  primary: "white",
  tint: "primary",
  outline: "ink",
  danger: "white",
  link: "primary",
  onInk: "white",
} as const satisfies Record<string, Color>;

const SIZES = {
  large: { font: "h4", icon: 19 },
  medium: { font: "strong", icon: 19 },
  small: { font: "label", icon: 17 },
} as const;

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: IconName;
  kind?: keyof typeof LABEL_COLORS;
  /** Large for a screen's main action, medium in cards, small in rows. */
  size?: keyof typeof SIZES;
  color?: Color;
  /** Shares a row with other buttons, and in a wrapping row takes a line of its own when its label needs one. */
  grow?: boolean;
  busy?: boolean;
};

export const Button = memoPressable(function Button(props: Props): ReactElement {
  const { label, icon, kind = "tint", size = "medium", grow, busy, disabled, style, ...rest } = props;
  const { color = LABEL_COLORS[kind], ...touchable } = rest;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], styles[kind], grow && styles.grow, style]}
      {...touchable}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[textShadeOf(color)]} />}
      {icon && !busy && <Icon name={icon} size={SIZES[size].icon} color={color} />}
      <Text font={SIZES[size].font} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: sizes.touch,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  grow: { flexGrow: 1, paddingHorizontal: 8 },
  large: { minHeight: 56 },
  medium: { minHeight: 48 },
  small: { minHeight: sizes.touch },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  tint: { backgroundColor: colors.tint },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: sizes.touch, paddingHorizontal: 10 },
  onInk: { backgroundColor: colors.inkRaised },
});
