import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnfinishedImports } from "./UnfinishedImports";
import { useImportUpload } from "../../hooks/imports/useImportUpload";
import { PickButtons } from "../documents/PickButtons";
import { UploadProgress } from "../documents/UploadProgress";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { NavHeader } from "../ui/Header";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Props = { onJob: (jobId: string) => void };

export function ChooseFile({ onJob }: Props): ReactElement {
  const { t } = useTranslation();
  const { file, ...upload } = useImportUpload(onJob);
  const header = <NavHeader title={t("imports.title")} />;

  if (upload.busy && file) {
    return (
      <Screen header={header}>
        <EmptyState picture="cloud-upload" title={t("imports.uploading")} text={file.name}>
          <UploadProgress fraction={upload.fraction} />
          <Button kind="outline" label={t("documents.upload.stop")} onPress={upload.stop} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <Note tone="danger" text={upload.error} />
      {upload.error === t("errors.unsupported_file") && (
        <Note icon="grid-outline" text={t("imports.sheet.pointer")} />
      )}
      {upload.error && file && (
        <Button kind="primary" label={t("common.retry")} onPress={() => upload.run(file)} />
      )}
      <PickButtons onPicked={([picked]) => upload.run(picked)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <UnfinishedImports onOpen={onJob} />
      <EmptyState picture="sparkles" title={t("imports.choose.title")} text={t("imports.choose.text")}>
        <Text font="caption" align="center">
          {t("imports.choose.limits")}
        </Text>
      </EmptyState>
    </Screen>
  );
}
