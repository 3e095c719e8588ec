import { copyDay, swapsOf, type TypedPlace } from "@lobbycall/domain/editor/copyDay";
import type { EventFields } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { daysBetween } from "@lobbycall/domain/time/dates";
import { useMemo, useState } from "react";

import { useFormat } from "../app/useFormat";

export type CopiesState = ReturnType<typeof useCopies>;

/** What copying these events from `date` would make, as its author chooses the day, the events and the places. */
export function useCopies(chosen: EventFields[], date: string, tour: TourCopy) {
  const { locale } = useFormat();
  const [events] = useState(chosen);
  const [target, setTarget] = useState<string | null>(null);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const [keepDetails, setKeepDetails] = useState(false);
  const [typed, setTyped] = useState<Record<string, TypedPlace>>({});

  const copies = useMemo(
    () => (target ? copyDay(events, daysBetween(date, target), tour, { keepDetails, locale, typed }) : []),
    [events, date, target, tour, keepDetails, locale, typed],
  );
  const wanted = copies.filter(({ isThereAlready }, index) => ticks[index] ?? !isThereAlready);
  return {
    target,
    setTarget,
    keepDetails,
    setKeepDetails,
    copies,
    wanted,
    tick: (index: number, isTicked: boolean) => setTicks({ ...ticks, [index]: isTicked }),
    swaps: swapsOf(wanted),
    typed,
    type: (key: string, place: TypedPlace) => setTyped({ ...typed, [key]: place }),
  };
}
