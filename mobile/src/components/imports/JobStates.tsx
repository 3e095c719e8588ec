import type { ImportJob } from "@lobbycall/domain/schemas/import";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBackend } from "../../hooks/app/useBackend";
import { useDiscardImport, useShowJob } from "../../hooks/imports/useImportJob";
import { usePremiumCall } from "../../hooks/plans/usePremium";
import { useTask } from "../../hooks/ui/useTask";
import type { StackNavigation } from "../../types/navigation";
import { errorText } from "../../utils/errorText";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Note } from "../ui/Note";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

type Props = { job: ImportJob; onStartOver: () => void };

export function ReadingImport({ job, onStartOver }: Props): ReactElement {
  const { t } = useTranslation();
  const discard = useDiscardImport(job.id, onStartOver);
  const { pagesRead, pageCount: pages } = job;
  const step = pages === null ? "waiting" : pagesRead < pages ? "page" : "drafting";
  return (
    <EmptyState picture="sparkles" title={t("imports.reading.title")} text={job.fileName}>
      <ProgressBar label={t("imports.reading.title")} fraction={pages ? (pagesRead + 1) / (pages + 2) : 0} />
      <Text font="sub" align="center" aria-live="polite">
        {t(`imports.reading.${step}`, { page: pagesRead + 1, pages })}
      </Text>
      <Note text={t("imports.reading.mayLeave")} />
      <Note tone="danger" text={discard.error} />
      <Button kind="outline" color="danger" label={t("imports.discard.confirm")} onPress={discard.run} />
    </EmptyState>
  );
}

export function FailedImport({ job, onStartOver }: Props): ReactElement {
  const { t } = useTranslation();
  const { imports } = useBackend();
  const withPremium = usePremiumCall();
  const showJob = useShowJob();
  const retry = useTask(async () => showJob(await withPremium(imports.retry(job.id))));
  const startOver = useTask(() => imports.discard(job.id).then(onStartOver));
  return (
    <EmptyState picture="document-text" title={t("imports.failed.title")} text={errorText(t, job.error)}>
      <Text font="sub" align="center">
        {job.fileName}
      </Text>
      <Note tone="danger" text={retry.error ?? startOver.error} />
      <Button
        kind="primary"
        size="large"
        label={t("imports.failed.another")}
        busy={startOver.busy}
        onPress={startOver.run}
      />
      <Button size="large" label={t("common.retry")} busy={retry.busy} onPress={retry.run} />
    </EmptyState>
  );
}

/** What an old link, or a second device, finds. */
export function ClosedImport({ job: { tourId, fileName }, onStartOver }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return tourId ? (
    <EmptyState picture="checkmark-circle" title={t("imports.closed.saved")} text={fileName}>
      <Button
        kind="primary"
        size="large"
        label={t("imports.closed.open")}
        onPress={() => navigation.replace("TourEditor", { tourId })}
      />
    </EmptyState>
  ) : (
    <EmptyState picture="trash" title={t("imports.closed.discarded")} text={fileName}>
      <Button kind="primary" size="large" label={t("imports.failed.another")} onPress={onStartOver} />
    </EmptyState>
  );
}
