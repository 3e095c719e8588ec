import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

type Props = ViewProps & { gap?: number; grow?: boolean };
type RowProps = Props & {
  wrap?: boolean;
  spread?: boolean;
  align?: "center" | "top" | "baseline" | "stretch";
};

const gapStyles: Record<number, ViewStyle> = {};

/** In a browser a sheet's style becomes a class once, while a plain object is converted at every render. */
const gapsOf = (gap: number) =>
  (gapStyles[gap] ??= StyleSheet.create({ gaps: { rowGap: gap, columnGap: gap } }).gaps);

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
