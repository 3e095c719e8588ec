import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { copyText } from "../../device/clipboard";
import { useAppStore } from "../../hooks/app/useAppStore";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { mayRetry, type QueuedEdit, type RefusedEdit } from "../../sync/outboxItems";
import { discardedWith } from "../../sync/outboxRules";
import type { FieldLine } from "../../utils/editText";
import { errorText } from "../../utils/errorText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { edit: QueuedEdit | RefusedEdit; lines: FieldLine[] };

function WhyNotSaved({ edit }: { edit: RefusedEdit }): ReactElement {
  const { t } = useTranslation();
  const dependency = edit.setAsideWith && t("sync.outbox.dependent");
  const sentences = mayRetry(edit)
    ? [dependency ?? t("sync.outbox.failed")]
    : [dependency, errorText(t, edit.reason)];
  return <Note tone="changed" text={sentences.filter(Boolean).join(" ")} />;
}

/** The ways to send an edit again, rescue its text, or let it go. */
export function UnsavedEditActions({ edit, lines }: Props): ReactElement {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const typed = lines.map(({ label, text }) => `${label}: ${text}`).join("\n");
  const isSetAside = edit.status === "refused";

  async function copy(): Promise<void> {
    const isCopied = await copyText(typed);
    toast(t(isCopied ? "sync.outbox.copied" : "common.copyFailed"), { failed: !isCopied });
  }

  const discard = useTask(async () => {
    const count = discardedWith(getState()[isSetAside ? "refused" : "queue"], edit.id).length - 1;
    const warnings = [
      typed && t("sync.outbox.discardText"),
      !isSetAside && t("sync.outbox.discardWaiting"),
      count > 0 && t("sync.outbox.discardOthers", { count }),
    ].filter(Boolean);
    if (warnings.length === 0 || (await confirmDiscard(warnings.join(" "))))
      await actions.discardEdit(edit.id);
  });

  return (
    <>
      {isSetAside && <WhyNotSaved edit={edit} />}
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
        {isSetAside && !!typed && (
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
