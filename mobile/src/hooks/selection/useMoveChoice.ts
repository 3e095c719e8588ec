import { reviseEach } from "@lobbycall/domain/editor/manyEvents";
import { moveByTime, moveToAnotherDay } from "@lobbycall/domain/moves/move";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { DAY, daysBetween, MINUTE } from "@lobbycall/domain/time/dates";
import { useDeferredValue, useMemo, useState } from "react";

export const WAYS = ["later", "earlier", "day"] as const;
export const MOST_MINUTES = DAY / MINUTE;

function readMinutes(text: string): number | null {
  const minutes = Number(/^\+?(\d+)\s*(?:min|분)?$/.exec(text.normalize("NFKC").trim())?.[1]);
  return minutes >= 1 && minutes <= MOST_MINUTES ? minutes : null;
}

/** How far to move some events from their first day, and what that makes of them. */
export function useMoveChoice(events: TourEvent[], firstDate: string) {
  const [way, setWay] = useState<(typeof WAYS)[number]>("later");
  const [typed, setTyped] = useState("");
  const [date, setDate] = useState<string | null>(null);
  const minutes = readMinutes(typed);
  const planned = useDeferredValue(minutes);
  const isBehind = planned !== minutes;
  const shift = planned && (way === "earlier" ? -planned : planned) * MINUTE;

  const moves = useMemo(() => {
    const moveOf = (event: TourEvent) =>
      way === "day"
        ? date && moveToAnotherDay(event, daysBetween(firstDate, date))
        : shift && event.startLocal && moveByTime(event, shift);
    return events.flatMap((event) => {
      const move = moveOf(event);
      return move ? { id: event.id, event, ...move } : [];
    });
  }, [events, way, shift, date, firstDate]);
  const revisions = useMemo(() => moves.flatMap(({ event, set }) => reviseEach([event], () => set)), [moves]);

  return { way, setWay, typed, setTyped, minutes, date, setDate, firstDate, moves, revisions, isBehind };
}
