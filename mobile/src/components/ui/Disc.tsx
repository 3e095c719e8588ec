import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { squareOf, tintOf } from "./looks";
import { Box } from "../../device/elements";
import { radii, type Tone, tones } from "../../theme";

type Props = { icon: IconName; tone?: Tone; size?: number; tile?: boolean };

export function Disc({ icon, tone = "primary", tile, size = tile ? 40 : 36 }: Props): ReactElement {
  const { color } = tones[tone];
  return (
    <Box style={[styles.disc, tile && styles.tile, squareOf(size), tintOf(tone)]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  tile: { borderRadius: radii.tile },
});
