import { isRunning, SHARE_HOURS, type ShareHours } from "@lobbycall/domain/location/share";
import { HOUR } from "@lobbycall/domain/time/dates";
import { useState } from "react";

import { usePositions } from "./usePositions";
import { logged } from "../../device/errorLog";
import { tracker } from "../../device/tracker";
import { startSharing, stopSharing } from "../../store/location/sharing";
import { useMe } from "../account/useMe";
import { useAppStore } from "../app/useAppStore";
import { useNow } from "../app/useNow";
import { usePreference } from "../app/usePreference";
import { useTask } from "../ui/useTask";

/** My own share with a tour's crew. */
export function useLocationShare(tourId: string) {
  const store = useAppStore();
  const now = useNow();
  const [stored] = usePreference("locationShare");
  const myId = useMe().user.id;
  const { positions, isLoading } = usePositions(tourId);
  // One begun on another device, or left by signing out offline, must show as on, so that it can be turned off.
  const known = stored ?? (isLoading ? null : positions.find(({ userId }) => userId === myId));
  const share = known?.tourId === tourId && isRunning(known, now) ? known : null;
  const [hours, setHours] = useState<ShareHours>(
    () => SHARE_HOURS.find((length) => length && !(share && isRunning(share, now + length * HOUR))) ?? null,
  );
  const [problem, setProblem] = useState<"denied" | "noPosition" | null>(null);

  const start = useTask(async (length: ShareHours) => {
    setProblem(null);
    const position = await tracker.locate().catch(logged("finding the position"));
    if (position) await startSharing(store, tourId, length, position);
    else setProblem(position === null ? "denied" : "noPosition");
  });

  return {
    share,
    hours,
    problem,
    busy: start.busy,
    error: start.error,
    setOn: (isOn: boolean) => (isOn ? start.run(hours) : stopSharing(store, tourId)),
    chooseHours(length: ShareHours) {
      setHours(length);
      if (share) void start.run(length);
    },
  };
}
