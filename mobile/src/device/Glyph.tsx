import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { GlyphProps } from "./glyphProps";
import { usePalette } from "../theme/scheme";

/** The box holds its place while the font loads. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[color]} style={{ lineHeight: size }} />
    </View>
  );
}
