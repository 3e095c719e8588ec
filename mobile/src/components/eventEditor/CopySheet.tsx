import { dayKindsOf } from "@lobbycall/domain/day/dayKinds";
import { isWithinLeg } from "@lobbycall/domain/editor/plan";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlaceSwaps } from "./PlaceSwaps";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useUndoToast } from "../../hooks/changes/useUndoToast";
import { useCopies } from "../../hooks/eventEditor/useCopies";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { joined, timeText, withDestination } from "../../utils/eventText";
import { overlapText } from "../../utils/moveText";
import { MonthCalendar } from "../calendar/MonthCalendar";
import { Warnings } from "../offers/Warnings";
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
export function CopySheet({ title, tour, date, events, onCopied, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const sayDone = useUndoToast();
  const confirm = useConfirm();
  const state = useCopies(events, date, tour);
  const { target, setTarget, keepDetails, setKeepDetails, copies, wanted } = state;
  const count = wanted.length;
  const missed = state.missed.map((one) => ({ key: one.key, text: overlapText({ t, format }, one) }));
  const task = useTask(async (to: string) => {
    const undo = await actions.save(tour.tour.id, state.revisions);
    sayDone(t("editor.copy.done", { count, day: format.day(to) }), undo);
    onCopied?.(to);
    onClose();
  });

  async function close() {
    const hasTyped = Object.values(state.typed).some(({ name, address }) => name || address);
    const question = { ...t("common.unsaved", { returnObjects: true }), destructive: true };
    if (!hasTyped || (await confirm(question))) onClose();
  }

  if (!target) {
    return (
      <Sheet title={title} sub={t("editor.copy.chooseDay")} onClose={close}>
        <MonthCalendar first={date} last={date} dayKinds={dayKindsOf(tour.events)} onPick={setTarget} />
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
    <Sheet title={title} footer={footer} onClose={close}>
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
      <PlaceSwaps state={state} />
      {!tour.legs.some((leg) => isWithinLeg(target, leg)) && (
        <Note tone="changed" text={t("editor.copy.noLeg")} />
      )}
      {wanted.some(({ lostTime }) => lostTime) && <Note tone="changed" text={t("editor.copy.lostTime")} />}
      <Warnings warnings={missed} />
      <Group>
        {copies.map((copy, index) => {
          const {
            type,
            title: name,
            date,
            startLocal,
            timezone,
            locationName,
            destinationName,
          } = copy.fields;
          const isTicked = wanted.includes(copy);
          const when = startLocal ? timeText(startLocal, timezone, date) : t("editor.untimed");
          return (
            <ChoiceRow
              key={index}
              role="checkbox"
              leading={<Disc {...EVENT_LOOKS[type]} />}
              title={name}
              sub={
                copy.isThereAlready
                  ? joined([when, t("editor.copy.thereAlready")])
                  : withDestination(joined([when, locationName]), destinationName)
              }
              checked={isTicked}
              onPress={() => state.tick(index, !isTicked)}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
