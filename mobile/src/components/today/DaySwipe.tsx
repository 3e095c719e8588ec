import { shiftDate } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";

import { Swipe, type SwipeProps } from "../../device/Swipe";

/** Anything shorter is a slip of the thumb. */
const LEAST_SWIPE = 56;

type Props = Omit<SwipeProps, "onSwipe"> & { date: string; onTurn: (date: string) => void };

export function DaySwipe({ date, onTurn, ...area }: Props): ReactElement {
  function turn(distance: number) {
    if (Math.abs(distance) >= LEAST_SWIPE) onTurn(shiftDate(date, -Math.sign(distance)));
  }
  return <Swipe onSwipe={turn} {...area} />;
}
