import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnseen } from "../../hooks/changes/useUnseen";
import { colors, radii } from "../../theme";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

type Props = { tourId: string };

const MOST_SHOWN = 99;

export const ChangesButton = memo(function ChangesButton({ tourId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, isMine } = useUnseen(tourId);
  return (
    <IconButton
      kind="outline"
      icon={isMine ? "notifications" : "notifications-outline"}
      label={count > 0 ? t(isMine ? "changes.buttonMine" : "changes.button", { count }) : t("changes.title")}
      onPress={() => navigation.navigate("Changes", { tourId })}
    >
      {count > 0 && (
        <View testID="changes-badge" style={[styles.badge, isMine && styles.urgent]}>
          <Text font="tag" color="white" allowFontScaling={false} numberOfLines={1}>
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -5,
    right: -5,
    minWidth: 23,
    minHeight: 23,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.muted,
  },
  urgent: { backgroundColor: colors.changed },
});
