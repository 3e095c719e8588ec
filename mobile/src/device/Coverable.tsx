import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { Fragment } from "react";

/** A phone's own stack keeps a covered screen as it is. */
export const Coverable = Fragment;
export const COVERING: NativeStackNavigationOptions = {};
