import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

/**
 * One style for each value, made when it is first asked for. In a browser a sheet's style becomes a class once,
 * while a plain object is converted at every render.
 */
export function stylesBy<Value, Style extends ViewStyle | TextStyle>(styleOf: (value: Value) => Style) {
  const made = new Map<Value, Style>();
  return (value: Value): Style => {
    const style = made.get(value) ?? StyleSheet.create({ style: styleOf(value) }).style;
    made.set(value, style);
    return style;
  };
}
