import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { colors, sizes } from "../../theme";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";

/** Stands in place of the document, on the viewer's dark ground. */
export function ViewerNotice(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.cover}
      contentContainerStyle={styles.middle}
    >
      <Card>
        <EmptyState {...props} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, backgroundColor: colors.stage },
  middle: { flexGrow: 1, justifyContent: "center", padding: sizes.margin },
});
