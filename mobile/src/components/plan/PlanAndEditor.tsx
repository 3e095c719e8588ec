import { mayNow } from "@lobbycall/domain/access/permissions";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IdleEditor } from "./IdleEditor";
import { UnsavedListener } from "../../hooks/form/useLeaveGuard";
import { type EditorTarget, useEditorPane } from "../../hooks/plan/useEditorPane";
import { useIsWide } from "../../hooks/ui/useIsWide";
import { colors, radii, sizes, twoColumns } from "../../theme";
import { EventEditorPage } from "../eventEditor/EventEditorPage";
import { TourPlan } from "../tourEditor/TourPlan";
import { IsPane } from "../ui/Screen";

/** `first` is for the editor's own screen, which opens with it and goes back once it is done. */
type Props = { copy: TourCopy; first?: EditorTarget };

/**
 * The plan and the event editor: side by side in a wide window, and one at a time in a narrow one.
 * Resizing only hides and shows them, so that both keep what was typed.
 */
export function PlanAndEditor({ copy, first }: Props): ReactElement {
  const { target, opening, edit, close, setHasUnsaved } = useEditorPane(copy, first);
  const isSplit = useIsWide() && mayNow(copy.tour, "plan") && copy.legs.length > 0;
  const showsPlan = isSplit || !target;
  const [hasShownPlan, setHasShownPlan] = useState(showsPlan);
  if (showsPlan && !hasShownPlan) setHasShownPlan(true);
  const [isPlanUnsaved, setIsPlanUnsaved] = useState(false);
  const goesBack = target === first && !isPlanUnsaved;
  const deferred = useDeferredValue(copy);
  // An editor that its own save closes must not be drawn again for it first.
  const closesOnSave = goesBack && first?.eventId !== undefined;

  return (
    <View role="main" style={[styles.panes, isSplit && twoColumns]}>
      <IsPane value>
        {hasShownPlan && (
          <View style={showsPlan ? styles.pane : styles.hidden}>
            <UnsavedListener value={setIsPlanUnsaved}>
              <TourPlan copy={copy} editing={target} onEdit={edit} />
            </UnsavedListener>
          </View>
        )}
        {(isSplit || target) && (
          <View style={[styles.pane, isSplit && styles.beside]}>
            <UnsavedListener value={setHasUnsaved}>
              {target ? (
                <EventEditorPage
                  key={opening}
                  copy={closesOnSave ? deferred : copy}
                  target={target}
                  onLeave={goesBack ? undefined : close}
                />
              ) : (
                <IdleEditor />
              )}
            </UnsavedListener>
          </View>
        )}
      </IsPane>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  hidden: { display: "none" },
  beside: {
    marginVertical: sizes.cardGap,
    marginRight: sizes.margin,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
    overflow: "hidden",
  },
});
