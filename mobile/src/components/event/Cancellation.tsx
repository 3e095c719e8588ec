import { mayNow } from "@lobbycall/domain/access/permissions";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useCancellation } from "../../hooks/changes/useCancellation";
import { joined } from "../../utils/eventText";
import { Reason } from "../changes/Reason";
import { StateSheet } from "../selection/StateSheet";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; copy: TourCopy };

/** For planners: cancels the event or, if it is cancelled, puts it back on. */
export function CancelButton({ event, copy }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ copy: TourCopy; events: TourEvent[] } | null>(null);
  if (!mayNow(copy.tour, "plan")) return null;
  const close = () => setOpened(null);
  const look = event.cancelled
    ? ({ icon: "arrow-undo", label: t("selection.actions.reinstate") } as const)
    : ({ icon: "close-circle-outline", color: "danger", label: t("selection.cancel.event") } as const);
  return (
    <>
      <Button kind="outline" {...look} onPress={() => setOpened({ copy, events: [event] })} />
      {opened && (
        <StateSheet
          {...opened}
          firstDate={event.date}
          action={event.cancelled ? "reinstate" : "cancel"}
          onSaved={close}
          onClose={close}
        />
      )}
    </>
  );
}

/** Says that an event is cancelled, by whom and why. */
export function CancelledNote({ event, copy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const entry = useCancellation(event);
  return (
    <Note tone="danger" icon="close-circle" text={t("changes.cancellation.note")}>
      {entry && (
        <Column gap={2}>
          <Reason reason={entry.reason} />
          <Text font="caption" color="body">
            {joined([entry.changedByName, format.moment(entry.changedAt, now)])}
          </Text>
        </Column>
      )}
      <CancelButton event={event} copy={copy} />
    </Note>
  );
}
