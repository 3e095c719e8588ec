import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { colors, radii, type Tone, tones } from "../../theme";

type Props = { label: string; tone?: Tone; icon?: IconName; large?: boolean; lines?: number };

export function Tag({ label, tone = "neutral", icon, large, lines }: Props): ReactElement {
  const { color, tint } = tones[tone];
  const options = [large && styles.large, tone === "unconfirmed" && styles.dashed];
  return (
    <View style={[styles.tag, options, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text font={large ? "label" : "tag"} color={color} numberOfLines={lines}>
        {label}
      </Text>
    </View>
  );
}

export const UnconfirmedTag = memo(function UnconfirmedTag({ large }: Pick<Props, "large">): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t("common.unconfirmed")} tone="unconfirmed" large={large} />;
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    minHeight: 22,
    maxWidth: "100%",
    paddingHorizontal: 7,
    borderRadius: radii.tag,
  },
  large: { minHeight: 28, paddingHorizontal: 9, borderRadius: 9 },
  dashed: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.unconfirmedEdge },
});
