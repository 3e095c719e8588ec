import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EditSubject } from "./EditSubject";
import { FieldLines } from "./FieldLines";
import { WhyNotSaved } from "./WhyNotSaved";
import { useEditWording } from "../../hooks/sync/useEditWording";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import {
  editsIn,
  type QueuedEdit,
  type RefusedEdit,
  restoredBy,
  type SingleEdit,
} from "../../sync/outboxItems";
import { colors, radii } from "../../theme";
import { editLines } from "../../utils/editText";
import { Reason } from "../changes/Reason";
import { Column } from "../ui/Layout";
import { Tag } from "../ui/Tag";

function KindTag({ edit }: { edit: SingleEdit }): ReactElement | null {
  const { t } = useTranslation();
  if ("delete" in edit) return <Tag label={t("sync.outbox.kinds.removed")} tone="danger" />;
  if (restoredBy(edit)) return <Tag label={t("sync.outbox.kinds.restored")} tone="saved" />;
  return "isNew" in edit && edit.isNew ? (
    <Tag label={t("sync.outbox.kinds.added")} tone="saved" icon="add" />
  ) : null;
}

function EditDetails({ edit, tourId }: { edit: SingleEdit; tourId: string }): ReactElement {
  const wording = useEditWording(tourId);
  const { t } = wording;
  const { kind, subject } = edit;
  const lines = editLines(wording, edit);
  const what = kind === "event" ? t(`common.types.${subject.type ?? "other"}`) : t(`sync.outbox.${kind}`);
  return (
    <>
      <EditSubject subject={subject} what={what}>
        <KindTag edit={edit} />
      </EditSubject>
      {lines.length > 0 && (
        <Column gap={5} style={styles.inset}>
          <FieldLines lines={lines} />
        </Column>
      )}
    </>
  );
}

/** What one unsent save holds, and why it was refused if it was. */
export function EditList({ edit: item }: { edit: QueuedEdit | RefusedEdit }): ReactElement {
  const { change } = item;
  const [shown, more] = useFirstFew(editsIn(change), 4);
  const refused = item.status === "refused" ? item : undefined;
  const hasOwnReasons = Object.keys(refused?.reasons ?? {}).length > 0;
  return (
    <>
      {shown.map((edit, index) => (
        <Fragment key={index}>
          <EditDetails edit={edit} tourId={item.tourId} />
          {refused && hasOwnReasons && refused.reasons[edit.id] !== "held_back" && (
            <WhyNotSaved item={refused} recordId={edit.id} />
          )}
        </Fragment>
      ))}
      {more}
      {change.kind === "batch" && <Reason reason={change.reason} />}
      {refused && !hasOwnReasons && <WhyNotSaved item={refused} recordId={shown[0]?.id ?? ""} />}
    </>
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
