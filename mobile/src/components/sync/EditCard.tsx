import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EditSubject } from "./EditSubject";
import { FieldLines } from "./FieldLines";
import { UnsavedEditActions } from "./UnsavedEditActions";
import { useEditWording } from "../../hooks/sync/useEditWording";
import type { QueuedEdit, RefusedEdit } from "../../sync/outboxItems";
import { colors, radii } from "../../theme";
import { entered, fieldLines } from "../../utils/editText";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { edit: QueuedEdit | RefusedEdit; now: number };

export function EditCard({ edit, now }: Props): ReactElement {
  const wording = useEditWording(edit.tourId);
  const { t, format } = wording;
  const { change } = edit;
  const isNew = "isNew" in change && change.isNew;
  const lines = "set" in change ? fieldLines(wording, isNew ? entered(change.set) : change.set) : [];
  const what =
    change.kind === "event"
      ? t(`common.types.${change.subject.type ?? "other"}`)
      : t(`sync.outbox.${change.kind}`);
  return (
    <Card testID={`${edit.status}-edit`} gap={10}>
      <EditSubject subject={change.subject} what={what}>
        {isNew && <Tag label={t("sync.outbox.kinds.added")} tone="saved" icon="add" />}
        {!("set" in change) && <Tag label={t("sync.outbox.kinds.removed")} tone="danger" />}
      </EditSubject>
      {lines.length > 0 && (
        <Column gap={5} style={styles.inset}>
          <FieldLines lines={lines} />
        </Column>
      )}
      <Text font="caption">{t("sync.outbox.made", { time: format.moment(edit.madeAt, now) })}</Text>
      <UnsavedEditActions edit={edit} lines={lines} />
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
});
