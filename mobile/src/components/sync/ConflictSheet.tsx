import type { Conflict } from "@lobbycall/domain/schemas/edit";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConflictSide } from "./ConflictSide";
import { EditSubject } from "./EditSubject";
import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { useFeedback } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import type { ConflictNotice } from "../../sync/outboxItems";
import { revisionTaking } from "../../sync/revisions";
import { disputedTime } from "../../utils/editText";
import { fieldLabel } from "../../utils/fieldText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** Shows the oldest conflict notice, over whichever screen is open. */
export function ConflictSheet(): ReactElement | null {
  const [notice, ...others] = useAppState((state) => state.conflicts);
  const isAnySheetOpen = useStore(useFeedback(), ({ outlets }) => outlets.length > 1);
  const [isOpen, setIsOpen] = useState(false);
  // iOS shows one sheet at a time, so a notice waits for the one that the person is using.
  const mayBeOpen = notice !== undefined && (isOpen || !isAnySheetOpen);
  if (mayBeOpen !== isOpen) setIsOpen(mayBeOpen);
  return notice && isOpen ? <NoticeSheet notice={notice} more={others.length} /> : null;
}

type Props = { notice: ConflictNotice; more: number };

function NoticeSheet({ notice, more }: Props): ReactElement {
  const { t } = useTranslation();
  const { resolveConflict } = useActions();
  const { run: choose, error } = useTask((side: Conflict["kept"]) => resolveConflict(notice.id, side));
  const confirmDiscard = useConfirmDiscard();
  const copy = useTourCopy(notice.tourId);
  const { change, conflict, isRestSaved } = notice;
  const { kept } = conflict;
  const replaced = kept === "yours" ? "theirs" : "yours";

  /** The sheet opens by itself, and a tap that was meant for the screen behind it must not cost typed text. */
  async function close(): Promise<void> {
    if (kept === "yours" || disputedTime(conflict, kept) || (await confirmDiscard())) await choose(kept);
  }

  function label(verb: "keep" | "take", side: Conflict["kept"]): string {
    const time = disputedTime(conflict, side);
    return time ? t(`sync.conflict.${verb}Time`, { time }) : t(`sync.conflict.${verb}.${side}`);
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
          <Button kind="primary" size="large" label={label("keep", kept)} onPress={() => choose(kept)} />
          {copy && revisionTaking(replaced, notice, copy) && (
            <Button
              kind="outline"
              size="large"
              label={label("take", replaced)}
              onPress={() => choose(replaced)}
            />
          )}
        </>
      }
    >
      <EditSubject subject={change.subject} what={fieldLabel(t, conflict.field)} />
      <Row wrap align="stretch">
        <ConflictSide notice={notice} side={replaced} />
        <ConflictSide notice={notice} side={kept} />
      </Row>
      {isRestSaved && <Note tone="saved" text={t("sync.conflict.restSaved")} />}
      {more > 0 && (
        <Text font="sub" align="center">
          {t("sync.conflict.more", { count: more })}
        </Text>
      )}
    </Sheet>
  );
}
