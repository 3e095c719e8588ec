import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { useSave } from "../../hooks/documents/useSave";
import { useMissingCount, useUnsaved } from "../../hooks/documents/useSavedFiles";
import { useSaveFailure } from "../../hooks/documents/useSaveState";
import { totalBytes } from "../../store/files/offlineFile";
import { canDownload } from "../../store/files/upkeep";
import { joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FieldError } from "../ui/Field";
import { Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

type Props = { nextDays: Filed[] };

export function ReadyCard({ nextDays }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const isOnline = useAppState(canDownload);
  const documents = nextDays.map(({ document }) => document);
  const unsaved = useUnsaved(documents);
  const failure = useSaveFailure(documents);
  const total = documents.length;
  const saved = total - useMissingCount(documents);

  return (
    <Card hero gap={10} testID="ready-card">
      <Row spread wrap>
        <Text font="h4" heading={2}>
          {t("documents.ready.title")}
        </Text>
        <Text font="sub">{t("documents.ready.count", { saved, total })}</Text>
      </Row>
      <ProgressBar label={t("documents.ready.title")} fraction={saved / total} />
      <FieldError message={failure} />
      {isOnline && saved < total && (
        <Button
          kind="primary"
          icon="arrow-down-circle"
          busy={unsaved.length === 0}
          label={joined([t("documents.ready.save"), unsaved.length > 0 && format.bytes(totalBytes(unsaved))])}
          onPress={() => save(unsaved)}
        />
      )}
    </Card>
  );
}
