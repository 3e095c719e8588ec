import { confirmAll, reviseEach } from "@lobbycall/domain/editor/manyEvents";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SaveSheet, type SelectionProps } from "./SaveSheet";
import { Note } from "../ui/Note";

const CHANGES = {
  cancel: () => ({ cancelled: true }),
  reinstate: () => ({ cancelled: false }),
  confirm: confirmAll,
};

type Props = SelectionProps & { action: keyof typeof CHANGES };

/** A change for which there is nothing to choose. */
export function StateSheet({ action, ...selection }: Props): ReactElement {
  const { t } = useTranslation();
  const { events } = selection;
  const revisions = useMemo(() => reviseEach(events, CHANGES[action]), [events, action]);
  const count = revisions.length || events.length;
  return (
    <SaveSheet
      {...selection}
      title={t(`selection.${action}.title`, { count })}
      sub={t(`selection.${action}.text`)}
      saveLabel={t(`selection.${action}.save`, { count })}
      revisions={revisions}
      destructive={action === "cancel"}
    >
      {revisions.length === 0 && <Note text={t("selection.nothingToChange")} />}
    </SaveSheet>
  );
}
