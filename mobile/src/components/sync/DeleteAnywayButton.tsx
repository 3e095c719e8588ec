import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useTask } from "../../hooks/ui/useTask";
import { editsIn, isUndo, type RefusedEdit } from "../../sync/outboxItems";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

/** A deletion that gave way to someone's later edit. */
export function isOvertakenDeletion({ reason, change }: RefusedEdit): boolean {
  return reason === "changed_since" && !isUndo(change) && editsIn(change).every((edit) => "delete" in edit);
}

type Props = { edit: RefusedEdit } & Pick<ComponentProps<typeof Button>, "size" | "disabled">;

export function DeleteAnywayButton({ edit, ...button }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { save, acknowledge } = useActions();
  const { change } = edit;
  const { run, error } = useTask(async () => {
    const deletions = editsIn(change).filter((one) => "delete" in one);
    await save(edit.tourId, deletions, change.kind === "batch" ? change : {});
    await acknowledge([edit.id]);
  });
  if (!isOvertakenDeletion(edit)) return null;
  return (
    <>
      <Note tone="danger" text={error} />
      <Button kind="outline" color="danger" label={t("sync.outbox.deleteAnyway")} onPress={run} {...button} />
    </>
  );
}
