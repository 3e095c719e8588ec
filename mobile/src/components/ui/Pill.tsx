import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { memoPressable } from "./memoPressable";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { colors, radii, shadows, sizes } from "../../theme";

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: IconName;
  /** Given, the pill is one of a set of choices. Left out, it is a button, such as a suggestion. */
  selected?: boolean;
  /** For a label that has to be read to its end. */
  wraps?: boolean;
};

export const Pill = memoPressable(function Pill({
  label,
  icon,
  selected,
  wraps,
  style,
  ...props
}: Props): ReactElement {
  const color = selected ? "white" : "body";
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      style={[styles.pill, selected && styles.selected, wraps && styles.wrapping, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text font={selected ? "strong" : "label"} color={color} numberOfLines={wraps ? undefined : 1}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "100%",
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selected: { paddingHorizontal: 16, backgroundColor: colors.primary, boxShadow: shadows.primary },
  wrapping: { paddingVertical: 8, borderRadius: sizes.touch / 2 },
});
