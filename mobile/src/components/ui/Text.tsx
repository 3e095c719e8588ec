import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { stylesBy } from "./stylesBy";
import type { WordsProps } from "../../device/elementProps";
import { Words } from "../../device/elements";
import { type Color, colors, type Font, fonts } from "../../theme";
import { textShadeOf } from "../../theme/palettes";

type Props = WordsProps & {
  font?: Font;
  color?: Color;
  align?: "center" | "right";
  heading?: 1 | 2 | 3;
  /** For what no longer holds. */
  struck?: boolean;
};

const USUAL_COLORS: Partial<Record<Font, Color>> = { body: "body", sub: "muted", caption: "muted" };
/** These are read at arm's length already, and doubled they would no longer fit a phone. */
const MOST_SCALING: Partial<Record<Font, number>> = { display: 1.3, big: 1.4, h1: 1.5 };

export const Text = memo(function Text({
  font = "body",
  color,
  align,
  heading,
  struck,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Words
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MOST_SCALING[font]}
      style={[
        styles.text,
        styles[font],
        inkOf(color ?? USUAL_COLORS[font] ?? "ink"),
        align && styles[align],
        struck && styles.struck,
        style,
      ]}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...props}
    />
  );
});

const inkOf = stylesBy((color: Color) => ({ color: colors[textShadeOf(color)] }));

const styles = StyleSheet.create({
  ...fonts,
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  struck: { color: colors.mutedText, textDecorationLine: "line-through" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
