import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

import type { AppearProps } from "./Appear";

const STARTS = { below: "translateY(24px)", left: "translateX(-24px)", right: "translateX(24px)" };

/** A browser does this by itself, which spares the launch its largest library. */
export function Appear({ from, page, ...props }: AppearProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (!from || matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    view.current?.animate(
      { opacity: [0.4, 1], transform: [STARTS[from], "none"] },
      { duration: 160, easing: "ease" },
    );
  }, [from, page]);
  return <View ref={view} {...props} />;
}
