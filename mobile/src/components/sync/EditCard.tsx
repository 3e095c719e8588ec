import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditList } from "./EditList";
import { UnsavedEditActions } from "./UnsavedEditActions";
import { useFormat } from "../../hooks/app/useFormat";
import { editsIn, isUndo, type QueuedEdit, type RefusedEdit } from "../../sync/outboxItems";
import { joined } from "../../utils/eventText";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

type Props = { edit: QueuedEdit | RefusedEdit; now: number };

export function EditCard({ edit, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = editsIn(edit.change).length;
  const heading = joined([
    isUndo(edit.change) ? t("sync.outbox.undo") : null,
    count > 1 ? t("sync.outbox.batch", { count }) : null,
  ]);
  return (
    <Card testID={`${edit.status}-edit`} gap={10}>
      {heading !== "" && <Text font="caption">{heading}</Text>}
      <EditList edit={edit} />
      <Text font="caption">{t("sync.outbox.made", { time: format.moment(edit.madeAt, now) })}</Text>
      <UnsavedEditActions edit={edit} />
    </Card>
  );
}
