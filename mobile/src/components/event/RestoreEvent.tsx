import { mayNow } from "@lobbycall/domain/access/permissions";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { DAY } from "@lobbycall/domain/time/dates";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import { useEvent } from "../../hooks/event/useEvent";
import { useTask } from "../../hooks/ui/useTask";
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
  const { tourId, eventTitle, eventDate, eventType, changedAt } = removal;
  const restored = useHeldChanges(tourId).find(({ restoredFrom }) => restoredFrom === eventId);
  const isWaiting = useAppState(({ queue }) => queue.some(({ id }) => id === restored?.editId));

  const [id] = useState(newId);
  const subject = { title: eventTitle ?? "", date: eventDate, type: eventType };
  const restore = useTask(() => save(tourId, [{ kind: "event", id, restore: eventId, subject }]));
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

  const isErased = eventTitle === null;
  // The tour's cursor is by the server's clock, as the removal is. The phone's may be wrong.
  const isRecent = Date.parse(copy.cursor) - Date.parse(changedAt) < LIMITS.restorableDays * DAY;
  return (
    <>
      <Note tone="danger" icon="close-circle" text={t("event.wasRemoved")} />
      {isRecent && !isErased && mayNow(copy.tour, "plan") && (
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
