import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "../../device/elements";
import { colors, radii, sizes } from "../../theme";

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card in a long list, which draws its rows one by one. */
export function CardSlice({ isFirst, isLast, children }: Props): ReactElement {
  return <Box style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</Box>;
}

const styles = StyleSheet.create({
  slice: {
    marginHorizontal: sizes.margin,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  first: { borderTopColor: colors.border, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: sizes.cardGap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
