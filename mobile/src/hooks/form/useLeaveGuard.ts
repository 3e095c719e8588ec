import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { createContext, useContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { holdPage } from "../../device/page";
import { useConfirm } from "../ui/useFeedback";

/** Hears whether the form inside it has unsaved text, for a screen that can close a form without being left. */
export const UnsavedListener = createContext<((hasUnsaved: boolean) => void) | null>(null);

/**
 * Asks before a screen with unsaved text is left, by whatever way.
 * Call the returned function once the text is saved, just before leaving.
 */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    const question = { ...t("common.unsaved", { returnObjects: true }), destructive: true };
    if (isReleased.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsaved ? holdPage() : undefined), [hasUnsaved]);
  const tell = useContext(UnsavedListener);
  useEffect(() => {
    tell?.(hasUnsaved);
    return () => tell?.(false);
  }, [hasUnsaved, tell]);

  return () => {
    isReleased.current = true;
  };
}
