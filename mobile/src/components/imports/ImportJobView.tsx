import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportReview } from "./ImportReview";
import { ClosedImport, FailedImport, ReadingImport } from "./JobStates";
import { useImportJob } from "../../hooks/imports/useImportJob";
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
  if (job?.draft) return <ImportReview jobId={jobId} fileName={job.fileName} original={job.draft} />;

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
