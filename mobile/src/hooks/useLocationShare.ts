import { isRunning, SHARE_HOURS, type ShareHours } from "@lobbycall/domain/location/share";
import { HOUR } from "@lobbycall/domain/time/dates";
import { useState } from "react";

import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";
import { usePreference } from "./usePreference";
import { useTask } from "./useTask";
import { tracker } from "../device/tracker";
import { startSharing, stopSharing } from "../store/location/sharing";

/** My own share with a tour's crew. */
export function useLocationShare(tourId: string) {
  const store = useAppStore();
  const now = useNow();
  const [stored] = usePreference("locationShare");
  const share = stored?.tourId === tourId && isRunning(stored, now) ? stored : null;
  const [hours, setHours] = useState<ShareHours>(
    () => SHARE_HOURS.find((length) => length && !(share && isRunning(share, now + length * HOUR))) ?? null,
  );
  const [problem, setProblem] = useState<"denied" | "noPosition" | null>(null);

  const start = useTask(async (length: ShareHours) => {
    setProblem(null);
    const position = await tracker.locate().catch(() => undefined);
    if (position) await startSharing(store, tourId, length, position);
    else setProblem(position === null ? "denied" : "noPosition");
  });

  return {
    share,
    hours,
    problem,
    busy: start.busy,
    error: start.error,
    setOn: (isOn: boolean) => (isOn ? start.run(hours) : stopSharing(store)),
    chooseHours(length: ShareHours) {
      setHours(length);
      if (share) void start.run(length);
    },
  };
}
