import { useWindowDimensions } from "react-native";

import { sizes } from "../../theme";

/** Whether the window has room for two columns, as on a laptop or a tablet on its side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
