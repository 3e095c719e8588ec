import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../components/ui/Icon";
import { memoPressable } from "../components/ui/memoPressable";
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

type TabProps = { name: keyof TabRoutes; isOpen: boolean; onPress: () => void };

// The navigator draws its bar again at every step, even one within a screen, such as turning the day.
const Tab = memoPressable(function Tab({ name, isOpen, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const color = isOpen ? "primary" : "muted";
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      testID={`tab-${name.toLowerCase()}`}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`} size={23} color={color} />
      <Text font={isOpen ? "tag" : "caption"} color={color} numberOfLines={1} allowFontScaling={false}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

const Fade = memo(function Fade(): ReactElement {
  const { clear, ground } = usePalette();
  return <LinearGradient colors={[clear, ground]} locations={[0, 0.3]} style={StyleSheet.absoluteFill} />;
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const offset = useTabBarOffset();
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: offset }]}>
      <Fade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const open = () => {
            const press = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!press.defaultPrevented) navigation.navigate(name);
          };
          return <Tab key={name} name={name} isOpen={index === state.index} onPress={open} />;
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
