import { dayKindsOf } from "@lobbycall/domain/day/dayKinds";
import { isOutsideItsLeg } from "@lobbycall/domain/moves/move";
import { MINUTE } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MovedRows } from "./MovedRows";
import { SaveSheet, type SelectionProps } from "./SaveSheet";
import { useFormat } from "../../hooks/app/useFormat";
import { MOST_MINUTES, useMoveChoice, WAYS } from "../../hooks/selection/useMoveChoice";
import { detourWarnings } from "../../utils/moveText";
import { MonthCalendar } from "../calendar/MonthCalendar";
import { Warnings } from "../offers/Warnings";
import { PickerField, TextField } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { Segmented } from "../ui/Segmented";

const USUAL_MINUTES = [15, 30, 45, 60, 120];

type ChoiceProps = Pick<SelectionProps, "copy" | "events"> & { choice: ReturnType<typeof useMoveChoice> };

function MinutesChoice({ events, choice: { typed, setTyped, minutes } }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const untimed = events.filter(({ startLocal }) => !startLocal).length;
  return (
    <>
      <Row wrap gap={6} role="radiogroup" aria-label={t("selection.move.minutes")}>
        {USUAL_MINUTES.map((usual) => (
          <Pill
            key={usual}
            label={format.duration(usual * MINUTE)}
            selected={usual === minutes}
            onPress={() => setTyped(String(usual))}
          />
        ))}
      </Row>
      <TextField
        alone
        label={t("selection.move.minutes")}
        inputMode="numeric"
        value={typed}
        error={typed.trim() && !minutes ? t("selection.move.badMinutes", { most: MOST_MINUTES }) : null}
        onChangeText={setTyped}
      />
      {untimed > 0 && <Note text={t("selection.move.untimed", { count: untimed })} />}
    </>
  );
}

function DayChoice({
  copy,
  events,
  choice: { date, setDate, firstDate, revisions },
}: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!date) {
    return (
      <MonthCalendar first={firstDate} last={firstDate} dayKinds={dayKindsOf(copy.events)} onPick={setDate} />
    );
  }
  return (
    <>
      <PickerField
        alone
        label={t(
          events.every((event) => event.date <= firstDate)
            ? "selection.move.to"
            : "selection.move.firstDayTo",
        )}
        value={format.day(date)}
        onPress={() => setDate(null)}
      />
      {revisions.length === 0 && <Note text={t("selection.nothingToChange")} />}
    </>
  );
}

export function MoveSheet(selection: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const choice = useMoveChoice(selection.events, selection.firstDate);
  const { way, setWay, revisions } = choice;
  const Choice = way === "day" ? DayChoice : MinutesChoice;
  const leavesLeg = revisions.some(({ after }) => isOutsideItsLeg(after, selection.copy.legs));
  const ways = WAYS.map((value) => ({ value, label: t(`selection.move.${value}`) }));
  return (
    <SaveSheet
      {...selection}
      tall
      title={t("selection.move.title", { count: selection.events.length })}
      saveLabel={t("selection.move.title", { count: revisions.length || selection.events.length })}
      revisions={revisions}
      isBehind={choice.isBehind}
      controls={
        <>
          <Segmented label={t("selection.move.way")} options={ways} value={way} onChange={setWay} />
          <Choice {...selection} choice={choice} />
          <Warnings warnings={detourWarnings(t, choice.moves)} />
          {leavesLeg && <Note tone="changed" text={t("selection.move.outsideLeg")} />}
        </>
      }
    >
      <MovedRows revisions={revisions} />
    </SaveSheet>
  );
}
