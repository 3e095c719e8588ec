import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeInDown, FadeInLeft, FadeInRight } from "react-native-reanimated";

export type AppearProps = ViewProps & { from: "below" | "left" | "right" };

const ENTRANCES = { below: FadeInDown, left: FadeInLeft, right: FadeInRight };

/** Slides in briefly when mounted. Reanimated skips this for people who ask for less motion. */
export function Appear({ from, ...props }: AppearProps): ReactElement {
  return <Animated.View entering={ENTRANCES[from].duration(160)} {...props} />;
}
