import { useTranslation } from "react-i18next";

import { joined } from "../../utils/eventText";
import { useAppStore } from "../app/useAppStore";
import { useConfirm } from "../ui/useFeedback";

/** Signing out wipes the device, so it is asked about, and the question names any work that would be lost. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  return () => {
    const { queue, refused, unreadableEdits, rollbacks, online, preferences } = store.getState();
    const count = queue.length + refused.length + unreadableEdits.length;
    const hasRollback = Object.keys(rollbacks).length > 0;
    const losesWork = count > 0 || hasRollback;
    const sentences = [
      count > 0 ? t("settings.unsentWarning", { count }) : t("settings.signOutText"),
      hasRollback && t("settings.rollbackWarning"),
      !online && preferences.locationShare && t("settings.signOutOffline"),
    ];
    return confirm({
      title: t("settings.signOutQuestion"),
      text: joined(sentences, " "),
      confirm: t(losesWork ? "settings.signOutAnyway" : "settings.signOut"),
      destructive: losesWork,
    });
  };
}
