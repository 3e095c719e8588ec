import { onceEach } from "@lobbycall/domain/onceEach";
import type { CSSProperties } from "react";
import { unstable_createElement } from "react-native-web";

type Css = { className?: string; style?: CSSProperties };

/** Stands for some styles in their order, and leads to each list that is one style longer. */
type Blend = { css?: Css; with: (style: object) => Blend };

const newBlend = (): Blend => ({ with: onceEach(newBlend) });
const NO_STYLE = newBlend();

function blendIn(blend: Blend, style: unknown): Blend {
  if (Array.isArray(style)) return style.reduce(blendIn, blend);
  return style ? blend.with(style) : blend;
}

/** The classes and inline style that react-native-web makes of a `style`. The same styles are worked out once. */
export function cssOf(style: unknown): Css {
  return (blendIn(NO_STYLE, style).css ??= unstable_createElement("div", { style }).props);
}
