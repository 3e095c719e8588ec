import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { colors, radii, type Tone, tones } from "../../theme";

type Props = { text?: string | null; tone?: Tone; icon?: IconName; children?: ReactNode };

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: "alert-circle",
  changed: "warning",
  unconfirmed: "warning",
  saved: "checkmark-circle",
};

/** A remark, warning or failure in the flow of a screen. Without text it takes no room. */
export function Note({ text, tone = "neutral", icon, children }: Props): ReactElement | null {
  if (!text) return null;
  const { color, tint } = tones[tone];
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      gap={10}
      align="top"
      style={[styles.note, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? "information-circle"} color={color} />
      <Column grow gap={8}>
        <Text font="sub" color={color}>
          {text}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 11, paddingHorizontal: 14, borderRadius: radii.control },
});
