import { Children, isValidElement, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import type { BoxProps } from "../../device/elementProps";
import { Box } from "../../device/elements";
import { colors } from "../../theme";

/** A card of rows or fields, with a hairline between them. */
export function Group({ children, ...props }: BoxProps): ReactElement {
  return (
    <Card flush {...props}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child) => (
          <Box key={child.key} style={styles.row}>
            {child}
          </Box>
        ))}
    </Card>
  );
}

export function Hairline(): ReactElement {
  return <Box style={styles.row} />;
}

const styles = StyleSheet.create({
  // The line takes no height, so the first is clipped away and a row that renders nothing leaves no trace.
  // It is positioned, so that it lies over the ground of the row before.
  row: { position: "relative", borderTopWidth: 1, borderTopColor: colors.hairline, marginTop: -1 },
});
