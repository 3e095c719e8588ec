import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../components/ui/Icon";
import { useTabBarOffset } from "../components/ui/Screen";
import { Text } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import { colors, radii, shadows, sizes } from "../theme";
import { usePalette } from "../theme/scheme";
import type { TabRoutes } from "../types/navigation";

const ICONS = {
  Today: "today",
  Tours: "map",
  Documents: "document-text",
  Crew: "people",
  Settings: "settings",
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { clear, ground } = usePalette();
  const offset = useTabBarOffset();
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: offset }]}>
      <LinearGradient colors={[clear, ground]} locations={[0, 0.3]} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isOpen = index === state.index;
          const color = isOpen ? "primary" : "muted";
          const open = () => {
            const press = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!press.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isOpen}
              testID={`tab-${name.toLowerCase()}`}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`} size={23} color={color} />
              <Text
                font={isOpen ? "tag" : "caption"}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center", paddingTop: 6 },
  bar: {
    flexDirection: "row",
    width: "90%",
    maxWidth: 420,
    minHeight: sizes.tabBar,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
  },
});
