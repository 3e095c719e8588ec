import { createContext, type ReactElement, useContext } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { CalendarDay, type DayChoice } from "./CalendarDay";
import { colors } from "../../theme";

const ChoiceContext = createContext<DayChoice | null>(null);

function Day({ date }: { date?: DateData }): ReactElement | null {
  const choice = useContext(ChoiceContext);
  return date && choice ? <CalendarDay date={date.dateString} {...choice} /> : null;
}

const NoHeader = () => null;

const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

type Props = { month: string; firstWeekday: number; choice: DayChoice };

/** The library lays out the weeks. Its own days and header speak only English to a screen reader. */
export function MonthGrid({ month, firstWeekday, choice }: Props): ReactElement {
  return (
    <ChoiceContext value={choice}>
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
    </ChoiceContext>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
