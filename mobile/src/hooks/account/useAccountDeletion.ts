import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { Unreachable } from "../../../api/unreachable";
import type { AppState } from "../../store/state";
import { useAppState } from "../app/useAppState";
import { useAppStore } from "../app/useAppStore";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

const ownedTours = ({ tours }: AppState): Tour[] => tours.filter(({ role }) => role === "owner");

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const confirm = useConfirm();
  const toast = useToast();

  const deletion = useTask(async () => {
    // The question must count a tour that was handed to me a moment ago.
    await actions.refresh();
    if (!getState().online)
      throw new Unreachable(getState().session === "expired" ? "unauthorized" : "offline");
    const count = ownedTours(getState()).length;
    const isSure = await confirm({
      title: t("settings.deletion.question", { email: getState().me?.user.email }),
      text: count > 0 ? t("settings.deletion.finalWithTours", { count }) : t("settings.deletion.final"),
      confirm: t("settings.deletion.confirm"),
      destructive: true,
    });
    if (!isSure) return;
    await actions.deleteAccount();
    toast(t("settings.deletion.done"));
  });

  return { owned: useAppState(useShallow(ownedTours)), deletion };
}
