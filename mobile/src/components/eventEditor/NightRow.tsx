import { movedToThatNight, withNightBefore } from "@lobbycall/domain/editor/retime";
import { isListedNightBefore, mayBelongToNightBefore } from "@lobbycall/domain/edits/eventRules";
import { pick } from "@lobbycall/domain/edits/merge";
import { TIME_FIELDS } from "@lobbycall/domain/edits/units";
import { dateOf, shiftDate, timeOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { Button } from "../ui/Button";
import { SwitchRow } from "../ui/SwitchRow";

type Props = { form: EventFormState };

/** For a start in the small hours: which day lists it, and which night was meant. */
export function NightRow({ form }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const times = pick(form.values, TIME_FIELDS);
  const { startLocal } = times;
  const isFirstDigit = form.values.startText?.length === 1;
  if (!startLocal || !mayBelongToNightBefore(startLocal) || isFirstDigit) return null;

  const dayAfter = (days: number) => format.day(shiftDate(dateOf(startLocal), days));
  const isNightBefore = isListedNightBefore(times);
  return (
    <View>
      <SwitchRow
        icon="moon-outline"
        title={t("editor.night.title")}
        sub={t("editor.night.listed", { day: format.day(times.date) })}
        value={isNightBefore}
        onChange={(value) => form.change(withNightBefore(times, value))}
      />
      {!isNightBefore && (form.opened.startLocal === null || isListedNightBefore(form.opened)) && (
        <Button
          size="small"
          label={t("editor.night.meant", {
            weekday: format.weekday(times.date),
            day: dayAfter(1),
            time: timeOf(startLocal),
          })}
          onPress={() => form.change(movedToThatNight(times))}
          style={styles.offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { marginHorizontal: 14, marginBottom: 10 } });
