import { hasOnlyCheckOutDate, pushedEnd } from "@lobbycall/domain/editor/formEnd";
import { END_INPUTS, type FormAction } from "@lobbycall/domain/editor/formValues";
import { afternoonEnd, lengthOf, nextPossibleEndDate, shiftsBetween } from "@lobbycall/domain/editor/retime";
import {
  acceptEndDate,
  acceptStartDate,
  acceptTime,
  leaveTime,
  offeredStartDates,
  removeEnd,
  typeTime,
} from "@lobbycall/domain/editor/timeActions";
import { eveningOf, readTypedTime } from "@lobbycall/domain/editor/typedTime";
import { pickZone, zoneAtEnd, zonesInQuestion } from "@lobbycall/domain/editor/zoneActions";
import type { End } from "@lobbycall/domain/handoff/place";
import { isJourney } from "@lobbycall/domain/schemas/event";
import { dateOf, daysBetween, timeOf } from "@lobbycall/domain/time/dates";
import { clockQuirk } from "@lobbycall/domain/time/zones";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "./useEventForm";
import { useTypedText } from "./useTypedText";
import { joined, timeText } from "../../utils/eventText";
import { useFormat } from "../app/useFormat";
import { useZoneText } from "../form/useZoneText";

type Remark = {
  error?: string;
  hint?: string;
  caution?: string;
  offers?: { label: string; onPress: () => void }[];
};

/** The length of 1930. Anything shorter may still be on its way to a time that makes sense. */
const WHOLE_TIME_LENGTH = 4;

/** A start or an end as it is typed, and what the editor has to say or to ask about it. */
export function useTimeField(form: EventFormState, end: End) {
  const { t } = useTranslation();
  const format = useFormat();
  const zoneText = useZoneText();
  const { values, opened } = form;
  const { local: field, timeText: name } = END_INPUTS[end];
  const local = values[field];
  const zone = zoneAtEnd(end, values);
  const problem = form.problems[name];
  const isStart = end === "start";
  const isOnlyDate = !isStart && hasOnlyCheckOutDate(values);

  const { input, text, isFocused } = useTypedText(form, name, local && !isOnlyDate ? timeOf(local) : "", {
    type: (typed) => typeTime(end, typed),
    leave: leaveTime(end),
  });

  const clock = (time: string) => timeText(time, zone);
  const button = (label: string, action: FormAction) => ({ label, onPress: () => form.act(action) });
  const offer = (what: string, action: FormAction) => button(t("editor.time.use", { what }), action);
  const offerOfTime = (time: string | null) => (time ? [offer(time, acceptTime(end, time))] : []);
  const offersOfDay = (isStart ? offeredStartDates(values) : []).map((date) =>
    offer(format.day(date), acceptStartDate(date)),
  );

  function zoneQuestion(): Remark {
    const question = t(isStart ? "editor.zone.which" : "editor.zone.whichArrival");
    const offers = zonesInQuestion(end, values, form).map((other) => {
      const label = joined([local && timeOf(local), zoneText(other, local ?? `${values.date}T12:00`)], " ");
      return button(label, pickZone(end, other));
    });
    return { offers, [form.isSubmitted ? "error" : "caution"]: question };
  }

  function wrong(): Remark {
    if (problem === "zone_needed") return zoneQuestion();
    if (problem === "date_mismatch") return { error: t("editor.time.whichDay"), offers: offersOfDay };
    const reading = readTypedTime(text);
    if ("problem" in reading && text.trim()) {
      return isFocused && reading.problem === "unreadable_time" && !form.isSubmitted
        ? {}
        : { error: t(`editor.time.${reading.problem}`) };
    }
    const quirk = local && clockQuirk(local, zone);
    if (quirk && quirk.kind === "skipped") {
      const error = t("editor.time.skipped", { time: timeOf(local), day: format.day(dateOf(local)) });
      return { error, offers: [offer(clock(quirk.suggestion), acceptTime(end, timeOf(quirk.suggestion)))] };
    }
    const date = nextPossibleEndDate(values);
    // Until the start's zone is known, any date offered for the end could be wrong.
    if (!date || isStart || zonesInQuestion("start", values, form).length > 0) return {};
    return {
      error: t(isJourney(values.type) ? "editor.time.arrivesFirst" : "errors.end_before_start"),
      offers: [...offerOfTime(afternoonEnd(values)), offer(format.day(date), acceptEndDate(date))],
    };
  }

  function meaning(time: string): Remark {
    const shift = shiftsBetween(opened, values)[field];
    const length = isStart ? null : lengthOf(values);
    const count = !isStart && values.type === "hotel_checkin" ? daysBetween(values.date, dateOf(time)) : 0;
    const nights = count > 0 && t("editor.time.nights", { count });
    const pushed =
      !isStart && !values.typedEnd?.time && pushedEnd(values, opened) ? t("editor.time.pushed") : "";
    if (isOnlyDate) {
      const hint = joined([nights, t("editor.time.onlyDate")]);
      return { hint, caution: pushed, offers: [button(t("editor.time.removeCheckOut"), removeEnd)] };
    }
    const isRepeated = clockQuirk(time, zone)?.kind === "repeated";
    const isNewShowTime = values.type === "show" && isStart && time !== opened.startLocal;
    return {
      offers: [...offerOfTime(isNewShowTime ? eveningOf(timeOf(time)) : null), ...offersOfDay],
      hint: joined([
        (time !== opened[field] || shift !== 0) && `${format.day(dateOf(time))}, ${clock(time)}`,
        shift !== 0 && format.shift(shift),
        nights || (length !== null && t("editor.time.lasts", { length: format.duration(length) })),
      ]),
      caution: joined([pushed, isRepeated && t("editor.time.repeated", { time: clock(time) })], " "),
    };
  }

  const isUnfinished = isFocused && !form.isSubmitted && text.length < WHOLE_TIME_LENGTH;
  let remark: Remark = {};
  if (problem && !isUnfinished) remark = wrong();
  else if (local && !problem) remark = meaning(local);
  return { input, ...remark };
}
