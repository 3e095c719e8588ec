import { compareEvents } from "@lobbycall/domain/day/order";
import { erasuresToRepeat } from "@lobbycall/domain/rollback/erasures";
import { type Loss, lossesOf, lostTourFields } from "@lobbycall/domain/rollback/losses";
import type { Rollback } from "@lobbycall/domain/rollback/rollback";
import { useMemo } from "react";

import { canBeSentAgain } from "../../sync/sendingAgain";
import { useAppState } from "../app/useAppState";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";
import { useTourCopy } from "../tours/useTourCopy";

export type Losses = ReturnType<typeof useLosses>;

function withEventsInOrder(losses: Loss[]): Loss[] {
  const ofEvents = losses.flatMap((loss) => {
    const event = loss.kind === "events" && (loss.held ?? loss.present);
    return event ? { loss, event } : [];
  });
  ofEvents.sort((a, b) => compareEvents(a.event, b.event));
  return [...losses.filter(({ kind }) => kind !== "events"), ...ofEvents.map(({ loss }) => loss)];
}

/** How the tour on show, with its unsent edits, still differs from what this device held before a restore. */
export function useLosses(rollback: Rollback) {
  const copy = useTourCopy(rollback.tour.id);
  const user = useAppState(({ me }) => me?.user);
  const time = useFormat().moment(rollback.backupAt, useNow());
  const lists = useMemo(() => {
    const isTourGone = rollback.cursor === null && !copy;
    const found = copy || isTourGone ? lossesOf(rollback, copy) : [];
    // That I am missing from a tour that is gone needs no line.
    const isMe = (loss: Loss) =>
      loss.id === user?.id || (loss.kind === "members" && loss.held?.email === user?.email);
    const all = withEventsInOrder(found.filter((loss) => loss.present || !isMe(loss)));
    const tourFields = lostTourFields(rollback, copy);
    const erasures = erasuresToRepeat(rollback.erasures, copy);
    return {
      isTourGone,
      erasures,
      tourFields,
      toSend: all.filter(canBeSentAgain),
      byHand: all.filter((loss) => loss.fields.includes("flightStatus") || !canBeSentAgain(loss)),
      count: all.length + tourFields.length + erasures.length,
    };
  }, [rollback, copy, user]);
  return { rollback, copy, time, ...lists };
}
