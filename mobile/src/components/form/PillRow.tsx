import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

/** One line of suggestions under a field, which scrolls out to the field's edges. */
export function PillRow(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.pills}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -14 },
  pills: { gap: 6, paddingHorizontal: 14 },
});
