import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import Animated, { FadeInDown, FadeInLeft, FadeInRight } from "react-native-reanimated";

import { withTheme } from "../theme/withTheme";

export type AppearProps = ViewProps & {
  /** Without it, the view is simply there. */
  from?: "below" | "left" | "right";
  /** Another one slides in anew. */
  page?: string;
};

const AnimatedView = withTheme(Animated.View);
const ENTRANCES = { below: FadeInDown, left: FadeInLeft, right: FadeInRight };

/** Slides in briefly when mounted. Reanimated skips this for people who ask for less motion. */
export function Appear({ from, page, ...props }: AppearProps): ReactElement {
  if (!from) return <View {...props} />;
  return <AnimatedView key={page} entering={ENTRANCES[from].duration(160)} {...props} />;
}
