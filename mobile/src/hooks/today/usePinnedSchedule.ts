import { useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

import { sizes } from "../../theme";

/** Whether the schedule's heading has scrolled out of view. Another date brings it back. */
export function usePinnedSchedule(date: string) {
  const ref = useRef<ScrollView>(null);
  const headingTop = useRef(Infinity);
  const scrolled = useRef(0);
  const [isPinned, setPinned] = useState(false);

  useEffect(() => {
    if (scrolled.current > headingTop.current) ref.current?.scrollTo({ y: 0, animated: false });
  }, [date]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrolled.current = nativeEvent.contentOffset.y;
    setPinned(scrolled.current > headingTop.current + sizes.touch);
  }

  // A browser reports a view that grows but not one that moves, so what lies above the heading is measured.
  function measureAbove({ nativeEvent: { layout } }: LayoutChangeEvent) {
    headingTop.current = layout.y + layout.height;
  }

  return { isPinned, measureAbove, scrollProps: { ref, onScroll, scrollEventThrottle: 32 } };
}
