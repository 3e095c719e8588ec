import {
  clearPlace,
  droppedByName,
  isKeptUnderNewName,
  keepPlace,
} from "@lobbycall/domain/editor/placeActions";
import type { End } from "@lobbycall/domain/handoff/place";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

type Props = { form: EventFormState; end: End };

/** Says what a new name did to the address and the pin, and offers the opposite. */
export function OldPlaceNote({ form, end }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isDropped = droppedByName(form.values, end) !== null;
  if (!isDropped && !isKeptUnderNewName(form.values, end)) return null;
  const { name } = form.values.places[end];
  return (
    <Note tone="changed" text={t(isDropped ? "editor.where.dropped" : "editor.where.kept", { name })}>
      <Button
        kind="outline"
        color="primary"
        size="small"
        label={t(isDropped ? "editor.where.keep" : "editor.where.clear")}
        onPress={() => form.act(isDropped ? keepPlace(end) : clearPlace(end))}
      />
    </Note>
  );
}
