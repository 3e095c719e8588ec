import { memo, type ReactElement } from "react";

import { Glyph } from "../../device/Glyph";
import type { GlyphProps } from "../../device/glyphProps";
import { type Color, textShadeOf } from "../../theme/palettes";

export type IconName = GlyphProps["name"];

type Props = { name: IconName; size?: number; color?: Color };

/** Decoration: whatever an icon says, the words beside it or its button's name say too. */
export const Icon = memo(function Icon({ name, size = 20, color = "ink" }: Props): ReactElement {
  return <Glyph name={name} size={size} color={textShadeOf(color)} />;
});
