import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../theme";

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.sky },
  done: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
