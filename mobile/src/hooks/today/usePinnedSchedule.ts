import { useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

import { sizes } from "../../theme";

/** Whether the schedule's heading has scrolled out of view. Another date brings it back. */
export function usePinnedSchedule(date: string) {
  const ref = useRef<ScrollView>(null);
  const headingTop = useRef(Infinity);
  const scrolled = useRef(0);
  const viewHeight = useRef(Infinity);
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

  // Some browsers give a covered screen no height, and measure it again only after it has been drawn.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    void (viewHeight.current = nativeEvent.layout.height || Infinity);

  /** How far the schedule reaches into the view. Until that is measured, all of it may. */
  const heightInView = () =>
    headingTop.current === Infinity ? Infinity : viewHeight.current + scrolled.current - headingTop.current;

  return {
    isPinned,
    measureAbove,
    heightInView,
    scrollProps: { ref, onScroll, onLayout, scrollEventThrottle: 32 },
  };
}
