import { isRunning, SHARE_HOURS, type ShareHours } from "@lobbycall/domain/location/share";
import { HOUR } from "@lobbycall/domain/time/dates";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useLiveQuery } from "./useLiveQuery";
import { logged } from "../../device/errorLog";
import { tracker } from "../../device/tracker";
import { isTurnedOff, readHeldShare, startSharing, stopSharing } from "../../store/location/sharing";
import { useAppStore } from "../app/useAppStore";
import { useNow } from "../app/useNow";
import { usePreference } from "../app/usePreference";
import { useTask } from "../ui/useTask";

/** The account's one share, with whichever tour and from whichever device, and this tour's switch for it. */
export function useLocationShare(tourId: string) {
  const store = useAppStore();
  const now = useNow();
  const [stored] = usePreference("locationShare");
  const held = useLiveQuery(["my share", stored], () => readHeldShare(store));
  const known = stored ?? (held.status === "asking" ? null : held.latest);
  const share = known && isRunning(known, now) ? known : null;
  const isOn = share?.tourId === tourId;

  const [chosenHours, setChosenHours] = useState<ShareHours>(1);
  const runningHours = SHARE_HOURS.find(
    (length) => length && share && !isRunning(share, store.now() + length * HOUR),
  );
  const [problem, setProblem] = useState<"archived" | "denied" | "noPosition" | null>(null);
  const isCalledOff = useRef(false);

  function stop(): void {
    isCalledOff.current = true;
    stopSharing(store, share?.tourId ?? tourId);
  }

  const start = useTask(async (length: ShareHours) => {
    isCalledOff.current = false;
    setProblem(null);
    if (store.getState().copies[tourId]?.tour.status === "archived") return setProblem("archived");
    const position = await tracker.locate().catch(logged("finding the position"));
    if (!position) return setProblem(position === null ? "denied" : "noPosition");
    if (isCalledOff.current) return;
    await startSharing(store, tourId, length, position).finally(() => isCalledOff.current && stop());
  });

  const queries = useQueryClient();
  const clearError = useEffectEvent(start.clearError);
  useEffect(
    () =>
      store.subscribe(({ online, preferences }, before) => {
        if (online && !before.online) clearError();
        if (preferences.locationShare !== before.preferences.locationShare)
          void queries.invalidateQueries({ queryKey: ["positions"] });
      }),
    [store, queries],
  );

  const unsent = stored?.isOfOtherDevice ? ("otherDevice" as const) : ("unsent" as const);
  return {
    share,
    isOn,
    isFromHere: share !== null && share === stored,
    /** With no share: how sure it is that the server has none either. */
    certainty: isTurnedOff(stored) ? unsent : held.status,
    hours: isOn && !start.busy ? (runningHours ?? null) : chosenHours,
    problem,
    busy: start.busy,
    error: start.error,
    start: () => start.run(chosenHours),
    stop() {
      start.clearError();
      setProblem(null);
      stop();
    },
    chooseHours(length: ShareHours) {
      setChosenHours(length);
      if (isOn) void start.run(length);
    },
  };
}
