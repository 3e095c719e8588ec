import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { colors } from "../../theme";

type Props = ListRowProps & { role: "radio" | "checkbox"; checked: boolean };

const MARKS = {
  radio: { on: "checkmark-circle", off: "ellipse-outline" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

export function ChoiceRow({ checked, style, ...props }: Props): ReactElement {
  const { on, off } = MARKS[props.role];
  const mark = <Icon name={checked ? on : off} size={24} color={checked ? "primary" : "control"} />;
  return <ListRow aria-checked={checked} mark={mark} style={[checked && styles.chosen, style]} {...props} />;
}

const styles = StyleSheet.create({ chosen: { backgroundColor: colors.wash } });
