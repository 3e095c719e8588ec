import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, shadows } from "../../theme";

type Props = ViewProps & {
  /** The glowing card for what matters now: at most one on a screen. */
  hero?: boolean;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  gap?: number;
};

export function Card({ hero, flush, gap, style, ...props }: Props): ReactElement {
  return (
    <View style={[styles.card, hero && styles.hero, !flush && styles.padded, { gap }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  hero: { borderWidth: 1.5, borderColor: colors.glow, borderRadius: radii.hero, boxShadow: shadows.hero },
  padded: { paddingVertical: 14, paddingHorizontal: 16 },
});
