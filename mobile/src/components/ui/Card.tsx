import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { gapsOf } from "./looks";
import type { BoxProps } from "../../device/elementProps";
import { Box } from "../../device/elements";
import { colors, radii, shadows } from "../../theme";

type Props = BoxProps & {
  /** The glowing card for what matters now: at most one on a screen. */
  hero?: boolean;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  gap?: number;
};

export function Card({ hero, flush, gap = 0, style, ...props }: Props): ReactElement {
  return (
    <Box
      style={[styles.card, hero && styles.hero, !flush && styles.padded, gap > 0 && gapsOf(gap), style]}
      {...props}
    />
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
