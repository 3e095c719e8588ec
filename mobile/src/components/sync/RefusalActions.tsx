import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { copyText } from "../../device/clipboard";
import { useActions } from "../../hooks/app/useActions";
import { useConfirmDiscard } from "../../hooks/sync/useConfirmDiscard";
import { useToast } from "../../hooks/ui/useFeedback";
import type { RefusedEdit } from "../../sync/outboxItems";
import type { FieldLine } from "../../utils/editText";
import { errorText } from "../../utils/errorText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { edit: RefusedEdit; lines: FieldLine[] };

/** Why an edit was refused, and the ways to rescue its text or let it go. */
export function RefusalActions({ edit, lines }: Props): ReactElement {
  const { t } = useTranslation();
  const { dismissRefused } = useActions();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const typed = lines.map(({ label, text }) => `${label}: ${text}`).join("\n");

  async function copy(): Promise<void> {
    const isCopied = await copyText(typed);
    toast(t(isCopied ? "sync.outbox.copied" : "common.copyFailed"), { failed: !isCopied });
  }

  async function discard(): Promise<void> {
    if (!typed || (await confirmDiscard())) await dismissRefused(edit.id);
  }

  return (
    <>
      <Note tone="changed" text={errorText(t, edit.reason)} />
      <Row wrap>
        {!!typed && (
          <Button grow size="small" icon="copy-outline" label={t("sync.outbox.copy")} onPress={copy} />
        )}
        <Button grow size="small" kind="outline" label={t("sync.outbox.discard")} onPress={discard} />
      </Row>
    </>
  );
}
