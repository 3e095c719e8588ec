import { type ComponentType, createElement } from "react";

import { type Color, palettes, type Scheme } from "./palettes";
import { useScheme } from "./scheme";

const COLORED_PROPS = ["style", "contentContainerStyle", "color", "placeholderTextColor"];
const VARIABLE = /var\(--(\w+)\)/g;

/** A sheet's style is worked out once for each scheme, and so keeps its identity from one render to the next. */
const resolvedStyles = { light: new WeakMap<object, object>(), dark: new WeakMap<object, object>() };

const hasVariable = (value: unknown) => typeof value === "string" && value.includes("var(");

function resolveStyle(style: object, scheme: Scheme): object {
  let resolved = resolvedStyles[scheme].get(style);
  if (!resolved) {
    const colored = Object.entries(style).filter(([, value]) => hasVariable(value));
    const values = colored.map(([name, value]): [string, unknown] => [name, resolve(value, scheme)]);
    resolved = values.length > 0 ? { ...style, ...Object.fromEntries(values) } : style;
    resolvedStyles[scheme].set(style, resolved);
  }
  return resolved;
}

function resolve(value: unknown, scheme: Scheme): unknown {
  if (typeof value === "string") return value.replace(VARIABLE, (_, name: Color) => palettes[scheme][name]);
  if (typeof value === "function") return (pressState: unknown) => resolve(value(pressState), scheme);
  if (Array.isArray(value)) return value.map((style) => resolve(style, scheme));
  return value && typeof value === "object" ? resolveStyle(value, scheme) : value;
}

/** Does for a phone's component what a browser does by itself: fills in the variables of `colors`, and follows the scheme. */
export function withTheme<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function Themed(props) {
    const scheme = useScheme();
    const resolved = { ...props };
    for (const name of COLORED_PROPS) {
      if (name in props) Reflect.set(resolved, name, resolve(Reflect.get(props, name), scheme));
    }
    return createElement(Component, resolved);
  };
}
