import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ConflictSides } from "./ConflictSides";
import { DeleteAnywayButton, isOvertakenDeletion } from "./DeleteAnywayButton";
import { EditList } from "./EditList";
import { useActions } from "../../hooks/app/useActions";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { useFeedback } from "../../hooks/ui/useFeedback";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { useTask } from "../../hooks/ui/useTask";
import { type ConflictNotice, editsIn, heldBackIn, isUndo, type RefusedEdit } from "../../sync/outboxItems";
import { idOf } from "../../sync/records";
import { revisionTaking } from "../../sync/revisions";
import { choiceLabel, replacedSide, wouldLoseText } from "../../utils/editText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { notices: ConflictNotice[]; refused?: RefusedEdit; disabled: boolean };

function Notice({ notice, disabled }: { notice: ConflictNotice; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { resolveConflict } = useActions();
  const copy = useTourCopy(notice.tourId);
  const side = replacedSide(notice.conflict);
  const { run: take, error } = useTask(() => resolveConflict(notice.id, side));
  return (
    <Column gap={8} testID="conflict-notice">
      <ConflictSides notice={notice} />
      <Note tone="danger" text={error} />
      {copy && revisionTaking(side, notice, copy) && (
        <Button
          size="small"
          label={choiceLabel(t, notice.conflict, side)}
          disabled={disabled}
          onPress={take}
        />
      )}
    </Column>
  );
}

/** All of one save that did not go as its author meant. */
export function OutcomeSheet({ notices, refused, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const { acknowledge, undoRest } = useActions();
  const confirmDiscard = useConfirmDiscard();
  const [shown, more] = useFirstFew(notices, 20);
  const count = notices.length + (refused ? editsIn(refused.change).length : 0);
  const heldBack = refused ? heldBackIn(refused).length : 0;
  const undoing = useTask(async () => refused && undoRest(refused.id));
  // Notices that are still folded have not been read, and so come next.
  const keep = () => acknowledge([...shown, ...(refused ? [refused] : [])].map(idOf));

  const feedback = useFeedback();
  const isOfUndo = !!refused && isUndo(refused.change);
  // The toast may still say that the change was undone.
  useEffect(() => {
    if (isOfUndo) feedback.setState({ toast: null });
  }, [feedback, isOfUndo]);

  async function close(): Promise<void> {
    if (disabled) return;
    if (!shown.some(({ conflict }) => wouldLoseText(conflict)) || (await confirmDiscard())) await keep();
  }

  function title(): string {
    if (!refused || notices.length > 0) return t("sync.outcome.title", { count });
    if (isOfUndo) return t("sync.outcome.notUndone", { count });
    return isOvertakenDeletion(refused) ? t("sync.outcome.notDeleted") : t("sync.outcome.title", { count });
  }

  return (
    <Sheet
      interrupts
      title={title()}
      sub={
        !refused || refused.change.kind === "batch"
          ? t(heldBack > 0 ? "sync.outcome.heldBack" : "sync.outcome.text")
          : null
      }
      onClose={close}
      footer={
        <>
          <Button
            kind="primary"
            size="large"
            label={t("sync.outcome.keep", { count })}
            disabled={disabled}
            onPress={keep}
          />
          {refused && <DeleteAnywayButton edit={refused} size="large" disabled={disabled} />}
          <Note tone="danger" text={undoing.error} />
          {heldBack > 0 && (
            <Button
              kind="outline"
              size="large"
              label={t("sync.outcome.undoRest", { count: heldBack })}
              disabled={disabled}
              onPress={undoing.run}
            />
          )}
        </>
      }
    >
      <Column gap={20}>
        {shown.map((notice) => (
          <Notice key={notice.id} notice={notice} disabled={disabled} />
        ))}
        {more}
        {refused && (
          <Card gap={10}>
            <EditList edit={refused} />
          </Card>
        )}
      </Column>
    </Sheet>
  );
}
