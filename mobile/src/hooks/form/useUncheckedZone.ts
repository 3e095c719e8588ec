import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../ui/useFeedback";

/** For a Save whose places did not come. Tells whether it may go on: the first is held back, and says to check the zone. */
export function useUncheckedZone(): () => boolean {
  const { t } = useTranslation();
  const toast = useToast();
  const hasWarned = useRef(false);
  return () => {
    if (hasWarned.current) return true;
    hasWarned.current = true;
    toast(t("editor.zoneUnchecked"), { failed: true });
    return false;
  };
}
