import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAnywayButton } from "./DeleteAnywayButton";
import { copyText } from "../../device/clipboard";
import { useAppStore } from "../../hooks/app/useAppStore";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useEditWording } from "../../hooks/sync/useEditWording";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { editsIn, holdsText, mayRetry, type QueuedEdit, type RefusedEdit } from "../../sync/outboxItems";
import { discardedWith } from "../../sync/outboxRules";
import { typedText } from "../../utils/editText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { edit: QueuedEdit | RefusedEdit };

/** The ways to send an edit again, rescue its text, or let it go. */
export function UnsavedEditActions({ edit }: Props): ReactElement {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const wording = useEditWording(edit.tourId);
  const hasText = holdsText(edit);
  const isSetAside = edit.status === "refused";

  async function copy(): Promise<void> {
    const isCopied = await copyText(typedText(wording, editsIn(edit.change)));
    toast(t(isCopied ? "sync.outbox.copied" : "common.copyFailed"), { failed: !isCopied });
  }

  const discard = useTask(async () => {
    const count = discardedWith(getState()[isSetAside ? "refused" : "queue"], edit.id).length - 1;
    const warnings = [
      hasText && t("sync.outbox.discardText"),
      !isSetAside && t("sync.outbox.discardWaiting"),
      count > 0 && t("sync.outbox.discardOthers", { count }),
    ].filter(Boolean);
    if (warnings.length === 0 || (await confirmDiscard(warnings.join(" "))))
      await actions.discardEdit(edit.id);
  });

  return (
    <>
      {isSetAside && <DeleteAnywayButton edit={edit} size="small" />}
      <Note tone="danger" text={discard.error} />
      <Row wrap>
        {isSetAside && mayRetry(edit) && (
          <Button
            grow
            size="small"
            kind="primary"
            label={t("sync.outbox.retry")}
            onPress={() => actions.retryEdit(edit.id)}
          />
        )}
        {isSetAside && hasText && (
          <Button grow size="small" icon="copy-outline" label={t("sync.outbox.copy")} onPress={copy} />
        )}
        <Button
          grow
          size="small"
          kind="outline"
          label={t("sync.outbox.discard")}
          onPress={() => discard.run()}
        />
      </Row>
    </>
  );
}
