import { type ReactElement, useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Button } from "./Button";
import { ChoiceRow } from "./ChoiceRow";
import { Group } from "./Group";
import { Note } from "./Note";
import { SheetPanel, SheetWindow } from "./SheetPanel";
import { Text } from "./Text";
import { type Feedback, useFeedback } from "../../hooks/ui/useFeedback";
import { column, radii, shadows, sizes } from "../../theme";

const TOAST_MS = 4000;

function QuestionSheet({ question }: { question: NonNullable<Feedback["question"]> }): ReactElement {
  const { t } = useTranslation();
  const { title, text, confirm, cancel = t("common.cancel"), destructive, option, answer } = question;
  const [isTicked, setIsTicked] = useState(true);
  function toggle(): void {
    setIsTicked(!isTicked);
    option?.onChange(!isTicked);
  }
  const frame = { title, onClose: () => answer(false) };
  const footer = (
    <>
      <Button
        size="large"
        kind={destructive ? "danger" : "primary"}
        label={confirm}
        onPress={() => answer(true)}
      />
      <Button size="large" kind="outline" label={cancel} onPress={frame.onClose} />
    </>
  );
  return (
    <SheetWindow interrupts {...frame}>
      <SheetPanel {...frame} footer={footer}>
        {!!text && <Text>{text}</Text>}
        {option && (
          <Group>
            <ChoiceRow role="checkbox" title={option.label} checked={isTicked} onPress={toggle} />
          </Group>
        )}
      </SheetPanel>
    </SheetWindow>
  );
}

function ToastNote({ toast }: { toast: NonNullable<Feedback["toast"]> }): ReactElement {
  const feedback = useFeedback();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => feedback.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [feedback, toast]);
  return (
    <View role="status" style={[styles.toast, { top: top + 8 }]}>
      <View style={styles.lifted}>
        <Note
          text={toast.text}
          tone={toast.failed ? "danger" : "ink"}
          icon={toast.failed ? undefined : "checkmark-circle"}
        />
      </View>
    </View>
  );
}

/** Shows questions and toasts. The app has one, and so has each sheet, which would otherwise cover them. */
export function FeedbackOutlet(): ReactElement | null {
  const id = useId();
  const feedback = useFeedback();
  const { question, toast, outlets } = useStore(feedback);
  useEffect(() => {
    feedback.setState((state) => ({ outlets: [...state.outlets, id] }));
    return () => feedback.setState((state) => ({ outlets: state.outlets.filter((other) => other !== id) }));
  }, [feedback, id]);
  if (outlets.at(-1) !== id) return null;
  return (
    <>
      {question && <QuestionSheet key={question.title} question={question} />}
      {toast && <ToastNote toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { position: "absolute", left: sizes.margin, right: sizes.margin, pointerEvents: "none" },
  lifted: { ...column, borderRadius: radii.control, boxShadow: shadows.floating },
});
