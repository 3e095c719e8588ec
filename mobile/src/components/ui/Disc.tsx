import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { colors, radii, type Tone, tones } from "../../theme";

type Props = { icon: IconName; tone?: Tone; size?: number; tile?: boolean };

export function Disc({ icon, tone = "primary", tile, size = tile ? 40 : 36 }: Props): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View
      style={[styles.disc, tile && styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  tile: { borderRadius: radii.tile },
});
