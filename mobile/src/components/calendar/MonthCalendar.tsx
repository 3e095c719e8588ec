import { shiftDate } from "@lobbycall/domain/time/dates";
import { lazy, type ReactElement, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DayChoice } from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";
import { DayKindLegend } from "./DayKindMarks";
import { useFormat } from "../../hooks/app/useFormat";
import { sizes } from "../../theme";
import { Loading } from "../ui/EmptyState";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

const MonthGrid = lazy(async () => ({ default: (await import("./MonthGrid")).MonthGrid }));

const FIRST_WEEKDAYS = { en: 1, ko: 0 };
const A_SUNDAY = "2023-01-01";
const MONTH_NUMBERS = ["01", "02", "03", "04", "05", "06", "07", "08", "09", "10", "11", "12"];

/** A month of days. Its title opens the year, since a tour is planned many months ahead. */
export function MonthCalendar(choice: DayChoice): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(choice.first.slice(0, 7));
  const [showsYear, setShowsYear] = useState(false);
  const firstWeekday = FIRST_WEEKDAYS[format.locale];

  const year = (
    <Row wrap role="radiogroup" aria-label={t("editor.calendar.month")} style={styles.year}>
      {MONTH_NUMBERS.map((number) => `${month.slice(0, 5)}${number}`).map((other) => (
        <Pill
          key={other}
          label={format.month(`${other}-01`)}
          selected={other === month}
          onPress={() => {
            setMonth(other);
            setShowsYear(false);
          }}
          style={styles.month}
        />
      ))}
    </Row>
  );
  const days = (
    <Suspense fallback={<Loading />}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            font="caption"
            align="center"
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
            style={styles.weekday}
          >
            {format.shortWeekday(shiftDate(A_SUNDAY, firstWeekday + index)).slice(0, 2)}
          </Text>
        ))}
      </Row>
      <MonthGrid month={month} firstWeekday={firstWeekday} choice={choice} />
    </Suspense>
  );
  return (
    <View>
      <CalendarHeader
        month={month}
        showsYear={showsYear}
        onMonth={setMonth}
        onToggleYear={() => setShowsYear(!showsYear)}
      />
      <View style={styles.page}>{showsYear ? year : days}</View>
      {choice.dayKinds && <DayKindLegend />}
    </View>
  );
}

const WEEKDAYS_HEIGHT = 24;

const styles = StyleSheet.create({
  // Always six weeks high, so that the arrows stay under the thumb from month to month.
  page: { minHeight: WEEKDAYS_HEIGHT + 6 * sizes.touch },
  weekdays: { minHeight: WEEKDAYS_HEIGHT },
  weekday: { flex: 1 },
  year: { flexGrow: 1, alignContent: "center", paddingHorizontal: 8 },
  month: { flexBasis: "30%", flexGrow: 1, minHeight: 52 },
});
