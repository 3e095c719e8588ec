import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { gapsOf } from "./looks";
import type { BoxProps } from "../../device/elementProps";
import { Box } from "../../device/elements";

type Props = BoxProps & { gap?: number; grow?: boolean };
type RowProps = Props & {
  wrap?: boolean;
  spread?: boolean;
  align?: "center" | "top" | "baseline" | "stretch";
};

export function Row({
  gap = 8,
  grow,
  wrap,
  spread,
  align = "center",
  style,
  ...props
}: RowProps): ReactElement {
  const options = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
  return <Box style={[styles.row, styles[align], gapsOf(gap), options, style]} {...props} />;
}

export function Column({ gap = 0, grow, style, ...props }: Props): ReactElement {
  return <Box style={[gap > 0 && gapsOf(gap), grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  center: { alignItems: "center" },
  top: { alignItems: "flex-start" },
  baseline: { alignItems: "baseline" },
  stretch: { alignItems: "stretch" },
});
