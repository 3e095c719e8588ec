// A browser draws these by itself, under the same props.
export const Circle = "circle";
export const G = "g";
export const Line = "line";
export const Path = "path";
export const Rect = "rect";
export const Svg = "svg";
export const Text = "text";
