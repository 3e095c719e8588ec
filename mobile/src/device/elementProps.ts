import type { Ref } from "react";
import type { TextProps, View, ViewProps } from "react-native";

/** What means the same to a phone's view and to a browser's element. */
type Common = Pick<ViewProps, "children" | "id" | "testID" | "role" | (keyof ViewProps & `aria-${string}`)>;

export type BoxProps = Common & Pick<ViewProps, "style" | "onLayout">;

export type WordsProps = Common &
  Pick<TextProps, "style" | "numberOfLines" | "selectable"> &
  Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier" | "lineBreakStrategyIOS"> & {
    "aria-level"?: number;
    onPress?: () => unknown;
  };

export type PlainButtonProps = Common &
  Pick<ViewProps, "style" | "tabIndex"> & { ref?: Ref<View>; disabled?: boolean; onPress?: () => unknown };
