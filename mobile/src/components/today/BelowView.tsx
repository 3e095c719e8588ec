import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

type HeldProps = { waits: boolean; children: ReactNode };

const Held = memo(
  function Held({ waits, children }: HeldProps): ReactNode {
    return waits ? null : children;
  },
  (_before, { waits }) => waits,
);

/**
 * For a part that lies below the screen: while it `waits`, it is neither built nor brought up to date.
 * A quick scroll or a card that shrinks can bring it into view meanwhile, so it keeps its room but is not shown.
 */
export function BelowView({ waits, style, children }: HeldProps & { style: ViewStyle }): ReactElement {
  return (
    <View collapsable={false} style={[style, waits && styles.unseen]}>
      <Held waits={waits}>{children}</Held>
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
