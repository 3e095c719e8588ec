import { setStringAsync } from "expo-clipboard";

import { logged } from "./errorLog";

/** False when the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(logged("copying", false));
}
