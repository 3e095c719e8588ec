import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Note } from "./Note";
import { type Feedback, useFeedback } from "../../hooks/ui/useFeedback";
import { colors, column, radii, shadows, sizes, tones } from "../../theme";

const READING_MS = 4000;
const DECIDING_MS = 10_000;
/** Clears the tab bar with the button that floats over it, and a form's footer. */
const ABOVE_BARS = 138;

export function ToastNote({ toast }: { toast: NonNullable<Feedback["toast"]> }): ReactElement {
  const feedback = useFeedback();
  const { top, bottom } = useSafeAreaInsets();
  const { text, failed, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => feedback.setState({ toast: null }),
      toast.action ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [feedback, toast]);

  function act() {
    // A double tap acts once.
    if (feedback.getState().toast !== toast) return;
    feedback.setState({ toast: null });
    action?.onPress();
  }

  const tone = failed ? "danger" : "ink";
  // At the top, its button would lie where Edit and the bell are expected.
  const place = action ? { bottom: bottom + ABOVE_BARS } : { top: top + 8 };
  return (
    <View role="status" style={[styles.toast, place]}>
      <View style={[styles.lifted, { backgroundColor: colors[tones[tone].tint] }]}>
        <View style={styles.words}>
          <Note text={text} tone={tone} icon={failed ? undefined : "checkmark-circle"} />
        </View>
        {action && (
          <Button kind="onInk" size="small" label={action.label} onPress={act} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: "absolute", left: sizes.margin, right: sizes.margin, pointerEvents: "box-none" },
  lifted: {
    ...column,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    pointerEvents: "box-none",
  },
  words: { flex: 1, pointerEvents: "none" },
  action: { margin: 4, borderRadius: radii.tile },
});
