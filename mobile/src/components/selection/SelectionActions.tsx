import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MoveSheet } from "./MoveSheet";
import { PeopleSheet } from "./PeopleSheet";
import type { SelectionProps } from "./SaveSheet";
import { StateSheet } from "./StateSheet";
import { useDeleteEvents } from "../../hooks/selection/useDeleteEvents";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useTask } from "../../hooks/ui/useTask";
import { CopySheet } from "../eventEditor/CopySheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

const ICONS = {
  move: "time-outline",
  cancel: "close-circle-outline",
  reinstate: "arrow-undo",
  copy: "duplicate-outline",
  people: "people-outline",
  confirm: "checkmark-done",
  delete: "trash-outline",
} as const;
type SheetAction = Exclude<keyof typeof ICONS, "delete">;

function ActionSheet({ action, ...selection }: SelectionProps & { action: SheetAction }): ReactElement {
  const { t } = useTranslation();
  if (action === "move") return <MoveSheet {...selection} />;
  if (action === "people") return <PeopleSheet {...selection} />;
  if (action !== "copy") return <StateSheet {...selection} action={action} />;
  const { copy, events, firstDate, onSaved, onClose } = selection;
  return (
    <CopySheet
      title={t("editor.copy.event")}
      tour={copy}
      date={firstDate}
      events={events}
      onCopied={onSaved}
      onClose={onClose}
    />
  );
}

type Props = Pick<SelectionProps, "copy" | "events" | "firstDate">;

/** What can be done with the selected events. Doing it leaves the screen. */
export function SelectionActions({ copy, events, firstDate }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteEvents = useDeleteEvents(copy.tour.id);
  const [opened, setOpened] = useState<(Props & { action: SheetAction }) | null>(null);
  const goBack = useGoBack();
  function leave() {
    // The sheet goes too, or it would take the leaving for a wish to discard its reason.
    setOpened(null);
    goBack();
  }

  const deletion = useTask(async () => {
    const title = t("selection.delete.title", { count: events.length });
    if (
      !(await confirm({
        title,
        text: t("selection.delete.text"),
        confirm: t("common.delete"),
        destructive: true,
      }))
    )
      return;
    await deleteEvents(events.map(({ id }) => id));
    leave();
  });

  const areAllCancelled = events.length > 0 && events.every(({ cancelled }) => cancelled);
  const actions = [
    "move",
    areAllCancelled ? "reinstate" : "cancel",
    "copy",
    "people",
    "confirm",
    "delete",
  ] as const;
  return (
    <>
      <Note tone="danger" text={deletion.error} />
      <Row wrap>
        {actions.map((action) => (
          <Button
            key={action}
            grow
            size="small"
            {...(action === "delete" && { kind: "outline", color: "danger" })}
            icon={ICONS[action]}
            label={t(`selection.actions.${action}`)}
            disabled={events.length === 0}
            onPress={() =>
              action === "delete" ? deletion.run() : setOpened({ action, copy, events, firstDate })
            }
            style={styles.action}
          />
        ))}
      </Row>
      {opened && <ActionSheet {...opened} onSaved={leave} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { minWidth: "31%" } });
