import { useTranslation } from "react-i18next";

import { useToast } from "./useFeedback";
import { copyText } from "../../device/clipboard";
import { openShareSheet } from "../../device/share";

/** Hands text to the share sheet or, where there is none, copies it and says so. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  return async (text) => {
    if (await openShareSheet(text)) return;
    const failed = !(await copyText(text));
    toast(t(failed ? "today.share.failed" : "today.share.copied"), { failed });
  };
}
