import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { tintOf } from "./looks";
import { Text } from "./Text";
import { Box } from "../../device/elements";
import { colors, radii, type Tone, tones } from "../../theme";

type Props = { label: string; tone?: Tone; icon?: IconName; large?: boolean; lines?: number };

export function Tag({ label, tone = "neutral", icon, large, lines }: Props): ReactElement {
  const { color } = tones[tone];
  const options = [large && styles.large, tone === "unconfirmed" && styles.dashed];
  return (
    <Box style={[styles.tag, options, tintOf(tone)]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text font={large ? "label" : "tag"} color={color} numberOfLines={lines}>
        {label}
      </Text>
    </Box>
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
