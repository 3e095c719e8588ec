import { copyEventTo } from "@lobbycall/domain/editor/copyEvents";
import { isWithinLeg } from "@lobbycall/domain/editor/plan";
import type { EventFields } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { daysBetween, shiftDate } from "@lobbycall/domain/time/dates";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useUndoToast } from "../../hooks/changes/useUndoToast";
import { useTask } from "../../hooks/ui/useTask";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { joined, timeText } from "../../utils/eventText";
import { toggled } from "../../utils/toggled";
import { MonthCalendar } from "../calendar/MonthCalendar";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Disc } from "../ui/Disc";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";

type Props = {
  title: string;
  tour: TourCopy;
  /** The events' first day. Those of later days are copied to as many days later. */
  date: string;
  events: EventFields[];
  onCopied?: (date: string) => void;
  onClose: () => void;
};

/** First the day to copy to, then what will be made there. */
export function CopySheet({ title, tour, date, onCopied, onClose, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const sayDone = useUndoToast();
  const [events] = useState(props.events);
  const [target, setTarget] = useState<string | null>(null);
  const [leftOut, setLeftOut] = useState<number[]>([]);
  const [keepDetails, setKeepDetails] = useState(false);

  const options = { keepDetails, locale: format.locale };
  const copies = target
    ? events.map((event) =>
        copyEventTo(shiftDate(event.date, daysBetween(date, target)), event, tour, options),
      )
    : [];
  const wanted = copies.filter((_, index) => !leftOut.includes(index));
  const count = wanted.length;
  const task = useTask(async (to: string) => {
    const undo = await actions.save(
      tour.tour.id,
      wanted.map(({ fields }) => ({ kind: "event", id: actions.newId(), before: null, after: fields })),
    );
    sayDone(t("editor.copy.done", { count, day: format.day(to) }), undo);
    onCopied?.(to);
    onClose();
  });

  if (!target) {
    const busyDates = [...new Set(tour.events.map((event) => event.date))];
    return (
      <Sheet title={title} sub={t("editor.copy.chooseDay")} onClose={onClose}>
        <MonthCalendar first={date} last={date} busyDates={busyDates} onPick={setTarget} />
      </Sheet>
    );
  }

  const newLeg = tour.legs.find((leg) =>
    copies.some(({ changesLeg, fields }) => changesLeg && fields.legId === leg.id),
  );
  const footer = (
    <>
      <Note tone="danger" text={task.error} />
      <Button
        kind="primary"
        size="large"
        label={t("editor.copy.confirm", { count })}
        disabled={count === 0}
        onPress={() => task.run(target)}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Group>
        <PickerField
          label={t("editor.copy.to")}
          value={[format.day(target), newLeg?.city].filter(Boolean).join(" · ")}
          onPress={() => setTarget(null)}
        />
        {newLeg && (
          <SwitchRow
            title={t("editor.copy.keepDetails")}
            sub={t("editor.copy.otherCity")}
            value={keepDetails}
            onChange={setKeepDetails}
          />
        )}
      </Group>
      {!tour.legs.some((leg) => isWithinLeg(target, leg)) && (
        <Note tone="changed" text={t("editor.copy.noLeg")} />
      )}
      {wanted.some(({ lostTime }) => lostTime) && <Note tone="changed" text={t("editor.copy.lostTime")} />}
      <Group>
        {copies.map(({ fields: { type, title: name, date, startLocal, timezone, locationName } }, index) => (
          <ChoiceRow
            key={index}
            role="checkbox"
            leading={<Disc {...EVENT_LOOKS[type]} />}
            title={name}
            sub={joined([
              startLocal ? timeText(startLocal, timezone, date) : t("editor.untimed"),
              locationName,
            ])}
            checked={!leftOut.includes(index)}
            onPress={() => setLeftOut(toggled(leftOut, index))}
          />
        ))}
      </Group>
    </Sheet>
  );
}
