import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { logError } from "../../device/errorLog";
import { errorText } from "../../utils/errorText";

type Task<Args extends unknown[]> = {
  /** Resolves to whether it succeeded. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** The last failure, in the user's language. */
  error: string | null;
  clearError: () => void;
};

type Work<Args extends unknown[]> = (...args: Args) => Promise<unknown>;

/** For a task that shows no progress, such as a save to the device: its start draws nothing. */
export function useQuickTask<Args extends unknown[]>(work: Work<Args>): Omit<Task<Args>, "busy"> {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setFailure(null);
    try {
      await work(...args);
      return true;
    } catch (cause) {
      logError("acting on a tap", cause);
      setFailure({ cause });
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return { run, error: failure && errorText(t, failure.cause), clearError: () => setFailure(null) };
}

/** The state of something that a tap starts and that can fail. */
export function useTask<Args extends unknown[]>(work: Work<Args>): Task<Args> {
  const [busy, setBusy] = useState(false);
  const task = useQuickTask(async (...args: Args) => {
    setBusy(true);
    try {
      await work(...args);
    } finally {
      setBusy(false);
    }
  });
  return { ...task, busy };
}
