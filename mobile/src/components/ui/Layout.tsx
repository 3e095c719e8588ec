import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { stylesBy } from "./stylesBy";

type Props = ViewProps & { gap?: number; grow?: boolean };
type RowProps = Props & {
  wrap?: boolean;
  spread?: boolean;
  align?: "center" | "top" | "baseline" | "stretch";
};

const gapsOf = stylesBy((gap: number) => ({ rowGap: gap, columnGap: gap }));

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
  return <View style={[styles.row, styles[align], gapsOf(gap), options, style]} {...props} />;
}

export function Column({ gap = 0, grow, style, ...props }: Props): ReactElement {
  return <View style={[gap > 0 && gapsOf(gap), grow && styles.grow, style]} {...props} />;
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
