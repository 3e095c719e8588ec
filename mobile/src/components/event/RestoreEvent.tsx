import { mayNow } from "@lobbycall/domain/access/permissions";
import { isRestorable } from "@lobbycall/domain/changes/opposite";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import { useEvent } from "../../hooks/event/useEvent";
import { useTask } from "../../hooks/ui/useTask";
import { restorationOf } from "../../sync/undoFromFeed";
import type { StackNavigation } from "../../types/navigation";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { copy: TourCopy; eventId: string; removal: ChangeEntry };

/** Says that an event was removed, and offers the way back: to restore it, or to open what it was restored as. */
export function RestoreEvent({ copy, eventId, removal }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { save, newId } = useActions();
  const { tourId } = removal;
  const restored = useHeldChanges(tourId).find(({ restoredFrom }) => restoredFrom === eventId);
  const isWaiting = useAppState(({ queue }) => queue.some(({ id }) => id === restored?.editId));

  const [id] = useState(newId);
  const restore = useTask(() => save(tourId, [restorationOf(removal, id)]));
  const isBack = Boolean(useEvent(tourId, id));
  useEffect(() => {
    if (isBack) navigation.replace("Event", { tourId, eventId: id });
  }, [isBack, navigation, tourId, id]);

  if (isWaiting) return <Note icon="time-outline" text={t("changes.restore.waiting")} />;
  if (restored) {
    const open = () => navigation.replace("Event", { tourId, eventId: restored.eventId ?? "" });
    return (
      <>
        <Note tone="saved" text={t("changes.restore.done")} />
        <Button label={t("changes.restore.open")} onPress={open} />
      </>
    );
  }

  const isErased = removal.eventTitle === null;
  return (
    <>
      <Note tone="danger" icon="close-circle" text={t("event.wasRemoved")} />
      {isRestorable(removal, copy.cursor) && !isErased && mayNow(copy.tour, "plan") && (
        <>
          <Note tone="danger" text={restore.error} />
          <Button
            kind="primary"
            icon="arrow-undo"
            label={t("changes.restore.button")}
            onPress={restore.run}
          />
          <Text font="sub" align="center">
            {t("changes.restore.hint", { days: LIMITS.restorableDays })}
          </Text>
        </>
      )}
    </>
  );
}
