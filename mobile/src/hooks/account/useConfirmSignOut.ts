import { useTranslation } from "react-i18next";

import { useAppStore } from "../app/useAppStore";
import { useConfirm } from "../ui/useFeedback";

/** Signing out wipes the device, so it is asked about, and the question names any edits that would be lost. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  return () => {
    const { queue, refused, unreadableEdits, online, session } = store.getState();
    const count = queue.length + refused.length + unreadableEdits.length;
    const loss = count > 0 ? t("settings.unsentWarning", { count }) : t("settings.signOutText");
    return confirm({
      title: t("settings.signOutQuestion"),
      text: session === "signedIn" && !online ? `${loss} ${t("settings.signOutOffline")}` : loss,
      confirm: t(count > 0 ? "settings.signOutAnyway" : "settings.signOut"),
      destructive: count > 0,
    });
  };
}
