import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { squareOf, tintOf } from "./looks";
import { Text } from "./Text";
import { Box } from "../../device/elements";
import { radii, type Tone, tones } from "../../theme";
import { initialsOf, toneOfName } from "../../utils/initials";

type BadgeProps = { text: string; tone: Tone; size: number };

function Badge({ text, tone, size }: BadgeProps): ReactElement {
  const { color } = tones[tone];
  return (
    <Box aria-hidden style={[styles.badge, squareOf(size), tintOf(tone)]}>
      <Text font={size > 44 ? "h3" : "tag"} color={color} allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </Box>
  );
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  return <Badge text={initialsOf(name)} tone={toneOfName(name)} size={size} />;
}

const STACKED = 3;

export function AvatarStack({ names }: { names: string[] }): ReactElement {
  return (
    <Box style={styles.stack}>
      {names.slice(0, STACKED).map((name, index) => (
        <Avatar key={index} name={name} size={32} />
      ))}
      {names.length > STACKED && <Badge text={`+${names.length - STACKED}`} tone="neutral" size={32} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  stack: { flexDirection: "row" },
});
