import { usualCheckOutDate } from "@lobbycall/domain/editor/eventForm";
import {
  afternoonEnd,
  lengthOf,
  nextPossibleEndDate,
  shiftsBetween,
  type Times,
  withEndDate,
  withEndTime,
  withStartTime,
} from "@lobbycall/domain/editor/retime";
import { eveningOf, readTypedTime } from "@lobbycall/domain/editor/typedTime";
import { pick } from "@lobbycall/domain/edits/merge";
import { TIME_FIELDS } from "@lobbycall/domain/edits/units";
import { isJourney } from "@lobbycall/domain/schemas/event";
import { dateOf, daysBetween, timeOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { clockQuirk } from "@lobbycall/domain/time/zones";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "./useEventForm";
import { timeText } from "../../utils/eventText";
import { useFormat } from "../app/useFormat";
import { useTypedText } from "../form/useTypedText";

export type Edge = "startLocal" | "endLocal";

type Remark = {
  error?: string;
  hint?: string;
  caution?: string;
  offers?: { label: string; onPress: () => void }[];
};

/** The length of 1930. Anything shorter may still be on its way to a time that makes sense. */
const WHOLE_TIME_LENGTH = 4;

/** A start or an end as it is typed, and what the editor has to say about it. */
export function useTimeField(form: EventFormState, edge: Edge) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, opened } = form;
  const name = edge === "startLocal" ? "startText" : "endText";
  const local = values[edge];
  const zone = edge === "startLocal" ? values.timezone : endZone(values);
  const isStay = values.type === "hotel_checkin";

  function withTime(times: Times, time: string | null): Times {
    if (edge === "startLocal") return withStartTime(times, time, { wasSaved: opened.startLocal !== null });
    return withEndTime(times, time, isStay ? usualCheckOutDate(times.date, form.leg) : undefined);
  }

  const { input, isFocused, problem } = useTypedText(
    form,
    name,
    local ? timeOf(local) : "",
    (text, before) => {
      const reading = text ? readTypedTime(text) : { time: null };
      const isReadable = "time" in reading;
      return { isReadable, changes: pick(isReadable ? withTime(before, reading.time) : before, TIME_FIELDS) };
    },
  );

  const clock = (time: string) => timeText(time, zone);
  const offer = (label: string, times: Times) => ({
    label: t("editor.time.use", { what: label }),
    onPress: () => form.change({ ...pick(times, TIME_FIELDS), [name]: null }),
  });
  const offerOfTime = (time: string | null) => (time ? [offer(time, withTime(values, time))] : []);

  function wrong(): Remark {
    const reading = readTypedTime(input.value);
    if ("problem" in reading) {
      return isFocused && reading.problem === "unreadable_time" && !form.isSubmitted
        ? {}
        : { error: t(`editor.time.${reading.problem}`) };
    }
    const quirk = local && clockQuirk(local, zone);
    if (quirk && quirk.kind === "skipped") {
      const error = t("editor.time.skipped", { time: timeOf(local), day: format.day(dateOf(local)) });
      return { error, offers: [offer(clock(quirk.suggestion), withTime(values, timeOf(quirk.suggestion)))] };
    }
    const date = nextPossibleEndDate(values);
    if (!date) return {};
    const error = t(isJourney(values.type) ? "editor.time.arrivesFirst" : "errors.end_before_start");
    return {
      error,
      offers: [...offerOfTime(afternoonEnd(values)), offer(format.day(date), withEndDate(values, date))],
    };
  }

  function meaning(time: string): Remark {
    const shift = shiftsBetween(opened, values)[edge];
    const length = edge === "endLocal" ? lengthOf(values) : null;
    const nights = edge === "endLocal" && isStay ? daysBetween(values.date, dateOf(time)) : 0;
    const parts = [
      (time !== opened[edge] || shift !== 0) && `${format.day(dateOf(time))}, ${clock(time)}`,
      shift !== 0 && format.shift(shift),
      nights > 0
        ? t("editor.time.nights", { count: nights })
        : length !== null && t("editor.time.lasts", { length: format.duration(length) }),
    ];
    const isRepeated = clockQuirk(time, zone)?.kind === "repeated";
    const isNewShowTime = values.type === "show" && edge === "startLocal" && time !== opened.startLocal;
    return {
      offers: offerOfTime(isNewShowTime ? eveningOf(timeOf(time)) : null),
      hint: parts.filter(Boolean).join(" · "),
      caution: isRepeated ? t("editor.time.repeated", { time: clock(time) }) : undefined,
    };
  }

  const isUnfinished = isFocused && !form.isSubmitted && input.value.length < WHOLE_TIME_LENGTH;
  let remark: Remark = {};
  if (problem && !isUnfinished) remark = wrong();
  else if (local && !problem) remark = meaning(local);
  return { input, ...remark };
}
