import type Ionicons from "@expo/vector-icons/Ionicons";

import type { Color } from "../theme/palettes";

export type GlyphProps = { name: keyof typeof Ionicons.glyphMap; size: number; color: Color };
