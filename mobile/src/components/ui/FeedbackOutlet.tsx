import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "./Button";
import { ChoiceRow } from "./ChoiceRow";
import { Group } from "./Group";
import { SheetPanel, SheetWindow } from "./SheetPanel";
import { Text } from "./Text";
import { ToastNote } from "./ToastNote";
import { type Feedback, useFeedback, useWithoutActionToast } from "../../hooks/ui/useFeedback";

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
            <ChoiceRow
              role="checkbox"
              title={option.label}
              sub={option.sub}
              checked={isTicked}
              onPress={toggle}
            />
          </Group>
        )}
      </SheetPanel>
    </SheetWindow>
  );
}

/** Shows questions and toasts. The app has one, and so has each sheet, which would otherwise cover them. */
export function FeedbackOutlet({ id = "app" }: { id?: string }): ReactElement | null {
  const feedback = useFeedback();
  const { question, toast, outlets } = useStore(feedback);
  useWithoutActionToast();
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
