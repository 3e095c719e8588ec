// react-native-web gives each view and text a dozen hooks and a paint layer of its own, and draws a Pressable again
// for every hover, focus and press. A screen has hundreds, so these are plain elements. index.html has their classes.
import {
  createContext,
  createElement,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  use,
} from "react";
import { View } from "react-native";

import { cssOf } from "./cssOf.web";
import type { BoxProps, PlainButtonProps, WordsProps } from "./elementProps";

function draw(tag: string, kind: string, { style, testID, ...props }: Record<string, unknown>): ReactElement {
  const css = cssOf(style);
  const className = `${kind} ${css.className ?? ""}`;
  return createElement(tag, { ...props, className, style: css.style, "data-testid": testID });
}

const clickFor = (onPress?: () => unknown) => (event: MouseEvent) => {
  event.stopPropagation();
  onPress?.();
};

/** Only a real button or link answers keys by itself. */
const keyDownFor = (keys: string[], onPress?: () => unknown) => (event: KeyboardEvent) => {
  if (!keys.includes(event.key)) return;
  event.preventDefault();
  if (!event.repeat) onPress?.();
};

export function Box(props: BoxProps): ReactElement {
  return props.onLayout ? <View {...props} /> : draw("div", "box", props);
}

const IsInWords = createContext(false);

export function Words({
  numberOfLines: lines = 0,
  selectable,
  onPress,
  style,
  allowFontScaling,
  maxFontSizeMultiplier,
  lineBreakStrategyIOS,
  ...props
}: WordsProps): ReactElement {
  const isInWords = use(IsInWords);
  const level = props["aria-level"];
  const kind = [lines === 1 && "one-line", lines > 1 && "few-lines", selectable && "selectable"]
    .filter(Boolean)
    .join(" ");
  const own = {
    ...props,
    ...(onPress && { tabIndex: 0, onClick: clickFor(onPress), onKeyDown: keyDownFor(["Enter"], onPress) }),
    style: lines > 1 ? [style, { WebkitLineClamp: lines }] : style,
  };
  if (isInWords) return draw("span", kind, own);
  const tag = level ? `h${level}` : "div";
  return <IsInWords value>{draw(tag, `words ${kind}`, { dir: "auto", ...own })}</IsInWords>;
}

export function PlainButton({ onPress, disabled, ...props }: PlainButtonProps): ReactElement {
  const press = disabled ? undefined : onPress;
  const own = {
    tabIndex: disabled ? -1 : 0,
    "aria-disabled": disabled || undefined,
    onClick: clickFor(press),
    ...props,
  };
  if (props.role === "button") return draw("button", "box button", { type: "button", disabled, ...own });
  return draw("div", "box button", { onKeyDown: keyDownFor([" ", "Enter"], press), ...own });
}
