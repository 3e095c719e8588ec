import { useTranslation } from "react-i18next";

import { logError } from "../../device/errorLog";
import type { Undo } from "../../sync/undo";
import { errorText } from "../../utils/errorText";
import { useActions } from "../app/useActions";
import { useToast } from "../ui/useFeedback";

/** Says what was saved, with the way to take it back. The toast outlives the screen that saved. */
export function useUndoToast(): (text: string, undo: Undo | null) => void {
  const { t } = useTranslation();
  const actions = useActions();
  const say = useToast();

  async function takeBack(undo: Undo) {
    try {
      await actions.undo(undo);
      say(t("changes.undo.done"));
    } catch (error) {
      logError("undoing a save", error);
      say(errorText(t, error), { failed: true });
    }
  }

  return (text, undo) => {
    if (undo) say(text, { action: { label: t("changes.undo.action"), onPress: () => takeBack(undo) } });
  };
}
