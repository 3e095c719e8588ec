import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { rememberFocus } from "../../device/keys";
import type { StackRoutes } from "../../types/navigation";
import { useConfirm } from "../ui/useFeedback";
import { useIsWide } from "../ui/useIsWide";

/** An event, or where a new one goes. */
export type EditorTarget = Omit<StackRoutes["EventEditor"], "tourId">;

/** Which event is being edited beside the plan. In a narrow window, `edit` opens the editor as a screen instead. */
export function useEditorPane({ tour, events }: TourCopy, first?: EditorTarget) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isWide = useIsWide();
  // Each opening has its own number, and so a fresh form.
  const [{ target, opening }, setPane] = useState({ target: first, opening: 0 });
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const returnFocus = useRef<() => void>(undefined);
  const show = (next?: EditorTarget) => setPane((pane) => ({ target: next, opening: pane.opening + 1 }));
  const openId = target?.eventId;

  // On a screen over this one, such as Select, the open event may have been moved or deleted.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (wasFocused !== isFocused) {
    setWasFocused(isFocused);
    if (isFocused && isWide && openId && !hasUnsaved)
      show(events.some(({ id }) => id === openId) ? target : undefined);
  }

  useEffect(() => {
    if (!target) returnFocus.current?.();
  }, [target]);

  const edit = useCallback(
    async (next: EditorTarget) => {
      if (!isWide && !first) return navigation.navigate("EventEditor", { tourId: tour.id, ...next });
      if (next.eventId && next.eventId === openId) return;
      const toOpener = rememberFocus();
      const question = { ...t("common.unsaved", { returnObjects: true }), destructive: true };
      if (hasUnsaved && !(await confirm(question))) return;
      returnFocus.current = toOpener;
      show(next);
    },
    [confirm, first, hasUnsaved, isWide, navigation, openId, t, tour.id],
  );

  const close = useCallback(() => show(undefined), []);

  return { target, opening, edit, close, setHasUnsaved };
}
