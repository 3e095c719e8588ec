import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { GlyphProps } from "./glyphProps";
import { colors } from "../theme";

/** A screen has dozens, so each is one plain element. index.html has its class, and startUp.web.ts loads its font. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color: colors[color] }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
