import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import { logged } from "./errorLog";
import { palettes, type Scheme } from "../theme/palettes";

/** The keyboard, the pickers and the share sheet follow this. Null: as the phone is set. */
export function chooseScheme(choice: Scheme | null): void {
  Appearance.setColorScheme(choice ?? "unspecified");
}

/** Colours what lies behind the screens, which shows while one of them or the keyboard slides. */
export function paintRoot(scheme: Scheme): void {
  setBackgroundColorAsync(palettes[scheme].ground).catch(logged("colouring the root view"));
}
