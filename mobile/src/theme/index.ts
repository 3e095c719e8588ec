import { Platform, type TextStyle } from "react-native";

import { type Color, type Palette, palettes } from "./palettes";

export type { Color };

/** Each is a variable, as in CSS, so that a style made once is right in the light and in the dark. */
export const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--${name})`]),
) as Palette;

/** A colour on its own tint, for discs, tags and notes. Each pair has a contrast of at least 5. */
export const tones = {
  neutral: { color: "body", tint: "fill" },
  primary: { color: "primary", tint: "tint" },
  changed: { color: "changed", tint: "changedTint" },
  unconfirmed: { color: "unconfirmed", tint: "unconfirmedTint" },
  saved: { color: "saved", tint: "savedTint" },
  danger: { color: "danger", tint: "dangerTint" },
  pink: { color: "pink", tint: "pinkTint" },
  teal: { color: "teal", tint: "tealTint" },
  violet: { color: "violet", tint: "violetTint" },
  ink: { color: "white", tint: "ink" },
} as const satisfies Record<string, { color: Color; tint: Color }>;
export type Tone = keyof typeof tones;

const fontFamily = Platform.select({
  web: "PretendardLatin, Pretendard, PretendardRare, system-ui, sans-serif",
  default: "Pretendard",
});

function font(fontSize: number, lineHeight: number, fontWeight: TextStyle["fontWeight"], letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const fonts = {
  display: font(54, 56, "900", -2),
  big: font(36, 40, "900", -1.1),
  h1: font(28, 34, "900", -0.8),
  h2: font(22, 27, "900", -0.6),
  h3: font(19, 24, "800", -0.4),
  h4: font(16, 21, "800", -0.25),
  /** A field's value. */
  value: font(16, 21, "700", -0.1),
  body: font(15, 21, "500", -0.1),
  strong: font(15, 20, "800", -0.1),
  label: font(14, 19, "800", -0.1),
  sub: font(14, 19, "600", -0.1),
  caption: font(12, 16, "700"),
  tag: font(12, 16, "800"),
} as const;
export type Font = keyof typeof fonts;

/** The most that text grows in a bar or a narrow column. */
export const TIGHT_SCALING = 1.3;

export const radii = { tag: 7, tile: 12, control: 14, card: 18, hero: 22, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  touch: 44,
  margin: 16,
  cardGap: 10,
  tabBar: 58,
  /** The widest that a column of text stays readable. */
  column: 600,
  /** From this window width, the plan and Today have two columns. */
  wideFrom: 1000,
} as const;

export const shadows = {
  hero: `0 6px 20px ${colors.heroShadow}`,
  primary: `0 4px 10px ${colors.primaryShadow}`,
  floating: `0 6px 18px ${colors.floatingShadow}`,
} as const;

export const column = { width: "100%", maxWidth: sizes.column, alignSelf: "center" } as const;
export const twoColumns = { ...column, maxWidth: 2 * sizes.column } as const;
