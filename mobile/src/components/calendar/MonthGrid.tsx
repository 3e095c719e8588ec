import { createContext, memo, type ReactElement, useContext, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { CalendarDay, type DayChoice } from "./CalendarDay";

const ChoiceContext = createContext<DayChoice | null>(null);

function Day({ date }: { date?: DateData }): ReactElement | null {
  const choice = useContext(ChoiceContext);
  return date && choice ? <CalendarDay date={date.dateString} {...choice} /> : null;
}

const NoHeader = () => null;

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

type Props = { month: string; firstWeekday: number; choice: DayChoice };

/** The library lays out the weeks. Its own days and header speak only English to a screen reader. */
export function MonthGrid({ month, firstWeekday, choice }: Props): ReactElement {
  const { first, last, today, dayKinds, onPick } = choice;
  const pick = useRef(onPick);
  useEffect(() => {
    pick.current = onPick;
  });
  // A key typed in a form around the calendar must not draw every day again.
  const marks = useMemo(
    () => ({ first, last, today, dayKinds, onPick: (date: string) => pick.current(date) }),
    [first, last, today, dayKinds],
  );
  return (
    <ChoiceContext value={marks}>
      <Weeks month={month} firstWeekday={firstWeekday} />
    </ChoiceContext>
  );
}

const Weeks = memo(function Weeks({ month, firstWeekday }: Omit<Props, "choice">): ReactElement {
  return (
    <Calendar
      key={month}
      current={`${month}-15`}
      firstDay={firstWeekday}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={Day}
      theme={THEME}
      style={styles.grid}
    />
  );
});

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
