import type { JSXElementConstructor } from "react";
import { Text, View } from "react-native";

import type { BoxProps, PlainButtonProps, WordsProps } from "./elementProps";

/** A view that only lays out and paints. One that holds an absolute child needs `position: "relative"`. */
export const Box: JSXElementConstructor<BoxProps> = View;

export const Words: JSXElementConstructor<WordsProps> = Text;

/** Only a browser has a button that shows its own press. */
export const PlainButton: JSXElementConstructor<PlainButtonProps> | null = null;
