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

/** The state of something that a tap starts and that can fail. */
export function useTask<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Task<Args> {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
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
      setBusy(false);
    }
  }

  return { run, busy, error: failure && errorText(t, failure.cause), clearError: () => setFailure(null) };
}
