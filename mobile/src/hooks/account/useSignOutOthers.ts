import { useTranslation } from "react-i18next";

import { useBackend } from "../app/useBackend";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

export function useSignOutOthers() {
  const { t } = useTranslation();
  const { auth } = useBackend();
  const confirm = useConfirm();
  const toast = useToast();
  return useTask(async () => {
    const isSure = await confirm({
      title: t("settings.otherDevices.question"),
      text: t("settings.otherDevices.text"),
      confirm: t("settings.otherDevices.confirm"),
    });
    if (!isSure) return;
    await auth.signOutOthers();
    toast(t("settings.otherDevices.done"));
  });
}
