import { copyDay, swapsOf, type TypedPlace } from "@lobbycall/domain/editor/copyDay";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { missedJourneys } from "@lobbycall/domain/offers/missedJourneys";
import type { EventRevision } from "@lobbycall/domain/offers/plannedSave";
import { partiesByDay } from "@lobbycall/domain/parties/handovers";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { daysBetween } from "@lobbycall/domain/time/dates";
import { useMemo, useState } from "react";

import { useActions } from "../app/useActions";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";

export type CopiesState = ReturnType<typeof useCopies>;

/** What copying these events from `date` would make, as its author chooses the day, the events and the places. */
export function useCopies(chosen: EventFields[], date: string, tour: TourCopy) {
  const { locale } = useFormat();
  const { newId } = useActions();
  const store = useAppStore();
  const [events] = useState(chosen);
  const [target, setTarget] = useState<string | null>(null);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const [keepDetails, setKeepDetails] = useState(false);
  const [typed, setTyped] = useState<Record<string, TypedPlace>>({});

  const copies = useMemo(() => {
    if (!target) return [];
    const partiesOn = partiesByDay(tour, store.now());
    return copyDay(events, daysBetween(date, target), tour, { keepDetails, locale, typed, partiesOn });
  }, [events, date, target, tour, keepDetails, locale, typed, store]);
  const { wanted, revisions, missed } = useMemo(() => {
    const wanted = copies.filter(({ isThereAlready }, index) => ticks[index] ?? !isThereAlready);
    const revisions = wanted.map(({ fields }): EventRevision => ({
      kind: "event",
      id: newId(),
      before: null,
      after: fields,
    }));
    return { wanted, revisions, missed: missedJourneys({ copy: tour, events: revisions }) };
  }, [copies, ticks, tour, newId]);
  return {
    target,
    setTarget,
    keepDetails,
    setKeepDetails,
    copies,
    wanted,
    revisions,
    missed,
    tick: (index: number, isTicked: boolean) => setTicks({ ...ticks, [index]: isTicked }),
    swaps: swapsOf(wanted),
    typed,
    type: (key: string, place: TypedPlace) => setTyped({ ...typed, [key]: place }),
  };
}
