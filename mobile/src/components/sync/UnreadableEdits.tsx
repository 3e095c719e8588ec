import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

/** Tells of stored edits that this version of the app can neither show nor send. */
export function UnreadableEdits(): ReactElement | null {
  const { t } = useTranslation();
  const { discardUnreadableEdits } = useActions();
  const confirmDiscard = useConfirmDiscard();
  const count = useAppState((state) => state.unreadableEdits.length);
  if (count === 0) return null;

  async function discard(): Promise<void> {
    if (await confirmDiscard()) await discardUnreadableEdits();
  }

  return (
    <Note tone="changed" text={t("sync.outbox.unreadable", { count })}>
      <Button size="small" kind="outline" label={t("sync.outbox.discard")} onPress={discard} />
    </Note>
  );
}
