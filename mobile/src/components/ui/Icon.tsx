import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { type Color, textShadeOf } from "../../theme/palettes";
import { usePalette } from "../../theme/scheme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: Color };

/** Decoration: whatever an icon says, the words beside it or its button's name say too. */
export const Icon = memo(function Icon({ name, size = 20, color = "ink" }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[textShadeOf(color)]} style={{ lineHeight: size }} />
    </View>
  );
});
