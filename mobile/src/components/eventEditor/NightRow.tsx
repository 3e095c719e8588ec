import { listUnderNightBefore, moveToThatNight } from "@lobbycall/domain/editor/timeActions";
import { isListedNightBefore, mayBelongToNightBefore } from "@lobbycall/domain/edits/eventRules";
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
  const { values, opened } = form;
  const { date, startLocal } = values;
  const isFirstDigit = values.startText?.length === 1;
  if (!startLocal || !mayBelongToNightBefore(startLocal) || isFirstDigit) return null;

  const dayAfter = (days: number) => format.day(shiftDate(dateOf(startLocal), days));
  const isNightBefore = isListedNightBefore(values);
  // A saved 05:40 that becomes 05:30 is plainly the same morning.
  const wasThatMorning =
    opened.startLocal !== null && mayBelongToNightBefore(opened.startLocal) && !isListedNightBefore(opened);
  return (
    <View>
      <SwitchRow
        icon="moon-outline"
        title={t("editor.night.title")}
        sub={t("editor.night.listed", { day: format.day(date) })}
        value={isNightBefore}
        onChange={(value) => form.act(listUnderNightBefore(value))}
      />
      {!isNightBefore && !wasThatMorning && (
        <Button
          size="small"
          label={t("editor.night.meant", {
            weekday: format.weekday(date),
            day: dayAfter(1),
            time: timeOf(startLocal),
          })}
          onPress={() => form.act(moveToThatNight)}
          style={styles.offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { marginHorizontal: 14, marginBottom: 10 } });
