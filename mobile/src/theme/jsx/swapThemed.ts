import type { ComponentType } from "react";
import {
  ActivityIndicator,
  Image,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from "react-native";

import { withTheme } from "../withTheme";

const COMPONENTS = [
  ActivityIndicator,
  Image,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
];
const themed = new Map<unknown, unknown>(
  COMPONENTS.map((type) => [type, withTheme(type as ComponentType<object>)]),
);

/**
 * On phones, Babel compiles our JSX to this folder's functions, so `<View>` is a View that follows the theme.
 * `PlatformColor` would not do: Android reads it once, and only a remount, which loses what is typed, reads it again.
 */
export function swapThemed<Type, Rest extends unknown[], Element>(
  create: (type: Type, ...rest: Rest) => Element,
) {
  return (type: Type, ...rest: Rest): Element => create((themed.get(type) ?? type) as Type, ...rest);
}
