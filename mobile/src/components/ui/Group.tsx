import { Children, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Card } from "./Card";
import { colors } from "../../theme";

/** A card of rows or fields, with a hairline between them. */
export function Group({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card flush {...props}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child) => (
          <View key={child.key} style={styles.row}>
            {child}
          </View>
        ))}
    </Card>
  );
}

export function Hairline(): ReactElement {
  return <View style={styles.row} />;
}

const styles = StyleSheet.create({
  // The line takes no height, so the first is clipped away and a row that renders nothing leaves no trace.
  row: { borderTopWidth: 1, borderTopColor: colors.hairline, marginTop: -1 },
});
