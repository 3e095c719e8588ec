import type { ImportJob } from "@lobbycall/domain/schemas/import";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useBackend } from "../app/useBackend";
import { useConfirm } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

const ASK_EVERY_MS = 500;

const keyOf = (jobId: string) => ["import", jobId];

export function useImportJob(jobId: string) {
  const backend = useBackend();
  return useQuery({
    queryKey: keyOf(jobId),
    queryFn: () => backend.imports.read(jobId),
    refetchInterval: ({ state }) => state.data?.status === "analyzing" && ASK_EVERY_MS,
    // Once under review a draft must not change beneath its edits, and once left it must not be shown again.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useShowJob(): (job: ImportJob) => void {
  const queries = useQueryClient();
  return (job) => void queries.setQueryData(keyOf(job.id), job);
}

export function useDiscardImport(jobId: string, onDiscarded: () => void) {
  const { t } = useTranslation();
  const backend = useBackend();
  const confirm = useConfirm();
  return useTask(async () => {
    if (!(await confirm({ ...t("imports.discard", { returnObjects: true }), destructive: true }))) return;
    await backend.imports.discard(jobId);
    onDiscarded();
  });
}
