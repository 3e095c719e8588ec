import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConflictSides } from "./ConflictSides";
import { useActions } from "../../hooks/app/useActions";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { useTask } from "../../hooks/ui/useTask";
import type { ConflictNotice } from "../../sync/outboxItems";
import { revisionTaking } from "../../sync/revisions";
import { choiceLabel, replacedSide, wouldLoseText } from "../../utils/editText";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type Props = { notice: ConflictNotice; more: number; disabled: boolean };

export function NoticeSheet({ notice, more, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const { resolveConflict } = useActions();
  const { run: choose, error } = useTask((side: Conflict["kept"]) => resolveConflict(notice.id, side));
  const confirmDiscard = useConfirmDiscard();
  const copy = useTourCopy(notice.tourId);
  const { conflict, isRestSaved } = notice;
  const { kept } = conflict;
  const replaced = replacedSide(conflict);

  /** The sheet opens by itself, and a tap that was meant for the screen behind it must not cost typed text. */
  async function close(): Promise<void> {
    if (!disabled && (!wouldLoseText(conflict) || (await confirmDiscard()))) await choose(kept);
  }

  return (
    <Sheet
      interrupts
      title={t("sync.conflict.title", { name: conflict.changedByName ?? t("common.someone") })}
      sub={t("sync.conflict.text")}
      onClose={close}
      footer={
        <>
          <Note tone="danger" text={error} />
          <Button
            kind="primary"
            size="large"
            label={choiceLabel(t, conflict, kept)}
            disabled={disabled}
            onPress={() => choose(kept)}
          />
          {copy && revisionTaking(replaced, notice, copy) && (
            <Button
              kind="outline"
              size="large"
              label={choiceLabel(t, conflict, replaced)}
              disabled={disabled}
              onPress={() => choose(replaced)}
            />
          )}
        </>
      }
    >
      <ConflictSides notice={notice} />
      {isRestSaved && <Note tone="saved" text={t("sync.conflict.restSaved")} />}
      {more > 0 && (
        <Text font="sub" align="center">
          {t("sync.conflict.more", { count: more })}
        </Text>
      )}
    </Sheet>
  );
}
