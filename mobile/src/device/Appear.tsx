import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeInDown, FadeInLeft, FadeInRight } from "react-native-reanimated";

import { withTheme } from "../theme/withTheme";

export type AppearProps = ViewProps & { from: "below" | "left" | "right" };

const AnimatedView = withTheme(Animated.View);
const ENTRANCES = { below: FadeInDown, left: FadeInLeft, right: FadeInRight };

/** Slides in briefly when mounted. Reanimated skips this for people who ask for less motion. */
export function Appear({ from, ...props }: AppearProps): ReactElement {
  return <AnimatedView entering={ENTRANCES[from].duration(160)} {...props} />;
}
