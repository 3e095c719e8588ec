import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { typeText } from "./documentText";
import { SaveButton } from "./SaveButton";
import { SaveMark } from "./SaveMark";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useFilesState, useSavedFiles } from "../../hooks/documents/useSavedFiles";
import { useSaveState } from "../../hooks/documents/useSaveState";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { lookOf } from "../../theme/documentLooks";
import { joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { FieldError } from "../ui/Field";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { document: TourDocument; members: Member[] };

/** The file, who added it, and its copy on this device. */
export function DocumentSummary({ document, members }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const role = useTourCopy(document.tourId)?.tour.role;
  const now = useNow();
  const savedFiles = useSavedFiles();
  const state = useSaveState(document);
  const hasCopy = useFilesState(({ files }) => document.id in files);
  const name = format.personFor(
    role,
    members.find(({ userId }) => userId === document.uploadedBy),
  );

  return (
    <Card gap={8}>
      <Row gap={12} align="top">
        <Disc tile {...lookOf(document)} />
        <Column grow gap={2}>
          <Text font="h3" heading={2} selectable>
            {document.fileName}
          </Text>
          <Text font="sub">{joined([typeText(t, document.mimeType), format.bytes(document.sizeBytes)])}</Text>
          <Text font="sub">
            {t("documents.details.addedBy", { name, when: format.moment(document.createdAt, now) })}
          </Text>
        </Column>
      </Row>
      <Row spread wrap>
        <SaveMark state={state} />
        {(state.canSave || state.status === "saving") && <SaveButton document={document} state={state} />}
        {hasCopy && (
          <Button
            kind="outline"
            size="small"
            label={t("documents.details.removeCopy")}
            onPress={() => savedFiles.remove(document)}
          />
        )}
      </Row>
      <FieldError message={state.failure} />
    </Card>
  );
}
