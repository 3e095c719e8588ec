import { beginReview } from "@lobbycall/domain/review/corrections";
import { reviewSchema } from "@lobbycall/domain/schemas/import";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ImportReview } from "./ImportReview";
import { ClosedImport, FailedImport, ReadingImport } from "./JobStates";
import { useImportJob } from "../../hooks/imports/useImportJob";
import { useKeptReview } from "../../hooks/review/useKeptReview";
import { errorText } from "../../utils/errorText";
import { Button } from "../ui/Button";
import { EmptyState, Loading } from "../ui/EmptyState";
import { NavHeader } from "../ui/Header";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";

const STATES = {
  uploading: ReadingImport,
  analyzing: ReadingImport,
  review: ReadingImport,
  failed: FailedImport,
  saved: ClosedImport,
  discarded: ClosedImport,
};

type Props = { jobId: string; onStartOver: () => void };

export function ImportJobView({ jobId, onStartOver }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: job, error, isPending, refetch } = useImportJob(jobId);
  const kept = useKeptReview(`import/${jobId}`, reviewSchema);
  const asRead = useMemo(() => job?.draft && beginReview(job.draft, job.fileName, null), [job]);
  // With no answer from the server, the corrections that the device holds are still there to work on.
  const draft = kept.review !== undefined && (asRead || (error && !job)) && (kept.review ?? asRead);
  if (draft) return <ImportReview jobId={jobId} draft={draft} kept={kept} />;

  const State = job && STATES[job.status];
  return (
    <Screen header={<NavHeader title={t("imports.title")} />}>
      {isPending && <Loading />}
      {job && <Note tone="changed" text={error && errorText(t, error)} />}
      {State && <State job={job} onStartOver={onStartOver} />}
      {error && !job && (
        <EmptyState picture="cloud-offline" title={t("imports.unavailable")} text={errorText(t, error)}>
          <Button kind="primary" size="large" label={t("common.retry")} onPress={refetch} />
          <Button size="large" label={t("imports.failed.another")} onPress={onStartOver} />
        </EmptyState>
      )}
    </Screen>
  );
}
