import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { colors, radii } from "../../theme";

type Props = ListRowProps & { value: boolean; onChange: (value: boolean) => unknown };

export function SwitchRow({ value, onChange, ...props }: Props): ReactElement {
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} mark={track} {...props} />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.pill, backgroundColor: colors.control },
  on: { backgroundColor: colors.primary, alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
});
