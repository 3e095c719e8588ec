import type { LegFields } from "@lobbycall/domain/inputs/leg";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DayChoice } from "./CalendarDay";
import { MonthCalendar } from "./MonthCalendar";
import { useFormat } from "../../hooks/app/useFormat";
import { Card } from "../ui/Card";
import { FieldError } from "../ui/Field";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

type Range = Pick<LegFields, "startDate" | "endDate">;

type Props = Range & Pick<DayChoice, "today"> & { error?: string | null; onChange: (range: Range) => void };

/** One tap chooses a day, and a second on a later day makes it a range. So an end never precedes its start. */
export function RangeCalendar({ startDate, endDate, error, onChange, ...marks }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [awaitsEnd, setAwaitsEnd] = useState(false);

  function pick(date: string) {
    const isEnd = awaitsEnd && date >= startDate;
    onChange({ startDate: isEnd ? startDate : date, endDate: date });
    setAwaitsEnd(!isEnd);
  }

  return (
    <Card flush>
      <Column gap={1} aria-live="polite" style={styles.summary}>
        <Text font="caption">{t("editor.calendar.dates")}</Text>
        <Text font="value">{[...new Set([startDate, endDate])].map(format.day).join(" – ")}</Text>
        <Text font="sub">{t(awaitsEnd ? "editor.calendar.tapLast" : "editor.calendar.tapFirst")}</Text>
        <FieldError message={error} />
      </Column>
      <MonthCalendar first={startDate} last={endDate} onPick={pick} {...marks} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 10, paddingBottom: 4, paddingHorizontal: 14 } });
