import { type ReactElement, type ReactNode, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type Guard, LeaveGuard } from "./LeaveGuard";
import { isWebPage } from "../../device/build";
import type { EditorForm } from "../../hooks/form/useEditorForm";
import { useSaveKeys } from "../../hooks/form/useSaveKeys";
import { useBackButton } from "../../hooks/ui/useBackButton";
import { useConfirm, useWithoutActionToast } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useIsWide } from "../../hooks/ui/useIsWide";
import { useQuickTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Removal = {
  label: string;
  question?: { title: string; text: string };
  run: () => unknown;
  onLeave?: () => void;
};

export type FormFrame<Fields> = {
  heading: string;
  submitLabel: string;
  /** A line above the button. */
  summary?: string | null;
  /** The form stays if it resolves to false. If it rejects, the form also says why. */
  onSubmit: (fields: Fields) => unknown;
  /** Follows a save or a cancel, in place of going back. */
  onLeave?: () => void;
  removal?: Removal;
  /** A second way to save, after which the form stays. */
  another?: { label: string; onSubmit: (fields: Fields) => unknown };
  /** The form that follows `another`. Untouched it saves nothing, so a second tap adds no empty record. */
  isFollowUp?: boolean;
  /** Above the fields. */
  lead?: ReactNode;
  children?: ReactNode;
};

type Props<Values extends FieldValues, Fields> = FormFrame<Fields> & {
  form: Pick<EditorForm<Values, Fields>, "control" | "isDirty"> & {
    handleSubmit: (onValid: (fields: Fields) => unknown) => () => Promise<unknown>;
    /** A save is waiting for the tables of airports and cities. */
    isWaiting?: boolean;
    /** Those tables did not come, so no time zone was looked up. */
    isZoneUnchecked?: boolean;
  };
  /** For a form whose screen goes on to show what was made. */
  staysAfterSubmit?: boolean;
  /** Stays in view with the button, on the line of the summary if it fits. */
  aboveSubmit?: ReactNode;
};

/** What every editor has around its fields: saving, removing, and a question before typed text is lost. */
export function FormScreen<Values extends FieldValues, Fields>(props: Props<Values, Fields>): ReactElement {
  const { heading, submitLabel, onSubmit, onLeave, removal, another, form, lead, children } = props;
  const { t } = useTranslation();
  const summary = form.isWaiting ? t("editor.lookingUp") : props.summary;
  const confirm = useConfirm();
  const goBack = useGoBack();
  const guard = useRef<Guard>(null);
  useWithoutActionToast();
  useBackButton(onLeave && cancel);
  const task = useQuickTask((work: () => Promise<unknown>) => work());

  function leave(way = onLeave ?? goBack) {
    guard.current?.release();
    way();
  }
  async function cancel() {
    if (
      !guard.current?.hasUnsaved ||
      (await confirm({ ...t("common.unsaved", { returnObjects: true }), destructive: true }))
    )
      leave();
  }
  async function save(fields: Fields) {
    const isSaved = (await onSubmit(fields)) !== false;
    if (isSaved && !props.staysAfterSubmit) leave();
  }
  async function remove({ label, question, run, onLeave: way }: Removal) {
    if (question && !(await confirm({ ...question, confirm: label, destructive: true }))) return;
    await run();
    leave(way);
  }

  function submit(way: (fields: Fields) => unknown) {
    // A save can wait for the places, and the form can be discarded meanwhile.
    const ifStillOpen = (fields: Fields) => guard.current && way(fields);
    if (guard.current?.hasUnsaved || !props.isFollowUp) void task.run(form.handleSubmit(ifStillOpen));
    else if (way === save) leave();
  }
  useSaveKeys((withShift) => submit(withShift && another ? another.onSubmit : save));
  const namesKeys = useIsWide() && isWebPage;

  const footer = (
    <>
      <Note tone="danger" text={task.error ?? (form.isZoneUnchecked ? t("editor.zoneUnchecked") : null)} />
      {!!(summary || props.aboveSubmit) && (
        <Row wrap gap={4} style={styles.remarks}>
          {!!summary && (
            <Text font="caption" align="center" aria-live="polite">
              {summary}
            </Text>
          )}
          {props.aboveSubmit}
        </Row>
      )}
      <Row wrap>
        {another && (
          <Button
            grow
            size="large"
            label={another.label}
            disabled={form.isWaiting}
            onPress={() => submit(another.onSubmit)}
          />
        )}
        <Button
          grow
          kind="primary"
          size="large"
          label={submitLabel}
          busy={form.isWaiting}
          onPress={() => submit(save)}
        />
      </Row>
      {namesKeys && (
        <Text font="caption" align="center">
          {t(another ? "editor.keys.saveOrAnother" : "editor.keys.save")}
        </Text>
      )}
    </>
  );
  return (
    <Screen header={<NavHeader title={heading} leave="cancel" onLeave={cancel} />} footer={footer}>
      <LeaveGuard ref={guard} form={form} />
      {lead}
      {children}
      {removal && (
        <Button
          kind="outline"
          color="danger"
          icon="trash-outline"
          label={removal.label}
          onPress={() => task.run(() => remove(removal))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ remarks: { justifyContent: "space-around" } });
