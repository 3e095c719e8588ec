import type { PlanRow } from "@lobbycall/domain/planning/planRows";
import { type RefObject, useRef } from "react";
import type { FlatList, FlatListProps } from "react-native";

/** With no more closed legs than this above it, the open one is in sight from the top. */
const LEGS_IN_SIGHT = 4;
/** Rows are measured a moment after they are drawn. */
const MEASURING_MS = 50;
const MOST_TRIES = 40;

type Handlers = Pick<FlatListProps<PlanRow>, "onLayout" | "onScrollToIndexFailed">;

/** Opens the plan of a tour that is well under way at today's leg, unless it is stopped on the way. */
export function useOpeningLeg(
  list: RefObject<FlatList<PlanRow> | null>,
  rows: PlanRow[],
  today: string,
): Handlers & { stop: () => void } {
  const index = rows.findIndex((row) => row.kind === "leg" && row.isOpen && row.leg.endDate >= today);
  const isDue = useRef(true);
  const tries = useRef(0);

  function scroll() {
    const shouldScroll =
      isDue.current && index > LEGS_IN_SIGHT && index < (list.current?.props.data?.length ?? 0);
    isDue.current = false;
    if (shouldScroll) list.current?.scrollToIndex({ index, animated: false });
  }

  return {
    onLayout: scroll,
    // Rows far down are drawn only as the list nears them.
    onScrollToIndexFailed({ averageItemLength }) {
      list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      isDue.current = ++tries.current < MOST_TRIES;
      setTimeout(scroll, MEASURING_MS);
    },
    stop: () => (isDue.current = false),
  };
}
