import { checkFile } from "@lobbycall/domain/documents/fileType";
import { useState } from "react";

import type { PickedFile } from "../../../api/upload";
import { useBackend } from "../app/useBackend";
import { usePremiumCall } from "../plans/usePremium";
import { useStoppable } from "../ui/useStoppable";
import { useTask } from "../ui/useTask";

export function useImportUpload(onStarted: (jobId: string) => void) {
  const backend = useBackend();
  const withPremium = usePremiumCall();
  const { begin, stop } = useStoppable();
  const [fraction, setFraction] = useState(0);
  /** The file that passed the device's own check, and so is worth sending again. */
  const [file, setFile] = useState<PickedFile | null>(null);

  const task = useTask(async (picked: PickedFile) => {
    const signal = begin();
    setFraction(0);
    setFile(null);
    await checkFile(picked);
    setFile(picked);
    try {
      onStarted((await withPremium(backend.imports.start(picked, { signal, onProgress: setFraction }))).id);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  return { ...task, file, fraction, stop };
}
