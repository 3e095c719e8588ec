import { useTranslation } from "react-i18next";

import { useConfirm } from "../ui/useFeedback";

/** Asks before the only copy of something typed is let go. */
export function useConfirmDiscard(): (text?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (text = t("sync.outbox.discardText")) =>
    confirm({
      title: t("sync.outbox.discardTitle"),
      text,
      confirm: t("sync.outbox.discard"),
      destructive: true,
    });
}
