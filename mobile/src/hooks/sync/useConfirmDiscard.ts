import { useTranslation } from "react-i18next";

import { useConfirm } from "../ui/useFeedback";

/** Asks before the only copy of something typed is let go. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("sync.outbox.discardTitle"),
      text: t("sync.outbox.discardText"),
      confirm: t("sync.outbox.discard"),
      destructive: true,
    });
}
